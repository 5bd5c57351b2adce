package engine

import (
	"fmt"
	"strings"

	"laydown/server/internal/api"
	"laydown/server/internal/catalog"
)

// stageText holds a season's name, the adjective for its bass, and what they are doing.
type stageText struct{ name, adjective, behavior string }

var stageTexts = map[api.Season]stageText{
	api.SeasonWinter:    {"winter", "wintering", "saving energy close to deeper water"},
	api.SeasonPreSpawn:  {"pre-spawn", "staging", "feeding on their way to the spawning flats"},
	api.SeasonSpawn:     {"spawn", "spawning", "on or near their beds"},
	api.SeasonPostSpawn: {"post-spawn", "post-spawn", "leaving the beds and starting to feed again"},
	api.SeasonSummer:    {"summer", "summer", "using shade, depth or current to stay cool"},
	api.SeasonFall:      {"fall", "fall", "following baitfish to fatten up for winter"},
}

func getStageText(current conditions) stageText {
	if current.isSpawnInterrupted() {
		return stageText{"spawn", "chilled", "backing off the beds until it warms up"}
	}
	return stageTexts[current.stage.Season]
}

// describeConditions says where the fish are, how active they are and what the plan assumed.
func (p *planner) describeConditions(current conditions, calendar api.SeasonPeriod, best location) string {
	stage := getStageText(current)
	sentences := []string{
		fmt.Sprintf("Bass are %s, with the best odds in %s.", stage.behavior, p.units.formatDepth(best.depthFt)),
		describeActivity(current),
	}
	if current.stage.Season != calendar.Season && !current.isSpawnInterrupted() {
		sentences = append(sentences, fmt.Sprintf("The calendar says %s, but %s water says %s.",
			stageTexts[calendar.Season].name, p.units.formatTemp(current.waterTempC), stage.name))
	}
	if current.isClarityAssumed {
		sentences = append(sentences, fmt.Sprintf("This plan assumes %s water.", current.clarity))
	}
	return strings.Join(sentences, " ")
}

func describeActivity(current conditions) string {
	switch activity := estimateActivity(current); {
	case activity >= activeMinActivity:
		return "Expect them to roam and chase."
	case current.isPostFront():
		return "A front just came through, so expect them to hold tight."
	case activity <= inactiveMaxActivity:
		return "They won’t chase far, so take your time."
	default:
		return "They should eat a bait that comes close."
	}
}

// explainPrimary names the conditions that call for the lure's pace.
func (p *planner) explainPrimary(current conditions, lure *catalog.Lure) string {
	stage, waterTemp := getStageText(current), p.units.formatTemp(current.waterTempC)
	causes, effect := p.listFeedingCauses(current), "will move for a meal"
	switch {
	case lure.Pace == catalog.PaceSlow:
		causes, effect = listCautionCauses(current), "are slow to chase"
	case current.isPostFront():
		effect = "will still react to a bait that passes close"
	}
	if len(causes) == 0 {
		return fmt.Sprintf("In %s water, bass are %s.", waterTemp, stage.behavior)
	}
	return fmt.Sprintf("With %s, %s bass in %s water %s.", joinPhrases(causes), stage.adjective, waterTemp, effect)
}

func (p *planner) listFeedingCauses(current conditions) []string {
	if estimateActivity(current) <= inactiveMaxActivity {
		return nil
	}
	var causes []string
	switch {
	case current.isColdWater():
	case current.isRaining():
		causes = append(causes, "rain")
	case current.isCloudy():
		causes = append(causes, "cloud cover")
	}
	if current.isWindy() {
		causes = append(causes, p.units.formatWindSpeed(current.weather.WindSpeedMs)+" of wind")
	}
	if current.isPreFront() {
		causes = append(causes, "a front on the way")
	}
	return causes
}

func listCautionCauses(current conditions) []string {
	if estimateActivity(current) >= activeMinActivity {
		return nil
	}
	var causes []string
	if current.isPostFront() {
		causes = append(causes, "a front just past")
	}
	// Until the spawn, sun warms the shallows and helps the bite.
	if current.isSunny() && !current.isColdWater() && !current.isBeforeSpawn() {
		causes = append(causes, "a clear sky")
	}
	if current.isCalm() {
		causes = append(causes, "little wind")
	}
	return causes
}

func (p *planner) explainPivot(current conditions, primary, pivot pattern) string {
	waterTemp, spot := p.units.formatTemp(current.waterTempC), lowercaseFirst(pivot.location.spot.Title)
	switch contrast := findContrast(primary, pivot.lure, pivot.location); {
	case contrast == contrastSlower:
		return fmt.Sprintf("If bass won’t chase in %s water, slow down and pick apart the %s.", waterTemp, spot)
	case contrast == contrastFaster && pivot.lure.Pace == catalog.PaceFast:
		return fmt.Sprintf("If bass ignore a slow bait in %s water, make them react around the %s.", waterTemp, spot)
	case contrast == contrastFaster:
		return fmt.Sprintf("If bass ignore a slow bait in %s water, search the %s with a moving one.", waterTemp, spot)
	case contrast == contrastDeeper:
		return fmt.Sprintf("In %s water some bass stay deeper, around the %s.", waterTemp, spot)
	case current.isColdWater():
		return fmt.Sprintf("In %s water a few bass slide up to the %s in the warmest hours.", waterTemp, spot)
	default:
		return fmt.Sprintf("In %s water some bass move shallower to feed, around the %s.", waterTemp, spot)
	}
}

// describeSwitch says when to change to the pivot. A slow primary needs longer to prove itself.
func describeSwitch(current conditions, primary, pivot pattern) string {
	duration := "40 minutes"
	if primary.lure.Pace == catalog.PaceSlow {
		duration = "an hour"
	}
	return fmt.Sprintf("Switch after %s without a bite, or when %s.", duration, describeSwitchSignal(current, primary, pivot))
}

func describeSwitchSignal(current conditions, primary, pivot pattern) string {
	switch contrast := findContrast(primary, pivot.lure, pivot.location); {
	case pivot.lure.IsSurface():
		return "you see or hear bass feeding on top"
	case contrast == contrastSlower && current.isCloudy() && !current.isColdWater():
		return "the sun comes out"
	case contrast == contrastSlower && current.isWindy():
		return "the wind dies"
	case contrast == contrastSlower:
		return "bass follow or swipe without eating"
	case contrast == contrastFaster && !current.isWindy():
		return "the wind picks up"
	case contrast == contrastFaster:
		return "you find bait on the move"
	case contrast == contrastDeeper:
		return "you catch only small fish"
	case current.isColdWater():
		return "the water warms a degree or two"
	default:
		return "bait shows up near the bank"
	}
}

func joinPhrases(phrases []string) string {
	lastIndex := len(phrases) - 1
	if lastIndex == 0 {
		return phrases[0]
	}
	return strings.Join(phrases[:lastIndex], ", ") + " and " + phrases[lastIndex]
}

// lowercaseFirst requires text to start with an ASCII letter.
func lowercaseFirst(text string) string { return strings.ToLower(text[:1]) + text[1:] }
