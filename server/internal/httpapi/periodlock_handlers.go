package httpapi

import (
	"context"

	"shiftmark/server/internal/auth"
	"shiftmark/server/internal/periodlock"
)

type periodLockHandlers struct {
	periodLocks *periodlock.Service
}

func newPeriodLockHandlers(deps Dependencies) periodLockHandlers {
	return periodLockHandlers{periodLocks: periodlock.NewService(deps.DB, deps.Clock)}
}

func (h periodLockHandlers) GetPeriodLock(ctx context.Context, _ GetPeriodLockRequestObject) (GetPeriodLockResponseObject, error) {
	result, err := h.periodLocks.Get(ctx, auth.GetPrincipal(ctx))
	return GetPeriodLock200JSONResponse(result), err
}

func (h periodLockHandlers) LockPeriod(ctx context.Context, request LockPeriodRequestObject) (LockPeriodResponseObject, error) {
	result, err := h.periodLocks.Lock(ctx, auth.GetPrincipal(ctx), *request.Body)
	return LockPeriod200JSONResponse(result), err
}

func (h periodLockHandlers) ListLockBlockers(
	ctx context.Context,
	request ListLockBlockersRequestObject,
) (ListLockBlockersResponseObject, error) {
	result, err := h.periodLocks.ListBlockers(ctx, auth.GetPrincipal(ctx), request.Params)
	return ListLockBlockers200JSONResponse(result), err
}

func (h periodLockHandlers) ReopenPeriod(ctx context.Context, request ReopenPeriodRequestObject) (ReopenPeriodResponseObject, error) {
	result, err := h.periodLocks.Reopen(ctx, auth.GetPrincipal(ctx), *request.Body)
	return ReopenPeriod200JSONResponse(result), err
}
