// Package moderation implements reports, the moderators' queue, bans, blocked terms and the audit log.
package moderation

import (
	"github.com/go-chi/chi/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"homespawn/internal/batch"
	"homespawn/internal/httpapi"
	"homespawn/internal/moderation/moderationapi"
)

//go:generate go tool -modfile=../../tools/go.mod oapi-codegen -config ../../oapi-codegen.yaml -package moderationapi -o moderationapi/api.gen.go ../../api/moderation.yaml

// Handler implements the operations of api/moderation.yaml.
type Handler struct {
	pool              *pgxpool.Pool
	blockedTermFinder *batch.Executor[string, map[string]string]
}

// New returns a Handler that uses pool.
func New(pool *pgxpool.Pool) *Handler {
	h := &Handler{pool: pool}
	h.blockedTermFinder = batch.NewExecutor(h.findBlockedTerms)
	return h
}

// RegisterRoutes adds the feature's operations to router.
func (h *Handler) RegisterRoutes(router chi.Router) {
	operations := moderationapi.NewStrictHandlerWithOptions(h, httpapi.OperationMiddlewares, moderationapi.StrictHTTPServerOptions{
		RequestErrorHandlerFunc: httpapi.WriteDecodingError, ResponseErrorHandlerFunc: httpapi.WriteError,
	})
	moderationapi.HandlerWithOptions(operations, moderationapi.ChiServerOptions{BaseRouter: router, ErrorHandlerFunc: httpapi.WriteDecodingError})
}
