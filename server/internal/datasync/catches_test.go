package datasync_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"laydown/server/dev/testserver"
	"laydown/server/internal/api"
)

// saveCatchWithServerFields returns a pulled catch that has weather and media keys. The weather
// source is then down, so no job changes the catch again.
func saveCatchWithServerFields(t *testing.T) (*testserver.Client, api.Catch) {
	server := testserver.Start(t)
	client := server.CreateFreeUser()
	client.SaveRecords(testserver.NewCatch())
	testserver.WaitUntil(t, "the catch has weather", func() bool { return server.CountRows("catches WHERE weather IS NOT NULL") == 1 })
	server.WeatherFault.SetUnavailable(true)
	server.ExecSQL(`UPDATE catches SET photo_key = 'a.jpg', media_keys = '{b.mp4,c.mov}'`)
	return client, client.PullAll().Catches[0]
}

func TestPushIgnoresServerOwnedFields(t *testing.T) {
	server := testserver.Start(t)
	server.WeatherFault.SetUnavailable(true)
	client := server.CreateFreeUser()
	catch := testserver.NewCatch()
	expected := catch
	expected.UserID, expected.MediaKeys = &client.User.ID, &[]string{}

	catch.UserID, catch.Weather = new(uuid.New()), &api.WeatherSnapshot{AirTempC: 99}
	catch.PhotoKey, catch.MediaKeys = new("a.jpg"), &[]string{"b.mp4"}
	client.SaveRecords(catch)

	require.Equal(t, []api.Catch{expected}, client.PullAll().Catches)
}

func TestEditKeepsServerOwnedFields(t *testing.T) {
	client, stored := saveCatchWithServerFields(t)
	edit := pullOnlyCatch(t, client)

	edit.LureID, edit.UpdatedAt = "jig", laterTime
	client.SaveRecords(edit)

	catch := client.PullAll().Catches[0]
	require.Equal(t, stored.Weather, catch.Weather)
	require.Equal(t, new("a.jpg"), catch.PhotoKey)
	require.Equal(t, &[]string{"b.mp4", "c.mov"}, catch.MediaKeys)
}

func TestNewTimeOrPositionClearsWeather(t *testing.T) {
	editByField := map[string]func(catch *api.Catch){
		"lat":      func(catch *api.Catch) { catch.Lat++ },
		"lng":      func(catch *api.Catch) { catch.Lng++ },
		"caughtAt": func(catch *api.Catch) { catch.CaughtAt = catch.CaughtAt.Add(time.Hour) },
	}
	for field, editCatch := range editByField {
		t.Run(field, func(t *testing.T) {
			client, catch := saveCatchWithServerFields(t)

			editCatch(&catch)
			catch.UpdatedAt = laterTime
			client.SaveRecords(catch)

			require.Nil(t, client.PullAll().Catches[0].Weather)
		})
	}
}

func TestDeletionClearsMediaKeys(t *testing.T) {
	client, catch := saveCatchWithServerFields(t)

	catch.UpdatedAt, catch.DeletedAt = laterTime, &laterTime
	client.SaveRecords(catch)

	tombstone := client.PullAll().Catches[0]
	require.Nil(t, tombstone.PhotoKey)
	require.Empty(t, *tombstone.MediaKeys)
}
