package demo

import (
	"slices"
	"time"

	"github.com/google/uuid"

	"laydown/server/internal/api"
	"laydown/server/internal/catalog"
)

// seedMutationID is shared by every seeded change. With an unchanged updatedAt it makes a repeated
// seed change nothing.
const seedMutationID = "demo"

// setupTime precedes any edit in the app, so such an edit survives the next seed.
var setupTime = time.Date(2023, time.January, 1, 0, 0, 0, 0, time.UTC)

type account struct {
	email string
	isPro bool
	// The first lake is the active one.
	lakes             []lake
	confidenceLureIDs []string
	historyWeekCount  int
}

var accounts = []account{
	{email: "free@example.com", lakes: []lake{okeechobee}, historyWeekCount: 1},
	{
		email: "pro@example.com", isPro: true, lakes: []lake{okeechobee, stClair, champlain},
		confidenceLureIDs: []string{"bladed_jig", "swim_jig", "stick_worm", "drop_shot"},
		historyWeekCount:  3 * 52,
	},
}

func (a account) deriveID(name string) uuid.UUID {
	return uuid.NewSHA1(uuid.NameSpaceURL, []byte(a.email+"/"+name))
}

// buildChanges returns the account's records as a device would push them.
func (a account) buildChanges(lures *catalog.Catalog, now time.Time) ([]api.Change, error) {
	catches, err := generateCatches(lures, a, now)
	if err != nil {
		return nil, err
	}
	lastCatch := catches[len(catches)-1]

	var changes []api.Change
	for index, lake := range a.lakes {
		changes = append(changes, api.Change{Lake: new(a.buildLake(lake, setupTime.AddDate(0, 0, index)))})
	}
	for _, preference := range []api.Preference{
		{Key: api.PreferenceKeyActiveLakeID, Value: a.deriveID(a.lakes[0].Name).String(), UpdatedAt: setupTime},
		{Key: api.PreferenceKeyLastLureID, Value: lastCatch.LureID, UpdatedAt: lastCatch.CaughtAt},
	} {
		changes = append(changes, api.Change{Preference: &preference})
	}
	for _, lure := range lures.Lures {
		if slices.Contains(a.confidenceLureIDs, lure.ID) {
			changes = append(changes, api.Change{ConfidenceBait: &api.ConfidenceBait{
				LureID: lure.ID, Color: new(lure.Colors[api.ClarityStained].Bright), UpdatedAt: setupTime,
			}})
		}
	}
	for _, catch := range catches {
		changes = append(changes, api.Change{Catch: &catch})
	}
	for index := range changes {
		changes[index].MutationID = seedMutationID
	}
	return changes, nil
}

func (a account) buildLake(lake lake, createdAt time.Time) api.Lake {
	record := lake.Lake
	record.ID, record.CreatedAt, record.UpdatedAt = a.deriveID(lake.Name), createdAt, createdAt
	if !a.isPro {
		record.Clarity, record.DepthType, record.Notes = nil, nil, nil
		return record
	}
	var structureTags []api.StructureTag
	var customSpots []api.CustomSpot
	for _, spot := range lake.spots {
		customSpots = append(customSpots, api.CustomSpot{Name: spot.name, Lat: spot.lat, Lng: spot.lng})
		if !slices.Contains(structureTags, spot.structure) {
			structureTags = append(structureTags, spot.structure)
		}
	}
	record.StructureTags, record.CustomSpots = &structureTags, &customSpots
	return record
}
