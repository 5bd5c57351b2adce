package sampleweather

import (
	"encoding/json"
	"errors"
	"net/http"
	"strconv"
	"time"

	"laydown/server/internal/weather"
)

// ServeOpenMeteo answers a forecast or archive request with sample weather in Open-Meteo's format,
// for tests of the production client.
func ServeOpenMeteo(w http.ResponseWriter, r *http.Request) {
	query := r.URL.Query()
	lat, latErr := strconv.ParseFloat(query.Get("latitude"), 64)
	lng, lngErr := strconv.ParseFloat(query.Get("longitude"), 64)
	startDate, startErr := time.Parse(time.DateOnly, query.Get("start_date"))
	endDate, endErr := time.Parse(time.DateOnly, query.Get("end_date"))

	w.Header().Set("Content-Type", "application/json")
	if err := errors.Join(latErr, lngErr, startErr, endErr); err != nil {
		w.WriteHeader(http.StatusBadRequest)
		_ = json.NewEncoder(w).Encode(map[string]any{"error": true, "reason": err.Error()})
		return
	}

	columns := map[string][]any{}
	for _, reading := range computeReadings(weather.NewGridCell(lat, lng), weather.NewDay(startDate), weather.NewDay(endDate)) {
		for name, value := range map[string]any{
			"time":               reading.Time.Unix(),
			"temperature_2m":     reading.AirTempC,
			"wind_speed_10m":     reading.WindSpeedMs,
			"wind_direction_10m": reading.WindDirDeg,
			"pressure_msl":       reading.PressureHpa,
			"precipitation":      reading.PrecipMm,
			"cloud_cover":        reading.CloudCoverPercent,
			"weather_code":       reading.WeatherCode,
		} {
			columns[name] = append(columns[name], value)
		}
	}
	_ = json.NewEncoder(w).Encode(map[string]any{"hourly": columns})
}
