package engine

import (
	"math"
	"slices"

	"laydown/server/internal/api"
)

const (
	subtropicalMaxLat = 30.0
	northernMinLat    = 41.0
	americasMaxLng    = -50.0
)

// lakeProfile is a lake with every field that the angler left empty filled from its geography.
type lakeProfile struct {
	clarity              api.Clarity
	depthType            api.DepthType
	structureTags        []api.StructureTag
	isSubtropical        bool
	isSouthernHemisphere bool
	// isNorthernAmerican covers the northern United States and Canada.
	isNorthernAmerican bool
	// smallmouthShare, from 0 to 1, is the weight of each lure's smallmouth rating.
	smallmouthShare float64
}

func buildLakeProfile(lake api.Lake) lakeProfile {
	profile := getTypicalProfile(lake)
	if lake.DepthType != nil {
		profile.depthType = *lake.DepthType
	}
	if lake.Clarity != nil {
		profile.clarity = *lake.Clarity
	} else if profile.depthType == api.DepthTypeDeep {
		profile.clarity = api.ClarityClear
	}
	if lake.StructureTags != nil && len(*lake.StructureTags) > 0 {
		profile.structureTags = *lake.StructureTags
	}
	profile.isSubtropical = math.Abs(lake.CenterLat) < subtropicalMaxLat
	profile.isSouthernHemisphere = lake.CenterLat < 0
	profile.isNorthernAmerican = lake.CenterLat >= northernMinLat && lake.CenterLng < americasMaxLng
	profile.smallmouthShare = estimateSmallmouthShare(profile)
	return profile
}

// getTypicalProfile returns the clarity, depth and structure that most lakes near lake have.
func getTypicalProfile(lake api.Lake) lakeProfile {
	switch {
	case lake.Region == api.RegionSoutheast && lake.CenterLat < subtropicalMaxLat:
		return newProfile(api.ClarityStained, api.DepthTypeShallow,
			api.StructureTagGrass, api.StructureTagLilyPads, api.StructureTagMattedVegetation)
	case lake.Region == api.RegionWest:
		return newProfile(api.ClarityClear, api.DepthTypeMixed,
			api.StructureTagPoints, api.StructureTagRock, api.StructureTagCreekChannels)
	case math.Abs(lake.CenterLat) >= northernMinLat:
		return newProfile(api.ClarityClear, api.DepthTypeMixed,
			api.StructureTagGrass, api.StructureTagRock, api.StructureTagPoints, api.StructureTagDocks)
	default:
		return newProfile(api.ClarityStained, api.DepthTypeMixed,
			api.StructureTagPoints, api.StructureTagLaydowns, api.StructureTagDocks, api.StructureTagCreekChannels)
	}
}

// newProfile adds flats to tags, since every lake has them.
func newProfile(clarity api.Clarity, depthType api.DepthType, tags ...api.StructureTag) lakeProfile {
	return lakeProfile{clarity: clarity, depthType: depthType, structureTags: append(tags, api.StructureTagFlats)}
}

func estimateSmallmouthShare(profile lakeProfile) float64 {
	if !profile.isNorthernAmerican || profile.clarity == api.ClarityMuddy ||
		!profile.hasAnyStructure(api.StructureTagRock, api.StructureTagHumps) {
		return 0
	}
	share := 1.0
	if profile.clarity == api.ClarityStained {
		share /= 2
	}
	if profile.hasAnyStructure(api.StructureTagLilyPads, api.StructureTagMattedVegetation) {
		share /= 3
	}
	return share
}

func (p lakeProfile) hasAnyStructure(tags ...api.StructureTag) bool {
	return slices.ContainsFunc(tags, func(tag api.StructureTag) bool { return slices.Contains(p.structureTags, tag) })
}

func isVegetation(tag api.StructureTag) bool { return tag == api.StructureTagGrass || isCanopy(tag) }

func isCanopy(tag api.StructureTag) bool {
	return tag == api.StructureTagLilyPads || tag == api.StructureTagMattedVegetation
}
