// Package auth signs users in and out, and resolves bearer tokens to sessions.
package auth

import (
	"github.com/go-chi/chi/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"golang.org/x/sync/semaphore"

	"homespawn/internal/auth/authapi"
	"homespawn/internal/httpapi"
	"homespawn/internal/jobs"
)

//go:generate go tool -modfile=../../tools/go.mod oapi-codegen -config ../../oapi-codegen.yaml -package authapi -o authapi/api.gen.go ../../api/auth.yaml

// maxConcurrentSignIns bounds the connections that sign-in transactions hold while they hash.
const maxConcurrentSignIns = 2

// Handler implements the operations of api/auth.yaml.
type Handler struct {
	pool            *pgxpool.Pool
	sessions        *Sessions
	signInSemaphore *semaphore.Weighted
}

// New returns a Handler that opens its sessions through sessions.
func New(pool *pgxpool.Pool, sessions *Sessions) *Handler {
	return &Handler{pool: pool, sessions: sessions, signInSemaphore: semaphore.NewWeighted(maxConcurrentSignIns)}
}

// RegisterRoutes adds the feature's operations to router.
func (h *Handler) RegisterRoutes(router chi.Router) {
	operations := authapi.NewStrictHandlerWithOptions(h, httpapi.OperationMiddlewares, authapi.StrictHTTPServerOptions{
		RequestErrorHandlerFunc: httpapi.WriteDecodingError, ResponseErrorHandlerFunc: httpapi.WriteError,
	})
	authapi.HandlerWithOptions(operations, authapi.ChiServerOptions{BaseRouter: router, ErrorHandlerFunc: httpapi.WriteDecodingError})
}

// RegisterJobs adds the feature's background jobs to registry.
func (h *Handler) RegisterJobs(registry *jobs.Registry) {
	jobs.AddPeriodicJob[deleteExpiredRowsArgs](registry, "30 3 * * *", h.deleteExpiredRows)
}
