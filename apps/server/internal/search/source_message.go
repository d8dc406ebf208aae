package search

import (
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"awning/internal/access"
	"awning/internal/api"
	"awning/internal/chat"
	"awning/internal/database"
)

// A frequent word fills a page from the newest messages, long before the trigram index could list all its matches.
// A sample of them gives its frequency, and a longer scan runs only when that predicts a full page.
const (
	sampleRowCount  = 500
	maxScanRowCount = 25_000
)

// maxMergedWorkspaceCount bounds the planning time of a merge, which grows with each workspace.
const maxMergedWorkspaceCount = 12

const streamColumns = "id, created_at, workspace_id, search_text"

// findMessages searches message text and the names of the files that messages carry.
func findMessages(db *gorm.DB, principal access.Principal, query pageQuery) ([]result, error) {
	var workspaceIDs []uuid.UUID
	err := db.Model(&chat.WorkspaceMember{}).Where("member_id = ? AND org_id = ?", principal.MemberID, principal.OrgID).
		Pluck("workspace_id", &workspaceIDs).Error
	if err != nil || len(workspaceIDs) == 0 {
		return nil, err
	}
	search := messageSearch{db: database.WithCustomPlan(db), query: query, orgID: principal.OrgID, workspaceIDs: workspaceIDs}
	messageIDs, err := search.scanNewest(sampleRowCount)
	if sampledCount := len(messageIDs); sampledCount > 0 && sampledCount < query.RowLimit {
		// Twice the predicted length allows for an unlucky sample.
		if rowCount := 2 * sampleRowCount * query.RowLimit / sampledCount; rowCount <= maxScanRowCount {
			messageIDs, err = search.scanNewest(rowCount)
		}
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

// scanNewest filters the newest rowCount messages, and stops when the page is full.
func (s messageSearch) scanNewest(rowCount int) (messageIDs []uuid.UUID, err error) {
	newest := s.query.restrictToPage(s.selectStream(rowCount)).Limit(rowCount).Select(streamColumns)
	err = s.restrictToMatches(s.db.Table("(?) newest", newest)).Order(newestFirst).Limit(s.query.RowLimit).Pluck("id", &messageIDs).Error
	return messageIDs, err
}

// selectStream selects messages that an index yields newest first. The organization's newest messages may hold few
// that a member of few workspaces can read, so for that member PostgreSQL merges the workspaces' own index ranges.
func (s messageSearch) selectStream(rowCount int) *gorm.DB {
	isFileSearch := s.query.Type != nil && *s.query.Type == api.SearchTypeFile
	if isFileSearch || len(s.workspaceIDs) > maxMergedWorkspaceCount {
		return s.restrictToType(s.db.Table("messages").Where("org_id = ?", s.orgID))
	}
	branches := make([]any, len(s.workspaceIDs))
	for index, workspaceID := range s.workspaceIDs {
		branches[index] = s.query.restrictToPage(s.restrictToType(s.db.Table("messages"))).Limit(rowCount).
			Select(streamColumns).Where("workspace_id = ?", workspaceID)
	}
	return s.db.Table("((?)"+strings.Repeat(" UNION ALL (?)", len(branches)-1)+") merged", branches...)
}

// scanTrigramIndex lists every match and then sorts. Materializing keeps PostgreSQL from walking a time index
// instead, which reads the whole table for a word that only old messages contain.
func (s messageSearch) scanTrigramIndex() (messageIDs []uuid.UUID, err error) {
	matches := s.restrictToMatches(s.restrictToType(s.db.Table("messages").Select("id, created_at")))
	page := s.query.restrictToPage(s.db.Table("matches").Select("id"))
	err = s.db.Raw("WITH matches AS MATERIALIZED (?) ?", matches, page).Scan(&messageIDs).Error
	return messageIDs, err
}

func (s messageSearch) restrictToMatches(db *gorm.DB) *gorm.DB {
	return s.query.restrictToMatches(db).Where("workspace_id = ANY(?)", s.workspaceIDs)
}

func (s messageSearch) restrictToType(db *gorm.DB) *gorm.DB {
	switch {
	case s.query.Type == nil:
		return db
	case *s.query.Type == api.SearchTypeFile:
		return db.Where("kind = 'file'")
	default:
		return db.Where("kind <> 'file'")
	}
}
