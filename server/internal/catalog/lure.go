package catalog

import (
	"slices"

	"laydown/server/internal/api"
)

// Rating grades a fit from 0 (never) to MaxRating (first choice).
type Rating float64

// MaxRating is the best Rating.
const MaxRating Rating = 10

// ToFactor scales the rating to the range 0 to 1.
func (r Rating) ToFactor() float64 { return float64(r / MaxRating) }

// Pace is the speed of a lure, or of a retrieve relative to the lure's other retrieves.
type Pace string

// The values of Pace.
const (
	PaceSlow   Pace = "slow"
	PaceMedium Pace = "medium"
	PaceFast   Pace = "fast"
)

// Trait is a property of a lure that a plan rule reads.
type Trait string

// The values of Trait.
const (
	// TraitExposedHooks marks a lure that fouls in pads and matted vegetation.
	TraitExposedHooks Trait = "exposed_hooks"
	// TraitDrawsFishUp marks a lure that bass rise to from below its running depth.
	TraitDrawsFishUp Trait = "draws_fish_up"
	// TraitWindFavored marks a lure that improves with wind and suffers in calm water.
	TraitWindFavored Trait = "wind_favored"
	// TraitWindSensitive marks a lure that is too light or too quiet for strong wind.
	TraitWindSensitive Trait = "wind_sensitive"
	// TraitSunTolerant marks a surface lure that also works under a high sun.
	TraitSunTolerant Trait = "sun_tolerant"
	// TraitHookLimited marks a rig whose hook count is restricted in some jurisdictions.
	TraitHookLimited Trait = "hook_limited"
)

// Cue is a condition of the day or of the target that a retrieve can require.
type Cue string

// The values of Cue.
const (
	CueWind      Cue = "wind"
	CueCalm      Cue = "calm"
	CueSun       Cue = "sun"
	CuePostFront Cue = "post_front"
	CueColdWater Cue = "cold_water"
	CueWarmWater Cue = "warm_water"
	CueClear     Cue = "clear"
	CueMuddy     Cue = "muddy"
	CueShallow   Cue = "shallow"
	CueDeep      Cue = "deep"
)

// DepthRange is a closed interval of depths in feet.
type DepthRange struct {
	Min float64 `json:"min"`
	Max float64 `json:"max"`
}

// TempRange holds the water temperatures at which a lure works, and at which it works best.
type TempRange struct {
	Min      float64 `json:"min"`
	IdealMin float64 `json:"idealMin"`
	IdealMax float64 `json:"idealMax"`
	Max      float64 `json:"max"`
}

// Ratings grades a lure by season, clarity and fishery.
type Ratings struct {
	Seasons   map[api.Season]Rating  `json:"seasons"`
	Clarities map[api.Clarity]Rating `json:"clarities"`
	// Smallmouth applies only on lakes where smallmouth are the likely target.
	Smallmouth Rating `json:"smallmouth"`
}

// Technique is a way to fish a lure, with the structures on which it applies.
type Technique struct {
	Name       string                      `json:"name"`
	Structures map[api.StructureTag]Rating `json:"structures"`
}

// ColorChoice names a lure's colors for one clarity.
type ColorChoice struct {
	Bright string `json:"bright"`
	Low    string `json:"low"`
	// PreSpawn is optional and replaces both other colors before the spawn.
	PreSpawn string `json:"preSpawn"`
}

// Sizes holds a lure's weight or length by target depth.
type Sizes struct {
	Shallow string `json:"shallow"`
	Middle  string `json:"middle"`
	Deep    string `json:"deep"`
}

// Trailers holds a lure's trailer by water temperature. Both are empty if it takes none.
type Trailers struct {
	ColdWater string `json:"coldWater"`
	WarmWater string `json:"warmWater"`
}

// Gear is a lure's rod, reel and line.
type Gear struct {
	api.Gear
	// VegetationLine is optional and replaces Line in grass, pads and mats.
	VegetationLine string `json:"vegetationLine"`
}

// Retrieve is one way to work a lure. An empty Structures or Seasons list allows every value, and
// all Cues must hold.
type Retrieve struct {
	api.Retrieve
	Pace       Pace               `json:"pace"`
	Structures []api.StructureTag `json:"structures"`
	Seasons    []api.Season       `json:"seasons"`
	Cues       []Cue              `json:"cues"`
}

// Lure is the content of one file in data/lures.
type Lure struct {
	ID       string           `json:"id"`
	Name     string           `json:"name"`
	Category api.LureCategory `json:"category"`
	Summary  string           `json:"summary"`
	// Appeal is the sentence with which a plan explains what the lure does well.
	Appeal      string                      `json:"appeal"`
	Aliases     []string                    `json:"aliases"`
	WaterColumn api.WaterColumn             `json:"waterColumn"`
	Pace        Pace                        `json:"pace"`
	DepthFt     DepthRange                  `json:"depthFt"`
	WaterTempC  TempRange                   `json:"waterTempC"`
	Traits      []Trait                     `json:"traits"`
	Ratings     Ratings                     `json:"ratings"`
	Techniques  []Technique                 `json:"techniques"`
	Sizes       Sizes                       `json:"sizes"`
	Colors      map[api.Clarity]ColorChoice `json:"colors"`
	Trailers    Trailers                    `json:"trailers"`
	Gear        Gear                        `json:"gear"`
	Retrieves   []Retrieve                  `json:"retrieves"`
	// SignatureColor is listed first in GET /catalog, and the app draws the lure in it by default.
	SignatureColor string `json:"signatureColor"`
}

// HasTrait reports whether the lure has trait.
func (l *Lure) HasTrait(trait Trait) bool { return slices.Contains(l.Traits, trait) }

// IsSurface reports whether the lure is fished on the surface.
func (l *Lure) IsSurface() bool { return l.WaterColumn == api.WaterColumnSurface }

// FindTechnique returns the name and rating of the technique for tag. If no technique lists tag,
// it returns the lure's first technique with a rating of 0.
func (l *Lure) FindTechnique(tag api.StructureTag) (string, Rating) {
	for _, technique := range l.Techniques {
		if rating, ok := technique.Structures[tag]; ok {
			return technique.Name, rating
		}
	}
	return l.Techniques[0].Name, 0
}
