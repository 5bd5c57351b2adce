package plan_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/oapi-codegen/runtime/types"
	"github.com/stretchr/testify/require"

	"laydown/server/dev/testserver"
	"laydown/server/internal/api"
)

// fixture is a signed-in user with one lake.
type fixture struct {
	*testserver.Client
	server *testserver.Server
	lake   api.Lake
	// localNow is the current time in the lake's zone.
	localNow time.Time
}

func newFreeFixture(t testing.TB, options ...testserver.Option) fixture {
	t.Helper()
	server := testserver.Start(t, options...)
	client, lake := server.CreateFreeUser(), testserver.NewLake()
	// It is about noon in this zone, so the lake's date cannot change during the test.
	lake.TimeZone = fmt.Sprintf("Etc/GMT%+d", time.Now().UTC().Hour()-12)
	client.SaveRecords(lake)
	location, err := time.LoadLocation(lake.TimeZone)
	require.NoError(t, err)
	return fixture{client, server, lake, time.Now().In(location)}
}

func newProFixture(t testing.TB, options ...testserver.Option) fixture {
	t.Helper()
	f := newFreeFixture(t, options...)
	f.server.UpgradeUser(f.Client)
	return f
}

// requestPlan sends request for the fixture's lake.
func (f fixture) requestPlan(request api.PlanRequest) testserver.Response {
	request.LakeID = f.lake.ID
	return f.SendJSON(http.MethodPost, "/plans", request)
}

func (f fixture) generatePlan(request api.PlanRequest) api.Plan {
	return testserver.DecodeBody[api.Plan](f.requestPlan(request), http.StatusOK)
}

func (f fixture) setUsedCreditCount(count int) {
	f.server.ExecSQL(`UPDATE users SET plan_credits_used = $2 WHERE id = $1`, f.User.ID, count)
}

func (f fixture) getDate(daysAhead int) *types.Date {
	return &types.Date{Time: f.localNow.AddDate(0, 0, daysAhead)}
}

func (f fixture) getSunTimes() *api.SunTimes {
	year, month, day := f.localNow.Date()
	sunrise := time.Date(year, month, day, 5, 58, 13, int(417*time.Millisecond), f.localNow.Location()).UTC()
	return &api.SunTimes{Sunrise: sunrise, Sunset: sunrise.Add(11*time.Hour + 53*time.Minute)}
}

func (f fixture) newCatch(season api.Season, lureID string) api.Catch {
	catch := testserver.NewCatch()
	catch.LakeID, catch.Season, catch.LureID = &f.lake.ID, season, lureID
	return catch
}

func newConfidenceBait(lureID string) api.ConfidenceBait {
	return api.ConfidenceBait{LureID: lureID, UpdatedAt: testserver.BaseTime}
}
