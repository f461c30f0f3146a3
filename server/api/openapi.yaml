openapi: 3.0.3
info:
  title: Shiftmark API
  version: 1.0.0
  description: |
    Every response carries `X-Server-Time` (epoch milliseconds) and `X-Request-Id`. A response may carry a renewed token in
    `X-Session-Token`. An optional property without a value is absent.

    `x-access` names who may call an operation:

    | Value | Caller |
    | --- | --- |
    | `public` | Anyone. |
    | `session` | Any signed-in user, whatever their status or device. |
    | `applicant` | A pending or active user, unless the session's device is revoked. |
    | `active` | An active user, unless the session's device is revoked. |
    | `member` | As `active`, on the user's own phone or as an administrator. |
    | `admin` | As `active`, with the administrator role. |
    | `display` | A display token. |

    Limits: a JSON body holds at most 64 KiB, a roster file 5 MB and 20,000 rows, and a date range 366 days. Dates lie in
    the years 1900 to 2999.
security:
  - bearerAuth: []
paths:
  /healthz:
    get:
      operationId: getLiveness
      tags: [operations]
      x-access: public
      security: []
      summary: Report that the process is running
      responses:
        '204': { description: Success. }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /readyz:
    get:
      operationId: getReadiness
      tags: [operations]
      x-access: public
      security: []
      summary: Report that the database is reachable
      responses:
        '204': { description: Success. }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /auth/register:
    post:
      operationId: register
      tags: [account]
      x-access: public
      security: []
      summary: Create a pending account and bind this phone to it
      description: >-
        Errors: `invalid_org_code`, `email_taken`, `too_many_attempts`.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/RegisterRequest' } } }
      responses:
        '201':
          description: Success.
          content: { application/json: { schema: { $ref: '#/components/schemas/Session' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /auth/login:
    post:
      operationId: login
      tags: [account]
      x-access: public
      security: []
      summary: Start a session
      description: >-
        Succeeds for every status but `deleted`. The session is bound to the user's active device if that has the same
        `installationId`. Errors: `invalid_credentials`, `too_many_attempts`.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/LoginRequest' } } }
      responses:
        '200':
          description: Success.
          content: { application/json: { schema: { $ref: '#/components/schemas/Session' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /auth/logout:
    post:
      operationId: logout
      tags: [account]
      x-access: session
      summary: End this session
      responses:
        '204': { description: Success. }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /auth/password-reset:
    post:
      operationId: requestPasswordReset
      tags: [account]
      x-access: public
      security: []
      summary: Mail a one-time reset code
      description: >-
        The response is the same whether or not the address exists.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PasswordResetRequest' } } }
      responses:
        '202':
          description: Success.
          content: { application/json: { schema: { $ref: '#/components/schemas/PasswordResetReceipt' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /auth/password-reset/confirm:
    post:
      operationId: confirmPasswordReset
      tags: [account]
      x-access: public
      security: []
      summary: Set a new password with a one-time code
      description: >-
        Ends every session of the user. Errors: `invalid_code`, `too_many_attempts`.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PasswordResetConfirmation' } } }
      responses:
        '204': { description: Success. }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /me:
    get:
      operationId: getMe
      tags: [account]
      x-access: session
      summary: Read the signed-in user, their organisation and their active device
      responses:
        '200':
          description: Success.
          content: { application/json: { schema: { $ref: '#/components/schemas/Me' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /me/language:
    put:
      operationId: setLanguage
      tags: [account]
      x-access: applicant
      summary: Set the language of mail to this user
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/LanguageRequest' } } }
      responses:
        '204': { description: Success. }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /me/push-token:
    put:
      operationId: setPushToken
      tags: [account]
      x-access: applicant
      summary: Record this session's push token
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PushTokenRequest' } } }
      responses:
        '204': { description: Success. }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /me/password:
    post:
      operationId: changePassword
      tags: [account]
      x-access: member
      summary: Change the password and end other sessions
      description: >-
        Errors: `wrong_password`, `too_many_attempts`.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PasswordChangeRequest' } } }
      responses:
        '204': { description: Success. }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /me/deletion-request:
    post:
      operationId: requestDeletion
      tags: [account]
      x-access: member
      summary: Ask an administrator to delete this account
      description: >-
        Errors: `last_admin`.
      responses:
        '200':
          description: Success.
          content: { application/json: { schema: { $ref: '#/components/schemas/Me' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
    delete:
      operationId: withdrawDeletionRequest
      tags: [account]
      x-access: member
      summary: Withdraw the deletion request
      responses:
        '200':
          description: Success.
          content: { application/json: { schema: { $ref: '#/components/schemas/Me' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /devices:
    post:
      operationId: registerFirstDevice
      tags: [account]
      x-access: active
      summary: Bind this phone to an account that has never had one
      description: >-
        Binds the calling session. Safe to retry with the same key. Errors: `transfer_required`.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/DeviceRegistration' } } }
      responses:
        '200':
          description: Success.
          content: { application/json: { schema: { $ref: '#/components/schemas/Me' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /devices/transfer:
    post:
      operationId: transferDevice
      tags: [account]
      x-access: active
      summary: Move the account to this phone with a one-time code
      description: >-
        Revokes the old device and binds the calling session. Safe to retry with the same code and key. The fifth
        wrong code locks the user out for 15 minutes. Errors: `invalid_code`, `too_many_attempts`.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/TransferRequest' } } }
      responses:
        '200':
          description: Success.
          content: { application/json: { schema: { $ref: '#/components/schemas/Me' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /events:
    get:
      operationId: streamEvents
      tags: [events]
      x-access: applicant
      summary: Open the WebSocket of live events
      description: >-
        Offer the subprotocols `shiftmark.v1` and `bearer.<token>`. Each text message is an `Event`.
      responses:
        '101':
          description: Success.
          content: { application/json: { schema: { $ref: '#/components/schemas/Event' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /records:
    post:
      operationId: uploadRecord
      tags: [records]
      x-access: session
      summary: Store a signed scan and return its verdict
      description: >-
        A well-formed record is always stored. A replay returns the stored verdict. Errors: `record_conflict`.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/RecordUpload' } } }
      responses:
        '200':
          description: Success.
          content: { application/json: { schema: { $ref: '#/components/schemas/Record' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
    get:
      operationId: listRecords
      tags: [records]
      x-access: member
      summary: List one person's records by work date, oldest first
      description: >-
        A shift belongs to the date of its entry, so a range holds whole shifts.
      parameters:
        - $ref: '#/components/parameters/FromParam'
        - $ref: '#/components/parameters/ToParam'
        - $ref: '#/components/parameters/UserIdParam'
        - $ref: '#/components/parameters/CursorParam'
        - $ref: '#/components/parameters/RecordLimitParam'
      responses:
        '200':
          description: Success.
          content: { application/json: { schema: { $ref: '#/components/schemas/RecordPage' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /records/{id}:
    get:
      operationId: getRecord
      tags: [records]
      x-access: member
      summary: Read one record
      description: >-
        An employee can read only their own.
      parameters:
        - $ref: '#/components/parameters/RecordIdParam'
      responses:
        '200':
          description: Success.
          content: { application/json: { schema: { $ref: '#/components/schemas/Record' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /reviews:
    get:
      operationId: listReviews
      tags: [records]
      x-access: admin
      summary: List flagged records, rejected records and long shifts that await a decision, newest first
      parameters:
        - $ref: '#/components/parameters/CursorParam'
        - $ref: '#/components/parameters/LimitParam'
      responses:
        '200':
          description: Success.
          content: { application/json: { schema: { $ref: '#/components/schemas/ReviewPage' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /records/{id}/review:
    post:
      operationId: reviewRecord
      tags: [records]
      x-access: admin
      summary: Accept or reject a record or the long shift that it ends
      description: >-
        Errors: `already_decided`, `invalid_signature`, `own_time`, `period_locked`, `time_conflict`.
      parameters:
        - $ref: '#/components/parameters/RecordIdParam'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ReviewRequest' } } }
      responses:
        '200':
          description: Success.
          content: { application/json: { schema: { $ref: '#/components/schemas/Record' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /corrections:
    get:
      operationId: listCorrections
      tags: [corrections]
      x-access: member
      summary: List corrections, newest first
      description: >-
        Without `userId`, an administrator gets those of the whole organisation.
      parameters:
        - $ref: '#/components/parameters/UserIdParam'
        - $ref: '#/components/parameters/CorrectionStatusParam'
        - $ref: '#/components/parameters/CursorParam'
        - $ref: '#/components/parameters/LimitParam'
      responses:
        '200':
          description: Success.
          content: { application/json: { schema: { $ref: '#/components/schemas/CorrectionPage' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
    post:
      operationId: requestCorrection
      tags: [corrections]
      x-access: member
      summary: Ask for a correction of the caller's own time
      description: >-
        Idempotent on `id`. Errors: `invalid_change`, `ambiguous_time`, `nonexistent_time`, `future_time`,
        `time_conflict`, `invalid_signature`, `period_locked`, `limit_reached`.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/CorrectionRequest' } } }
      responses:
        '201':
          description: Success.
          content: { application/json: { schema: { $ref: '#/components/schemas/Correction' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /people/{id}/corrections:
    post:
      operationId: applyCorrection
      tags: [corrections]
      x-access: admin
      summary: Correct a person's time directly
      description: >-
        Idempotent on `id`, or on `replacesId` when that is given. Errors: `already_decided`, `own_time`, `invalid_change`,
        `ambiguous_time`, `nonexistent_time`, `future_time`, `time_conflict`, `invalid_signature`, `period_locked`.
      parameters:
        - $ref: '#/components/parameters/IdParam'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/DirectCorrection' } } }
      responses:
        '201':
          description: Success.
          content: { application/json: { schema: { $ref: '#/components/schemas/Correction' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /correction-previews:
    post:
      operationId: previewCorrection
      tags: [corrections]
      x-access: member
      summary: Compute the affected days before and after, and save nothing
      description: >-
        Errors: `invalid_change`, `ambiguous_time`, `nonexistent_time`, `future_time`, `time_conflict`,
        `invalid_signature`, `period_locked`.
      parameters:
        - $ref: '#/components/parameters/UserIdParam'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/CorrectionPreviewRequest' } } }
      responses:
        '200':
          description: Success.
          content: { application/json: { schema: { $ref: '#/components/schemas/CorrectionPreview' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /corrections/{id}:
    get:
      operationId: getCorrection
      tags: [corrections]
      x-access: member
      summary: Read one correction
      parameters:
        - $ref: '#/components/parameters/CorrectionIdParam'
      responses:
        '200':
          description: Success.
          content: { application/json: { schema: { $ref: '#/components/schemas/Correction' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
    delete:
      operationId: withdrawCorrection
      tags: [corrections]
      x-access: member
      summary: Withdraw the caller's open request
      description: >-
        Errors: `already_decided`.
      parameters:
        - $ref: '#/components/parameters/CorrectionIdParam'
      responses:
        '200':
          description: Success.
          content: { application/json: { schema: { $ref: '#/components/schemas/Correction' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /corrections/{id}/decision:
    post:
      operationId: decideCorrection
      tags: [corrections]
      x-access: admin
      summary: Approve or decline a request
      description: >-
        Errors: `already_decided`, `own_time`, `invalid_change`, `ambiguous_time`, `nonexistent_time`, `future_time`,
        `time_conflict`, `invalid_signature`, `period_locked`.
      parameters:
        - $ref: '#/components/parameters/CorrectionIdParam'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/CorrectionDecision' } } }
      responses:
        '200':
          description: Success.
          content: { application/json: { schema: { $ref: '#/components/schemas/Correction' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /sites:
    get:
      operationId: listSites
      tags: [sites]
      x-access: member
      summary: List sites by name
      parameters:
        - $ref: '#/components/parameters/CursorParam'
        - $ref: '#/components/parameters/LimitParam'
      responses:
        '200':
          description: Success.
          content: { application/json: { schema: { $ref: '#/components/schemas/SitePage' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
    post:
      operationId: createSite
      tags: [sites]
      x-access: admin
      summary: Create a site
      description: >-
        An organisation has at most 500 sites. Errors: `limit_reached`.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/SiteInput' } } }
      responses:
        '201':
          description: Success.
          content: { application/json: { schema: { $ref: '#/components/schemas/Site' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /sites/{id}:
    get:
      operationId: getSite
      tags: [sites]
      x-access: member
      summary: Read one site
      parameters:
        - $ref: '#/components/parameters/IdParam'
      responses:
        '200':
          description: Success.
          content: { application/json: { schema: { $ref: '#/components/schemas/Site' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
    put:
      operationId: updateSite
      tags: [sites]
      x-access: admin
      summary: Change a site
      description: >-
        Earlier scans are judged by the version in force at their time.
      parameters:
        - $ref: '#/components/parameters/IdParam'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/SiteInput' } } }
      responses:
        '200':
          description: Success.
          content: { application/json: { schema: { $ref: '#/components/schemas/Site' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
    delete:
      operationId: deleteSite
      tags: [sites]
      x-access: admin
      summary: Delete a site and revoke its displays
      description: >-
        Its records stay.
      parameters:
        - $ref: '#/components/parameters/IdParam'
      responses:
        '204': { description: Success. }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /sites/{id}/displays:
    get:
      operationId: listDisplays
      tags: [sites]
      x-access: admin
      summary: List a site's displays, newest first
      parameters:
        - $ref: '#/components/parameters/IdParam'
        - $ref: '#/components/parameters/CursorParam'
        - $ref: '#/components/parameters/LimitParam'
      responses:
        '200':
          description: Success.
          content: { application/json: { schema: { $ref: '#/components/schemas/DisplayPage' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
    post:
      operationId: startDisplay
      tags: [sites]
      x-access: admin
      summary: Exchange this session for a display token
      description: >-
        The calling session ends.
      parameters:
        - $ref: '#/components/parameters/IdParam'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/DisplayRequest' } } }
      responses:
        '201':
          description: Success.
          content: { application/json: { schema: { $ref: '#/components/schemas/DisplaySession' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /displays/{id}:
    delete:
      operationId: revokeDisplay
      tags: [sites]
      x-access: admin
      summary: Revoke a display
      parameters:
        - $ref: '#/components/parameters/IdParam'
      responses:
        '204': { description: Success. }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /display/codes:
    get:
      operationId: getDisplayCodes
      tags: [sites]
      x-access: display
      summary: Read the next 24 hours of the display's codes
      description: >-
        Updates the display's last contact. A revoked display gets 401.
      parameters:
        - $ref: '#/components/parameters/FromWindowParam'
      responses:
        '200':
          description: Success.
          content: { application/json: { schema: { $ref: '#/components/schemas/DisplayCodes' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /approvals:
    get:
      operationId: listApprovals
      tags: [people]
      x-access: admin
      summary: List pending registrations, oldest first
      parameters:
        - $ref: '#/components/parameters/CursorParam'
        - $ref: '#/components/parameters/LimitParam'
      responses:
        '200':
          description: Success.
          content: { application/json: { schema: { $ref: '#/components/schemas/ApprovalPage' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
    post:
      operationId: decideApprovals
      tags: [people]
      x-access: admin
      summary: Approve or reject registrations
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ApprovalDecision' } } }
      responses:
        '200':
          description: Success.
          content: { application/json: { schema: { $ref: '#/components/schemas/ApprovalResult' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /people:
    get:
      operationId: listPeople
      tags: [people]
      x-access: admin
      summary: List people by name
      parameters:
        - $ref: '#/components/parameters/SearchParam'
        - $ref: '#/components/parameters/PeopleFilterParam'
        - $ref: '#/components/parameters/CursorParam'
        - $ref: '#/components/parameters/LimitParam'
      responses:
        '200':
          description: Success.
          content: { application/json: { schema: { $ref: '#/components/schemas/PersonPage' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /people/{id}:
    get:
      operationId: getPerson
      tags: [people]
      x-access: admin
      summary: Read a person and their devices
      parameters:
        - $ref: '#/components/parameters/IdParam'
      responses:
        '200':
          description: Success.
          content: { application/json: { schema: { $ref: '#/components/schemas/PersonDetail' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
    patch:
      operationId: updatePerson
      tags: [people]
      x-access: admin
      summary: Change a person's name, employee number, role or status
      description: >-
        Errors: `last_admin`, `invalid_state`.
      parameters:
        - $ref: '#/components/parameters/IdParam'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PersonUpdate' } } }
      responses:
        '200':
          description: Success.
          content: { application/json: { schema: { $ref: '#/components/schemas/PersonDetail' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /people/{id}/transfer-code:
    post:
      operationId: issueTransferCode
      tags: [people]
      x-access: admin
      summary: Issue a one-time device transfer code
      description: >-
        Replaces any earlier code. Errors: `invalid_state`.
      parameters:
        - $ref: '#/components/parameters/IdParam'
      responses:
        '201':
          description: Success.
          content: { application/json: { schema: { $ref: '#/components/schemas/OneTimeCode' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /people/{id}/reset-code:
    post:
      operationId: issueResetCode
      tags: [people]
      x-access: admin
      summary: Issue a one-time password reset code
      description: >-
        Replaces any earlier code. Errors: `invalid_state`.
      parameters:
        - $ref: '#/components/parameters/IdParam'
      responses:
        '201':
          description: Success.
          content: { application/json: { schema: { $ref: '#/components/schemas/OneTimeCode' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /people/{id}/deletion:
    post:
      operationId: decideDeletion
      tags: [people]
      x-access: admin
      summary: Complete or decline a deletion request
      description: >-
        A disabled or rejected person cannot make a request, so `accept` deletes their account without one. Errors:
        `already_decided`, `last_admin`.
      parameters:
        - $ref: '#/components/parameters/IdParam'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/DeletionDecision' } } }
      responses:
        '200':
          description: Success.
          content: { application/json: { schema: { $ref: '#/components/schemas/PersonDetail' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /organisation:
    put:
      operationId: updateOrganisation
      tags: [organisation]
      x-access: admin
      summary: Change the organisation's name and settings
      description: >-
        Locked days keep their totals.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/OrganisationInput' } } }
      responses:
        '200':
          description: Success.
          content: { application/json: { schema: { $ref: '#/components/schemas/Organisation' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
    get:
      operationId: getOrganisation
      tags: [organisation]
      x-access: admin
      summary: Read the organisation with its code
      responses:
        '200':
          description: Success.
          content: { application/json: { schema: { $ref: '#/components/schemas/Organisation' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /organisation/code:
    post:
      operationId: replaceOrganisationCode
      tags: [organisation]
      x-access: admin
      summary: Replace the organisation code
      responses:
        '200':
          description: Success.
          content: { application/json: { schema: { $ref: '#/components/schemas/Organisation' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /audit:
    get:
      operationId: listAuditEntries
      tags: [organisation]
      x-access: member
      summary: List audit entries, newest first
      description: >-
        An employee gets only the entries about their own time. Without `userId`, an administrator gets those of the
        whole organisation.
      parameters:
        - $ref: '#/components/parameters/UserIdParam'
        - $ref: '#/components/parameters/AuditRecordIdParam'
        - $ref: '#/components/parameters/CursorParam'
        - $ref: '#/components/parameters/LimitParam'
      responses:
        '200':
          description: Success.
          content: { application/json: { schema: { $ref: '#/components/schemas/AuditPage' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /overview:
    get:
      operationId: getOverview
      tags: [reports]
      x-access: admin
      summary: Count who is at work and what needs attention
      responses:
        '200':
          description: Success.
          content: { application/json: { schema: { $ref: '#/components/schemas/Overview' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /presence:
    get:
      operationId: listPresence
      tags: [reports]
      x-access: admin
      summary: List who is at work now
      parameters:
        - $ref: '#/components/parameters/SiteIdParam'
        - $ref: '#/components/parameters/CursorParam'
        - $ref: '#/components/parameters/LimitParam'
      responses:
        '200':
          description: Success.
          content: { application/json: { schema: { $ref: '#/components/schemas/PresencePage' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /timesheets:
    get:
      operationId: listTimesheets
      tags: [reports]
      x-access: admin
      summary: 'List totals per person: people with problems first, then by name'
      parameters:
        - $ref: '#/components/parameters/FromParam'
        - $ref: '#/components/parameters/ToParam'
        - $ref: '#/components/parameters/SiteIdParam'
        - $ref: '#/components/parameters/SearchParam'
        - $ref: '#/components/parameters/CursorParam'
        - $ref: '#/components/parameters/LimitParam'
      responses:
        '200':
          description: Success.
          content: { application/json: { schema: { $ref: '#/components/schemas/TimesheetPage' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /timesheet-totals:
    get:
      operationId: getTimesheetTotals
      tags: [reports]
      x-access: admin
      summary: Sum the time of the whole organisation
      parameters:
        - $ref: '#/components/parameters/FromParam'
        - $ref: '#/components/parameters/ToParam'
        - $ref: '#/components/parameters/SiteIdParam'
      responses:
        '200':
          description: Success.
          content: { application/json: { schema: { $ref: '#/components/schemas/TimeTotals' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /timesheets/{id}:
    get:
      operationId: getTimesheet
      tags: [reports]
      x-access: member
      summary: Read one person's days
      description: >-
        An employee can read only their own.
      parameters:
        - $ref: '#/components/parameters/IdParam'
        - $ref: '#/components/parameters/FromParam'
        - $ref: '#/components/parameters/ToParam'
        - $ref: '#/components/parameters/SiteIdParam'
      responses:
        '200':
          description: Success.
          content: { application/json: { schema: { $ref: '#/components/schemas/Timesheet' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /exports:
    get:
      operationId: exportReport
      tags: [reports]
      x-access: member
      summary: Download a report
      description: >-
        An employee gets only their own time. Without `userId`, an administrator gets the whole organisation. Errors:
        `limit_reached` (more rows than a worksheet holds).
      parameters:
        - $ref: '#/components/parameters/FromParam'
        - $ref: '#/components/parameters/ToParam'
        - $ref: '#/components/parameters/ReportParam'
        - $ref: '#/components/parameters/FormatParam'
        - $ref: '#/components/parameters/SiteIdParam'
        - $ref: '#/components/parameters/UserIdParam'
      responses:
        '200':
          description: The file. A failure after the first byte aborts the connection.
          content:
            text/csv:
              schema: { type: string, format: binary }
            application/vnd.openxmlformats-officedocument.spreadsheetml.sheet:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /period-lock:
    get:
      operationId: getPeriodLock
      tags: [periodLock]
      x-access: admin
      summary: Read the last locked date
      responses:
        '200':
          description: Success.
          content: { application/json: { schema: { $ref: '#/components/schemas/PeriodLock' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
    post:
      operationId: lockPeriod
      tags: [periodLock]
      x-access: admin
      summary: Lock every day through a date
      description: >-
        The date must have ended at every site. Errors: `period_not_ended`, `invalid_state` (already locked),
        `lock_blocked` (with `blockers`).
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/LockRequest' } } }
      responses:
        '200':
          description: Success.
          content: { application/json: { schema: { $ref: '#/components/schemas/PeriodLock' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /period-lock/blockers:
    get:
      operationId: listLockBlockers
      tags: [periodLock]
      x-access: admin
      summary: List what prevents a lock through a date, oldest first
      parameters:
        - $ref: '#/components/parameters/ThroughParam'
        - $ref: '#/components/parameters/CursorParam'
        - $ref: '#/components/parameters/LimitParam'
      responses:
        '200':
          description: Success.
          content: { application/json: { schema: { $ref: '#/components/schemas/LockBlockerPage' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /period-lock/reopen:
    post:
      operationId: reopenPeriod
      tags: [periodLock]
      x-access: admin
      summary: Reopen every day from a date
      description: >-
        Errors: `invalid_state` (not locked).
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ReopenRequest' } } }
      responses:
        '200':
          description: Success.
          content: { application/json: { schema: { $ref: '#/components/schemas/PeriodLock' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /roster:
    get:
      operationId: listRoster
      tags: [roster]
      x-access: admin
      summary: List roster entries that have not registered, by name
      parameters:
        - $ref: '#/components/parameters/SearchParam'
        - $ref: '#/components/parameters/CursorParam'
        - $ref: '#/components/parameters/LimitParam'
      responses:
        '200':
          description: Success.
          content: { application/json: { schema: { $ref: '#/components/schemas/RosterPage' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /roster/preview:
    post:
      operationId: previewRoster
      tags: [roster]
      x-access: admin
      summary: Compute each row's result and save nothing
      description: >-
        Errors: `invalid_file` (with `fileProblem`), `payload_too_large`.
      requestBody: { $ref: '#/components/requestBodies/RosterFile' }
      responses:
        '200':
          description: Success.
          content: { application/json: { schema: { $ref: '#/components/schemas/RosterResult' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /roster/import:
    post:
      operationId: importRoster
      tags: [roster]
      x-access: admin
      summary: Save the valid rows
      description: >-
        Entries are matched by e-mail address, so importing twice changes nothing. Errors: `invalid_file` (with
        `fileProblem`), `payload_too_large`.
      requestBody: { $ref: '#/components/requestBodies/RosterFile' }
      responses:
        '200':
          description: Success.
          content: { application/json: { schema: { $ref: '#/components/schemas/RosterResult' } } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /roster/entries/{id}:
    delete:
      operationId: deleteRosterEntry
      tags: [roster]
      x-access: admin
      summary: Remove a roster entry
      parameters:
        - $ref: '#/components/parameters/IdParam'
      responses:
        '204': { description: Success. }
        default: { $ref: '#/components/responses/ErrorResponse' }
components:
  securitySchemes:
    bearerAuth: { type: http, scheme: bearer, bearerFormat: JWT }

  responses:
    ErrorResponse:
      description: A refusal or a failure. 429 and 503 carry `Retry-After`.
      content: { application/json: { schema: { $ref: '#/components/schemas/ErrorBody' } } }

  requestBodies:
    RosterFile:
      required: true
      content:
        multipart/form-data:
          schema:
            type: object
            required: [file]
            properties:
              file: { type: string, format: binary, description: 'CSV or XLSX with name, e-mail and employee number.' }

  parameters:
    IdParam: { name: id, in: path, required: true, schema: { $ref: '#/components/schemas/Id' } }
    RecordIdParam: { name: id, in: path, required: true, schema: { $ref: '#/components/schemas/Uuid' } }
    CorrectionIdParam: { name: id, in: path, required: true, schema: { $ref: '#/components/schemas/Uuid' } }
    CursorParam:
      name: cursor
      in: query
      description: The `nextCursor` of the previous page.
      schema: { type: string, maxLength: 2000 }
    LimitParam: { name: limit, in: query, schema: { type: integer, minimum: 1, maximum: 500, default: 50 } }
    RecordLimitParam: { name: limit, in: query, schema: { type: integer, minimum: 1, maximum: 500, default: 500 } }
    FromParam: { name: from, in: query, required: true, description: First date., schema: { $ref: '#/components/schemas/Date' } }
    ToParam: { name: to, in: query, required: true, description: 'Last date, inclusive.', schema: { $ref: '#/components/schemas/Date' } }
    ThroughParam: { name: through, in: query, required: true, schema: { $ref: '#/components/schemas/Date' } }
    UserIdParam: { name: userId, in: query, description: An employee may name only themselves., schema: { $ref: '#/components/schemas/Id' } }
    SiteIdParam: { name: siteId, in: query, description: Only shifts that began at this site., schema: { $ref: '#/components/schemas/Id' } }
    AuditRecordIdParam: { name: recordId, in: query, schema: { $ref: '#/components/schemas/Uuid' } }
    SearchParam:
      name: search
      in: query
      description: Part of a name, an e-mail address or an employee number.
      schema: { type: string, maxLength: 100 }
    PeopleFilterParam: { name: filter, in: query, schema: { $ref: '#/components/schemas/PeopleFilter' } }
    CorrectionStatusParam: { name: status, in: query, schema: { $ref: '#/components/schemas/CorrectionStatus' } }
    ReportParam: { name: report, in: query, required: true, schema: { $ref: '#/components/schemas/ExportReportKind' } }
    FormatParam: { name: format, in: query, required: true, schema: { $ref: '#/components/schemas/ExportFormat' } }
    FromWindowParam:
      name: fromWindow
      in: query
      description: The first window that the display lacks. Ignored unless it lies in the next 24 hours.
      schema: { type: integer, format: int64, minimum: 0, maximum: 9007199254740991 }

  schemas:
    # Values
    Id: { type: string, pattern: '^[a-z0-9]{12}$' }
    Uuid: { type: string, pattern: '^[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}$' }
    Date: { type: string, format: date, pattern: '^(19|2[0-9])[0-9]{2}-' }
    Timestamp: { type: string, format: date-time }
    Name: { type: string, minLength: 1, maxLength: 100, pattern: '\S' }
    Email:
      type: string
      description: Case and surrounding spaces are ignored.
      maxLength: 254
      pattern: '^\s*[^\s@]+@[^\s@]+\.[^\s@]+\s*$'
    EmployeeNo: { type: string, minLength: 1, maxLength: 32, pattern: '\S' }
    NewPassword: { type: string, description: At most 72 bytes of UTF-8., minLength: 8, maxLength: 72 }
    Password: { type: string, minLength: 1, maxLength: 200 }
    TypedCode: { type: string, description: 'Case, spaces and hyphens are ignored.', minLength: 1, maxLength: 32 }
    Note: { type: string, maxLength: 500 }
    RequiredNote: { type: string, minLength: 1, maxLength: 500, pattern: '\S' }
    Latitude: { type: number, format: double, minimum: -90, maximum: 90 }
    Longitude: { type: number, format: double, minimum: -180, maximum: 180 }
    Language: { type: string, enum: [en, es, de, tr] }
    Role: { type: string, enum: [employee, admin] }
    UserStatus: { type: string, enum: [pending, active, rejected, disabled, deleted] }
    Platform: { type: string, enum: [ios, android] }
    Weekday: { type: string, enum: [sunday, monday, tuesday, wednesday, thursday, friday, saturday] }
    Decision: { type: string, enum: [accept, reject] }

    # Errors
    ErrorBody:
      type: object
      required: [error]
      properties:
        error: { $ref: '#/components/schemas/ErrorDetail' }
    ErrorDetail:
      type: object
      required: [code, message]
      properties:
        code: { $ref: '#/components/schemas/ErrorCode' }
        message: { type: string, description: For developers. The app shows its own text for `code`. }
        field: { type: string, description: 'The parameter or property at fault, such as `changes.0.localTime`.' }
        retryAfterSec: { type: integer }
        blockers: { $ref: '#/components/schemas/LockBlockerPage' }
        fileProblem: { $ref: '#/components/schemas/FileProblem' }
    ErrorCode:
      type: string
      description: |
        400: `invalid_request`. 401: `unauthenticated`. 404: `not_found`. 405: `method_not_allowed`.
        403: `forbidden`, `account_inactive`, `device_revoked`, `device_unbound`, `own_time`.
        409: `email_taken`, `record_conflict`, `already_decided`, `last_admin`, `transfer_required`, `invalid_state`,
        `period_locked`, `lock_blocked`, `time_conflict`.
        413: `payload_too_large`. 429: `too_many_attempts`. 500: `internal`. 503: `unavailable`. All others: 422.
      enum:
        - invalid_request
        - unauthenticated
        - forbidden
        - account_inactive
        - device_revoked
        - device_unbound
        - own_time
        - not_found
        - method_not_allowed
        - email_taken
        - record_conflict
        - already_decided
        - last_admin
        - transfer_required
        - invalid_state
        - period_locked
        - lock_blocked
        - time_conflict
        - payload_too_large
        - invalid_credentials
        - wrong_password
        - invalid_org_code
        - invalid_code
        - invalid_signature
        - invalid_change
        - ambiguous_time
        - nonexistent_time
        - future_time
        - period_not_ended
        - invalid_file
        - limit_reached
        - too_many_attempts
        - internal
        - unavailable

    # Accounts and devices
    DeviceRegistration:
      type: object
      required: [publicKey, installationId, platform]
      properties:
        publicKey:
          type: string
          description: Base64 of the 65-byte uncompressed P-256 point.
          pattern: '^[A-Za-z0-9+/]{87}=$'
        installationId: { $ref: '#/components/schemas/Uuid' }
        platform: { $ref: '#/components/schemas/Platform' }
    RegisterRequest:
      type: object
      required: [fullName, email, employeeNo, password, orgCode, device]
      properties:
        fullName: { $ref: '#/components/schemas/Name' }
        email: { $ref: '#/components/schemas/Email' }
        employeeNo: { $ref: '#/components/schemas/EmployeeNo' }
        password: { $ref: '#/components/schemas/NewPassword' }
        orgCode: { $ref: '#/components/schemas/TypedCode' }
        language: { $ref: '#/components/schemas/Language' }
        device: { $ref: '#/components/schemas/DeviceRegistration' }
    LoginRequest:
      type: object
      required: [email, password]
      properties:
        email: { $ref: '#/components/schemas/Email' }
        password: { $ref: '#/components/schemas/Password' }
        installationId: { $ref: '#/components/schemas/Uuid' }
    Session:
      type: object
      required: [token, me]
      properties:
        token: { type: string }
        me: { $ref: '#/components/schemas/Me' }
    Me:
      type: object
      required: [id, orgId, orgName, fullName, email, employeeNo, role, status, language, deviceState, settings]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        orgId: { $ref: '#/components/schemas/Id' }
        orgName: { type: string }
        fullName: { type: string }
        email: { type: string }
        employeeNo: { type: string }
        role: { $ref: '#/components/schemas/Role' }
        status: { $ref: '#/components/schemas/UserStatus' }
        language: { $ref: '#/components/schemas/Language' }
        deviceState: { $ref: '#/components/schemas/DeviceState' }
        activeDeviceId: { $ref: '#/components/schemas/Id' }
        activePublicKey: { type: string, description: Present when `deviceState` is `bound`. }
        transferLockedUntil: { $ref: '#/components/schemas/Timestamp' }
        deletionRequestedAt: { $ref: '#/components/schemas/Timestamp' }
        lockedThrough: { $ref: '#/components/schemas/Date' }
        settings: { $ref: '#/components/schemas/OrganisationSettings' }
    DeviceState:
      type: string
      description: >-
        How this session relates to the user's devices. `bound`: it is on the active device. `revoked`: its device was
        replaced. `other`: it is on another phone. `none`: the account has never had a device.
      enum: [bound, revoked, other, none]
    TransferRequest:
      type: object
      required: [code, device]
      properties:
        code: { $ref: '#/components/schemas/TypedCode' }
        device: { $ref: '#/components/schemas/DeviceRegistration' }
    PasswordResetRequest:
      type: object
      required: [email]
      properties:
        email: { $ref: '#/components/schemas/Email' }
    PasswordResetReceipt:
      type: object
      required: [isMailEnabled]
      properties:
        isMailEnabled: { type: boolean, description: 'When false, an administrator issues the code.' }
    PasswordResetConfirmation:
      type: object
      required: [email, code, newPassword]
      properties:
        email: { $ref: '#/components/schemas/Email' }
        code: { $ref: '#/components/schemas/TypedCode' }
        newPassword: { $ref: '#/components/schemas/NewPassword' }
    PasswordChangeRequest:
      type: object
      required: [currentPassword, newPassword]
      properties:
        currentPassword: { $ref: '#/components/schemas/Password' }
        newPassword: { $ref: '#/components/schemas/NewPassword' }
    LanguageRequest:
      type: object
      required: [language]
      properties:
        language: { $ref: '#/components/schemas/Language' }
    PushTokenRequest:
      type: object
      required: [token]
      properties:
        token: { type: string, minLength: 1, maxLength: 500 }
    Event:
      type: object
      description: A hint to reload. It carries no data.
      required: [type]
      properties:
        type: { $ref: '#/components/schemas/EventType' }
    EventType:
      type: string
      description: >-
        To one user: `approved`, `account_changed`, `own_time_changed`, `correction_decided`. To administrators:
        `people_changed`, `time_changed`. To the whole organisation: `sites_changed`, `organisation_changed`.
      enum:
        - approved
        - account_changed
        - own_time_changed
        - correction_decided
        - people_changed
        - time_changed
        - sites_changed
        - organisation_changed

    # Records
    RecordType: { type: string, enum: [entry, exit] }
    ServerStatus: { type: string, enum: [accepted, flagged, rejected] }
    RecordReason:
      type: string
      description: >-
        The first rule that the record broke. It stays after an administrator accepts the record. `long_shift` marks an
        exit that an administrator rejected for the length of its shift.
      enum:
        - invalid_signature
        - device_revoked
        - account_inactive
        - invalid_code
        - future_time
        - expired_code
        - outside_area
        - duplicate
        - late_upload
        - period_locked
        - mocked_location
        - clock_rollback
        - shared_device
        - low_accuracy
        - long_shift
    RecordUpload:
      type: object
      required: [id, userId, deviceId, siteId, type, scannedAt, qrWindow, qrMac, lat, lng, accuracyM, signature]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        userId: { $ref: '#/components/schemas/Id' }
        deviceId: { $ref: '#/components/schemas/Id' }
        siteId: { $ref: '#/components/schemas/Id' }
        type: { $ref: '#/components/schemas/RecordType' }
        scannedAt:
          type: string
          format: date-time
          description: >-
            RFC 3339 with the phone's offset, in the years 1970 to 2199 and not a leap second. It is signed as epoch
            milliseconds.
          pattern: 'T[0-9]{2}:[0-9]{2}:[0-5]'
        qrWindow: { type: integer, format: int64, minimum: 0, maximum: 9007199254740991 }
        qrMac: { type: string, pattern: '^[0-9a-f]{16}$' }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        accuracyM: { type: number, format: double, minimum: 0, maximum: 40000000 }
        mocked: { type: boolean }
        clockRollback: { type: boolean }
        signature: { type: string, description: Base64 of the 64-byte r‖s., pattern: '^[A-Za-z0-9+/]{86}==$' }
    Record:
      type: object
      required: [id, userId, type, scannedAt, workDate, serverStatus, reason, isManual, isVoided, isLongShift, longShiftApproved, receivedAt]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        userId: { $ref: '#/components/schemas/Id' }
        siteId: { $ref: '#/components/schemas/Id' }
        siteName: { type: string, description: Absent with `siteId` when the code named no site of the organisation. }
        type: { $ref: '#/components/schemas/RecordType' }
        claimedType: { $ref: '#/components/schemas/RecordType' }
        fixedType: { $ref: '#/components/schemas/RecordType' }
        scannedAt: { type: string, format: date-time, description: With the site's UTC offset at that instant. }
        workDate: { $ref: '#/components/schemas/Date' }
        serverStatus: { $ref: '#/components/schemas/ServerStatus' }
        reason: { nullable: true, allOf: [{ $ref: '#/components/schemas/RecordReason' }] }
        isManual: { type: boolean }
        isVoided: { type: boolean }
        isLongShift: { type: boolean, description: The record ends a shift that is pending for its length. }
        longShiftApproved:
          type: boolean
          description: The input of the pairing function. Also true on a locked day, where no setting changes a total.
        distanceM: { type: number, format: double }
        accuracyM: { type: number, format: double }
        mocked: { type: boolean, description: Present when the phone reported a simulated location. }
        receivedAt: { $ref: '#/components/schemas/Timestamp' }
        reviewedAt: { $ref: '#/components/schemas/Timestamp' }
        reviewedBy: { type: string, description: The administrator's name. }
        note: { type: string }
    RecordPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Record' } }
        nextCursor: { type: string }
    Review:
      type: object
      required: [record, person]
      properties:
        record: { $ref: '#/components/schemas/Record' }
        person: { $ref: '#/components/schemas/PersonReference' }
        radiusM: { type: integer, description: The site's radius at the time of the scan. }
        shiftStartedAt: { type: string, format: date-time, description: The entry of a long shift. }
    ReviewPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Review' } }
        nextCursor: { type: string }
    ReviewRequest:
      type: object
      required: [decision]
      properties:
        isOverruling: { type: boolean, description: Needed to accept a record that an administrator has rejected. }
        decision: { $ref: '#/components/schemas/Decision' }
        note: { $ref: '#/components/schemas/Note' }

    # Corrections
    CorrectionStatus: { type: string, enum: [open, approved, declined, withdrawn] }
    ChangeKind:
      type: string
      description: >-
        `add` takes `siteId`, `type` and `localTime`. `change_time` takes `recordId` and `localTime`. `change_type` takes
        `recordId` and `type`. `void` takes `recordId`. `accept` takes the `recordId` of a flagged or rejected record, or
        of the exit of a long shift.
      enum: [add, change_time, change_type, void, accept]
    Occurrence:
      type: string
      description: Which pass through an hour that daylight saving repeats.
      enum: [first, second]
    Change:
      type: object
      required: [kind]
      properties:
        kind: { $ref: '#/components/schemas/ChangeKind' }
        recordId: { $ref: '#/components/schemas/Uuid' }
        siteId: { $ref: '#/components/schemas/Id' }
        type: { $ref: '#/components/schemas/RecordType' }
        localTime:
          type: string
          description: Wall-clock time at the site, such as `2027-01-11T08:00`.
          pattern: '^2[0-9]{3}-[0-9]{2}-[0-9]{2}T[0-9]{2}:[0-9]{2}$'
        occurrence: { $ref: '#/components/schemas/Occurrence' }
    Changes: { type: array, minItems: 1, maxItems: 6, items: { $ref: '#/components/schemas/Change' } }
    ChangeSummary:
      type: object
      description: A change with what it refers to, as things stood when it was asked for.
      required: [change, type, scannedAt]
      properties:
        change: { $ref: '#/components/schemas/Change' }
        siteName: { type: string }
        type: { $ref: '#/components/schemas/RecordType' }
        scannedAt: { type: string, format: date-time, description: The record's time after the change. }
        originalScannedAt: { type: string, format: date-time, description: Present for `change_time`. }
    CorrectionRequest:
      type: object
      required: [id, changes, reason]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        changes: { $ref: '#/components/schemas/Changes' }
        reason: { $ref: '#/components/schemas/RequiredNote' }
    DirectCorrection:
      type: object
      required: [id, changes, reason]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        changes: { $ref: '#/components/schemas/Changes' }
        reason: { $ref: '#/components/schemas/RequiredNote' }
        replacesId:
          description: >-
            An open request of the same person. No correction is created: that request is approved with these `changes`
            and with `reason` as its note, and is returned.
          allOf: [{ $ref: '#/components/schemas/Uuid' }]
    CorrectionPreviewRequest:
      type: object
      required: [changes]
      properties:
        changes: { $ref: '#/components/schemas/Changes' }
    CorrectionPreview:
      type: object
      required: [days]
      properties:
        days: { type: array, description: The days that change., items: { $ref: '#/components/schemas/DayChange' } }
    DayChange:
      type: object
      required: [date, before, after]
      properties:
        date: { $ref: '#/components/schemas/Date' }
        before: { $ref: '#/components/schemas/DaySummary' }
        after: { $ref: '#/components/schemas/DaySummary' }
    CorrectionDecision:
      type: object
      required: [decision]
      properties:
        decision: { $ref: '#/components/schemas/Decision' }
        note: { $ref: '#/components/schemas/Note' }
    Correction:
      type: object
      required: [id, person, status, workDate, changes, reason, isDirect, createdAt]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        person: { $ref: '#/components/schemas/PersonReference' }
        status: { $ref: '#/components/schemas/CorrectionStatus' }
        workDate: { $ref: '#/components/schemas/Date' }
        changes: { type: array, items: { $ref: '#/components/schemas/ChangeSummary' } }
        requestedChanges:
          type: array
          description: What the person asked for. Present when an administrator approved other `changes` instead.
          items: { $ref: '#/components/schemas/ChangeSummary' }
        reason: { type: string }
        isDirect: { type: boolean, description: An administrator made it without a request. }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
        decidedAt: { $ref: '#/components/schemas/Timestamp' }
        decidedBy: { type: string, description: The administrator's name. }
        note: { type: string }
    CorrectionPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Correction' } }
        nextCursor: { type: string }

    # Sites and displays
    SiteInput:
      type: object
      required: [name, lat, lng, radiusM, rotationSec, timeZone]
      properties:
        name: { $ref: '#/components/schemas/Name' }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        radiusM: { type: integer, minimum: 50, maximum: 1000 }
        rotationSec: { type: integer, minimum: 10, maximum: 60 }
        timeZone: { type: string, description: An IANA name., minLength: 1, maxLength: 64 }
    Site:
      type: object
      required: [id, orgId, name, lat, lng, radiusM, rotationSec, timeZone]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        orgId: { $ref: '#/components/schemas/Id' }
        name: { type: string }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        radiusM: { type: integer }
        rotationSec: { type: integer }
        timeZone: { type: string }
    SitePage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Site' } }
        nextCursor: { type: string }
    DisplayRequest:
      type: object
      required: [name]
      properties:
        name: { $ref: '#/components/schemas/Name' }
    Display:
      type: object
      required: [id, siteId, name, createdAt, lastContactAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        siteId: { $ref: '#/components/schemas/Id' }
        name: { type: string }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
        lastContactAt: { $ref: '#/components/schemas/Timestamp' }
    DisplayPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Display' } }
        nextCursor: { type: string }
    DisplaySession:
      type: object
      required: [token, display, codes]
      properties:
        token: { type: string }
        display: { $ref: '#/components/schemas/Display' }
        codes: { $ref: '#/components/schemas/DisplayCodes' }
    DisplayCodes:
      type: object
      required: [orgId, siteId, siteName, rotationSec, firstWindow, macs, utcOffsets]
      properties:
        orgId: { $ref: '#/components/schemas/Id' }
        siteId: { $ref: '#/components/schemas/Id' }
        siteName: { type: string }
        rotationSec: { type: integer }
        firstWindow: { type: integer, format: int64 }
        macs: { type: array, description: One for each window from `firstWindow` on., items: { type: string } }
        utcOffsets:
          type: array
          description: The site's offset now, then each change of it in the next 24 hours.
          items: { $ref: '#/components/schemas/UtcOffset' }
    UtcOffset:
      type: object
      required: [from, minutes]
      properties:
        from: { $ref: '#/components/schemas/Timestamp' }
        minutes: { type: integer }

    # People
    PersonReference:
      type: object
      required: [id, fullName, employeeNo]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        fullName: { type: string }
        employeeNo: { type: string }
    PeopleFilter:
      type: string
      description: '`current` (the default) is active and disabled people. `inactive` is disabled, rejected and deleted.'
      enum: [current, admins, inactive, deletion_requested]
    Person:
      type: object
      required: [id, fullName, employeeNo, role, status, createdAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        fullName: { type: string }
        email: { type: string, description: Absent after deletion. }
        employeeNo: { type: string }
        role: { $ref: '#/components/schemas/Role' }
        status: { $ref: '#/components/schemas/UserStatus' }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
        deletionRequestedAt: { $ref: '#/components/schemas/Timestamp' }
    PersonPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Person' } }
        nextCursor: { type: string }
    PersonDetail:
      type: object
      required: [person, devices]
      properties:
        person: { $ref: '#/components/schemas/Person' }
        devices: { type: array, description: 'The latest 20, newest first.', items: { $ref: '#/components/schemas/Device' } }
    DeviceStatus: { type: string, enum: [active, revoked] }
    Device:
      type: object
      required: [id, platform, status, registeredAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        platform: { $ref: '#/components/schemas/Platform' }
        status: { $ref: '#/components/schemas/DeviceStatus' }
        registeredAt: { $ref: '#/components/schemas/Timestamp' }
        revokedAt: { $ref: '#/components/schemas/Timestamp' }
    AssignableStatus: { type: string, enum: [active, disabled] }
    PersonUpdate:
      type: object
      minProperties: 1
      properties:
        fullName: { $ref: '#/components/schemas/Name' }
        employeeNo: { $ref: '#/components/schemas/EmployeeNo' }
        role: { $ref: '#/components/schemas/Role' }
        status: { $ref: '#/components/schemas/AssignableStatus' }
        note: { $ref: '#/components/schemas/Note' }
    DeletionDecision:
      type: object
      required: [decision]
      properties:
        decision: { $ref: '#/components/schemas/Decision' }
        note: { $ref: '#/components/schemas/Note' }
    OneTimeCode:
      type: object
      required: [code, expiresAt]
      properties:
        code: { type: string }
        expiresAt: { $ref: '#/components/schemas/Timestamp' }
    RosterMatch:
      type: string
      description: '`partial`: only the e-mail address or only the employee number matches. `no_roster`: none was imported.'
      enum: [full, partial, none, no_roster]
    Approval:
      type: object
      required: [person, rosterMatch]
      properties:
        person: { $ref: '#/components/schemas/Person' }
        sharesPhoneWith: { type: string, description: The name of another pending or active user on the same phone. }
        sharesEmployeeNoWith: { type: string, description: The name of another user with the same employee number. }
        rosterMatch: { $ref: '#/components/schemas/RosterMatch' }
    ApprovalPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Approval' } }
        nextCursor: { type: string }
    ApprovalDecision:
      type: object
      required: [userIds, decision]
      properties:
        userIds: { type: array, minItems: 1, maxItems: 500, items: { $ref: '#/components/schemas/Id' } }
        decision: { $ref: '#/components/schemas/Decision' }
    ApprovalResult:
      type: object
      required: [decidedIds]
      properties:
        decidedIds: { type: array, description: Those that were still pending., items: { $ref: '#/components/schemas/Id' } }

    # Organisation
    OrganisationSettings:
      type: object
      required: [weekStart, maxShiftHours, weeklyOvertimeMinutes, retentionMonths]
      properties:
        weekStart: { $ref: '#/components/schemas/Weekday' }
        maxShiftHours: { type: integer, minimum: 1, maximum: 24 }
        weeklyOvertimeMinutes: { type: integer, minimum: 60, maximum: 10080 }
        dailyOvertimeMinutes: { type: integer, description: Absent for no daily threshold., minimum: 60, maximum: 1440 }
        retentionMonths: { type: integer, minimum: 1, maximum: 240 }
    OrganisationInput:
      type: object
      required: [name, settings]
      properties:
        name: { $ref: '#/components/schemas/Name' }
        settings: { $ref: '#/components/schemas/OrganisationSettings' }
    Organisation:
      type: object
      required: [id, name, code, settings]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        name: { type: string }
        code: { type: string }
        settings: { $ref: '#/components/schemas/OrganisationSettings' }
    AuditAction:
      type: string
      description: |
        The properties of `before` and `after`:

        | Actions | Properties |
        | --- | --- |
        | `registration_*`, `person_updated`, `deletion_*` | Those that changed of `fullName`, `employeeNo`, `role`, `status`. |
        | `site_*` | Those of `SiteInput`. |
        | `display_*` | `name`, `siteName`. |
        | `organisation_updated` | `name` and those of `OrganisationSettings`. |
        | `record_*`, `correction_*` | `records`: an array of `AuditedRecord`. |
        | `period_*` | `lockedThrough`. |
        | `roster_imported` | `addedCount`, `updatedCount`. |
        | `roster_entry_deleted` | `employeeNo`. |
      enum:
        - organisation_created
        - organisation_updated
        - organisation_code_replaced
        - registration_approved
        - registration_rejected
        - person_updated
        - transfer_code_issued
        - reset_code_issued
        - password_reset_by_operator
        - deletion_completed
        - deletion_declined
        - site_created
        - site_updated
        - site_deleted
        - display_started
        - display_revoked
        - record_accepted
        - record_rejected
        - correction_approved
        - correction_declined
        - correction_applied
        - period_locked
        - period_reopened
        - roster_imported
        - roster_entry_deleted
    AuditedRecord:
      type: object
      required: [id, type, scannedAt, serverStatus, isManual, isVoided, isLongShift]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        type: { $ref: '#/components/schemas/RecordType' }
        scannedAt: { $ref: '#/components/schemas/Timestamp' }
        serverStatus: { $ref: '#/components/schemas/ServerStatus' }
        isManual: { type: boolean }
        isVoided: { type: boolean }
        isLongShift: { type: boolean }
    AuditEntry:
      type: object
      required: [id, action, createdAt]
      properties:
        id: { type: integer, format: int64 }
        action: { $ref: '#/components/schemas/AuditAction' }
        actorName: { type: string, description: Absent for an operator command. }
        subject: { $ref: '#/components/schemas/PersonReference' }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
        before: { type: object, additionalProperties: true }
        after: { type: object, additionalProperties: true }
        note: { type: string }
    AuditPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/AuditEntry' } }
        nextCursor: { type: string }

    # Reports
    Overview:
      type: object
      required: [atWorkCount, activeCount, sites, approvalCount, reviewCount, correctionCount, deletionRequestCount]
      properties:
        atWorkCount: { type: integer }
        activeCount: { type: integer }
        sites: { type: array, items: { $ref: '#/components/schemas/SiteOverview' } }
        approvalCount: { type: integer }
        reviewCount: { type: integer }
        correctionCount: { type: integer }
        deletionRequestCount: { type: integer }
    SiteOverview:
      type: object
      required: [id, name, atWorkCount, displayCount]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        name: { type: string }
        atWorkCount: { type: integer }
        displayCount: { type: integer }
        lastContactAt:
          type: string
          format: date-time
          description: Of the display that has been silent longest. A display calls once a minute.
    Presence:
      type: object
      required: [person, enteredAt]
      properties:
        person: { $ref: '#/components/schemas/PersonReference' }
        siteName: { type: string }
        enteredAt: { type: string, format: date-time, description: With the site's UTC offset. }
    PresencePage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Presence' } }
        nextCursor: { type: string }
    DaySummary:
      type: object
      required: [workedMinutes, pendingMinutes, openEntry, missingExit, missingEntry, shifts]
      properties:
        workedMinutes: { type: integer }
        pendingMinutes: { type: integer }
        openEntry: { type: boolean }
        missingExit: { type: boolean }
        missingEntry: { type: boolean }
        shifts: { type: array, items: { $ref: '#/components/schemas/Shift' } }
    Shift:
      type: object
      required: [isPending]
      properties:
        entryAt: { type: string, format: date-time, description: With the site's UTC offset. }
        exitAt: { type: string, format: date-time, description: With the site's UTC offset. }
        isPending: { type: boolean }
    TimeTotals:
      type: object
      required: [workedMinutes, regularMinutes, overtimeMinutes, pendingMinutes, problemDayCount]
      properties:
        workedMinutes: { type: integer, description: Regular time plus overtime. }
        regularMinutes: { type: integer }
        overtimeMinutes: { type: integer }
        pendingMinutes: { type: integer }
        problemDayCount: { type: integer, description: Days with a pending shift or a missing record. }
    TimesheetRow:
      type: object
      required: [person, totals]
      properties:
        person: { $ref: '#/components/schemas/PersonReference' }
        totals: { $ref: '#/components/schemas/TimeTotals' }
    TimesheetPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/TimesheetRow' } }
        nextCursor: { type: string }
    TimesheetDay:
      type: object
      required: [date, summary, regularMinutes, overtimeMinutes, isLocked]
      properties:
        date: { $ref: '#/components/schemas/Date' }
        summary: { $ref: '#/components/schemas/DaySummary' }
        regularMinutes: { type: integer }
        overtimeMinutes: { type: integer }
        isLocked: { type: boolean }
    Timesheet:
      type: object
      required: [person, totals, days]
      properties:
        person: { $ref: '#/components/schemas/PersonReference' }
        totals: { $ref: '#/components/schemas/TimeTotals' }
        days: { type: array, description: 'Days with a shift, oldest first.', items: { $ref: '#/components/schemas/TimesheetDay' } }
    ExportReportKind: { type: string, enum: [totals, days, records] }
    ExportFormat: { type: string, enum: [csv, xlsx] }

    # Locked periods
    PeriodLock:
      type: object
      properties:
        lockedThrough: { $ref: '#/components/schemas/Date' }
    LockRequest:
      type: object
      required: [through]
      properties:
        through: { $ref: '#/components/schemas/Date' }
        note: { $ref: '#/components/schemas/Note' }
    ReopenRequest:
      type: object
      required: [from, note]
      properties:
        from: { $ref: '#/components/schemas/Date' }
        note: { $ref: '#/components/schemas/RequiredNote' }
    LockBlockerKind: { type: string, enum: [pending_time, open_entry, missing_exit, missing_entry, open_request] }
    LockBlocker:
      type: object
      required: [kind, person, date]
      properties:
        kind: { $ref: '#/components/schemas/LockBlockerKind' }
        person: { $ref: '#/components/schemas/PersonReference' }
        date: { $ref: '#/components/schemas/Date' }
        correctionId: { $ref: '#/components/schemas/Uuid' }
    LockBlockerPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/LockBlocker' } }
        nextCursor: { type: string }

    # Roster
    RosterEntry:
      type: object
      required: [id, fullName, email, employeeNo]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        fullName: { type: string }
        email: { type: string }
        employeeNo: { type: string }
    RosterPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/RosterEntry' } }
        nextCursor: { type: string }
    RosterOutcome: { type: string, enum: [added, updated, unchanged, invalid] }
    RosterRowProblem:
      type: string
      enum:
        - missing_name
        - missing_email
        - missing_employee_no
        - invalid_name
        - invalid_email
        - invalid_employee_no
        - duplicate_email
        - duplicate_employee_no
        - extra_cells
    RosterRow:
      type: object
      required: [rowNumber, fullName, email, employeeNo, outcome]
      properties:
        rowNumber: { type: integer, description: As a spreadsheet numbers it. }
        fullName: { type: string }
        email: { type: string }
        employeeNo: { type: string }
        outcome: { $ref: '#/components/schemas/RosterOutcome' }
        problem: { $ref: '#/components/schemas/RosterRowProblem' }
        conflictingRowNumber: { type: integer }
    RosterResult:
      type: object
      required: [addedCount, updatedCount, unchangedCount, invalidCount, rows]
      properties:
        addedCount: { type: integer }
        updatedCount: { type: integer }
        unchangedCount: { type: integer }
        invalidCount: { type: integer }
        rows: { type: array, items: { $ref: '#/components/schemas/RosterRow' } }
    FileProblemKind:
      type: string
      enum: [unreadable, encoding, no_header, missing_column, duplicate_column, several_sheets, no_rows, too_many_rows, too_large]
    RosterColumn: { type: string, enum: [fullName, email, employeeNo] }
    FileProblem:
      type: object
      required: [kind]
      properties:
        kind: { $ref: '#/components/schemas/FileProblemKind' }
        rowNumber: { type: integer }
        column: { $ref: '#/components/schemas/RosterColumn' }
