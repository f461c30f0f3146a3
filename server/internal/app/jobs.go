package app

import (
	"shiftmark/server/internal/attempt"
	"shiftmark/server/internal/job"
	"shiftmark/server/internal/onetimecode"
	"shiftmark/server/internal/retention"
)

// ListJobs returns the scheduled jobs.
func (a *App) ListJobs() []job.Job {
	codes := onetimecode.NewStore(a.DB, a.Clock, a.Config.TokenSecret)
	jobs := []job.Job{
		{Name: "delete_expired_sessions", Schedule: "7 3 * * *", Run: a.Auth.DeleteExpiredSessions},
		{Name: "delete_expired_codes", Schedule: "12 * * * *", Run: codes.DeleteExpired},
		{Name: "delete_expired_counters", Schedule: "*/15 * * * *", Run: attempt.NewLimiter(a.DB, a.Clock).DeleteExpired},
		{Name: "purge_deleted_users", Schedule: "17 3 * * *", Run: retention.NewService(a.DB, a.Clock).PurgeDueUsers},
	}
	if a.Outbox.IsEnabled() {
		jobs = append(jobs, job.Job{Name: "send_mail", Schedule: "*/5 * * * * *", Run: a.Outbox.SendDueMessages})
	}
	return jobs
}
