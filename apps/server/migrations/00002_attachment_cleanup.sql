-- +goose Up
-- Cleanup must list the blobs of an attachment's chunks before it can delete the attachment.
ALTER TABLE attachment_chunks ADD FOREIGN KEY (attachment_id) REFERENCES attachments;

-- However a link is deleted, the next cleanup checks its attachment. Cleanup therefore never scans the whole table.
-- +goose StatementBegin
CREATE FUNCTION expire_unlinked_attachments() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE attachments SET expires_at = created_at WHERE id IN (SELECT attachment_id FROM deleted_links);
  RETURN NULL;
END
$$;
-- +goose StatementEnd

CREATE TRIGGER expire_unlinked_attachments AFTER DELETE ON attachment_links
  REFERENCING OLD TABLE AS deleted_links
  FOR EACH STATEMENT EXECUTE FUNCTION expire_unlinked_attachments();
