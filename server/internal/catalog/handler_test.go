package catalog_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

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
