package datasync

import (
	"fmt"
	"math"
	"slices"

	"laydown/server/internal/api"
)

// The limits in this file repeat openapi.yaml, because schema validation is too slow for a bulk
// push. TestDecoderEnforcesSchemaLimits fails if the two differ.
const (
	maxMutationIDLength = 64
	maxNameLength       = 60
	maxLabelLength      = 100
	maxNotesLength      = 4000
	maxCustomSpotCount  = 200
)

// toChange validates and normalizes the input.
func (in *changeInput) toChange() (*change, error) {
	var v validator
	v.checkRequiredText("mutationId", in.MutationID, maxMutationIDLength)

	c := &change{version: version{mutationID: in.MutationID}, result: api.ChangeResult{MutationID: in.MutationID}}
	recordCount := 0
	if in.Catch != nil {
		recordCount++
		c.catch = in.Catch.toRecord(&v)
		c.key, c.version.updatedAt = c.catch.ID.String(), c.catch.UpdatedAt
	}
	if in.Lake != nil {
		recordCount++
		c.lake = in.Lake.toRecord(&v)
		c.key, c.version.updatedAt = c.lake.ID.String(), c.lake.UpdatedAt
	}
	if in.ConfidenceBait != nil {
		recordCount++
		c.confidenceBait = in.ConfidenceBait.toRecord(&v)
		c.key, c.version.updatedAt = c.confidenceBait.LureID, c.confidenceBait.UpdatedAt
	}
	if in.Preference != nil {
		recordCount++
		c.preference = in.Preference.toRecord(&v)
		c.key, c.version.updatedAt = string(c.preference.Key), c.preference.UpdatedAt
	}
	if recordCount != 1 {
		return nil, fmt.Errorf("a change must hold exactly one of catch, lake, confidenceBait and preference, got %d", recordCount)
	}
	return c, v.firstError
}

func (in *catchInput) toRecord(v *validator) *api.Catch {
	catch := &in.Catch
	v.checkID("id", catch.ID)
	if in.LakeID != "" {
		catch.LakeID = new(v.parseLakeID("lakeId", in.LakeID))
	}
	catch.Lat = v.getLatitude("lat", in.Lat)
	catch.Lng = v.getLongitude("lng", in.Lng)
	checkEnum(v, "positionSource", catch.PositionSource)
	v.checkRange("positionAccuracyM", catch.PositionAccuracyM, 0, math.Inf(1))
	v.normalizeInstant("caughtAt", &catch.CaughtAt)
	v.checkTimeZone("timeZone", catch.TimeZone)
	v.checkRequiredText("species", catch.Species, maxNameLength)
	v.checkRange("weightLb", catch.WeightLb, 0, 25)
	v.checkRange("lengthIn", catch.LengthIn, 0, 35)
	v.checkText("lureId", &catch.LureID, maxNameLength)
	v.checkText("color", &catch.Color, maxLabelLength)
	v.checkText("technique", &catch.Technique, maxLabelLength)
	checkEnum(v, "season", &catch.Season)
	v.checkRange("waterTempC", catch.WaterTempC, -2, 45)
	v.checkRange("depthFt", catch.DepthFt, 0, 500)
	checkEnum(v, "structureTag", catch.StructureTag)
	v.checkText("notes", catch.Notes, maxNotesLength)
	v.normalizeInstant("updatedAt", &catch.UpdatedAt)
	v.normalizeInstant("deletedAt", catch.DeletedAt)
	return catch
}

func (in *lakeInput) toRecord(v *validator) *api.Lake {
	lake := &in.Lake
	v.checkID("id", lake.ID)
	v.checkRequiredText("name", lake.Name, maxNameLength)
	lake.CenterLat = v.getLatitude("centerLat", in.CenterLat)
	lake.CenterLng = v.getLongitude("centerLng", in.CenterLng)
	checkEnum(v, "region", &lake.Region)
	v.checkTimeZone("timeZone", lake.TimeZone)
	checkEnum(v, "clarity", lake.Clarity)
	checkEnum(v, "depthType", lake.DepthType)
	lake.StructureTags = new(normalizeStructureTags(v, lake.StructureTags))
	v.checkText("notes", lake.Notes, maxNotesLength)
	lake.CustomSpots = new(normalizeCustomSpots(v, in.CustomSpots))
	v.normalizeInstant("createdAt", &lake.CreatedAt)
	v.normalizeInstant("updatedAt", &lake.UpdatedAt)
	v.normalizeInstant("deletedAt", lake.DeletedAt)
	return lake
}

// normalizeStructureTags drops repeated tags, which bounds the array's length.
func normalizeStructureTags(v *validator, inputs *[]api.StructureTag) []api.StructureTag {
	tags := []api.StructureTag{}
	if inputs == nil {
		return tags
	}
	for _, tag := range *inputs {
		checkEnum(v, "structureTags", &tag)
		if tag.Valid() && !slices.Contains(tags, tag) {
			tags = append(tags, tag)
		}
	}
	return tags
}

func normalizeCustomSpots(v *validator, inputs []customSpotInput) []api.CustomSpot {
	if len(inputs) > maxCustomSpotCount {
		v.addError("customSpots must have at most %d items, got %d", maxCustomSpotCount, len(inputs))
		return nil
	}
	spots := make([]api.CustomSpot, len(inputs))
	for i, input := range inputs {
		v.checkRequiredText("customSpots.name", input.Name, maxNameLength)
		spots[i] = api.CustomSpot{
			Name: input.Name,
			Lat:  v.getLatitude("customSpots.lat", input.Lat),
			Lng:  v.getLongitude("customSpots.lng", input.Lng),
		}
	}
	return spots
}

func (in *confidenceBaitInput) toRecord(v *validator) *api.ConfidenceBait {
	bait := &in.ConfidenceBait
	v.checkRequiredText("lureId", bait.LureID, maxNameLength)
	v.checkText("color", bait.Color, maxLabelLength)
	v.normalizeInstant("updatedAt", &bait.UpdatedAt)
	v.normalizeInstant("deletedAt", bait.DeletedAt)
	return bait
}

func (in *preferenceInput) toRecord(v *validator) *api.Preference {
	preference := &in.Preference
	checkEnum(v, "key", &preference.Key)
	preference.Value = getRequired(v, "value", in.Value)
	v.checkText("value", in.Value, maxNameLength)
	v.normalizeInstant("updatedAt", &preference.UpdatedAt)

	switch {
	case preference.Key == api.PreferenceKeyUnits:
		checkEnum(v, "value", new(api.Units(preference.Value)))
	case preference.Key == api.PreferenceKeyActiveLakeID && preference.Value != "":
		preference.Value = v.parseLakeID("value of activeLakeId", preference.Value).String()
	}
	return preference
}
