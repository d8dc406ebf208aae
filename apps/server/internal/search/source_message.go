package search

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"awning/internal/access"
	"awning/internal/api"
	"awning/internal/chat"
	"awning/internal/database"
)

// A frequent word fills a page from the newest messages, long before the trigram index could list all its matches.
// The first window samples the frequency, and the second one runs only when the sample predicts a full page from it.
const (
	sampleRowCount = 1_000
	windowRowCount = 20_000
)

// findMessages searches message text and the names of the files that messages carry.
func findMessages(db *gorm.DB, principal access.Principal, query pageQuery) ([]result, error) {
	var workspaceIDs []uuid.UUID
	err := db.Model(&chat.WorkspaceMember{}).Where("member_id = ? AND org_id = ?", principal.MemberID, principal.OrgID).
		Pluck("workspace_id", &workspaceIDs).Error
	if err != nil {
		return nil, err
	}
	search := messageSearch{db: db, query: query, orgID: principal.OrgID, workspaceIDs: workspaceIDs}
	messageIDs, err := search.scanNewest(sampleRowCount)
	if err == nil && len(messageIDs) < query.RowLimit && len(messageIDs)*windowRowCount >= query.RowLimit*sampleRowCount {
		messageIDs, err = search.scanNewest(windowRowCount)
	}
	if err == nil && len(messageIDs) < query.RowLimit {
		messageIDs, err = search.scanTrigramIndex()
	}
	if err != nil || len(messageIDs) == 0 {
		return nil, err
	}
	var results []result
	err = db.Raw(`
		SELECT id, CASE kind WHEN 'file' THEN 'file' ELSE 'message' END AS type, 'message' AS source, id AS source_id,
			sender_id AS author_id, created_at, coalesce(body, '') AS body, topic_id, sequence, attachment_id,
			(SELECT title FROM topics WHERE id = topic_id) AS topic_title
		FROM messages WHERE id = ANY(?)`, database.UUIDArray(messageIDs)).Scan(&results).Error
	return results, err
}

// messageSearch finds the IDs of one page of matches in workspaceIDs.
type messageSearch struct {
	db           *gorm.DB
	query        pageQuery
	orgID        uuid.UUID
	workspaceIDs database.UUIDArray
}

// scanNewest filters the organization's newest rowCount messages, and stops when the page is full.
func (s messageSearch) scanNewest(rowCount int) (messageIDs []uuid.UUID, err error) {
	newest := s.query.restrictToPage(s.db.Table("messages").Where("org_id = ?", s.orgID)).Limit(rowCount).
		Select("id, created_at, workspace_id, kind, search_text")
	err = s.restrictToMatches(s.db.Table("(?) newest", newest)).Order(newestFirst).Limit(s.query.RowLimit).Pluck("id", &messageIDs).Error
	return messageIDs, err
}

// scanTrigramIndex lists every match and then sorts. Materializing keeps PostgreSQL from walking the time index
// instead, which reads the whole table for a word that only old messages contain.
func (s messageSearch) scanTrigramIndex() (messageIDs []uuid.UUID, err error) {
	matches := s.restrictToMatches(s.db.Table("messages").Select("id, created_at"))
	page := s.query.restrictToPage(s.db.Table("matches").Select("id"))
	err = s.db.Raw("WITH matches AS MATERIALIZED (?) ?", matches, page).Scan(&messageIDs).Error
	return messageIDs, err
}

func (s messageSearch) restrictToMatches(db *gorm.DB) *gorm.DB {
	db = s.query.restrictToMatches(db).Where("workspace_id = ANY(?)", s.workspaceIDs)
	switch {
	case s.query.Type == nil:
		return db
	case *s.query.Type == api.SearchTypeFile:
		return db.Where("kind = 'file'")
	default:
		return db.Where("kind <> 'file'")
	}
}
