openapi: 3.0.3
info:
  title: Iscrivo API
  version: 1.0.0
  description: The member register behind the Iscrivo app.
paths:
  /auth/refresh:
    post:
      operationId: refreshAccessToken
      description: Issue an access token. The refresh token stays valid, so a retry
        is safe.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RefreshRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RefreshResult'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`validation_error`'
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`invalid_session`'
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`payload_too_large`'
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`unsupported_media_type`'
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`server_error`'
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`service_unavailable`'
  /auth/sign-in:
    post:
      operationId: signIn
      description: Start a session with `signInCode`, or create an account if it is
        omitted.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SignInRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SignInResult'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`validation_error`'
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`invalid_sign_in_code`'
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`payload_too_large`'
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`unsupported_media_type`'
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`throttled`'
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`server_error`'
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`service_unavailable`'
  /auth/sign-in-code:
    post:
      operationId: issueReplacementCode
      description: Issue a replacement code. Its first sign-in ends the old code and
        all other sessions.
      tags:
      - auth
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SignInCode'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`invalid_session`'
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`server_error`'
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`service_unavailable`'
  /auth/sign-out:
    post:
      operationId: signOut
      description: End this session.
      tags:
      - auth
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`invalid_session`'
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`server_error`'
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`service_unavailable`'
  /business:
    get:
      operationId: getBusiness
      description: Return the account's business.
      tags:
      - business
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Business'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`invalid_session`'
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`business_not_found`'
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`server_error`'
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`service_unavailable`'
    put:
      operationId: saveBusiness
      description: Create the business and start its trial, or update it.
      tags:
      - business
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/BusinessRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Business'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`validation_error`'
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`invalid_session`'
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`payload_too_large`'
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`unsupported_media_type`'
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`server_error`'
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`service_unavailable`'
    delete:
      operationId: deleteBusiness
      description: Delete the business, its register and the account.
      tags:
      - business
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`invalid_session`'
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`business_not_found`'
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`server_error`'
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`service_unavailable`'
  /entitlement:
    get:
      operationId: getEntitlement
      description: Return the plan, the trial counters and the member count, as this
        device sees them.
      tags:
      - entitlement
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Entitlement'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`invalid_session`'
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`business_not_found`'
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`server_error`'
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`service_unavailable`'
  /entitlement/claim-device:
    post:
      operationId: claimDevice
      description: Move the plan to this device. Trial rules then apply to every other
        device.
      tags:
      - entitlement
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Entitlement'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`invalid_session`'
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`business_not_found`'
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`no_active_plan`'
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`server_error`'
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`service_unavailable`'
  /entitlement/purchase:
    post:
      operationId: recordPurchase
      description: Verify a receipt and record its state. This device takes the plan
        if none holds it.
      tags:
      - entitlement
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PurchaseRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Entitlement'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`validation_error`, `invalid_receipt`'
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`invalid_session`'
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`business_not_found`'
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`receipt_in_use`'
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`payload_too_large`'
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`unsupported_media_type`'
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`server_error`'
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`service_unavailable`'
  /expiry:
    get:
      operationId: getExpiry
      description: Return the members whose current document has expired or expires
        within `warnDays`.
      tags:
      - expiry
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Expiry'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`invalid_session`'
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`business_not_found`'
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`server_error`'
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`service_unavailable`'
  /health:
    get:
      operationId: getHealth
      description: Report whether the server can query its database.
      tags:
      - health
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
          description: ''
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`server_error`'
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`service_unavailable`'
  /members:
    get:
      operationId: listMembers
      description: Return the register sorted by surname, or the members that match
        `q`.
      parameters:
      - in: query
        name: q
        schema:
          type: string
          maxLength: 100
        description: A surname prefix, a tax code or a document number.
      tags:
      - members
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Member'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`validation_error`'
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`invalid_session`'
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`business_not_found`'
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`server_error`'
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`service_unavailable`'
    post:
      operationId: enrolMember
      description: Enrol a member. A repeat with the same ids returns 200 and spends
        nothing.
      tags:
      - members
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EnrolmentRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Member'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Member'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`validation_error`'
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`invalid_session`'
        '402':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`trial_ended`'
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`business_not_found`'
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`duplicate_member`, `id_conflict`, `member_cap_reached`, `member_deleted`'
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`payload_too_large`'
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`unsupported_media_type`'
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`server_error`'
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`service_unavailable`'
  /members/{id}:
    get:
      operationId: getMember
      description: Return a member with the signature.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - members
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MemberDetail'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`invalid_session`'
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`business_not_found`, `not_found`'
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`server_error`'
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`service_unavailable`'
    patch:
      operationId: updateMember
      description: Correct the person's fields or the current document's. It spends
        nothing.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - members
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedMemberUpdateRequest'
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Member'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`validation_error`'
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`invalid_session`'
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`business_not_found`, `not_found`'
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`duplicate_member`, `document_not_current`, `document_on_file`'
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`payload_too_large`'
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`unsupported_media_type`'
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`server_error`'
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`service_unavailable`'
    delete:
      operationId: deleteMember
      description: Erase a member's personal data, documents and consent. A repeat
        also returns 204.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - members
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`invalid_session`'
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`business_not_found`, `not_found`'
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`server_error`'
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`service_unavailable`'
  /members/{id}/renew:
    post:
      operationId: renewMember
      description: Add a current document. A repeat with the same `document.id` spends
        nothing.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - members
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RenewalRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Member'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`validation_error`'
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`invalid_session`'
        '402':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`trial_ended`'
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`business_not_found`, `not_found`'
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`duplicate_member`, `id_conflict`, `document_on_file`, `earlier_expiry`'
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`payload_too_large`'
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`unsupported_media_type`'
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`server_error`'
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`service_unavailable`'
  /privacy-notices/{version}:
    get:
      operationId: getPrivacyNotice
      description: Return the text of one version of the privacy notice.
      parameters:
      - in: path
        name: version
        schema:
          type: integer
        required: true
      tags:
      - privacy-notices
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PrivacyNotice'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`invalid_session`'
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`business_not_found`, `not_found`'
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`server_error`'
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`service_unavailable`'
components:
  schemas:
    Business:
      type: object
      properties:
        name:
          type: string
          maxLength: 100
        type:
          $ref: '#/components/schemas/BusinessType'
        privacyNoticeText:
          type: string
          maxLength: 10000
          minLength: 50
        warnDays:
          type: integer
        id:
          type: string
          format: uuid
        ownerUserId:
          type: string
          format: uuid
        privacyNoticeVersion:
          type: integer
        trialStartedAt:
          type: string
          format: date-time
        verificationsUsed:
          type: integer
        createdAt:
          type: string
          format: date-time
      required:
      - createdAt
      - id
      - name
      - ownerUserId
      - privacyNoticeText
      - privacyNoticeVersion
      - trialStartedAt
      - type
      - verificationsUsed
      - warnDays
    BusinessRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 100
        type:
          $ref: '#/components/schemas/BusinessType'
        privacyNoticeText:
          type: string
          minLength: 50
          maxLength: 10000
        warnDays:
          type: integer
          maximum: 90
          minimum: 7
          description: 'If omitted: 30 at setup, unchanged afterwards.'
      required:
      - name
      - privacyNoticeText
      - type
    BusinessType:
      enum:
      - gym
      - dance_school
      - association
      - sports_club
      - other
      type: string
    Check:
      type: object
      properties:
        code:
          $ref: '#/components/schemas/CheckCode'
        result:
          $ref: '#/components/schemas/CheckResult'
        detail:
          type: string
          maxLength: 200
      required:
      - code
      - detail
      - result
    CheckCode:
      enum:
      - expired
      - expiring
      - taxcode_mismatch
      - taxcode_invalid
      - mrz_checksum
      - underage
      - unreadable_field
      type: string
    CheckRequest:
      type: object
      properties:
        code:
          $ref: '#/components/schemas/CheckCode'
        result:
          $ref: '#/components/schemas/CheckResult'
        detail:
          type: string
          maxLength: 200
      required:
      - code
      - detail
      - result
    CheckResult:
      enum:
      - pass
      - warn
      - fail
      type: string
    Consent:
      type: object
      properties:
        id:
          type: string
          format: uuid
        noticeVersion:
          type: integer
        acknowledgedAt:
          type: string
          format: date-time
        hasSignature:
          type: boolean
      required:
      - acknowledgedAt
      - hasSignature
      - id
      - noticeVersion
    ConsentDetail:
      type: object
      properties:
        id:
          type: string
          format: uuid
        noticeVersion:
          type: integer
        acknowledgedAt:
          type: string
          format: date-time
        hasSignature:
          type: boolean
        signaturePng:
          type: string
          format: byte
          nullable: true
      required:
      - acknowledgedAt
      - hasSignature
      - id
      - noticeVersion
      - signaturePng
    ConsentRequest:
      type: object
      properties:
        noticeVersion:
          type: integer
          minimum: 1
        acknowledgedAt:
          type: string
          format: date-time
        signaturePng:
          type: string
          format: byte
          nullable: true
      required:
      - acknowledgedAt
      - noticeVersion
    Document:
      type: object
      properties:
        id:
          type: string
          format: uuid
        type:
          $ref: '#/components/schemas/DocumentType'
        number:
          type: string
          maxLength: 32
        issuingCountry:
          type: string
          pattern: ^[A-Z]{3}$
        issueDate:
          type: string
          format: date
          nullable: true
        expiryDate:
          type: string
          format: date
          description: 9999-01-01 for a document without expiry.
        current:
          type: boolean
        checks:
          type: array
          items:
            $ref: '#/components/schemas/Check'
        overriddenFlags:
          type: boolean
        verifiedAt:
          type: string
          format: date-time
        editedAt:
          type: string
          format: date-time
          nullable: true
      required:
      - checks
      - current
      - editedAt
      - expiryDate
      - id
      - issueDate
      - issuingCountry
      - number
      - overriddenFlags
      - type
      - verifiedAt
    DocumentRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        type:
          $ref: '#/components/schemas/DocumentType'
        number:
          type: string
          minLength: 1
          maxLength: 32
        issuingCountry:
          type: string
          minLength: 1
          pattern: ^[A-Z]{3}$
        issueDate:
          type: string
          format: date
          nullable: true
        expiryDate:
          type: string
          format: date
          description: 9999-01-01 for a document without expiry.
        checks:
          type: array
          items:
            $ref: '#/components/schemas/CheckRequest'
        overriddenFlags:
          type: boolean
      required:
      - checks
      - expiryDate
      - id
      - issueDate
      - issuingCountry
      - number
      - overriddenFlags
      - type
    DocumentType:
      enum:
      - id_card
      - passport
      type: string
    DocumentUpdateRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        type:
          $ref: '#/components/schemas/DocumentType'
        number:
          type: string
          minLength: 1
          maxLength: 32
        issuingCountry:
          type: string
          minLength: 1
          pattern: ^[A-Z]{3}$
        issueDate:
          type: string
          format: date
          nullable: true
        expiryDate:
          type: string
          format: date
          description: 9999-01-01 for a document without expiry.
      required:
      - id
    EnrolmentRequest:
      type: object
      properties:
        surname:
          type: string
          minLength: 1
          maxLength: 100
        givenNames:
          type: string
          maxLength: 100
        birthDate:
          type: string
          format: date
        birthPlace:
          type: string
          maxLength: 100
        sex:
          $ref: '#/components/schemas/Sex'
        taxCode:
          type: string
          nullable: true
          maxLength: 32
        nationality:
          type: string
          minLength: 1
          pattern: ^[A-Z]{3}$
        guardianName:
          type: string
          maxLength: 100
        id:
          type: string
          format: uuid
        document:
          $ref: '#/components/schemas/DocumentRequest'
        consent:
          $ref: '#/components/schemas/ConsentRequest'
      required:
      - birthDate
      - birthPlace
      - consent
      - document
      - givenNames
      - id
      - nationality
      - sex
      - surname
      - taxCode
    Entitlement:
      type: object
      properties:
        plan:
          $ref: '#/components/schemas/Plan'
        status:
          $ref: '#/components/schemas/EntitlementStatus'
        expiresAt:
          type: string
          format: date-time
          nullable: true
        isActiveDevice:
          type: boolean
        hasActiveDevice:
          type: boolean
        verificationsUsed:
          type: integer
        verificationLimit:
          type: integer
        verificationsLeft:
          type: integer
        trialEndsAt:
          type: string
          format: date-time
        trialDaysLeft:
          type: integer
          description: Rounded up.
        memberCount:
          type: integer
        memberCap:
          type: integer
      required:
      - expiresAt
      - hasActiveDevice
      - isActiveDevice
      - memberCap
      - memberCount
      - plan
      - status
      - trialDaysLeft
      - trialEndsAt
      - verificationLimit
      - verificationsLeft
      - verificationsUsed
    EntitlementStatus:
      enum:
      - active
      - grace
      - expired
      type: string
    Error:
      type: object
      properties:
        code:
          $ref: '#/components/schemas/ErrorCode'
        detail:
          type: string
          description: For developers. Clients translate `code`.
        fields:
          type: object
          additionalProperties:
            type: array
            items:
              type: string
          description: 'With `validation_error`: messages by dotted field path.'
        memberId:
          type: string
          format: uuid
          description: 'With `duplicate_member`: the existing member.'
      required:
      - code
      - detail
    ErrorCode:
      enum:
      - validation_error
      - invalid_receipt
      - invalid_session
      - invalid_sign_in_code
      - trial_ended
      - not_found
      - business_not_found
      - method_not_allowed
      - not_acceptable
      - document_not_current
      - document_on_file
      - duplicate_member
      - earlier_expiry
      - id_conflict
      - member_cap_reached
      - member_deleted
      - no_active_plan
      - receipt_in_use
      - payload_too_large
      - unsupported_media_type
      - throttled
      - server_error
      - service_unavailable
      type: string
    Expiry:
      type: object
      properties:
        expired:
          type: array
          items:
            $ref: '#/components/schemas/Member'
        expiring:
          type: array
          items:
            $ref: '#/components/schemas/Member'
      required:
      - expired
      - expiring
    Health:
      type: object
      properties:
        status:
          type: string
      required:
      - status
    Member:
      type: object
      properties:
        surname:
          type: string
          maxLength: 100
        givenNames:
          type: string
          maxLength: 100
        birthDate:
          type: string
          format: date
        birthPlace:
          type: string
          maxLength: 100
        sex:
          $ref: '#/components/schemas/Sex'
        taxCode:
          type: string
          nullable: true
          maxLength: 32
        nationality:
          type: string
          pattern: ^[A-Z]{3}$
        guardianName:
          type: string
        id:
          type: string
          format: uuid
        status:
          $ref: '#/components/schemas/MemberStatus'
        createdAt:
          type: string
          format: date-time
        updatedAt:
          type: string
          format: date-time
        documents:
          type: array
          items:
            $ref: '#/components/schemas/Document'
          description: Newest first; the first is current.
        consent:
          $ref: '#/components/schemas/Consent'
      required:
      - birthDate
      - birthPlace
      - consent
      - createdAt
      - documents
      - givenNames
      - guardianName
      - id
      - nationality
      - sex
      - status
      - surname
      - taxCode
      - updatedAt
    MemberDetail:
      type: object
      properties:
        surname:
          type: string
          maxLength: 100
        givenNames:
          type: string
          maxLength: 100
        birthDate:
          type: string
          format: date
        birthPlace:
          type: string
          maxLength: 100
        sex:
          $ref: '#/components/schemas/Sex'
        taxCode:
          type: string
          nullable: true
          maxLength: 32
        nationality:
          type: string
          pattern: ^[A-Z]{3}$
        guardianName:
          type: string
        id:
          type: string
          format: uuid
        status:
          $ref: '#/components/schemas/MemberStatus'
        createdAt:
          type: string
          format: date-time
        updatedAt:
          type: string
          format: date-time
        documents:
          type: array
          items:
            $ref: '#/components/schemas/Document'
          description: Newest first; the first is current.
        consent:
          $ref: '#/components/schemas/ConsentDetail'
      required:
      - birthDate
      - birthPlace
      - consent
      - createdAt
      - documents
      - givenNames
      - guardianName
      - id
      - nationality
      - sex
      - status
      - surname
      - taxCode
      - updatedAt
    MemberStatus:
      enum:
      - confirmed
      - deleted
      type: string
    PatchedMemberUpdateRequest:
      type: object
      properties:
        surname:
          type: string
          minLength: 1
          maxLength: 100
        givenNames:
          type: string
          maxLength: 100
        birthDate:
          type: string
          format: date
        birthPlace:
          type: string
          maxLength: 100
        sex:
          $ref: '#/components/schemas/Sex'
        taxCode:
          type: string
          nullable: true
          maxLength: 32
        nationality:
          type: string
          minLength: 1
          pattern: ^[A-Z]{3}$
        guardianName:
          type: string
          maxLength: 100
        document:
          $ref: '#/components/schemas/DocumentUpdateRequest'
    Plan:
      enum:
      - none
      - starter_monthly
      - starter_yearly
      type: string
    PrivacyNotice:
      type: object
      properties:
        version:
          type: integer
        text:
          type: string
        createdAt:
          type: string
          format: date-time
      required:
      - createdAt
      - text
      - version
    ProductId:
      enum:
      - starter_monthly
      - starter_yearly
      type: string
    PurchaseRequest:
      type: object
      properties:
        productId:
          $ref: '#/components/schemas/ProductId'
        receipt:
          type: string
          minLength: 1
          maxLength: 100000
      required:
      - productId
      - receipt
    RefreshRequest:
      type: object
      properties:
        refreshToken:
          type: string
          minLength: 1
          maxLength: 1000
      required:
      - refreshToken
    RefreshResult:
      type: object
      properties:
        accessToken:
          type: string
      required:
      - accessToken
    RenewalRequest:
      type: object
      properties:
        surname:
          type: string
          minLength: 1
          maxLength: 100
        givenNames:
          type: string
          maxLength: 100
        birthDate:
          type: string
          format: date
        birthPlace:
          type: string
          maxLength: 100
        sex:
          $ref: '#/components/schemas/Sex'
        taxCode:
          type: string
          nullable: true
          maxLength: 32
        nationality:
          type: string
          minLength: 1
          pattern: ^[A-Z]{3}$
        guardianName:
          type: string
          maxLength: 100
        document:
          $ref: '#/components/schemas/DocumentRequest'
        allowEarlierExpiry:
          type: boolean
      required:
      - birthDate
      - birthPlace
      - document
      - givenNames
      - nationality
      - sex
      - surname
      - taxCode
    Sex:
      enum:
      - M
      - F
      - X
      type: string
    SignInCode:
      type: object
      properties:
        signInCode:
          type: string
      required:
      - signInCode
    SignInRequest:
      type: object
      properties:
        deviceId:
          type: string
          minLength: 1
          maxLength: 128
        signInCode:
          type: string
          minLength: 1
          description: Omit it to create an account. Case, separators, O/0 and I/L/1
            are ignored.
          maxLength: 100
      required:
      - deviceId
    SignInResult:
      type: object
      properties:
        accessToken:
          type: string
        refreshToken:
          type: string
        signInCode:
          type: string
          description: Only for a new account.
      required:
      - accessToken
      - refreshToken
  securitySchemes:
    accessToken:
      type: http
      scheme: bearer
      bearerFormat: JWT
