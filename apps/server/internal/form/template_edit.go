package form

import (
	"context"
	"reflect"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"awning/internal/access"
	"awning/internal/api"
	"awning/internal/apperror"
	"awning/internal/audience"
	"awning/internal/database"
	"awning/internal/event"
)

// CreateTemplate stores a draft. It returns 409 template_changed when input.ID names a template with another definition.
func (s *Service) CreateTemplate(ctx context.Context, principal access.Principal, input api.FormTemplateInput) (api.FormTemplate, error) {
	initial := Template{OrgID: principal.OrgID, ID: uuid.New(), Status: api.FormTemplateStatusDraft}
	if input.ID != nil {
		initial.ID = *input.ID
	}
	if getBuiltInIndex(initial.ID) >= 0 {
		return api.FormTemplate{}, apperror.InvalidField("id", "is the ID of a built-in template")
	}
	definition := api.FormDefinition{Name: input.Name, Fields: input.Fields, ApproverRole: input.ApproverRole}
	return s.changeTemplate(ctx, initial, func(db *gorm.DB, template *Template) error {
		return setDraft(db, template, &initial.Revision, definition)
	})
}

// SaveDraft stores the next version of a template. Members keep the published version.
// It returns 409 template_changed when baseRevision is outdated.
func (s *Service) SaveDraft(ctx context.Context, principal access.Principal, templateID uuid.UUID, baseRevision *int, definition api.FormDefinition) (api.FormTemplate, error) {
	return s.changeExistingTemplate(ctx, principal, templateID, func(db *gorm.DB, template *Template) error {
		return setDraft(db, template, baseRevision, definition)
	})
}

// DiscardDraft drops the unpublished version, and deletes a template that has no other.
// It returns 409 template_changed when baseRevision is outdated.
func (s *Service) DiscardDraft(ctx context.Context, principal access.Principal, templateID uuid.UUID, baseRevision *int) error {
	return s.Events.Transact(ctx, principal.OrgID, func(tx *event.Tx) error {
		template, err := findTemplate(tx.Clauses(database.ForUpdate), principal.OrgID, templateID)
		if err != nil || template.Draft == nil {
			return err
		}
		if err := checkRevision(template, baseRevision); err != nil {
			return err
		}
		tx.Emit(eventTemplateUpdated, templateID, audience.ForOrg(principal.OrgID))
		if template.Status == api.FormTemplateStatusDraft {
			return tx.Delete(&template).Error
		}
		return tx.Model(&template).Updates(map[string]any{"draft": gorm.Expr("NULL"), "revision": template.Revision + 1}).Error
	})
}

// PublishTemplate makes the draft the next version, and offers a retired template again.
// It returns 400 invalid_input with an error for each incomplete field, and 409 template_changed when baseRevision is outdated.
func (s *Service) PublishTemplate(ctx context.Context, principal access.Principal, templateID uuid.UUID, baseRevision *int) (api.FormTemplate, error) {
	return s.changeExistingTemplate(ctx, principal, templateID, func(db *gorm.DB, template *Template) error {
		if err := checkRevision(*template, baseRevision); err != nil {
			return err
		}
		template.Status = api.FormTemplateStatusPublished
		if template.Draft == nil {
			return nil
		}
		if err := validateFields(template.Draft.Fields).toError(); err != nil {
			return err
		}
		template.Version++
		version := TemplateVersion{OrgID: template.OrgID, TemplateID: template.ID, Version: template.Version, Definition: *template.Draft, PublishedAt: s.Clock.Now()}
		template.Draft = nil
		return db.Create(&version).Error
	})
}

// RetireTemplate stops new submissions and leaves the existing ones. It returns 409 template_unpublished.
func (s *Service) RetireTemplate(ctx context.Context, principal access.Principal, templateID uuid.UUID) (api.FormTemplate, error) {
	return s.changeExistingTemplate(ctx, principal, templateID, func(_ *gorm.DB, template *Template) error {
		if template.Status == api.FormTemplateStatusDraft {
			return apperror.Conflict("template_unpublished", "template %s was never published", templateID)
		}
		template.Status = api.FormTemplateStatusRetired
		return nil
	})
}

type templateChange func(db *gorm.DB, template *Template) error

func (s *Service) changeExistingTemplate(ctx context.Context, principal access.Principal, templateID uuid.UUID, change templateChange) (api.FormTemplate, error) {
	template, err := findTemplate(s.DB.WithContext(ctx), principal.OrgID, templateID)
	if err != nil {
		return api.FormTemplate{}, err
	}
	return s.changeTemplate(ctx, template, change)
}

// changeTemplate inserts initial unless it has a row, and stores what change does to the locked row.
func (s *Service) changeTemplate(ctx context.Context, initial Template, change templateChange) (api.FormTemplate, error) {
	var template Template
	err := s.Events.Transact(ctx, initial.OrgID, func(tx *event.Tx) (err error) {
		if err := tx.Clauses(database.IgnoreConflict).Create(&initial).Error; err != nil {
			return err
		}
		if template, err = findTemplate(tx.Clauses(database.ForUpdate), initial.OrgID, initial.ID); err != nil {
			return err
		}
		if err := change(tx.DB, &template); err != nil {
			return err
		}
		tx.Emit(eventTemplateUpdated, template.ID, audience.ForOrg(template.OrgID))
		return tx.Select("status", "version", "revision", "draft").Updates(&template).Error
	})
	if err != nil {
		return api.FormTemplate{}, err
	}
	return database.UnwrapSingle(presentTemplates(s.DB.WithContext(ctx), template.OrgID, []Template{template}))
}

// setDraft keeps no draft that equals the published version, so that a repeated save and publish adds no version.
// An input that changes nothing succeeds from any baseRevision, so that a save can be repeated after a lost response.
func setDraft(db *gorm.DB, template *Template, baseRevision *int, input api.FormDefinition) error {
	definition, err := cleanDefinition(input)
	if err != nil {
		return err
	}
	draft := &definition
	if template.Status != api.FormTemplateStatusDraft {
		published, err := findDefinition(db, template.OrgID, versionKey{template.ID, template.Version})
		if err != nil {
			return err
		}
		if reflect.DeepEqual(definition, published) {
			draft = nil
		}
	}
	if reflect.DeepEqual(draft, template.Draft) {
		return nil
	}
	if err := checkRevision(*template, baseRevision); err != nil {
		return err
	}
	template.Draft = draft
	template.Revision++
	return nil
}

// checkRevision accepts a nil baseRevision, because release 0.1.0 of the app sends none.
func checkRevision(template Template, baseRevision *int) error {
	if baseRevision != nil && *baseRevision != template.Revision {
		return apperror.Conflict("template_changed", "revision %d does not match stored revision %d", *baseRevision, template.Revision)
	}
	return nil
}
