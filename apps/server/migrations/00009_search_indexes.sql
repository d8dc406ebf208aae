-- +goose Up
CREATE EXTENSION IF NOT EXISTS pg_trgm;
CREATE EXTENSION IF NOT EXISTS btree_gin;

CREATE INDEX messages_by_time ON messages (org_id, created_at, id);
CREATE INDEX messages_search ON messages USING gin (workspace_id, search_text gin_trgm_ops)
    WITH (gin_pending_list_limit = 256);
