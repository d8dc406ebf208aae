-- +goose Up
ALTER TABLE invites ADD CONSTRAINT invites_within_use_limit CHECK (use_count <= max_uses);
ALTER TABLE invite_failures ADD FOREIGN KEY (user_id) REFERENCES users ON DELETE CASCADE;

-- Account deletion finds a user's former memberships.
CREATE INDEX members_former_by_user ON members (user_id) WHERE NOT active;
