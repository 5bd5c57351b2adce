package catalog

import "laydown/server/internal/api"

// The values of the API enums that the data files must cover.
var (
	Regions = []api.Region{
		api.RegionNortheast, api.RegionSoutheast, api.RegionMidwest, api.RegionSouthCentral,
		api.RegionWest, api.RegionNorthIntl, api.RegionSouthIntl,
	}
	Seasons = []api.Season{
		api.SeasonWinter, api.SeasonPreSpawn, api.SeasonSpawn, api.SeasonPostSpawn,
		api.SeasonSummer, api.SeasonFall,
	}
	Clarities     = []api.Clarity{api.ClarityClear, api.ClarityStained, api.ClarityMuddy}
	StructureTags = []api.StructureTag{
		api.StructureTagGrass, api.StructureTagLilyPads, api.StructureTagMattedVegetation,
		api.StructureTagLaydowns, api.StructureTagStandingTimber, api.StructureTagBrushPiles,
		api.StructureTagDocks, api.StructureTagRock, api.StructureTagRiprap, api.StructureTagPoints,
		api.StructureTagLedges, api.StructureTagHumps, api.StructureTagCreekChannels,
		api.StructureTagBluffs, api.StructureTagFlats, api.StructureTagBridges,
	}
)

var (
	paces  = []Pace{PaceSlow, PaceMedium, PaceFast}
	traits = []Trait{
		TraitExposedHooks, TraitDrawsFishUp, TraitWindFavored, TraitWindSensitive, TraitSunTolerant,
		TraitHookLimited,
	}
	cues = []Cue{
		CueWind, CueCalm, CueSun, CuePostFront, CueColdWater, CueWarmWater, CueClear,
		CueMuddy, CueShallow, CueDeep,
	}
)
