-- +goose Up
-- Every index is partial, so a topic and a message without mentions write to none of them.
CREATE UNIQUE INDEX topics_one_per_pair ON topics (first_member_id, second_member_id) WHERE first_member_id IS NOT NULL;
CREATE INDEX topics_by_second_member ON topics (second_member_id) WHERE second_member_id IS NOT NULL;
CREATE INDEX messages_with_mentions ON messages (topic_id, sequence) WHERE mentions IS NOT NULL;

CREATE INDEX preferences_by_summary_time ON preferences (summary_due_at) WHERE summary_due_at IS NOT NULL;

CREATE UNIQUE INDEX reports_one_open_per_reporter ON reports (message_id, reporter_id) WHERE resolution IS NULL;
CREATE INDEX reports_open_by_time ON reports (org_id, created_at, id) WHERE resolution IS NULL;
