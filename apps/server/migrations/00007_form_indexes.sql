-- +goose Up
CREATE INDEX form_submissions_by_submitter ON form_submissions (submitter_id, created_at, id);
CREATE INDEX form_submissions_by_template ON form_submissions (org_id, template_id, created_at, id);
CREATE INDEX form_submissions_pending ON form_submissions (org_id, created_at, id) WHERE status = 'submitted';
CREATE INDEX form_submissions_closed ON form_submissions (org_id, created_at, id) WHERE status <> 'submitted';
CREATE INDEX form_submissions_unseen ON form_submissions (submitter_id) WHERE has_unseen_decision;
