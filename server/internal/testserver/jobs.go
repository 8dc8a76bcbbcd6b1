package testserver

import (
	"testing"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/riverqueue/river"
	"github.com/riverqueue/river/riverdriver/riverpgxv5"
	"github.com/riverqueue/river/rivertype"
	"github.com/stretchr/testify/require"

	"homespawn/internal/jobs"
)

const (
	pollInterval = 10 * time.Millisecond
	waitTimeout  = 60 * time.Second
)

// RunJobs enqueues extraJobs, then works the queue, with the jobs that those enqueue, until none is due.
// It fails the test when a job fails.
func (s *Server) RunJobs(t testing.TB, extraJobs ...river.JobArgs) {
	t.Helper()
	require.Empty(t, s.AttemptJobs(t, extraJobs...), "errors of failed jobs")
}

// AttemptJobs is RunJobs for jobs that may fail. It attempts each job once, also those that failed
// in an earlier call, and returns the errors of the jobs that have not completed.
func (s *Server) AttemptJobs(t testing.TB, extraJobs ...river.JobArgs) []string {
	t.Helper()
	for _, args := range extraJobs {
		require.NoError(t, pgx.BeginFunc(t.Context(), s.Pool, func(tx pgx.Tx) error { return jobs.EnqueueJob(t.Context(), tx, args) }))
	}
	s.ExecuteSQL(t, "UPDATE river_job SET state = 'available', scheduled_at = now() WHERE state = 'retryable'")
	client, err := river.NewClient(riverpgxv5.New(s.Pool), &river.Config{
		FetchCooldown:     pollInterval,
		FetchPollInterval: pollInterval,
		Logger:            s.Dependencies.Logger,
		PollOnly:          true,
		Queues:            map[string]river.QueueConfig{river.QueueDefault: {MaxWorkers: 2}},
		RetryPolicy:       distantRetryPolicy{},
		TestOnly:          true,
		Workers:           s.application.Jobs.Workers,
	})
	require.NoError(t, err)
	require.NoError(t, client.Start(t.Context()))
	WaitUntil(t, func() bool {
		return QueryValue[int](t, s, "SELECT count(*) FROM river_job WHERE state IN ('available', 'running')") == 0
	})
	require.NoError(t, client.Stop(t.Context()))
	return QueryValue[[]string](t, s,
		"SELECT ARRAY(SELECT kind || ': ' || (errors[cardinality(errors)] ->> 'error') FROM river_job WHERE state IN ('retryable', 'discarded'))")
}

// WaitUntil polls isConditionMet and fails the test after waitTimeout.
func WaitUntil(t testing.TB, isConditionMet func() bool) {
	t.Helper()
	deadline := time.Now().Add(waitTimeout)
	for ticker := time.Tick(pollInterval); !isConditionMet(); <-ticker {
		require.True(t, time.Now().Before(deadline), "condition was not met within waitTimeout %s", waitTimeout)
	}
}

// distantRetryPolicy keeps a failed job out of the current AttemptJobs call.
type distantRetryPolicy struct{}

func (distantRetryPolicy) NextRetry(*rivertype.JobRow) time.Time {
	return time.Now().Add(time.Hour)
}
