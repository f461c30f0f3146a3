package job_test

import (
	"context"
	"errors"
	"strings"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"shiftmark/server/internal/job"
	"shiftmark/server/internal/testkit"
)

const everySecond = "* * * * * *"

func newCountingJob(name string, runCount *atomic.Int64) job.Job {
	return job.Job{Name: name, Run: func(context.Context) error {
		runCount.Add(1)
		return nil
	}}
}

func TestOneOfManyInstancesRunsAnOccurrence(t *testing.T) {
	server := testkit.StartServer(t)
	var runCount atomic.Int64

	var instances errgroup.Group
	for range 8 {
		instances.Go(func() error {
			return job.RunOccurrence(t.Context(), server.DB, newCountingJob("count", &runCount), testkit.StartTime)
		})
	}

	require.NoError(t, instances.Wait())
	require.EqualValues(t, 1, runCount.Load())
}

func TestClaimAffectsNeitherALaterOccurrenceNorAnotherJob(t *testing.T) {
	server := testkit.StartServer(t)
	var runCount atomic.Int64
	first, second := newCountingJob("first", &runCount), newCountingJob("second", &runCount)

	require.NoError(t, job.RunOccurrence(t.Context(), server.DB, first, testkit.StartTime))
	require.NoError(t, job.RunOccurrence(t.Context(), server.DB, first, testkit.StartTime.Add(time.Second)))
	require.NoError(t, job.RunOccurrence(t.Context(), server.DB, second, testkit.StartTime))

	require.EqualValues(t, 3, runCount.Load())
}

func TestScheduleContinuesAfterAPanicAndLogsFailures(t *testing.T) {
	server := testkit.StartServer(t)
	var runCount atomic.Int64
	failingJob := job.Job{Name: "fail", Schedule: everySecond, Run: func(context.Context) error {
		if runCount.Add(1) == 1 {
			panic("first failure")
		}
		return errors.New("second failure")
	}}
	ctx, cancel := context.WithCancel(t.Context())
	var scheduler errgroup.Group
	scheduler.Go(func() error { return job.RunSchedules(ctx, server.DB, server.Logger, []job.Job{failingJob}) })

	testkit.WaitUntil(t, func() bool { return strings.Contains(server.ReadLog(), "second failure") })

	cancel()
	require.NoError(t, scheduler.Wait())
	require.Contains(t, server.ReadLog(), "first failure")
}

func TestInvalidScheduleNamesTheJob(t *testing.T) {
	server := testkit.StartServer(t)

	err := job.RunSchedules(t.Context(), server.DB, server.Logger, []job.Job{{Name: "purge", Schedule: "sometimes"}})

	require.ErrorContains(t, err, "job purge")
}
