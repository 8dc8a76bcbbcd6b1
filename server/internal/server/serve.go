package server

import (
	"context"
	"errors"
	"fmt"
	"net"
	"net/http"
	"time"

	"github.com/go-chi/chi/v5"
	"github.com/go-chi/chi/v5/middleware"
	"golang.org/x/sync/errgroup"
)

const shutdownTimeout = 20 * time.Second

// Serve handles requests on listener and runs the background work until ctx ends.
// It then waits up to shutdownTimeout for the requests and jobs in progress.
func (s *Server) Serve(ctx context.Context, listener net.Listener) error {
	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return serveHandler(ctx, listener, s.Handler) })
	group.Go(func() error { return s.serveMetrics(ctx) })
	group.Go(func() error { return s.runJobs(ctx) })
	group.Go(func() error { return s.RunBackgroundTasks(ctx) })
	return group.Wait()
}

// RunBackgroundTasks runs the features' per-process tasks until ctx ends. Serve calls it.
func (s *Server) RunBackgroundTasks(ctx context.Context) error {
	group, ctx := errgroup.WithContext(ctx)
	for _, runTask := range s.backgroundTasks {
		group.Go(func() error { return runTask(ctx) })
	}
	return group.Wait()
}

func (s *Server) serveMetrics(ctx context.Context) error {
	address := s.dependencies.Config.MetricsAddress
	if address == "" {
		return nil
	}
	listener, err := net.Listen("tcp", address)
	if err != nil {
		return fmt.Errorf("listen on METRICS_ADDRESS: %w", err)
	}
	router := chi.NewRouter()
	router.Handle("/metrics", s.metrics.Handler)
	router.Mount("/debug", middleware.Profiler())
	return serveHandler(ctx, listener, router)
}

// serveHandler serves handler on listener until ctx ends, and then shuts down gracefully.
func serveHandler(ctx context.Context, listener net.Listener, handler http.Handler) error {
	httpServer := &http.Server{
		Handler:           handler,
		ReadHeaderTimeout: 10 * time.Second,
		ReadTimeout:       30 * time.Second,
		WriteTimeout:      30 * time.Second,
		IdleTimeout:       2 * time.Minute,
		MaxHeaderBytes:    32 << 10,
	}
	serveErrors := make(chan error, 1)
	go func() { serveErrors <- httpServer.Serve(listener) }()
	select {
	case err := <-serveErrors:
		return fmt.Errorf("serve HTTP on %s: %w", listener.Addr(), err)
	case <-ctx.Done():
		return stopWithTimeout(ctx, httpServer.Shutdown)
	}
}

func (s *Server) runJobs(ctx context.Context) error {
	client, err := s.Jobs.NewClient(s.dependencies.Pool, s.dependencies.Logger)
	if err != nil {
		return fmt.Errorf("create job client: %w", err)
	}
	// Cancelling the context of Start would abort the running jobs; Stop lets them finish.
	if err := client.Start(context.WithoutCancel(ctx)); err != nil {
		return fmt.Errorf("start job client (run `homespawn migrate` on a new database): %w", err)
	}
	<-ctx.Done()
	return stopWithTimeout(ctx, client.Stop)
}

func stopWithTimeout(ctx context.Context, stop func(ctx context.Context) error) error {
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
	defer cancel()
	if err := stop(ctx); !errors.Is(err, context.DeadlineExceeded) {
		return err
	}
	return fmt.Errorf("work was still in progress after shutdownTimeout %s", shutdownTimeout)
}
