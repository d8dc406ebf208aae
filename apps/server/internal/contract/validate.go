package contract

import (
	"cmp"
	"encoding/json"
	"errors"
	"net/http"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/oapi-codegen/runtime"

	"awning/internal/apperror"
)

// ValidateRequest returns 400 invalid_input when the parameters or the JSON body violate the contract.
func (o Operation) ValidateRequest(request *http.Request, pathParams map[string]string) error {
	if !o.HasJSONBody {
		// The validator's security step reads the whole body into memory, even with ExcludeRequestBody.
		request = request.WithContext(request.Context())
		request.Body = http.NoBody
	}
	err := openapi3filter.ValidateRequest(request.Context(), &openapi3filter.RequestValidationInput{
		Request:    request,
		PathParams: pathParams,
		Route:      o.Route,
		Options: &openapi3filter.Options{
			AuthenticationFunc:  openapi3filter.NoopAuthenticationFunc,
			ExcludeRequestBody:  !o.HasJSONBody,
			KeepValidatedValue:  true,
			SkipSettingDefaults: true,
		},
	})
	if err != nil {
		return convertValidationError(err)
	}
	return nil
}

// DecodeSchema validates data against the named schema and decodes it into target.
func (c *Contract) DecodeSchema(schemaName string, data []byte, target any) error {
	var value any
	if err := json.Unmarshal(data, &value); err != nil {
		return apperror.InvalidField("data", "is not JSON")
	}
	if err := c.document.Components.Schemas[schemaName].Value.VisitJSON(value); err != nil {
		return convertValidationError(err)
	}
	if err := runtime.BindJSONValue(value, target); err != nil {
		return apperror.InvalidField("data", err.Error())
	}
	return nil
}

func convertValidationError(err error) error {
	if tooLarge, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return apperror.New(http.StatusRequestEntityTooLarge, "body_too_large", "the body exceeds %d bytes", tooLarge.Limit)
	}
	field, reason := "body", "is malformed"
	if requestErr, ok := errors.AsType[*openapi3filter.RequestError](err); ok {
		reason = cmp.Or(requestErr.Reason, reason)
		if requestErr.Parameter != nil {
			field = requestErr.Parameter.Name
		}
	}
	// The innermost schema error names the field; the outer ones only name allOf.
	for schemaErr, ok := errors.AsType[*openapi3.SchemaError](err); ok; schemaErr, ok = errors.AsType[*openapi3.SchemaError](schemaErr.Origin) {
		field, reason = cmp.Or(strings.Join(schemaErr.JSONPointer(), "."), field), schemaErr.Reason
	}
	return apperror.InvalidField(field, reason)
}
