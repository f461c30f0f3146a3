// Package job runs scheduled work, each occurrence on one instance.
package job

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"github.com/robfig/cron/v3"
	"gorm.io/gorm"
)

// Job is a unit of scheduled work. Run must be idempotent and must return when its context is cancelled.
type Job struct {
	Name string
	// Schedule is a cron expression in UTC, with an optional leading field for seconds.
	Schedule string
	Run      func(ctx context.Context) error
}

// RunSchedules runs jobs on their schedules until ctx is cancelled, then waits for those in progress.
func RunSchedules(ctx context.Context, db *gorm.DB, logger *slog.Logger, jobs []Job) error {
	cronLogger := cron.PrintfLogger(slog.NewLogLogger(logger.Handler(), slog.LevelError))
	scheduler := cron.New(
		cron.WithLocation(time.UTC),
		cron.WithParser(cron.NewParser(
			cron.SecondOptional|cron.Minute|cron.Hour|cron.Dom|cron.Month|cron.Dow|cron.Descriptor)),
		cron.WithChain(cron.SkipIfStillRunning(cronLogger), cron.Recover(cronLogger)),
	)
	for _, job := range jobs {
		var entryID cron.EntryID
		entryID, err := scheduler.AddFunc(job.Schedule, func() {
			scheduledAt := scheduler.Entry(entryID).Prev
			if err := RunOccurrence(ctx, db, job, scheduledAt); err != nil && ctx.Err() == nil {
				logger.Error("job failed", "job", job.Name, "error", err)
			}
		})
		if err != nil {
			return fmt.Errorf("parse schedule %q of job %s: %w", job.Schedule, job.Name, err)
		}
	}
	scheduler.Start()
	<-ctx.Done()
	<-scheduler.Stop().Done()
	return nil
}

// RunOccurrence runs job unless another instance has claimed the occurrence at scheduledAt. A claim, unlike a lock,
// also stops an instance whose clock is behind from repeating a job that has already finished.
func RunOccurrence(ctx context.Context, db *gorm.DB, job Job, scheduledAt time.Time) error {
	claim := db.WithContext(ctx).Exec(`
		INSERT INTO job_runs (name, scheduled_at) VALUES (?, ?)
		ON CONFLICT (name) DO UPDATE SET scheduled_at = excluded.scheduled_at
		WHERE job_runs.scheduled_at < excluded.scheduled_at`, job.Name, scheduledAt)
	if claim.Error != nil || claim.RowsAffected == 0 {
		return claim.Error
	}
	return job.Run(ctx)
}
