// Package media receives, stores and serves uploaded files, and attaches them to other features' rows.
package media

import (
	"github.com/go-chi/chi/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"homespawn/internal/filestore"
	"homespawn/internal/httpapi"
	"homespawn/internal/jobs"
	"homespawn/internal/media/mediaapi"
)

//go:generate go tool -modfile=../../tools/go.mod oapi-codegen -config ../../oapi-codegen.yaml -package mediaapi -o mediaapi/api.gen.go ../../api/media.yaml

// Handler implements the operations of api/media.yaml.
type Handler struct {
	pool  *pgxpool.Pool
	store filestore.Store
}

// New returns a Handler that keeps files in store.
func New(pool *pgxpool.Pool, store filestore.Store) *Handler {
	return &Handler{pool: pool, store: store}
}

// RegisterRoutes adds the feature's operations to router.
func (h *Handler) RegisterRoutes(router chi.Router) {
	operations := mediaapi.NewStrictHandlerWithOptions(h, httpapi.OperationMiddlewares, mediaapi.StrictHTTPServerOptions{
		RequestErrorHandlerFunc: httpapi.WriteDecodingError, ResponseErrorHandlerFunc: httpapi.WriteError,
	})
	mediaapi.HandlerWithOptions(operations, mediaapi.ChiServerOptions{BaseRouter: router, ErrorHandlerFunc: httpapi.WriteDecodingError})
}

// RegisterJobs adds the feature's background jobs to registry.
func (h *Handler) RegisterJobs(registry *jobs.Registry) {
	jobs.AddPeriodicJob[DeleteExpiredUploadsArgs](registry, "20 * * * *", h.deleteExpiredUploads)
}
