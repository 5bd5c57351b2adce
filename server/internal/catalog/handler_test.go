package catalog_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"laydown/server/dev/testserver"
	"laydown/server/internal/api"
)

func TestGetCatalogReturnsLuresAndSeasons(t *testing.T) {
	client := testserver.Start(t).CreateFreeUser()

	response := client.SendJSON(http.MethodGet, "/catalog", nil)

	body := testserver.DecodeBody[api.Catalog](response, http.StatusOK)
	assert.NotEmpty(t, body.Lures)
	assert.Len(t, body.Seasons["southeast"], 24)
	assert.NotContains(t, string(response.Body), ":null")
}

func TestGetCatalogHasMetricTackleForEveryLure(t *testing.T) {
	client := testserver.Start(t).CreateFreeUser()

	body := testserver.DecodeBody[api.Catalog](client.SendJSON(http.MethodGet, "/catalog", nil), http.StatusOK)

	for _, lure := range body.Lures {
		tackle := lure.MetricTackle
		require.NotNil(t, tackle, lure.ID)
		assert.Regexp(t, `^\d\.\d\d m,`, tackle.Gear.Rod, lure.ID)
		assert.Regexp(t, `\d kg `, tackle.Gear.Line, lure.ID)
		assert.Len(t, tackle.Trailers, len(lure.Trailers), lure.ID)
		assert.NotRegexp(t, `\d (ft|in|oz|lb)\b`, fmt.Sprint(*tackle), lure.ID)
	}
}

func TestGetCatalogHonorsIfNoneMatch(t *testing.T) {
	client := testserver.Start(t).CreateFreeUser()
	etag := client.SendJSON(http.MethodGet, "/catalog", nil).Header.Get("ETag")
	expectedStatusByHeader := map[string]int{
		etag:        http.StatusNotModified,
		"W/" + etag: http.StatusNotModified,
		`"stale"`:   http.StatusOK,
	}
	for header, expectedStatus := range expectedStatusByHeader {
		request := client.NewRequest(http.MethodGet, "/catalog", nil)
		request.Header.Set("If-None-Match", header)

		assert.Equal(t, expectedStatus, client.SendRequest(request).Status, header)
	}
}
