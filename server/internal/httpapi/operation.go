package httpapi

import (
	"context"
	"crypto/sha256"
	"encoding/json"
	"fmt"
	"net/http"

	"homespawn/internal/apierror"
	"homespawn/internal/database"
	"homespawn/internal/viewer"
)

const maxIdempotencyKeyLength = 200

var errIdempotencyKeyTooLong = apierror.NewRuleViolation("invalid_request",
	fmt.Sprintf("Idempotency-Key must be at most %d characters", maxIdempotencyKeyLength))

// OperationFunc is the signature of an operation in a generated strict server.
type OperationFunc = func(ctx context.Context, w http.ResponseWriter, r *http.Request, request any) (any, error)

// OperationMiddlewares run on the decoded request of every generated operation. The last one runs first.
var OperationMiddlewares = []func(next OperationFunc, operationID string) OperationFunc{
	addIdempotencyKey,
	validateRequest,
	addRequest,
}

type requestContextKey struct{}

func addRequest(next OperationFunc, _ string) OperationFunc {
	return func(ctx context.Context, w http.ResponseWriter, r *http.Request, request any) (any, error) {
		return next(context.WithValue(ctx, requestContextKey{}, r), w, r, request)
	}
}

// GetRequest returns the HTTP request of an operation, for the library calls that need it.
func GetRequest(ctx context.Context) *http.Request {
	return ctx.Value(requestContextKey{}).(*http.Request)
}

func validateRequest(next OperationFunc, _ string) OperationFunc {
	return func(ctx context.Context, w http.ResponseWriter, r *http.Request, request any) (any, error) {
		if err := ValidateStruct(request); err != nil {
			return nil, err
		}
		return next(ctx, w, r, request)
	}
}

// addIdempotencyKey passes the Idempotency-Key header to database.RunIdempotentTransaction.
func addIdempotencyKey(next OperationFunc, operationID string) OperationFunc {
	return func(ctx context.Context, w http.ResponseWriter, r *http.Request, request any) (any, error) {
		key := r.Header.Get("Idempotency-Key")
		if key == "" {
			return next(ctx, w, r, request)
		}
		if len(key) > maxIdempotencyKeyLength {
			return nil, errIdempotencyKeyTooLong
		}
		hash := sha256.New()
		if err := json.NewEncoder(hash).Encode(request); err != nil {
			return nil, ConvertDecodingError(err)
		}
		ctx = database.WithIdempotencyKey(ctx, database.IdempotencyKey{
			UserID: viewer.GetUserID(ctx), OperationID: operationID, Key: key, RequestHash: hash.Sum(nil),
		})
		return next(ctx, w, r, request)
	}
}
