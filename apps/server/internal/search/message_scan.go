package search

import (
	"math"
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
// A word is frequent when a sample of the newest messages contains it, or when it has maxRareMatchCount matches.
const (
	sampleRowCount    = 500
	maxScanRowCount   = 25_000
	maxRareMatchCount = 2_000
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

// findMessageIDs runs the scans from the cheapest to the most expensive, until one completes the page.
func (s *messageScan) findMessageIDs() ([]uuid.UUID, error) {
	scans := []func() error{
		func() error { return s.scanNewest(sampleRowCount) },
		s.scanPredictedRange,
		func() error { return s.scanTrigramIndex(maxRareMatchCount) },
		func() error { return s.scanNewest(maxScanRowCount) },
		func() error { return s.scanTrigramIndex(math.MaxInt32) },
	}
	for _, scan := range scans {
		if err := scan(); err != nil || s.isComplete {
			return s.messageIDs, err
		}
	}
	return s.messageIDs, nil
}

// scanPredictedRange reads twice the messages that the sample predicts for the rest of the page.
func (s *messageScan) scanPredictedRange() error {
	sampledCount := len(s.messageIDs)
	if sampledCount == 0 {
		return nil
	}
	return s.scanNewest(min(sampleRowCount+2*sampleRowCount*s.query.RowLimit/sampledCount, maxScanRowCount))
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

// scanTrigramIndex lists the matches and then sorts. It adds nothing when it reaches maxMatchCount. Materializing keeps
// PostgreSQL from walking a time index instead, which reads the whole table for a word that only old messages contain.
func (s *messageScan) scanTrigramIndex(maxMatchCount int) error {
	var rows []struct {
		ID         uuid.UUID
		MatchCount int
	}
	matches := s.query.restrictToOlder(s.restrictToType(s.db.Table("messages"))).Select("id, created_at").
		Where(s.buildMatchCondition()).Limit(maxMatchCount)
	err := s.db.Raw(`
		WITH matches AS MATERIALIZED (?)
		SELECT id, (SELECT count(*) FROM matches) AS match_count FROM matches ORDER BY `+newestFirst+` LIMIT ?`,
		matches, s.query.RowLimit).Scan(&rows).Error
	if s.isComplete = len(rows) == 0 || rows[0].MatchCount < maxMatchCount; s.isComplete {
		for _, row := range rows {
			s.messageIDs = append(s.messageIDs, row.ID)
		}
	}
	return err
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
