package weather

import (
	"errors"
	"fmt"
	"net/url"
)

// Config holds the base URLs of an Open-Meteo instance.
type Config struct {
	ForecastURL string `env:"WEATHER_FORECAST_URL,notEmpty"`
	ArchiveURL  string `env:"WEATHER_ARCHIVE_URL,notEmpty"`
}

// NewSource validates config and returns its client. It makes no request.
func NewSource(config Config) (Source, error) {
	err := errors.Join(
		validateBaseURL("WEATHER_FORECAST_URL", config.ForecastURL),
		validateBaseURL("WEATHER_ARCHIVE_URL", config.ArchiveURL),
	)
	if err != nil {
		return nil, err
	}
	return NewOpenMeteoClient(config.ForecastURL, config.ArchiveURL), nil
}

func validateBaseURL(variableName, baseURL string) error {
	parsed, err := url.Parse(baseURL)
	if err != nil || parsed.Host == "" || (parsed.Scheme != "http" && parsed.Scheme != "https") {
		return fmt.Errorf("%s must be an http or https URL, got %q", variableName, baseURL)
	}
	return nil
}
