// Package prediction implements picks on matches, their scoring and the leaderboard.
package prediction

import (
	"github.com/go-chi/chi/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"homespawn/internal/httpapi"
	"homespawn/internal/jobs"
	"homespawn/internal/prediction/predictionapi"
)

//go:generate go tool -modfile=../../tools/go.mod oapi-codegen -config ../../oapi-codegen.yaml -package predictionapi -o predictionapi/api.gen.go ../../api/prediction.yaml

// Handler implements the operations of api/prediction.yaml.
type Handler struct {
	pool *pgxpool.Pool
}

// New returns a Handler that uses pool.
func New(pool *pgxpool.Pool) *Handler {
	return &Handler{pool: pool}
}

// RegisterRoutes adds the feature's operations to router.
func (h *Handler) RegisterRoutes(router chi.Router) {
	operations := predictionapi.NewStrictHandlerWithOptions(h, httpapi.OperationMiddlewares, predictionapi.StrictHTTPServerOptions{
		RequestErrorHandlerFunc: httpapi.WriteDecodingError, ResponseErrorHandlerFunc: httpapi.WriteError,
	})
	predictionapi.HandlerWithOptions(operations, predictionapi.ChiServerOptions{BaseRouter: router, ErrorHandlerFunc: httpapi.WriteDecodingError})
}

// RegisterJobs adds the feature's background jobs to registry.
func (h *Handler) RegisterJobs(registry *jobs.Registry) {
	jobs.AddWorker(registry, h.scoreMatch)
}
