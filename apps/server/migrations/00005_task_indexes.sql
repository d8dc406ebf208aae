-- +goose Up
ALTER TABLE task_activities ADD FOREIGN KEY (task_id) REFERENCES tasks ON DELETE CASCADE;

-- Each list reads one index in order. The conditions repeat those in internal/task.
CREATE INDEX tasks_active_by_assignee ON tasks (assignee_id, coalesce(due_at, 'infinity'), created_at, id)
    WHERE status IN ('open', 'in_progress');
CREATE INDEX tasks_active_by_creator ON tasks (creator_id, coalesce(due_at, 'infinity'), created_at, id)
    WHERE status IN ('open', 'in_progress');
CREATE INDEX tasks_by_assignee ON tasks (assignee_id, status, status_changed_at, id);
CREATE INDEX tasks_by_creator ON tasks (creator_id, status, status_changed_at, id);
CREATE INDEX tasks_unseen_by_assignee ON tasks (assignee_id, updated_at, id) WHERE assignee_unseen_version > 0;
CREATE INDEX tasks_unseen_by_creator ON tasks (creator_id, updated_at, id) WHERE creator_unseen_version > 0;
CREATE INDEX tasks_by_source_topic ON tasks (source_topic_id, created_at, id) WHERE source_topic_id IS NOT NULL;

CREATE INDEX tasks_awaiting_overdue_notice ON tasks (due_at)
    WHERE status IN ('open', 'in_progress') AND NOT is_overdue_notified;
