// Package catalog loads the embedded fishing data (lures, colors, spots and the season table) and
// serves GET /catalog.
package catalog

import (
	"embed"
	"errors"
	"fmt"
	"io/fs"

	"sigs.k8s.io/yaml"

	"laydown/server/internal/api"
)

//go:embed data
var embeddedFiles embed.FS

// Catalog is the validated fishing data. It is read-only after Load.
type Catalog struct {
	// Lures is ordered by ID.
	Lures []*Lure
	Spots []*Spot

	palettes map[string]api.LurePalette
	seasons  map[api.Region][]api.SeasonPeriod
}

// Load parses and validates the embedded data files.
func Load() (*Catalog, error) {
	return loadFiles(embeddedFiles)
}

func loadFiles(files fs.FS) (*Catalog, error) {
	var catalog Catalog
	var table seasonTable
	err := errors.Join(
		decodeFile(files, "data/colors.yaml", &catalog.palettes),
		decodeFile(files, "data/spots.yaml", &catalog.Spots),
		decodeFile(files, "data/seasons.yaml", &table),
	)
	if err != nil {
		return nil, err
	}
	if err := validateSpots(catalog.Spots); err != nil {
		return nil, fmt.Errorf("validate data/spots.yaml: %w", err)
	}
	if catalog.seasons, err = buildSeasonPeriods(table); err != nil {
		return nil, fmt.Errorf("validate data/seasons.yaml: %w", err)
	}
	if catalog.Lures, err = loadLures(files, catalog.palettes); err != nil {
		return nil, err
	}
	return &catalog, nil
}

func loadLures(files fs.FS, palettes map[string]api.LurePalette) ([]*Lure, error) {
	paths, err := fs.Glob(files, "data/lures/*.yaml")
	if err != nil {
		return nil, fmt.Errorf("list lure files: %w", err)
	}
	lures := make([]*Lure, 0, len(paths))
	for _, path := range paths {
		var lure Lure
		if err := decodeFile(files, path, &lure); err != nil {
			return nil, err
		}
		if err := validateLure(&lure, palettes); err != nil {
			return nil, fmt.Errorf("validate %s: %w", path, err)
		}
		lures = append(lures, &lure)
	}
	if err := validateUniqueness(lures); err != nil {
		return nil, fmt.Errorf("validate data/lures: %w", err)
	}
	return lures, nil
}

func decodeFile(files fs.FS, path string, destination any) error {
	content, err := fs.ReadFile(files, path)
	if err != nil {
		return fmt.Errorf("read %s: %w", path, err)
	}
	if err := yaml.UnmarshalStrict(content, destination); err != nil {
		return fmt.Errorf("decode %s: %w", path, err)
	}
	return nil
}
