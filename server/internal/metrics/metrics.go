// Package metrics exposes Prometheus metrics of requests, the connection pool and the process.
package metrics

import (
	"net/http"
	"strconv"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/collectors"
	"github.com/prometheus/client_golang/prometheus/promauto"
	"github.com/prometheus/client_golang/prometheus/promhttp"
)

// Metrics holds the metrics of one server.
type Metrics struct {
	// Handler serves the Prometheus text format.
	Handler         http.Handler
	requestDuration *prometheus.HistogramVec
}

// New returns the metrics of a server that uses pool.
func New(pool *pgxpool.Pool) *Metrics {
	registry := prometheus.NewRegistry()
	registry.MustRegister(collectors.NewGoCollector(), collectors.NewProcessCollector(collectors.ProcessCollectorOpts{}))
	factory := promauto.With(registry)
	factory.NewGaugeFunc(
		prometheus.GaugeOpts{Name: "homespawn_database_connections_in_use", Help: "Connections that are acquired from the pool."},
		func() float64 { return float64(pool.Stat().AcquiredConns()) })
	factory.NewCounterFunc(
		prometheus.CounterOpts{Name: "homespawn_database_connection_wait_seconds_total", Help: "Time spent waiting for a free connection."},
		func() float64 { return pool.Stat().EmptyAcquireWaitTime().Seconds() })
	return &Metrics{
		Handler: promhttp.HandlerFor(registry, promhttp.HandlerOpts{}),
		requestDuration: factory.NewHistogramVec(
			prometheus.HistogramOpts{Name: "homespawn_http_request_duration_seconds", Help: "Duration of HTTP requests."},
			[]string{"route", "status"}),
	}
}

// ObserveRequest records one finished request.
func (m *Metrics) ObserveRequest(routeName string, status int, duration time.Duration) {
	m.requestDuration.WithLabelValues(routeName, strconv.Itoa(status)).Observe(duration.Seconds())
}
