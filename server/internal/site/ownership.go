package site

import (
	"gorm.io/gorm"

	"shiftmark/server/internal/apperror"
	"shiftmark/server/internal/model"
)

// CheckOwnership returns not_found unless siteID is a site of the organisation. A deleted site passes, because its time
// stays in reports.
func CheckOwnership(db *gorm.DB, orgID, siteID string) error {
	err := db.Select("id").Where("org_id = ? AND id = ?", orgID, siteID).Take(&model.Site{}).Error
	return apperror.ConvertNotFound(err, "site")
}
