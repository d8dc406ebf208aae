-- +goose Up
CREATE EXTENSION IF NOT EXISTS pg_trgm;

-- A frequent word is found by reading the newest messages: of the organization, of a few workspaces, or with a file.
CREATE INDEX messages_by_time ON messages (org_id, created_at, id);
CREATE INDEX messages_by_workspace ON messages (workspace_id, created_at, id);
CREATE INDEX messages_files_by_time ON messages (org_id, created_at, id) WHERE kind = 'file';
-- A send only appends to the pending list. Every search reads that whole list, so it is kept well below the default 4 MB.
CREATE INDEX messages_search ON messages USING gin (search_text gin_trgm_ops) WITH (gin_pending_list_limit = 256);

-- These tables are written rarely, so their entries skip the pending list.
CREATE INDEX tasks_search ON tasks USING gin (search_text gin_trgm_ops) WITH (fastupdate = off);
CREATE INDEX broadcasts_search ON broadcasts USING gin (search_text gin_trgm_ops) WITH (fastupdate = off);
CREATE INDEX attachments_search ON attachments USING gin (search_text gin_trgm_ops) WITH (fastupdate = off)
    WHERE kind = 'file' AND completed_at IS NOT NULL;

CREATE INDEX tasks_by_time ON tasks (org_id, created_at, id);
CREATE INDEX form_submissions_by_time ON form_submissions (org_id, created_at, id);
CREATE INDEX attachments_files_by_time ON attachments (org_id, created_at, id)
    WHERE kind = 'file' AND completed_at IS NOT NULL;
