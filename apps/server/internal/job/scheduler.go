// Package job runs scheduled work in the server process.
package job

import (
	"context"
	"fmt"
	"log/slog"
	"maps"
	"slices"
	"time"

	"github.com/robfig/cron/v3"
)

// Job is scheduled work. Every instance runs it, so Run must be safe to run concurrently with itself:
// use a single statement, FOR UPDATE SKIP LOCKED or an advisory lock.
type Job struct {
	Name     string
	Interval time.Duration
	Run      func(ctx context.Context) error
}

// Scheduler holds the jobs of every feature.
type Scheduler struct {
	logger       *slog.Logger
	jobs         map[string]Job
	runListeners []func(name string, err error)
}

// NewScheduler returns a scheduler without jobs.
func NewScheduler(logger *slog.Logger) *Scheduler {
	return &Scheduler{logger: logger, jobs: map[string]Job{}}
}

// Register adds job. Call it during setup only.
func (s *Scheduler) Register(job Job) { s.jobs[job.Name] = job }

// AddRunListener calls listener with the result of each run. Call it during setup only.
func (s *Scheduler) AddRunListener(listener func(name string, err error)) {
	s.runListeners = append(s.runListeners, listener)
}

// ListJobNames returns the name of every job, sorted.
func (s *Scheduler) ListJobNames() []string { return slices.Sorted(maps.Keys(s.jobs)) }

// RunJob runs the named job once, now.
func (s *Scheduler) RunJob(ctx context.Context, name string) error {
	job, ok := s.jobs[name]
	if !ok {
		return fmt.Errorf("job %q is not registered", name)
	}
	err := job.Run(ctx)
	for _, listener := range s.runListeners {
		listener(name, err)
	}
	return err
}

// Run runs each job at its interval until ctx ends, then waits for the running ones.
func (s *Scheduler) Run(ctx context.Context) {
	panicLogger := cron.PrintfLogger(slog.NewLogLogger(s.logger.Handler(), slog.LevelError))
	// Recover must be the inner wrapper, or one panic would make SkipIfStillRunning skip the job forever.
	runner := cron.New(cron.WithLocation(time.UTC), cron.WithChain(cron.SkipIfStillRunning(cron.DiscardLogger), cron.Recover(panicLogger)))
	for _, job := range s.jobs {
		runner.Schedule(cron.Every(job.Interval), cron.FuncJob(func() {
			if err := s.RunJob(ctx, job.Name); err != nil && ctx.Err() == nil {
				s.logger.Error("run job", "job", job.Name, "error", err)
			}
		}))
	}
	runner.Start()
	<-ctx.Done()
	<-runner.Stop().Done()
}
