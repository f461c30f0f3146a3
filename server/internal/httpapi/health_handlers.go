package httpapi

import (
	"context"
	"time"

	"gorm.io/gorm"
)

const readinessTimeout = 2 * time.Second

type healthHandlers struct {
	db *gorm.DB
}

func newHealthHandlers(deps Dependencies) healthHandlers {
	return healthHandlers{db: deps.DB}
}

func (healthHandlers) GetLiveness(context.Context, GetLivenessRequestObject) (GetLivenessResponseObject, error) {
	return GetLiveness204Response{}, nil
}

func (h healthHandlers) GetReadiness(ctx context.Context, _ GetReadinessRequestObject) (GetReadinessResponseObject, error) {
	ctx, cancel := context.WithTimeout(ctx, readinessTimeout)
	defer cancel()
	return GetReadiness204Response{}, h.db.WithContext(ctx).Exec("SELECT 1").Error
}
