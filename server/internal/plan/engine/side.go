package engine

import (
	"fmt"
	"math"

	"laydown/server/internal/api"
	"laydown/server/internal/catalog"
)

var compassPoints = []string{"north", "northeast", "east", "southeast", "south", "southwest", "west", "northwest"}

type side struct {
	name string
	// adviceFormat has one %s, for name.
	adviceFormat string
}

func (s side) formatAdvice() string {
	return fmt.Sprintf(s.adviceFormat, s.name)
}

// selectSide returns the side of the lake, or of an offshore spot, to fish first. A wind from the
// southwest blows onto the northeast bank and leaves the southwest bank sheltered.
func selectSide(spot *catalog.Spot, current conditions) side {
	upwind := getCompassPoint(current.weather.WindDirDeg)
	downwind := getCompassPoint(current.weather.WindDirDeg + 180)
	sunFacing, sunShaded := "north", "south"
	if current.lake.isSouthernHemisphere {
		sunFacing, sunShaded = sunShaded, sunFacing
	}
	isBeddingArea := current.stage.Season == api.SeasonSpawn && spot.Zone == catalog.ZoneShallow

	switch {
	case current.isWindDangerous():
		return side{name: upwind + " shore", adviceFormat: "Stay in the lee of the %s"}
	case spot.IsOffshore && current.isCalm():
		return side{name: upwind + " side", adviceFormat: "Try the %s if a breeze starts"}
	case spot.IsOffshore:
		return side{name: upwind + " side", adviceFormat: "The wind hits the %s"}
	case !current.isCalm() && isBeddingArea:
		return side{name: upwind + " banks", adviceFormat: "Sheltered %s"}
	case !current.isCalm():
		return side{name: downwind + " banks", adviceFormat: "Wind-blown %s"}
	case current.isBeforePostSpawn() && spot.Zone != catalog.ZoneDeep:
		return side{name: sunFacing + " banks", adviceFormat: "The %s warm first"}
	case current.isSunny() && current.isWarmWater() && spot.Zone != catalog.ZoneDeep:
		return side{name: sunShaded + " banks", adviceFormat: "The %s keep some shade"}
	default:
		return side{name: downwind + " banks", adviceFormat: "Try %s if a breeze starts"}
	}
}

func getCompassPoint(bearingDeg int) string {
	return compassPoints[int(math.Round(float64(bearingDeg)/45))%len(compassPoints)]
}
