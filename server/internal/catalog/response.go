package catalog

import (
	"slices"

	"laydown/server/internal/api"
	"laydown/server/internal/metric"
)

// colorUse is one cell of a lure's color table.
type colorUse struct {
	name       string
	clarity    api.Clarity
	lightLevel api.LightLevel
}

func listColorUses(choices map[api.Clarity]ColorChoice) []colorUse {
	var uses []colorUse
	for _, clarity := range Clarities {
		choice := choices[clarity]
		uses = append(uses,
			colorUse{choice.Bright, clarity, api.LightLevelBright},
			colorUse{choice.Low, clarity, api.LightLevelLow},
		)
		if choice.PreSpawn != "" {
			uses = append(uses,
				colorUse{choice.PreSpawn, clarity, api.LightLevelBright},
				colorUse{choice.PreSpawn, clarity, api.LightLevelLow},
			)
		}
	}
	return uses
}

// buildResponse returns the part of the catalog that the app reads.
func (c *Catalog) buildResponse() api.Catalog {
	response := api.Catalog{Seasons: map[string][]api.SeasonPeriod{}}
	for region, periods := range c.seasons {
		response.Seasons[string(region)] = periods
	}
	for _, lure := range c.Lures {
		response.Lures = append(response.Lures, c.buildLureResponse(lure))
	}
	return response
}

func (c *Catalog) buildLureResponse(lure *Lure) api.Lure {
	response := api.Lure{
		ID:         lure.ID,
		Name:       lure.Name,
		Category:   lure.Category,
		Summary:    lure.Summary,
		Aliases:    lure.Aliases,
		MinDepthFt: lure.DepthFt.Min,
		MaxDepthFt: lure.DepthFt.Max,
		Colors:     c.buildColors(lure),
		Trailers:   []string{},
		Gear:       lure.Gear.Gear,
	}
	if lure.Trailers != (Trailers{}) {
		response.Trailers = appendUnique([]string{lure.Trailers.WarmWater}, lure.Trailers.ColdWater)
	}
	response.MetricTackle = buildMetricTackle(response.Trailers, response.Gear)
	for _, technique := range lure.Techniques {
		response.Techniques = append(response.Techniques, technique.Name)
	}
	for _, retrieve := range lure.Retrieves {
		response.Retrieves = append(response.Retrieves, retrieve.Retrieve)
	}
	return response
}

func buildMetricTackle(trailers []string, gear api.Gear) *api.MetricTackle {
	metricTrailers := make([]string, len(trailers))
	for i, trailer := range trailers {
		metricTrailers[i] = metric.ConvertTackle(trailer)
	}
	return &api.MetricTackle{
		Trailers: metricTrailers,
		Gear:     api.Gear{Rod: metric.ConvertTackle(gear.Rod), Reel: gear.Reel, Line: metric.ConvertTackle(gear.Line)},
	}
}

// buildColors groups a lure's color table by color name.
func (c *Catalog) buildColors(lure *Lure) []api.LureColor {
	colors := []api.LureColor{{Name: lure.SignatureColor, Palette: c.palettes[lure.SignatureColor]}}
	for _, use := range listColorUses(lure.Colors) {
		index := slices.IndexFunc(colors, func(color api.LureColor) bool { return color.Name == use.name })
		if index < 0 {
			index = len(colors)
			colors = append(colors, api.LureColor{Name: use.name, Palette: c.palettes[use.name]})
		}
		color := &colors[index]
		color.Clarities = appendUnique(color.Clarities, use.clarity)
		color.LightLevels = appendUnique(color.LightLevels, use.lightLevel)
	}
	return colors
}

func appendUnique[T comparable](values []T, value T) []T {
	if slices.Contains(values, value) {
		return values
	}
	return append(values, value)
}
