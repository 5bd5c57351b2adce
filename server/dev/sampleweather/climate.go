package sampleweather

import (
	"math"
	"time"

	"laydown/server/internal/weather"
)

// WMO weather codes.
const (
	codeClear        = 0
	codeMainlyClear  = 1
	codePartlyCloudy = 2
	codeOvercast     = 3
	codeLightRain    = 61
	codeModerateRain = 63
	codeLightSnow    = 71
	codeThunderstorm = 95
)

// computeMeasurements adds the daily cycle and the current front to the seasonal normal.
func computeMeasurements(cell weather.GridCell, instant time.Time) weather.Measurements {
	front := computeFrontConditions(cell, instant)
	solarHour := float64(instant.Hour()) + cell.Lng()/15
	// dailyCycle is 1 in mid-afternoon and -1 before dawn.
	dailyCycle := math.Cos(2 * math.Pi * (solarHour - 15.5) / 24)

	cloudCoverPercent := min(100, max(0, front.cloudCoverPercent+10*dailyCycle))
	dailyAmplitudeC := 5.5 - 3*cloudCoverPercent/100
	airTempC := computeNormalAirTempC(cell.Lat(), instant) + front.tempAnomalyC + dailyAmplitudeC*dailyCycle
	precipMm := math.Round(front.precipMm*10) / 10

	return weather.Measurements{
		AirTempC:          roundToTenth(airTempC),
		WindSpeedMs:       roundToTenth(front.windSpeedMs * (1 + 0.3*dailyCycle)),
		PressureHpa:       roundToTenth(1016 + front.pressureAnomalyHpa),
		PrecipMm:          float32(precipMm),
		WindDirDeg:        uint16(math.Mod(math.Round(front.windDirDeg), 360)),
		CloudCoverPercent: uint8(math.Round(cloudCoverPercent)),
		WeatherCode:       selectWeatherCode(airTempC, precipMm, cloudCoverPercent),
	}
}

// computeNormalAirTempC approximates the daily mean of eastern North America: 17 to 28 C over the
// year at 27 N, and -4 to 22 C at 42.5 N. The southern hemisphere is half a year out of phase.
func computeNormalAirTempC(lat float64, instant time.Time) float64 {
	const warmestYearDay = 203
	absoluteLat := math.Abs(lat)
	annualMeanC := max(-12, min(27, 46-0.87*absoluteLat))
	annualAmplitudeC := max(1, min(15, 0.48*absoluteLat-7.4))
	annualCycle := math.Cos(2 * math.Pi * float64(instant.YearDay()-warmestYearDay) / 365.25)
	return annualMeanC + math.Copysign(annualAmplitudeC, lat)*annualCycle
}

func selectWeatherCode(airTempC, precipMm, cloudCoverPercent float64) uint8 {
	switch {
	case precipMm > 0 && airTempC <= 0:
		return codeLightSnow
	case precipMm >= 2 && airTempC >= 20:
		return codeThunderstorm
	case precipMm >= 2:
		return codeModerateRain
	case precipMm > 0:
		return codeLightRain
	case cloudCoverPercent >= 80:
		return codeOvercast
	case cloudCoverPercent >= 50:
		return codePartlyCloudy
	case cloudCoverPercent >= 20:
		return codeMainlyClear
	default:
		return codeClear
	}
}

func roundToTenth(value float64) float32 { return float32(math.Round(value*10) / 10) }
