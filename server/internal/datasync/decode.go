package datasync

import (
	"bytes"
	"encoding/json"
	"errors"

	"laydown/server/internal/api"
	"laydown/server/internal/apierror"
)

const maxPushSize = 500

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

// decodeChanges decodes a JSON array of changes. An invalid element becomes a rejected change; only
// a value that is not an array of at most maxPushSize elements is an error.
func decodeChanges(array []byte) ([]*change, error) {
	errInvalidArray := apierror.New(api.ErrorCodeInvalidRequest, "changes must be an array of at most %d items", maxPushSize)

	decoder := json.NewDecoder(bytes.NewReader(array))
	if token, err := decoder.Token(); err != nil || token != json.Delim('[') {
		return nil, errInvalidArray
	}
	var changes []*change
	var element json.RawMessage
	for decoder.More() {
		if len(changes) == maxPushSize || decoder.Decode(&element) != nil {
			return nil, errInvalidArray
		}
		changes = append(changes, decodeChange(element))
	}
	return changes, nil
}

func decodeChange(element []byte) *change {
	var input changeInput
	if err := json.Unmarshal(element, &input); err != nil {
		return newRejectedChange(element, err)
	}
	decoded, err := input.toChange()
	if err != nil {
		return newRejectedChange(element, err)
	}
	return decoded
}

func newRejectedChange(element []byte, reason error) *change {
	// The first decoding may have stopped before mutationId.
	var identity struct {
		MutationID string `json:"mutationId"`
	}
	if err := json.Unmarshal(element, &identity); err != nil {
		reason = errors.New("a change must be an object with a string mutationId")
	}
	rejected := &change{result: api.ChangeResult{MutationID: identity.MutationID}}
	rejected.setRejected(apierror.New(api.ErrorCodeInvalidRequest, "%.300s", reason))
	return rejected
}
