package datasync

import (
	"errors"
	"fmt"

	"github.com/go-json-experiment/json"
	"github.com/go-json-experiment/json/jsontext"
	jsonv1 "github.com/go-json-experiment/json/v1"
	"github.com/sourcegraph/conc/iter"

	"laydown/server/internal/api"
	"laydown/server/internal/apierror"
)

const (
	maxPushSize = 500
	// maxChangeBytes exceeds the largest valid lake, and bounds what decoding one change allocates.
	maxChangeBytes = 256_000
)

// These options keep one change's text from failing the whole body. An unpaired surrogate, which a
// JavaScript string can hold after truncation, becomes U+FFFD.
var decodeOptions = json.JoinOptions(jsontext.AllowInvalidUTF8(true), jsontext.AllowDuplicateNames(true))

// The input types shadow two kinds of field of the generated types. A required field whose zero
// value is valid becomes a pointer, so that its absence is detected. A server-owned field becomes
// an ignoredField.
type (
	changeInput struct {
		MutationID     string               `json:"mutationId"`
		Catch          *catchInput          `json:"catch"`
		Lake           *lakeInput           `json:"lake"`
		ConfidenceBait *confidenceBaitInput `json:"confidenceBait"`
		Preference     *preferenceInput     `json:"preference"`
	}
	catchInput struct {
		api.Catch
		// LakeID is text because an empty one means no lake, as in the activeLakeId preference.
		LakeID    string       `json:"lakeId"`
		Lat       *float64     `json:"lat"`
		Lng       *float64     `json:"lng"`
		UserID    ignoredField `json:"userId"`
		Weather   ignoredField `json:"weather"`
		PhotoKey  ignoredField `json:"photoKey"`
		MediaKeys ignoredField `json:"mediaKeys"`
	}
	lakeInput struct {
		api.Lake
		CenterLat   *float64          `json:"centerLat"`
		CenterLng   *float64          `json:"centerLng"`
		CustomSpots []customSpotInput `json:"customSpots"`
		UserID      ignoredField      `json:"userId"`
		IsActive    ignoredField      `json:"isActive"`
	}
	customSpotInput struct {
		Name string   `json:"name"`
		Lat  *float64 `json:"lat"`
		Lng  *float64 `json:"lng"`
	}
	confidenceBaitInput struct {
		api.ConfidenceBait
		UserID ignoredField `json:"userId"`
	}
	preferenceInput struct {
		api.Preference
		Value *string `json:"value"`
	}
)

// ignoredField accepts and discards any JSON value.
type ignoredField struct{}

// UnmarshalJSON implements json.Unmarshaler.
func (*ignoredField) UnmarshalJSON([]byte) error { return nil }

// decodeChanges decodes an api.PushRequest. An invalid element becomes a rejected change; only a
// body without an array of at most maxPushSize changes is an error.
func decodeChanges(body []byte) ([]*change, error) {
	var request struct {
		Changes *elementList `json:"changes"`
	}
	if err := json.Unmarshal(body, &request, decodeOptions); err != nil {
		return nil, apierror.New(api.ErrorCodeInvalidRequest, "%.300s", err)
	}
	if request.Changes == nil {
		return nil, apierror.New(api.ErrorCodeInvalidRequest, "changes is required")
	}
	// Elements are independent, so they are decoded on all cores. iter.Map keeps their order.
	return iter.Map(*request.Changes, func(element *jsontext.Value) *change { return decodeChange(*element) }), nil
}

type elementList []jsontext.Value

// UnmarshalJSONFrom implements json.UnmarshalerFrom.
func (list *elementList) UnmarshalJSONFrom(decoder *jsontext.Decoder) error {
	if token, err := decoder.ReadToken(); err != nil || token.Kind() != '[' {
		return errors.New("changes must be an array")
	}
	for decoder.PeekKind() != ']' {
		if len(*list) == maxPushSize {
			return fmt.Errorf("changes must have at most %d items", maxPushSize)
		}
		element, err := decoder.ReadValue()
		if err != nil {
			return err
		}
		*list = append(*list, element.Clone())
	}
	_, err := decoder.ReadToken()
	return err
}

func decodeChange(element []byte) *change {
	if len(element) > maxChangeBytes {
		return newRejectedChange(element, fmt.Errorf("a change must be at most %d bytes, got %d", maxChangeBytes, len(element)))
	}
	var input changeInput
	if err := json.Unmarshal(element, &input, decodeOptions); err != nil {
		return newRejectedChange(element, err)
	}
	decoded, err := input.toChange()
	if err != nil {
		return newRejectedChange(element, err)
	}
	if decoded.catch != nil {
		if decoded.catchDocument, err = json.Marshal(decoded.catch, jsonv1.DefaultOptionsV1()); err != nil {
			return newRejectedChange(element, err)
		}
	}
	return decoded
}

func newRejectedChange(element []byte, reason error) *change {
	// The first decoding may have stopped before mutationId.
	var identity struct {
		MutationID string `json:"mutationId"`
	}
	if err := json.Unmarshal(element, &identity, decodeOptions); err != nil {
		reason = errors.New("a change must be an object with a string mutationId")
	}
	rejected := &change{result: api.ChangeResult{MutationID: identity.MutationID}}
	rejected.setRejected(apierror.New(api.ErrorCodeInvalidRequest, "%.300s", reason))
	return rejected
}
