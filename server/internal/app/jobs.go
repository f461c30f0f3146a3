package app

import (
	"shiftmark/server/internal/job"
)

// ListJobs returns the scheduled jobs.
func (a *App) ListJobs() []job.Job {
	jobs := []job.Job{
		{Name: "delete_expired_sessions", Schedule: "7 3 * * *", Run: a.Auth.DeleteExpiredSessions},
	}
	if a.Outbox.IsEnabled() {
		jobs = append(jobs, job.Job{Name: "send_mail", Schedule: "*/5 * * * * *", Run: a.Outbox.SendDueMessages})
	}
	return jobs
}
