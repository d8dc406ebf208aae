package form

import (
	"context"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"awning/internal/access"
	"awning/internal/api"
	"awning/internal/apperror"
	"awning/internal/event"
	"awning/internal/idempotency"
	"awning/internal/org"
)

// CreateSubmission files a form under any published version of its template, once for each clientId. It returns
// 400 invalid_input with an error for each field, and 409 template_retired, currency_changed or attachment_missing.
func (s *Service) CreateSubmission(ctx context.Context, principal access.Principal, input api.SubmissionInput) (api.Submission, error) {
	_, err := idempotency.Transact(ctx, s.Events, principal, "createSubmission", input.ClientID, func(tx *event.Tx) error {
		definition, err := findFillableDefinition(tx.DB, principal.OrgID, versionKey{input.TemplateID, input.TemplateVersion})
		if err != nil {
			return err
		}
		answers, errs := validateValues(definition.Fields, input.Values)
		if err := errs.toError(); err != nil {
			return err
		}
		submission := Submission{
			ID:              input.ClientID,
			OrgID:           principal.OrgID,
			TemplateID:      input.TemplateID,
			TemplateVersion: input.TemplateVersion,
			ApproverRole:    definition.ApproverRole,
			SubmitterID:     principal.MemberID,
			Total:           answers.getTotal(),
			Status:          api.SubmissionStatusSubmitted,
			CreatedAt:       s.Clock.Now(),
			Version:         1,
		}
		if submission.Values, err = answers.encode(); err != nil {
			return err
		}
		if err := tx.Model(&org.Org{}).Select("currency").Take(&submission.Currency, "id = ?", principal.OrgID).Error; err != nil {
			return err
		}
		if input.Currency != nil && *input.Currency != submission.Currency && answers.hasAmounts() {
			return apperror.Conflict("currency_changed", "currency %s is not the organization's currency %s", *input.Currency, submission.Currency)
		}
		if err := tx.Create(&submission).Error; err != nil {
			return err
		}
		tx.Emit(eventSubmissionUpdated, submission.ID, getSubmissionAudience(submission.ID))
		tx.Emit(eventSubmissionCreated, submission.ID, getSubmissionAudience(submission.ID))
		return s.linkPhotos(tx.DB, principal, submission.ID, answers)
	})
	if err != nil {
		return api.Submission{}, err
	}
	return s.GetSubmission(ctx, principal, input.ClientID)
}

func findFillableDefinition(db *gorm.DB, orgID uuid.UUID, key versionKey) (api.FormDefinition, error) {
	template, err := findTemplate(db, orgID, key.templateID)
	if err != nil {
		return api.FormDefinition{}, err
	}
	if template.Status == api.FormTemplateStatusRetired {
		return api.FormDefinition{}, apperror.Conflict("template_retired", "template %s is retired", template.ID)
	}
	return findDefinition(db, orgID, key)
}

// linkPhotos returns 400 invalid_input for a field that names an attachment other than an image.
func (s *Service) linkPhotos(db *gorm.DB, principal access.Principal, submissionID uuid.UUID, answers answers) error {
	var photoIDs []uuid.UUID
	var fieldKeys []string
	for key, answer := range answers {
		fieldPhotoIDs, _ := answer.([]uuid.UUID)
		for _, photoID := range fieldPhotoIDs {
			photoIDs, fieldKeys = append(photoIDs, photoID), append(fieldKeys, key)
		}
	}
	attachments, err := s.attachments.Link(db, principal, getAttachmentRecord(submissionID), photoIDs)
	if err != nil {
		return err
	}
	errs := fieldErrors{}
	for _, linked := range attachments {
		if linked.Kind != api.AttachmentKindImage {
			errs[fieldKeys[slices.Index(photoIDs, linked.ID)]] = codeInvalid
		}
	}
	return errs.toError()
}
