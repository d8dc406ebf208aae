package search

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"awning/internal/api"
	"awning/internal/attachment"
	"awning/internal/database"
	"awning/internal/pagination"
)

// result is the row that a source selects for one match.
type result struct {
	ID           uuid.UUID
	Type         api.SearchType
	Source       api.SearchSource
	SourceID     uuid.UUID
	AuthorID     *uuid.UUID
	CreatedAt    time.Time
	Title        string
	Body         string
	TopicID      *uuid.UUID
	TopicTitle   *string
	Sequence     *int64
	AttachmentID *uuid.UUID
}

func getResultKey(result result) pagination.Key {
	return pagination.Key{Time: result.CreatedAt, ID: result.ID}
}

func presentResults(db *gorm.DB, results []result, words []string) ([]api.SearchResult, error) {
	attachmentIDs := database.CollectIDs(results, func(result result) *uuid.UUID { return result.AttachmentID })
	attachments, err := attachment.LoadByID(db, attachmentIDs)
	if err != nil {
		return nil, err
	}
	items := make([]api.SearchResult, len(results))
	for index, result := range results {
		item := api.SearchResult{
			ID:         result.ID,
			Type:       result.Type,
			Source:     result.Source,
			SourceID:   result.SourceID,
			AuthorID:   result.AuthorID,
			Title:      highlightText(result.Title, words),
			Excerpt:    buildExcerpt(result.Body, words),
			TopicID:    result.TopicID,
			TopicTitle: result.TopicTitle,
			Sequence:   result.Sequence,
		}
		if result.Source != api.SearchSourceFormTemplate {
			item.CreatedAt = &result.CreatedAt
		}
		if result.AttachmentID != nil {
			item.Attachment = attachments[*result.AttachmentID]
		}
		if item.Type == api.SearchTypeFile && item.Attachment != nil {
			item.Title = highlightText(item.Attachment.FileName, words)
		}
		items[index] = item
	}
	return items, nil
}
