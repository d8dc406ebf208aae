package form

import (
	"github.com/google/uuid"
	"gorm.io/gorm"
)

// VersionName is the name under which one version of a template was published.
type VersionName struct {
	TemplateID uuid.UUID
	Version    int
	Name       string
}

// ListVersionNames returns the name of every published version of orgID's templates, the built-in ones included.
func ListVersionNames(db *gorm.DB, orgID uuid.UUID) ([]VersionName, error) {
	var names []VersionName
	err := db.Model(&TemplateVersion{}).Select("template_id, version, definition ->> 'name' AS name").Where("org_id = ?", orgID).Scan(&names).Error
	for _, builtIn := range builtInTemplates {
		names = append(names, VersionName{TemplateID: builtIn.id, Version: builtInVersion, Name: builtIn.definition.Name})
	}
	return names, err
}
