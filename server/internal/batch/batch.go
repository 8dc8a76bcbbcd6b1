// Package batch lets concurrent requests share one database statement.
package batch

import (
	"context"
	"sync"
	"time"
)

const executionTimeout = 10 * time.Second

// Executor runs one batch of inputs at a time. The inputs that arrive meanwhile form the next batch,
// so a lone call never waits, and no call gets a result that was read before the call began.
type Executor[Input, Output any] struct {
	execute func(ctx context.Context, inputs []Input) (Output, error)
	// executionMutex is held during execute. openBatchMutex guards openBatch and its inputs.
	executionMutex sync.Mutex
	openBatchMutex sync.Mutex
	openBatch      *batch[Input, Output]
}

type batch[Input, Output any] struct {
	inputs      []Input
	executeOnce sync.Once
	output      Output
	err         error
}

// NewExecutor returns an Executor that passes each batch to execute. An error of execute fails every call of that batch.
func NewExecutor[Input, Output any](execute func(ctx context.Context, inputs []Input) (Output, error)) *Executor[Input, Output] {
	return &Executor[Input, Output]{execute: execute, openBatch: &batch[Input, Output]{}}
}

// Submit adds inputs to the next batch, and returns the output of that whole batch. Callers must not modify it.
func (e *Executor[Input, Output]) Submit(ctx context.Context, inputs ...Input) (Output, error) {
	e.openBatchMutex.Lock()
	b := e.openBatch
	b.inputs = append(b.inputs, inputs...)
	e.openBatchMutex.Unlock()

	b.executeOnce.Do(func() { e.executeBatch(ctx, b) })
	return b.output, b.err
}

func (e *Executor[Input, Output]) executeBatch(ctx context.Context, b *batch[Input, Output]) {
	e.executionMutex.Lock()
	defer e.executionMutex.Unlock()

	e.openBatchMutex.Lock()
	e.openBatch = &batch[Input, Output]{}
	e.openBatchMutex.Unlock()

	// The batch also serves other requests, so it outlives the cancellation of this one.
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), executionTimeout)
	defer cancel()
	b.output, b.err = e.execute(ctx, b.inputs)
}
