package form

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"awning/internal/access"
	"awning/internal/api"
	"awning/internal/attachment"
	"awning/internal/audience"
)

const audienceSubmission audience.Kind = "submission"

// submissionReadersSQL lists the submitter and the holders of the approver role, as RestrictToReadable does.
const submissionReadersSQL = `
	SELECT form_submissions.id AS audience_id, members.id AS member_id
	FROM form_submissions JOIN members ON members.org_id = form_submissions.org_id AND members.active
	WHERE members.id = form_submissions.submitter_id OR members.role IN ('admin', form_submissions.approver_role)`

func getSubmissionAudience(submissionID uuid.UUID) audience.Audience {
	return audience.Audience{Kind: audienceSubmission, ID: submissionID}
}

func getAttachmentRecord(submissionID uuid.UUID) attachment.Record {
	return attachment.Record{ID: submissionID, Audience: getSubmissionAudience(submissionID)}
}

// buildApproverCondition returns the SQL that is true where the caller holds the approver role.
func buildApproverCondition(principal access.Principal) string {
	switch principal.Role {
	case api.RoleAdmin:
		return "true"
	case api.RoleManager:
		return "approver_role = 'manager'"
	default:
		return "false"
	}
}

// RestrictToReadable limits a query on the submissions table to those that the caller filed or may review.
func RestrictToReadable(db *gorm.DB, principal access.Principal) *gorm.DB {
	return db.Where("org_id = ? AND (submitter_id = ? OR "+buildApproverCondition(principal)+")", principal.OrgID, principal.MemberID)
}

// restrictToScope writes each status as a literal, so that a prepared statement can use the partial indexes.
func restrictToScope(db *gorm.DB, principal access.Principal, scope api.SubmissionScope) *gorm.DB {
	query := db.Model(&Submission{}).Where("org_id = ?", principal.OrgID)
	if scope == api.SubmissionScopeMine {
		return query.Where("submitter_id = ?", principal.MemberID)
	}
	query = query.Where("submitter_id <> ? AND "+buildApproverCondition(principal), principal.MemberID)
	if scope == api.SubmissionScopePending {
		return query.Where("status = 'submitted'")
	}
	return query.Where("status <> 'submitted'")
}
