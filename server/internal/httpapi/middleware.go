package httpapi

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net/http"
	"net/netip"
	"runtime/debug"
	"time"

	"github.com/go-chi/chi/v5/middleware"

	"homespawn/internal/metrics"
	"homespawn/internal/slice"
)

// RecordRequests logs and measures each request by its route pattern, never by its URL, which can hold search terms.
func RecordRequests(logger *slog.Logger, serverMetrics *metrics.Metrics) func(http.Handler) http.Handler {
	return func(next http.Handler) http.Handler {
		return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
			startTime := time.Now()
			recorder := middleware.NewWrapResponseWriter(w, r.ProtoMajor)
			next.ServeHTTP(recorder, r)
			routeName, duration := GetRouteName(r), time.Since(startTime)
			serverMetrics.ObserveRequest(routeName, recorder.Status(), duration)
			logger.LogAttrs(r.Context(), slog.LevelInfo, "request",
				slog.String("requestId", middleware.GetReqID(r.Context())),
				slog.String("route", routeName),
				slog.Int("status", recorder.Status()),
				slog.Duration("duration", duration))
		})
	}
}

// RecoverPanics logs a handler's panic and answers 500. Unlike chi's Recoverer, it sends the API's error shape.
func RecoverPanics(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		defer func() {
			value := recover()
			if err, ok := value.(error); ok && errors.Is(err, http.ErrAbortHandler) {
				panic(value)
			}
			if value != nil {
				WriteError(w, r, fmt.Errorf("panic: %v\n%s", value, debug.Stack()))
			}
		}()
		next.ServeHTTP(w, r)
	})
}

// ResolveClientAddress reads X-Forwarded-For only from a peer in trustedProxies.
func ResolveClientAddress(trustedProxies []netip.Prefix) func(http.Handler) http.Handler {
	if len(trustedProxies) == 0 {
		return middleware.ClientIPFromRemoteAddr
	}
	readForwardedHeader := middleware.ClientIPFromXFF(slice.Map(trustedProxies, netip.Prefix.String)...)
	return func(next http.Handler) http.Handler {
		return middleware.ClientIPFromRemoteAddr(readForwardedHeader(next))
	}
}

type baseURLContextKey struct{}

// ResolveBaseURL sets the prefix of the URLs in a response: publicURL, or the request's host when it is empty.
func ResolveBaseURL(publicURL string) func(http.Handler) http.Handler {
	return func(next http.Handler) http.Handler {
		return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
			baseURL := cmp.Or(publicURL, "http://"+r.Host)
			next.ServeHTTP(w, r.WithContext(context.WithValue(r.Context(), baseURLContextKey{}, baseURL)))
		})
	}
}

// GetBaseURL returns the prefix that ResolveBaseURL set, without a trailing slash.
func GetBaseURL(ctx context.Context) string {
	baseURL, _ := ctx.Value(baseURLContextKey{}).(string)
	return baseURL
}
