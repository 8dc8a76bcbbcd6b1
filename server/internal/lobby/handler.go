// Package lobby implements 5v5 lobbies, CS 1.6 nights, and free game and looking-for-team posts.
package lobby

import (
	"github.com/go-chi/chi/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"homespawn/internal/httpapi"
	"homespawn/internal/jobs"
	"homespawn/internal/lobby/lobbyapi"
)

//go:generate go tool -modfile=../../tools/go.mod oapi-codegen -config ../../oapi-codegen.yaml -package lobbyapi -o lobbyapi/api.gen.go ../../api/lobby.yaml

// Handler implements the operations of api/lobby.yaml.
type Handler struct {
	pool *pgxpool.Pool
}

// New returns a Handler that uses pool.
func New(pool *pgxpool.Pool) *Handler {
	return &Handler{pool: pool}
}

// RegisterRoutes adds the feature's operations to router.
func (h *Handler) RegisterRoutes(router chi.Router) {
	operations := lobbyapi.NewStrictHandlerWithOptions(h, httpapi.OperationMiddlewares, lobbyapi.StrictHTTPServerOptions{
		RequestErrorHandlerFunc: httpapi.WriteDecodingError, ResponseErrorHandlerFunc: httpapi.WriteError,
	})
	lobbyapi.HandlerWithOptions(operations, lobbyapi.ChiServerOptions{BaseRouter: router, ErrorHandlerFunc: httpapi.WriteDecodingError})
}

// RegisterJobs adds the feature's background jobs to registry.
func (h *Handler) RegisterJobs(registry *jobs.Registry) {
	jobs.AddPeriodicJob[SendRemindersArgs](registry, "* * * * *", h.sendReminders)
}
