package search

import (
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"awning/internal/api"
	"awning/internal/database"
	"awning/internal/pagination"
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

// messageScan collects the IDs of one page of matches in workspaceIDs. Each step continues where the last one ended.
type messageScan struct {
	db           *gorm.DB
	orgID        uuid.UUID
	workspaceIDs database.UUIDArray
	// query is the part of the page that is still missing.
	query      pageQuery
	messageIDs []uuid.UUID
	// isComplete is true when the page is full or no older message exists.
	isComplete bool
}

func (s *messageScan) findMessageIDs() ([]uuid.UUID, error) {
	if err := s.scanNewest(sampleRowCount); err != nil {
		return nil, err
	}
	if sampledCount := len(s.messageIDs); !s.isComplete && sampledCount > 0 {
		// Twice the predicted length allows for an unlucky sample.
		if rowCount := 2 * sampleRowCount * s.query.RowLimit / sampledCount; rowCount <= maxScanRowCount {
			if err := s.scanNewest(rowCount); err != nil {
				return nil, err
			}
		}
	}
	if s.isComplete {
		return s.messageIDs, nil
	}
	olderIDs, err := s.scanTrigramIndex()
	return append(s.messageIDs, olderIDs...), err
}

// scanNewest filters the next rowCount messages, and stops when the page is full.
func (s *messageScan) scanNewest(rowCount int) error {
	var rows []struct {
		ID              uuid.UUID
		CreatedAt       time.Time
		IsMatch, IsLast bool
	}
	newest := s.query.restrictToPage(s.selectStream(rowCount)).Limit(rowCount).Select(streamColumns)
	err := s.db.Raw(`
		SELECT * FROM (
			SELECT id, created_at, ? AS is_match, row_number() OVER (ORDER BY `+newestFirst+`) = ? AS is_last FROM (?) newest
		) scanned
		WHERE is_match OR is_last ORDER BY `+newestFirst+` LIMIT ?`,
		s.buildMatchCondition(), rowCount, newest, s.query.RowLimit).Scan(&rows).Error
	s.isComplete = true
	for _, row := range rows {
		if row.IsMatch {
			s.messageIDs = append(s.messageIDs, row.ID)
			s.query.RowLimit--
		}
		if row.IsLast && s.query.RowLimit > 0 {
			s.query.After, s.isComplete = &pagination.Key{Time: row.CreatedAt, ID: row.ID}, false
		}
	}
	return err
}

// selectStream selects messages that an index yields newest first. The organization's newest messages may hold few
// that a member of few workspaces can read, so for that member PostgreSQL merges the workspaces' own index ranges.
func (s *messageScan) selectStream(rowCount int) *gorm.DB {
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
func (s *messageScan) scanTrigramIndex() (messageIDs []uuid.UUID, err error) {
	matches := s.restrictToType(s.db.Table("messages").Select("id, created_at")).Where(s.buildMatchCondition())
	page := s.query.restrictToPage(s.db.Table("matches").Select("id"))
	err = s.db.Raw("WITH matches AS MATERIALIZED (?) ?", matches, page).Scan(&messageIDs).Error
	return messageIDs, err
}

func (s *messageScan) buildMatchCondition() clause.Expression {
	return clause.And(s.query.buildMatchCondition(), gorm.Expr("workspace_id = ANY(?)", s.workspaceIDs))
}

func (s *messageScan) restrictToType(db *gorm.DB) *gorm.DB {
	switch {
	case s.query.Type == nil:
		return db
	case *s.query.Type == api.SearchTypeFile:
		return db.Where("kind = 'file'")
	default:
		return db.Where("kind <> 'file'")
	}
}
