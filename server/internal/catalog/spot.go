package catalog

import "laydown/server/internal/api"

// Zone is a depth band relative to the lake. Its depth in feet depends on depth type and clarity.
type Zone string

// The values of Zone.
const (
	ZoneShallow Zone = "shallow"
	ZoneMiddle  Zone = "middle"
	ZoneDeep    Zone = "deep"
)

// Zones lists the zones from shallow to deep.
var Zones = []Zone{ZoneShallow, ZoneMiddle, ZoneDeep}

// Spot is a kind of location that holds bass: one structure in one zone.
type Spot struct {
	Title     string           `json:"title"`
	Structure api.StructureTag `json:"structure"`
	Zone      Zone             `json:"zone"`
	Detail    string           `json:"detail"`
	// MaxDepthFt is optional and caps the zone's depth, for cover that does not extend deeper.
	MaxDepthFt float64 `json:"maxDepthFt"`
	// IsOffshore marks a spot that has an upwind side but no bank.
	IsOffshore bool `json:"isOffshore"`
	// IsShaded marks overhead cover, which gains fish under a high sun and after a front.
	IsShaded bool                  `json:"isShaded"`
	Seasons  map[api.Season]Rating `json:"seasons"`
}
