package datasync_test

import (
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"laydown/server/dev/testserver"
	"laydown/server/internal/api"
)

func newActiveLakePreference(lake api.Lake, updatedAt time.Time) api.Preference {
	return api.Preference{Key: api.PreferenceKeyActiveLakeID, Value: lake.ID.String(), UpdatedAt: updatedAt}
}

func newCustomizedLake() api.Lake {
	lake := testserver.NewLake()
	lake.Clarity, lake.DepthType, lake.Notes = new(api.ClarityStained), new(api.DepthTypeMixed), new("Milfoil by June")
	lake.StructureTags = &[]api.StructureTag{api.StructureTagGrass, api.StructureTagBridges}
	lake.CustomSpots = &[]api.CustomSpot{{Name: "Causeway", Lat: 34.4, Lng: -86.3}}
	return lake
}

func newTombstone(lake api.Lake) api.Lake {
	lake.UpdatedAt, lake.DeletedAt = laterTime, &laterTime
	return lake
}

func newRenamedLake(lake api.Lake) api.Lake {
	lake.Name, lake.UpdatedAt = "Renamed", lastTime
	return lake
}

// pullLake returns a lake without its server-owned fields.
func pullLake(client *testserver.Client, lakeID uuid.UUID) api.Lake {
	lakes := client.PullAll().Lakes
	lake := lakes[slices.IndexFunc(lakes, func(lake api.Lake) bool { return lake.ID == lakeID })]
	lake.UserID, lake.IsActive = nil, nil
	return lake
}

// createDowngradedUser returns a former Pro user with three customized lakes. Neither of the two
// returned lakes is the oldest.
func createDowngradedUser(t *testing.T) (client *testserver.Client, activeLake, extraLake api.Lake) {
	server := testserver.Start(t)
	client, activeLake, extraLake = server.CreateProUser(), newCustomizedLake(), newCustomizedLake()
	oldestLake := newCustomizedLake()
	oldestLake.CreatedAt = baseTime.AddDate(-1, 0, 0)
	client.SaveRecords(oldestLake, activeLake, extraLake, newActiveLakePreference(activeLake, baseTime))
	server.DowngradeUser(client)
	return client, activeLake, extraLake
}

func TestProLakeRoundTripsEveryField(t *testing.T) {
	client := testserver.Start(t).CreateProUser()
	lake := newCustomizedLake()

	client.SaveRecords(lake)

	require.Equal(t, lake, pullLake(client, lake.ID))
}

func TestIsActiveFollowsPreference(t *testing.T) {
	client := testserver.Start(t).CreateProUser()
	firstLake, secondLake := testserver.NewLake(), testserver.NewLake()
	firstLake.IsActive = new(true)

	client.SaveRecords(firstLake, secondLake, newActiveLakePreference(secondLake, baseTime))

	lakes := client.PullAll().Lakes
	require.Equal(t, []bool{false, true}, []bool{*lakes[0].IsActive, *lakes[1].IsActive})
}

func TestFreeUsersSecondLakeIsRejectedButNotItsCatch(t *testing.T) {
	client := testserver.Start(t).CreateFreeUser()
	firstLake, secondLake, catch := testserver.NewLake(), testserver.NewLake(), testserver.NewCatch()
	catch.LakeID = &secondLake.ID
	client.SaveRecords(firstLake, newActiveLakePreference(firstLake, baseTime))

	results := client.PushChanges(testserver.NewChange(secondLake),
		testserver.NewChange(newActiveLakePreference(secondLake, laterTime)), testserver.NewChange(catch))

	requireRejected(t, api.ErrorCodeLakeLimit, results[0])
	requireRejected(t, api.ErrorCodeLakeLimit, results[1])
	require.Equal(t, api.ChangeStatusApplied, results[2].Status)
}

func TestLakeLimitHoldsUnderConcurrency(t *testing.T) {
	client := testserver.Start(t).CreateFreeUser()

	countByStatus := testserver.RunConcurrently(20, func(int) api.ChangeStatus { return client.PushRecord(testserver.NewLake()).Status })

	require.Equal(t, map[api.ChangeStatus]int{"applied": 1, "rejected": 19}, countByStatus)
}

func TestRejectedLakeIsAppliedAfterUpgrade(t *testing.T) {
	server := testserver.Start(t)
	client := server.CreateFreeUser()
	client.SaveRecords(testserver.NewLake())
	change := testserver.NewChange(testserver.NewLake())
	requireRejected(t, api.ErrorCodeLakeLimit, client.PushChanges(change)[0])

	server.UpgradeUser(client)

	require.Equal(t, api.ChangeStatusApplied, client.PushChanges(change)[0].Status)
}

