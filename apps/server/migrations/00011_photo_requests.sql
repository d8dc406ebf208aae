-- +goose Up
ALTER TABLE photo_requests ADD FOREIGN KEY (broadcast_id) REFERENCES broadcasts ON DELETE CASCADE;
ALTER TABLE photo_request_responses ADD FOREIGN KEY (request_id) REFERENCES photo_requests ON DELETE CASCADE;
ALTER TABLE photo_response_entries ADD FOREIGN KEY (response_id) REFERENCES photo_request_responses ON DELETE CASCADE;

CREATE INDEX photo_requests_by_time ON photo_requests (org_id, created_at, id);
CREATE INDEX members_by_location ON members (location_id) WHERE location_id IS NOT NULL;

-- The badge reads only these rows, however long the location's history is.
CREATE INDEX photo_request_responses_open ON photo_request_responses (location_id, request_id)
    WHERE status IN ('unread', 'read', 'retake_requested');

-- The gallery reads one range for each way of having access: as an admin, as the sender, and at the location.
CREATE INDEX photo_entries_by_org ON photo_response_entries (org_id, created_at, id) WHERE kind = 'photos';
CREATE INDEX photo_entries_by_requester ON photo_response_entries (requester_id, created_at, id) WHERE kind = 'photos';
CREATE INDEX photo_entries_by_location ON photo_response_entries (location_id, created_at, id) WHERE kind = 'photos';
CREATE INDEX photo_entries_by_requester_and_location ON photo_response_entries (requester_id, location_id, created_at, id)
    WHERE kind = 'photos';
