package app_test

import (
	"maps"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/require"

	"laydown/server/dev/testserver"
	"laydown/server/internal/api"
)

var expectedPublicRoutes = []string{"GET /healthz", "GET /readyz", "POST /auth/request", "POST /auth/verify"}

// listRoutes returns the routes of openapi.yaml as "METHOD /path".
func listRoutes(t *testing.T) (publicRoutes, protectedRoutes []string) {
	for path, pathItem := range loadSpec(t).Paths.Map() {
		for method, operation := range pathItem.Operations() {
			if operation.Security != nil && len(*operation.Security) == 0 {
				publicRoutes = append(publicRoutes, method+" "+path)
			} else {
				protectedRoutes = append(protectedRoutes, method+" "+path)
			}
		}
	}
	return publicRoutes, protectedRoutes
}

func loadSpec(t *testing.T) *openapi3.T {
	spec, err := openapi3.NewLoader().LoadFromFile("../../openapi.yaml")
	require.NoError(t, err)
	return spec
}

func TestOnlyListedRoutesArePublic(t *testing.T) {
	publicRoutes, _ := listRoutes(t)

	require.ElementsMatch(t, expectedPublicRoutes, publicRoutes)
}

func TestEveryProtectedRouteRequiresValidToken(t *testing.T) {
	server := testserver.Start(t)
	_, protectedRoutes := listRoutes(t)
	for _, route := range protectedRoutes {
		t.Run(route, func(t *testing.T) {
			method, path, _ := strings.Cut(route, " ")
			client := testserver.NewClient(t, server.URL)
			for _, token := range []string{"", "unknown"} {
				client.Token = token
				client.SendJSON(method, path, nil).RequireError(http.StatusUnauthorized, api.ErrorCodeUnauthorized)
			}
		})
	}
}

type isolationCase struct {
	expectedStatus int
	sendRequest    func(other *testserver.Client) testserver.Response
}

// listIsolationCases returns, for each route, another user's request that names the owner's
// records wherever the route allows.
func listIsolationCases(owner testserver.FullAccount) map[string]isolationCase {
	sendJSON := func(method, path string, body any) func(*testserver.Client) testserver.Response {
		return func(other *testserver.Client) testserver.Response { return other.SendJSON(method, path, body) }
	}
	tombstone := owner.Catch
	tombstone.UpdatedAt = tombstone.UpdatedAt.AddDate(0, 0, 1)
	tombstone.DeletedAt = &tombstone.UpdatedAt
	pushBody := api.PushRequest{Changes: []api.Change{testserver.NewChange(tombstone)}}

	return map[string]isolationCase{
		"POST /auth/logout":       {204, sendJSON("POST", "/auth/logout", nil)},
		"GET /me":                 {200, sendJSON("GET", "/me", nil)},
		"DELETE /me":              {204, sendJSON("DELETE", "/me", nil)},
		"POST /sync":              {200, sendJSON("POST", "/sync", pushBody)},
		"GET /sync":               {200, sendJSON("GET", "/sync", nil)},
		"GET /catalog":            {200, sendJSON("GET", "/catalog", nil)},
		"POST /plans":             {404, sendJSON("POST", "/plans", api.PlanRequest{ID: &owner.Plan.ID, LakeID: owner.Lake.ID})},
		"GET /weather":            {200, sendJSON("GET", "/weather?lat=34.4&lng=-86.3", nil)},
		"GET /weather/forecast":   {200, sendJSON("GET", "/weather/forecast?lat=34.4&lng=-86.3", nil)},
		"POST /billing/receipts":  {409, sendJSON("POST", "/billing/receipts", api.SubmitReceiptJSONBody{Receipt: owner.Receipt})},
		"GET /media/{key}":        {404, sendJSON("GET", "/media/"+owner.PhotoKey, nil)},
		"DELETE /media/{key}":     {404, sendJSON("DELETE", "/media/"+owner.PhotoKey, nil)},
		"POST /media/uploads":     {404, sendJSON("POST", "/media/uploads", owner.OpenUpload.MediaReservation)},
		"GET /media/uploads/{id}": {404, sendJSON("GET", "/media/uploads/"+owner.OpenUpload.ID.String(), nil)},
		"POST /media": {404, func(other *testserver.Client) testserver.Response {
			return other.UploadMedia(testserver.NewPhoto(owner.Catch.ID))
		}},
		"PUT /media/uploads/{id}/parts/{partNumber}": {404, func(other *testserver.Client) testserver.Response {
			return other.PutPart(owner.OpenUpload, 1)
		}},
		"POST /media/uploads/{id}/complete": {404, func(other *testserver.Client) testserver.Response {
			return other.CompleteUpload(owner.OpenUpload)
		}},
		// TestPushDoesNotNotifyOtherUsers covers an upgraded connection.
		"GET /events": {400, sendJSON("GET", "/events", nil)},
	}
}

func TestEveryProtectedRouteHidesOtherUsersData(t *testing.T) {
	server := testserver.Start(t)
	owner := server.CreateFullAccount()
	expectedRecords := owner.PullAll()
	ownerValues := []string{
		owner.User.ID.String(), owner.User.Email, owner.Lake.ID.String(), owner.Catch.ID.String(),
		owner.Plan.ID.String(), owner.PhotoKey,
	}
	caseByRoute := listIsolationCases(owner)
	_, protectedRoutes := listRoutes(t)
	require.ElementsMatch(t, protectedRoutes, slices.Collect(maps.Keys(caseByRoute)), "every route needs a case")

	for route, testCase := range caseByRoute {
		t.Run(route, func(t *testing.T) {
			response := testCase.sendRequest(server.CreateProUser().WithTest(t))

			response.RequireStatus(testCase.expectedStatus)
			// An error message may quote the IDs that the request itself supplied.
			if response.Status < http.StatusBadRequest {
				for _, value := range ownerValues {
					require.NotContains(t, string(response.Body), value)
				}
			}
			require.Equal(t, expectedRecords, owner.WithTest(t).PullAll())
		})
	}
}

func TestPullPageSatisfiesSchema(t *testing.T) {
	account := testserver.Start(t).CreateFullAccount()

	page := testserver.DecodeBody[any](account.SendJSON(http.MethodGet, "/sync", nil), http.StatusOK)

	require.NoError(t, loadSpec(t).Components.Schemas["PullPage"].Value.VisitJSON(page))
}