func TestDeletionLaterInPushFreesLakeSlot(t *testing.T) {
	client := testserver.Start(t).CreateFreeUser()
	oldLake, newLake := testserver.NewLake(), testserver.NewLake()
	client.SaveRecords(oldLake, newActiveLakePreference(oldLake, baseTime))

	client.SaveRecords(newLake, newActiveLakePreference(newLake, laterTime), newTombstone(oldLake))

	require.Nil(t, pullLake(client, newLake.ID).DeletedAt)
}

func TestRestoringDeletedLakeCountsTowardLimit(t *testing.T) {
	client := testserver.Start(t).CreateFreeUser()
	oldLake := testserver.NewLake()
	client.SaveRecords(newTombstone(oldLake), testserver.NewLake())

	requireRejected(t, api.ErrorCodeLakeLimit, client.PushRecord(newRenamedLake(oldLake)))
}

func TestFreeUserCannotSetProField(t *testing.T) {
	client := testserver.Start(t).CreateFreeUser()
	customized := newCustomizedLake()
	editByField := map[string]func(lake *api.Lake){
		"clarity":       func(lake *api.Lake) { lake.Clarity = customized.Clarity },
		"depthType":     func(lake *api.Lake) { lake.DepthType = customized.DepthType },
		"notes":         func(lake *api.Lake) { lake.Notes = customized.Notes },
		"structureTags": func(lake *api.Lake) { lake.StructureTags = customized.StructureTags },
		"customSpots":   func(lake *api.Lake) { lake.CustomSpots = customized.CustomSpots },
	}
	for field, editLake := range editByField {
		t.Run(field, func(t *testing.T) {
			lake := testserver.NewLake()
			editLake(&lake)
			requireRejected(t, api.ErrorCodeProRequired, client.WithTest(t).PushRecord(lake))
		})
	}
}

func TestDowngradeKeepsExtraLakeVisible(t *testing.T) {
	client, _, extraLake := createDowngradedUser(t)

	require.Equal(t, extraLake, pullLake(client, extraLake.ID))
}

func TestDowngradeKeepsActiveLakeEditable(t *testing.T) {
	client, activeLake, _ := createDowngradedUser(t)

	client.SaveRecords(newRenamedLake(activeLake))

	require.Equal(t, newRenamedLake(activeLake), pullLake(client, activeLake.ID))
}

func TestStoredProFieldsSurviveEditThatOmitsThem(t *testing.T) {
	client, activeLake, _ := createDowngradedUser(t)
	edit := newRenamedLake(testserver.NewLake())
	edit.ID = activeLake.ID

	client.SaveRecords(edit)

	require.Equal(t, newRenamedLake(activeLake), pullLake(client, activeLake.ID))
}

func TestDowngradeMakesExtraLakeReadOnly(t *testing.T) {
	client, _, extraLake := createDowngradedUser(t)

	requireRejected(t, api.ErrorCodeProRequired, client.PushRecord(newRenamedLake(extraLake)))
}

func TestDowngradeAllowsDeletingExtraLake(t *testing.T) {
	client, _, extraLake := createDowngradedUser(t)

	require.Equal(t, api.ChangeStatusApplied, client.PushRecord(newTombstone(extraLake)).Status)
}

func TestDowngradeAllowsPushingUnchangedExtraLake(t *testing.T) {
	client, _, extraLake := createDowngradedUser(t)

	results := client.PushChanges(api.Change{MutationID: "greater than any UUID", Lake: &extraLake})

	require.Equal(t, api.ChangeStatusApplied, results[0].Status)
}

func TestDowngradeRefusesSwitchingLakes(t *testing.T) {
	client, _, extraLake := createDowngradedUser(t)

	requireRejected(t, api.ErrorCodeProRequired, client.PushRecord(newActiveLakePreference(extraLake, laterTime)))
}

func TestDowngradeRefusesClearingActiveLake(t *testing.T) {
	client, _, _ := createDowngradedUser(t)

	result := client.PushRecord(api.Preference{Key: api.PreferenceKeyActiveLakeID, UpdatedAt: laterTime})

	requireRejected(t, api.ErrorCodeProRequired, result)
}

func TestDeletingActiveLakeLetsDowngradedUserChooseAnother(t *testing.T) {
	client, activeLake, extraLake := createDowngradedUser(t)

	client.SaveRecords(newRenamedLake(extraLake), newActiveLakePreference(extraLake, laterTime), newTombstone(activeLake))

	require.Equal(t, newRenamedLake(extraLake), pullLake(client, extraLake.ID))
}
