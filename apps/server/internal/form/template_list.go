package form

import (
	"cmp"
	"context"
	"errors"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"awning/internal/access"
	"awning/internal/api"
	"awning/internal/text"
)

// ListTemplates returns what the caller can fill. An admin also receives drafts and retired templates.
func (s *Service) ListTemplates(ctx context.Context, principal access.Principal) ([]api.FormTemplate, error) {
	db := s.DB.WithContext(ctx)
	if principal.HasRole(api.RoleAdmin) {
		return listAllTemplates(db, principal.OrgID)
	}
	return ListFillableTemplates(db, principal.OrgID)
}

// ListFillableTemplates returns the published templates of orgID without their drafts: the built-in ones first,
// then the others by name.
func ListFillableTemplates(db *gorm.DB, orgID uuid.UUID) ([]api.FormTemplate, error) {
	templates, err := listAllTemplates(db, orgID)
	templates = slices.DeleteFunc(templates, func(template api.FormTemplate) bool { return template.Status != api.FormTemplateStatusPublished })
	for index := range templates {
		templates[index].Draft = nil
	}
	return templates, err
}

func listAllTemplates(db *gorm.DB, orgID uuid.UUID) ([]api.FormTemplate, error) {
	var templates []Template
	if err := db.Order("id").Find(&templates, "org_id = ?", orgID).Error; err != nil {
		return nil, err
	}
	for _, builtIn := range builtInTemplates {
		if !slices.ContainsFunc(templates, func(template Template) bool { return template.ID == builtIn.id }) {
			templates = append(templates, newBuiltInRow(orgID, builtIn.id))
		}
	}
	items, err := presentTemplates(db, orgID, templates)
	slices.SortStableFunc(items, compareTemplates)
	return items, err
}

func compareTemplates(a, b api.FormTemplate) int {
	getRank := func(template api.FormTemplate) int {
		if template.BuiltIn == nil {
			return len(builtInTemplates)
		}
		return getBuiltInIndex(template.ID)
	}
	return cmp.Or(cmp.Compare(getRank(a), getRank(b)), cmp.Compare(text.NormalizeForSearch(a.Name), text.NormalizeForSearch(b.Name)))
}

func findTemplate(db *gorm.DB, orgID, templateID uuid.UUID) (Template, error) {
	var template Template
	err := db.Take(&template, "org_id = ? AND id = ?", orgID, templateID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) && getBuiltInIndex(templateID) >= 0 {
		return newBuiltInRow(orgID, templateID), nil
	}
	return template, err
}

func presentTemplates(db *gorm.DB, orgID uuid.UUID, templates []Template) ([]api.FormTemplate, error) {
	keys := make([]versionKey, len(templates))
	for index, template := range templates {
		keys[index] = versionKey{template.ID, template.Version}
	}
	definitions, err := loadDefinitions(db, orgID, keys)
	if err != nil {
		return nil, err
	}
	items := make([]api.FormTemplate, len(templates))
	for index, template := range templates {
		item := api.FormTemplate{ID: template.ID, BuiltIn: getBuiltInKind(template.ID), Status: template.Status, Version: template.Version, Revision: template.Revision, Draft: template.Draft}
		definition := definitions[keys[index]]
		if template.Status == api.FormTemplateStatusDraft {
			definition, item.Draft, item.Version = *template.Draft, nil, 1
		}
		if item.BuiltIn == nil || template.Version > builtInVersion {
			item.OrgID = &orgID
		}
		item.Name, item.Fields, item.ApproverRole = definition.Name, definition.Fields, definition.ApproverRole
		items[index] = item
	}
	return items, nil
}
