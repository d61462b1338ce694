openapi: 3.0.3
info:
  title: Ropeline API
  version: 1.0.0
  description: >-
    The contract between the Ropeline app and its server. Generated code enforces no constraint,
    so each request constraint is repeated in a `validate` tag. `npm run generate` rebuilds the
    Go interface and the TypeScript types.
security:
  - bearerAuth: []
paths:
  /healthz:
    get:
      operationId: getHealth
      description: >-
        Liveness probe.
      security: []
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Health'}
        default: {$ref: '#/components/responses/Failure'}
    head:
      operationId: checkHealth
      description: >-
        Reachability probe of the app.
      security: []
      responses:
        '200':
          description: OK
        default: {$ref: '#/components/responses/Failure'}
  /readyz:
    get:
      operationId: getReadiness
      description: >-
        Readiness probe. 503 while PostgreSQL is unreachable.
      security: []
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Health'}
        default: {$ref: '#/components/responses/Failure'}
  /auth/sign-up:
    post:
      operationId: signUp
      description: >-
        Creates an account and its profile. 409 `email_taken`.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/SignUpRequest'}
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Session'}
        default: {$ref: '#/components/responses/Failure'}
  /auth/sign-in:
    post:
      operationId: signIn
      description: >-
        Starts a session. 401 `invalid_credentials`, 429 `rate_limited`.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/SignInRequest'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Session'}
        default: {$ref: '#/components/responses/Failure'}
  /auth/refresh:
    post:
      operationId: refreshSession
      description: >-
        Exchanges a valid token for one with a later expiry.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Session'}
        default: {$ref: '#/components/responses/Failure'}
  /auth/change-password:
    post:
      operationId: changePassword
      description: >-
        Ends every session and starts a new one. 422 `wrong_password`.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/ChangePasswordRequest'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Session'}
        default: {$ref: '#/components/responses/Failure'}
  /auth/forgot-password:
    post:
      operationId: requestPasswordReset
      description: >-
        Mails a reset code. The reply is the same for an unknown address.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/ForgotPasswordRequest'}
      responses:
        '204':
          description: No content
        default: {$ref: '#/components/responses/Failure'}
  /auth/reset-password:
    post:
      operationId: resetPassword
      description: >-
        Ends every session and starts a new one. 422 `invalid_reset_code`.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/ResetPasswordRequest'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Session'}
        default: {$ref: '#/components/responses/Failure'}
  /auth/delete-account:
    post:
      operationId: deleteAccount
      description: >-
        Deletes the account and the events that it owns. 422 `wrong_password`.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/DeleteAccountRequest'}
      responses:
        '204':
          description: No content
        default: {$ref: '#/components/responses/Failure'}
  /profile:
    get:
      operationId: getProfile
      description: >-
        Returns the caller's profile.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Profile'}
        default: {$ref: '#/components/responses/Failure'}
    patch:
      operationId: updateProfile
      description: >-
        Changes the fields that are present.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/ProfileUpdate'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Profile'}
        default: {$ref: '#/components/responses/Failure'}
  /events:
    get:
      operationId: listEvents
      description: >-
        Lists the events of the caller's active memberships, by start time.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/EventSummaries'}
        default: {$ref: '#/components/responses/Failure'}
    post:
      operationId: createEvent
      description: >-
        Creates an event with the default tiers and list. The caller becomes its owner.
        With the `id` of an existing event it is `updateEvent`, so a retry creates no second event.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/EventInput'}
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Event'}
        default: {$ref: '#/components/responses/Failure'}
  /events/{event_id}:
    parameters:
      - $ref: '#/components/parameters/EventId'
    get:
      operationId: getEvent
      description: >-
        Returns one event.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Event'}
        default: {$ref: '#/components/responses/Failure'}
    put:
      operationId: updateEvent
      description: >-
        Replaces the editable fields. 422 `list_capacity_exceeds_event`.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/EventInput'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Event'}
        default: {$ref: '#/components/responses/Failure'}
    delete:
      operationId: deleteEvent
      description: >-
        Soft-deletes the event.
      responses:
        '204':
          description: No content
        default: {$ref: '#/components/responses/Failure'}
  /events/{event_id}/cover:
    parameters:
      - $ref: '#/components/parameters/EventId'
    put:
      operationId: uploadCover
      description: >-
        Sets the cover photo. 413 `file_too_large`, 422 `invalid_file`.
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema: {$ref: '#/components/schemas/FileUpload'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Event'}
        default: {$ref: '#/components/responses/Failure'}
    delete:
      operationId: deleteCover
      description: >-
        Removes the cover photo.
      responses:
        '204':
          description: No content
        default: {$ref: '#/components/responses/Failure'}
  /covers/{cover_id}:
    parameters:
      - $ref: '#/components/parameters/CoverId'
    get:
      operationId: getCover
      description: >-
        Serves a cover photo by its random, immutable id.
      security: []
      responses:
        '200':
          description: OK
          headers:
            Cache-Control: {required: true, schema: {type: string}}
          content:
            image/jpeg: {schema: {type: string, format: binary}}
        default: {$ref: '#/components/responses/Failure'}
  /events/{event_id}/tiers:
    parameters:
      - $ref: '#/components/parameters/EventId'
    post:
      operationId: createTier
      description: >-
        Adds a tier. 409 `name_taken`.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/TierInput'}
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Tier'}
        default: {$ref: '#/components/responses/Failure'}
  /events/{event_id}/tiers/{tier_id}:
    parameters:
      - $ref: '#/components/parameters/EventId'
      - $ref: '#/components/parameters/TierId'
    put:
      operationId: updateTier
      description: >-
        Replaces a tier. 409 `name_taken`.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/TierInput'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Tier'}
        default: {$ref: '#/components/responses/Failure'}
    delete:
      operationId: deleteTier
      description: >-
        Deletes a tier and moves its guests to the replacement.
      parameters:
        - $ref: '#/components/parameters/ReplacementId'
      responses:
        '204':
          description: No content
        default: {$ref: '#/components/responses/Failure'}
  /events/{event_id}/lists:
    parameters:
      - $ref: '#/components/parameters/EventId'
    post:
      operationId: createList
      description: >-
        Adds a guest list. 409 `name_taken`, 422 `list_capacity_exceeds_event`.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/GuestListInput'}
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: {$ref: '#/components/schemas/GuestList'}
        default: {$ref: '#/components/responses/Failure'}
  /events/{event_id}/lists/{list_id}:
    parameters:
      - $ref: '#/components/parameters/EventId'
      - $ref: '#/components/parameters/ListId'
    put:
      operationId: updateList
      description: >-
        Replaces a guest list. 409 `name_taken`, 422 `list_capacity_exceeds_event`.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/GuestListInput'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/GuestList'}
        default: {$ref: '#/components/responses/Failure'}
    delete:
      operationId: deleteList
      description: >-
        Deletes a guest list and moves its guests to the replacement.
      parameters:
        - $ref: '#/components/parameters/ReplacementId'
      responses:
        '204':
          description: No content
        default: {$ref: '#/components/responses/Failure'}
  /events/{event_id}/guests:
    parameters:
      - $ref: '#/components/parameters/EventId'
    post:
      operationId: createGuest
      description: >-
        Applies one `guests.create` operation.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/GuestCreateRow'}
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Guest'}
        default: {$ref: '#/components/responses/Failure'}
  /events/{event_id}/guests/{guest_id}:
    parameters:
      - $ref: '#/components/parameters/EventId'
      - $ref: '#/components/parameters/GuestId'
    get:
      operationId: getGuest
      description: >-
        Returns one guest.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Guest'}
        default: {$ref: '#/components/responses/Failure'}
    patch:
      operationId: updateGuest
      description: >-
        Applies one `guests.update` operation.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/GuestFields'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Guest'}
        default: {$ref: '#/components/responses/Failure'}
    delete:
      operationId: deleteGuest
      description: >-
        Applies one `guests.delete` operation.
      responses:
        '204':
          description: No content
        default: {$ref: '#/components/responses/Failure'}
  /events/{event_id}/check-ins:
    parameters:
      - $ref: '#/components/parameters/EventId'
    post:
      operationId: createCheckIn
      description: >-
        Applies one `check_ins.create` operation after the checks of an online door. 409 `already_checked_in`, 422 `over_capacity`.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/CheckInRequest'}
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Guest'}
        default: {$ref: '#/components/responses/Failure'}
  /events/{event_id}/check-ins/{check_in_id}:
    parameters:
      - $ref: '#/components/parameters/EventId'
      - $ref: '#/components/parameters/CheckInId'
    delete:
      operationId: undoCheckIn
      description: >-
        Applies one `check_ins.undo` operation.
      responses:
        '204':
          description: No content
        default: {$ref: '#/components/responses/Failure'}
  /sync:
    post:
      operationId: syncOperations
      description: >-
        Applies a batch in one transaction. Each operation has its own result.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/SyncRequest'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/SyncReply'}
        default: {$ref: '#/components/responses/Failure'}
  /events/{event_id}/changes:
    parameters:
      - $ref: '#/components/parameters/EventId'
    get:
      operationId: getChanges
      description: >-
        Returns one page of the changes after the revision `since`.
      parameters:
        - {
            name: since,
            in: query,
            schema: {type: integer, format: int64, minimum: 0, default: 0},
            x-oapi-codegen-extra-tags: {validate: 'omitnil,min=0'},
          }
        - {
            name: limit,
            in: query,
            schema: {type: integer, minimum: 1, maximum: 5000, default: 2000},
            x-oapi-codegen-extra-tags: {validate: 'omitnil,min=1,max=5000'},
          }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Changes'}
        default: {$ref: '#/components/responses/Failure'}
  /events/{event_id}/members:
    parameters:
      - $ref: '#/components/parameters/EventId'
    get:
      operationId: listMembers
      description: >-
        Lists active and invited members.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/TeamMembers'}
        default: {$ref: '#/components/responses/Failure'}
    post:
      operationId: inviteMember
      description: >-
        Invites an address and mails its join code. 409 `already_member`, 422 `limit_reached`.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/MemberInvitation'}
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: {$ref: '#/components/schemas/TeamMember'}
        default: {$ref: '#/components/responses/Failure'}
  /team-invitations:
    get:
      operationId: listTeamInvitations
      description: >-
        Lists the unexpired invitations to the caller's address.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/TeamInvitations'}
        default: {$ref: '#/components/responses/Failure'}
  /memberships/{membership_id}:
    parameters:
      - $ref: '#/components/parameters/MembershipId'
    put:
      operationId: updateMembership
      description: >-
        Changes the role and lists of a member.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/MembershipInput'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/TeamMember'}
        default: {$ref: '#/components/responses/Failure'}
    delete:
      operationId: deleteMembership
      description: >-
        The owner removes a member or revokes an invitation. Any other member leaves, and an invitee declines.
      responses:
        '204':
          description: No content
        default: {$ref: '#/components/responses/Failure'}
  /memberships/{membership_id}/accept:
    parameters:
      - $ref: '#/components/parameters/MembershipId'
    post:
      operationId: acceptMembership
      description: >-
        Activates an invitation. 422 `invalid_join_code` or `join_code_expired`.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/AcceptMembershipRequest'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Membership'}
        default: {$ref: '#/components/responses/Failure'}
  /memberships/{membership_id}/resend:
    parameters:
      - $ref: '#/components/parameters/MembershipId'
    post:
      operationId: resendJoinCode
      description: >-
        Replaces the join code and mails it again.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/TeamMember'}
        default: {$ref: '#/components/responses/Failure'}
  /events/{event_id}/plan:
    parameters:
      - $ref: '#/components/parameters/EventId'
    get:
      operationId: getPlan
      description: >-
        Returns the plan with the flat fee.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/PlanOffer'}
        default: {$ref: '#/components/responses/Failure'}
  /events/{event_id}/plan/upgrade-request:
    parameters:
      - $ref: '#/components/parameters/EventId'
    post:
      operationId: requestUpgrade
      description: >-
        Moves a free event to `upgrade_pending`.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/PlanOffer'}
        default: {$ref: '#/components/responses/Failure'}
    delete:
      operationId: cancelUpgrade
      description: >-
        Moves a pending event back to `free`.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/PlanOffer'}
        default: {$ref: '#/components/responses/Failure'}
  /events/{event_id}/plan/receipts:
    parameters:
      - $ref: '#/components/parameters/EventId'
    post:
      operationId: redeemReceipt
      description: >-
        Verifies a store receipt and moves the event to `full`. 422 `invalid_receipt`, 409 `receipt_used`.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/ReceiptRequest'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/PlanOffer'}
        default: {$ref: '#/components/responses/Failure'}
  /alerts:
    get:
      operationId: listAlerts
      description: >-
        Returns one page of the caller's alerts, newest first.
      parameters:
        - {
            name: before,
            in: query,
            description: The `next_cursor` of the previous page.,
            schema: {type: integer, format: int64},
          }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Alerts'}
        default: {$ref: '#/components/responses/Failure'}
  /alerts/read:
    post:
      operationId: markAlertsRead
      description: >-
        Marks one of the caller's alerts as read, with all that are listed after it.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/MarkAlertsReadRequest'}
      responses:
        '204':
          description: No content
        default: {$ref: '#/components/responses/Failure'}
  /events/{event_id}/spreadsheets/parse:
    parameters:
      - $ref: '#/components/parameters/EventId'
    post:
      operationId: parseSpreadsheet
      description: >-
        Converts a CSV or XLSX file to cell texts. 413 `file_too_large`; 422 `invalid_file`, `legacy_encoding` or `too_many_rows`.
        For a limit, `fields.file` names it, as in `max_columns=256`.
      parameters:
        - name: sheet
          in: query
          description: >-
            The name of an XLSX sheet. The default skips title sheets: it is the first visible sheet
            with more than three rows, or else the one with the most rows.
          schema: {type: string, maxLength: 255}
          x-go-type-skip-optional-pointer: true
          x-oapi-codegen-extra-tags: {validate: 'max=255,nonul,utf8'}
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema: {$ref: '#/components/schemas/FileUpload'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/SpreadsheetRows'}
        default: {$ref: '#/components/responses/Failure'}
  /events/{event_id}/guest-imports:
    parameters:
      - $ref: '#/components/parameters/EventId'
    post:
      operationId: importGuests
      description: >-
        Inserts guests in one transaction, skipping ids that exist.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/GuestImport'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/GuestImportResult'}
        default: {$ref: '#/components/responses/Failure'}
  /events/{event_id}/export:
    parameters:
      - $ref: '#/components/parameters/EventId'
    get:
      operationId: exportGuests
      description: >-
        Exports guests with their check-ins.
      parameters:
        - {
            name: format,
            in: query,
            required: true,
            schema: {$ref: '#/components/schemas/ExportFormat'},
            x-oapi-codegen-extra-tags: {validate: 'oneof=csv xlsx'},
          }
      responses:
        '200':
          description: OK
          content:
            text/csv: {schema: {type: string, format: binary}}
            application/vnd.openxmlformats-officedocument.spreadsheetml.sheet:
              {schema: {type: string, format: binary}}
        default: {$ref: '#/components/responses/Failure'}
  /events/{event_id}/invitation-mailings:
    parameters:
      - $ref: '#/components/parameters/EventId'
    post:
      operationId: mailInvitations
      description: >-
        Queues invitation mail. Progress arrives in `invitation_status` of each guest. For one guest, 422 `no_email_address` or 429 `rate_limited`.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/InvitationMailing'}
      responses:
        '202':
          description: Accepted
          content:
            application/json:
              schema: {$ref: '#/components/schemas/InvitationMailingResult'}
        default: {$ref: '#/components/responses/Failure'}
  /invitations/{link_token}:
    parameters:
      - $ref: '#/components/parameters/LinkToken'
    get:
      operationId: getInvitationPage
      description: >-
        Serves the guest's page. Under `/invitations/`, a failure is an HTML page too: 404 for a wrong link, 410 for a deleted guest or event.
      security: []
      responses:
        '200':
          description: OK
          content:
            text/html: {schema: {type: string, format: binary}}
        default: {$ref: '#/components/responses/Failure'}
    post:
      operationId: answerInvitation
      description: >-
        Records the guest's RSVP.
      security: []
      requestBody:
        required: true
        content:
          application/x-www-form-urlencoded:
            schema: {$ref: '#/components/schemas/InvitationAnswer'}
      responses:
        '303':
          description: Redirect to the guest's page
          headers:
            Location: {required: true, schema: {type: string}}
        default: {$ref: '#/components/responses/Failure'}
  /invitations/{link_token}/calendar.ics:
    parameters:
      - $ref: '#/components/parameters/LinkToken'
    get:
      operationId: getInvitationCalendar
      description: >-
        Serves the event as a calendar file.
      security: []
      responses:
        '200':
          description: OK
          content:
            text/calendar: {schema: {type: string, format: binary}}
        default: {$ref: '#/components/responses/Failure'}
