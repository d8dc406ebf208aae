package search

import (
	"slices"
	"time"

	"gorm.io/gorm"

	"awning/internal/access"
	"awning/internal/api"
	"awning/internal/database"
	"awning/internal/form"
	"awning/internal/pagination"
)

// templateSortTime stands for the creation time of a template, so that forms to fill precede every other result.
var templateSortTime = time.Date(9999, time.January, 1, 0, 0, 0, 0, time.UTC)

// findForms searches the names of the templates that the caller can fill and of the submissions that they can read.
// Built-in templates have no row and an organization has few others, so names are matched in memory.
func findForms(db *gorm.DB, principal access.Principal, query pageQuery) ([]result, error) {
	versions, err := form.ListVersionNames(db, principal.OrgID)
	versions = slices.DeleteFunc(versions, func(version form.VersionName) bool { return !query.isMatch(version.Name) })
	if err != nil || len(versions) == 0 {
		return nil, err
	}
	templates, err := findTemplates(db, principal, query)
	if err != nil {
		return nil, err
	}
	submissions, err := findSubmissions(db, principal, query, versions)
	return append(templates, submissions...), err
}

func findTemplates(db *gorm.DB, principal access.Principal, query pageQuery) ([]result, error) {
	templates, err := form.ListFillableTemplates(db, principal.OrgID)
	var results []result
	for _, template := range templates {
		match := result{
			ID: template.ID, Type: api.SearchTypeForm, Source: api.SearchSourceFormTemplate, SourceID: template.ID,
			CreatedAt: templateSortTime, Title: template.Name,
		}
		followsCursor := query.After == nil || pagination.CompareNewestFirst(*query.After, getResultKey(match)) < 0
		if followsCursor && query.isMatch(template.Name) {
			results = append(results, match)
		}
	}
	return results, err
}

// findSubmissions returns the submissions of versions, each titled with the name that it was filed under.
func findSubmissions(db *gorm.DB, principal access.Principal, query pageQuery, versions []form.VersionName) ([]result, error) {
	var versionKeys [][]any
	for _, version := range versions {
		versionKeys = append(versionKeys, []any{version.TemplateID, version.Version})
	}
	var submissions []form.Submission
	err := query.restrictToPage(form.RestrictToReadable(database.WithCustomPlan(db), principal)).Select("id, template_id, template_version, submitter_id, created_at").
		Where("(template_id, template_version) IN ?", versionKeys).Find(&submissions).Error
	results := make([]result, len(submissions))
	for index, submission := range submissions {
		versionIndex := slices.IndexFunc(versions, func(version form.VersionName) bool {
			return version.TemplateID == submission.TemplateID && version.Version == submission.TemplateVersion
		})
		results[index] = result{
			ID: submission.ID, Type: api.SearchTypeForm, Source: api.SearchSourceFormSubmission, SourceID: submission.ID,
			AuthorID: &submission.SubmitterID, CreatedAt: submission.CreatedAt, Title: versions[versionIndex].Name,
		}
	}
	return results, err
}
