// Command planeval runs the plan engine over a file of scenarios. It prints one JSON line per
// scenario on stdout and, if the scenarios are labeled, a score on stderr.
//
// Usage:
//
//	go run ./dev/planeval [-full] FILE
package main

import (
	"encoding/json"
	"flag"
	"fmt"
	"io"
	"os"

	"laydown/server/internal/api"
	"laydown/server/internal/catalog"
	"laydown/server/internal/plan/engine"
)

type result struct {
	ID            string     `json:"id"`
	Season        api.Season `json:"season"`
	PrimaryLureID string     `json:"primaryLureId"`
	PivotLureID   string     `json:"pivotLureId"`
	Plan          *api.Plan  `json:"plan,omitempty"`
}

func main() {
	includesPlan := flag.Bool("full", false, "include the whole plan in each line")
	flag.Parse()
	if flag.NArg() != 1 {
		fmt.Fprintln(os.Stderr, "usage: planeval [-full] FILE")
		os.Exit(2)
	}
	total, err := evaluateFile(flag.Arg(0), *includesPlan, os.Stdout)
	if err != nil {
		fmt.Fprintln(os.Stderr, "planeval:", err)
		os.Exit(1)
	}
	fmt.Fprintln(os.Stderr, total)
}

func evaluateFile(path string, includesPlan bool, output io.Writer) (*score, error) {
	data, err := catalog.Load()
	if err != nil {
		return nil, err
	}
	scenarios, err := readScenarios(path)
	if err != nil {
		return nil, err
	}
	total := &score{}
	encoder := json.NewEncoder(output)
	for _, scenario := range scenarios {
		input, err := scenario.buildInput()
		if err != nil {
			return nil, fmt.Errorf("scenario %q: %w", scenario.ID, err)
		}
		plan := engine.BuildPlan(data, input)
		line := result{ID: scenario.ID, Season: plan.Season, PrimaryLureID: plan.Primary.LureID, PivotLureID: plan.Pivot.LureID}
		if includesPlan {
			line.Plan = &plan
		}
		if err := encoder.Encode(line); err != nil {
			return nil, fmt.Errorf("write the result of scenario %q: %w", scenario.ID, err)
		}
		total.addResult(scenario.labels, line)
	}
	return total, nil
}
