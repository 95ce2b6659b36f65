openapi: 3.0.3
info:
  title: Parcel Post API
  version: 1.0.0
  description: Amounts are integer kobo. Every error has the `Error` schema.
paths:
  /application:
    get:
      operationId: getApplication
      description: Return the user's application.
      tags:
      - application
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Application'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`application_not_found`: No application yet'
        default:
          $ref: '#/components/responses/CommonError'
    put:
      operationId: saveApplication
      description: Create the application as a draft, or replace a draft or declined
        one.
      tags:
      - application
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ApplicationRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Application'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`upload_not_found`: A file is no longer on our server. Add
            it again.'
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: |-
            `application_not_editable`: This application was already submitted, so it cannot be changed.

            `already_operator`: You already work at a station, so you cannot apply.
        default:
          $ref: '#/components/responses/CommonError'
  /application/submit:
    post:
      operationId: submitApplication
      description: Send a complete application to the reviewers. Repeating the request
        changes nothing.
      tags:
      - application
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Application'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`application_not_found`: No application yet'
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`already_operator`: You already work at a station, so you
            cannot apply.'
        default:
          $ref: '#/components/responses/CommonError'
  /auth/request-code:
    post:
      operationId: requestSignInCode
      description: Send a sign-in code. The response is the same for known and unknown
        identifiers.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/IdentifierRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CodeCooldown'
          description: ''
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`rate_limited`: Too many requests. Try again later.'
        default:
          $ref: '#/components/responses/CommonError'
  /auth/sign-out:
    post:
      operationId: signOut
      description: Revoke the token of this request.
      tags:
      - auth
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/CommonError'
  /auth/verify:
    post:
      operationId: signIn
      description: Exchange a sign-in code for a session token.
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
                $ref: '#/components/schemas/Session'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: |-
            `wrong_code`: Wrong code.

            `code_expired`: This code no longer works. Ask for a new one.

            `too_many_attempts`: Too many wrong tries. Ask for a new code.
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`account_disabled`: This account is switched off. Contact
            Parcel Post.'
        default:
          $ref: '#/components/responses/CommonError'
  /bank-account:
    get:
      operationId: getBankAccount
      description: Return the account that withdrawals are paid to.
      tags:
      - bank-account
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BankAccount'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`bank_account_not_found`: No bank account yet'
        default:
          $ref: '#/components/responses/CommonError'
    put:
      operationId: changeBankAccount
      description: Replace the account, and compare its name with the shop's. Only
        the owner may.
      tags:
      - bank-account
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/BankAccountChangeRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BankAccount'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: |-
            `wrong_code`: Wrong code.

            `code_expired`: This code no longer works. Ask for a new one.

            `too_many_attempts`: Too many wrong tries. Ask for a new code.
        default:
          $ref: '#/components/responses/CommonError'
  /bank-account/request-code:
    post:
      operationId: requestBankAccountCode
      description: Validate new bank details, and send the owner the code that confirms
        the change.
      tags:
      - bank-account
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/BankDetailsRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CodeCooldown'
          description: ''
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`rate_limited`: Too many requests. Try again later.'
        default:
          $ref: '#/components/responses/CommonError'
  /banks:
    get:
      operationId: listBanks
      description: List the banks that a withdrawal can be paid to.
      tags:
      - banks
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Bank'
          description: ''
        default:
          $ref: '#/components/responses/CommonError'
  /collect:
    post:
      operationId: collectParcel
      description: Release a parcel for its collection code. A repeated success pays
        no second fee.
      tags:
      - collect
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CollectionRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Parcel'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`wrong_code`: Wrong code.'
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`parcel_not_found`: Parcel not found'
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`parcel_not_waiting`: This parcel is no longer waiting for
            collection.'
        '423':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`code_locked`: The wrong code was entered 5 times. Try again
            in 30 minutes.'
        default:
          $ref: '#/components/responses/CommonError'
  /day-summary:
    get:
      operationId: getDaySummary
      description: Return a day's counts, what customers paid each operator, and the
        earnings.
      parameters:
      - in: query
        name: day
        schema:
          type: string
          format: date
        description: In Africa/Lagos.
        required: true
      tags:
      - day-summary
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DaySummary'
          description: ''
        default:
          $ref: '#/components/responses/CommonError'
  /earnings:
    get:
      operationId: listEarnings
      description: List the earnings of a period, newest first.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: period
        schema:
          enum:
          - day
          - week
          - month
          - year
          type: string
          minLength: 1
        required: true
      tags:
      - earnings
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedEarningList'
          description: ''
        default:
          $ref: '#/components/responses/CommonError'
  /earnings/chart:
    get:
      operationId: getEarningChart
      description: Sum a period's earnings per 3 hours (day), per day (week, month)
        or per month (year).
      parameters:
      - in: query
        name: period
        schema:
          enum:
          - day
          - week
          - month
          - year
          type: string
          minLength: 1
        required: true
      tags:
      - earnings
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/EarningBar'
          description: ''
        default:
          $ref: '#/components/responses/CommonError'
  /health:
    get:
      operationId: checkHealth
      description: Succeeds when the server can reach its database.
      tags:
      - health
      responses:
        '204':
          description: No response body
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`service_unavailable`: The service is not available right
            now. Try again.'
        default:
          $ref: '#/components/responses/CommonError'
  /inbound-parcels/count:
    get:
      operationId: countInboundParcels
      description: Count the parcels that the station still expects.
      tags:
      - inbound-parcels
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/InboundCount'
          description: ''
        default:
          $ref: '#/components/responses/CommonError'
  /me:
    get:
      operationId: getProfile
      description: Return the signed-in user, and their station once it is approved.
      tags:
      - me
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Profile'
          description: ''
        default:
          $ref: '#/components/responses/CommonError'
  /parcels:
    get:
      operationId: listParcels
      description: List the station's parcels, newest first.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: period
        schema:
          enum:
          - day
          - week
          - month
          - year
          type: string
          minLength: 1
      - in: query
        name: q
        schema:
          type: string
          maxLength: 100
        description: A sender's or recipient's phone number, the recipient's last
          4 digits, or the start of a tracking code, recipient's number or recipient's
          name. With the status at_station, also the start of any later word of that
          name.
      - in: query
        name: status
        schema:
          enum:
          - booked
          - handed_off
          - in_transit
          - delivered
          - at_station
          - collected
          - cancelled
          - returned
          type: string
          minLength: 1
      - in: query
        name: tab
        schema:
          enum:
          - in_progress
          - completed
          - cancelled
          type: string
          minLength: 1
      tags:
      - parcels
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedParcelSummaryList'
          description: ''
        default:
          $ref: '#/components/responses/CommonError'
    post:
      operationId: bookParcel
      description: Book a quote. The same quote returns the same parcel.
      tags:
      - parcels
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/BookingRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Parcel'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`quote_not_found`: We could not find this quote. Get a new
            one.'
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: |-
            `quote_expired`: This quote has expired. Get a new one.

            `destination_unavailable`: That station is not taking parcels. Pick another destination.
        default:
          $ref: '#/components/responses/CommonError'
  /parcels/{id}:
    get:
      operationId: getParcel
      description: Return a parcel with its timeline and earning.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - parcels
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Parcel'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`parcel_not_found`: Parcel not found'
        default:
          $ref: '#/components/responses/CommonError'
  /parcels/{id}/cancel:
    post:
      operationId: cancelParcel
      description: Cancel a booked parcel and reverse its commission.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - parcels
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Parcel'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`parcel_not_found`: Parcel not found'
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`invalid_transition`: The parcel’s status does not allow this.'
        default:
          $ref: '#/components/responses/CommonError'
  /parcels/{id}/resend-code:
    post:
      operationId: resendCollectionCode
      description: Replace the collection code and text it to the recipient, at most
        3 times a day.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - parcels
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ResendCodeRequest'
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`parcel_not_found`: Parcel not found'
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`parcel_not_waiting`: This parcel is no longer waiting for
            collection.'
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`rate_limited`: Too many requests. Try again later.'
        default:
          $ref: '#/components/responses/CommonError'
  /parcels/{id}/shelf:
    put:
      operationId: moveParcel
      description: Move a parcel to another shelf.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - parcels
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ShelfRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Parcel'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: |-
            `parcel_not_found`: Parcel not found

            `shelf_not_found`: Your station has no such shelf.
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`parcel_not_on_shelf`: This parcel is not on a shelf.'
        default:
          $ref: '#/components/responses/CommonError'
  /parcels/counts:
    get:
      operationId: countParcels
      description: Count the parcels of each dashboard tab that were created in the
        period.
      parameters:
      - in: query
        name: period
        schema:
          enum:
          - day
          - week
          - month
          - year
          type: string
          minLength: 1
        required: true
      tags:
      - parcels
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ParcelCounts'
          description: ''
        default:
          $ref: '#/components/responses/CommonError'
  /pickups/{id}/finish:
    post:
      operationId: finishPickup
      description: Confirm with the rider code that the scanned parcels have left.
        Safe to repeat.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - pickups
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/FinishPickupRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FinishedPickup'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`wrong_code`: Wrong code.'
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`pickup_not_found`: There is no such pickup. It may have been
            cancelled.'
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: |-
            `pickup_closed`: This pickup is already finished.

            `nothing_scanned`: Scan at least one parcel first.

            `unscanned_parcels`: Some parcels are not scanned. Scan them, or confirm that they stay.
        '423':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`code_locked`: The wrong code was entered 5 times. Try again
            in 30 minutes.'
        default:
          $ref: '#/components/responses/CommonError'
  /pickups/{id}/scan:
    post:
      operationId: scanPickupParcel
      description: Tick a parcel off the pickup. A repeated scan changes nothing.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - pickups
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ScanRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PickupParcel'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`pickup_not_found`: There is no such pickup. It may have been
            cancelled.'
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: |-
            `pickup_closed`: This pickup is already finished.

            `not_on_pickup`: This parcel is not on this pickup.
        default:
          $ref: '#/components/responses/CommonError'
  /pickups/{id}/undo-scan:
    post:
      operationId: undoPickupScan
      description: Undo a scan while the pickup is open.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - pickups
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ScanRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PickupParcel'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`pickup_not_found`: There is no such pickup. It may have been
            cancelled.'
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: |-
            `pickup_closed`: This pickup is already finished.

            `not_on_pickup`: This parcel is not on this pickup.
        default:
          $ref: '#/components/responses/CommonError'
  /pickups/current:
    get:
      operationId: getCurrentPickup
      description: Return the station's open pickup with its parcels.
      tags:
      - pickups
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Pickup'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`pickup_not_found`: There is no such pickup. It may have been
            cancelled.'
        default:
          $ref: '#/components/responses/CommonError'
  /places/nearest:
    get:
      operationId: getNearestPlace
      description: Return the town or local government area that is nearest to a position.
      parameters:
      - in: query
        name: lat
        schema:
          type: number
          format: double
          maximum: 90
          minimum: -90
        required: true
      - in: query
        name: lon
        schema:
          type: number
          format: double
          maximum: 180
          minimum: -180
        required: true
      tags:
      - places
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Place'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`no_place_nearby`: We found no place in Nigeria near you.
            Type the address instead.'
        default:
          $ref: '#/components/responses/CommonError'
  /places/suggest:
    get:
      operationId: suggestPlaces
      description: Complete the locality in a typed address, and keep the street part.
      parameters:
      - in: query
        name: q
        schema:
          type: string
          maxLength: 255
        required: true
      tags:
      - places
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Place'
          description: ''
        default:
          $ref: '#/components/responses/CommonError'
  /platform/deliveries:
    post:
      operationId: recordDelivery
      description: Mark a send that is in transit as delivered. Safe to repeat.
      tags:
      - platform
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ScanRequest'
        required: true
      security:
      - platformKey: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Delivery'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`parcel_not_found`: Parcel not found'
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`invalid_transition`: The parcel’s status does not allow this.'
        default:
          $ref: '#/components/responses/CommonError'
  /platform/inbound-parcels:
    post:
      operationId: registerInboundParcel
      description: Announce a parcel to a station. A repeated request returns the
        same parcel with 200.
      tags:
      - platform
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewInboundParcelRequest'
        required: true
      security:
      - platformKey: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/InboundParcel'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/InboundParcel'
          description: ''
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: |-
            `reference_conflict`: This reference is already used for a parcel with other details.

            `destination_unavailable`: That station is not taking parcels. Pick another destination.
        default:
          $ref: '#/components/responses/CommonError'
  /quotes:
    post:
      operationId: createQuote
      description: Price a send. The quote can be booked for 15 minutes.
      tags:
      - quotes
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewQuoteRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Quote'
          description: ''
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`destination_unavailable`: That station is not taking parcels.
            Pick another destination.'
        default:
          $ref: '#/components/responses/CommonError'
  /receive/scan:
    post:
      operationId: receiveParcel
      description: Put an expected parcel on a shelf, and text the recipient the collection
        code.
      tags:
      - receive
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReceiveScanRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ReceiveResult'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: |-
            `parcel_not_found`: Parcel not found

            `shelf_not_found`: Your station has no such shelf.
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: |-
            `other_station`: This parcel is for another station. Give it back to the person who brought it.

            `own_send`: This parcel was sent from your station, so it cannot be received here.

            `parcel_not_waiting`: This parcel is no longer waiting for collection.
        default:
          $ref: '#/components/responses/CommonError'
  /sender:
    get:
      operationId: findSender
      description: Return the name that a returning sender last gave at this station.
      parameters:
      - in: query
        name: phone
        schema:
          type: string
          minLength: 1
        required: true
      tags:
      - sender
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Sender'
          description: ''
        default:
          $ref: '#/components/responses/CommonError'
  /shelves:
    get:
      operationId: listShelves
      description: List the station's shelves, with the number of parcels on each.
      tags:
      - shelves
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/ShelfUsage'
          description: ''
        default:
          $ref: '#/components/responses/CommonError'
    post:
      operationId: createShelf
      description: Add a shelf. An existing label returns that shelf.
      tags:
      - shelves
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ShelfRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Shelf'
          description: ''
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`shelf_limit`: A station can have 60 shelves at most.'
        default:
          $ref: '#/components/responses/CommonError'
  /staff:
    get:
      operationId: listStaff
      description: List the station's owner, then its staff.
      tags:
      - staff
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/User'
          description: ''
        default:
          $ref: '#/components/responses/CommonError'
    post:
      operationId: addStaffMember
      description: Add a staff member. Only the owner may.
      tags:
      - staff
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/StaffMemberRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: |-
            `wrong_code`: Wrong code.

            `code_expired`: This code no longer works. Ask for a new one.

            `too_many_attempts`: Too many wrong tries. Ask for a new code.
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`staff_unavailable`: This number already belongs to a station
            or has an application in review.'
        default:
          $ref: '#/components/responses/CommonError'
  /staff/{id}:
    delete:
      operationId: removeStaffMember
      description: Remove a staff member and end their sessions. Only the owner may.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - staff
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`staff_not_found`: This person is not on your staff.'
        default:
          $ref: '#/components/responses/CommonError'
  /staff/request-code:
    post:
      operationId: requestStaffCode
      description: Send a one-time code to the phone of a new staff member. Only the
        owner may.
      tags:
      - staff
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/StaffPhoneRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CodeCooldown'
          description: ''
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`staff_unavailable`: This number already belongs to a station
            or has an application in review.'
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`rate_limited`: Too many requests. Try again later.'
        default:
          $ref: '#/components/responses/CommonError'
  /station/opening-hours:
    put:
      operationId: setOpeningHours
      description: Replace the station's opening hours. Only the owner may.
      tags:
      - station
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/OpeningHoursRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Station'
          description: ''
        default:
          $ref: '#/components/responses/CommonError'
  /stations/suggest:
    get:
      operationId: suggestPartnerStations
      description: Find the stations that a send can be addressed to, by name or address.
      parameters:
      - in: query
        name: q
        schema:
          type: string
          maxLength: 255
        required: true
      tags:
      - stations
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/PartnerStation'
          description: ''
        default:
          $ref: '#/components/responses/CommonError'
  /stored-parcels:
    get:
      operationId: listStoredParcels
      description: List the parcels that are physically in the shop, oldest first.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: shelf
        schema:
          type: string
          minLength: 1
          maxLength: 8
      tags:
      - stored-parcels
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedParcelSummaryList'
          description: ''
        default:
          $ref: '#/components/responses/CommonError'
  /unknown-parcel-reports:
    post:
      operationId: reportUnknownParcel
      description: Ask dispatch to trace a code that was not found. No parcel is created.
      tags:
      - unknown-parcel-reports
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ScanRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/CommonError'
  /uploads:
    post:
      operationId: uploadFile
      description: Store a photo or video for the application. The same file gives
        the same upload.
      tags:
      - uploads
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/UploadRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Upload'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: |-
            `invalid_file`: This file cannot be read.

            `video_too_long`: Video must be 60 seconds or less
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`already_operator`: You already work at a station, so you
            cannot apply.'
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`file_too_large`: Video must be 250 MB or less'
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`rate_limited`: Too many requests. Try again later.'
        default:
          $ref: '#/components/responses/CommonError'
  /uploads/{id}:
    get:
      operationId: downloadFile
      description: Return one of the user's own uploads.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - uploads
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            image/jpeg:
              schema:
                type: string
                format: binary
            video/mp4:
              schema:
                type: string
                format: binary
          description: ''
        default:
          $ref: '#/components/responses/CommonError'
  /wallet:
    get:
      operationId: getWallet
      description: Return the station's totals, and the withdrawal that is requested
        or processing.
      tags:
      - wallet
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Wallet'
          description: ''
        default:
          $ref: '#/components/responses/CommonError'
  /withdrawals:
    get:
      operationId: listWithdrawals
      description: List the station's withdrawals, newest first.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      tags:
      - withdrawals
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedWithdrawalList'
          description: ''
        default:
          $ref: '#/components/responses/CommonError'
    post:
      operationId: requestWithdrawal
      description: Request a withdrawal to the saved account. The same `id` returns
        the same withdrawal.
      tags:
      - withdrawals
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewWithdrawalRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Withdrawal'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`below_minimum`: The amount is below the minimum withdrawal.'
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: |-
            `bank_account_required`: Add a bank account before you withdraw.

            `bank_account_unverified`: Your bank account is not verified, so you cannot withdraw to it.

            `withdrawal_in_progress`: A withdrawal is already on its way. You can make another once it is paid.

            `insufficient_balance`: The amount is more than your available balance.

            `withdrawal_id_conflict`: This withdrawal was already requested with another amount.
        default:
          $ref: '#/components/responses/CommonError'
