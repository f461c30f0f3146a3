package httpapi

// handlers implements StrictServerInterface with one embedded struct per feature.
type handlers struct {
	accountHandlers
	auditHandlers
	correctionHandlers
	displayHandlers
	eventHandlers
	exportHandlers
	healthHandlers
	organisationHandlers
	overviewHandlers
	peopleHandlers
	periodLockHandlers
	recordHandlers
	reportHandlers
	rosterHandlers
	siteHandlers
}

func newHandlers(deps Dependencies) StrictServerInterface {
	return handlers{
		accountHandlers:      newAccountHandlers(deps),
		auditHandlers:        newAuditHandlers(deps),
		correctionHandlers:   newCorrectionHandlers(deps),
		displayHandlers:      newDisplayHandlers(deps),
		eventHandlers:        newEventHandlers(deps),
		exportHandlers:       newExportHandlers(deps),
		healthHandlers:       newHealthHandlers(deps),
		organisationHandlers: newOrganisationHandlers(deps),
		overviewHandlers:     newOverviewHandlers(deps),
		peopleHandlers:       newPeopleHandlers(deps),
		periodLockHandlers:   newPeriodLockHandlers(deps),
		recordHandlers:       newRecordHandlers(deps),
		reportHandlers:       newReportHandlers(deps),
		rosterHandlers:       newRosterHandlers(deps),
		siteHandlers:         newSiteHandlers(deps),
	}
}
