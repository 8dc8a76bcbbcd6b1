package realtime

import (
	"context"
	"sync"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"homespawn/internal/database"
)

const publishTimeout = 10 * time.Second

// Publisher sends the events of frequent writes after their commits. A NOTIFY inside the transaction would
// hold PostgreSQL's global notification lock during the WAL flush, so that only one could commit at a time.
// Events that arrive while a statement is in progress share the next one.
type Publisher struct {
	pool *pgxpool.Pool
	// sendMutex is held during a statement. batchMutex guards openBatch.
	sendMutex  sync.Mutex
	batchMutex sync.Mutex
	openBatch  *eventBatch
}

type eventBatch struct {
	events   []Event
	sendOnce sync.Once
	err      error
}

type deferredEventsContextKey struct{}

// NewPublisher returns a Publisher that uses pool.
func NewPublisher(pool *pgxpool.Pool) *Publisher {
	return &Publisher{pool: pool, openBatch: &eventBatch{}}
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
	batch := publisher.addToOpenBatch(events)
	batch.sendOnce.Do(func() { batch.err = publisher.sendOpenBatch(ctx) })
	return result, batch.err
}

func (p *Publisher) addToOpenBatch(events []Event) *eventBatch {
	p.batchMutex.Lock()
	defer p.batchMutex.Unlock()
	p.openBatch.events = append(p.openBatch.events, events...)
	return p.openBatch
}

func (p *Publisher) sendOpenBatch(ctx context.Context) error {
	p.sendMutex.Lock()
	defer p.sendMutex.Unlock()

	p.batchMutex.Lock()
	events := p.openBatch.events
	p.openBatch = &eventBatch{}
	p.batchMutex.Unlock()

	// The batch also has the events of other requests, so it outlives the cancellation of this one.
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), publishTimeout)
	defer cancel()
	return publishEvents(ctx, p.pool, events)
}
