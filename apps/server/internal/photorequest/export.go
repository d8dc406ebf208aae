package photorequest

import (
	"context"
	"io"
	"time"

	"github.com/google/uuid"

	"awning/internal/access"
	"awning/internal/api"
	"awning/internal/spreadsheet"
)

var exportHeader = []string{"Location", "State", "Who", "Arrived (UTC)", "Taken (phone's clock, UTC)", "Note"}

var statusLabels = map[api.PhotoResponseStatus]string{
	api.PhotoResponseStatusUnread:          "Not opened",
	api.PhotoResponseStatusRead:            "Opened",
	api.PhotoResponseStatusDeclined:        "Can't do",
	api.PhotoResponseStatusSubmitted:       "To review",
	api.PhotoResponseStatusRetakeRequested: "Retake asked",
	api.PhotoResponseStatusApproved:        "Approved",
}

// exportRow is a location with the answer that its status refers to, if it has answered.
// An answer that arrived after the approval of its attempt was not reviewed, so it is not that answer.
type exportRow struct {
	LocationName       string
	Status             api.PhotoResponseStatus
	DisplayName, Note  string
	CreatedAt, TakenAt *time.Time
}

// ExportBoard writes one CSV row for each location, by name. It returns 403 forbidden unless the caller is a reviewer.
func (s *Service) ExportBoard(ctx context.Context, principal access.Principal, requestID uuid.UUID, dialect spreadsheet.Dialect, output io.Writer) error {
	db := s.DB.WithContext(ctx)
	if _, err := findReviewedRequest(db, principal, requestID); err != nil {
		return err
	}
	var rows []exportRow
	err := db.Raw(`
		SELECT locations.name AS location_name, status, display_name, note, answer.created_at, taken_at
		FROM (?) responses
		JOIN locations ON locations.id = responses.location_id
		LEFT JOIN LATERAL (
			SELECT * FROM photo_response_entries entries
			WHERE response_id = responses.id AND kind IN ('photos', 'decline') AND NOT EXISTS (
				SELECT 1 FROM photo_response_entries
				WHERE response_id = responses.id AND kind = 'approval' AND attempt = entries.attempt AND response_version < entries.response_version)
			ORDER BY attempt DESC, kind = 'photos' DESC, response_version DESC LIMIT 1
		) answer ON true
		LEFT JOIN members ON members.id = answer.member_id
		ORDER BY locations.name`, selectBoardResponses(db, principal.OrgID).Where("request_id = ?", requestID)).Scan(&rows).Error
	if err != nil {
		return err
	}
	return writeRows(spreadsheet.NewWriter(output, dialect), rows)
}

func writeRows(writer *spreadsheet.Writer, rows []exportRow) error {
	var header []spreadsheet.Cell
	for _, label := range exportHeader {
		header = append(header, spreadsheet.Text(label))
	}
	if err := writer.WriteRow(header...); err != nil {
		return err
	}
	for _, row := range rows {
		err := writer.WriteRow(spreadsheet.Text(row.LocationName), spreadsheet.Text(statusLabels[row.Status]), spreadsheet.Text(row.DisplayName),
			buildTimeCell(row.CreatedAt), buildTimeCell(row.TakenAt), spreadsheet.Text(row.Note))
		if err != nil {
			return err
		}
	}
	return writer.Flush()
}

func buildTimeCell(value *time.Time) spreadsheet.Cell {
	if value == nil {
		return spreadsheet.Cell{}
	}
	return spreadsheet.Timestamp(*value)
}
