package datasync

import (
	"encoding/json"
	"fmt"
	"maps"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/require"

	"laydown/server/internal/api"
)

var validRecordByKind = map[string]string{
	"catch": `{"id": "0b0e7c1a-5d0e-4a57-9c58-3f1d2a6b7c01", "lat": 34.4, "lng": -86.3, "caughtAt": "2026-04-10T12:00:00Z",
		"timeZone": "America/Chicago", "species": "largemouth", "lureId": "", "color": "", "technique": "",
		"season": "spawn", "updatedAt": "2026-04-10T12:00:00Z"}`,
	"lake": `{"id": "0b0e7c1a-5d0e-4a57-9c58-3f1d2a6b7c02", "name": "Guntersville", "centerLat": 34.4, "centerLng": -86.3,
		"region": "southeast", "timeZone": "America/Chicago", "createdAt": "2026-04-10T12:00:00Z",
		"structureTags": ["grass"], "customSpots": [{"name": "Causeway", "lat": 34.4, "lng": -86.3}],
		"updatedAt": "2026-04-10T12:00:00Z"}`,
	"confidenceBait": `{"lureId": "jig", "updatedAt": "2026-04-10T12:00:00Z"}`,
	"preference":     `{"key": "lastLureId", "value": "jig", "updatedAt": "2026-04-10T12:00:00Z"}`,
}

type fields = map[string]any

// decodeWithFields decodes a valid record after overriding some of its fields.
func decodeWithFields(t *testing.T, kind string, overrides fields) *change {
	var record fields
	require.NoError(t, json.Unmarshal([]byte(validRecordByKind[kind]), &record))
	maps.Copy(record, overrides)
	element, err := json.Marshal(fields{"mutationId": "m1", kind: record})
	require.NoError(t, err)
	return decodeChange(element)
}

func loadChangeSchema(t testing.TB) *openapi3.Schema {
	spec, err := openapi3.NewLoader().LoadFromFile("../../openapi.yaml")
	require.NoError(t, err)
	return spec.Components.Schemas["Change"].Value
}

// listBoundaryValues returns values on both sides of each of a schema's limits.
func listBoundaryValues(schema *openapi3.Schema) []any {
	values := slices.Clone(schema.Enum)
	if len(schema.Enum) > 0 {
		values = append(values, "unlisted")
	}
	if schema.Min != nil {
		values = append(values, *schema.Min, *schema.Min-0.01)
	}
	if schema.Max != nil {
		values = append(values, *schema.Max, *schema.Max+0.01)
	}
	if schema.MaxLength != nil {
		longest := strings.Repeat("é", int(*schema.MaxLength))
		values = append(values, "", longest, longest+"é")
	}
	return values
}

func TestDecoderEnforcesSchemaLimits(t *testing.T) {
	changeSchema := loadChangeSchema(t)
	for kind := range validRecordByKind {
		for field, property := range changeSchema.Properties[kind].Value.Properties {
			if field == "key" {
				continue // Which keys are valid depends on the preference's value.
			}
			for _, value := range listBoundaryValues(property.Value) {
				isExpectedValid := property.Value.VisitJSON(value) == nil

				result := decodeWithFields(t, kind, fields{field: value}).result

				require.Equal(t, isExpectedValid, result.Error == nil, "%s.%s = %.20v: %+v", kind, field, value, result.Error)
			}
		}
	}
}

func TestDecoderNamesInvalidField(t *testing.T) {
	spot := fields{"name": "Point", "lat": 1, "lng": 2}
	testCases := []struct {
		kind            string
		overrides       fields
		expectedMessage string
	}{
		{"catch", fields{"weightLb": 31.5}, "weightLb must be between 0 and 25, got 31.5"},
		{"catch", fields{"weightLb": "4"}, "weightLb"},
		{"catch", fields{"id": "7"}, "/catch/id"},
		{"catch", fields{"id": nil}, "id is required"},
		{"catch", fields{"lakeId": "Guntersville"}, "lakeId"},
		{"catch", fields{"lat": nil}, "lat is required"},
		{"catch", fields{"caughtAt": nil}, "caughtAt is required"},
		{"catch", fields{"caughtAt": "2026-02-30T12:00:00Z"}, "caughtAt"},
		{"catch", fields{"updatedAt": "9999-12-31T23:00:00-05:00"}, "updatedAt must have a year between"},
		{"catch", fields{"notes": "a\x00b"}, "notes must not contain a NUL character"},
		{"catch", fields{"timeZone": "America/Guntersville"}, "timeZone must be an IANA time zone name"},
		{"catch", fields{"timeZone": "Local"}, "timeZone must be an IANA time zone name"},
		{"catch", fields{"timeZone": ""}, "timeZone must be an IANA time zone name"},
		{"lake", fields{"name": " \t"}, "name must not be blank"},
		{"lake", fields{"centerLng": nil}, "centerLng is required"},
		{"lake", fields{"structureTags": []string{"lava"}}, "structureTags must be one of its enum values"},
		{"lake", fields{"customSpots": []fields{{"name": "Point", "lng": 2}}}, "customSpots.lat is required"},
		{"lake", fields{"customSpots": slices.Repeat([]fields{spot}, 201)}, "customSpots must have at most 200 items, got 201"},
		{"preference", fields{"value": nil}, "value is required"},
		{"preference", fields{"key": "units", "value": "stones"}, "value must be one of its enum values"},
		{"preference", fields{"key": "activeLakeId", "value": "7"}, "value of activeLakeId must be empty or a UUID"},
	}
	for _, testCase := range testCases {
		t.Run(testCase.expectedMessage, func(t *testing.T) {
			result := decodeWithFields(t, testCase.kind, testCase.overrides).result

			require.Equal(t, api.ChangeStatusRejected, result.Status)
			require.Contains(t, result.Error.Message, testCase.expectedMessage)
		})
	}
}

