// Package metrics exposes an instance's measurements in Prometheus format.
package metrics

import (
	"net/http"
	"strconv"
	"time"

	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/collectors"
	"github.com/prometheus/client_golang/prometheus/promhttp"

	"shiftmark/server/internal/database"
)

// Registry holds the metrics of one instance.
type Registry struct {
	registry        *prometheus.Registry
	requestDuration *prometheus.HistogramVec
}

// NewRegistry registers the process, connection pool, socket and request metrics.
func NewRegistry(pool *database.Pool, countSockets func() int) *Registry {
	requestDuration := prometheus.NewHistogramVec(prometheus.HistogramOpts{
		Name:    "shiftmark_http_request_duration_seconds",
		Help:    "Duration of API requests, by OpenAPI operation and response status.",
		Buckets: prometheus.ExponentialBuckets(0.001, 2.5, 11),
	}, []string{"operation", "status"})

	registry := prometheus.NewRegistry()
	registry.MustRegister(
		collectors.NewGoCollector(),
		collectors.NewProcessCollector(collectors.ProcessCollectorOpts{}),
		collectors.NewDBStatsCollector(pool.SQL, "shiftmark"),
		requestDuration,
		prometheus.NewCounterFunc(prometheus.CounterOpts{
			Name: "shiftmark_sql_statements_total",
			Help: "SQL statements sent to PostgreSQL, BEGIN and COMMIT included.",
		}, func() float64 { return float64(pool.GetStatementCount()) }),
		prometheus.NewGaugeFunc(prometheus.GaugeOpts{
			Name: "shiftmark_open_sockets",
			Help: "WebSocket connections that are subscribed to events.",
		}, func() float64 { return float64(countSockets()) }),
	)
	return &Registry{registry: registry, requestDuration: requestDuration}
}

// ObserveRequest records one finished request.
func (r *Registry) ObserveRequest(operationID string, status int, duration time.Duration) {
	r.requestDuration.WithLabelValues(operationID, strconv.Itoa(status)).Observe(duration.Seconds())
}

// NewHandler returns the handler of the metrics listener, which serves GET /metrics.
func (r *Registry) NewHandler() http.Handler {
	mux := http.NewServeMux()
	mux.Handle("GET /metrics", promhttp.HandlerFor(r.registry, promhttp.HandlerOpts{}))
	return mux
}
