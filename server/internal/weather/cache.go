package weather

import (
	"context"
	"fmt"
	"time"

	lru "github.com/hashicorp/golang-lru/v2"
	"golang.org/x/sync/singleflight"
)

const (
	// maxCachedDayCount holds the history and forecast of about 2,600 cells in about 85 MB.
	maxCachedDayCount = 100_000
	// provisionalDayTTL applies while the source may still revise or complete a day.
	provisionalDayTTL = 30 * time.Minute
	finalDayTTL       = 30 * 24 * time.Hour

	// A source can be slow on its first request for an area. The lookup then fails, while the fetch
	// continues and fills the cache for the next one.
	lookupTimeout = 8 * time.Second
	fetchTimeout  = time.Minute
)

type cacheKey struct {
	cell GridCell
	day  Day
}

// cachedDay is immutable once it is in the cache.
type cachedDay struct {
	hours     [hoursPerDay]Measurements
	hasHour   [hoursPerDay]bool
	hourCount int
	// airTempSumC is the sum over the hours in hasHour.
	airTempSumC float64
	fetchedAt   time.Time
	expiresAt   time.Time
}

// dayCache is a bounded read-through cache over a Source, keyed by grid cell and date.
type dayCache struct {
	source  Source
	now     func() time.Time
	entries *lru.Cache[cacheKey, *cachedDay]
	fetches singleflight.Group
}

func newDayCache(source Source, now func() time.Time, capacity int) *dayCache {
	entries, err := lru.New[cacheKey, *cachedDay](capacity)
	if err != nil {
		panic(fmt.Sprintf("cache capacity must be positive, got %d", capacity))
	}
	return &dayCache{source: source, now: now, entries: entries}
}

// getDays returns one entry per date from firstDay through lastDay. It makes at most one request,
// for the shortest range that covers every missing or expired date.
func (c *dayCache) getDays(ctx context.Context, cell GridCell, firstDay, lastDay Day) ([]*cachedDay, error) {
	now := c.now()
	days := make([]*cachedDay, lastDay-firstDay+1)
	firstMissingDay, lastMissingDay := lastDay+1, firstDay-1
	for day := firstDay; day <= lastDay; day++ {
		if entry, ok := c.entries.Get(cacheKey{cell, day}); ok && now.Before(entry.expiresAt) {
			days[day-firstDay] = entry
			continue
		}
		firstMissingDay, lastMissingDay = min(firstMissingDay, day), day
	}
	if firstMissingDay > lastMissingDay {
		return days, nil
	}

	fetchKey := fmt.Sprint(cell, firstMissingDay, lastMissingDay)
	results := c.fetches.DoChan(fetchKey, func() (any, error) {
		// Other callers share this fetch, so it outlives the cancellation of the first.
		fetchCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), fetchTimeout)
		defer cancel()
		return c.fetchDays(fetchCtx, cell, firstMissingDay, lastMissingDay)
	})
	select {
	case <-ctx.Done():
		return nil, ctx.Err()
	case <-time.After(lookupTimeout):
		// The next lookup makes its own request, in case this one never ends.
		c.fetches.Forget(fetchKey)
		return nil, context.DeadlineExceeded
	case result := <-results:
		if result.Err != nil {
			return nil, result.Err
		}
		copy(days[firstMissingDay-firstDay:], result.Val.([]*cachedDay))
		return days, nil
	}
}

func (c *dayCache) fetchDays(ctx context.Context, cell GridCell, firstDay, lastDay Day) ([]*cachedDay, error) {
	readings, err := c.source.FetchReadings(ctx, cell, firstDay, lastDay)
	if err != nil {
		return nil, err
	}
	if len(readings) == 0 {
		return nil, ErrNoReadings
	}

	fetchedAt := c.now().UTC().Truncate(time.Second)
	days := make([]*cachedDay, lastDay-firstDay+1)
	for index := range days {
		days[index] = &cachedDay{fetchedAt: fetchedAt, expiresAt: fetchedAt.Add(provisionalDayTTL)}
	}
	for _, reading := range readings {
		if day := NewDay(reading.Time); day >= firstDay && day <= lastDay {
			days[day-firstDay].addReading(reading)
		}
	}
	yesterday := NewDay(fetchedAt) - 1
	for day := firstDay; day <= lastDay; day++ {
		entry := days[day-firstDay]
		if day < yesterday && entry.hourCount == hoursPerDay {
			entry.expiresAt = fetchedAt.Add(finalDayTTL)
		}
		c.entries.Add(cacheKey{cell, day}, entry)
	}
	return days, nil
}

func (d *cachedDay) addReading(reading Reading) {
	hour := reading.Time.UTC().Hour()
	d.hours[hour] = reading.Measurements
	d.hasHour[hour] = true
	d.hourCount++
	d.airTempSumC += float64(reading.AirTempC)
}
