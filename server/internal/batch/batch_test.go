package batch_test

import (
	"context"
	"slices"
	"sync"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"homespawn/internal/batch"
)

func runConcurrently(run func(index int)) {
	var group sync.WaitGroup
	for index := range 500 {
		group.Go(func() { run(index) })
	}
	group.Wait()
}

func TestEachCallGetsTheOutputOfItsOwnBatch(t *testing.T) {
	t.Parallel()
	executor := batch.NewExecutor(func(_ context.Context, inputs []int) ([]int, error) { return slices.Clone(inputs), nil })

	runConcurrently(func(index int) {
		output, _ := executor.Submit(t.Context(), index)
		assert.Contains(t, output, index)
	})
}

func TestCallSeesAChangeThatPrecededIt(t *testing.T) {
	t.Parallel()
	var version atomic.Int64
	executor := batch.NewExecutor(func(context.Context, []int) (int64, error) { return version.Load(), nil })

	runConcurrently(func(index int) {
		writtenVersion := version.Add(1)
		readVersion, _ := executor.Submit(t.Context(), index)
		assert.GreaterOrEqual(t, readVersion, writtenVersion)
	})
}

func TestCancelledCallDoesNotCancelItsBatch(t *testing.T) {
	t.Parallel()
	executor := batch.NewExecutor(func(ctx context.Context, _ []int) (any, error) { return nil, ctx.Err() })
	ctx, cancel := context.WithCancel(t.Context())
	cancel()

	_, err := executor.Submit(ctx, 1)

	require.NoError(t, err)
}
