package jobs

import (
	"context"
	"fmt"

	"github.com/jackc/pgx/v5"
	"github.com/riverqueue/river"

	"homespawn/internal/slice"
)

// EnqueueJobBatch is EnqueueJob for each element of batch, in one statement.
func EnqueueJobBatch[T river.JobArgs](ctx context.Context, tx pgx.Tx, batch []T) error {
	if len(batch) == 0 {
		return nil
	}
	client, err := getInsertClient()
	if err != nil {
		return fmt.Errorf("create River insert client: %w", err)
	}
	params := slice.Map(batch, func(args T) river.InsertManyParams { return river.InsertManyParams{Args: args} })
	if _, err := client.InsertManyTx(ctx, tx, params); err != nil {
		return fmt.Errorf("enqueue %d jobs of kind %s: %w", len(batch), batch[0].Kind(), err)
	}
	return nil
}
