package form

import (
	"fmt"
	"slices"
	"strings"

	"awning/internal/api"
	"awning/internal/apperror"
	"awning/internal/attachment"
	"awning/internal/text"
)

// cleanDefinition trims the text of a draft and drops blank and repeated options. Labels may still be blank.
func cleanDefinition(input api.FormDefinition) (api.FormDefinition, error) {
	name, err := text.CleanName("name", input.Name)
	if err != nil {
		return api.FormDefinition{}, err
	}
	fields := make([]api.FormField, len(input.Fields))
	for index, field := range input.Fields {
		if slices.ContainsFunc(fields[:index], func(other api.FormField) bool { return other.Key == field.Key }) {
			return api.FormDefinition{}, apperror.InvalidField(fmt.Sprintf("fields.%d.key", index), "repeats the key of an earlier field")
		}
		fields[index] = api.FormField{Key: field.Key, Type: field.Type, Label: strings.TrimSpace(field.Label), Required: field.Required}
		if field.Type == api.FormFieldTypeChoice {
			fields[index].Options = cleanOptions(field.Options)
		}
	}
	return api.FormDefinition{Name: name, Fields: fields, ApproverRole: input.ApproverRole}, nil
}

func cleanOptions(typedOptions []string) []string {
	var options []string
	for _, typedOption := range typedOptions {
		if option := strings.TrimSpace(typedOption); option != "" && !slices.Contains(options, option) {
			options = append(options, option)
		}
	}
	return options
}

// validateFields returns what prevents publishing fields.
func validateFields(fields []api.FormField) fieldErrors {
	errs := fieldErrors{}
	if len(fields) == 0 {
		errs["fields"] = codeRequired
	}
	requiredPhotoCount := 0
	for index, field := range fields {
		if strings.TrimSpace(field.Label) == "" {
			errs[fmt.Sprintf("fields.%d.label", index)] = codeRequired
		}
		if field.Type == api.FormFieldTypeChoice && len(cleanOptions(field.Options)) == 0 {
			errs[fmt.Sprintf("fields.%d.options", index)] = codeRequired
		}
		if field.Type == api.FormFieldTypePhoto && field.Required {
			// Nobody could submit a form that requires more photos than a submission holds.
			if requiredPhotoCount++; requiredPhotoCount > attachment.MaxPerRecord {
				errs[fmt.Sprintf("fields.%d.required", index)] = codeTooMany
			}
		}
	}
	return errs
}
