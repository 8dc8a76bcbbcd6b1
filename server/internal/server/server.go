// Package server constructs every feature, and runs their routes and background work.
package server

import (
	"context"
	"log/slog"
	"net/http"

	"github.com/go-chi/chi/v5"
	"github.com/go-chi/chi/v5/middleware"
	"github.com/jackc/pgx/v5/pgxpool"

	"homespawn/internal/auth"
	"homespawn/internal/config"
	"homespawn/internal/database"
	"homespawn/internal/filestore"
	"homespawn/internal/httpapi"
	"homespawn/internal/jobs"
	"homespawn/internal/mail"
	"homespawn/internal/metrics"
	"homespawn/internal/moderation"
	"homespawn/internal/push"
	"homespawn/internal/user"
)

// Dependencies are the settings and external systems that an entry point hands to the server.
type Dependencies struct {
	Config    config.Config
	Logger    *slog.Logger
	Pool      *pgxpool.Pool
	FileStore filestore.Store
	// MailSender and PushSender are nil when the operator has not configured them.
	MailSender mail.Sender
	PushSender push.Sender
}

// Server is the assembled application.
type Server struct {
	// Handler serves the API. An entry point may wrap it before it calls Serve.
	Handler  http.Handler
	Jobs     *jobs.Registry
	Sessions *auth.Sessions

	dependencies    Dependencies
	metrics         *metrics.Metrics
	backgroundTasks []func(ctx context.Context) error
}

// feature is a package's Handler. It may also implement jobProvider and backgroundTaskProvider.
type feature interface {
	RegisterRoutes(router chi.Router)
}

type jobProvider interface {
	RegisterJobs(registry *jobs.Registry)
}

type backgroundTaskProvider interface {
	// RunBackgroundTask runs in every process. It returns nil once ctx ends; an error stops the server.
	RunBackgroundTask(ctx context.Context) error
}

// New assembles the server without starting anything.
func New(dependencies Dependencies) (*Server, error) {
	sessions := auth.NewSessions(dependencies.Pool, dependencies.Config.JWTSecret)
	guard, err := httpapi.NewGuard(dependencies.Config, sessions.AuthenticateToken)
	if err != nil {
		return nil, err
	}
	summaryCache, err := user.NewSummaryCache()
	if err != nil {
		return nil, err
	}
	serverMetrics := metrics.New(dependencies.Pool)
	router := newRouter(dependencies, serverMetrics)
	moderationHandler := moderation.New(dependencies.Pool)
	s := &Server{
		Handler:      router,
		Jobs:         jobs.NewRegistry(),
		Sessions:     sessions,
		metrics:      serverMetrics,
		dependencies: dependencies,
	}
	database.RegisterJobs(s.Jobs, dependencies.Pool)
	guardedRouter := router.With(guard.AuthorizeRequest, summaryCache.AttachToRequests, moderationHandler.InspectWrites)
	for _, f := range append(buildFeatures(dependencies, sessions), moderationHandler) {
		s.registerFeature(guardedRouter, f)
	}
	return s, nil
}

func newRouter(dependencies Dependencies, serverMetrics *metrics.Metrics) chi.Router {
	router := chi.NewRouter()
	router.Use(
		middleware.RequestID,
		httpapi.RecordRequests(dependencies.Logger, serverMetrics),
		httpapi.RecoverPanics,
		httpapi.ResolveClientAddress(dependencies.Config.TrustedProxies),
		httpapi.ResolveBaseURL(dependencies.Config.PublicURL),
		middleware.SetHeader("X-Content-Type-Options", "nosniff"),
		middleware.SetHeader("Cache-Control", "no-store"),
	)
	router.NotFound(httpapi.NewErrorHandler(httpapi.ErrRouteNotFound))
	router.MethodNotAllowed(httpapi.NewErrorHandler(httpapi.ErrMethodNotAllowed))
	return router
}

func (s *Server) registerFeature(router chi.Router, f feature) {
	f.RegisterRoutes(router)
	if provider, ok := f.(jobProvider); ok {
		provider.RegisterJobs(s.Jobs)
	}
	if provider, ok := f.(backgroundTaskProvider); ok {
		s.backgroundTasks = append(s.backgroundTasks, provider.RunBackgroundTask)
	}
}
