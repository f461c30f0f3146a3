// Generated from server/api/openapi.yaml by `npm run generate`. Do not edit.

export interface paths {
  '/healthz': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Report that the process is running */
    get: operations['getLiveness'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/readyz': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Report that the database is reachable */
    get: operations['getReadiness'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/auth/register': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /**
     * Create a pending account and bind this phone to it
     * @description Errors: `invalid_org_code`, `email_taken`, `too_many_attempts`.
     */
    post: operations['register'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/auth/login': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /**
     * Start a session
     * @description Succeeds for every status but `deleted`. The session is bound to the user's active device if that has the same `installationId`. Errors: `invalid_credentials`, `too_many_attempts`.
     */
    post: operations['login'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/auth/logout': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** End this session */
    post: operations['logout'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/auth/password-reset': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /**
     * Mail a one-time reset code
     * @description The response is the same whether or not the address exists.
     */
    post: operations['requestPasswordReset'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/auth/password-reset/confirm': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /**
     * Set a new password with a one-time code
     * @description Ends every session of the user. Errors: `invalid_code`, `too_many_attempts`.
     */
    post: operations['confirmPasswordReset'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/me': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Read the signed-in user, their organisation and their active device */
    get: operations['getMe'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/me/language': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    /** Set the language of mail to this user */
    put: operations['setLanguage'];
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/me/push-token': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    /** Record this session's push token */
    put: operations['setPushToken'];
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/me/password': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /**
     * Change the password and end other sessions
     * @description Errors: `wrong_password`, `too_many_attempts`.
     */
    post: operations['changePassword'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/me/deletion-request': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /**
     * Ask an administrator to delete this account
     * @description Errors: `last_admin`.
     */
    post: operations['requestDeletion'];
    /** Withdraw the deletion request */
    delete: operations['withdrawDeletionRequest'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/devices': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /**
     * Bind this phone to an account that has never had one
     * @description Binds the calling session. Safe to retry with the same key. Errors: `transfer_required`.
     */
    post: operations['registerFirstDevice'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/devices/transfer': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /**
     * Move the account to this phone with a one-time code
     * @description Revokes the old device and binds the calling session. Safe to retry with the same code and key. The fifth wrong code locks the user out for 15 minutes. Errors: `invalid_code`, `too_many_attempts`.
     */
    post: operations['transferDevice'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/events': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /**
     * Open the WebSocket of live events
     * @description Offer the subprotocols `shiftmark.v1` and `bearer.<token>`. Each text message is an `Event`.
     */
    get: operations['streamEvents'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/records': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /**
     * List one person's records by work date, oldest first
     * @description A shift belongs to the date of its entry, so a range holds whole shifts.
     */
    get: operations['listRecords'];
    put?: never;
    /**
     * Store a signed scan and return its verdict
     * @description A well-formed record is always stored. A replay returns the stored verdict. Errors: `record_conflict`.
     */
    post: operations['uploadRecord'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/records/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /**
     * Read one record
     * @description An employee can read only their own.
     */
    get: operations['getRecord'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/reviews': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List flagged records, rejected records and long shifts that await a decision, newest first */
    get: operations['listReviews'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/records/{id}/review': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /**
     * Accept or reject a record or the long shift that it ends
     * @description Errors: `already_decided`, `invalid_signature`, `own_time`, `period_locked`, `time_conflict`.
     */
    post: operations['reviewRecord'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/corrections': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /**
     * List corrections, newest first
     * @description Without `userId`, an administrator gets those of the whole organisation.
     */
    get: operations['listCorrections'];
    put?: never;
    /**
     * Ask for a correction of the caller's own time
     * @description Idempotent on `id`. Errors: `invalid_change`, `ambiguous_time`, `nonexistent_time`, `future_time`, `time_conflict`, `invalid_signature`, `period_locked`, `limit_reached`.
     */
    post: operations['requestCorrection'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/people/{id}/corrections': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /**
     * Correct a person's time directly
     * @description Idempotent on `id`, or on `replacesId` when that is given. Errors: `already_decided`, `own_time`, `invalid_change`, `ambiguous_time`, `nonexistent_time`, `future_time`, `time_conflict`, `invalid_signature`, `period_locked`.
     */
    post: operations['applyCorrection'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/correction-previews': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /**
     * Compute the affected days before and after, and save nothing
     * @description Errors: `invalid_change`, `ambiguous_time`, `nonexistent_time`, `future_time`, `time_conflict`, `invalid_signature`, `period_locked`.
     */
    post: operations['previewCorrection'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/corrections/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Read one correction */
    get: operations['getCorrection'];
    put?: never;
    post?: never;
    /**
     * Withdraw the caller's open request
     * @description Errors: `already_decided`.
     */
    delete: operations['withdrawCorrection'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/corrections/{id}/decision': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /**
     * Approve or decline a request
     * @description Errors: `already_decided`, `own_time`, `invalid_change`, `ambiguous_time`, `nonexistent_time`, `future_time`, `time_conflict`, `invalid_signature`, `period_locked`.
     */
    post: operations['decideCorrection'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/sites': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List sites by name */
    get: operations['listSites'];
    put?: never;
    /**
     * Create a site
     * @description An organisation has at most 500 sites. Errors: `limit_reached`.
     */
    post: operations['createSite'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/sites/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Read one site */
    get: operations['getSite'];
    /**
     * Change a site
     * @description Earlier scans are judged by the version in force at their time.
     */
    put: operations['updateSite'];
    post?: never;
    /**
     * Delete a site and revoke its displays
     * @description Its records stay.
     */
    delete: operations['deleteSite'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/sites/{id}/displays': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List a site's displays, newest first */
    get: operations['listDisplays'];
    put?: never;
    /**
     * Exchange this session for a display token
     * @description The calling session ends.
     */
    post: operations['startDisplay'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/displays/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    post?: never;
    /** Revoke a display */
    delete: operations['revokeDisplay'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/display/codes': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /**
     * Read the next 24 hours of the display's codes
     * @description Updates the display's last contact. A revoked display gets 401.
     */
    get: operations['getDisplayCodes'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/approvals': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List pending registrations, oldest first */
    get: operations['listApprovals'];
    put?: never;
    /** Approve or reject registrations */
    post: operations['decideApprovals'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/people': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List people by name */
    get: operations['listPeople'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/people/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Read a person and their devices */
    get: operations['getPerson'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    /**
     * Change a person's name, employee number, role or status
     * @description Errors: `last_admin`, `invalid_state`.
     */
    patch: operations['updatePerson'];
    trace?: never;
  };
  '/people/{id}/transfer-code': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /**
     * Issue a one-time device transfer code
     * @description Replaces any earlier code. Errors: `invalid_state`.
     */
    post: operations['issueTransferCode'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/people/{id}/reset-code': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /**
     * Issue a one-time password reset code
     * @description Replaces any earlier code. Errors: `invalid_state`.
     */
    post: operations['issueResetCode'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/people/{id}/deletion': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /**
     * Complete or decline a deletion request
     * @description A disabled or rejected person cannot make a request, so `accept` deletes their account without one. Errors: `already_decided`, `last_admin`.
     */
    post: operations['decideDeletion'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/organisation': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Read the organisation with its code */
    get: operations['getOrganisation'];
    /**
     * Change the organisation's name and settings
     * @description Locked days keep their totals.
     */
    put: operations['updateOrganisation'];
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/organisation/code': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Replace the organisation code */
    post: operations['replaceOrganisationCode'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/audit': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /**
     * List audit entries, newest first
     * @description An employee gets only the entries about their own time. Without `userId`, an administrator gets those of the whole organisation.
     */
    get: operations['listAuditEntries'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/overview': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Count who is at work and what needs attention */
    get: operations['getOverview'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/presence': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List who is at work now */
    get: operations['listPresence'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/timesheets': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List totals per person: people with problems first, then by name */
    get: operations['listTimesheets'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/timesheet-totals': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Sum the time of the whole organisation */
    get: operations['getTimesheetTotals'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/timesheets/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /**
     * Read one person's days
     * @description An employee can read only their own.
     */
    get: operations['getTimesheet'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/exports': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /**
     * Download a report
     * @description An employee gets only their own time. Without `userId`, an administrator gets the whole organisation. Errors: `limit_reached` (more rows than a worksheet holds).
     */
    get: operations['exportReport'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/period-lock': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Read the last locked date */
    get: operations['getPeriodLock'];
    put?: never;
    /**
     * Lock every day through a date
     * @description The date must have ended at every site. Errors: `period_not_ended`, `invalid_state` (already locked), `lock_blocked` (with `blockers`).
     */
    post: operations['lockPeriod'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/period-lock/blockers': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List what prevents a lock through a date, oldest first */
    get: operations['listLockBlockers'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/period-lock/reopen': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /**
     * Reopen every day from a date
     * @description Errors: `invalid_state` (not locked).
     */
    post: operations['reopenPeriod'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/roster': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List roster entries that have not registered, by name */
    get: operations['listRoster'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/roster/preview': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /**
     * Compute each row's result and save nothing
     * @description Errors: `invalid_file` (with `fileProblem`), `payload_too_large`.
     */
    post: operations['previewRoster'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/roster/import': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /**
     * Save the valid rows
     * @description Entries are matched by e-mail address, so importing twice changes nothing. Errors: `invalid_file` (with `fileProblem`), `payload_too_large`.
     */
    post: operations['importRoster'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/roster/entries/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    post?: never;
    /** Remove a roster entry */
    delete: operations['deleteRosterEntry'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
}
export type webhooks = Record<string, never>;
export interface components {
  schemas: {
    Id: string;
    Uuid: string;
    /** Format: date */
    Date: string;
    /** Format: date-time */
    Timestamp: string;
    Name: string;
    /** @description Case and surrounding spaces are ignored. */
    Email: string;
    EmployeeNo: string;
    /** @description At most 72 bytes of UTF-8. */
    NewPassword: string;
    Password: string;
    /** @description Case, spaces and hyphens are ignored. */
    TypedCode: string;
    Note: string;
    RequiredNote: string;
    /** Format: double */
    Latitude: number;
    /** Format: double */
    Longitude: number;
    /** @enum {string} */
    Language: 'en' | 'es' | 'de' | 'tr';
    /** @enum {string} */
    Role: 'employee' | 'admin';
    /** @enum {string} */
    UserStatus: 'pending' | 'active' | 'rejected' | 'disabled' | 'deleted';
    /** @enum {string} */
    Platform: 'ios' | 'android';
    /** @enum {string} */
    Weekday: 'sunday' | 'monday' | 'tuesday' | 'wednesday' | 'thursday' | 'friday' | 'saturday';
    /** @enum {string} */
    Decision: 'accept' | 'reject';
    ErrorBody: {
      error: components['schemas']['ErrorDetail'];
    };
    ErrorDetail: {
      code: components['schemas']['ErrorCode'];
      /** @description For developers. The app shows its own text for `code`. */
      message: string;
      /** @description The parameter or property at fault, such as `changes.0.localTime`. */
      field?: string;
      retryAfterSec?: number;
      blockers?: components['schemas']['LockBlockerPage'];
      fileProblem?: components['schemas']['FileProblem'];
    };
    /**
     * @description 400: `invalid_request`. 401: `unauthenticated`. 404: `not_found`. 405: `method_not_allowed`.
     *     403: `forbidden`, `account_inactive`, `device_revoked`, `device_unbound`, `own_time`.
     *     409: `email_taken`, `record_conflict`, `already_decided`, `last_admin`, `transfer_required`, `invalid_state`,
     *     `period_locked`, `lock_blocked`, `time_conflict`.
     *     413: `payload_too_large`. 429: `too_many_attempts`. 500: `internal`. 503: `unavailable`. All others: 422.
     * @enum {string}
     */
    ErrorCode:
      | 'invalid_request'
      | 'unauthenticated'
      | 'forbidden'
      | 'account_inactive'
      | 'device_revoked'
      | 'device_unbound'
      | 'own_time'
      | 'not_found'
      | 'method_not_allowed'
      | 'email_taken'
      | 'record_conflict'
      | 'already_decided'
      | 'last_admin'
      | 'transfer_required'
      | 'invalid_state'
      | 'period_locked'
      | 'lock_blocked'
      | 'time_conflict'
      | 'payload_too_large'
      | 'invalid_credentials'
      | 'wrong_password'
      | 'invalid_org_code'
      | 'invalid_code'
      | 'invalid_signature'
      | 'invalid_change'
      | 'ambiguous_time'
      | 'nonexistent_time'
      | 'future_time'
      | 'period_not_ended'
      | 'invalid_file'
      | 'limit_reached'
      | 'too_many_attempts'
      | 'internal'
      | 'unavailable';
    DeviceRegistration: {
      /** @description Base64 of the 65-byte uncompressed P-256 point. */
      publicKey: string;
      installationId: components['schemas']['Uuid'];
      platform: components['schemas']['Platform'];
    };
    RegisterRequest: {
      fullName: components['schemas']['Name'];
      email: components['schemas']['Email'];
      employeeNo: components['schemas']['EmployeeNo'];
      password: components['schemas']['NewPassword'];
      orgCode: components['schemas']['TypedCode'];
      language?: components['schemas']['Language'];
      device: components['schemas']['DeviceRegistration'];
    };
    LoginRequest: {
      email: components['schemas']['Email'];
      password: components['schemas']['Password'];
      installationId?: components['schemas']['Uuid'];
    };
    Session: {
      token: string;
      me: components['schemas']['Me'];
    };
    Me: {
      id: components['schemas']['Id'];
      orgId: components['schemas']['Id'];
      orgName: string;
      fullName: string;
      email: string;
      employeeNo: string;
      role: components['schemas']['Role'];
      status: components['schemas']['UserStatus'];
      language: components['schemas']['Language'];
      deviceState: components['schemas']['DeviceState'];
      activeDeviceId?: components['schemas']['Id'];
      /** @description Present when `deviceState` is `bound`. */
      activePublicKey?: string;
      transferLockedUntil?: components['schemas']['Timestamp'];
      deletionRequestedAt?: components['schemas']['Timestamp'];
      lockedThrough?: components['schemas']['Date'];
      settings: components['schemas']['OrganisationSettings'];
    };
    /**
     * @description How this session relates to the user's devices. `bound`: it is on the active device. `revoked`: its device was replaced. `other`: it is on another phone. `none`: the account has never had a device.
     * @enum {string}
     */
    DeviceState: 'bound' | 'revoked' | 'other' | 'none';
    TransferRequest: {
      code: components['schemas']['TypedCode'];
      device: components['schemas']['DeviceRegistration'];
    };
    PasswordResetRequest: {
      email: components['schemas']['Email'];
    };
    PasswordResetReceipt: {
      /** @description When false, an administrator issues the code. */
      isMailEnabled: boolean;
    };
    PasswordResetConfirmation: {
      email: components['schemas']['Email'];
      code: components['schemas']['TypedCode'];
      newPassword: components['schemas']['NewPassword'];
    };
    PasswordChangeRequest: {
      currentPassword: components['schemas']['Password'];
      newPassword: components['schemas']['NewPassword'];
    };
    LanguageRequest: {
      language: components['schemas']['Language'];
    };
    PushTokenRequest: {
      token: string;
    };
    /** @description A hint to reload. It carries no data. */
    Event: {
      type: components['schemas']['EventType'];
    };
    /**
     * @description To one user: `approved`, `account_changed`, `own_time_changed`, `correction_decided`. To administrators: `people_changed`, `time_changed`. To the whole organisation: `sites_changed`, `organisation_changed`.
     * @enum {string}
     */
    EventType:
      | 'approved'
      | 'account_changed'
      | 'own_time_changed'
      | 'correction_decided'
      | 'people_changed'
      | 'time_changed'
      | 'sites_changed'
      | 'organisation_changed';
    /** @enum {string} */
    RecordType: 'entry' | 'exit';
    /** @enum {string} */
    ServerStatus: 'accepted' | 'flagged' | 'rejected';
    /**
     * @description The first rule that the record broke. It stays after an administrator accepts the record. `long_shift` marks an exit that an administrator rejected for the length of its shift.
     * @enum {string}
     */
    RecordReason:
      | 'invalid_signature'
      | 'device_revoked'
      | 'account_inactive'
      | 'invalid_code'
      | 'future_time'
      | 'expired_code'
      | 'outside_area'
      | 'duplicate'
      | 'late_upload'
      | 'period_locked'
      | 'mocked_location'
      | 'clock_rollback'
      | 'shared_device'
      | 'low_accuracy'
      | 'long_shift';
    RecordUpload: {
      id: components['schemas']['Uuid'];
      userId: components['schemas']['Id'];
      deviceId: components['schemas']['Id'];
      siteId: components['schemas']['Id'];
      type: components['schemas']['RecordType'];
      /**
       * Format: date-time
       * @description RFC 3339 with the phone's offset, in the years 1970 to 2199 and not a leap second. It is signed as epoch milliseconds.
       */
      scannedAt: string;
      /** Format: int64 */
      qrWindow: number;
      qrMac: string;
      lat: components['schemas']['Latitude'];
      lng: components['schemas']['Longitude'];
      /** Format: double */
      accuracyM: number;
      mocked?: boolean;
      clockRollback?: boolean;
      /** @description Base64 of the 64-byte r‖s. */
      signature: string;
    };
    Record: {
      id: components['schemas']['Uuid'];
      userId: components['schemas']['Id'];
      siteId?: components['schemas']['Id'];
      /** @description Absent with `siteId` when the code named no site of the organisation. */
      siteName?: string;
      type: components['schemas']['RecordType'];
      claimedType?: components['schemas']['RecordType'];
      fixedType?: components['schemas']['RecordType'];
      /**
       * Format: date-time
       * @description With the site's UTC offset at that instant.
       */
      scannedAt: string;
      workDate: components['schemas']['Date'];
      serverStatus: components['schemas']['ServerStatus'];
      reason: components['schemas']['RecordReason'] | null;
      isManual: boolean;
      isVoided: boolean;
      /** @description The record ends a shift that is pending for its length. */
      isLongShift: boolean;
      /** @description The input of the pairing function. Also true on a locked day, where no setting changes a total. */
      longShiftApproved: boolean;
      /** Format: double */
      distanceM?: number;
      /** Format: double */
      accuracyM?: number;
      /** @description Present when the phone reported a simulated location. */
      mocked?: boolean;
      receivedAt: components['schemas']['Timestamp'];
      reviewedAt?: components['schemas']['Timestamp'];
      /** @description The administrator's name. */
      reviewedBy?: string;
      note?: string;
    };
    RecordPage: {
      items: components['schemas']['Record'][];
      nextCursor?: string;
    };
    Review: {
      record: components['schemas']['Record'];
      person: components['schemas']['PersonReference'];
      /** @description The site's radius at the time of the scan. */
      radiusM?: number;
      /**
       * Format: date-time
       * @description The entry of a long shift.
       */
      shiftStartedAt?: string;
    };
    ReviewPage: {
      items: components['schemas']['Review'][];
      nextCursor?: string;
    };
    ReviewRequest: {
      /** @description Needed to accept a record that an administrator has rejected. */
      isOverruling?: boolean;
      decision: components['schemas']['Decision'];
      note?: components['schemas']['Note'];
    };
    /** @enum {string} */
    CorrectionStatus: 'open' | 'approved' | 'declined' | 'withdrawn';
    /**
     * @description `add` takes `siteId`, `type` and `localTime`. `change_time` takes `recordId` and `localTime`. `change_type` takes `recordId` and `type`. `void` takes `recordId`. `accept` takes the `recordId` of a flagged or rejected record, or of the exit of a long shift.
     * @enum {string}
     */
    ChangeKind: 'add' | 'change_time' | 'change_type' | 'void' | 'accept';
    /**
     * @description Which pass through an hour that daylight saving repeats.
     * @enum {string}
     */
    Occurrence: 'first' | 'second';
    Change: {
      kind: components['schemas']['ChangeKind'];
      recordId?: components['schemas']['Uuid'];
      siteId?: components['schemas']['Id'];
      type?: components['schemas']['RecordType'];
      /** @description Wall-clock time at the site, such as `2027-01-11T08:00`. */
      localTime?: string;
      occurrence?: components['schemas']['Occurrence'];
    };
    Changes: components['schemas']['Change'][];
    /** @description A change with what it refers to, as things stood when it was asked for. */
    ChangeSummary: {
      change: components['schemas']['Change'];
      siteName?: string;
      type: components['schemas']['RecordType'];
      /**
       * Format: date-time
       * @description The record's time after the change.
       */
      scannedAt: string;
      /**
       * Format: date-time
       * @description Present for `change_time`.
       */
      originalScannedAt?: string;
    };
    CorrectionRequest: {
      id: components['schemas']['Uuid'];
      changes: components['schemas']['Changes'];
      reason: components['schemas']['RequiredNote'];
    };
    DirectCorrection: {
      id: components['schemas']['Uuid'];
      changes: components['schemas']['Changes'];
      reason: components['schemas']['RequiredNote'];
      /** @description An open request of the same person. No correction is created: that request is approved with these `changes` and with `reason` as its note, and is returned. */
      replacesId?: components['schemas']['Uuid'];
    };
    CorrectionPreviewRequest: {
      changes: components['schemas']['Changes'];
    };
    CorrectionPreview: {
      /** @description The days that change. */
      days: components['schemas']['DayChange'][];
    };
    DayChange: {
      date: components['schemas']['Date'];
      before: components['schemas']['DaySummary'];
      after: components['schemas']['DaySummary'];
    };
    CorrectionDecision: {
      decision: components['schemas']['Decision'];
      note?: components['schemas']['Note'];
    };
    Correction: {
      id: components['schemas']['Uuid'];
      person: components['schemas']['PersonReference'];
      status: components['schemas']['CorrectionStatus'];
      workDate: components['schemas']['Date'];
      changes: components['schemas']['ChangeSummary'][];
      /** @description What the person asked for. Present when an administrator approved other `changes` instead. */
      requestedChanges?: components['schemas']['ChangeSummary'][];
      reason: string;
      /** @description An administrator made it without a request. */
      isDirect: boolean;
      createdAt: components['schemas']['Timestamp'];
      decidedAt?: components['schemas']['Timestamp'];
      /** @description The administrator's name. */
      decidedBy?: string;
      note?: string;
    };
    CorrectionPage: {
      items: components['schemas']['Correction'][];
      nextCursor?: string;
    };
    SiteInput: {
      name: components['schemas']['Name'];
      lat: components['schemas']['Latitude'];
      lng: components['schemas']['Longitude'];
      radiusM: number;
      rotationSec: number;
      /** @description An IANA name. */
      timeZone: string;
    };
    Site: {
      id: components['schemas']['Id'];
      orgId: components['schemas']['Id'];
      name: string;
      lat: components['schemas']['Latitude'];
      lng: components['schemas']['Longitude'];
      radiusM: number;
      rotationSec: number;
      timeZone: string;
    };
    SitePage: {
      items: components['schemas']['Site'][];
      nextCursor?: string;
    };
    DisplayRequest: {
      name: components['schemas']['Name'];
    };
    Display: {
      id: components['schemas']['Id'];
      siteId: components['schemas']['Id'];
      name: string;
      createdAt: components['schemas']['Timestamp'];
      lastContactAt: components['schemas']['Timestamp'];
    };
    DisplayPage: {
      items: components['schemas']['Display'][];
      nextCursor?: string;
    };
    DisplaySession: {
      token: string;
      display: components['schemas']['Display'];
      codes: components['schemas']['DisplayCodes'];
    };
    DisplayCodes: {
      orgId: components['schemas']['Id'];
      siteId: components['schemas']['Id'];
      siteName: string;
      rotationSec: number;
      /** Format: int64 */
      firstWindow: number;
      /** @description One for each window from `firstWindow` on. */
      macs: string[];
      /** @description The site's offset now, then each change of it in the next 24 hours. */
      utcOffsets: components['schemas']['UtcOffset'][];
    };
    UtcOffset: {
      from: components['schemas']['Timestamp'];
      minutes: number;
    };
    PersonReference: {
      id: components['schemas']['Id'];
      fullName: string;
      employeeNo: string;
    };
    /**
     * @description `current` (the default) is active and disabled people. `inactive` is disabled, rejected and deleted.
     * @enum {string}
     */
    PeopleFilter: 'current' | 'admins' | 'inactive' | 'deletion_requested';
    Person: {
      id: components['schemas']['Id'];
      fullName: string;
      /** @description Absent after deletion. */
      email?: string;
      employeeNo: string;
      role: components['schemas']['Role'];
      status: components['schemas']['UserStatus'];
      createdAt: components['schemas']['Timestamp'];
      deletionRequestedAt?: components['schemas']['Timestamp'];
    };
    PersonPage: {
      items: components['schemas']['Person'][];
      nextCursor?: string;
    };
    PersonDetail: {
      person: components['schemas']['Person'];
      /** @description The latest 20, newest first. */
      devices: components['schemas']['Device'][];
    };
    /** @enum {string} */
    DeviceStatus: 'active' | 'revoked';
    Device: {
      id: components['schemas']['Id'];
      platform: components['schemas']['Platform'];
      status: components['schemas']['DeviceStatus'];
      registeredAt: components['schemas']['Timestamp'];
      revokedAt?: components['schemas']['Timestamp'];
    };
    /** @enum {string} */
    AssignableStatus: 'active' | 'disabled';
    PersonUpdate: {
      fullName?: components['schemas']['Name'];
      employeeNo?: components['schemas']['EmployeeNo'];
      role?: components['schemas']['Role'];
      status?: components['schemas']['AssignableStatus'];
      note?: components['schemas']['Note'];
    };
    DeletionDecision: {
      decision: components['schemas']['Decision'];
      note?: components['schemas']['Note'];
    };
    OneTimeCode: {
      code: string;
      expiresAt: components['schemas']['Timestamp'];
    };
    /**
     * @description `partial`: only the e-mail address or only the employee number matches. `no_roster`: none was imported.
     * @enum {string}
     */
    RosterMatch: 'full' | 'partial' | 'none' | 'no_roster';
    Approval: {
      person: components['schemas']['Person'];
      /** @description The name of another pending or active user on the same phone. */
      sharesPhoneWith?: string;
      /** @description The name of another user with the same employee number. */
      sharesEmployeeNoWith?: string;
      rosterMatch: components['schemas']['RosterMatch'];
    };
    ApprovalPage: {
      items: components['schemas']['Approval'][];
      nextCursor?: string;
    };
    ApprovalDecision: {
      userIds: components['schemas']['Id'][];
      decision: components['schemas']['Decision'];
    };
    ApprovalResult: {
      /** @description Those that were still pending. */
      decidedIds: components['schemas']['Id'][];
    };
    OrganisationSettings: {
      weekStart: components['schemas']['Weekday'];
      maxShiftHours: number;
      weeklyOvertimeMinutes: number;
      /** @description Absent for no daily threshold. */
      dailyOvertimeMinutes?: number;
      retentionMonths: number;
    };
    OrganisationInput: {
      name: components['schemas']['Name'];
      settings: components['schemas']['OrganisationSettings'];
    };
    Organisation: {
      id: components['schemas']['Id'];
      name: string;
      code: string;
      settings: components['schemas']['OrganisationSettings'];
    };
    /**
     * @description The properties of `before` and `after`:
     *
     *     | Actions | Properties |
     *     | --- | --- |
     *     | `registration_*`, `person_updated`, `deletion_*` | Those that changed of `fullName`, `employeeNo`, `role`, `status`. |
     *     | `site_*` | Those of `SiteInput`. |
     *     | `display_*` | `name`, `siteName`. |
     *     | `organisation_updated` | `name` and those of `OrganisationSettings`. |
     *     | `record_*`, `correction_*` | `records`: an array of `AuditedRecord`. |
     *     | `period_*` | `lockedThrough`. |
     *     | `roster_imported` | `addedCount`, `updatedCount`. |
     *     | `roster_entry_deleted` | `employeeNo`. |
     * @enum {string}
     */
    AuditAction:
      | 'organisation_created'
      | 'organisation_updated'
      | 'organisation_code_replaced'
      | 'registration_approved'
      | 'registration_rejected'
      | 'person_updated'
      | 'transfer_code_issued'
      | 'reset_code_issued'
      | 'password_reset_by_operator'
      | 'deletion_completed'
      | 'deletion_declined'
      | 'site_created'
      | 'site_updated'
      | 'site_deleted'
      | 'display_started'
      | 'display_revoked'
      | 'record_accepted'
      | 'record_rejected'
      | 'correction_approved'
      | 'correction_declined'
      | 'correction_applied'
      | 'period_locked'
      | 'period_reopened'
      | 'roster_imported'
      | 'roster_entry_deleted';
    AuditedRecord: {
      id: components['schemas']['Uuid'];
      type: components['schemas']['RecordType'];
      scannedAt: components['schemas']['Timestamp'];
      serverStatus: components['schemas']['ServerStatus'];
      isManual: boolean;
      isVoided: boolean;
      isLongShift: boolean;
    };
    AuditEntry: {
      /** Format: int64 */
      id: number;
      action: components['schemas']['AuditAction'];
      /** @description Absent for an operator command. */
      actorName?: string;
      subject?: components['schemas']['PersonReference'];
      createdAt: components['schemas']['Timestamp'];
      before?: {
        [key: string]: unknown;
      };
      after?: {
        [key: string]: unknown;
      };
      note?: string;
    };
    AuditPage: {
      items: components['schemas']['AuditEntry'][];
      nextCursor?: string;
    };
    Overview: {
      atWorkCount: number;
      activeCount: number;
      sites: components['schemas']['SiteOverview'][];
      approvalCount: number;
      reviewCount: number;
      correctionCount: number;
      deletionRequestCount: number;
    };
    SiteOverview: {
      id: components['schemas']['Id'];
      name: string;
      atWorkCount: number;
      displayCount: number;
      /**
       * Format: date-time
       * @description Of the display that has been silent longest. A display calls once a minute.
       */
      lastContactAt?: string;
    };
    Presence: {
      person: components['schemas']['PersonReference'];
      siteName?: string;
      /**
       * Format: date-time
       * @description With the site's UTC offset.
       */
      enteredAt: string;
    };
    PresencePage: {
      items: components['schemas']['Presence'][];
      nextCursor?: string;
    };
    DaySummary: {
      workedMinutes: number;
      pendingMinutes: number;
      openEntry: boolean;
      missingExit: boolean;
      missingEntry: boolean;
      shifts: components['schemas']['Shift'][];
    };
    Shift: {
      /**
       * Format: date-time
       * @description With the site's UTC offset.
       */
      entryAt?: string;
      /**
       * Format: date-time
       * @description With the site's UTC offset.
       */
      exitAt?: string;
      isPending: boolean;
    };
    TimeTotals: {
      /** @description Regular time plus overtime. */
      workedMinutes: number;
      regularMinutes: number;
      overtimeMinutes: number;
      pendingMinutes: number;
      /** @description Days with a pending shift or a missing record. */
      problemDayCount: number;
    };
    TimesheetRow: {
      person: components['schemas']['PersonReference'];
      totals: components['schemas']['TimeTotals'];
    };
    TimesheetPage: {
      items: components['schemas']['TimesheetRow'][];
      nextCursor?: string;
    };
    TimesheetDay: {
      date: components['schemas']['Date'];
      summary: components['schemas']['DaySummary'];
      regularMinutes: number;
      overtimeMinutes: number;
      isLocked: boolean;
    };
    Timesheet: {
      person: components['schemas']['PersonReference'];
      totals: components['schemas']['TimeTotals'];
      /** @description Days with a shift, oldest first. */
      days: components['schemas']['TimesheetDay'][];
    };
    /** @enum {string} */
    ExportReportKind: 'totals' | 'days' | 'records';
    /** @enum {string} */
    ExportFormat: 'csv' | 'xlsx';
    PeriodLock: {
      lockedThrough?: components['schemas']['Date'];
    };
    LockRequest: {
      through: components['schemas']['Date'];
      note?: components['schemas']['Note'];
    };
    ReopenRequest: {
      from: components['schemas']['Date'];
      note: components['schemas']['RequiredNote'];
    };
    /** @enum {string} */
    LockBlockerKind:
      'pending_time' | 'open_entry' | 'missing_exit' | 'missing_entry' | 'open_request';
    LockBlocker: {
      kind: components['schemas']['LockBlockerKind'];
      person: components['schemas']['PersonReference'];
      date: components['schemas']['Date'];
      correctionId?: components['schemas']['Uuid'];
    };
    LockBlockerPage: {
      items: components['schemas']['LockBlocker'][];
      nextCursor?: string;
    };
    RosterEntry: {
      id: components['schemas']['Id'];
      fullName: string;
      email: string;
      employeeNo: string;
    };
    RosterPage: {
      items: components['schemas']['RosterEntry'][];
      nextCursor?: string;
    };
    /** @enum {string} */
    RosterOutcome: 'added' | 'updated' | 'unchanged' | 'invalid';
    /** @enum {string} */
    RosterRowProblem:
      | 'missing_name'
      | 'missing_email'
      | 'missing_employee_no'
      | 'invalid_name'
      | 'invalid_email'
      | 'invalid_employee_no'
      | 'duplicate_email'
      | 'duplicate_employee_no'
      | 'extra_cells';
    RosterRow: {
      /** @description As a spreadsheet numbers it. */
      rowNumber: number;
      fullName: string;
      email: string;
      employeeNo: string;
      outcome: components['schemas']['RosterOutcome'];
      problem?: components['schemas']['RosterRowProblem'];
      conflictingRowNumber?: number;
    };
    RosterResult: {
      addedCount: number;
      updatedCount: number;
      unchangedCount: number;
      invalidCount: number;
      rows: components['schemas']['RosterRow'][];
    };
    /** @enum {string} */
    FileProblemKind:
      | 'unreadable'
      | 'encoding'
      | 'no_header'
      | 'missing_column'
      | 'duplicate_column'
      | 'several_sheets'
      | 'no_rows'
      | 'too_many_rows'
      | 'too_large';
    /** @enum {string} */
    RosterColumn: 'fullName' | 'email' | 'employeeNo';
    FileProblem: {
      kind: components['schemas']['FileProblemKind'];
      rowNumber?: number;
      column?: components['schemas']['RosterColumn'];
    };
  };
  responses: {
    /** @description A refusal or a failure. 429 and 503 carry `Retry-After`. */
    ErrorResponse: {
      headers: {
        [name: string]: unknown;
      };
      content: {
        'application/json': components['schemas']['ErrorBody'];
      };
    };
  };
  parameters: {
    IdParam: components['schemas']['Id'];
    RecordIdParam: components['schemas']['Uuid'];
    CorrectionIdParam: components['schemas']['Uuid'];
    /** @description The `nextCursor` of the previous page. */
    CursorParam: string;
    LimitParam: number;
    RecordLimitParam: number;
    /** @description First date. */
    FromParam: components['schemas']['Date'];
    /** @description Last date, inclusive. */
    ToParam: components['schemas']['Date'];
    ThroughParam: components['schemas']['Date'];
    /** @description An employee may name only themselves. */
    UserIdParam: components['schemas']['Id'];
    /** @description Only shifts that began at this site. */
    SiteIdParam: components['schemas']['Id'];
    AuditRecordIdParam: components['schemas']['Uuid'];
    /** @description Part of a name, an e-mail address or an employee number. */
    SearchParam: string;
    PeopleFilterParam: components['schemas']['PeopleFilter'];
    CorrectionStatusParam: components['schemas']['CorrectionStatus'];
    ReportParam: components['schemas']['ExportReportKind'];
    FormatParam: components['schemas']['ExportFormat'];
    /** @description The first window that the display lacks. Ignored unless it lies in the next 24 hours. */
    FromWindowParam: number;
  };
  requestBodies: {
    RosterFile: {
      content: {
        'multipart/form-data': {
          /**
           * Format: binary
           * @description CSV or XLSX with name, e-mail and employee number.
           */
          file: string;
        };
      };
    };
  };
  headers: never;
  pathItems: never;
}
export type $defs = Record<string, never>;
export interface operations {
  getLiveness: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Success. */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      default: components['responses']['ErrorResponse'];
    };
  };
  getReadiness: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Success. */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      default: components['responses']['ErrorResponse'];
    };
  };
  register: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['RegisterRequest'];
      };
    };
    responses: {
      /** @description Success. */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Session'];
        };
      };
      default: components['responses']['ErrorResponse'];
    };
  };
  login: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['LoginRequest'];
      };
    };
    responses: {
      /** @description Success. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Session'];
        };
      };
      default: components['responses']['ErrorResponse'];
    };
  };
  logout: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Success. */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      default: components['responses']['ErrorResponse'];
    };
  };
  requestPasswordReset: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['PasswordResetRequest'];
      };
    };
    responses: {
      /** @description Success. */
      202: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['PasswordResetReceipt'];
        };
      };
      default: components['responses']['ErrorResponse'];
    };
  };
  confirmPasswordReset: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['PasswordResetConfirmation'];
      };
    };
    responses: {
      /** @description Success. */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      default: components['responses']['ErrorResponse'];
    };
  };
  getMe: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Success. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Me'];
        };
      };
      default: components['responses']['ErrorResponse'];
    };
  };
  setLanguage: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['LanguageRequest'];
      };
    };
    responses: {
      /** @description Success. */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      default: components['responses']['ErrorResponse'];
    };
  };
  setPushToken: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['PushTokenRequest'];
      };
    };
    responses: {
      /** @description Success. */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      default: components['responses']['ErrorResponse'];
    };
  };
  changePassword: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['PasswordChangeRequest'];
      };
    };
    responses: {
      /** @description Success. */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      default: components['responses']['ErrorResponse'];
    };
  };
  requestDeletion: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Success. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Me'];
        };
      };
      default: components['responses']['ErrorResponse'];
    };
  };
  withdrawDeletionRequest: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Success. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Me'];
        };
      };
      default: components['responses']['ErrorResponse'];
    };
  };
  registerFirstDevice: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['DeviceRegistration'];
      };
    };
    responses: {
      /** @description Success. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Me'];
        };
      };
      default: components['responses']['ErrorResponse'];
    };
  };
  transferDevice: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['TransferRequest'];
      };
    };
    responses: {
      /** @description Success. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Me'];
        };
      };
      default: components['responses']['ErrorResponse'];
    };
  };
  streamEvents: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Success. */
      101: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Event'];
        };
      };
      default: components['responses']['ErrorResponse'];
    };
  };
  listRecords: {
    parameters: {
      query: {
        /** @description First date. */
        from: components['parameters']['FromParam'];
        /** @description Last date, inclusive. */
        to: components['parameters']['ToParam'];
        /** @description An employee may name only themselves. */
        userId?: components['parameters']['UserIdParam'];
        /** @description The `nextCursor` of the previous page. */
        cursor?: components['parameters']['CursorParam'];
        limit?: components['parameters']['RecordLimitParam'];
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Success. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['RecordPage'];
        };
      };
      default: components['responses']['ErrorResponse'];
    };
  };
  uploadRecord: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['RecordUpload'];
      };
    };
    responses: {
      /** @description Success. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Record'];
        };
      };
      default: components['responses']['ErrorResponse'];
    };
  };
  getRecord: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components['parameters']['RecordIdParam'];
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Success. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Record'];
        };
      };
      default: components['responses']['ErrorResponse'];
    };
  };
  listReviews: {
    parameters: {
      query?: {
        /** @description The `nextCursor` of the previous page. */
        cursor?: components['parameters']['CursorParam'];
        limit?: components['parameters']['LimitParam'];
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Success. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ReviewPage'];
        };
      };
      default: components['responses']['ErrorResponse'];
    };
  };
  reviewRecord: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components['parameters']['RecordIdParam'];
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['ReviewRequest'];
      };
    };
    responses: {
      /** @description Success. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Record'];
        };
      };
      default: components['responses']['ErrorResponse'];
    };
  };
  listCorrections: {
    parameters: {
      query?: {
        /** @description An employee may name only themselves. */
        userId?: components['parameters']['UserIdParam'];
        status?: components['parameters']['CorrectionStatusParam'];
        /** @description The `nextCursor` of the previous page. */
        cursor?: components['parameters']['CursorParam'];
        limit?: components['parameters']['LimitParam'];
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Success. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['CorrectionPage'];
        };
      };
      default: components['responses']['ErrorResponse'];
    };
  };
  requestCorrection: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['CorrectionRequest'];
      };
    };
    responses: {
      /** @description Success. */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Correction'];
        };
      };
      default: components['responses']['ErrorResponse'];
    };
  };
  applyCorrection: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components['parameters']['IdParam'];
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['DirectCorrection'];
      };
    };
    responses: {
      /** @description Success. */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Correction'];
        };
      };
      default: components['responses']['ErrorResponse'];
    };
  };
  previewCorrection: {
    parameters: {
      query?: {
        /** @description An employee may name only themselves. */
        userId?: components['parameters']['UserIdParam'];
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['CorrectionPreviewRequest'];
      };
    };
    responses: {
      /** @description Success. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['CorrectionPreview'];
        };
      };
      default: components['responses']['ErrorResponse'];
    };
  };
  getCorrection: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components['parameters']['CorrectionIdParam'];
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Success. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Correction'];
        };
      };
      default: components['responses']['ErrorResponse'];
    };
  };
  withdrawCorrection: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components['parameters']['CorrectionIdParam'];
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Success. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Correction'];
        };
      };
      default: components['responses']['ErrorResponse'];
    };
  };
  decideCorrection: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components['parameters']['CorrectionIdParam'];
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['CorrectionDecision'];
      };
    };
    responses: {
      /** @description Success. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Correction'];
        };
      };
      default: components['responses']['ErrorResponse'];
    };
  };
  listSites: {
    parameters: {
      query?: {
        /** @description The `nextCursor` of the previous page. */
        cursor?: components['parameters']['CursorParam'];
        limit?: components['parameters']['LimitParam'];
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Success. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['SitePage'];
        };
      };
      default: components['responses']['ErrorResponse'];
    };
  };
  createSite: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['SiteInput'];
      };
    };
    responses: {
      /** @description Success. */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Site'];
        };
      };
      default: components['responses']['ErrorResponse'];
    };
  };
  getSite: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components['parameters']['IdParam'];
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Success. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Site'];
        };
      };
      default: components['responses']['ErrorResponse'];
    };
  };
  updateSite: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components['parameters']['IdParam'];
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['SiteInput'];
      };
    };
    responses: {
      /** @description Success. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Site'];
        };
      };
      default: components['responses']['ErrorResponse'];
    };
  };
  deleteSite: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components['parameters']['IdParam'];
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Success. */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      default: components['responses']['ErrorResponse'];
    };
  };
  listDisplays: {
    parameters: {
      query?: {
        /** @description The `nextCursor` of the previous page. */
        cursor?: components['parameters']['CursorParam'];
        limit?: components['parameters']['LimitParam'];
      };
      header?: never;
      path: {
        id: components['parameters']['IdParam'];
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Success. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['DisplayPage'];
        };
      };
      default: components['responses']['ErrorResponse'];
    };
  };
  startDisplay: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components['parameters']['IdParam'];
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['DisplayRequest'];
      };
    };
    responses: {
      /** @description Success. */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['DisplaySession'];
        };
      };
      default: components['responses']['ErrorResponse'];
    };
  };
  revokeDisplay: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components['parameters']['IdParam'];
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Success. */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      default: components['responses']['ErrorResponse'];
    };
  };
  getDisplayCodes: {
    parameters: {
      query?: {
        /** @description The first window that the display lacks. Ignored unless it lies in the next 24 hours. */
        fromWindow?: components['parameters']['FromWindowParam'];
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Success. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['DisplayCodes'];
        };
      };
      default: components['responses']['ErrorResponse'];
    };
  };
  listApprovals: {
    parameters: {
      query?: {
        /** @description The `nextCursor` of the previous page. */
        cursor?: components['parameters']['CursorParam'];
        limit?: components['parameters']['LimitParam'];
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Success. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ApprovalPage'];
        };
      };
      default: components['responses']['ErrorResponse'];
    };
  };
  decideApprovals: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['ApprovalDecision'];
      };
    };
    responses: {
      /** @description Success. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ApprovalResult'];
        };
      };
      default: components['responses']['ErrorResponse'];
    };
  };
  listPeople: {
    parameters: {
      query?: {
        /** @description Part of a name, an e-mail address or an employee number. */
        search?: components['parameters']['SearchParam'];
        filter?: components['parameters']['PeopleFilterParam'];
        /** @description The `nextCursor` of the previous page. */
        cursor?: components['parameters']['CursorParam'];
        limit?: components['parameters']['LimitParam'];
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Success. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['PersonPage'];
        };
      };
      default: components['responses']['ErrorResponse'];
    };
  };
  getPerson: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components['parameters']['IdParam'];
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Success. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['PersonDetail'];
        };
      };
      default: components['responses']['ErrorResponse'];
    };
  };
  updatePerson: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components['parameters']['IdParam'];
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['PersonUpdate'];
      };
    };
    responses: {
      /** @description Success. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['PersonDetail'];
        };
      };
      default: components['responses']['ErrorResponse'];
    };
  };
  issueTransferCode: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components['parameters']['IdParam'];
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Success. */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['OneTimeCode'];
        };
      };
      default: components['responses']['ErrorResponse'];
    };
  };
  issueResetCode: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components['parameters']['IdParam'];
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Success. */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['OneTimeCode'];
        };
      };
      default: components['responses']['ErrorResponse'];
    };
  };
  decideDeletion: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components['parameters']['IdParam'];
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['DeletionDecision'];
      };
    };
    responses: {
      /** @description Success. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['PersonDetail'];
        };
      };
      default: components['responses']['ErrorResponse'];
    };
  };
  getOrganisation: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Success. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Organisation'];
        };
      };
      default: components['responses']['ErrorResponse'];
    };
  };
  updateOrganisation: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['OrganisationInput'];
      };
    };
    responses: {
      /** @description Success. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Organisation'];
        };
      };
      default: components['responses']['ErrorResponse'];
    };
  };
  replaceOrganisationCode: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Success. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Organisation'];
        };
      };
      default: components['responses']['ErrorResponse'];
    };
  };
  listAuditEntries: {
    parameters: {
      query?: {
        /** @description An employee may name only themselves. */
        userId?: components['parameters']['UserIdParam'];
        recordId?: components['parameters']['AuditRecordIdParam'];
        /** @description The `nextCursor` of the previous page. */
        cursor?: components['parameters']['CursorParam'];
        limit?: components['parameters']['LimitParam'];
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Success. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['AuditPage'];
        };
      };
      default: components['responses']['ErrorResponse'];
    };
  };
  getOverview: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Success. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Overview'];
        };
      };
      default: components['responses']['ErrorResponse'];
    };
  };
  listPresence: {
    parameters: {
      query?: {
        /** @description Only shifts that began at this site. */
        siteId?: components['parameters']['SiteIdParam'];
        /** @description The `nextCursor` of the previous page. */
        cursor?: components['parameters']['CursorParam'];
        limit?: components['parameters']['LimitParam'];
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Success. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['PresencePage'];
        };
      };
      default: components['responses']['ErrorResponse'];
    };
  };
  listTimesheets: {
    parameters: {
      query: {
        /** @description First date. */
        from: components['parameters']['FromParam'];
        /** @description Last date, inclusive. */
        to: components['parameters']['ToParam'];
        /** @description Only shifts that began at this site. */
        siteId?: components['parameters']['SiteIdParam'];
        /** @description Part of a name, an e-mail address or an employee number. */
        search?: components['parameters']['SearchParam'];
        /** @description The `nextCursor` of the previous page. */
        cursor?: components['parameters']['CursorParam'];
        limit?: components['parameters']['LimitParam'];
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Success. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['TimesheetPage'];
        };
      };
      default: components['responses']['ErrorResponse'];
    };
  };
  getTimesheetTotals: {
    parameters: {
      query: {
        /** @description First date. */
        from: components['parameters']['FromParam'];
        /** @description Last date, inclusive. */
        to: components['parameters']['ToParam'];
        /** @description Only shifts that began at this site. */
        siteId?: components['parameters']['SiteIdParam'];
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Success. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['TimeTotals'];
        };
      };
      default: components['responses']['ErrorResponse'];
    };
  };
  getTimesheet: {
    parameters: {
      query: {
        /** @description First date. */
        from: components['parameters']['FromParam'];
        /** @description Last date, inclusive. */
        to: components['parameters']['ToParam'];
        /** @description Only shifts that began at this site. */
        siteId?: components['parameters']['SiteIdParam'];
      };
      header?: never;
      path: {
        id: components['parameters']['IdParam'];
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Success. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Timesheet'];
        };
      };
      default: components['responses']['ErrorResponse'];
    };
  };
  exportReport: {
    parameters: {
      query: {
        /** @description First date. */
        from: components['parameters']['FromParam'];
        /** @description Last date, inclusive. */
        to: components['parameters']['ToParam'];
        report: components['parameters']['ReportParam'];
        format: components['parameters']['FormatParam'];
        /** @description Only shifts that began at this site. */
        siteId?: components['parameters']['SiteIdParam'];
        /** @description An employee may name only themselves. */
        userId?: components['parameters']['UserIdParam'];
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description The file. A failure after the first byte aborts the connection. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'text/csv': string;
          'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet': string;
        };
      };
      default: components['responses']['ErrorResponse'];
    };
  };
  getPeriodLock: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Success. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['PeriodLock'];
        };
      };
      default: components['responses']['ErrorResponse'];
    };
  };
  lockPeriod: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['LockRequest'];
      };
    };
    responses: {
      /** @description Success. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['PeriodLock'];
        };
      };
      default: components['responses']['ErrorResponse'];
    };
  };
  listLockBlockers: {
    parameters: {
      query: {
        through: components['parameters']['ThroughParam'];
        /** @description The `nextCursor` of the previous page. */
        cursor?: components['parameters']['CursorParam'];
        limit?: components['parameters']['LimitParam'];
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Success. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['LockBlockerPage'];
        };
      };
      default: components['responses']['ErrorResponse'];
    };
  };
  reopenPeriod: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['ReopenRequest'];
      };
    };
    responses: {
      /** @description Success. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['PeriodLock'];
        };
      };
      default: components['responses']['ErrorResponse'];
    };
  };
  listRoster: {
    parameters: {
      query?: {
        /** @description Part of a name, an e-mail address or an employee number. */
        search?: components['parameters']['SearchParam'];
        /** @description The `nextCursor` of the previous page. */
        cursor?: components['parameters']['CursorParam'];
        limit?: components['parameters']['LimitParam'];
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Success. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['RosterPage'];
        };
      };
      default: components['responses']['ErrorResponse'];
    };
  };
  previewRoster: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: components['requestBodies']['RosterFile'];
    responses: {
      /** @description Success. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['RosterResult'];
        };
      };
      default: components['responses']['ErrorResponse'];
    };
  };
  importRoster: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: components['requestBodies']['RosterFile'];
    responses: {
      /** @description Success. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['RosterResult'];
        };
      };
      default: components['responses']['ErrorResponse'];
    };
  };
  deleteRosterEntry: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components['parameters']['IdParam'];
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Success. */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      default: components['responses']['ErrorResponse'];
    };
  };
}
