package metric_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"laydown/server/internal/metric"
)

func TestConvertTackle(t *testing.T) {
	expectedByText := map[string]string{
		"1/2 oz":                   "14 g",
		"3/8 oz":                   "10.5 g",
		"3/4 oz":                   "21 g",
		"1 1/2 oz":                 "43 g",
		"3.8 in on 1/4 oz":         "9.5 cm on 7 g",
		"7 ft, medium":             "2.13 m, medium",
		"6 ft 10 in, medium-light": "2.08 m, medium-light",
		"10 lb braid, 8 lb leader": "4.5 kg braid, 3.5 kg leader",
	}
	for text, expected := range expectedByText {
		assert.Equal(t, expected, metric.ConvertTackle(text))
	}
}
