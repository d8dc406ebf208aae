package form

import (
	"encoding/json"
	"os"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"awning/internal/api"
)

type validationCase struct {
	Name         string
	Fields       []api.FormField
	Values       answers
	RepeatCounts map[string]int
	Errors       fieldErrors
}

type sharedCases struct {
	Submissions []validationCase
	Definitions []validationCase
	Amounts     []struct {
		Currency string
		Amount   int64
		Decimal  string
	}
}

func loadSharedCases(t *testing.T) sharedCases {
	content, err := os.ReadFile("testdata/validation_cases.json")
	require.NoError(t, err)
	var cases sharedCases
	require.NoError(t, json.Unmarshal(content, &cases))
	return cases
}

func (c validationCase) buildValues(t *testing.T) api.FormValues {
	for key, count := range c.RepeatCounts {
		switch value := c.Values[key].(type) {
		case string:
			c.Values[key] = strings.Repeat(value, count)
		case []any:
			c.Values[key] = slices.Repeat(value, count)
		}
	}
	values, err := c.Values.encode()
	require.NoError(t, err)
	return values
}

func TestSharedSubmissionCases(t *testing.T) {
	for _, testCase := range loadSharedCases(t).Submissions {
		t.Run(testCase.Name, func(t *testing.T) {
			_, actualErrors := validateValues(testCase.Fields, testCase.buildValues(t))

			require.Equal(t, testCase.Errors, actualErrors)
		})
	}
}

func TestSharedDefinitionCases(t *testing.T) {
	for _, testCase := range loadSharedCases(t).Definitions {
		t.Run(testCase.Name, func(t *testing.T) {
			require.Equal(t, testCase.Errors, validateFields(testCase.Fields))
		})
	}
}

func TestSharedAmountCases(t *testing.T) {
	for _, testCase := range loadSharedCases(t).Amounts {
		require.Equal(t, testCase.Decimal, formatAmount(testCase.Amount, testCase.Currency), testCase.Currency)
	}
}

func FuzzValidateValues(f *testing.F) {
	for _, value := range []string{
		`" Hello "`, `"2027-03-01"`, `1e3`, `-0`, `null`, `{"start":"2027-03-01","end":"2027-03-05"}`,
		`["6f0e5c1a-0000-4000-8000-000000000003"]`, `[{"description":"Tape","amount":9223372036854775807},null]`,
	} {
		f.Add([]byte(value))
	}
	fieldTypes := []api.FormFieldType{
		api.FormFieldTypeText, api.FormFieldTypeNumber, api.FormFieldTypeMoney, api.FormFieldTypeDate,
		api.FormFieldTypeDateRange, api.FormFieldTypeChoice, api.FormFieldTypePhoto, api.FormFieldTypeLineItems,
	}
	f.Fuzz(func(t *testing.T, value []byte) {
		for _, fieldType := range fieldTypes {
			fields := []api.FormField{{Key: "answer", Type: fieldType, Options: []string{"Hello"}}}
			accepted, errs := validateValues(fields, api.FormValues{"answer": value})
			if len(errs) > 0 {
				continue
			}

			storedValues, err := accepted.encode()
			require.NoError(t, err)
			reread, errs := validateValues(fields, storedValues)

			require.Empty(t, errs, fieldType)
			require.Equal(t, accepted, reread, fieldType)
		}
	})
}
