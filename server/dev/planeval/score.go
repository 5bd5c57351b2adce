package main

import (
	"fmt"
	"slices"

	"laydown/server/internal/api"
)

// labels are a scenario's expected answers. Each list is optional, and a lure in neither is neutral.
type labels struct {
	AcceptableSeasons  []api.Season `json:"acceptableSeasons"`
	RecommendedLureIDs []string     `json:"recommendedLureIds"`
	RejectedLureIDs    []string     `json:"rejectedLureIds"`
}

// ratio counts the matches among the scenarios that have a label.
type ratio struct {
	matchCount, labeledCount int
}

func (r *ratio) addOutcome(isMatch bool) {
	r.labeledCount++
	if isMatch {
		r.matchCount++
	}
}

func (r *ratio) String() string {
	if r.labeledCount == 0 {
		return "no labels"
	}
	return fmt.Sprintf("%d of %d (%d%%)", r.matchCount, r.labeledCount, 100*r.matchCount/r.labeledCount)
}

type score struct {
	recommendedPrimaries, rejectedLures, acceptableSeasons ratio
}

func (s *score) addResult(expected labels, actual result) {
	if ids := expected.RecommendedLureIDs; len(ids) > 0 {
		s.recommendedPrimaries.addOutcome(slices.Contains(ids, actual.PrimaryLureID))
	}
	if ids := expected.RejectedLureIDs; len(ids) > 0 {
		s.rejectedLures.addOutcome(slices.Contains(ids, actual.PrimaryLureID) || slices.Contains(ids, actual.PivotLureID))
	}
	if seasons := expected.AcceptableSeasons; len(seasons) > 0 {
		s.acceptableSeasons.addOutcome(slices.Contains(seasons, actual.Season))
	}
}

func (s *score) String() string {
	return fmt.Sprintf("recommended primary: %s\nrejected primary or pivot: %s\nacceptable season: %s",
		&s.recommendedPrimaries, &s.rejectedLures, &s.acceptableSeasons)
}
