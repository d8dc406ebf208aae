package server

import (
	"context"
	"math"
	"net/http"
	"strconv"
	"time"

	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/collectors"
	"github.com/prometheus/client_golang/prometheus/promauto"
	"github.com/prometheus/client_golang/prometheus/promhttp"

	"awning/internal/platform"
	"awning/internal/push"
)

const queueCountTimeout = 2 * time.Second

type metrics struct {
	handler          http.Handler
	requestDurations *prometheus.HistogramVec
}

func newMetrics(platform *platform.Platform, pushService *push.Service) (*metrics, error) {
	pool, err := platform.DB.DB()
	if err != nil {
		return nil, err
	}
	registry := prometheus.NewRegistry()
	registry.MustRegister(
		collectors.NewGoCollector(),
		collectors.NewProcessCollector(collectors.ProcessCollectorOpts{}),
		collectors.NewDBStatsCollector(pool, "awning"),
	)
	factory := promauto.With(registry)

	factory.NewGaugeFunc(prometheus.GaugeOpts{Name: "awning_open_sockets", Help: "WebSockets connected to this instance."},
		func() float64 { return float64(platform.Sockets.CountSockets()) })
	factory.NewGaugeFunc(prometheus.GaugeOpts{Name: "awning_queued_pushes", Help: "Events waiting for their notifications, on all instances."},
		func() float64 { return countQueuedPushes(pushService) })
	jobRuns := factory.NewCounterVec(prometheus.CounterOpts{Name: "awning_job_runs_total", Help: "Runs of scheduled jobs."}, []string{"name", "failed"})
	platform.Jobs.AddRunListener(func(name string, err error) { jobRuns.WithLabelValues(name, strconv.FormatBool(err != nil)).Inc() })
	requestDurations := factory.NewHistogramVec(
		prometheus.HistogramOpts{Name: "awning_http_request_duration_seconds", Help: "Time to answer a request."}, []string{"operation", "status"})

	mux := http.NewServeMux()
	mux.Handle("GET /metrics", promhttp.HandlerFor(registry, promhttp.HandlerOpts{}))
	return &metrics{handler: mux, requestDurations: requestDurations}, nil
}

func (m *metrics) observeRequest(operationID string, status int, duration time.Duration) {
	m.requestDurations.WithLabelValues(operationID, strconv.Itoa(status)).Observe(duration.Seconds())
}

// countQueuedPushes returns NaN when the database does not answer, so that the other metrics are still served.
func countQueuedPushes(pushService *push.Service) float64 {
	ctx, cancel := context.WithTimeout(context.Background(), queueCountTimeout)
	defer cancel()
	queuedCount, err := pushService.CountQueued(ctx)
	if err != nil {
		return math.NaN()
	}
	return float64(queuedCount)
}
