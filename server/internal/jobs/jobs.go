// Package jobs registers, enqueues and runs River background jobs.
package jobs

import (
	"context"
	"fmt"
	"log/slog"
	"sync"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/riverqueue/river"
	"github.com/riverqueue/river/riverdriver/riverpgxv5"
	"github.com/robfig/cron/v3"
)

const (
	maxConcurrentJobs = 4
	jobTimeout        = 2 * time.Minute
	// rescueDelay is how long after its start a job of a killed process is run again.
	rescueDelay = 3 * time.Minute
)

// Registry collects the workers and schedules of all features.
type Registry struct {
	Workers      *river.Workers
	periodicJobs []*river.PeriodicJob
}

// NewRegistry returns an empty Registry.
func NewRegistry() *Registry {
	return &Registry{Workers: river.NewWorkers()}
}

// AddWorker makes work handle the jobs of type T. A failed job is retried, so work must be idempotent.
func AddWorker[T river.JobArgs](registry *Registry, work func(ctx context.Context, args T) error) {
	river.AddWorker(registry.Workers, river.WorkFunc(func(ctx context.Context, job *river.Job[T]) error {
		return work(ctx, job.Args)
	}))
}

// AddPeriodicJob runs work on one process at the times of cronExpression. It panics on an invalid expression.
func AddPeriodicJob[T river.JobArgs](registry *Registry, cronExpression string, work func(ctx context.Context) error) {
	schedule, err := cron.ParseStandard(cronExpression)
	if err != nil {
		panic(fmt.Errorf("parse cronExpression %q: %w", cronExpression, err))
	}
	AddWorker(registry, func(ctx context.Context, _ T) error { return work(ctx) })
	buildJob := func() (river.JobArgs, *river.InsertOpts) {
		var args T
		// The next scheduled run is the retry.
		return args, &river.InsertOpts{MaxAttempts: 1}
	}
	registry.periodicJobs = append(registry.periodicJobs, river.NewPeriodicJob(schedule, buildJob, nil))
}

// NewClient returns a River client that runs the registered jobs once started.
func (r *Registry) NewClient(pool *pgxpool.Pool, logger *slog.Logger) (*river.Client[pgx.Tx], error) {
	return river.NewClient(riverpgxv5.New(pool), &river.Config{
		// The default of 100 ms would limit a process to 10 × maxConcurrentJobs jobs a second.
		FetchCooldown:        10 * time.Millisecond,
		JobTimeout:           jobTimeout,
		RescueStuckJobsAfter: rescueDelay,
		Logger:               logger,
		PeriodicJobs:         r.periodicJobs,
		Queues:               map[string]river.QueueConfig{river.QueueDefault: {MaxWorkers: maxConcurrentJobs}},
		Workers:              r.Workers,
	})
}

// getInsertClient returns a client without a pool, which can only insert through a caller's transaction.
var getInsertClient = sync.OnceValues(func() (*river.Client[pgx.Tx], error) {
	return river.NewClient(riverpgxv5.New(nil), &river.Config{})
})

// EnqueueJob inserts a job that becomes available when tx commits.
func EnqueueJob(ctx context.Context, tx pgx.Tx, args river.JobArgs) error {
	client, err := getInsertClient()
	if err != nil {
		return fmt.Errorf("create River insert client: %w", err)
	}
	if _, err := client.InsertTx(ctx, tx, args, nil); err != nil {
		return fmt.Errorf("enqueue job %s: %w", args.Kind(), err)
	}
	return nil
}
