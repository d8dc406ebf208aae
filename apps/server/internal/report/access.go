package report

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"awning/internal/access"
	"awning/internal/attachment"
	"awning/internal/audience"
)

const (
	audienceReviewers audience.Kind = "report_reviewers"
	// audienceContent is the reviewers, for as long as the reported message is not deleted.
	audienceContent audience.Kind = "report"
)

// reviewersSQL lists the admins of each report. It omits the sender of the message unless they are the only admin,
// because they could otherwise identify the reporter and dismiss the report before another admin reads it.
const reviewersSQL = `
	SELECT reports.id AS audience_id, members.id AS member_id FROM reports
	JOIN messages ON messages.id = reports.message_id
	JOIN members ON members.org_id = reports.org_id AND members.active AND members.role = 'admin'
	WHERE (members.id <> messages.sender_id OR NOT EXISTS (
		SELECT 1 FROM members others WHERE others.org_id = reports.org_id AND others.active AND others.role = 'admin' AND others.id <> members.id))`

// restrictToReviewable limits a query on the reports table to those that the caller reviews.
func restrictToReviewable(db *gorm.DB, principal access.Principal) *gorm.DB {
	return db.Where("reports.org_id = ? AND EXISTS (SELECT 1 FROM ("+reviewersSQL+") reviewers WHERE audience_id = reports.id AND member_id = ?)",
		principal.OrgID, principal.MemberID)
}

func getReviewerAudience(reportID uuid.UUID) audience.Audience {
	return audience.Audience{Kind: audienceReviewers, ID: reportID}
}

func getAttachmentRecord(reportID uuid.UUID) attachment.Record {
	return attachment.Record{ID: reportID, Audience: audience.Audience{Kind: audienceContent, ID: reportID}}
}
