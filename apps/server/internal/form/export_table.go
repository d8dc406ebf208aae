package form

import (
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"

	"awning/internal/api"
	"awning/internal/org"
	"awning/internal/spreadsheet"
)

const secondsPerDay = 24 * 60 * 60

// exportTable lays out the submissions of every version of one template.
type exportTable struct {
	definitions []api.FormDefinition
	// fields are those of the latest version, followed by those that only earlier versions have.
	fields      []api.FormField
	memberNames map[uuid.UUID]string
}

func newExportTable(definitions []api.FormDefinition, members []org.Member) exportTable {
	table := exportTable{definitions: definitions, memberNames: map[uuid.UUID]string{}}
	for _, definition := range slices.Backward(definitions) {
		for _, field := range definition.Fields {
			if !containsField(table.fields, field) {
				table.fields = append(table.fields, field)
			}
		}
	}
	for _, member := range members {
		table.memberNames[member.ID] = member.DisplayName
	}
	return table
}

// containsField treats a field whose type changed as another field, so that a column holds one kind of value.
func containsField(fields []api.FormField, field api.FormField) bool {
	return slices.ContainsFunc(fields, func(other api.FormField) bool { return other.Key == field.Key && other.Type == field.Type })
}

func (t exportTable) buildHeader() []spreadsheet.Cell {
	titles := []string{"Submitted (UTC)", "Submitted by", "Status"}
	for _, field := range t.fields {
		titles = append(titles, getColumnTitles(field)...)
	}
	titles = append(titles, "Currency", "Decided by", "Closed (UTC)", "Decision note", "Form version", "Submission ID")
	cells := make([]spreadsheet.Cell, len(titles))
	for index, title := range titles {
		cells[index] = spreadsheet.Text(title)
	}
	return cells
}

func (t exportTable) buildRow(submission Submission) []spreadsheet.Cell {
	cells := []spreadsheet.Cell{
		spreadsheet.Timestamp(submission.CreatedAt),
		spreadsheet.Text(t.memberNames[submission.SubmitterID]),
		spreadsheet.Text(string(submission.Status)),
	}
	ownFields := t.definitions[submission.TemplateVersion-1].Fields
	answers, _ := validateValues(ownFields, submission.Values) // Stored values passed validation.
	for _, field := range t.fields {
		fieldCells := make([]spreadsheet.Cell, len(getColumnTitles(field)))
		if containsField(ownFields, field) {
			copy(fieldCells, buildAnswerCells(answers[field.Key], submission.Currency))
		}
		cells = append(cells, fieldCells...)
	}

	var reviewer, closedAt, note spreadsheet.Cell
	if submission.ReviewerID != nil {
		reviewer = spreadsheet.Text(t.memberNames[*submission.ReviewerID])
	}
	if submission.ClosedAt != nil {
		closedAt = spreadsheet.Timestamp(*submission.ClosedAt)
	}
	if submission.ReviewNote != nil {
		note = spreadsheet.Text(*submission.ReviewNote)
	}
	return append(cells, spreadsheet.Text(submission.Currency), reviewer, closedAt, note,
		spreadsheet.Number(float64(submission.TemplateVersion)), spreadsheet.Text(submission.ID.String()))
}

func getColumnTitles(field api.FormField) []string {
	switch field.Type {
	case api.FormFieldTypeDateRange:
		return []string{field.Label + " (first day)", field.Label + " (last day)", field.Label + " (days)"}
	case api.FormFieldTypeLineItems:
		return []string{field.Label, field.Label + " (total)"}
	case api.FormFieldTypePhoto:
		return []string{field.Label + " (photos)"}
	default:
		return []string{field.Label}
	}
}

// buildAnswerCells returns one cell for each of getColumnTitles, or none for an unfilled field.
func buildAnswerCells(answer any, currency string) []spreadsheet.Cell {
	switch answer := answer.(type) {
	case string:
		return []spreadsheet.Cell{spreadsheet.Text(answer)}
	case float64:
		return []spreadsheet.Cell{spreadsheet.Number(answer)}
	case int64:
		return []spreadsheet.Cell{spreadsheet.Decimal(formatAmount(answer, currency))}
	case api.FormDateRange:
		return []spreadsheet.Cell{spreadsheet.Text(answer.Start), spreadsheet.Text(answer.End), spreadsheet.Number(float64(countDays(answer)))}
	case []uuid.UUID:
		return []spreadsheet.Cell{spreadsheet.Number(float64(len(answer)))}
	case []api.FormLineItem:
		lines := make([]string, len(answer))
		for index, item := range answer {
			lines[index] = item.Description + ": " + formatAmount(item.Amount, currency)
		}
		return []spreadsheet.Cell{spreadsheet.Text(strings.Join(lines, " | ")), spreadsheet.Decimal(formatAmount(sumLineItems(answer), currency))}
	default:
		return nil
	}
}

// countDays includes both ends of a valid range.
func countDays(dateRange api.FormDateRange) int64 {
	start, _ := time.Parse(time.DateOnly, dateRange.Start)
	end, _ := time.Parse(time.DateOnly, dateRange.End)
	return (end.Unix()-start.Unix())/secondsPerDay + 1
}
