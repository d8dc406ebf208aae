package form

import (
	"context"
	"io"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"awning/internal/access"
	"awning/internal/api"
	"awning/internal/apperror"
	"awning/internal/org"
	"awning/internal/spreadsheet"
)

// ExportSubmissions writes the submissions of a template that the caller can read as CSV, oldest first.
// It returns 403 forbidden unless the caller holds the approver role of one of the template's versions.
func (s *Service) ExportSubmissions(ctx context.Context, principal access.Principal, templateID uuid.UUID, dialect spreadsheet.Dialect, output io.Writer) error {
	db := s.DB.WithContext(ctx)
	definitions, err := listDefinitions(db, principal.OrgID, templateID)
	if err != nil {
		return err
	}
	if !slices.ContainsFunc(definitions, func(definition api.FormDefinition) bool { return principal.HasRole(api.Role(definition.ApproverRole)) }) {
		return apperror.Forbidden("the caller holds no approver role of template %s", templateID)
	}
	var members []org.Member
	if err := db.Select("id", "display_name").Find(&members, "org_id = ?", principal.OrgID).Error; err != nil {
		return err
	}
	// A version published since listDefinitions has no columns in this table.
	query := RestrictToReadable(db, principal).Where("template_id = ? AND template_version <= ?", templateID, len(definitions))
	return writeTable(query, newExportTable(definitions, members), spreadsheet.NewWriter(output, dialect))
}

// listDefinitions returns the published versions of a template, with version 1 at index 0.
func listDefinitions(db *gorm.DB, orgID, templateID uuid.UUID) ([]api.FormDefinition, error) {
	template, err := findTemplate(db, orgID, templateID)
	if err != nil {
		return nil, err
	}
	if template.Status == api.FormTemplateStatusDraft {
		return nil, apperror.NotFound("template")
	}
	keys := make([]versionKey, template.Version)
	for index := range keys {
		keys[index] = versionKey{templateID, index + 1}
	}
	definitionsByKey, err := loadDefinitions(db, orgID, keys)
	definitions := make([]api.FormDefinition, len(keys))
	for index, key := range keys {
		definitions[index] = definitionsByKey[key]
	}
	return definitions, err
}

func writeTable(query *gorm.DB, table exportTable, writer *spreadsheet.Writer) error {
	if err := writer.WriteRow(table.buildHeader()...); err != nil {
		return err
	}
	rows, err := query.Model(&Submission{}).Order("created_at, id").Rows()
	if err != nil {
		return err
	}
	defer func() { _ = rows.Close() }() // rows.Err reports a failed read.
	for rows.Next() {
		var submission Submission
		if err := query.ScanRows(rows, &submission); err != nil {
			return err
		}
		if err := writer.WriteRow(table.buildRow(submission)...); err != nil {
			return err
		}
	}
	if err := rows.Err(); err != nil {
		return err
	}
	return writer.Flush()
}
