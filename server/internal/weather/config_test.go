package weather

import (
	"testing"

	"github.com/stretchr/testify/require"
)

func TestNewSourceNamesURLWithoutScheme(t *testing.T) {
	_, err := NewSource(Config{ForecastURL: "http://localhost:8080", ArchiveURL: "localhost:8080"})

	require.EqualError(t, err, `WEATHER_ARCHIVE_URL must be an http or https URL, got "localhost:8080"`)
}
