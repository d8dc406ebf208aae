package form

import (
	"context"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"awning/internal/access"
	"awning/internal/api"
	"awning/internal/attachment"
	"awning/internal/database"
	"awning/internal/pagination"
	"awning/internal/platform"
)

// ListSubmissions returns one page of scope, newest first.
func (s *Service) ListSubmissions(ctx context.Context, principal access.Principal, scope api.SubmissionScope, params pagination.Params) (api.SubmissionPage, error) {
	db := s.DB.WithContext(ctx)
	submissions, nextCursor, err := pagination.FindNewestFirst(restrictToScope(db, principal, scope), params, "created_at", "id", func(submission Submission) pagination.Key {
		return pagination.Key{Time: submission.CreatedAt, ID: submission.ID}
	})
	if err != nil {
		return api.SubmissionPage{}, err
	}
	items, err := presentSubmissions(db, submissions)
	return api.SubmissionPage{Items: items, NextCursor: nextCursor}, err
}

// GetSubmission returns a submission to its submitter and to the holders of its approver role.
func (s *Service) GetSubmission(ctx context.Context, principal access.Principal, submissionID uuid.UUID) (api.Submission, error) {
	db := s.DB.WithContext(ctx)
	submission, err := findSubmission(db, principal, submissionID)
	if err != nil {
		return api.Submission{}, err
	}
	return database.UnwrapSingle(presentSubmissions(db, []Submission{submission}))
}

// countBadge counts what awaits the caller's decision, and decisions that the caller has not seen.
func (s *Service) countBadge(ctx context.Context, principal access.Principal) (int, error) {
	db := s.DB.WithContext(ctx)
	pending := restrictToScope(db, principal, api.SubmissionScopePending).Select("id").Limit(platform.MaxBadgeCount)
	unseen := restrictToScope(db, principal, api.SubmissionScopeMine).Select("id").Where("has_unseen_decision").Limit(platform.MaxBadgeCount)
	var count int
	err := db.Raw("SELECT count(*) FROM ((?) UNION ALL (?)) badge", pending, unseen).Scan(&count).Error
	return min(count, platform.MaxBadgeCount), err
}

func findSubmission(db *gorm.DB, principal access.Principal, submissionID uuid.UUID) (Submission, error) {
	var submission Submission
	err := RestrictToReadable(db, principal).Take(&submission, "id = ?", submissionID).Error
	return submission, err
}

// presentSubmissions takes submissions of one organization.
func presentSubmissions(db *gorm.DB, submissions []Submission) ([]api.Submission, error) {
	items := make([]api.Submission, len(submissions))
	if len(submissions) == 0 {
		return items, nil
	}
	keys := make([]versionKey, len(submissions))
	records := make([]attachment.Record, len(submissions))
	for index, submission := range submissions {
		keys[index] = versionKey{submission.TemplateID, submission.TemplateVersion}
		records[index] = getAttachmentRecord(submission.ID)
	}
	definitions, err := loadDefinitions(db, submissions[0].OrgID, keys)
	if err != nil {
		return nil, err
	}
	attachments, err := attachment.LoadByRecord(db, records)
	if err != nil {
		return nil, err
	}
	for index, submission := range submissions {
		definition := definitions[keys[index]]
		items[index] = api.Submission{
			ID:                submission.ID,
			TemplateID:        submission.TemplateID,
			TemplateVersion:   submission.TemplateVersion,
			TemplateName:      definition.Name,
			BuiltIn:           getBuiltInKind(submission.TemplateID),
			Fields:            omitOptions(definition.Fields),
			ApproverRole:      submission.ApproverRole,
			SubmitterID:       submission.SubmitterID,
			Values:            submission.Values,
			Attachments:       attachments[submission.ID],
			Currency:          submission.Currency,
			Total:             submission.Total,
			Status:            submission.Status,
			ReviewerID:        submission.ReviewerID,
			ReviewNote:        submission.ReviewNote,
			HasUnseenDecision: submission.HasUnseenDecision,
			CreatedAt:         submission.CreatedAt,
			ClosedAt:          submission.ClosedAt,
			Version:           submission.Version,
		}
	}
	return items, nil
}

// omitOptions keeps list pages small: reading a submission needs no options, and a field has up to 100.
func omitOptions(fields []api.FormField) []api.FormField {
	fields = slices.Clone(fields)
	for index := range fields {
		fields[index].Options = nil
	}
	return fields
}
