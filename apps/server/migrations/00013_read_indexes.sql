-- +goose Up
-- The channel overview starts from the newest images of each location, whatever their workspace.
CREATE INDEX messages_images_by_location ON messages (location_id, created_at, id) INCLUDE (workspace_id)
    WHERE kind = 'image' AND deleted_at IS NULL AND location_id IS NOT NULL;

-- A broadcast's pending recipients are listed by name.
CREATE INDEX members_by_name ON members (org_id, lower(display_name), id);

-- Search reads a member's own tasks, newest first.
DROP INDEX tasks_by_time;
CREATE INDEX tasks_by_creator_and_time ON tasks (creator_id, created_at, id);
CREATE INDEX tasks_by_assignee_and_time ON tasks (assignee_id, created_at, id);
