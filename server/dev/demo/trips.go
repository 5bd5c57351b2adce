package demo

import (
	"fmt"
	"math"
	"math/rand/v2"
	"slices"
	"time"

	"github.com/google/uuid"

	"laydown/server/internal/api"
	"laydown/server/internal/catalog"
)

const (
	maxPinOffsetDegrees = 0.009
	weeklyTripShare     = 0.7
	weighedShare        = 0.88
)

var catchNotes = []string{
	"Hit on the first cast to the spot.",
	"Followed twice, then ate it at the boat.",
	"Shad flickering nearby.",
	"Bit right as the wind picked up.",
	"Barely felt the bite. The line just moved sideways.",
}

// tripGenerator derives each trip from the account and the date alone, so a later run repeats the
// earlier catches exactly.
type tripGenerator struct {
	catalog *catalog.Catalog
	account account
	random  *rand.Rand
}

// generateCatches returns the account's catches, oldest first. Trips fall on Saturdays, and the
// latest is 2 to 8 days before now.
func generateCatches(lures *catalog.Catalog, account account, now time.Time) ([]api.Catch, error) {
	lastDate := now.UTC().Truncate(24*time.Hour).AddDate(0, 0, -2)
	for lastDate.Weekday() != time.Saturday {
		lastDate = lastDate.AddDate(0, 0, -1)
	}
	var catches []api.Catch
	for weeksAgo := account.historyWeekCount - 1; weeksAgo >= 0; weeksAgo-- {
		date := lastDate.AddDate(0, 0, -7*weeksAgo)
		random := rand.New(rand.NewPCG(uint64(date.Unix()), uint64(account.deriveID("trips").ID())))
		if random.Float64() > weeklyTripShare && weeksAgo > 0 {
			continue
		}
		trip, err := tripGenerator{catalog: lures, account: account, random: random}.generateTrip(date)
		if err != nil {
			return nil, err
		}
		catches = append(catches, trip...)
	}
	return catches, nil
}

// generateTrip makes two to four stops, with one lure and up to three fish at each.
func (g tripGenerator) generateTrip(date time.Time) ([]api.Catch, error) {
	lake := selectWeighted(g.random, g.account.lakes, func(candidate lake) float64 {
		if date.Month() < candidate.firstMonth || date.Month() > candidate.lastMonth {
			return 0
		}
		return 1
	})
	location, err := time.LoadLocation(lake.TimeZone)
	if err != nil {
		return nil, err
	}
	season := g.catalog.GetSeasonPeriod(lake.Region, date).Season
	caughtAt := time.Date(date.Year(), date.Month(), date.Day(), 7, 0, 0, 0, location)

	var catches []api.Catch
	for stopIndex := range 2 + g.random.IntN(3) {
		spot := lake.spots[g.random.IntN(len(lake.spots))]
		lure := selectWeighted(g.random, g.catalog.Lures, func(lure *catalog.Lure) float64 {
			return g.rateLure(lure, lake, spot, season)
		})
		if stopIndex > 0 {
			caughtAt = caughtAt.Add(time.Duration(45+g.random.IntN(105)) * time.Minute)
		}
		for range 1 + g.random.IntN(3) {
			caughtAt = caughtAt.Add(time.Duration(5+g.random.IntN(20)) * time.Minute)
			id := g.account.deriveID(fmt.Sprint(date.Format(time.DateOnly), "/", len(catches)))
			catches = append(catches, g.generateCatch(id, lake, spot, lure, season, caughtAt))
		}
	}
	return catches, nil
}

// rateLure favors the few lures that the catalog rates best for the season, water and structure.
func (g tripGenerator) rateLure(lure *catalog.Lure, lake lake, spot spot, season api.Season) float64 {
	reachesFish := spot.depthFt <= lure.DepthFt.Max+5 || lure.HasTrait(catalog.TraitDrawsFishUp)
	if spot.depthFt < lure.DepthFt.Min || !reachesFish {
		return 0
	}
	_, structureRating := lure.FindTechnique(spot.structure)
	fit := structureRating.ToFactor() * lure.Ratings.Seasons[season].ToFactor() * lure.Ratings.Clarities[*lake.Clarity].ToFactor()
	if spot.species == "smallmouth" {
		fit *= lure.Ratings.Smallmouth.ToFactor()
	}
	if slices.Contains(g.account.confidenceLureIDs, lure.ID) {
		fit *= 1.1
	}
	return math.Pow(fit, 7)
}

func (g tripGenerator) generateCatch(id uuid.UUID, lake lake, spot spot, lure *catalog.Lure, season api.Season, caughtAt time.Time) api.Catch {
	technique, _ := lure.FindTechnique(spot.structure)
	color := lure.Colors[*lake.Clarity].Bright
	if caughtAt.Hour() < 9 {
		color = lure.Colors[*lake.Clarity].Low
	}
	offsetDegrees, bearing := maxPinOffsetDegrees*g.random.Float64(), 2*math.Pi*g.random.Float64()
	catch := api.Catch{
		ID: id, LakeID: new(g.account.deriveID(lake.Name)),
		Lat:            roundToStep(spot.lat+offsetDegrees*math.Cos(bearing), 1e5),
		Lng:            roundToStep(spot.lng+offsetDegrees*math.Sin(bearing), 1e5),
		PositionSource: new(api.PositionSourceGps), PositionAccuracyM: new(float64(3 + g.random.IntN(8))),
		CaughtAt: caughtAt.UTC(), UpdatedAt: caughtAt.UTC(), TimeZone: lake.TimeZone, Season: season,
		Species: spot.species, LureID: lure.ID, Color: color, Technique: technique,
		StructureTag: new(spot.structure), DepthFt: new(spot.depthFt + float64(g.random.IntN(2))),
	}
	if g.random.Float64() < weighedShare {
		deviation := max(-2, min(2.5, g.random.NormFloat64()))
		weightLb := lake.medianWeightLb * math.Exp(lake.weightSigma*deviation)
		catch.WeightLb = new(roundToStep(weightLb, 16))
		// A bass weighs about the cube of its length in inches divided by 1,700.
		catch.LengthIn = new(roundToStep(math.Cbrt(weightLb*1700), 4))
	}
	if noteIndex := g.random.IntN(8 * len(catchNotes)); noteIndex < len(catchNotes) {
		catch.Notes = &catchNotes[noteIndex]
	}
	return catch
}

// selectWeighted returns an option with a probability proportional to its weight.
func selectWeighted[T any](random *rand.Rand, options []T, getWeight func(T) float64) T {
	var selected T
	totalWeight := 0.0
	for _, option := range options {
		weight := getWeight(option)
		totalWeight += weight
		if random.Float64()*totalWeight < weight {
			selected = option
		}
	}
	return selected
}

func roundToStep(value, stepsPerUnit float64) float64 {
	return math.Round(value*stepsPerUnit) / stepsPerUnit
}
