package apitest

import (
	"encoding/json"
	"fmt"
	"maps"
	"slices"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
)

// invalidValue is a JSON value with exactly one fault.
type invalidValue struct {
	description string
	value       any
}

// listInvalidValues returns the variants of validValue that schema forbids. validValue is nil for
// an optional scalar that the valid request omits.
func listInvalidValues(schema *openapi3.Schema, validValue any) (variants []invalidValue) {
	for _, part := range schema.AllOf {
		variants = append(variants, listInvalidValues(part.Value, validValue)...)
	}
	for _, alternative := range schema.OneOf {
		if alternative.Value.VisitJSON(validValue) == nil {
			variants = append(variants, listInvalidValues(alternative.Value, validValue)...)
		}
	}
	for _, value := range listInvalidReplacements(schema) {
		variants = append(variants, invalidValue{fmt.Sprintf(" = %.40q", fmt.Sprint(value)), value})
	}
	switch typedValue := validValue.(type) {
	case jsonObject:
		variants = append(variants, listInvalidObjects(schema, typedValue)...)
	case []any:
		for _, item := range listInvalidValues(schema.Items.Value, typedValue[0]) {
			variants = append(variants, invalidValue{"[0]" + item.description, []any{item.value}})
		}
		variants = append(variants,
			invalidValue{"[0] = null", []any{nil}},
			invalidValue{" exceeds maxItems", slices.Repeat(typedValue[:1], int(*schema.MaxItems)+1)})
	}
	return variants
}

func listInvalidObjects(schema *openapi3.Schema, validObject jsonObject) (variants []invalidValue) {
	for name, property := range schema.Properties {
		fields := listInvalidValues(property.Value, validObject[name])
		if slices.Contains(schema.Required, name) {
			fields = append(fields, invalidValue{" = null", nil})
			object := maps.Clone(validObject)
			delete(object, name)
			variants = append(variants, invalidValue{"." + name + " is missing", object})
		}
		for _, field := range fields {
			object := maps.Clone(validObject)
			object[name] = field.value
			variants = append(variants, invalidValue{"." + name + field.description, object})
		}
	}
	return variants
}

func listInvalidReplacements(schema *openapi3.Schema) []any {
	switch {
	case schema.Type.Is("string"):
		values := []any{7, true, []any{}, jsonObject{}, json.RawMessage("\"invalid \xff\xfe UTF-8\""), strings.Repeat("9", 100_000)}
		for _, text := range listInvalidTexts(schema) {
			values = append(values, text)
		}
		return values
	case schema.Type.Is("integer"):
		values := []any{"1", true, []any{}}
		for _, text := range listInvalidTexts(schema) {
			values = append(values, json.Number(text))
		}
		return values
	case schema.Type.Is("boolean"):
		return []any{"true", 1, jsonObject{}}
	case schema.Type.Is("array"):
		return []any{"text", 7, jsonObject{}}
	default:
		return []any{"text", 7, []any{}}
	}
}

// listInvalidTexts returns the strings or numbers outside the range of a scalar schema.
func listInvalidTexts(schema *openapi3.Schema) []string {
	texts := []string{"embedded \x00 NUL"}
	if schema.Type.Is("integer") {
		texts = []string{"1.5", "1e400", strings.Repeat("9", 1000)}
	}
	if schema.Min != nil {
		texts = append(texts, fmt.Sprint(*schema.Min-1))
	}
	if schema.Max != nil {
		texts = append(texts, fmt.Sprint(*schema.Max+1), "4294967297")
	}
	if schema.MinLength > 0 {
		texts = append(texts, strings.Repeat("a", int(schema.MinLength)-1))
	}
	if schema.MaxLength != nil {
		texts = append(texts, strings.Repeat("a", int(*schema.MaxLength)+1))
	}
	if schema.Format == "uuid" || schema.Pattern != "" || schema.Enum != nil {
		texts = append(texts, "unknown", "-1", "00000000-0000-0000-0000-000000000000")
	}
	if schema.Format == "date-time" {
		texts = append(texts, "", "2030-02-30T20:00:00Z", "0001-01-01T00:00:00Z", "9999-12-31T23:59:59-23:59")
	}
	return texts
}