components:
  securitySchemes:
    bearerAuth: {type: http, scheme: bearer, bearerFormat: JWT}
  parameters:
    EventId: {name: event_id, in: path, required: true, schema: {type: string, format: uuid}}
    TierId: {name: tier_id, in: path, required: true, schema: {type: string, format: uuid}}
    ListId: {name: list_id, in: path, required: true, schema: {type: string, format: uuid}}
    GuestId: {name: guest_id, in: path, required: true, schema: {type: string, format: uuid}}
    CheckInId: {name: check_in_id, in: path, required: true, schema: {type: string, format: uuid}}
    MembershipId: {name: membership_id, in: path, required: true, schema: {type: string, format: uuid}}
    CoverId: {name: cover_id, in: path, required: true, schema: {type: string, format: uuid}}
    LinkToken: {name: link_token, in: path, required: true, schema: {type: string}}
    ReplacementId: {name: replacement_id, in: query, required: true, schema: {type: string, format: uuid}}
  responses:
    Failure:
      description: Any 4xx or 5xx status
      content:
        application/json:
          schema: {$ref: '#/components/schemas/ErrorReply'}
  schemas:
    # Constrained values
    Id:
      type: string
      format: uuid
      x-oapi-codegen-extra-tags: {validate: 'omitnil,required'}
    Timestamp:
      description: A time in the years 2000 to 2199.
      type: string
      format: date-time
      x-oapi-codegen-extra-tags: {validate: 'omitnil,timestamp'}
    Name:
      type: string
      minLength: 1
      maxLength: 80
      x-oapi-codegen-extra-tags: {validate: 'omitnil,notblank,max=80,nonul'}
    EmailAddress:
      description: Letter case and surrounding spaces are ignored.
      type: string
      maxLength: 254
      x-oapi-codegen-extra-tags: {validate: 'required,max=254,padded_email'}
    NewPassword:
      description: At most 72 bytes of UTF-8, the limit of bcrypt.
      type: string
      minLength: 8
      x-oapi-codegen-extra-tags: {validate: 'required,min=8,max_bytes=72,nonul'}
    Password:
      description: A password to verify. bcrypt would ignore whatever follows 72 bytes.
      type: string
      minLength: 1
      x-oapi-codegen-extra-tags: {validate: 'required,max_bytes=72'}
    Secret:
      description: A code to verify. Letter case, spaces and hyphens are ignored.
      type: string
      minLength: 1
      maxLength: 256
      x-oapi-codegen-extra-tags: {validate: 'required,max=256'}
    Capacity:
      type: integer
      minimum: 1
      maximum: 100000
      x-oapi-codegen-extra-tags: {validate: 'omitnil,min=1,max=100000'}
    Money:
      type: string
      pattern: '^\d{1,12}(\.\d{1,4})?$'
      x-oapi-codegen-extra-tags: {validate: 'omitnil,money'}
    Contact:
      description: An email address or a phone number. An empty string clears it.
      type: string
      maxLength: 254
      x-oapi-codegen-extra-tags: {validate: 'omitnil,max=254,nonul'}
    Note:
      type: string
      maxLength: 500
      x-oapi-codegen-extra-tags: {validate: 'omitnil,max=500,nonul'}
    PlusOnes:
      type: integer
      minimum: 0
      maximum: 10
      x-oapi-codegen-extra-tags: {validate: 'omitnil,min=0,max=10'}
    AdmittedCount:
      description: Absent for the whole party.
      type: integer
      minimum: 1
      maximum: 11
      x-oapi-codegen-extra-tags: {validate: 'omitnil,min=1,max=11'}
    OperationId:
      type: string
      minLength: 1
      maxLength: 64
      x-oapi-codegen-extra-tags: {validate: 'required,max=64,printascii'}
    Rsvp:
      type: string
      enum: [pending, 'yes', 'no', maybe]
      x-oapi-codegen-extra-tags: {validate: 'omitnil,oneof=pending yes no maybe'}
    Role:
      type: string
      enum: [owner, manager, door, promoter]
    AssignableRole:
      type: string
      enum: [manager, door, promoter]
      x-oapi-codegen-extra-tags: {validate: 'omitnil,oneof=manager door promoter'}
    Plan:
      type: string
      enum: [free, upgrade_pending, full]
    MembershipStatus:
      type: string
      enum: [invited, active]
    TierIcon:
      type: string
      enum: [none, star, crown, microphone, music, camera, gem, heart, briefcase, wrench, ticket, sparkles]
      x-oapi-codegen-extra-tags:
        {
          validate: 'omitnil,oneof=none star crown microphone music camera gem heart briefcase wrench ticket sparkles',
        }
    AlertKind:
      type: string
      enum: [new_guest, vip_arrival, event_full, list_full]
    ExportFormat:
      type: string
      enum: [csv, xlsx]

    # Errors and probes
    ErrorCode:
      type: string
      enum:
        [
          malformed_request,
          validation_failed,
          unauthorized,
          forbidden,
          not_found,
          conflict,
          request_too_large,
          unsupported_media_type,
          rate_limited,
          internal_error,
          unavailable,
          invalid_credentials,
          email_taken,
          wrong_password,
          invalid_reset_code,
          free_limit_reached,
          list_full,
          guest_checked_in,
          already_checked_in,
          over_capacity,
          list_capacity_exceeds_event,
          name_taken,
          limit_reached,
          already_member,
          invalid_join_code,
          join_code_expired,
          invalid_receipt,
          receipt_used,
          file_too_large,
          invalid_file,
          legacy_encoding,
          too_many_rows,
          no_email_address,
        ]
    ErrorDetail:
      description: >-
        `message` is for developers. `fields` maps each invalid field to the rule that it broke.
      type: object
      required: [code, message]
      properties:
        code: {$ref: '#/components/schemas/ErrorCode'}
        message: {type: string}
        fields: {type: object, additionalProperties: {type: string}, x-go-type-skip-optional-pointer: true}
    ErrorReply:
      type: object
      required: [error]
      properties:
        error: {$ref: '#/components/schemas/ErrorDetail'}
    Health:
      type: object
      required: [status]
      properties:
        status: {type: string}

    # Accounts
    SignUpRequest:
      type: object
      required: [email, password, display_name]
      properties:
        email: {$ref: '#/components/schemas/EmailAddress'}
        password: {$ref: '#/components/schemas/NewPassword'}
        display_name: {$ref: '#/components/schemas/Name'}
    SignInRequest:
      type: object
      required: [email, password]
      properties:
        email: {$ref: '#/components/schemas/EmailAddress'}
        password: {$ref: '#/components/schemas/Password'}
    ChangePasswordRequest:
      type: object
      required: [current_password, new_password]
      properties:
        current_password: {$ref: '#/components/schemas/Password'}
        new_password: {$ref: '#/components/schemas/NewPassword'}
    ForgotPasswordRequest:
      type: object
      required: [email]
      properties:
        email: {$ref: '#/components/schemas/EmailAddress'}
    ResetPasswordRequest:
      type: object
      required: [email, reset_code, new_password]
      properties:
        email: {$ref: '#/components/schemas/EmailAddress'}
        reset_code: {$ref: '#/components/schemas/Secret'}
        new_password: {$ref: '#/components/schemas/NewPassword'}
    DeleteAccountRequest:
      type: object
      required: [password]
      properties:
        password: {$ref: '#/components/schemas/Password'}
    Session:
      type: object
      required: [token, profile]
      properties:
        token: {type: string}
        profile: {$ref: '#/components/schemas/Profile'}
    Profile:
      type: object
      required:
        [
          id,
          email,
          display_name,
          push_enabled,
          notify_new_guest,
          notify_vip_arrival,
          notify_event_full,
          notify_list_full,
          created_at,
        ]
      properties:
        id: {type: string, format: uuid}
        email: {type: string}
        display_name: {type: string}
        push_enabled: {type: boolean}
        notify_new_guest: {type: boolean}
        notify_vip_arrival: {type: boolean}
        notify_event_full: {type: boolean}
        notify_list_full: {type: boolean}
        created_at: {type: string, format: date-time}
    ProfileUpdate:
      type: object
      properties:
        display_name: {$ref: '#/components/schemas/Name'}
        push_enabled: {type: boolean}
        notify_new_guest: {type: boolean}
        notify_vip_arrival: {type: boolean}
        notify_event_full: {type: boolean}
        notify_list_full: {type: boolean}

    # Events, tiers and lists
    EventInput:
      type: object
      required: [name, starts_at, capacity, ticket_price, cost, ends_at, time_zone, currency]
      properties:
        id:
          description: A random id for the new event. `updateEvent` ignores it.
          type: string
          format: uuid
          x-oapi-codegen-extra-tags: {validate: 'omitnil,uuid4'}
        name: {$ref: '#/components/schemas/Name'}
        starts_at: {$ref: '#/components/schemas/Timestamp'}
        capacity: {$ref: '#/components/schemas/Capacity'}
        ticket_price: {$ref: '#/components/schemas/Money'}
        cost: {$ref: '#/components/schemas/Money'}
        ends_at:
          {
            type: string,
            format: date-time,
            x-oapi-codegen-extra-tags: {validate: 'timestamp,gtfield=StartsAt'},
          }
        time_zone:
          {
            type: string,
            description: An IANA zone name.,
            x-oapi-codegen-extra-tags: {validate: 'required,max=64,timezone'},
          }
        venue:
          type: string
          maxLength: 200
          default: ''
          x-go-type-skip-optional-pointer: true
          x-oapi-codegen-extra-tags: {validate: 'max=200,nonul'}
        currency:
          {
            type: string,
            description: An ISO 4217 code.,
            x-oapi-codegen-extra-tags: {validate: 'required,iso4217'},
          }
    Event:
      description: >-
        Only the owner and managers receive `ticket_price` and `cost`.
      type: object
      required: [id, name, starts_at, ends_at, time_zone, venue, capacity, currency, plan, owner_id, cover_id]
      properties:
        id: {type: string, format: uuid}
        name: {type: string}
        starts_at: {type: string, format: date-time}
        ends_at: {type: string, format: date-time}
        time_zone: {type: string}
        venue: {type: string}
        capacity: {type: integer}
        currency: {type: string}
        plan: {$ref: '#/components/schemas/Plan'}
        owner_id: {type: string, format: uuid}
        cover_id: {type: string, format: uuid, nullable: true}
        ticket_price: {type: string}
        cost: {type: string}
    EventSummary:
      type: object
      required: [event, role, sync_epoch, total_headcount, checked_in_headcount]
      properties:
        event: {$ref: '#/components/schemas/Event'}
        role: {$ref: '#/components/schemas/Role'}
        sync_epoch: {type: string, format: uuid}
        total_headcount: {type: integer}
        checked_in_headcount: {type: integer}
    EventSummaries:
      type: object
      required: [events]
      properties:
        events: {type: array, items: {$ref: '#/components/schemas/EventSummary'}}
    TierInput:
      description: >-
        By default a tier has no icon, sends no alert and pays.
      type: object
      required: [name, color]
      properties:
        name: {$ref: '#/components/schemas/Name'}
        icon: {$ref: '#/components/schemas/TierIcon'}
        notify_on_arrival: {type: boolean}
        is_paying: {type: boolean}
        color:
          {
            type: string,
            pattern: '^#[0-9A-Fa-f]{6}$',
            x-oapi-codegen-extra-tags: {validate: 'required,len=7,hexcolor'},
          }
    Tier:
      type: object
      required: [id, name, color, icon, notify_on_arrival, is_paying]
      properties:
        id: {type: string, format: uuid}
        name: {type: string}
        color: {type: string}
        icon: {$ref: '#/components/schemas/TierIcon'}
        notify_on_arrival: {type: boolean}
        is_paying: {type: boolean}
    GuestListInput:
      type: object
      required: [name]
      properties:
        name: {$ref: '#/components/schemas/Name'}
        capacity: {$ref: '#/components/schemas/Capacity'}
    GuestList:
      type: object
      required: [id, name, capacity]
      properties:
        id: {type: string, format: uuid}
        name: {type: string}
        capacity: {type: integer, nullable: true}

    # Guests and check-ins
    GuestCreateRow:
      type: object
      required: [id, list_id, tier_id, name]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        list_id: {$ref: '#/components/schemas/Id'}
        tier_id: {$ref: '#/components/schemas/Id'}
        name: {$ref: '#/components/schemas/Name'}
        contact: {$ref: '#/components/schemas/Contact'}
        plus_ones: {$ref: '#/components/schemas/PlusOnes'}
        note: {$ref: '#/components/schemas/Note'}
        rsvp: {$ref: '#/components/schemas/Rsvp'}
    GuestFields:
      type: object
      properties:
        list_id: {$ref: '#/components/schemas/Id'}
        tier_id: {$ref: '#/components/schemas/Id'}
        name: {$ref: '#/components/schemas/Name'}
        contact: {$ref: '#/components/schemas/Contact'}
        plus_ones: {$ref: '#/components/schemas/PlusOnes'}
        note: {$ref: '#/components/schemas/Note'}
        rsvp: {$ref: '#/components/schemas/Rsvp'}
    RowReference:
      type: object
      required: [id]
      properties:
        id: {$ref: '#/components/schemas/Id'}
    GuestUpdateRow:
      allOf:
        - $ref: '#/components/schemas/RowReference'
        - $ref: '#/components/schemas/GuestFields'
    CheckInCreateRow:
      type: object
      required: [id, guest_id, checked_in_at]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        guest_id: {$ref: '#/components/schemas/Id'}
        checked_in_at: {$ref: '#/components/schemas/Timestamp'}
        admitted_count: {$ref: '#/components/schemas/AdmittedCount'}
        over_capacity_confirmed: {type: boolean}
    CheckInRequest:
      description: >-
        Identifies the guest by exactly one of `guest_id` and `qr_code`.
      type: object
      properties:
        admitted_count: {$ref: '#/components/schemas/AdmittedCount'}
        over_capacity_confirmed: {type: boolean}
        guest_id:
          {
            type: string,
            format: uuid,
            x-oapi-codegen-extra-tags: {validate: 'required_without=QrCode,excluded_with=QrCode'},
          }
        qr_code: {type: string, maxLength: 64, x-oapi-codegen-extra-tags: {validate: 'omitnil,max=64,nonul'}}
    CheckIn:
      description: >-
        One entry of the check-in log. A null `admitted_count` is the whole party.
      type: object
      required: [id, checked_in_at, checked_in_by, admitted_count, is_over_capacity, undone_at, undone_by]
      properties:
        id: {type: string, format: uuid}
        checked_in_at: {type: string, format: date-time}
        checked_in_by: {type: string, format: uuid}
        admitted_count: {type: integer, nullable: true}
        is_over_capacity: {type: boolean}
        undone_at: {type: string, format: date-time, nullable: true}
        undone_by: {type: string, format: uuid, nullable: true}
    Guest:
      description: >-
        `check_ins` has no defined order. `contact`, `link_token` and `invitation_status` are null for door staff.
      type: object
      required:
        [
          id,
          list_id,
          tier_id,
          name,
          plus_ones,
          note,
          rsvp,
          qr_code,
          checked_in_at,
          checked_in_by,
          arrived_count,
          added_by,
          updated_at,
          deleted_at,
          check_ins,
          contact,
          link_token,
          invitation_status,
        ]
      properties:
        id: {type: string, format: uuid}
        list_id: {type: string, format: uuid}
        tier_id: {type: string, format: uuid}
        name: {type: string}
        plus_ones: {type: integer}
        note: {type: string}
        rsvp: {$ref: '#/components/schemas/Rsvp'}
        qr_code: {type: string}
        checked_in_at: {type: string, format: date-time, nullable: true}
        checked_in_by: {type: string, format: uuid, nullable: true}
        arrived_count: {type: integer}
        added_by: {type: string, format: uuid}
        updated_at: {type: string, format: date-time}
        deleted_at: {type: string, format: date-time, nullable: true}
        check_ins: {type: array, items: {$ref: '#/components/schemas/CheckIn'}}
        contact: {type: string, nullable: true}
        link_token: {type: string, nullable: true}
        invitation_status:
          {type: string, nullable: true, enum: [queued, sent, rejected, rate_limited, failed]}
    GuestTombstone:
      description: >-
        A deleted guest with no standing check-in.
      type: object
      required: [id, deleted_at]
      properties:
        id: {type: string, format: uuid}
        deleted_at: {type: string, format: date-time}
    GuestChange:
      oneOf:
        - $ref: '#/components/schemas/Guest'
        - $ref: '#/components/schemas/GuestTombstone'

    # Sync
    GuestCreateOperation:
      type: object
      required: [op_id, row, created_at, kind]
      properties:
        op_id: {$ref: '#/components/schemas/OperationId'}
        row: {$ref: '#/components/schemas/GuestCreateRow'}
        created_at: {$ref: '#/components/schemas/Timestamp'}
        kind: {type: string, enum: [guests.create]}
    GuestUpdateOperation:
      type: object
      required: [op_id, row, created_at, kind]
      properties:
        op_id: {$ref: '#/components/schemas/OperationId'}
        row: {$ref: '#/components/schemas/GuestUpdateRow'}
        created_at: {$ref: '#/components/schemas/Timestamp'}
        kind: {type: string, enum: [guests.update]}
    GuestDeleteOperation:
      type: object
      required: [op_id, row, created_at, kind]
      properties:
        op_id: {$ref: '#/components/schemas/OperationId'}
        row: {$ref: '#/components/schemas/RowReference'}
        created_at: {$ref: '#/components/schemas/Timestamp'}
        kind: {type: string, enum: [guests.delete]}
    CheckInCreateOperation:
      type: object
      required: [op_id, row, created_at, kind]
      properties:
        op_id: {$ref: '#/components/schemas/OperationId'}
        row: {$ref: '#/components/schemas/CheckInCreateRow'}
        created_at: {$ref: '#/components/schemas/Timestamp'}
        kind: {type: string, enum: [check_ins.create]}
    CheckInUndoOperation:
      type: object
      required: [op_id, row, created_at, kind]
      properties:
        op_id: {$ref: '#/components/schemas/OperationId'}
        row: {$ref: '#/components/schemas/RowReference'}
        created_at: {$ref: '#/components/schemas/Timestamp'}
        kind: {type: string, enum: [check_ins.undo]}
    Operation:
      oneOf:
        - $ref: '#/components/schemas/GuestCreateOperation'
        - $ref: '#/components/schemas/GuestUpdateOperation'
        - $ref: '#/components/schemas/GuestDeleteOperation'
        - $ref: '#/components/schemas/CheckInCreateOperation'
        - $ref: '#/components/schemas/CheckInUndoOperation'
      discriminator:
        propertyName: kind
        mapping:
          guests.create: '#/components/schemas/GuestCreateOperation'
          guests.update: '#/components/schemas/GuestUpdateOperation'
          guests.delete: '#/components/schemas/GuestDeleteOperation'
          check_ins.create: '#/components/schemas/CheckInCreateOperation'
          check_ins.undo: '#/components/schemas/CheckInUndoOperation'
    SyncRequest:
      type: object
      required: [event_id, operations]
      properties:
        event_id: {$ref: '#/components/schemas/Id'}
        operations:
          {
            type: array,
            maxItems: 25,
            items: {$ref: '#/components/schemas/Operation'},
            x-oapi-codegen-extra-tags: {validate: 'required,max=25'},
          }
    OperationResult:
      description: >-
        `status` is 200 for an applied or replayed operation.
      type: object
      required: [op_id, status]
      properties:
        op_id: {type: string}
        status: {type: integer}
        error: {$ref: '#/components/schemas/ErrorDetail'}
    SyncReply:
      type: object
      required: [revision, results]
      properties:
        revision: {type: integer, format: int64}
        results: {type: array, items: {$ref: '#/components/schemas/OperationResult'}}
    MemberName:
      description: >-
        `id` is the user id.
      type: object
      required: [id, display_name]
      properties:
        id: {type: string, format: uuid}
        display_name: {type: string}
    EventDetails:
      type: object
      required: [event, membership, tiers, lists, members]
      properties:
        event: {$ref: '#/components/schemas/Event'}
        membership: {$ref: '#/components/schemas/Membership'}
        tiers: {type: array, items: {$ref: '#/components/schemas/Tier'}}
        lists: {type: array, items: {$ref: '#/components/schemas/GuestList'}}
        members: {type: array, items: {$ref: '#/components/schemas/MemberName'}}
    Changes:
      type: object
      required:
        [
          cursor,
          has_more,
          sync_epoch,
          server_time,
          guest_count,
          total_headcount,
          checked_in_headcount,
          guests,
        ]
      properties:
        cursor: {type: integer, format: int64}
        has_more: {type: boolean}
        sync_epoch: {type: string, format: uuid}
        server_time: {type: string, format: date-time}
        guest_count: {type: integer}
        total_headcount: {type: integer}
        checked_in_headcount: {type: integer}
        guests: {type: array, items: {$ref: '#/components/schemas/GuestChange'}}
        event_details: {$ref: '#/components/schemas/EventDetails'}

    # WebSocket at GET /socket
    AuthenticateMessage:
      description: >-
        The client's first message. An invalid or ended session closes the socket with code 4401.
      type: object
      required: [token, type]
      properties:
        token: {type: string}
        type: {type: string, enum: [authenticate]}
    ReadyMessage:
      description: >-
        The subscription is active. Repeated every 20 s as a heartbeat.
      type: object
      required: [type]
      properties:
        type: {type: string, enum: [ready]}
    EventChangedMessage:
      type: object
      required: [event_id, type]
      properties:
        event_id: {type: string, format: uuid}
        type: {type: string, enum: [event_changed]}
    MembershipsChangedMessage:
      description: >-
        The user's events or team invitations changed.
      type: object
      required: [type]
      properties:
        type: {type: string, enum: [memberships_changed]}
    AlertMessage:
      description: >-
        `should_notify` reflects the recipient's notification settings.
      type: object
      required: [alert, should_notify, type]
      properties:
        alert: {$ref: '#/components/schemas/Alert'}
        should_notify: {type: boolean}
        type: {type: string, enum: [alert]}
    ServerMessage:
      oneOf:
        - $ref: '#/components/schemas/ReadyMessage'
        - $ref: '#/components/schemas/EventChangedMessage'
        - $ref: '#/components/schemas/MembershipsChangedMessage'
        - $ref: '#/components/schemas/AlertMessage'
      discriminator:
        propertyName: type
        mapping:
          ready: '#/components/schemas/ReadyMessage'
          event_changed: '#/components/schemas/EventChangedMessage'
          memberships_changed: '#/components/schemas/MembershipsChangedMessage'
          alert: '#/components/schemas/AlertMessage'

    # Team
    Membership:
      type: object
      required: [id, event_id, role, list_ids]
      properties:
        id: {type: string, format: uuid}
        event_id: {type: string, format: uuid}
        role: {$ref: '#/components/schemas/Role'}
        list_ids: {type: array, items: {type: string, format: uuid}}
    MembershipInput:
      type: object
      required: [role]
      properties:
        role: {$ref: '#/components/schemas/AssignableRole'}
        list_ids:
          {
            type: array,
            maxItems: 100,
            items: {type: string, format: uuid},
            x-go-type-skip-optional-pointer: true,
            x-oapi-codegen-extra-tags: {validate: 'max=100,unique'},
          }
    MemberInvitation:
      type: object
      required: [email, role]
      properties:
        email: {$ref: '#/components/schemas/EmailAddress'}
        role: {$ref: '#/components/schemas/AssignableRole'}
        list_ids:
          {
            type: array,
            maxItems: 100,
            items: {type: string, format: uuid},
            x-go-type-skip-optional-pointer: true,
            x-oapi-codegen-extra-tags: {validate: 'max=100,unique'},
          }
    TeamMember:
      type: object
      required:
        [
          id,
          event_id,
          user_id,
          display_name,
          invited_email,
          role,
          list_ids,
          status,
          join_code,
          join_code_expires_at,
          mail_status,
        ]
      properties:
        id: {type: string, format: uuid}
        event_id: {type: string, format: uuid}
        user_id: {type: string, format: uuid, nullable: true}
        display_name: {type: string, nullable: true}
        invited_email: {type: string}
        role: {$ref: '#/components/schemas/Role'}
        list_ids: {type: array, items: {type: string, format: uuid}}
        status: {$ref: '#/components/schemas/MembershipStatus'}
        join_code: {type: string, nullable: true}
        join_code_expires_at: {type: string, format: date-time, nullable: true}
        mail_status: {type: string, nullable: true, enum: [queued, sent, rejected, rate_limited, failed]}
    TeamMembers:
      type: object
      required: [members]
      properties:
        members: {type: array, items: {$ref: '#/components/schemas/TeamMember'}}
    TeamInvitation:
      type: object
      required: [membership_id, event_name, owner_name, role, expires_at]
      properties:
        membership_id: {type: string, format: uuid}
        event_name: {type: string}
        owner_name: {type: string}
        role: {$ref: '#/components/schemas/Role'}
        expires_at: {type: string, format: date-time}
    TeamInvitations:
      type: object
      required: [invitations]
      properties:
        invitations: {type: array, items: {$ref: '#/components/schemas/TeamInvitation'}}
    AcceptMembershipRequest:
      type: object
      required: [join_code]
      properties:
        join_code: {$ref: '#/components/schemas/Secret'}

    # Plan
    PlanOffer:
      type: object
      required: [plan, fee, fee_currency, billing_contact]
      properties:
        plan: {$ref: '#/components/schemas/Plan'}
        fee: {type: string}
        fee_currency: {type: string}
        billing_contact: {type: string}
    ReceiptRequest:
      type: object
      required: [receipt]
      properties:
        receipt:
          {type: string, maxLength: 20000, x-oapi-codegen-extra-tags: {validate: 'required,max=20000,nonul'}}

    # Alerts
    AlertPayload:
      description: >-
        `new_guest` has `guest_count` and `added_by_names`, the guest when there is one, and `list_id` when all are on one list. `vip_arrival` has the guest and the tier. `event_full` has `headcount` and `capacity`. `list_full` has those and the list.
      type: object
      properties:
        guest_id: {type: string, format: uuid}
        guest_name: {type: string}
        guest_count: {type: integer}
        added_by_names: {type: array, items: {type: string}}
        tier_name: {type: string}
        tier_color: {type: string}
        tier_icon: {$ref: '#/components/schemas/TierIcon'}
        list_id: {type: string, format: uuid}
        list_name: {type: string}
        headcount: {type: integer}
        capacity: {type: integer}
    Alert:
      description: >-
        `created_at` is the time of the cause, not of its sync.
      type: object
      required: [id, event_id, event_name, time_zone, kind, payload, created_at, is_read]
      properties:
        id: {type: string, format: uuid}
        event_id: {type: string, format: uuid}
        event_name: {type: string}
        time_zone: {type: string}
        kind: {$ref: '#/components/schemas/AlertKind'}
        payload: {$ref: '#/components/schemas/AlertPayload'}
        created_at: {type: string, format: date-time}
        is_read: {type: boolean}
    Alerts:
      type: object
      required: [alerts, unread_count, next_cursor]
      properties:
        alerts: {type: array, items: {$ref: '#/components/schemas/Alert'}}
        unread_count: {type: integer}
        next_cursor: {type: integer, format: int64, nullable: true}
    MarkAlertsReadRequest:
      type: object
      required: [newest_alert_id]
      properties:
        newest_alert_id: {type: string, format: uuid, x-oapi-codegen-extra-tags: {validate: required}}

    # Import and invitations
    FileUpload:
      type: object
      required: [file]
      properties:
        file: {type: string, format: binary}
    SpreadsheetRows:
      description: >-
        The index of a row is its row number in the file minus one.
      type: object
      required: [rows]
      properties:
        rows: {type: array, items: {type: array, items: {type: string}}}
        sheet_name:
          {description: The XLSX sheet that was read., type: string, x-go-type-skip-optional-pointer: true}
        sheet_names:
          description: The visible sheets of an XLSX file.
          type: array
          items: {type: string}
          x-go-type-skip-optional-pointer: true
    GuestImport:
      type: object
      required: [guests]
      properties:
        guests:
          {
            type: array,
            minItems: 1,
            maxItems: 1000,
            items: {$ref: '#/components/schemas/GuestCreateRow'},
            x-oapi-codegen-extra-tags: {validate: 'min=1,max=1000,dive'},
          }
    GuestImportResult:
      type: object
      required: [created_count]
      properties:
        created_count: {type: integer}
    InvitationMailing:
      description: >-
        Names one guest, or a list whose guests have an address and no invitation yet.
      type: object
      properties:
        list_id: {type: string, format: uuid}
        guest_id:
          {
            type: string,
            format: uuid,
            x-oapi-codegen-extra-tags: {validate: 'required_without=ListID,excluded_with=ListID'},
          }
    InvitationMailingResult:
      type: object
      required: [queued_count]
      properties:
        queued_count: {type: integer}
    InvitationAnswer:
      type: object
      required: [rsvp]
      properties:
        rsvp:
          {
            type: string,
            enum: ['yes', maybe, 'no'],
            x-oapi-codegen-extra-tags: {validate: 'oneof=yes maybe no'},
          }
