-- +goose Up
ALTER TABLE broadcast_teams ADD FOREIGN KEY (broadcast_id) REFERENCES broadcasts ON DELETE CASCADE;
ALTER TABLE broadcast_stats ADD FOREIGN KEY (id) REFERENCES broadcasts ON DELETE CASCADE;
ALTER TABLE broadcast_receipts ADD FOREIGN KEY (broadcast_id) REFERENCES broadcasts ON DELETE CASCADE;

-- A feed merges what a member sent with what they received, both already in order.
CREATE INDEX broadcasts_by_sender ON broadcasts (sender_id, created_at, id);
CREATE INDEX broadcast_receipts_by_member ON broadcast_receipts (member_id, sent_at, broadcast_id);

-- The badge and the "to acknowledge" filter read only these rows, however long the member's history is.
CREATE INDEX broadcast_receipts_pending ON broadcast_receipts (member_id, sent_at, broadcast_id) WHERE is_pending;
