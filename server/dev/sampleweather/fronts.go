package sampleweather

import (
	"math"
	"time"

	"laydown/server/internal/weather"
)

type frontConditions struct {
	pressureAnomalyHpa float64
	tempAnomalyC       float64
	windSpeedMs        float64
	windDirDeg         float64
	cloudCoverPercent  float64
	precipMm           float64
}

// frontCycle describes one high-pressure system, the cold front behind it and the next high. The
// wind veers through a full circle, so its direction counts past 360.
var frontCycle = []struct {
	phase float64
	frontConditions
}{
	{0.00, frontConditions{8, -2, 1.5, 60, 10, 0}},    // calm high
	{0.30, frontConditions{5, 1.5, 3, 150, 35, 0}},    // warming
	{0.48, frontConditions{1, 4, 4.5, 195, 70, 0}},    // pressure starts to fall
	{0.58, frontConditions{-9, 4, 6, 220, 100, 0}},    // ahead of the front
	{0.61, frontConditions{-11, 1, 7, 260, 100, 3.5}}, // the front passes
	{0.65, frontConditions{-6, -3, 7.5, 305, 85, 0}},  // clearing
	{0.76, frontConditions{4, -6, 5, 335, 5, 0}},      // cold and clear
	{1.00, frontConditions{8, -2, 1.5, 420, 10, 0}},   // calm high
}

// computeFrontConditions moves a front from west to east every 5 to 8 days. Fronts vary in strength
// and are weaker toward the equator.
func computeFrontConditions(cell weather.GridCell, instant time.Time) frontConditions {
	const meanIntervalDays, degreesPerDay = 6.3, 12
	days := float64(instant.Unix())/(24*60*60) - cell.Lng()/degreesPerDay + math.Abs(cell.Lat())/degreesPerDay
	cycleCount := days/meanIntervalDays + 0.2*math.Sin(days/5.7)
	strength := (0.85 + 0.2*math.Sin(days/3.7)) * min(1, 0.3+math.Abs(cell.Lat())/55)

	conditions := interpolateFrontCycle(cycleCount - math.Floor(cycleCount))
	conditions.pressureAnomalyHpa *= strength
	conditions.tempAnomalyC *= strength
	conditions.precipMm *= strength
	conditions.windSpeedMs *= (1 + strength) / 2
	return conditions
}

func interpolateFrontCycle(phase float64) frontConditions {
	index := 1
	for frontCycle[index].phase < phase {
		index++
	}
	previous, next := frontCycle[index-1], frontCycle[index]
	fraction := (phase - previous.phase) / (next.phase - previous.phase)
	interpolate := func(from, to float64) float64 { return from + (to-from)*fraction }
	return frontConditions{
		pressureAnomalyHpa: interpolate(previous.pressureAnomalyHpa, next.pressureAnomalyHpa),
		tempAnomalyC:       interpolate(previous.tempAnomalyC, next.tempAnomalyC),
		windSpeedMs:        interpolate(previous.windSpeedMs, next.windSpeedMs),
		windDirDeg:         interpolate(previous.windDirDeg, next.windDirDeg),
		cloudCoverPercent:  interpolate(previous.cloudCoverPercent, next.cloudCoverPercent),
		precipMm:           interpolate(previous.precipMm, next.precipMm),
	}
}
