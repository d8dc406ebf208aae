-- +goose Up
-- A device stops receiving notifications when its login session ends.
ALTER TABLE push_tokens ADD FOREIGN KEY (session_id) REFERENCES login_sessions ON DELETE CASCADE;

CREATE INDEX push_deliveries_by_due_time ON push_deliveries (next_attempt_at, sequence);
