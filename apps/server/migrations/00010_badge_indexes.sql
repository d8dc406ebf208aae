-- +goose Up
-- The included columns let unread counts skip the table, where the messages of one topic lie on many pages.
DROP INDEX IF EXISTS messages_by_topic;
CREATE UNIQUE INDEX messages_by_topic ON messages (topic_id, sequence) INCLUDE (sender_id, deleted_at);

-- The gallery finds the few links of broadcasts without searching those of every message.
CREATE INDEX attachment_links_of_broadcasts ON attachment_links (org_id, record_id) WHERE audience_kind = 'broadcast';
