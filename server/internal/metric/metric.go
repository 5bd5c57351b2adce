// Package metric converts the catalog's imperial measures, for plans and for the lure library.
package metric

import (
	"fmt"
	"math"
	"math/big"
	"regexp"
	"strings"
)

const (
	metersPerFoot      = 0.3048
	centimetersPerInch = 2.54
	gramsPerOunce      = 28.35
	kilogramsPerPound  = 0.4536

	minWholeTackleMeasure = 15
)

var (
	rodLengthPattern = regexp.MustCompile(`(\d+) ft(?: (\d+) in)?`)
	measurePattern   = regexp.MustCompile(`((?:\d+ )?\d[\d./]*) (oz|in|lb)\b`)
)

// ConvertDepth returns depthFt in meters, rounded to the nearest half.
func ConvertDepth(depthFt float64) float64 { return roundToHalf(depthFt * metersPerFoot) }

// ConvertTackle converts the imperial measures in a size, trailer, rod or line.
func ConvertTackle(text string) string {
	text = rodLengthPattern.ReplaceAllStringFunc(text, convertRodLength)
	return measurePattern.ReplaceAllStringFunc(text, convertMeasure)
}

func convertRodLength(text string) string {
	groups := rodLengthPattern.FindStringSubmatch(text)
	return fmt.Sprintf("%.2f m", parseQuantity(groups[1])*metersPerFoot+parseQuantity(groups[2])*centimetersPerInch/100)
}

func convertMeasure(text string) string {
	groups := measurePattern.FindStringSubmatch(text)
	switch quantity := parseQuantity(groups[1]); groups[2] {
	case "oz":
		return fmt.Sprintf("%g g", roundTackleMeasure(quantity*gramsPerOunce))
	case "in":
		return fmt.Sprintf("%g cm", roundTackleMeasure(quantity*centimetersPerInch))
	default:
		return fmt.Sprintf("%g kg", roundTackleMeasure(quantity*kilogramsPerPound))
	}
}

// parseQuantity sums the decimals and fractions in text, such as "1 1/2". Empty text is 0.
func parseQuantity(text string) float64 {
	sum := 0.0
	for term := range strings.FieldsSeq(text) {
		if fraction, ok := new(big.Rat).SetString(term); ok {
			value, _ := fraction.Float64()
			sum += value
		}
	}
	return sum
}

// roundTackleMeasure keeps halves only in small values, as tackle labels do: 10.5 g, but 21 g.
func roundTackleMeasure(value float64) float64 {
	if value >= minWholeTackleMeasure {
		return math.Round(value)
	}
	return roundToHalf(value)
}

func roundToHalf(value float64) float64 { return math.Round(value*2) / 2 }
