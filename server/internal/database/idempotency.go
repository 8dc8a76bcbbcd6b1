package database

import (
	"context"
	"crypto/sha256"
	"encoding/json"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"homespawn/internal/apierror"
	"homespawn/internal/database/databasedb"
	"homespawn/internal/jobs"
)

var errIdempotencyKeyReused = apierror.NewRuleViolation("idempotency_key_reused", "This was already sent with different content")

// IdempotencyKey identifies one write of one user across retries.
type IdempotencyKey struct {
	UserID      uuid.UUID
	OperationID string
	Key         string
	RequestHash []byte
}

type idempotencyContextKey struct{}

// WithIdempotencyKey returns a copy of ctx that carries key for RunIdempotentTransaction.
func WithIdempotencyKey(ctx context.Context, key IdempotencyKey) context.Context {
	return context.WithValue(ctx, idempotencyContextKey{}, key)
}

// WithRequestContent makes content the hashed request of the idempotency key of ctx, for a streamed body.
func WithRequestContent(ctx context.Context, content []byte) context.Context {
	key, hasKey := ctx.Value(idempotencyContextKey{}).(IdempotencyKey)
	if !hasKey {
		return ctx
	}
	hash := sha256.Sum256(content)
	key.RequestHash = hash[:]
	return WithIdempotencyKey(ctx, key)
}

// RunIdempotentTransaction runs write in a transaction. When ctx carries an idempotency key, the result is
// stored as JSON in that transaction, and a retry returns the stored result without calling write.
func RunIdempotentTransaction[T any](ctx context.Context, pool *pgxpool.Pool, write func(tx pgx.Tx) (T, error)) (T, error) {
	key, hasKey := ctx.Value(idempotencyContextKey{}).(IdempotencyKey)
	if !hasKey {
		return RunTransaction(ctx, pool, write)
	}
	return RunTransaction(ctx, pool, func(tx pgx.Tx) (result T, err error) {
		queries := databasedb.New(tx)
		// A concurrent retry blocks on this insert until the first transaction ends.
		insertedCount, err := queries.CreateIdempotencyKey(ctx, databasedb.CreateIdempotencyKeyParams(key))
		if err != nil {
			return result, fmt.Errorf("create idempotency key for %s: %w", key.OperationID, err)
		}
		if insertedCount == 0 {
			return loadResult[T](ctx, queries, key)
		}
		if result, err = write(tx); err != nil {
			return result, err
		}
		return result, storeResult(ctx, queries, key, result)
	})
}

// RunTransaction runs write in a transaction, commits unless it fails, and returns its result.
// write must use tx only: taking a second connection from pool can deadlock it.
func RunTransaction[T any](ctx context.Context, pool *pgxpool.Pool, write func(tx pgx.Tx) (T, error)) (T, error) {
	var result T
	err := pgx.BeginFunc(ctx, pool, func(tx pgx.Tx) (err error) {
		result, err = write(tx)
		return err
	})
	return result, err
}

func loadResult[T any](ctx context.Context, queries *databasedb.Queries, key IdempotencyKey) (result T, err error) {
	encoded, err := queries.GetIdempotencyResult(ctx, databasedb.GetIdempotencyResultParams(key))
	if err != nil {
		return result, ReplaceNoRows(err, errIdempotencyKeyReused)
	}
	err = json.Unmarshal(encoded, &result)
	return result, err
}

func storeResult(ctx context.Context, queries *databasedb.Queries, key IdempotencyKey, result any) error {
	encoded, err := json.Marshal(result)
	if err != nil {
		return fmt.Errorf("encode result of %s: %w", key.OperationID, err)
	}
	return queries.SetIdempotencyResult(ctx, databasedb.SetIdempotencyResultParams{
		UserID: key.UserID, OperationID: key.OperationID, Key: key.Key, Result: encoded,
	})
}

type deleteExpiredKeysArgs struct{}

func (deleteExpiredKeysArgs) Kind() string { return "delete_expired_idempotency_keys" }

// RegisterJobs schedules the removal of expired idempotency keys.
func RegisterJobs(registry *jobs.Registry, pool *pgxpool.Pool) {
	jobs.AddPeriodicJob[deleteExpiredKeysArgs](registry, "10 * * * *", databasedb.New(pool).DeleteExpiredIdempotencyKeys)
}