func TestDecoderRejectsInvalidEnvelope(t *testing.T) {
	bait := `"confidenceBait": ` + validRecordByKind["confidenceBait"]
	elementByName := map[string]string{
		"null":               `null`,
		"no record":          `{"mutationId": "m1"}`,
		"two records":        `{"mutationId": "m1", ` + bait + `, "lake": ` + validRecordByKind["lake"] + `}`,
		"no mutationId":      `{` + bait + `}`,
		"numeric mutationId": `{"mutationId": 1, ` + bait + `}`,
		"NUL in mutationId":  `{"mutationId": "m\u0000", ` + bait + `}`,
		"long mutationId":    `{"mutationId": "` + strings.Repeat("m", 65) + `", ` + bait + `}`,
	}
	for name, element := range elementByName {
		t.Run(name, func(t *testing.T) {
			require.Equal(t, api.ChangeStatusRejected, decodeChange([]byte(element)).result.Status)
		})
	}
}

func TestDecoderIgnoresUnknownAndMalformedServerOwnedFields(t *testing.T) {
	expected := decodeWithFields(t, "catch", nil)

	decoded := decodeWithFields(t, "catch", fields{"syncState": "local", "weather": "sunny", "userId": 7, "mediaKeys": true})

	require.Equal(t, expected, decoded)
}

func TestDecoderTreatsEmptyOrNullLakeIDAsNoLake(t *testing.T) {
	expected := decodeWithFields(t, "catch", nil)

	require.Equal(t, expected, decodeWithFields(t, "catch", fields{"lakeId": ""}))
	require.Equal(t, expected, decodeWithFields(t, "catch", fields{"lakeId": nil}))
}

func TestDecoderNormalizesInstantsToUTCMilliseconds(t *testing.T) {
	decoded := decodeWithFields(t, "catch", fields{"updatedAt": "2026-04-10T07:00:00.123999-05:00"})

	require.Equal(t, time.Date(2026, time.April, 10, 12, 0, 0, 123e6, time.UTC), decoded.catch.UpdatedAt)
}

func TestDecoderReplacesHalfOfTruncatedEmoji(t *testing.T) {
	decoded := decodeWithFields(t, "catch", fields{"notes": json.RawMessage(`"big one \ud83c"`)})

	require.Equal(t, new("big one \ufffd"), decoded.catch.Notes)
}

// FuzzDecodeChanges checks that every accepted change satisfies openapi.yaml and decodes to itself.
func FuzzDecodeChanges(f *testing.F) {
	changeSchema := loadChangeSchema(f)
	for kind, record := range validRecordByKind {
		f.Add(fmt.Appendf(nil, `{"changes": [{"mutationId": "m1", %q: %s}, null]}`, kind, record))
	}
	f.Fuzz(func(t *testing.T, body []byte) {
		changes, _ := decodeChanges(body)
		for _, decoded := range changes {
			if decoded.result.Status == api.ChangeStatusRejected {
				require.Equal(t, &change{result: decoded.result}, decoded)
				continue
			}
			element, err := json.Marshal(api.Change{
				MutationID: decoded.version.mutationID, Catch: decoded.catch, Lake: decoded.lake,
				ConfidenceBait: decoded.confidenceBait, Preference: decoded.preference,
			})
			require.NoError(t, err)
			var value any
			require.NoError(t, json.Unmarshal(element, &value))
			require.NoError(t, changeSchema.VisitJSON(value))
			require.Equal(t, decoded, decodeChange(element))
		}
	})
}
