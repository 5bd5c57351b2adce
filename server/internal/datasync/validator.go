package datasync

import (
	"fmt"
	"regexp"
	"strings"
	"sync"
	"time"
	_ "time/tzdata" // Validation must not depend on the host's zoneinfo files.
	"unicode/utf8"

	"github.com/google/uuid"
)

const (
	minYear = 1900
	maxYear = 9998
)

var (
	// time.LoadLocation alone also accepts file paths such as America//Chicago.
	timeZonePattern = regexp.MustCompile(`^[A-Z][\w+-]*(/[\w+-]+)*$`)
	// validTimeZones caches the names that loaded, since each load reads and parses a file.
	validTimeZones sync.Map
)

// validator checks the fields of one change. A check that takes a pointer passes on nil.
type validator struct {
	firstError error
}

func (v *validator) addError(format string, args ...any) {
	if v.firstError == nil {
		v.firstError = fmt.Errorf(format, args...)
	}
}

func getRequired[T any](v *validator, field string, value *T) T {
	if value == nil {
		v.addError("%s is required", field)
		var zero T
		return zero
	}
	return *value
}

type enum interface {
	~string
	Valid() bool
}

func checkEnum[T enum](v *validator, field string, value *T) {
	if value != nil && !(*value).Valid() {
		v.addError("%s must be one of its enum values, got %q", field, *value)
	}
}

func (v *validator) checkID(field string, id uuid.UUID) {
	if id == uuid.Nil {
		v.addError("%s is required", field)
	}
}

func (v *validator) parseLakeID(field, text string) uuid.UUID {
	lakeID, err := uuid.Parse(text)
	if err != nil {
		v.addError("%s must be empty or a UUID, got %q", field, text)
	}
	return lakeID
}

func (v *validator) checkRange(field string, value *float64, minimum, maximum float64) {
	if value != nil && (*value < minimum || *value > maximum) {
		v.addError("%s must be between %g and %g, got %g", field, minimum, maximum, *value)
	}
}

func (v *validator) getLatitude(field string, value *float64) float64 {
	v.checkRange(field, value, -90, 90)
	return getRequired(v, field, value)
}

func (v *validator) getLongitude(field string, value *float64) float64 {
	v.checkRange(field, value, -180, 180)
	return getRequired(v, field, value)
}

func (v *validator) checkText(field string, value *string, maxLength int) {
	if value == nil {
		return
	}
	if length := utf8.RuneCountInString(*value); length > maxLength {
		v.addError("%s must be at most %d characters, got %d", field, maxLength, length)
	}
	// PostgreSQL cannot store NUL in text.
	if strings.ContainsRune(*value, 0) {
		v.addError("%s must not contain a NUL character", field)
	}
}

func (v *validator) checkRequiredText(field, value string, maxLength int) {
	if strings.TrimSpace(value) == "" {
		v.addError("%s must not be blank", field)
	}
	v.checkText(field, &value, maxLength)
}

// normalizeInstant converts to UTC milliseconds, the precision at which devices compare versions.
func (v *validator) normalizeInstant(field string, instant *time.Time) {
	if instant == nil {
		return
	}
	if instant.IsZero() {
		v.addError("%s is required", field)
	}
	*instant = instant.UTC().Truncate(time.Millisecond)
	if year := instant.Year(); year < minYear || year > maxYear {
		v.addError("%s must have a year between %d and %d, got %d", field, minYear, maxYear, year)
	}
}

func (v *validator) checkTimeZone(field, name string) {
	if _, isCached := validTimeZones.Load(name); isCached {
		return
	}
	if timeZonePattern.MatchString(name) && name != "Local" {
		if _, err := time.LoadLocation(name); err == nil {
			validTimeZones.Store(name, true)
			return
		}
	}
	v.addError("%s must be an IANA time zone name, got %q", field, name)
}
