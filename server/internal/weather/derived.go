package weather

import (
	"math"
	"slices"
	"time"

	"laydown/server/internal/api"
)

const (
	pressureTrendInterval        = 3 * time.Hour
	pressureTrendThresholdTenths = 10

	// historyDayCount is the number of past daily means in the water temperature estimate.
	historyDayCount = 30
)

// EstimateWaterTempC estimates the surface water temperature from past daily mean air
// temperatures, oldest first: an exponentially weighted mean of the last 30 plus an offset, floored
// at freezing. A deep lake follows the air more slowly. dailyMeansC must not be empty.
func EstimateWaterTempC(dailyMeansC []float64, isDeep bool) float64 {
	timeConstantDays, offsetC := 6.0, 3.1
	if isDeep {
		timeConstantDays, offsetC = 30.0, 2.0
	}
	dailyDecay := math.Exp(-1 / timeConstantDays)
	recentMeansC := dailyMeansC[max(0, len(dailyMeansC)-historyDayCount):]

	weight, weightSum, weightedSumC := 1.0, 0.0, 0.0
	for _, meanC := range slices.Backward(recentMeansC) {
		weightedSumC += weight * meanC
		weightSum += weight
		weight *= dailyDecay
	}
	return max(0, weightedSumC/weightSum+offsetC)
}

// ClassifyPressureTrend classifies the change over 3 hours. It compares integer tenths of a
// hectopascal, because 1024.4 - 1023.4 exceeds 1 in floating point.
func ClassifyPressureTrend(earlierHpa, currentHpa float32) api.PressureTrend {
	changeTenths := math.Round(float64(currentHpa)*10) - math.Round(float64(earlierHpa)*10)
	switch {
	case changeTenths > pressureTrendThresholdTenths:
		return api.PressureTrendRising
	case changeTenths < -pressureTrendThresholdTenths:
		return api.PressureTrendFalling
	default:
		return api.PressureTrendSteady
	}
}

// ConvertToOktas rounds a cloud cover to eighths of the sky.
func ConvertToOktas(cloudCoverPercent uint8) int {
	return min(8, int(math.Round(float64(cloudCoverPercent)*8/100)))
}

func roundToDecimals(value float64, decimalCount int) float64 {
	scale := math.Pow10(decimalCount)
	return math.Round(value*scale) / scale
}
