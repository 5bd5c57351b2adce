package catalog

import (
	"errors"
	"fmt"
	"slices"
	"strings"

	"laydown/server/internal/api"
)

// minSpotsPerStructure lets a lake with a single structure tag still get three targets.
const minSpotsPerStructure = 3

func validateLure(lure *Lure, palettes map[string]api.LurePalette) error {
	temp := lure.WaterTempC
	return errors.Join(
		requireText("id, name, summary and appeal", lure.ID, lure.Name, lure.Summary, lure.Appeal),
		requireText("aliases", lure.Aliases...),
		requireText("sizes", lure.Sizes.Shallow, lure.Sizes.Middle, lure.Sizes.Deep),
		requireText("gear", lure.Gear.Rod, lure.Gear.Reel, lure.Gear.Line),
		requireEnum("category", lure.Category),
		requireEnum("waterColumn", lure.WaterColumn),
		requireOneOf("pace", paces, lure.Pace),
		requireOneOf("traits", traits, lure.Traits...),
		requireAscending("depthFt", 0, lure.DepthFt.Min, lure.DepthFt.Max),
		requireAscending("waterTempC", temp.Min, temp.IdealMin, temp.IdealMax, temp.Max),
		requireRatings("ratings.seasons", Seasons, lure.Ratings.Seasons),
		requireRatings("ratings.clarities", Clarities, lure.Ratings.Clarities),
		requireRating("ratings.smallmouth", lure.Ratings.Smallmouth),
		validateTechniques(lure.Techniques),
		validateColors(lure, palettes),
		validateTrailers(lure.Trailers),
		validateRetrieves(lure.Retrieves),
	)
}

func validateTechniques(techniques []Technique) error {
	if len(techniques) == 0 {
		return errors.New("techniques must not be empty")
	}
	var errs []error
	for _, technique := range techniques {
		errs = append(errs, requireText("techniques.name", technique.Name))
		for tag, rating := range technique.Structures {
			errs = append(errs, requireEnum("techniques.structures", tag), requireRating(string(tag), rating))
		}
	}
	return errors.Join(errs...)
}

func validateColors(lure *Lure, palettes map[string]api.LurePalette) error {
	var names []string
	for _, use := range listColorUses(lure.Colors) {
		if _, ok := palettes[use.name]; !ok {
			return fmt.Errorf("colors.%s must name colors of colors.yaml, got %q", use.clarity, use.name)
		}
		names = appendUnique(names, use.name)
	}
	return requireOneOf("signatureColor", names, lure.SignatureColor)
}

func validateTrailers(trailers Trailers) error {
	if trailers == (Trailers{}) {
		return nil
	}
	return requireText("trailers", trailers.ColdWater, trailers.WarmWater)
}

func validateRetrieves(retrieves []Retrieve) error {
	hasFallback := false
	for _, retrieve := range retrieves {
		err := errors.Join(
			requireText("id, name and description", retrieve.ID, retrieve.Name, retrieve.Description),
			requireEnum("diagram.motion", retrieve.Diagram.Motion),
			requireEnum("diagram.waterColumn", retrieve.Diagram.WaterColumn),
			requireEnum("diagram.cover", retrieve.Diagram.Cover),
			requireOneOf("pace", paces, retrieve.Pace),
			requireOneOf("structures", StructureTags, retrieve.Structures...),
			requireOneOf("seasons", Seasons, retrieve.Seasons...),
			requireOneOf("cues", cues, retrieve.Cues...),
		)
		if err != nil {
			return fmt.Errorf("retrieve %q: %w", retrieve.ID, err)
		}
		hasFallback = hasFallback || len(retrieve.Structures)+len(retrieve.Seasons)+len(retrieve.Cues) == 0
	}
	if !hasFallback {
		return errors.New("retrieves must include one without structures, seasons or cues")
	}
	return nil
}

// validateUniqueness checks that each ID, name and alias resolves to one lure.
func validateUniqueness(lures []*Lure) error {
	owners := map[string]*Lure{}
	retrieveIDs := map[string]bool{}
	for _, lure := range lures {
		for _, name := range append([]string{lure.ID, lure.Name}, lure.Aliases...) {
			key := strings.ToLower(name)
			if owner, ok := owners[key]; ok && owner != lure {
				return fmt.Errorf("name %q belongs to both %s and %s", name, owner.ID, lure.ID)
			}
			owners[key] = lure
		}
		for _, retrieve := range lure.Retrieves {
			if retrieveIDs[retrieve.ID] {
				return fmt.Errorf("retrieve id %q is not unique", retrieve.ID)
			}
			retrieveIDs[retrieve.ID] = true
		}
	}
	return nil
}

func validateSpots(spots []*Spot) error {
	spotCounts := map[api.StructureTag]int{}
	for _, spot := range spots {
		err := errors.Join(
			requireText("title and detail", spot.Title, spot.Detail),
			requireEnum("structure", spot.Structure),
			requireOneOf("zone", Zones, spot.Zone),
			requireRatings("seasons", Seasons, spot.Seasons),
		)
		if err != nil {
			return fmt.Errorf("spot %q: %w", spot.Title, err)
		}
		spotCounts[spot.Structure]++
	}
	for _, tag := range StructureTags {
		if spotCounts[tag] < minSpotsPerStructure {
			return fmt.Errorf("structure %s must have at least %d spots, got %d", tag, minSpotsPerStructure, spotCounts[tag])
		}
	}
	return nil
}

func requireText(field string, values ...string) error {
	if len(values) == 0 || slices.Contains(values, "") {
		return fmt.Errorf("%s must not be empty", field)
	}
	return nil
}

func requireEnum(field string, value interface{ Valid() bool }) error {
	if !value.Valid() {
		return fmt.Errorf("%s has the unknown value %q", field, value)
	}
	return nil
}

func requireOneOf[T ~string](field string, allowed []T, values ...T) error {
	for _, value := range values {
		if !slices.Contains(allowed, value) {
			return fmt.Errorf("%s must be one of %v, got %q", field, allowed, value)
		}
	}
	return nil
}

func requireAscending(field string, values ...float64) error {
	if !slices.IsSorted(values) {
		return fmt.Errorf("%s must be in ascending order, got %v", field, values)
	}
	return nil
}

func requireRating(field string, rating Rating) error {
	if rating < 0 || rating > MaxRating {
		return fmt.Errorf("%s must be between 0 and %v, got %v", field, MaxRating, rating)
	}
	return nil
}

func requireRatings[K ~string](field string, keys []K, ratings map[K]Rating) error {
	for _, key := range keys {
		rating, ok := ratings[key]
		if !ok {
			return fmt.Errorf("%s.%s is missing", field, key)
		}
		if err := requireRating(fmt.Sprintf("%s.%s", field, key), rating); err != nil {
			return err
		}
	}
	return nil
}
