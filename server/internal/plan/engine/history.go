package engine

import "laydown/server/internal/api"

const (
	minEvidenceCatchCount = 3
	// fullEvidenceCatchCount is the number of catches at which a lure's share counts in full.
	fullEvidenceCatchCount = 6
	maxHistoryBonus        = 0.35
)

// History counts the angler's bass on the plan's lake in the plan's season, by lure ID. Catches
// without a lure are counted under the empty ID.
type History map[string]int

// findEvidence returns nil if the lure has too few catches to weigh on the plan.
func (h History) findEvidence(lureID string) *api.CatchEvidence {
	if h[lureID] < minEvidenceCatchCount {
		return nil
	}
	evidence := api.CatchEvidence{LureCatchCount: h[lureID]}
	for _, catchCount := range h {
		evidence.TotalCatchCount += catchCount
	}
	return &evidence
}

// computeFactor returns the lure's score multiplier, from 1 to 1 + maxHistoryBonus.
func (h History) computeFactor(lureID string) float64 {
	evidence := h.findEvidence(lureID)
	if evidence == nil {
		return 1
	}
	catchCount := float64(evidence.LureCatchCount)
	share := catchCount / float64(evidence.TotalCatchCount)
	return 1 + maxHistoryBonus*share*min(1, catchCount/fullEvidenceCatchCount)
}
