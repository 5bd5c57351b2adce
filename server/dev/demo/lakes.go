package demo

import (
	"time"

	"laydown/server/internal/api"
)

type spot struct {
	name      string
	lat, lng  float64
	structure api.StructureTag
	depthFt   float64
	species   string
}

type lake struct {
	api.Lake
	// The lake is fished from firstMonth through lastMonth.
	firstMonth, lastMonth time.Month
	// weightSigma is the standard deviation of the logarithm of a fish's weight.
	medianWeightLb, weightSigma float64
	// Each spot has water in the bundled map for maxPinOffsetDegrees around it.
	spots []spot
}

var okeechobee = lake{
	Lake: api.Lake{
		Name: "Lake Okeechobee", CenterLat: 26.95, CenterLng: -80.83,
		Region: api.RegionSoutheast, TimeZone: "America/New_York",
		Clarity: new(api.ClarityStained), DepthType: new(api.DepthTypeShallow),
		Notes: new("Find clean water first. A north wind muddies the south end for two days. After a cold night, wait for the sun and punch the mats."),
	},
	firstMonth: time.January, lastMonth: time.December, medianWeightLb: 2.6, weightSigma: 0.5,
	spots: []spot{
		{"Kings Bar", 27.12, -80.825, api.StructureTagGrass, 5, "largemouth"},
		{"Tin House Cove", 27.03, -80.91, api.StructureTagLilyPads, 3, "largemouth"},
		{"Harney Pond mats", 26.975, -81.025, api.StructureTagMattedVegetation, 4, "largemouth"},
		{"Observation Shoal", 26.89, -80.925, api.StructureTagGrass, 4, "largemouth"},
		{"Rocky Reef", 26.8, -80.8, api.StructureTagRock, 8, "largemouth"},
		{"South Bay flats", 26.745, -80.765, api.StructureTagFlats, 3, "largemouth"},
		{"J&S reed line", 27.075, -80.69, api.StructureTagGrass, 5, "largemouth"},
	},
}

var stClair = lake{
	Lake: api.Lake{
		Name: "Lake St. Clair", CenterLat: 42.45, CenterLng: -82.76,
		Region: api.RegionMidwest, TimeZone: "America/Detroit",
		Clarity: new(api.ClarityClear), DepthType: new(api.DepthTypeMixed),
		Notes: new("Drift until the first bite, then hold there. Perch on the graph means smallmouth close by."),
	},
	firstMonth: time.May, lastMonth: time.October, medianWeightLb: 3, weightSigma: 0.28,
	spots: []spot{
		{"Mile Roads", 42.48, -82.845, api.StructureTagFlats, 9, "smallmouth"},
		{"Metro Beach cabbage", 42.545, -82.79, api.StructureTagGrass, 11, "smallmouth"},
		{"Anchor Bay weeds", 42.645, -82.73, api.StructureTagGrass, 7, "largemouth"},
		{"St. Clair Light", 42.465, -82.755, api.StructureTagRock, 16, "smallmouth"},
		{"Belle River Hump", 42.35, -82.7, api.StructureTagHumps, 14, "smallmouth"},
	},
}

var champlain = lake{
	Lake: api.Lake{
		Name: "Lake Champlain", CenterLat: 44.58, CenterLng: -73.36,
		Region: api.RegionNortheast, TimeZone: "America/New_York",
		Clarity: new(api.ClarityClear), DepthType: new(api.DepthTypeDeep),
		Notes: new("Stay in the Inland Sea when it blows from the south. Get a limit of smallmouth, then look for a big largemouth in the milfoil."),
	},
	firstMonth: time.June, lastMonth: time.September, medianWeightLb: 2.8, weightSigma: 0.28,
	spots: []spot{
		{"Colchester Reef", 44.555, -73.325, api.StructureTagRock, 15, "smallmouth"},
		{"Valcour Island", 44.635, -73.385, api.StructureTagPoints, 12, "smallmouth"},
		{"Inland Sea humps", 44.745, -73.215, api.StructureTagHumps, 22, "smallmouth"},
		{"Cumberland Bay milfoil", 44.695, -73.415, api.StructureTagGrass, 8, "largemouth"},
	},
}
