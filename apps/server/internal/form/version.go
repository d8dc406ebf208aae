package form

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"awning/internal/api"
	"awning/internal/apperror"
)

type versionKey struct {
	templateID uuid.UUID
	version    int
}

// loadDefinitions returns the published definitions of keys in one query, and every built-in definition.
func loadDefinitions(db *gorm.DB, orgID uuid.UUID, keys []versionKey) (map[versionKey]api.FormDefinition, error) {
	definitions := map[versionKey]api.FormDefinition{}
	for _, builtIn := range builtInTemplates {
		definitions[versionKey{builtIn.id, builtInVersion}] = builtIn.definition
	}
	var storedKeys [][]any
	isRequested := map[versionKey]bool{}
	for _, key := range keys {
		if _, isBuiltIn := definitions[key]; !isBuiltIn && !isRequested[key] {
			isRequested[key] = true
			storedKeys = append(storedKeys, []any{key.templateID, key.version})
		}
	}
	if len(storedKeys) == 0 {
		return definitions, nil
	}
	var versions []TemplateVersion
	err := db.Find(&versions, "org_id = ? AND (template_id, version) IN ?", orgID, storedKeys).Error
	for _, version := range versions {
		definitions[versionKey{version.TemplateID, version.Version}] = version.Definition
	}
	return definitions, err
}

func findDefinition(db *gorm.DB, orgID uuid.UUID, key versionKey) (api.FormDefinition, error) {
	definitions, err := loadDefinitions(db, orgID, []versionKey{key})
	definition, isFound := definitions[key]
	if err == nil && !isFound {
		err = apperror.NotFound("template version")
	}
	return definition, err
}
