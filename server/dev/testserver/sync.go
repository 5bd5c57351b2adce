package testserver

import (
	"fmt"
	"net/http"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"laydown/server/internal/api"
)

// BaseTime is the updatedAt of every new test record.
var BaseTime = time.Date(2026, time.April, 10, 12, 0, 0, 0, time.UTC)

// NewLake returns a valid lake with only the required fields.
func NewLake() api.Lake {
	return api.Lake{
		ID: uuid.New(), Name: "Lake Guntersville", CenterLat: 34.412345, CenterLng: -86.254321,
		Region: api.RegionSoutheast, TimeZone: "America/Chicago", CreatedAt: BaseTime, UpdatedAt: BaseTime,
	}
}

// NewCatch returns a valid catch with only the required fields.
func NewCatch() api.Catch {
	return api.Catch{
		ID: uuid.New(), Lat: 34.423456, Lng: -86.265432, CaughtAt: BaseTime, TimeZone: "America/Chicago",
		Species: "largemouth", LureID: "spinnerbait", Color: "White", Technique: "Slow roll",
		Season: api.SeasonSpawn, UpdatedAt: BaseTime,
	}
}

// NewCatchChanges returns changes that create catchCount catches.
func NewCatchChanges(catchCount int) []api.Change {
	changes := make([]api.Change, catchCount)
	for i := range changes {
		changes[i] = NewChange(NewCatch())
	}
	return changes
}

// NewChange wraps an api.Catch, api.Lake, api.ConfidenceBait or api.Preference.
func NewChange(record any) api.Change {
	change := api.Change{MutationID: uuid.NewString()}
	switch record := record.(type) {
	case api.Catch:
		change.Catch = &record
	case api.Lake:
		change.Lake = &record
	case api.ConfidenceBait:
		change.ConfidenceBait = &record
	case api.Preference:
		change.Preference = &record
	default:
		panic(fmt.Sprintf("record must be a synced type, got %T", record))
	}
	return change
}

// PushChanges returns the results of POST /sync.
func (c *Client) PushChanges(changes ...api.Change) []api.ChangeResult {
	c.t.Helper()
	response := c.SendJSON(http.MethodPost, "/sync", api.PushRequest{Changes: changes})
	return DecodeBody[api.PushResponse](response, http.StatusOK).Results
}

// PushRecord pushes one record under a new mutation ID and returns its result.
func (c *Client) PushRecord(record any) api.ChangeResult {
	c.t.Helper()
	return c.PushChanges(NewChange(record))[0]
}

// SaveRecords pushes records in one request and fails the test unless all are applied.
func (c *Client) SaveRecords(records ...any) {
	c.t.Helper()
	changes := make([]api.Change, len(records))
	for i, record := range records {
		changes[i] = NewChange(record)
	}
	for i, result := range c.PushChanges(changes...) {
		require.Equal(c.t, api.ChangeStatusApplied, result.Status, "record %d: %+v", i, result.Error)
	}
}

// PullPage returns one page of GET /sync. An empty since starts from the beginning.
func (c *Client) PullPage(since string) api.PullPage {
	c.t.Helper()
	path := "/sync"
	if since != "" {
		path += "?since=" + since
	}
	return DecodeBody[api.PullPage](c.SendJSON(http.MethodGet, path, nil), http.StatusOK)
}

// PullAll returns every page from the beginning, merged into one.
func (c *Client) PullAll() api.PullPage {
	c.t.Helper()
	merged := c.PullPage("")
	for merged.HasMore {
		page := c.PullPage(merged.Cursor)
		merged.Cursor, merged.HasMore, merged.User = page.Cursor, page.HasMore, page.User
		merged.Lakes = append(merged.Lakes, page.Lakes...)
		merged.Catches = append(merged.Catches, page.Catches...)
		merged.ConfidenceBaits = append(merged.ConfidenceBaits, page.ConfidenceBaits...)
		merged.Preferences = append(merged.Preferences, page.Preferences...)
		merged.Plans = append(merged.Plans, page.Plans...)
	}
	return merged
}
