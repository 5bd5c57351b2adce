package weather

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/riverqueue/river"

	"laydown/server/internal/api"
	"laydown/server/internal/database"
)

const (
	// Older catches have their own queue, so an import never delays a new catch.
	recentQueue       = "weather"
	historyQueue      = "weather_history"
	maxRecentCatchAge = 7 * hoursPerDay * time.Hour

	// A push with this many older catches is one batch of an import. Its lookups start after
	// importDelay, so they do not compete with the remaining batches for the user's lock.
	minImportCatchCount = 100
	importDelay         = 10 * time.Second

	// maxAttemptCount spans about 13 days of quadratic backoff.
	maxAttemptCount = 150
)

// attachArgs holds no position, because job arguments stay in river's table.
type attachArgs struct {
	UserID   uuid.UUID   `json:"userId"`
	CatchIDs []uuid.UUID `json:"catchIds"`
}

func (attachArgs) Kind() string { return "attach_weather" }

// ConfigureJobs adds the worker that attaches weather to catches, and its queues.
func ConfigureJobs(config *river.Config, pool *pgxpool.Pool, provider Provider) {
	river.AddWorker(config.Workers, &attachWorker{pool: pool, provider: provider})
	config.Queues[recentQueue] = river.QueueConfig{MaxWorkers: 8}
	config.Queues[historyQueue] = river.QueueConfig{MaxWorkers: 2}
}

// Queue schedules weather lookups for catches.
type Queue struct {
	jobs *river.Client[pgx.Tx]
}

// NewQueue returns a Queue.
func NewQueue(jobs *river.Client[pgx.Tx]) *Queue {
	return &Queue{jobs: jobs}
}

// EnqueueLookups inserts at most two jobs in tx, however many catches there are.
func (q *Queue) EnqueueLookups(ctx context.Context, tx *database.UserTx, catches []*api.Catch) error {
	for _, job := range buildLookupJobs(tx.UserID, catches, time.Now()) {
		if _, err := q.jobs.InsertTx(ctx, tx.Tx, job.Args, job.InsertOpts); err != nil {
			return fmt.Errorf("enqueue weather lookups: %w", err)
		}
	}
	return nil
}

func buildLookupJobs(userID uuid.UUID, catches []*api.Catch, now time.Time) []river.InsertManyParams {
	idsByQueue := map[string][]uuid.UUID{}
	for _, catch := range catches {
		queue := recentQueue
		if now.Sub(catch.CaughtAt) > maxRecentCatchAge {
			queue = historyQueue
		}
		idsByQueue[queue] = append(idsByQueue[queue], catch.ID)
	}

	var jobs []river.InsertManyParams
	for queue, catchIDs := range idsByQueue {
		options := &river.InsertOpts{Queue: queue, MaxAttempts: maxAttemptCount}
		if queue == historyQueue && len(catchIDs) >= minImportCatchCount {
			options.ScheduledAt = now.Add(importDelay)
			options.Priority = river.PriorityDefault + 1
		}
		jobs = append(jobs, river.InsertManyParams{Args: attachArgs{UserID: userID, CatchIDs: catchIDs}, InsertOpts: options})
	}
	return jobs
}