components:
  schemas:
    Application:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        status:
          allOf:
          - $ref: '#/components/schemas/ApplicationStatus'
          readOnly: true
        reviewerNote:
          type: string
          readOnly: true
        submittedAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        decidedAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        ownerName:
          type: string
          maxLength: 80
        contactPhone:
          type: string
        shopName:
          type: string
          maxLength: 80
        shopType:
          $ref: '#/components/schemas/ShopType'
        address:
          type: string
          maxLength: 255
        stateCode:
          allOf:
          - $ref: '#/components/schemas/StateCode'
          title: State
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
          nullable: true
          description: null selects the state's centre.
        lon:
          type: number
          format: double
          maximum: 180
          minimum: -180
          nullable: true
        openingHours:
          $ref: '#/components/schemas/OpeningHours'
        registrationNo:
          type: string
          title: Registration number
          maxLength: 30
        storageConfirmed:
          type: boolean
        deviceConfirmed:
          type: boolean
        storefrontPhotoPath:
          type: string
          nullable: true
        certificatePath:
          type: string
          nullable: true
        videoPath:
          type: string
          nullable: true
        videoSeconds:
          type: integer
          readOnly: true
          nullable: true
      required:
      - address
      - certificatePath
      - contactPhone
      - decidedAt
      - deviceConfirmed
      - id
      - lat
      - lon
      - openingHours
      - ownerName
      - registrationNo
      - reviewerNote
      - shopName
      - shopType
      - stateCode
      - status
      - storageConfirmed
      - storefrontPhotoPath
      - submittedAt
      - videoPath
      - videoSeconds
    ApplicationRequest:
      type: object
      properties:
        ownerName:
          type: string
          minLength: 1
          maxLength: 80
        contactPhone:
          type: string
          minLength: 1
        shopName:
          type: string
          minLength: 1
          maxLength: 80
        shopType:
          $ref: '#/components/schemas/ShopType'
        address:
          type: string
          minLength: 1
          maxLength: 255
        stateCode:
          allOf:
          - $ref: '#/components/schemas/StateCode'
          title: State
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
          nullable: true
          description: null selects the state's centre.
        lon:
          type: number
          format: double
          maximum: 180
          minimum: -180
          nullable: true
        openingHours:
          $ref: '#/components/schemas/OpeningHoursRequest'
        registrationNo:
          type: string
          minLength: 1
          title: Registration number
          maxLength: 30
        storageConfirmed:
          type: boolean
        deviceConfirmed:
          type: boolean
        storefrontPhotoPath:
          type: string
          nullable: true
        certificatePath:
          type: string
          nullable: true
        videoPath:
          type: string
          nullable: true
      required:
      - address
      - certificatePath
      - contactPhone
      - deviceConfirmed
      - lat
      - lon
      - openingHours
      - ownerName
      - registrationNo
      - shopName
      - shopType
      - stateCode
      - storageConfirmed
      - storefrontPhotoPath
      - videoPath
    ApplicationStatus:
      enum:
      - draft
      - submitted
      - in_review
      - approved
      - declined
      type: string
    Bank:
      type: object
      properties:
        code:
          type: string
        name:
          type: string
        legalName:
          type: string
      required:
      - code
      - legalName
      - name
    BankAccount:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        bankCode:
          type: string
          readOnly: true
        bankName:
          type: string
          readOnly: true
        accountNumber:
          type: string
          readOnly: true
        accountName:
          type: string
          readOnly: true
        verified:
          type: boolean
          readOnly: true
        holderCheck:
          allOf:
          - $ref: '#/components/schemas/HolderCheck'
          readOnly: true
        rejectionReason:
          type: string
          readOnly: true
      required:
      - accountName
      - accountNumber
      - bankCode
      - bankName
      - holderCheck
      - id
      - rejectionReason
      - verified
    BankAccountChangeRequest:
      type: object
      properties:
        bankCode:
          type: string
          minLength: 1
          description: A `code` from GET /banks.
        accountNumber:
          type: string
          minLength: 1
        accountName:
          type: string
          minLength: 1
          maxLength: 100
        code:
          type: string
          minLength: 1
          description: The code from POST /bank-account/request-code.
      required:
      - accountName
      - accountNumber
      - bankCode
      - code
    BankDetailsRequest:
      type: object
      properties:
        bankCode:
          type: string
          minLength: 1
          description: A `code` from GET /banks.
        accountNumber:
          type: string
          minLength: 1
        accountName:
          type: string
          minLength: 1
          maxLength: 100
      required:
      - accountName
      - accountNumber
      - bankCode
    BookingRequest:
      type: object
      properties:
        quoteId:
          type: string
          format: uuid
      required:
      - quoteId
    CodeCooldown:
      type: object
      properties:
        cooldownSeconds:
          type: integer
          description: Time until a new code can be sent.
      required:
      - cooldownSeconds
    CollectionRequest:
      type: object
      properties:
        parcelId:
          type: string
          format: uuid
        code:
          type: string
          minLength: 1
        idChecked:
          type: boolean
      required:
      - code
      - idChecked
      - parcelId
    DayHours:
      type: object
      properties:
        open:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
        close:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
      required:
      - close
      - open
    DayHoursRequest:
      type: object
      properties:
        open:
          type: string
          minLength: 1
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
        close:
          type: string
          minLength: 1
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
      required:
      - close
      - open
    DaySummary:
      type: object
      properties:
        bookedCount:
          type: integer
        handedOffCount:
          type: integer
        cancelledCount:
          type: integer
        receivedCount:
          type: integer
        collectedCount:
          type: integer
        returnedCount:
          type: integer
        payments:
          type: array
          items:
            $ref: '#/components/schemas/PaymentTotal'
        refundedAmount:
          type: integer
        netPaymentAmount:
          type: integer
        sendCommission:
          type: integer
        receiveFees:
          type: integer
      required:
      - bookedCount
      - cancelledCount
      - collectedCount
      - handedOffCount
      - netPaymentAmount
      - payments
      - receiveFees
      - receivedCount
      - refundedAmount
      - returnedCount
      - sendCommission
    Delivery:
      type: object
      properties:
        trackingCode:
          type: string
          readOnly: true
        status:
          allOf:
          - $ref: '#/components/schemas/ParcelStatus'
          readOnly: true
      required:
      - status
      - trackingCode
    Direction:
      enum:
      - send
      - receive
      type: string
    Earning:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        parcelId:
          type: string
          format: uuid
        trackingCode:
          type: string
        kind:
          allOf:
          - $ref: '#/components/schemas/EarningKind'
          readOnly: true
        amount:
          type: integer
          readOnly: true
        state:
          allOf:
          - $ref: '#/components/schemas/EarningState'
          readOnly: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - amount
      - createdAt
      - id
      - kind
      - parcelId
      - state
      - trackingCode
    EarningBar:
      type: object
      properties:
        startsAt:
          type: string
          format: date-time
        amount:
          type: integer
      required:
      - amount
      - startsAt
    EarningKind:
      enum:
      - send_commission
      - receive_fee
      type: string
    EarningState:
      enum:
      - pending
      - available
      - reversed
      type: string
    Error:
      type: object
      properties:
        code:
          type: string
          description: Stable identifier of the cause.
        message:
          type: string
          description: Text to show to the user.
        fieldErrors:
          type: object
          additionalProperties:
            type: string
          description: Message by dotted field path.
      required:
      - code
      - message
    FinishPickupRequest:
      type: object
      properties:
        riderCode:
          type: string
          minLength: 1
        allowUnscanned:
          type: boolean
          description: Confirms that unscanned parcels stay for the next pickup.
      required:
      - riderCode
    FinishedPickup:
      type: object
      properties:
        riderName:
          type: string
        finishedAt:
          type: string
          format: date-time
        parcelCount:
          type: integer
        commission:
          type: integer
          readOnly: true
          description: The amount that became available.
      required:
      - commission
      - finishedAt
      - parcelCount
      - riderName
    HolderCheck:
      enum:
      - pending
      - confirmed
      - rejected
      type: string
    IdentifierRequest:
      type: object
      properties:
        identifier:
          type: string
          minLength: 1
          description: Phone number or e-mail address.
          maxLength: 254
      required:
      - identifier
    InboundCount:
      type: object
      properties:
        count:
          type: integer
      required:
      - count
    InboundParcel:
      type: object
      properties:
        trackingCode:
          type: string
          readOnly: true
        externalReference:
          type: string
          readOnly: true
        stationId:
          type: string
          format: uuid
        insuredAmount:
          type: integer
          readOnly: true
        receivedAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
      required:
      - externalReference
      - insuredAmount
      - receivedAt
      - stationId
      - trackingCode
    KitStatus:
      enum:
      - pending
      - shipped
      - delivered
      type: string
    NewInboundParcelRequest:
      type: object
      description: The rules of an inbound parcel, for the platform API, manifests
        and the console.
      properties:
        senderName:
          type: string
          minLength: 1
          maxLength: 80
        senderPhone:
          type: string
          minLength: 1
        recipientName:
          type: string
          minLength: 1
          maxLength: 80
        recipientPhone:
          type: string
          minLength: 1
        weightKg:
          type: number
          format: double
          maximum: 30
          minimum: 0.001
        sizeBand:
          $ref: '#/components/schemas/SizeBand'
        declaredValue:
          type: integer
          maximum: 100000000000
          minimum: 0
          format: int64
        contents:
          type: string
          minLength: 1
          maxLength: 200
        externalReference:
          type: string
          minLength: 1
          description: Unique per courier.
          maxLength: 64
        stationId:
          type: string
          format: uuid
      required:
      - contents
      - declaredValue
      - externalReference
      - recipientName
      - recipientPhone
      - senderName
      - senderPhone
      - sizeBand
      - stationId
      - weightKg
    NewQuoteRequest:
      type: object
      properties:
        senderName:
          type: string
          minLength: 1
          maxLength: 80
        senderPhone:
          type: string
          minLength: 1
        recipientName:
          type: string
          minLength: 1
          maxLength: 80
        recipientPhone:
          type: string
          minLength: 1
        weightKg:
          type: number
          format: double
          maximum: 30
          minimum: 0.001
        sizeBand:
          $ref: '#/components/schemas/SizeBand'
        declaredValue:
          type: integer
          maximum: 100000000000
          minimum: 0
          format: int64
        contents:
          type: string
          minLength: 1
          maxLength: 200
        destination:
          type: string
          minLength: 1
          maxLength: 340
        destinationStateCode:
          $ref: '#/components/schemas/StateCode'
        destinationStationId:
          type: string
          format: uuid
          nullable: true
          description: A partner station; overrides the address.
      required:
      - contents
      - declaredValue
      - destination
      - destinationStateCode
      - recipientName
      - recipientPhone
      - senderName
      - senderPhone
      - sizeBand
      - weightKg
    NewWithdrawalRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
          description: Chosen by the caller.
        amount:
          type: integer
          maximum: 100000000000
          minimum: 0
          format: int64
      required:
      - amount
      - id
    Onboarding:
      type: object
      properties:
        app:
          type: boolean
        handling:
          type: boolean
        handoff:
          type: boolean
      required:
      - app
      - handling
      - handoff
    OpeningHours:
      type: object
      properties:
        mon:
          allOf:
          - $ref: '#/components/schemas/DayHours'
          nullable: true
        tue:
          allOf:
          - $ref: '#/components/schemas/DayHours'
          nullable: true
        wed:
          allOf:
          - $ref: '#/components/schemas/DayHours'
          nullable: true
        thu:
          allOf:
          - $ref: '#/components/schemas/DayHours'
          nullable: true
        fri:
          allOf:
          - $ref: '#/components/schemas/DayHours'
          nullable: true
        sat:
          allOf:
          - $ref: '#/components/schemas/DayHours'
          nullable: true
        sun:
          allOf:
          - $ref: '#/components/schemas/DayHours'
          nullable: true
      required:
      - fri
      - mon
      - sat
      - sun
      - thu
      - tue
      - wed
    OpeningHoursRequest:
      type: object
      properties:
        mon:
          allOf:
          - $ref: '#/components/schemas/DayHoursRequest'
          nullable: true
        tue:
          allOf:
          - $ref: '#/components/schemas/DayHoursRequest'
          nullable: true
        wed:
          allOf:
          - $ref: '#/components/schemas/DayHoursRequest'
          nullable: true
        thu:
          allOf:
          - $ref: '#/components/schemas/DayHoursRequest'
          nullable: true
        fri:
          allOf:
          - $ref: '#/components/schemas/DayHoursRequest'
          nullable: true
        sat:
          allOf:
          - $ref: '#/components/schemas/DayHoursRequest'
          nullable: true
        sun:
          allOf:
          - $ref: '#/components/schemas/DayHoursRequest'
          nullable: true
      required:
      - fri
      - mon
      - sat
      - sun
      - thu
      - tue
      - wed
    PaginatedEarningList:
      type: object
      required:
      - results
      - nextCursor
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Earning'
        nextCursor:
          type: string
          nullable: true
    PaginatedParcelSummaryList:
      type: object
      required:
      - results
      - nextCursor
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/ParcelSummary'
        nextCursor:
          type: string
          nullable: true
    PaginatedWithdrawalList:
      type: object
      required:
      - results
      - nextCursor
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Withdrawal'
        nextCursor:
          type: string
          nullable: true
    Parcel:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        trackingCode:
          type: string
          readOnly: true
        direction:
          allOf:
          - $ref: '#/components/schemas/Direction'
          readOnly: true
        status:
          allOf:
          - $ref: '#/components/schemas/ParcelStatus'
          readOnly: true
        recipientName:
          type: string
          readOnly: true
        recipientPhone:
          type: string
          readOnly: true
        sizeBand:
          allOf:
          - $ref: '#/components/schemas/SizeBand'
          readOnly: true
        shelf:
          type: string
          readOnly: true
        collectBy:
          type: string
          format: date
          readOnly: true
          nullable: true
          title: Last day to collect
        createdAt:
          type: string
          format: date-time
          readOnly: true
        senderName:
          type: string
          readOnly: true
        senderPhone:
          type: string
          readOnly: true
        destination:
          type: string
          readOnly: true
        weightKg:
          type: number
          format: double
          maximum: 100
          minimum: -100
          exclusiveMaximum: true
          exclusiveMinimum: true
          readOnly: true
          title: Weight (kg)
        declaredValue:
          type: integer
          readOnly: true
        contents:
          type: string
          readOnly: true
        price:
          type: integer
          readOnly: true
        insured:
          type: boolean
          readOnly: true
        insuredAmount:
          type: integer
          readOnly: true
        pickupId:
          type: string
          format: uuid
          nullable: true
        lockedUntil:
          type: string
          format: date-time
          nullable: true
        updatedAt:
          type: string
          format: date-time
          readOnly: true
        earning:
          $ref: '#/components/schemas/ParcelEarning'
        events:
          type: array
          items:
            $ref: '#/components/schemas/ParcelEvent'
      required:
      - collectBy
      - contents
      - createdAt
      - declaredValue
      - destination
      - direction
      - earning
      - events
      - id
      - insured
      - insuredAmount
      - lockedUntil
      - pickupId
      - price
      - recipientName
      - recipientPhone
      - senderName
      - senderPhone
      - shelf
      - sizeBand
      - status
      - trackingCode
      - updatedAt
      - weightKg
    ParcelCounts:
      type: object
      properties:
        inProgress:
          type: integer
        completed:
          type: integer
        cancelled:
          type: integer
      required:
      - cancelled
      - completed
      - inProgress
    ParcelEarning:
      type: object
      properties:
        kind:
          allOf:
          - $ref: '#/components/schemas/EarningKind'
          readOnly: true
        amount:
          type: integer
          readOnly: true
        state:
          allOf:
          - $ref: '#/components/schemas/EarningState'
          readOnly: true
      required:
      - amount
      - kind
      - state
    ParcelEvent:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        status:
          allOf:
          - $ref: '#/components/schemas/ParcelStatus'
          readOnly: true
        actorName:
          type: string
          readOnly: true
        note:
          type: string
          readOnly: true
        at:
          type: string
          format: date-time
          readOnly: true
      required:
      - actorName
      - at
      - id
      - note
      - status
    ParcelStatus:
      enum:
      - booked
      - handed_off
      - in_transit
      - delivered
      - at_station
      - collected
      - cancelled
      - returned
      type: string
    ParcelSummary:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        trackingCode:
          type: string
          readOnly: true
        direction:
          allOf:
          - $ref: '#/components/schemas/Direction'
          readOnly: true
        status:
          allOf:
          - $ref: '#/components/schemas/ParcelStatus'
          readOnly: true
        recipientName:
          type: string
          readOnly: true
        recipientPhone:
          type: string
          readOnly: true
        sizeBand:
          allOf:
          - $ref: '#/components/schemas/SizeBand'
          readOnly: true
        shelf:
          type: string
          readOnly: true
        collectBy:
          type: string
          format: date
          readOnly: true
          nullable: true
          title: Last day to collect
        createdAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - collectBy
      - createdAt
      - direction
      - id
      - recipientName
      - recipientPhone
      - shelf
      - sizeBand
      - status
      - trackingCode
    PartnerStation:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
          readOnly: true
        address:
          type: string
          readOnly: true
        stateCode:
          allOf:
          - $ref: '#/components/schemas/StateCode'
          readOnly: true
          title: State
      required:
      - address
      - id
      - name
      - stateCode
    PaymentTotal:
      type: object
      properties:
        operatorName:
          type: string
        parcelCount:
          type: integer
        amount:
          type: integer
      required:
      - amount
      - operatorName
      - parcelCount
    Pickup:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        status:
          allOf:
          - $ref: '#/components/schemas/PickupStatus'
          readOnly: true
        riderName:
          type: string
          readOnly: true
        riderPhone:
          type: string
          readOnly: true
        scheduledFor:
          type: string
          format: date-time
          readOnly: true
        lockedUntil:
          type: string
          format: date-time
          nullable: true
        expectedParcelIds:
          type: array
          items:
            type: string
            format: uuid
          readOnly: true
        parcels:
          type: array
          items:
            $ref: '#/components/schemas/PickupParcel'
      required:
      - expectedParcelIds
      - id
      - lockedUntil
      - parcels
      - riderName
      - riderPhone
      - scheduledFor
      - status
    PickupParcel:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        trackingCode:
          type: string
          readOnly: true
        direction:
          allOf:
          - $ref: '#/components/schemas/Direction'
          readOnly: true
        recipientName:
          type: string
          readOnly: true
        sizeBand:
          allOf:
          - $ref: '#/components/schemas/SizeBand'
          readOnly: true
        shelf:
          type: string
          readOnly: true
        isScanned:
          type: boolean
      required:
      - direction
      - id
      - isScanned
      - recipientName
      - shelf
      - sizeBand
      - trackingCode
    PickupStatus:
      enum:
      - scheduled
      - in_progress
      - done
      type: string
    Place:
      type: object
      properties:
        address:
          type: string
          description: Street, locality and state.
        title:
          type: string
          description: Street and locality.
        region:
          type: string
          description: Local government area, where known, and state.
        stateCode:
          $ref: '#/components/schemas/StateCode'
        lat:
          type: number
          format: double
        lon:
          type: number
          format: double
      required:
      - address
      - lat
      - lon
      - region
      - stateCode
      - title
    Profile:
      type: object
      properties:
        user:
          $ref: '#/components/schemas/User'
        station:
          allOf:
          - $ref: '#/components/schemas/Station'
          nullable: true
      required:
      - station
      - user
    Quote:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        senderName:
          type: string
          readOnly: true
        recipientName:
          type: string
          readOnly: true
        destination:
          type: string
          readOnly: true
        zone:
          allOf:
          - $ref: '#/components/schemas/Zone'
          readOnly: true
        sizeBand:
          allOf:
          - $ref: '#/components/schemas/SizeBand'
          readOnly: true
        weightKg:
          type: number
          format: double
          maximum: 100
          minimum: -100
          exclusiveMaximum: true
          exclusiveMinimum: true
          readOnly: true
          title: Weight (kg)
        basePrice:
          type: integer
          readOnly: true
        weightPrice:
          type: integer
          readOnly: true
        price:
          type: integer
        commission:
          type: integer
          readOnly: true
        declaredValue:
          type: integer
          readOnly: true
        insuredAmount:
          type: integer
          readOnly: true
        insuranceLimit:
          type: integer
          readOnly: true
        expiresAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - basePrice
      - commission
      - declaredValue
      - destination
      - expiresAt
      - id
      - insuranceLimit
      - insuredAmount
      - price
      - recipientName
      - senderName
      - sizeBand
      - weightKg
      - weightPrice
      - zone
    ReceiveResult:
      type: object
      properties:
        parcel:
          $ref: '#/components/schemas/ParcelSummary'
        isRepeat:
          type: boolean
          description: The parcel was already on its shelf.
      required:
      - isRepeat
      - parcel
    ReceiveScanRequest:
      type: object
      properties:
        trackingCode:
          type: string
          minLength: 1
          description: As scanned or typed.
        shelf:
          type: string
          minLength: 1
          maxLength: 8
      required:
      - shelf
      - trackingCode
    ResendCodeRequest:
      type: object
      properties:
        requestId:
          type: string
          format: uuid
          description: Chosen by the caller; repeating it sends no second code.
    Role:
      enum:
      - owner
      - staff
      type: string
    ScanRequest:
      type: object
      properties:
        trackingCode:
          type: string
          minLength: 1
          description: As scanned or typed.
      required:
      - trackingCode
    Sender:
      type: object
      properties:
        name:
          type: string
          nullable: true
      required:
      - name
    Session:
      type: object
      properties:
        userId:
          type: string
          format: uuid
        token:
          type: string
      required:
      - token
      - userId
    Shelf:
      type: object
      properties:
        label:
          type: string
          maxLength: 8
      required:
      - label
    ShelfRequest:
      type: object
      properties:
        label:
          type: string
          minLength: 1
          maxLength: 8
      required:
      - label
    ShelfUsage:
      type: object
      properties:
        label:
          type: string
          maxLength: 8
        parcelCount:
          type: integer
      required:
      - label
      - parcelCount
    ShopType:
      enum:
      - pharmacy
      - supermarket
      - minimart
      - restaurant
      - filling_station
      - other
      type: string
    SignInRequest:
      type: object
      properties:
        identifier:
          type: string
          minLength: 1
          description: Phone number or e-mail address.
          maxLength: 254
        code:
          type: string
          minLength: 1
        requestId:
          type: string
          format: uuid
          description: Chosen by the caller; repeating it returns the same session.
      required:
      - code
      - identifier
    SizeBand:
      enum:
      - S
      - M
      - L
      type: string
    StaffMemberRequest:
      type: object
      properties:
        phone:
          type: string
          minLength: 1
        name:
          type: string
          minLength: 1
          maxLength: 80
        code:
          type: string
          minLength: 1
          description: The code that was sent to `phone`.
      required:
      - code
      - name
      - phone
    StaffPhoneRequest:
      type: object
      properties:
        phone:
          type: string
          minLength: 1
      required:
      - phone
    StateCode:
      enum:
      - AB
      - AD
      - AK
      - AN
      - BA
      - BY
      - BE
      - BO
      - CR
      - DE
      - EB
      - ED
      - EK
      - EN
      - FC
      - GO
      - IM
      - JI
      - KD
      - KN
      - KT
      - KE
      - KO
      - KW
      - LA
      - NA
      - NI
      - OG
      - 'ON'
      - OS
      - OY
      - PL
      - RI
      - SO
      - TA
      - YO
      - ZA
      type: string
    Station:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
          readOnly: true
        address:
          type: string
          readOnly: true
        stateCode:
          allOf:
          - $ref: '#/components/schemas/StateCode'
          readOnly: true
          title: State
        lat:
          type: number
          format: double
          readOnly: true
        lon:
          type: number
          format: double
          readOnly: true
        openingHours:
          $ref: '#/components/schemas/OpeningHours'
        commissionRate:
          type: number
          format: double
          maximum: 10
          minimum: -10
          exclusiveMaximum: true
          exclusiveMinimum: true
          readOnly: true
        receiveFee:
          type: integer
          readOnly: true
        onboarding:
          $ref: '#/components/schemas/Onboarding'
        kitStatus:
          allOf:
          - $ref: '#/components/schemas/KitStatus'
          readOnly: true
        active:
          type: boolean
          readOnly: true
      required:
      - active
      - address
      - commissionRate
      - id
      - kitStatus
      - lat
      - lon
      - name
      - onboarding
      - openingHours
      - receiveFee
      - stateCode
    Upload:
      type: object
      properties:
        kind:
          $ref: '#/components/schemas/UploadKind'
        path:
          type: string
          readOnly: true
          description: Goes into the application.
        durationSeconds:
          type: integer
          readOnly: true
          nullable: true
      required:
      - durationSeconds
      - kind
      - path
    UploadKind:
      enum:
      - storefront_photo
      - certificate
      - video
      type: string
    UploadRequest:
      type: object
      properties:
        kind:
          $ref: '#/components/schemas/UploadKind'
        file:
          type: string
          format: binary
          writeOnly: true
      required:
      - file
      - kind
    User:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        authSubject:
          type: string
          readOnly: true
          title: Phone or e-mail
        displayName:
          type: string
          readOnly: true
        phone:
          type: string
          readOnly: true
        role:
          allOf:
          - $ref: '#/components/schemas/Role'
          readOnly: true
      required:
      - authSubject
      - displayName
      - id
      - phone
      - role
    Wallet:
      type: object
      properties:
        available:
          type: integer
        pending:
          type: integer
        lifetime:
          type: integer
        minimumWithdrawal:
          type: integer
        openWithdrawal:
          allOf:
          - $ref: '#/components/schemas/Withdrawal'
          nullable: true
      required:
      - available
      - lifetime
      - minimumWithdrawal
      - openWithdrawal
      - pending
    Withdrawal:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        amount:
          type: integer
          readOnly: true
        state:
          allOf:
          - $ref: '#/components/schemas/WithdrawalState'
          readOnly: true
        failureReason:
          type: string
          readOnly: true
        bankName:
          type: string
          readOnly: true
        accountNumber:
          type: string
          readOnly: true
        requestedAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - accountNumber
      - amount
      - bankName
      - failureReason
      - id
      - requestedAt
      - state
    WithdrawalState:
      enum:
      - requested
      - processing
      - paid
      - failed
      type: string
    Zone:
      enum:
      - same_state
      - between_states
      type: string
    Topic:
      type: string
      enum:
      - application
      - inbound
      - parcels
      - pickup
      - profile
      - shelves
      - staff
      - wallet
    PushMessage:
      type: object
      required:
      - title
      - body
      - topic
      - parcelId
      properties:
        title:
          type: string
        body:
          type: string
        topic:
          $ref: '#/components/schemas/Topic'
        parcelId:
          type: string
          format: uuid
          nullable: true
    SocketMessage:
      type: object
      description: A message from /ws/updates. Only an `update` has the other fields.
        `ready` follows authentication, and repeats when updates may have been lost.
      required:
      - type
      properties:
        type:
          type: string
          enum:
          - ready
          - heartbeat
          - update
        topics:
          type: array
          items:
            $ref: '#/components/schemas/Topic'
        message:
          allOf:
          - $ref: '#/components/schemas/PushMessage'
          nullable: true
  securitySchemes:
    platformKey:
      type: http
      scheme: bearer
    tokenAuth:
      type: apiKey
      in: header
      name: Authorization
      description: Token-based authentication with required prefix "Token"
  responses:
    CommonError:
      description: 'An error that any route can return: `invalid_input` or `parse_error`
        (400), `not_authenticated` (401), `station_required`, `station_inactive` or
        `owner_required` (403), `not_found` (404), `request_too_large` (413), `service_unavailable`
        (503).'
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/Error'
