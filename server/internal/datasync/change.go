package datasync

import (
	"cmp"
	"strings"
	"time"

	"laydown/server/internal/api"
	"laydown/server/internal/apierror"
)

// version totally orders the writes to one record.
type version struct {
	updatedAt  time.Time
	mutationID string
}

func (v version) compareTo(other version) int {
	return cmp.Or(v.updatedAt.Compare(other.updatedAt), strings.Compare(v.mutationID, other.mutationID))
}

// change is one element of a push. Exactly one record field is set, or none if decoding rejected it.
type change struct {
	catch          *api.Catch
	lake           *api.Lake
	confidenceBait *api.ConfidenceBait
	preference     *api.Preference

	// catchDocument is catch as JSON, encoded before the user's row is locked.
	catchDocument []byte
	// key is the text form of the record's key column.
	key     string
	version version
	result  api.ChangeResult
}

func (c *change) setRejected(reason *apierror.Error) {
	c.result.Status = api.ChangeStatusRejected
	c.result.Error = &reason.APIError
}
