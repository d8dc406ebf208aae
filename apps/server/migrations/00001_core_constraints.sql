-- +goose Up
ALTER TABLE login_sessions ADD FOREIGN KEY (user_id) REFERENCES users ON DELETE CASCADE;

CREATE UNIQUE INDEX members_one_active_per_user ON members (user_id) WHERE active;
CREATE UNIQUE INDEX teams_unique_name ON teams (org_id, lower(name)) WHERE deleted_at IS NULL;
CREATE UNIQUE INDEX locations_unique_name ON locations (org_id, lower(name)) WHERE deleted_at IS NULL;

-- A linked attachment cannot be deleted, so cleanup never removes a blob that a record shows.
ALTER TABLE attachment_links ADD FOREIGN KEY (attachment_id) REFERENCES attachments;
