package server_test

import (
	"encoding/base64"
	"encoding/json"
	"fmt"
	"maps"
	"slices"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
)

// variant is a JSON value with one part replaced.
type variant struct {
	description string
	value       any
}

// listBadValues returns values of the wrong type, and values that satisfy schema but strain the code behind it.
func listBadValues(schema *openapi3.Schema) []any {
	switch {
	case len(schema.Enum) > 0:
		return append([]any{nil, "unknown"}, schema.Enum...)
	case schema.Format == "uuid":
		return []any{nil, "x", uuid.Nil.String(), uuid.NewString(), "urn:uuid:" + uuid.NewString()}
	case schema.Format == "date-time":
		return []any{nil, "2027-02-30T00:00:00Z", "0000-01-01T00:00:00+23:59", "9999-12-31T23:59:59-23:59"}
	case schema.Format == "date":
		return []any{nil, "2027-02-30", "0000-01-01", "9999-12-31"}
	case schema.Type.Is("integer"), schema.Type.Is("number"):
		return []any{nil, -1, 0, 0.5, 1 << 31, json.Number("9223372036854775807"), json.Number("1e30")}
	case schema.Type.Is("string"):
		return []any{nil, 1, "", " ", "a\x00b", `%_\'?@name`, buildLongestText(schema)}
	default:
		return []any{nil, true, "\x00", -1, json.Number("1e30"), []any{}, []any{nil}, map[string]any{}, map[string]any{"\x00": nil}}
	}
}

// buildLongestText does not repeat, because PostgreSQL would compress it under the size limit of an index entry.
func buildLongestText(schema *openapi3.Schema) string {
	length := uint64(10_000)
	if schema.MaxLength != nil {
		length = *schema.MaxLength
	}
	var text strings.Builder
	for index := range length {
		text.WriteRune(rune(0x20000 + index*7919%0xa000))
	}
	return text.String()
}

func listBadParameterValues(parameter *openapi3.Parameter) []string {
	if parameter.In == openapi3.ParameterInHeader {
		return []string{"", "x", "bytes 0-9223372036854775807/1", "bytes 0-99999999999999999999/1", "bytes 1-0/1"}
	}
	values := []string{"\xff"}
	for _, value := range listBadValues(parameter.Schema.Value) {
		if value != "" || parameter.In != openapi3.ParameterInPath {
			values = append(values, fmt.Sprint(value))
		}
	}
	if parameter.Name == "cursor" {
		for _, key := range []string{"null", "{}", `{"time":"0000-01-01T00:00:00+23:59"}`} {
			values = append(values, base64.RawURLEncoding.EncodeToString([]byte(key)))
		}
	}
	return values
}

// listVariants replaces valid, then each of its properties and its first element in turn, with each bad value.
// valid is nil for an optional property that the request leaves out.
func listVariants(schema *openapi3.Schema, valid any) (variants []variant) {
	for _, value := range listBadValues(schema) {
		variants = append(variants, variant{fmt.Sprintf(" = %.40q", fmt.Sprint(value)), value})
	}
	if schema.Type.Is("array") {
		var element any
		if elements, _ := valid.([]any); len(elements) > 0 {
			element = elements[0]
			variants = append(variants, variant{" repeated", []any{element, element}})
		}
		for _, inner := range listVariants(schema.Items.Value, element) {
			variants = append(variants, variant{"[0]" + inner.description, []any{inner.value}})
		}
	}
	if object, ok := valid.(map[string]any); ok {
		properties := listProperties(schema, object)
		for _, name := range slices.Sorted(maps.Keys(properties)) {
			for _, inner := range listVariants(properties[name], object[name]) {
				changed := maps.Clone(object)
				changed[name] = inner.value
				variants = append(variants, variant{"." + name + inner.description, changed})
			}
		}
	}
	return variants
}

// listOmittedObjects returns the path of each object in schema that valid leaves out, so that listVariants skips its properties.
func listOmittedObjects(schema *openapi3.Schema, valid any, path string) (paths []string) {
	if schema.Type.Is("array") {
		var element any
		if elements, _ := valid.([]any); len(elements) > 0 {
			element = elements[0]
		}
		return listOmittedObjects(schema.Items.Value, element, path+"[0]")
	}
	properties := listProperties(schema, nil)
	object, isPresent := valid.(map[string]any)
	if len(properties) > 0 && !isPresent {
		return []string{path}
	}
	for name, property := range properties {
		paths = append(paths, listOmittedObjects(property, object[name], path+"."+name)...)
	}
	return paths
}

// listProperties includes those of allOf, and the undeclared ones that object has.
func listProperties(schema *openapi3.Schema, object map[string]any) map[string]*openapi3.Schema {
	properties := map[string]*openapi3.Schema{}
	for name := range object {
		properties[name] = openapi3.NewSchema()
	}
	for _, part := range schema.AllOf {
		maps.Copy(properties, listProperties(part.Value, nil))
	}
	for name, property := range schema.Properties {
		properties[name] = property.Value
	}
	return properties
}
