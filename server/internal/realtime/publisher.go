package realtime

import (
	"context"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"homespawn/internal/batch"
	"homespawn/internal/database"
)

// Publisher sends the events of frequent writes after their commits. A NOTIFY inside the transaction would
// hold PostgreSQL's global notification lock during the WAL flush, so that only one could commit at a time.
type Publisher struct {
	pool   *pgxpool.Pool
	sender *batch.Executor[Event, struct{}]
}

type deferredEventsContextKey struct{}

// NewPublisher returns a Publisher that uses pool.
func NewPublisher(pool *pgxpool.Pool) *Publisher {
	sender := batch.NewExecutor(func(ctx context.Context, events []Event) (struct{}, error) {
		return struct{}{}, publishEvents(ctx, pool, events)
	})
	return &Publisher{pool: pool, sender: sender}
}

// RunPublishingTransaction is database.RunIdempotentTransaction, with publisher sending the events that write publishes with its ctx.
func RunPublishingTransaction[T any](ctx context.Context, publisher *Publisher, write func(ctx context.Context, tx pgx.Tx) (T, error)) (T, error) {
	var events []Event
	result, err := database.RunIdempotentTransaction(ctx, publisher.pool, func(tx pgx.Tx) (T, error) {
		return write(context.WithValue(ctx, deferredEventsContextKey{}, &events), tx)
	})
	if err != nil || len(events) == 0 {
		return result, err
	}
	_, err = publisher.sender.Submit(ctx, events...)
	return result, err
}
