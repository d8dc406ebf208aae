package job_test

import (
	"context"
	"errors"
	"log/slog"
	"sync/atomic"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/require"

	"awning/internal/job"
)

// countRunsInThreeIntervals schedules run on synctest's clock.
func countRunsInThreeIntervals(t *testing.T, run func(ctx context.Context) error) int {
	var runCount atomic.Int32
	synctest.Test(t, func(t *testing.T) {
		scheduler := job.NewScheduler(slog.New(slog.DiscardHandler))
		scheduler.Register(job.Job{Name: "test", Interval: time.Minute, Run: func(ctx context.Context) error {
			runCount.Add(1)
			return run(ctx)
		}})
		ctx, cancel := context.WithTimeout(t.Context(), 3*time.Minute+time.Second)
		defer cancel()
		scheduler.Run(ctx)
	})
	return int(runCount.Load())
}

func TestJobRunsAgainAfterAnError(t *testing.T) {
	require.Equal(t, 3, countRunsInThreeIntervals(t, func(context.Context) error { return errors.New("job failed") }))
}

func TestJobRunsAgainAfterAPanic(t *testing.T) {
	require.Equal(t, 3, countRunsInThreeIntervals(t, func(context.Context) error { panic("job failed") }))
}

func TestRunningJobIsNotStartedAgain(t *testing.T) {
	require.Equal(t, 1, countRunsInThreeIntervals(t, func(ctx context.Context) error {
		<-ctx.Done()
		return nil
	}))
}
