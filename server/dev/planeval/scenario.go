package main

import (
	"encoding/json"
	"fmt"
	"os"
	"time"

	"laydown/server/internal/api"
	"laydown/server/internal/plan/engine"
	"laydown/server/internal/weather"
)

type scenario struct {
	labels
	ID            string             `json:"id"`
	Lat           float64            `json:"lat"`
	Lng           float64            `json:"lng"`
	Region        api.Region         `json:"region"`
	Date          string             `json:"date"`
	Clarity       *api.Clarity       `json:"clarity"`
	DepthType     *api.DepthType     `json:"depthType"`
	StructureTags []api.StructureTag `json:"structureTags"`
	Weather       scenarioWeather    `json:"weather"`
}

type scenarioWeather struct {
	AirTempC float64 `json:"airTempC"`
	// MeanAirTempC14d stands for every past daily mean.
	MeanAirTempC14d     float64 `json:"meanAirTempC14d"`
	WindSpeedMs         float64 `json:"windSpeedMs"`
	WindDirDeg          uint16  `json:"windDirDeg"`
	PressureHpa         float32 `json:"pressureHpa"`
	PressureChange3hHpa float32 `json:"pressureChange3hHpa"`
	PrecipMm            float64 `json:"precipMm"`
	CloudCoverPercent   uint8   `json:"cloudCoverPercent"`
}

func readScenarios(path string) ([]scenario, error) {
	content, err := os.ReadFile(path)
	if err != nil {
		return nil, err
	}
	var scenarios []scenario
	if err := json.Unmarshal(content, &scenarios); err != nil {
		return nil, fmt.Errorf("decode %s: %w", path, err)
	}
	return scenarios, nil
}

// buildInput treats the scenario's weather as that of the whole day.
func (s scenario) buildInput() (engine.Input, error) {
	if err := s.validateEnums(); err != nil {
		return engine.Input{}, err
	}
	date, err := time.Parse(time.DateOnly, s.Date)
	if err != nil {
		return engine.Input{}, fmt.Errorf("date must be YYYY-MM-DD, got %q", s.Date)
	}
	noon := date.Add(12 * time.Hour)
	snapshot := api.WeatherSnapshot{
		Time:          noon,
		AirTempC:      s.Weather.AirTempC,
		WindSpeedMs:   s.Weather.WindSpeedMs,
		WindDirDeg:    int(s.Weather.WindDirDeg),
		PressureHpa:   float64(s.Weather.PressureHpa),
		PressureTrend: weather.ClassifyPressureTrend(s.Weather.PressureHpa-s.Weather.PressureChange3hHpa, s.Weather.PressureHpa),
		PrecipMm:      s.Weather.PrecipMm,
		CloudCode:     weather.ConvertToOktas(s.Weather.CloudCoverPercent),
	}
	dailyMeansC := []float64{s.Weather.MeanAirTempC14d}
	return engine.Input{
		Lake: api.Lake{
			CenterLat: s.Lat, CenterLng: s.Lng, Region: s.Region,
			Clarity: s.Clarity, DepthType: s.DepthType, StructureTags: &s.StructureTags,
		},
		Date:                noon,
		Weather:             snapshot,
		Hours:               []api.WeatherSnapshot{snapshot},
		DailyMeanAirTempsC:  dailyMeansC,
		EstimatedWaterTempC: weather.EstimateWaterTempC(dailyMeansC, s.DepthType != nil && *s.DepthType == api.DepthTypeDeep),
		SunTimes:            &api.SunTimes{Sunrise: noon.Add(-6 * time.Hour), Sunset: noon.Add(6 * time.Hour)},
		Units:               api.UnitsImperial,
	}, nil
}

func (s scenario) validateEnums() error {
	switch {
	case !s.Region.Valid():
		return fmt.Errorf("region has the unknown value %q", s.Region)
	case s.Clarity != nil && !s.Clarity.Valid():
		return fmt.Errorf("clarity has the unknown value %q", *s.Clarity)
	case s.DepthType != nil && !s.DepthType.Valid():
		return fmt.Errorf("depthType has the unknown value %q", *s.DepthType)
	}
	for _, tag := range s.StructureTags {
		if !tag.Valid() {
			return fmt.Errorf("structureTags has the unknown value %q", tag)
		}
	}
	return nil
}
