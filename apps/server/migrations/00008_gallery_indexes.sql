-- +goose Up
-- Both indexes are partial, so a text message writes to neither. They cover the gallery's filters,
-- so a page reads the table only for the rows that it returns.
CREATE INDEX messages_media_by_workspace ON messages (workspace_id, created_at, id) INCLUDE (location_id, sender_id)
    WHERE kind IN ('image', 'video') AND deleted_at IS NULL;
CREATE INDEX messages_media_by_location ON messages (workspace_id, location_id, created_at, id) INCLUDE (kind)
    WHERE kind IN ('image', 'video') AND deleted_at IS NULL AND location_id IS NOT NULL;

CREATE INDEX broadcasts_by_time ON broadcasts (org_id, created_at, id);
