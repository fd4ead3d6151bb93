openapi: 3.1.0
info:
  title: Driver Verification Ride API
  version: 0.4.0
  description: |
    Send `Authorization: Bearer TOKEN`, with the token from `/auth/verify`. Bodies are JSON, and
    unknown fields are dropped. Money is a decimal string, and a date is `YYYY-MM-DD`.

    ## Replies
    Success is `{data}`. A list is `{data, next}`: pass `next` as `cursor` until it is null.
    Failure is `{error: {code, message}}`, with a message fit to show.

    | Status | Meaning |
    |---|---|
    | 400 | Bad input; `fields` names each fault |
    | 401 | No session, or a wrong sign-in code |
    | 403 | Not the caller's, or not open to this account |
    | 404 | No such thing, or a malformed id |
    | 409 | Not possible in the present state |
    | 413 | Over 100 KB of JSON, or an image over 10 MB or 60 megapixels |
    | 415 | Not JSON, or an image that is not JPEG or PNG by content |
    | 429 | Past a limit (`rate_limited`), or too many requests at once (`too_busy`); see `Retry-After` |
    | 503 | Something that the server depends on is down; try again |

    Any route can answer 503 with `database_unavailable`, and one that stores or opens an image
    with `storage_unavailable`. `/auth/code` answers `code_not_sent` when its sender fails.

    An account that is suspended or has asked for deletion loses its staff rights and gets 403 on
    writes, except for signing out, marking the inbox read, leaving a fleet, reporting a ride,
    asking for deletion, and seeing through a ride in progress (position, messages, completing).

    ## Repeats
    Every write but a position honours `Idempotency-Key` for a day, and signing in for 10 minutes.
    A repeat changes nothing and counts towards no limit. It gets the first status and the same
    record as it now is, or Gone if that has since been deleted. The caller must still be allowed
    to use the route, so a repeated sign-out is 401. A different request with the same key gets
    409, except that signing in takes it as a new request.

    A ride step, a suspension, and a removal or departure from a fleet can also be repeated with no key.

    ## Socket.IO
    Same origin, default path, WebSocket transport, `auth: {token}`. The socket only tells, after
    commit. Every change goes through HTTP, and a client refetches on reconnecting.

    | Event | Schema of its payload |
    |---|---|
    | `ride:changed` | Ride, as that user would get it |
    | `ride:position` | RidePosition |
    | `ride:message` | Message |
    | `offer:changed` | OfferChange, to a driver who went online or offline |
    | `score:changed` | ScoreChange, to a driver who was rated |
    | `notification` | Notification |
servers: [{ url: /api }]
security: [{ session: [] }]
tags:
  - { name: Account }
  - { name: Wallet }
  - { name: Driving }
  - { name: Places }
  - { name: Rides, description: A step that the status does not allow is 409. }
  - { name: Fleets, description: Routes under a fleet are its operator's alone. }
  - { name: Staff, description: For reviewers and admins. }
  - name: Admin
    description: For admins. The last active admin cannot be demoted or suspended.
paths:
  /health:
    get:
      tags: [Account]
      summary: Answers once migrations are done and the start-up jobs have had a few seconds
      security: []
      responses:
        '200': { $ref: '#/components/responses/Health' }
        default: { $ref: '#/components/responses/Error' }
  /config:
    get:
      tags: [Account]
      summary: What the app needs before sign-in
      security: []
      responses:
        '200': { $ref: '#/components/responses/Config' }
        default: { $ref: '#/components/responses/Error' }
  /auth/code:
    post:
      tags: [Account]
      summary: Send a sign-in code
      description:
        Six digits, good for 10 minutes, 5 tries and one use. The reply never shows whether an
        account exists. A kind of contact that the server has no sender for is 400, with
        `channel_unavailable`. A 503 uses up no allowance.
      security: []
      requestBody: { $ref: '#/components/requestBodies/Contact' }
      responses:
        '200': { $ref: '#/components/responses/Done' }
        default: { $ref: '#/components/responses/Error' }
  /auth/verify:
    post:
      tags: [Account]
      summary: Exchange a code for a session
      description: The first sign-in creates a passenger. A wrong or expired code is 401, and one that a newer code replaced says `older_code`.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [contact, code]
              properties:
                contact: { $ref: '#/components/schemas/Contact' }
                code: { type: string }
                countryCode: { $ref: '#/components/schemas/CountryCode' }
                timeZone: { type: string }
      responses:
        '200': { $ref: '#/components/responses/Session' }
        default: { $ref: '#/components/responses/Error' }
  /demo/sign-in:
    post:
      tags: [Account]
      summary: Sign in as a sample person
      description: Exists only in the demo, whose `/config` lists the personas.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [persona]
              properties: { persona: { type: string } }
      responses:
        '200': { $ref: '#/components/responses/Session' }
        default: { $ref: '#/components/responses/Error' }
  /auth/sign-out:
    post:
      tags: [Account]
      summary: End this session, its sockets and its pushes
      responses:
        '200': { $ref: '#/components/responses/Done' }
        default: { $ref: '#/components/responses/Error' }
  /auth/sign-out-others:
    post:
      tags: [Account]
      summary: End the caller's other sessions
      responses:
        '200': { $ref: '#/components/responses/Done' }
        default: { $ref: '#/components/responses/Error' }
  /me:
    get:
      tags: [Account]
      summary: The caller
      responses:
        '200': { $ref: '#/components/responses/User' }
        default: { $ref: '#/components/responses/Error' }
    patch:
      tags: [Account]
      summary: Change the profile or mute topics
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                displayName: { type: string, maxLength: 80 }
                countryCode: { $ref: '#/components/schemas/CountryCode' }
                timeZone: { type: string }
                mutedTopics: { type: array, items: { $ref: '#/components/schemas/Topic' } }
                mute:
                  {
                    $ref: '#/components/schemas/Topic',
                    description: Leaves the others as they are.,
                  }
                unmute: { $ref: '#/components/schemas/Topic' }
      responses:
        '200': { $ref: '#/components/responses/User' }
        default: { $ref: '#/components/responses/Error' }
  /me/modes:
    post:
      tags: [Account]
      summary: Add a mode
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [mode]
              properties: { mode: { $ref: '#/components/schemas/Mode' } }
      responses:
        '200': { $ref: '#/components/responses/User' }
        default: { $ref: '#/components/responses/Error' }
  /me/deletion-request:
    post:
      tags: [Account]
      summary: Ask for deletion
      description: Hides the profile, ends driving and blocks writes. The last admin gets 409.
      responses:
        '200': { $ref: '#/components/responses/User' }
        default: { $ref: '#/components/responses/Error' }
  /me/export:
    get:
      tags: [Account]
      summary: Everything held about the caller
      responses:
        '200': { $ref: '#/components/responses/Export' }
        default: { $ref: '#/components/responses/Error' }
  /devices:
    post:
      tags: [Account]
      summary: Register this phone for pushes
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [token, platform]
              properties:
                token: { type: string, maxLength: 512 }
                platform: { $ref: '#/components/schemas/Platform' }
      responses:
        '200': { $ref: '#/components/responses/Done' }
        default: { $ref: '#/components/responses/Error' }
  /notifications:
    get:
      tags: [Account]
      summary: The inbox, newest first
      parameters:
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200': { $ref: '#/components/responses/NotificationList' }
        default: { $ref: '#/components/responses/Error' }
  /notifications/unread:
    get:
      tags: [Account]
      summary: How many are unread
      responses:
        '200': { $ref: '#/components/responses/Count' }
        default: { $ref: '#/components/responses/Error' }
  /notifications/read:
    put:
      tags: [Account]
      summary: Mark the inbox read
      responses:
        '200': { $ref: '#/components/responses/Done' }
        default: { $ref: '#/components/responses/Error' }
  /verifications:
    post:
      tags: [Wallet]
      summary: Submit an identity for review
      description: Age 18 or over, and one open submission at a time.
      parameters: [{ $ref: '#/components/parameters/Key' }]
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [legalName, dateOfBirth, countryCode, idImage, selfie]
              properties:
                legalName: { type: string, maxLength: 120 }
                dateOfBirth: { type: string, format: date }
                countryCode: { $ref: '#/components/schemas/CountryCode' }
                idImage: { type: string, format: binary }
                selfie: { type: string, format: binary }
      responses:
        '201': { $ref: '#/components/responses/Submitted' }
        default: { $ref: '#/components/responses/Error' }
  /me/verification:
    get:
      tags: [Wallet]
      summary: Identity status, reason and history
      responses:
        '200': { $ref: '#/components/responses/Verification' }
        default: { $ref: '#/components/responses/Error' }
  /me/cover:
    get:
      tags: [Wallet]
      summary: Whether the required documents hold now in a vehicle, and until when
      description: By default the vehicle is the offer's, or else the best that the caller may drive.
      parameters:
        - { name: vehicleId, in: query, schema: { $ref: '#/components/schemas/Id' } }
      responses:
        '200': { $ref: '#/components/responses/Cover' }
        default: { $ref: '#/components/responses/Error' }
  /documents:
    get:
      tags: [Wallet]
      summary: The wallet, newest first
      parameters:
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200': { $ref: '#/components/responses/DocumentList' }
        default: { $ref: '#/components/responses/Error' }
    post:
      tags: [Wallet]
      summary: Add a document
      description: Only the last four characters of the number are kept.
      parameters: [{ $ref: '#/components/parameters/Key' }]
      requestBody: { $ref: '#/components/requestBodies/Document' }
      responses:
        '201': { $ref: '#/components/responses/DocumentDetail' }
        default: { $ref: '#/components/responses/Error' }
  /documents/{id}:
    parameters: [{ $ref: '#/components/parameters/PathId' }]
    get:
      tags: [Wallet]
      summary: A document with its history, for its owner or staff
      responses:
        '200': { $ref: '#/components/responses/DocumentDetail' }
        default: { $ref: '#/components/responses/Error' }
    put:
      tags: [Wallet]
      summary: Correct the details of a document that has no photos yet
      requestBody: { $ref: '#/components/requestBodies/Document' }
      responses:
        '200': { $ref: '#/components/responses/DocumentDetail' }
        default: { $ref: '#/components/responses/Error' }
  /document-readings:
    post:
      tags: [Wallet]
      summary: Read a paper's fields from its photos
      description: >-
        Gives only the fields that were clearly read, and stores nothing. It answers within 20
        seconds of the upload, or else with 429. It ignores Idempotency-Key.
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [type, files]
              properties:
                type: { $ref: '#/components/schemas/DocumentType' }
                files:
                  type: array
                  items: { type: string, format: binary }
                  minItems: 1
                  maxItems: 4
      responses:
        '200': { $ref: '#/components/responses/Reading' }
        default: { $ref: '#/components/responses/Error' }
  /documents/{id}/files:
    parameters: [{ $ref: '#/components/parameters/PathId' }]
    post:
      tags: [Wallet]
      summary: Add images, which sends the document for review
      parameters: [{ $ref: '#/components/parameters/Key' }]
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [files]
              properties:
                files:
                  type: array
                  items: { type: string, format: binary }
                  minItems: 1
                  maxItems: 4
      responses:
        '201': { $ref: '#/components/responses/DocumentDetail' }
        default: { $ref: '#/components/responses/Error' }
  /documents/{id}/archive:
    parameters: [{ $ref: '#/components/parameters/PathId' }]
    put:
      tags: [Wallet]
      summary: Archive, with a replacement or a confirmation
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                replacedById: { $ref: '#/components/schemas/Id' }
                confirm: { type: boolean }
      responses:
        '200': { $ref: '#/components/responses/DocumentDetail' }
        default: { $ref: '#/components/responses/Error' }
  /files/{key}:
    parameters: [{ $ref: '#/components/parameters/PathKey' }]
    get:
      tags: [Wallet]
      summary: An image, for its owner or staff
      description: A view by staff is audited.
      responses:
        '200': { $ref: '#/components/responses/Image' }
        default: { $ref: '#/components/responses/Error' }
  /vehicles:
    get:
      tags: [Driving]
      summary: The caller's vehicles and those of their fleets
      parameters:
        - { name: fleetId, in: query, schema: { $ref: '#/components/schemas/Id' } }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200': { $ref: '#/components/responses/VehicleList' }
        default: { $ref: '#/components/responses/Error' }
    post:
      tags: [Driving]
      summary: Add a vehicle
      parameters: [{ $ref: '#/components/parameters/Key' }]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [make, model, colour, plate, seats]
              properties:
                make: { type: string, maxLength: 40 }
                model: { type: string, maxLength: 40 }
                colour: { type: string, maxLength: 30 }
                plate: { type: string, maxLength: 16 }
                seats: { type: integer, minimum: 1, maximum: 16 }
                fleetId: { $ref: '#/components/schemas/Id' }
      responses:
        '201': { $ref: '#/components/responses/Vehicle' }
        default: { $ref: '#/components/responses/Error' }
  /vehicles/{id}:
    parameters: [{ $ref: '#/components/parameters/PathId' }]
    get:
      tags: [Driving]
      summary: A vehicle that the caller owns or may drive
      responses:
        '200': { $ref: '#/components/responses/Vehicle' }
        default: { $ref: '#/components/responses/Error' }
    patch:
      tags: [Driving]
      summary: Correct the caller's own vehicle, but never its plate
      description: 409 while it has a live ride. Past rides show the correction.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                make: { type: string, maxLength: 40 }
                model: { type: string, maxLength: 40 }
                colour: { type: string, maxLength: 30 }
                seats: { type: integer, minimum: 1, maximum: 16 }
      responses:
        '200': { $ref: '#/components/responses/Vehicle' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      tags: [Driving]
      summary: Retire a vehicle that is not in use, and archive its papers that wait for review
      responses:
        '200': { $ref: '#/components/responses/Done' }
        default: { $ref: '#/components/responses/Error' }
  /me/offer:
    get:
      tags: [Driving]
      summary: The caller's offer, and what going online still needs
      responses:
        '200': { $ref: '#/components/responses/OwnOffer' }
        default: { $ref: '#/components/responses/Error' }
    put:
      tags: [Driving]
      summary: Set fares and vehicle, and go online or offline
      description: Fields left out keep their values. An ineligible driver gets 403 with the first unmet item.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [online]
              properties:
                online: { type: boolean }
                vehicleId: { $ref: '#/components/schemas/Id' }
                baseFare: { $ref: '#/components/schemas/Amount' }
                farePerKm: { $ref: '#/components/schemas/Amount' }
                location: { $ref: '#/components/schemas/Point' }
      responses:
        '200': { $ref: '#/components/responses/OwnOffer' }
        default: { $ref: '#/components/responses/Error' }
  /me/position:
    put:
      tags: [Driving]
      summary: Report a position
      description: After 120 seconds of silence the offer is hidden; after 30 minutes the driver is offline.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PointFields' } } }
      responses:
        '200': { $ref: '#/components/responses/Tracking' }
        default: { $ref: '#/components/responses/Error' }
  /me/driver-summary:
    get:
      tags: [Driving]
      summary: Earnings today and this week, in the caller's zone, and ratings
      responses:
        '200': { $ref: '#/components/responses/DriverSummary' }
        default: { $ref: '#/components/responses/Error' }
  /me/trust-score:
    get:
      tags: [Driving]
      summary: The trust score and its factors
      responses:
        '200': { $ref: '#/components/responses/TrustScore' }
        default: { $ref: '#/components/responses/Error' }
  /places:
    get:
      tags: [Places]
      summary: Search places
      description:
        With `q`, the 10 best matches, saved places first. With only `near`, the 10 nearest.
        With `near` and `radiusKm`, up to 30 notable places as map labels.
      parameters:
        - { name: q, in: query, schema: { type: string, maxLength: 200 } }
        - { name: near, in: query, schema: { $ref: '#/components/schemas/PointText' } }
        - { name: radiusKm, in: query, schema: { type: number } }
      responses:
        '200': { $ref: '#/components/responses/PlaceList' }
        default: { $ref: '#/components/responses/Error' }
  /tiles/{z}/{x}/{y}.png:
    parameters:
      - { name: z, in: path, required: true, schema: { type: integer, minimum: 8, maximum: 19 } }
      - { name: x, in: path, required: true, schema: { type: integer } }
      - { name: y, in: path, required: true, schema: { type: integer } }
    get:
      tags: [Places]
      summary: A map tile, or 404 where nothing is imported
      security: []
      responses:
        '200': { $ref: '#/components/responses/Tile' }
        '404': { $ref: '#/components/responses/Error' }
        default: { $ref: '#/components/responses/Error' }
  /places/coverage:
    get:
      tags: [Places]
      summary: Whether addresses are imported within 10 km, or anywhere with no `near`
      parameters:
        - { name: near, in: query, schema: { $ref: '#/components/schemas/PointText' } }
      responses:
        '200': { $ref: '#/components/responses/Coverage' }
        default: { $ref: '#/components/responses/Error' }
  /places/recent:
    get:
      tags: [Places]
      summary: The last five destinations
      responses:
        '200': { $ref: '#/components/responses/RidePlaceList' }
        default: { $ref: '#/components/responses/Error' }
  /saved-places:
    get:
      tags: [Places]
      summary: Saved places, oldest first
      parameters:
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200': { $ref: '#/components/responses/SavedPlaceList' }
        default: { $ref: '#/components/responses/Error' }
    post:
      tags: [Places]
      summary: Save a place, up to 100
      parameters: [{ $ref: '#/components/parameters/Key' }]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [label, location]
              properties:
                position: { type: integer, description: Puts a deleted place back where it was. }
                label: { type: string, maxLength: 40 }
                location: { $ref: '#/components/schemas/Point' }
                addressText: { type: string, maxLength: 200 }
      responses:
        '201': { $ref: '#/components/responses/SavedPlace' }
        default: { $ref: '#/components/responses/Error' }
  /saved-places/{id}:
    parameters: [{ $ref: '#/components/parameters/PathId' }]
    patch:
      tags: [Places]
      summary: Change a saved place
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                label: { type: string, maxLength: 40 }
                location: { $ref: '#/components/schemas/Point' }
                addressText: { type: string, maxLength: 200 }
      responses:
        '200': { $ref: '#/components/responses/SavedPlace' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      tags: [Places]
      summary: Delete a saved place
      responses:
        '200': { $ref: '#/components/responses/Done' }
        default: { $ref: '#/components/responses/Error' }
  /offers:
    get:
      tags: [Rides]
      summary: Up to 20 offers within 10 km, trusted drivers first, then nearest
      parameters:
        - name: pickup
          in: query
          required: true
          schema: { $ref: '#/components/schemas/PointText' }
        - name: dropoff
          in: query
          required: true
          schema: { $ref: '#/components/schemas/PointText' }
        - { name: seats, in: query, schema: { type: integer, minimum: 1, maximum: 16 } }
        - name: sort
          in: query
          description: '`cheapest` and `score` compare up to the nearest 500 in range.'
          schema: { enum: [nearest, cheapest, score], default: nearest }
      responses:
        '200': { $ref: '#/components/responses/OfferList' }
        default: { $ref: '#/components/responses/Error' }
  /drivers/{id}:
    parameters: [{ $ref: '#/components/parameters/PathId' }]
    get:
      tags: [Rides]
      summary: A driver's public profile
      responses:
        '200': { $ref: '#/components/responses/DriverProfile' }
        default: { $ref: '#/components/responses/Error' }
  /rides:
    get:
      tags: [Rides]
      summary: The caller's rides, newest first
      parameters:
        - { name: role, in: query, schema: { enum: [passenger, driver] } }
        - { name: live, in: query, schema: { type: boolean } }
        - { name: status, in: query, schema: { enum: [completed, not_completed] } }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200': { $ref: '#/components/responses/RideList' }
        default: { $ref: '#/components/responses/Error' }
    post:
      tags: [Rides]
      summary: Book an offer
      description: If the fare is no longer the expected one, 409 `fare_changed` carries the new one.
      parameters: [{ $ref: '#/components/parameters/Key' }]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [offerId, pickup, dropoff, expectedFare]
              properties:
                offerId: { $ref: '#/components/schemas/Id' }
                pickup: { $ref: '#/components/schemas/PlaceInput' }
                dropoff: { $ref: '#/components/schemas/PlaceInput' }
                expectedFare: { $ref: '#/components/schemas/Amount' }
                expectedCurrency: { $ref: '#/components/schemas/Currency' }
                note: { type: string, maxLength: 500 }
                requirePin: { type: boolean }
      responses:
        '201': { $ref: '#/components/responses/Ride' }
        default: { $ref: '#/components/responses/Error' }
  /rides/{id}:
    parameters: [{ $ref: '#/components/parameters/PathId' }]
    get:
      tags: [Rides]
      summary: A ride, for its two participants
      responses:
        '200': { $ref: '#/components/responses/Ride' }
        default: { $ref: '#/components/responses/Error' }
  /rides/{id}/accept:
    parameters: [{ $ref: '#/components/parameters/PathId' }]
    put:
      tags: [Rides]
      summary: Driver, within 60 seconds; declines the driver's other requests
      responses:
        '200': { $ref: '#/components/responses/Ride' }
        default: { $ref: '#/components/responses/Error' }
  /rides/{id}/decline:
    parameters: [{ $ref: '#/components/parameters/PathId' }]
    put:
      tags: [Rides]
      summary: Driver, while requested
      responses:
        '200': { $ref: '#/components/responses/Ride' }
        default: { $ref: '#/components/responses/Error' }
  /rides/{id}/arrive:
    parameters: [{ $ref: '#/components/parameters/PathId' }]
    put:
      tags: [Rides]
      summary: Driver, once accepted
      responses:
        '200': { $ref: '#/components/responses/Ride' }
        default: { $ref: '#/components/responses/Error' }
  /rides/{id}/start:
    parameters: [{ $ref: '#/components/parameters/PathId' }]
    put:
      tags: [Rides]
      summary: Driver, once arrived
      description: Needs the PIN if the passenger asked for one. Five wrong PINs cancel the ride.
      requestBody:
        content:
          application/json:
            schema: { type: object, properties: { pin: { type: string } } }
      responses:
        '200': { $ref: '#/components/responses/Ride' }
        default: { $ref: '#/components/responses/Error' }
  /rides/{id}/complete:
    parameters: [{ $ref: '#/components/parameters/PathId' }]
    put:
      tags: [Rides]
      summary: Either side, while in progress
      description: A driver can give the reason `felt_unsafe`, with a note for staff. It blocks the
        passenger, who sees an ordinary completion.
      requestBody:
        content:
          application/json:
            schema:
              type: object
              properties:
                reason: { type: string, maxLength: 500 }
                note: { type: string, maxLength: 500 }
      responses:
        '200': { $ref: '#/components/responses/Ride' }
        default: { $ref: '#/components/responses/Error' }
  /rides/{id}/cancel:
    parameters: [{ $ref: '#/components/parameters/PathId' }]
    put:
      tags: [Rides]
      summary: Passenger before the start, or driver after accepting
      description: 'A driver must give a reason: `cannot_reach`, `vehicle_problem`, `felt_unsafe`,
        `other`, or `no_show` (5 minutes after arriving, within 300 m). A passenger may give
        `plans_changed`, `wait_too_long`, `wrong_pickup`, `wrong_car` or `other`. Other text is kept
        as the `endNote`.'
      requestBody:
        content:
          application/json:
            schema:
              type: object
              properties:
                reason: { type: string, maxLength: 500 }
                note: { type: string, maxLength: 500 }
      responses:
        '200': { $ref: '#/components/responses/Ride' }
        default: { $ref: '#/components/responses/Error' }
  /rides/{id}/messages:
    parameters: [{ $ref: '#/components/parameters/PathId' }]
    get:
      tags: [Rides]
      summary: Messages, oldest first
      parameters:
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200': { $ref: '#/components/responses/MessageList' }
        default: { $ref: '#/components/responses/Error' }
    post:
      tags: [Rides]
      summary: Send a message, from acceptance to the end
      parameters: [{ $ref: '#/components/parameters/Key' }]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [text]
              properties:
                text: { type: string, maxLength: 500 }
                clientId:
                  description: Becomes the message's id, and takes the place of `Idempotency-Key`.
                  type: string
                  format: uuid
      responses:
        '201': { $ref: '#/components/responses/Message' }
        default: { $ref: '#/components/responses/Error' }
  /rides/{id}/rating:
    parameters: [{ $ref: '#/components/parameters/PathId' }]
    post:
      tags: [Rides]
      summary: Rate a completed ride, once, as its passenger
      parameters: [{ $ref: '#/components/parameters/Key' }]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [rating]
              properties:
                rating: { type: integer, minimum: 1, maximum: 5 }
                tags: { type: array, items: { $ref: '#/components/schemas/RatingTag' } }
                comment: { type: string, maxLength: 500 }
      responses:
        '201': { $ref: '#/components/responses/Ride' }
        default: { $ref: '#/components/responses/Error' }
  /trusted-drivers:
    get:
      tags: [Rides]
      summary: Trusted drivers, with their offers if `pickup` is given
      parameters:
        - { name: pickup, in: query, schema: { $ref: '#/components/schemas/PointText' } }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200': { $ref: '#/components/responses/TrustedDriverList' }
        default: { $ref: '#/components/responses/Error' }
  /trusted-drivers/{driverId}:
    parameters: [{ $ref: '#/components/parameters/PathDriverId' }]
    put:
      tags: [Rides]
      summary: Trust a driver, after a completed ride together
      responses:
        '200': { $ref: '#/components/responses/Done' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      tags: [Rides]
      summary: Stop trusting a driver
      responses:
        '200': { $ref: '#/components/responses/Done' }
        default: { $ref: '#/components/responses/Error' }
  /rides/{id}/follow-link:
    parameters: [{ $ref: '#/components/parameters/PathId' }]
    post:
      tags: [Rides]
      summary: The passenger's link that follows a ride, from acceptance to the end
      description: Asking again gives the same link. The driver is not told.
      responses:
        '201': { $ref: '#/components/responses/FollowLink' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      tags: [Rides]
      summary: Withdraw the link
      responses:
        '200': { $ref: '#/components/responses/Done' }
        default: { $ref: '#/components/responses/Error' }
  /followed-ride:
    get:
      tags: [Rides]
      summary: What the holder of a link sees
      description: For an hour after the end, only `status`. Any other token gets 404.
      security: []
      parameters:
        - { name: token, in: query, schema: { type: string } }
        - name: Follow-Token
          in: header
          description: In place of `token`, to keep it out of a proxy's access log.
          schema: { type: string }
      responses:
        '200': { $ref: '#/components/responses/FollowedRide' }
        default: { $ref: '#/components/responses/Error' }
  /rides/{id}/portrait:
    parameters: [{ $ref: '#/components/parameters/PathId' }]
    get:
      tags: [Rides]
      summary: The driver's portrait, for the passenger from acceptance to the end
      responses:
        '200': { $ref: '#/components/responses/Image' }
        default: { $ref: '#/components/responses/Error' }
  /me/portrait:
    put:
      tags: [Rides]
      summary: Show passengers a small copy of the approved selfie, or stop
      requestBody:
        required: true
        content:
          application/json:
            schema: { type: object, required: [show], properties: { show: { type: boolean } } }
      responses:
        '200': { $ref: '#/components/responses/User' }
        default: { $ref: '#/components/responses/Error' }
  /rides/{id}/reports:
    parameters: [{ $ref: '#/components/parameters/PathId' }]
    get:
      tags: [Rides]
      summary: The caller's own reports on a ride
      responses:
        '200': { $ref: '#/components/responses/ReportList' }
        default: { $ref: '#/components/responses/Error' }
    post:
      tags: [Rides]
      summary: Report a ride within 30 days, once for each kind
      description: A lost item needs a ride that started, and reopens its messages for 24 hours.
      parameters: [{ $ref: '#/components/parameters/Key' }]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [kind, text]
              properties:
                kind: { $ref: '#/components/schemas/ReportKind' }
                text: { type: string, maxLength: 500 }
                asMessage:
                  description: Also send a lost item's text to the other person, as a message.
                  type: boolean
      responses:
        '201': { $ref: '#/components/responses/Report' }
        default: { $ref: '#/components/responses/Error' }
  /blocked-passengers:
    get:
      tags: [Rides]
      summary: Blocked passengers
      parameters:
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200': { $ref: '#/components/responses/BlockedPassengerList' }
        default: { $ref: '#/components/responses/Error' }
  /blocked-passengers/{passengerId}:
    parameters:
      - { name: passengerId, in: path, required: true, schema: { $ref: '#/components/schemas/Id' } }
    put:
      tags: [Rides]
      summary: Block someone who has sent the caller a request
      responses:
        '200': { $ref: '#/components/responses/Done' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      tags: [Rides]
      summary: Unblock a passenger
      responses:
        '200': { $ref: '#/components/responses/Done' }
        default: { $ref: '#/components/responses/Error' }
  /blocked-drivers:
    get:
      tags: [Rides]
      summary: Blocked drivers
      parameters:
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200': { $ref: '#/components/responses/BlockedDriverList' }
        default: { $ref: '#/components/responses/Error' }
  /blocked-drivers/{driverId}:
    parameters: [{ $ref: '#/components/parameters/PathDriverId' }]
    put:
      tags: [Rides]
      summary: Block a driver, which removes trust
      responses:
        '200': { $ref: '#/components/responses/Done' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      tags: [Rides]
      summary: Unblock a driver
      responses:
        '200': { $ref: '#/components/responses/Done' }
        default: { $ref: '#/components/responses/Error' }
  /fleets:
    get:
      tags: [Fleets]
      summary: The caller's fleets
      parameters:
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200': { $ref: '#/components/responses/FleetList' }
        default: { $ref: '#/components/responses/Error' }
    post:
      tags: [Fleets]
      summary: Create a fleet, with an approved identity
      parameters: [{ $ref: '#/components/parameters/Key' }]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [name]
              properties: { name: { type: string, maxLength: 80 } }
      responses:
        '201': { $ref: '#/components/responses/Fleet' }
        default: { $ref: '#/components/responses/Error' }
  /fleets/{id}/invites:
    parameters: [{ $ref: '#/components/parameters/PathId' }]
    post:
      tags: [Fleets]
      summary: Invite a contact
      description: The code works once, for 7 days, for that contact only. It replaces any open invite to them.
      parameters: [{ $ref: '#/components/parameters/Key' }]
      requestBody: { $ref: '#/components/requestBodies/Contact' }
      responses:
        '201': { $ref: '#/components/responses/Invite' }
        default: { $ref: '#/components/responses/Error' }
  /fleets/{id}/invites/{inviteId}:
    parameters:
      - { $ref: '#/components/parameters/PathId' }
      - { $ref: '#/components/parameters/PathInviteId' }
    delete:
      tags: [Fleets]
      summary: Revoke an invite
      responses:
        '200': { $ref: '#/components/responses/Done' }
        default: { $ref: '#/components/responses/Error' }
  /fleet-invites/preview:
    get:
      tags: [Fleets]
      summary: The fleet that an invite is for
      parameters: [{ name: inviteCode, in: query, required: true, schema: { type: string } }]
      responses:
        '200': { $ref: '#/components/responses/InvitePreview' }
        '409': { $ref: '#/components/responses/Error' }
        default: { $ref: '#/components/responses/Error' }
  /fleet-invites/accept:
    post:
      tags: [Fleets]
      summary: Join a fleet
      parameters: [{ $ref: '#/components/parameters/Key' }]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [inviteCode]
              properties: { inviteCode: { type: string } }
      responses:
        '201': { $ref: '#/components/responses/Membership' }
        default: { $ref: '#/components/responses/Error' }
  /fleets/{id}/roster:
    parameters: [{ $ref: '#/components/parameters/PathId' }]
    get:
      tags: [Fleets]
      summary: Members and open invites, newest first
      parameters:
        - { name: q, in: query, schema: { type: string, maxLength: 100 } }
        - { name: compliance, in: query, schema: { $ref: '#/components/schemas/Compliance' } }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200': { $ref: '#/components/responses/RosterRowList' }
        default: { $ref: '#/components/responses/Error' }
  /fleets/{id}:
    parameters: [{ $ref: '#/components/parameters/PathId' }]
    patch:
      tags: [Fleets]
      summary: Rename a fleet
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [name]
              properties: { name: { type: string, maxLength: 80 } }
      responses:
        '200': { $ref: '#/components/responses/Fleet' }
        default: { $ref: '#/components/responses/Error' }

  /fleets/{id}/compliance:
    parameters: [{ $ref: '#/components/parameters/PathId' }]
    get:
      tags: [Fleets]
      summary: Counts by state, uncovered vehicles, and documents that expire within 30 days
      responses:
        '200': { $ref: '#/components/responses/FleetCompliance' }
        default: { $ref: '#/components/responses/Error' }
  /fleets/{id}/members/{driverId}/suspend:
    parameters:
      - { $ref: '#/components/parameters/PathId' }
      - { $ref: '#/components/parameters/PathDriverId' }
    put:
      tags: [Fleets]
      summary: Stop a member using the fleet's vehicles
      requestBody: { $ref: '#/components/requestBodies/Reason' }
      responses:
        '200': { $ref: '#/components/responses/Member' }
        default: { $ref: '#/components/responses/Error' }
  /fleets/{id}/members/{driverId}/reinstate:
    parameters:
      - { $ref: '#/components/parameters/PathId' }
      - { $ref: '#/components/parameters/PathDriverId' }
    put:
      tags: [Fleets]
      summary: Reinstate a member
      requestBody: { $ref: '#/components/requestBodies/Reason' }
      responses:
        '200': { $ref: '#/components/responses/Member' }
        default: { $ref: '#/components/responses/Error' }
  /fleets/{id}/members/{driverId}/remove:
    parameters:
      - { $ref: '#/components/parameters/PathId' }
      - { $ref: '#/components/parameters/PathDriverId' }
    put:
      tags: [Fleets]
      summary: Remove a member
      requestBody: { $ref: '#/components/requestBodies/Reason' }
      responses:
        '200': { $ref: '#/components/responses/Member' }
        default: { $ref: '#/components/responses/Error' }
  /me/fleets:
    get:
      tags: [Fleets]
      summary: The fleets that the caller drives for
      parameters:
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200': { $ref: '#/components/responses/MembershipList' }
        default: { $ref: '#/components/responses/Error' }
  /me/fleets/{id}:
    parameters: [{ $ref: '#/components/parameters/PathId' }]
    delete:
      tags: [Fleets]
      summary: Leave the fleet with this id
      responses:
        '200': { $ref: '#/components/responses/Done' }
        default: { $ref: '#/components/responses/Error' }
  /reviews:
    get:
      tags: [Staff]
      summary: The review queue, oldest first
      parameters:
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200': { $ref: '#/components/responses/ReviewList' }
        default: { $ref: '#/components/responses/Error' }
  /reviews/{id}:
    parameters: [{ $ref: '#/components/parameters/PathId' }]
    get:
      tags: [Staff]
      summary: A submission or document, by its own id
      responses:
        '200': { $ref: '#/components/responses/ReviewDetail' }
        default: { $ref: '#/components/responses/Error' }
  /reviews/{id}/decide:
    parameters: [{ $ref: '#/components/parameters/PathId' }]
    put:
      tags: [Staff]
      summary: Decide an item
      description: A second decision is 409, and one on the caller's own record is 403.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [outcome, reason]
              properties:
                outcome: { enum: [approved, rejected] }
                confirm:
                  description: Needed to approve a policy whose `hire_use` check differs, else 409.
                  type: boolean
                reason: { $ref: '#/components/schemas/Reason' }
      responses:
        '200': { $ref: '#/components/responses/Decision' }
        default: { $ref: '#/components/responses/Error' }
  /reviews/{id}/revoke:
    parameters: [{ $ref: '#/components/parameters/PathId' }]
    put:
      tags: [Staff]
      summary: Revoke the approval of a document or an identity
      description: Once only. Anything else is 409, and the caller's own record is 403.
      requestBody: { $ref: '#/components/requestBodies/Reason' }
      responses:
        '200': { $ref: '#/components/responses/Decision' }
        default: { $ref: '#/components/responses/Error' }
  /me/decisions:
    get:
      tags: [Staff]
      summary: The caller's decisions and revocations, newest first
      parameters:
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200': { $ref: '#/components/responses/PastDecisionList' }
        default: { $ref: '#/components/responses/Error' }
  /users/{id}/documents:
    parameters: [{ $ref: '#/components/parameters/PathId' }]
    get:
      tags: [Staff]
      summary: A person's documents, newest first
      parameters:
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200': { $ref: '#/components/responses/DocumentList' }
        default: { $ref: '#/components/responses/Error' }
  /users/{id}/vehicles:
    parameters: [{ $ref: '#/components/parameters/PathId' }]
    get:
      tags: [Staff]
      summary: The vehicles that a person owns or has removed
      parameters:
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200': { $ref: '#/components/responses/StoredVehicleList' }
        default: { $ref: '#/components/responses/Error' }
  /users/{id}/verifications:
    parameters: [{ $ref: '#/components/parameters/PathId' }]
    get:
      tags: [Staff]
      summary: A person's identity submissions, newest first
      parameters:
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200': { $ref: '#/components/responses/SubmissionList' }
        default: { $ref: '#/components/responses/Error' }
  /plates:
    get:
      tags: [Admin]
      summary: Every record of a plate, and who is driving in each
      parameters:
        - { name: q, in: query, required: true, schema: { type: string, maxLength: 16 } }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200': { $ref: '#/components/responses/PlateRecordList' }
        default: { $ref: '#/components/responses/Error' }
  /vehicles/{id}/set-offline:
    parameters: [{ $ref: '#/components/parameters/PathId' }]
    put:
      tags: [Driving]
      summary: Set offline whoever holds this vehicle's plate
      description: For an admin, or the operator of a fleet's vehicle. A ride goes on. With `driverId`, nobody else is affected.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [reason]
              properties:
                reason: { $ref: '#/components/schemas/Reason' }
                driverId: { $ref: '#/components/schemas/Id' }
      responses:
        '200': { $ref: '#/components/responses/Done' }
        default: { $ref: '#/components/responses/Error' }
  /ride-records:
    get:
      tags: [Admin]
      summary: The rides requested in a period, with the papers that covered each
      description: The dates are in the caller's zone, and both are included. The export is audited.
      parameters:
        - { name: from, in: query, required: true, schema: { type: string, format: date } }
        - { name: to, in: query, required: true, schema: { type: string, format: date } }
        - name: separator
          in: query
          description: With semicolons, fares have decimal commas.
          schema: { enum: [comma, semicolon], default: comma }
      responses:
        '200': { $ref: '#/components/responses/RideRecords' }
        default: { $ref: '#/components/responses/Error' }
  /waiting:
    get:
      tags: [Staff]
      summary: How much waits for the caller, without their own records and rides
      responses:
        '200': { $ref: '#/components/responses/Waiting' }
        default: { $ref: '#/components/responses/Error' }
  /deletion-requests:
    get:
      tags: [Staff]
      summary: Open deletion requests, soonest due first
      parameters:
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200': { $ref: '#/components/responses/DeletionRequestList' }
        default: { $ref: '#/components/responses/Error' }
  /users/{id}:
    parameters: [{ $ref: '#/components/parameters/PathId' }]
    get:
      tags: [Staff]
      summary: A user
      responses:
        '200': { $ref: '#/components/responses/UserDetail' }
        default: { $ref: '#/components/responses/Error' }
  /users/{id}/comments:
    parameters: [{ $ref: '#/components/parameters/PathId' }]
    get:
      tags: [Staff]
      summary: What passengers wrote about a driver
      parameters:
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200': { $ref: '#/components/responses/CommentList' }
        default: { $ref: '#/components/responses/Error' }
  /users:
    get:
      tags: [Admin]
      summary: Find users by name, contact or id
      parameters:
        - { name: q, in: query, schema: { type: string, maxLength: 254 } }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200': { $ref: '#/components/responses/UserList' }
        default: { $ref: '#/components/responses/Error' }
  /users/{id}/role:
    parameters: [{ $ref: '#/components/parameters/PathId' }]
    put:
      tags: [Admin]
      summary: Change a staff role
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [staffRole, reason]
              properties:
                staffRole: { $ref: '#/components/schemas/StaffRole' }
                reason: { $ref: '#/components/schemas/Reason' }
      responses:
        '200': { $ref: '#/components/responses/User' }
        default: { $ref: '#/components/responses/Error' }
  /users/{id}/contact:
    parameters: [{ $ref: '#/components/parameters/PathId' }]
    put:
      tags: [Admin]
      summary: Move an account to a new e-mail address or phone number
      description:
        Its sessions end, and both contacts are told. 409 for a staff account, one that asked for
        deletion, or a contact that is in use.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [contact, reason]
              properties:
                contact: { description: A phone number needs its country code., type: string }
                reason: { $ref: '#/components/schemas/Reason' }
      responses:
        '200': { $ref: '#/components/responses/User' }
        default: { $ref: '#/components/responses/Error' }
  /users/{id}/suspend:
    parameters: [{ $ref: '#/components/parameters/PathId' }]
    put:
      tags: [Admin]
      summary: Suspend an account
      requestBody: { $ref: '#/components/requestBodies/Reason' }
      responses:
        '200': { $ref: '#/components/responses/User' }
        default: { $ref: '#/components/responses/Error' }
  /users/{id}/reinstate:
    parameters: [{ $ref: '#/components/parameters/PathId' }]
    put:
      tags: [Admin]
      summary: Reinstate an account
      requestBody: { $ref: '#/components/requestBodies/Reason' }
      responses:
        '200': { $ref: '#/components/responses/User' }
        default: { $ref: '#/components/responses/Error' }
  /users/{id}/erase:
    parameters: [{ $ref: '#/components/parameters/PathId' }]
    put:
      tags: [Admin]
      summary: Erase an account that asked for deletion
      requestBody: { $ref: '#/components/requestBodies/Reason' }
      responses:
        '200': { $ref: '#/components/responses/User' }
        default: { $ref: '#/components/responses/Error' }
  /users/{id}/rides:
    parameters: [{ $ref: '#/components/parameters/PathId' }]
    get:
      tags: [Admin]
      summary: A person's rides, newest first. Each look is audited
      parameters:
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200': { $ref: '#/components/responses/UserRideList' }
        default: { $ref: '#/components/responses/Error' }
  /reports:
    get:
      tags: [Staff]
      summary: Reports, except on the caller's own rides
      description: Open ones come safety first and then oldest. Closed ones come newest first.
      parameters:
        - { name: status, in: query, schema: { enum: [open, closed], default: open } }
        - name: userId
          in: query
          description: Only those on this person's rides, as driver or passenger.
          schema: { $ref: '#/components/schemas/Id' }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200': { $ref: '#/components/responses/OpenReportList' }
        default: { $ref: '#/components/responses/Error' }
  /reports/{id}:
    parameters: [{ $ref: '#/components/parameters/PathId' }]
    get:
      tags: [Staff]
      summary: A report with its ride and messages. Each look is audited
      responses:
        '200': { $ref: '#/components/responses/ReportDetail' }
        default: { $ref: '#/components/responses/Error' }
  /reports/{id}/close:
    parameters: [{ $ref: '#/components/parameters/PathId' }]
    put:
      tags: [Staff]
      summary: Close a report, with a reason that the reporter reads
      requestBody: { $ref: '#/components/requestBodies/Reason' }
      responses:
        '200': { $ref: '#/components/responses/Report' }
        default: { $ref: '#/components/responses/Error' }
  /audit-entries:
    get:
      tags: [Admin]
      summary: The audit log, newest first
      description: The subject is the person whom the target belongs to.
      parameters:
        - { name: actorId, in: query, schema: { $ref: '#/components/schemas/IdOrShortId' } }
        - { name: targetId, in: query, schema: { $ref: '#/components/schemas/IdOrShortId' } }
        - { name: subjectId, in: query, schema: { $ref: '#/components/schemas/IdOrShortId' } }
        - { name: action, in: query, schema: { $ref: '#/components/schemas/AuditAction' } }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200': { $ref: '#/components/responses/AuditEntryList' }
        default: { $ref: '#/components/responses/Error' }
components:
  securitySchemes: { session: { type: http, scheme: bearer } }
  parameters:
    Cursor:
      name: cursor
      in: query
      description: The `next` of the page before.
      schema: { type: string }
    Limit:
      name: limit
      in: query
      schema: { type: integer, minimum: 1, maximum: 100, default: 50 }
    Key: { name: Idempotency-Key, in: header, schema: { type: string, maxLength: 200 } }
    PathId: { name: id, in: path, required: true, schema: { $ref: '#/components/schemas/Id' } }
    PathKey:
      name: key
      in: path
      required: true
      schema: { $ref: '#/components/schemas/Id' }
    PathDriverId:
      name: driverId
      in: path
      required: true
      schema: { $ref: '#/components/schemas/Id' }
    PathInviteId:
      name: inviteId
      in: path
      required: true
      schema: { $ref: '#/components/schemas/Id' }
  requestBodies:
    Document:
      required: true
      content:
        application/json:
          schema:
            type: object
            required: [type, issuer, number, issueDate]
            properties:
              type: { $ref: '#/components/schemas/DocumentType' }
              issuer: { type: string, maxLength: 120 }
              number: { type: string, maxLength: 60 }
              issueDate:
                description: For insurance, the day that cover starts.
                type: string
                format: date
              expiryDate:
                description:
                  The last whole day. Optional only for a registration, a background check or an
                  other.
                type: string
                format: date
              vehicleId: { $ref: '#/components/schemas/Id' }
              fleetId:
                description: For insurance, in place of `vehicleId`. Covers every car in the caller's fleet.
                $ref: '#/components/schemas/Id'
              readFromPhoto:
                description: The fields kept as a reading suggested them, for the reviewer to confirm.
                type: array
                items: { enum: [number, issueDate, expiryDate, vehicleId, plate] }
    Reason:
      required: true
      content:
        application/json:
          schema:
            type: object
            required: [reason]
            properties: { reason: { $ref: '#/components/schemas/Reason' } }
    Contact:
      required: true
      content:
        application/json:
          schema:
            type: object
            required: [contact]
            properties:
              contact: { $ref: '#/components/schemas/Contact' }
              countryCode: { $ref: '#/components/schemas/CountryCode' }
  responses:
    Error:
      description: A refusal or failure.
      content: { application/json: { schema: { $ref: '#/components/schemas/Error' } } }
    Health:
      description: The health.
      content:
        application/json:
          schema:
            type: object
            additionalProperties: false
            required: [data]
            properties: { data: { $ref: '#/components/schemas/Health' } }
    Config:
      description: The config.
      content:
        application/json:
          schema:
            type: object
            additionalProperties: false
            required: [data]
            properties: { data: { $ref: '#/components/schemas/Config' } }
    Waiting:
      description: The counts.
      content:
        application/json:
          schema:
            type: object
            additionalProperties: false
            required: [data]
            properties: { data: { $ref: '#/components/schemas/Waiting' } }
    Done:
      description: Done.
      content:
        application/json:
          schema:
            type: object
            additionalProperties: false
            required: [data]
            properties: { data: { type: 'null' } }
    Session:
      description: The session.
      content:
        application/json:
          schema:
            type: object
            additionalProperties: false
            required: [data]
            properties: { data: { $ref: '#/components/schemas/Session' } }
    User:
      description: The user.
      content:
        application/json:
          schema:
            type: object
            additionalProperties: false
            required: [data]
            properties: { data: { $ref: '#/components/schemas/User' } }
    Export:
      description: The export.
      content:
        application/json:
          schema:
            type: object
            additionalProperties: false
            required: [data]
            properties: { data: { $ref: '#/components/schemas/Export' } }
    NotificationList:
      description: A page of notification rows.
      content:
        application/json:
          schema:
            type: object
            additionalProperties: false
            required: [next, data]
            properties:
              next: { type: [string, 'null'] }
              data: { type: array, items: { $ref: '#/components/schemas/Notification' } }
    Count:
      description: The count.
      content:
        application/json:
          schema:
            type: object
            additionalProperties: false
            required: [data]
            properties: { data: { $ref: '#/components/schemas/Count' } }
    Submitted:
      description: The submitted.
      content:
        application/json:
          schema:
            type: object
            additionalProperties: false
            required: [data]
            properties: { data: { $ref: '#/components/schemas/Submitted' } }
    Verification:
      description: The verification.
      content:
        application/json:
          schema:
            type: object
            additionalProperties: false
            required: [data]
            properties: { data: { $ref: '#/components/schemas/Verification' } }
    Cover:
      description: The cover.
      content:
        application/json:
          schema:
            type: object
            additionalProperties: false
            required: [data]
            properties: { data: { $ref: '#/components/schemas/Cover' } }
    DocumentList:
      description: A page of document rows.
      content:
        application/json:
          schema:
            type: object
            additionalProperties: false
            required: [next, data]
            properties:
              next: { type: [string, 'null'] }
              data: { type: array, items: { $ref: '#/components/schemas/Document' } }
    Reading:
      description: What was read
      content:
        application/json:
          schema:
            type: object
            required: [data]
            properties:
              data:
                type: object
                additionalProperties: false
                properties:
                  number: { type: string }
                  issueDate: { description: The first day of cover., type: string, format: date }
                  expiryDate: { description: The last whole day., type: string, format: date }
                  plate: { description: As printed., type: string }
                  hireUse:
                    description: For insurance, whether it covers carrying passengers for payment.
                    enum: [matches, differs, unreadable]
                  hireUseWords: { description: The words that say so., type: string }
    DocumentDetail:
      description: The document detail.
      content:
        application/json:
          schema:
            type: object
            additionalProperties: false
            required: [data]
            properties: { data: { $ref: '#/components/schemas/DocumentDetail' } }
    Image:
      description: The image, upright and with no metadata.
      content: { image/jpeg: {}, image/png: {} }
    RideRecords:
      description: UTF-8 with a byte-order mark, a header and a row for each ride.
      content: { text/csv: {} }
    PastDecisionList:
      description: A page of decisions.
      content:
        application/json:
          schema:
            type: object
            additionalProperties: false
            required: [next, data]
            properties:
              next: { type: [string, 'null'] }
              data: { type: array, items: { $ref: '#/components/schemas/PastDecision' } }
    SubmissionList:
      description: A page of identity submissions.
      content:
        application/json:
          schema:
            type: object
            additionalProperties: false
            required: [next, data]
            properties:
              next: { type: [string, 'null'] }
              data: { type: array, items: { $ref: '#/components/schemas/Submission' } }
    StoredVehicleList:
      description: A page of vehicles.
      content:
        application/json:
          schema:
            type: object
            additionalProperties: false
            required: [next, data]
            properties:
              next: { type: [string, 'null'] }
              data: { type: array, items: { $ref: '#/components/schemas/Vehicle' } }
    PlateRecordList:
      description: A page of records of a plate.
      content:
        application/json:
          schema:
            type: object
            additionalProperties: false
            required: [next, data]
            properties:
              next: { type: [string, 'null'] }
              data: { type: array, items: { $ref: '#/components/schemas/PlateRecord' } }
    VehicleList:
      description: A page of vehicle rows.
      content:
        application/json:
          schema:
            type: object
            additionalProperties: false
            required: [next, data]
            properties:
              next: { type: [string, 'null'] }
              data: { type: array, items: { $ref: '#/components/schemas/UsableVehicle' } }
    Vehicle:
      description: The vehicle.
      content:
        application/json:
          schema:
            type: object
            additionalProperties: false
            required: [data]
            properties: { data: { $ref: '#/components/schemas/UsableVehicle' } }
    OwnOffer:
      description: The own offer.
      content:
        application/json:
          schema:
            type: object
            additionalProperties: false
            required: [data]
            properties: { data: { $ref: '#/components/schemas/OwnOffer' } }
    Tracking:
      description: The tracking.
      content:
        application/json:
          schema:
            type: object
            additionalProperties: false
            required: [data]
            properties: { data: { $ref: '#/components/schemas/Tracking' } }
    DriverSummary:
      description: The driver summary.
      content:
        application/json:
          schema:
            type: object
            additionalProperties: false
            required: [data]
            properties: { data: { $ref: '#/components/schemas/DriverSummary' } }
    TrustScore:
      description: The trust score.
      content:
        application/json:
          schema:
            type: object
            additionalProperties: false
            required: [data]
            properties: { data: { $ref: '#/components/schemas/TrustScore' } }
    PlaceList:
      description: A page of place rows.
      content:
        application/json:
          schema:
            type: object
            additionalProperties: false
            required: [next, data]
            properties:
              next: { type: [string, 'null'] }
              data: { type: array, items: { $ref: '#/components/schemas/Place' } }
    Tile:
      description: 512 pixels square, for 256 points of the map.
      content: { image/png: {} }
    Coverage:
      description: What search can find there.
      content:
        application/json:
          schema:
            type: object
            additionalProperties: false
            required: [data]
            properties:
              data:
                type: object
                additionalProperties: false
                required: [addresses]
                properties:
                  addresses: { type: boolean }
                  centre:
                    $ref: '#/components/schemas/Point'
                    description: With no `near`, the middle of an imported town
    RidePlaceList:
      description: A page of ride place rows.
      content:
        application/json:
          schema:
            type: object
            additionalProperties: false
            required: [next, data]
            properties:
              next: { type: [string, 'null'] }
              data: { type: array, items: { $ref: '#/components/schemas/RidePlace' } }
    SavedPlaceList:
      description: A page of saved place rows.
      content:
        application/json:
          schema:
            type: object
            additionalProperties: false
            required: [next, data]
            properties:
              next: { type: [string, 'null'] }
              data: { type: array, items: { $ref: '#/components/schemas/SavedPlace' } }
    SavedPlace:
      description: The saved place.
      content:
        application/json:
          schema:
            type: object
            additionalProperties: false
            required: [data]
            properties: { data: { $ref: '#/components/schemas/SavedPlace' } }
    OfferList:
      description: A page of offer rows.
      content:
        application/json:
          schema:
            type: object
            additionalProperties: false
            required: [next, data]
            properties:
              next: { type: [string, 'null'] }
              data: { type: array, items: { $ref: '#/components/schemas/Offer' } }
    DriverProfile:
      description: The driver profile.
      content:
        application/json:
          schema:
            type: object
            additionalProperties: false
            required: [data]
            properties: { data: { $ref: '#/components/schemas/DriverProfile' } }
    RideList:
      description: A page of ride rows.
      content:
        application/json:
          schema:
            type: object
            additionalProperties: false
            required: [next, data]
            properties:
              next: { type: [string, 'null'] }
              data: { type: array, items: { $ref: '#/components/schemas/Ride' } }
    Ride:
      description: The ride.
      content:
        application/json:
          schema:
            type: object
            additionalProperties: false
            required: [data]
            properties: { data: { $ref: '#/components/schemas/Ride' } }
    MessageList:
      description: A page of message rows.
      content:
        application/json:
          schema:
            type: object
            additionalProperties: false
            required: [next, data]
            properties:
              next: { type: [string, 'null'] }
              data: { type: array, items: { $ref: '#/components/schemas/Message' } }
    Message:
      description: The message.
      content:
        application/json:
          schema:
            type: object
            additionalProperties: false
            required: [data]
            properties: { data: { $ref: '#/components/schemas/Message' } }
    TrustedDriverList:
      description: A page of trusted driver rows.
      content:
        application/json:
          schema:
            type: object
            additionalProperties: false
            required: [next, data]
            properties:
              next: { type: [string, 'null'] }
              data: { type: array, items: { $ref: '#/components/schemas/TrustedDriver' } }
    BlockedDriverList:
      description: A page of blocked driver rows.
      content:
        application/json:
          schema:
            type: object
            additionalProperties: false
            required: [next, data]
            properties:
              next: { type: [string, 'null'] }
              data: { type: array, items: { $ref: '#/components/schemas/BlockedDriver' } }
    BlockedPassengerList:
      description: A page of blocked passengers.
      content:
        application/json:
          schema:
            type: object
            additionalProperties: false
            required: [next, data]
            properties:
              next: { type: [string, 'null'] }
              data: { type: array, items: { $ref: '#/components/schemas/BlockedPassenger' } }
    FollowLink:
      description: The link. Both fields are null when a key is repeated after its withdrawal.
      content:
        application/json:
          schema:
            type: object
            additionalProperties: false
            required: [data]
            properties:
              data:
                type: object
                additionalProperties: false
                required: [token, url]
                properties:
                  token: { type: [string, 'null'] }
                  url: { type: [string, 'null'] }
    FollowedRide:
      description: The ride, as the holder of its link sees it.
      content:
        application/json:
          schema:
            type: object
            additionalProperties: false
            required: [data]
            properties:
              data:
                type: object
                additionalProperties: false
                required: [status]
                properties:
                  status: { $ref: '#/components/schemas/RideStatus' }
                  driver:
                    type: object
                    additionalProperties: false
                    properties: { displayName: { type: string } }
                  vehicle:
                    type: object
                    additionalProperties: false
                    properties:
                      colour: { type: string }
                      make: { type: string }
                      model: { type: string }
                      plate: { type: [string, 'null'] }
                  position: { $ref: '#/components/schemas/RideFields/properties/driverPosition' }
                  dropoff: { $ref: '#/components/schemas/RidePlace' }
    Report:
      description: The report.
      content:
        application/json:
          schema:
            type: object
            additionalProperties: false
            required: [data]
            properties: { data: { $ref: '#/components/schemas/Report' } }
    ReportList:
      description: The reports.
      content:
        application/json:
          schema:
            type: object
            additionalProperties: false
            required: [next, data]
            properties:
              next: { type: [string, 'null'] }
              data: { type: array, items: { $ref: '#/components/schemas/Report' } }
    OpenReportList:
      description: A page of reports.
      content:
        application/json:
          schema:
            type: object
            additionalProperties: false
            required: [next, data]
            properties:
              next: { type: [string, 'null'] }
              data: { type: array, items: { $ref: '#/components/schemas/OpenReport' } }
    ReportDetail:
      description: The report, its ride and the messages.
      content:
        application/json:
          schema:
            type: object
            additionalProperties: false
            required: [data]
            properties: { data: { $ref: '#/components/schemas/ReportDetail' } }
    UserRideList:
      description: A page of rides.
      content:
        application/json:
          schema:
            type: object
            additionalProperties: false
            required: [next, data]
            properties:
              next: { type: [string, 'null'] }
              data: { type: array, items: { $ref: '#/components/schemas/UserRide' } }
    InvitePreview:
      description: The fleet that invites.
      content:
        application/json:
          schema:
            type: object
            additionalProperties: false
            required: [data]
            properties: { data: { $ref: '#/components/schemas/InvitePreview' } }
    FleetList:
      description: A page of fleet rows.
      content:
        application/json:
          schema:
            type: object
            additionalProperties: false
            required: [next, data]
            properties:
              next: { type: [string, 'null'] }
              data: { type: array, items: { $ref: '#/components/schemas/Fleet' } }
    Fleet:
      description: The fleet.
      content:
        application/json:
          schema:
            type: object
            additionalProperties: false
            required: [data]
            properties: { data: { $ref: '#/components/schemas/Fleet' } }
    Invite:
      description: The invite.
      content:
        application/json:
          schema:
            type: object
            additionalProperties: false
            required: [data]
            properties: { data: { $ref: '#/components/schemas/Invite' } }
    Membership:
      description: The membership.
      content:
        application/json:
          schema:
            type: object
            additionalProperties: false
            required: [data]
            properties: { data: { $ref: '#/components/schemas/Membership' } }
    RosterRowList:
      description: A page of roster row rows.
      content:
        application/json:
          schema:
            type: object
            additionalProperties: false
            required: [next, data]
            properties:
              next: { type: [string, 'null'] }
              data: { type: array, items: { $ref: '#/components/schemas/RosterRow' } }
    FleetCompliance:
      description: The fleet compliance.
      content:
        application/json:
          schema:
            type: object
            additionalProperties: false
            required: [data]
            properties: { data: { $ref: '#/components/schemas/FleetCompliance' } }
    Member:
      description: The member.
      content:
        application/json:
          schema:
            type: object
            additionalProperties: false
            required: [data]
            properties: { data: { $ref: '#/components/schemas/Member' } }
    MembershipList:
      description: A page of membership rows.
      content:
        application/json:
          schema:
            type: object
            additionalProperties: false
            required: [next, data]
            properties:
              next: { type: [string, 'null'] }
              data: { type: array, items: { $ref: '#/components/schemas/Membership' } }
    ReviewList:
      description: A page of review rows.
      content:
        application/json:
          schema:
            type: object
            additionalProperties: false
            required: [next, data]
            properties:
              next: { type: [string, 'null'] }
              data: { type: array, items: { $ref: '#/components/schemas/Review' } }
    ReviewDetail:
      description: The review detail.
      content:
        application/json:
          schema:
            type: object
            additionalProperties: false
            required: [data]
            properties: { data: { $ref: '#/components/schemas/ReviewDetail' } }
    Decision:
      description: The decision.
      content:
        application/json:
          schema:
            type: object
            additionalProperties: false
            required: [data]
            properties: { data: { $ref: '#/components/schemas/Decision' } }
    DeletionRequestList:
      description: A page of deletion request rows.
      content:
        application/json:
          schema:
            type: object
            additionalProperties: false
            required: [next, data]
            properties:
              next: { type: [string, 'null'] }
              data: { type: array, items: { $ref: '#/components/schemas/DeletionRequest' } }
    UserDetail:
      description: The user detail.
      content:
        application/json:
          schema:
            type: object
            additionalProperties: false
            required: [data]
            properties: { data: { $ref: '#/components/schemas/UserDetail' } }
    CommentList:
      description: A page of comment rows.
      content:
        application/json:
          schema:
            type: object
            additionalProperties: false
            required: [next, data]
            properties:
              next: { type: [string, 'null'] }
              data: { type: array, items: { $ref: '#/components/schemas/Comment' } }
    UserList:
      description: A page of user rows.
      content:
        application/json:
          schema:
            type: object
            additionalProperties: false
            required: [next, data]
            properties:
              next: { type: [string, 'null'] }
              data: { type: array, items: { $ref: '#/components/schemas/User' } }
    AuditEntryList:
      description: A page of audit entry rows.
      content:
        application/json:
          schema:
            type: object
            additionalProperties: false
            required: [next, data]
            properties:
              next: { type: [string, 'null'] }
              data: { type: array, items: { $ref: '#/components/schemas/AuditEntry' } }
  schemas:
    Error:
      type: object
      additionalProperties: false
      required: [error]
      properties:
        error:
          type: object
          additionalProperties: false
          required: [code, message]
          properties:
            code:
              description: Stable, such as `invalid_input` or `fare_changed`.
              type: string
            message: { description: Fit to show., type: string }
            fields:
              type: object
              description: A message for each faulty field.
              additionalProperties: { type: string }
            retryAfterSeconds: { description: With `rate_limited`., type: integer }
            item:
              description: With `not_eligible`.
              $ref: '#/components/schemas/ChecklistItem'
            rideId: { description: With `already_on_ride`., type: string, format: uuid }
            status:
              description: With `illegal_step`.
              $ref: '#/components/schemas/RideStatus'
            fareEstimate:
              description: With `fare_changed`.
              $ref: '#/components/schemas/Money'
            currency: { $ref: '#/components/schemas/Currency' }
    Id: { type: string, format: uuid }
    Instant: { type: string, format: date-time }
    Money: { type: string, pattern: ^\d+\.\d\d$ }
    Amount:
      type: [string, number]
      description: A decimal. A comma may stand for the point.
    Reason: { type: string, minLength: 10, maxLength: 500 }
    Contact:
      type: string
      description: An e-mail address or a phone number. A national number needs `countryCode`.
    CountryCode:
      type: string
      pattern: ^[A-Z]{2}$
      description: GB, US or an EU member.
    Currency: { enum: [GBP, USD, EUR] }
    Mode: { enum: [passenger, driver, owner_driver, fleet_operator] }
    StaffRole: { enum: [none, reviewer, admin] }
    Topic: { enum: [rides, messages, reminders, reviews, account, staff] }
    Platform: { enum: [ios, android, web] }
    VerificationStatus: { enum: [none, pending, in_review, approved, rejected] }
    DocumentType:
      enum:
        [
          licence,
          hire_licence,
          insurance,
          vehicle_licence,
          vehicle_inspection,
          vehicle_registration,
          background_check,
          other,
        ]
    DocumentStatus: { enum: [pending, valid, rejected, expired, archived] }
    ChecklistItem:
      oneOf: [{ enum: [identity, vehicle] }, { $ref: '#/components/schemas/DocumentType' }]
    RideStatus:
      enum: [requested, accepted, arrived, in_progress, completed, cancelled, declined]
    RatingTag:
      enum:
        [
          safe_driving,
          friendly,
          clean_car,
          on_time,
          good_route,
          unsafe_driving,
          rude,
          dirty_car,
          late,
          wrong_fare,
        ]
    Compliance: { enum: [compliant, expiring, non_compliant, suspended] }
    AuditAction:
      enum:
        [
          role_change,
          contact_change,
          suspend,
          reinstate,
          decision,
          archive,
          fleet_invite,
          fleet_invite_revoke,
          fleet_join,
          fleet_leave,
          deletion_request,
          erasure,
          sign_up,
          profile_change,
          file_view,
          revoke,
          set_offline,
          ride_records_export,
          fleet_remove,
          report_view,
          report_close,
          rides_view,
        ]
    PointFields:
      type: object
      required: [lat, lng]
      properties:
        lat: { type: number, minimum: -90, maximum: 90 }
        lng: { type: number, minimum: -180, maximum: 180 }
    Point: { $ref: '#/components/schemas/PointFields', unevaluatedProperties: false }
    PlaceInput:
      $ref: '#/components/schemas/PointFields'
      properties: { addressText: { type: string, maxLength: 200 } }
    RidePlace:
      description: The position is null once the passenger is erased.
      type: object
      additionalProperties: false
      required: [lat, lng, addressText]
      properties:
        lat: { type: [number, 'null'] }
        lng: { type: [number, 'null'] }
        addressText: { type: string }
    Place:
      $ref: '#/components/schemas/PointFields'
      unevaluatedProperties: false
      required: [name, addressText, kind, countryCode, partial, notFound]
      properties:
        name: { type: string }
        addressText: { type: string }
        kind: { enum: [saved, town, airport, station, postcode, street, address, place] }
        countryCode: { type: [string, 'null'] }
        partial: { type: boolean, description: Typed words were left out to find it. }
        notFound: { type: [string, 'null'], description: 'The words left out, as typed.' }
    SavedPlace:
      type: object
      additionalProperties: false
      required: [id, userId, label, addressText, location, position]
      properties:
        position: { type: integer, description: The list is in this order. }
        id: { $ref: '#/components/schemas/Id' }
        userId: { $ref: '#/components/schemas/Id' }
        label: { type: string }
        addressText: { type: string }
        location: { $ref: '#/components/schemas/Point' }
    Health:
      type: object
      additionalProperties: false
      required: [status]
      properties: { status: { enum: [ok] } }
    Config:
      type: object
      additionalProperties: false
      required: [mapTilesUrl, supportContact, requiredDocuments, demo]
      properties:
        requiredDocuments: { type: array, items: { $ref: '#/components/schemas/DocumentType' } }
        supportContact: { type: [string, 'null'], description: An e-mail address or E.164 number. }
        mapTilesUrl: { type: [string, 'null'] }
        signInByMail: { type: boolean }
        demo:
          type: [object, 'null']
          additionalProperties: false
          required: [location, personas]
          properties:
            location: { $ref: '#/components/schemas/PlaceInput' }
            personas:
              type: array
              items:
                type: object
                additionalProperties: false
                required: [id, label, hint]
                properties:
                  id: { type: string }
                  label: { type: string }
                  hint: { type: string }
    VerifiedName:
      description: For staff only, the last legal name that a reviewer approved, even if since revoked.
      type: [string, 'null']

    UserFields:
      type: object
      required:
        [
          id,
          displayName,
          publicName,
          countryCode,
          country,
          timeZone,
          modes,
          staffRole,
          status,
          suspensionReason,
          verificationStatus,
          deletionRequestedAt,
          deletionDueDate,
          erasedAt,
          createdAt,
        ]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        displayName: { type: [string, 'null'] }
        verifiedName: { $ref: '#/components/schemas/VerifiedName' }
        publicName: { type: [string, 'null'] }
        countryCode: { type: [string, 'null'] }
        country: { enum: [UK, US, EU, null] }
        timeZone: { type: string }
        modes: { type: array, items: { $ref: '#/components/schemas/Mode' } }
        staffRole: { $ref: '#/components/schemas/StaffRole' }
        status: { enum: [active, suspended, deletion_requested] }
        suspensionReason: { type: [string, 'null'] }
        verificationStatus: { $ref: '#/components/schemas/VerificationStatus' }
        deletionRequestedAt: { type: [string, 'null'], format: date-time }
        deletionDueDate: { type: [string, 'null'], format: date }
        showsPortrait: { type: boolean }
        portraitAsked: { description: They have chosen either way., type: boolean }
        erasedAt: { type: [string, 'null'], format: date-time }
        createdAt: { $ref: '#/components/schemas/Instant' }
    User:
      $ref: '#/components/schemas/UserFields'
      unevaluatedProperties: false
      required: [authId, mutedTopics]
      properties:
        authId: { description: The contact., type: [string, 'null'] }
        mutedTopics: { type: array, items: { $ref: '#/components/schemas/Topic' } }
    StaffUserFields:
      description: Only an admin gets these two.
      $ref: '#/components/schemas/UserFields'
      properties:
        authId: { type: [string, 'null'] }
        mutedTopics: { type: array, items: { $ref: '#/components/schemas/Topic' } }
    DeletionRequest:
      $ref: '#/components/schemas/StaffUserFields'
      unevaluatedProperties: false
    UserDetail:
      $ref: '#/components/schemas/StaffUserFields'
      unevaluatedProperties: false
      required: [trustScore, ridesCompleted, ratingAverage, wasSuspended, hasOpenSafetyReport]
      properties:
        wasSuspended: { description: It was suspended when it asked for deletion., type: boolean }
        hasOpenSafetyReport: { type: boolean }
        erasureEffects:
          description: What others would lose. Given to an admin while the account waits to be erased.
          type: object
          additionalProperties: false
          required: [openReports, fleets, fleetMembers, rides]
          properties:
            openReports: { description: Other people's reports on their rides., type: integer }
            fleets:
              { description: The names of their fleets., type: array, items: { type: string } }
            fleetMembers: { type: integer }
            rides: { description: Ride records that would lose details., type: integer }
        trustScore: { type: integer }
        ridesCompleted: { type: integer }
        ratingAverage: { type: [number, 'null'] }
    Session:
      type: object
      additionalProperties: false
      required: [id, token, user]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        token: { type: string }
        user: { $ref: '#/components/schemas/User' }
    Gone:
      description: What a repeated write gets in place of a record that has since been deleted.
      type: object
      additionalProperties: false
      required: [id, gone]
      properties: { id: { $ref: '#/components/schemas/Id' }, gone: { const: true } }
    Notification:
      type: object
      additionalProperties: false
      required: [id, kind, title, body, readAt, createdAt, data]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        kind:
          enum:
            [
              ride_request,
              ride_update,
              ride_message,
              ride_check,
              report_closed,
              document_reminder,
              document_expired,
              identity_decision,
              document_decision,
              review_warning,
              account,
              offer,
              fleet,
              fleet_cover,
              fleet_invite,
              safety_report,
              work_waiting,
            ]
        title: { type: string }
        body: { type: string }
        readAt: { type: [string, 'null'], format: date-time }
        createdAt: { $ref: '#/components/schemas/Instant' }
        data:
          type: object
          additionalProperties: false
          properties:
            rideId: { $ref: '#/components/schemas/Id' }
            documentId: { $ref: '#/components/schemas/Id' }
            reviewId: { $ref: '#/components/schemas/Id' }
            fleetId: { $ref: '#/components/schemas/Id' }
            memberId: { $ref: '#/components/schemas/Id' }
            inviteCode: { type: string }
            tab: { enum: [Queue, Reports, Deletions] }
            rosterId: { description: 'The fleet, for its operator.', type: string, format: uuid }
            reportId: { $ref: '#/components/schemas/Id' }
    Count:
      type: object
      additionalProperties: false
      required: [count]
      properties: { count: { type: integer } }
    Submitted:
      type: object
      additionalProperties: false
      required: [id, status]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        status: { $ref: '#/components/schemas/VerificationStatus' }
    Submission:
      type: object
      additionalProperties: false
      required:
        [
          id,
          status,
          legalName,
          dateOfBirth,
          countryCode,
          idImageKey,
          selfieKey,
          createdAt,
          approvedAt,
          revokedAt,
        ]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        status: { $ref: '#/components/schemas/VerificationStatus' }
        legalName: { type: [string, 'null'] }
        dateOfBirth: { type: [string, 'null'], format: date }
        countryCode: { type: [string, 'null'] }
        idImageKey: { type: [string, 'null'], format: uuid }
        selfieKey: { type: [string, 'null'], format: uuid }
        approvedAt: { type: [string, 'null'], format: date-time }
        revokedAt: { type: [string, 'null'], format: date-time }
        reason:
          description: In /me/verification, the reason for its decision or revocation.
          type: [string, 'null']
        createdAt: { $ref: '#/components/schemas/Instant' }
    VerificationEvent:
      type: object
      additionalProperties: false
      required: [id, userId, kind, status, reason, actorId, partnerRef, createdAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        userId: { $ref: '#/components/schemas/Id' }
        kind: { enum: [submitted, partner_result, decision, revocation] }
        status: { $ref: '#/components/schemas/VerificationStatus' }
        reason: { type: [string, 'null'] }
        actorId: { type: [string, 'null'], format: uuid }
        partnerRef: { type: [string, 'null'] }
        createdAt: { $ref: '#/components/schemas/Instant' }
    Verification:
      type: object
      additionalProperties: false
      required: [status, reason, submission, events]
      properties:
        status: { $ref: '#/components/schemas/VerificationStatus' }
        reason: { type: [string, 'null'] }
        submission: { oneOf: [{ $ref: '#/components/schemas/Submission' }, { type: 'null' }] }
        events: { type: array, items: { $ref: '#/components/schemas/VerificationEvent' } }
    DocumentDates:
      type: object
      required: [id, type, status, issueDate, expiryDate, daysLeft]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        type: { $ref: '#/components/schemas/DocumentType' }
        status: { $ref: '#/components/schemas/DocumentStatus' }
        issueDate: { type: string, format: date }
        expiryDate: { type: [string, 'null'], format: date }
        daysLeft:
          description: "In the owner's zone: 0 on the last day, then negative."
          type: [integer, 'null']
        ownerId: { $ref: '#/components/schemas/Id' }
        vehicleId: { type: [string, 'null'], format: uuid }
        startsAt: { $ref: '#/components/schemas/Instant' }
        endsAt: { type: [string, 'null'], format: date-time }
        approvedAt: { type: [string, 'null'], format: date-time }
        revokedAt: { type: [string, 'null'], format: date-time }
        refusedAt:
          description: When it was rejected or revoked.
          type: [string, 'null']
          format: date-time
        fleetId:
          description: The fleet whose every car this policy covers.
          type: [string, 'null']
          format: uuid
        hasPhotos: { type: boolean }
    DocumentFields:
      $ref: '#/components/schemas/DocumentDates'
      required:
        [
          ownerId,
          vehicleId,
          issuer,
          numberMasked,
          fileKeys,
          replacedById,
          startsAt,
          endsAt,
          createdAt,
        ]
      properties:
        vehicle: { $ref: '#/components/schemas/NamedVehicle' }
        issuer: { type: [string, 'null'] }
        numberMasked: { type: [string, 'null'] }
        fleetName: { description: Null while the fleet has no cars., type: [string, 'null'] }
        readFromPhoto: { type: array, items: { type: string } }
        refusalReason: { description: Why it was rejected or revoked., type: [string, 'null'] }
        fileKeys: { type: array, items: { $ref: '#/components/schemas/Id' } }
        replacedById: { type: [string, 'null'], format: uuid }
        createdAt: { $ref: '#/components/schemas/Instant' }
    StoredDocument:
      $ref: '#/components/schemas/DocumentFields'
      unevaluatedProperties: false
    Document:
      $ref: '#/components/schemas/DocumentFields'
      unevaluatedProperties: false
      required: [renewed]
      properties:
        renewed: { description: An approved renewal takes over with no gap., type: boolean }
    DocumentDetail:
      $ref: '#/components/schemas/DocumentFields'
      unevaluatedProperties: false
      required: [renewed, events, endsCover]
      properties:
        renewed: { type: boolean }
        events: { type: array, items: { $ref: '#/components/schemas/DocumentEvent' } }
        endsCover:
          description: Archiving it would leave the driver without cover.
          type: boolean
    DocumentEvent:
      type: object
      additionalProperties: false
      required: [id, documentId, fromStatus, toStatus, reason, actorId, createdAt, revoked]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        documentId: { $ref: '#/components/schemas/Id' }
        fromStatus:
          oneOf: [{ $ref: '#/components/schemas/DocumentStatus' }, { type: 'null' }]
        toStatus: { $ref: '#/components/schemas/DocumentStatus' }
        revoked: { description: Staff revoked the approval., type: boolean }
        reason: { type: [string, 'null'] }
        actorId: { type: [string, 'null'], format: uuid }
        createdAt: { $ref: '#/components/schemas/Instant' }
    Cover:
      type: object
      additionalProperties: false
      required: [covered, missing, coveredUntil, endsAt, daysLeft, limitedBy, vehicleId, documents]
      properties:
        covered: { type: boolean }
        missing: { type: array, items: { $ref: '#/components/schemas/DocumentType' } }
        vehicleId:
          { description: The vehicle that was judged., type: [string, 'null'], format: uuid }
        documents:
          description: The papers that count now.
          type: array
          items:
            type: object
            additionalProperties: false
            required: [id, type]
            properties:
              id: { $ref: '#/components/schemas/Id' }
              type: { $ref: '#/components/schemas/DocumentType' }
        coveredUntil: { type: [string, 'null'], format: date }
        endsAt: { type: [string, 'null'], format: date-time }
        daysLeft: { type: [integer, 'null'] }
        limitedBy:
          type: [object, 'null']
          additionalProperties: false
          required: [id, type]
          properties:
            id: { $ref: '#/components/schemas/Id' }
            type: { $ref: '#/components/schemas/DocumentType' }
    Check:
      type: object
      additionalProperties: false
      required: [name, result]
      properties:
        name: { type: string }
        result: { enum: [matches, differs, unreadable] }
        typed: { description: What was looked for. Not in lists., type: string }
        read: { description: What was read in its place. Not in lists., type: string }
        printed:
          description: For a paper that ends before its last day is out. Not in lists.
          type: object
          additionalProperties: false
          properties: { date: { type: string, format: date }, time: { type: string } }
    Duplicate:
      type: object
      additionalProperties: false
      required: [subject, reviewId, owner]
      properties:
        subject:
          description: >-
            What is shared. `identity` is the legal name with the birth date, and `id_number` the
            issuing state and number in an ID's machine-readable zone.
          enum: [identity, id_number, number, photo]
        reviewId: { $ref: '#/components/schemas/Id' }
        owner:
          type: object
          additionalProperties: false
          required: [id, displayName, status]
          properties:
            id: { $ref: '#/components/schemas/Id' }
            displayName: { type: [string, 'null'] }
            verifiedName: { $ref: '#/components/schemas/VerifiedName' }
            status: { enum: [active, suspended, deletion_requested] }
    ReviewRevocation:
      type: [object, 'null']
      additionalProperties: false
      required: [reason, createdAt]
      properties:
        reason: { type: string }
        createdAt: { $ref: '#/components/schemas/Instant' }
    ReviewFields:
      type: object
      required: [id, kind, checks, createdAt, own, checksState, duplicates]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        kind: { enum: [identity, document] }
        checks: { type: array, items: { $ref: '#/components/schemas/Check' } }
        createdAt: { $ref: '#/components/schemas/Instant' }
        own: { description: 'The caller owns it, so cannot decide it.', type: boolean }
        openedBy:
          description: A colleague who has had it open in the last few minutes.
          type: [string, 'null']
        checksState:
          description: '`failed`: the checks could not run. `skipped`: the photos were never read.'
          enum: [waiting, done, failed, skipped]
        duplicates: { type: array, items: { $ref: '#/components/schemas/Duplicate' } }
    Review:
      $ref: '#/components/schemas/ReviewFields'
      unevaluatedProperties: false
      required: [documentType, owner]
      properties:
        documentType:
          oneOf: [{ $ref: '#/components/schemas/DocumentType' }, { type: 'null' }]
        oldPaperExpiry:
          description: For a renewal whose old paper ends within three days, that paper's expiry date.
          type: [string, 'null']
        owner:
          type: object
          additionalProperties: false
          required: [id, displayName]
          properties:
            id: { $ref: '#/components/schemas/Id' }
            displayName: { type: [string, 'null'] }
            verifiedName: { $ref: '#/components/schemas/VerifiedName' }
    ReviewDetail:
      $ref: '#/components/schemas/ReviewFields'
      unevaluatedProperties: false
      required: [open, status, fileKeys, owner, events, revocable, revocation]
      properties:
        open: { type: boolean }
        revocable: { type: boolean }
        stillCounts:
          description: False once an approval has been replaced, revoked, archived or has expired.
          type: boolean
        revocation: { $ref: '#/components/schemas/ReviewRevocation' }
        anyCar: { description: A policy that would cover its holder in any car., type: boolean }
        fleet:
          description: The fleet whose every car this policy would cover.
          type: [object, 'null']
          properties: { id: { $ref: '#/components/schemas/Id' }, name: { type: string } }
        publicName:
          description: The name that passengers see once this identity is approved.
          type: [string, 'null']
        earlier:
          description: The identity that was last approved before this submission.
          type: [object, 'null']
          additionalProperties: false
          required: [submission, revocation]
          properties:
            submission: { $ref: '#/components/schemas/Submission' }
            revocation: { $ref: '#/components/schemas/ReviewRevocation' }
        status: { type: string }
        fileKeys: { type: array, items: { $ref: '#/components/schemas/Id' } }
        submission: { $ref: '#/components/schemas/Submission' }
        document: { $ref: '#/components/schemas/StoredDocument' }
        vehicle: { oneOf: [{ $ref: '#/components/schemas/Vehicle' }, { type: 'null' }] }
        owner:
          type: object
          additionalProperties: false
          required: [id, displayName, legalName, verificationStatus]
          properties:
            id: { $ref: '#/components/schemas/Id' }
            displayName: { type: [string, 'null'] }
            verifiedName: { $ref: '#/components/schemas/VerifiedName' }
            legalName: { type: [string, 'null'] }
            verificationStatus: { $ref: '#/components/schemas/VerificationStatus' }
        events:
          type: array
          items:
            oneOf:
              - { $ref: '#/components/schemas/VerificationEvent' }
              - { $ref: '#/components/schemas/DocumentEvent' }
    Decision:
      type: object
      additionalProperties: false
      required: [id, status, nextId]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        status: { enum: [approved, valid, rejected, expired, archived] }
        nextId:
          description: The oldest item that the caller may decide and that no colleague has open.
          type: [string, 'null']
          format: uuid
    VehicleFields:
      type: object
      required: [make, model, colour, seats]
      properties:
        make: { type: string }
        model: { type: string }
        colour: { type: string }
        seats: { type: integer }
    VehicleLook: { $ref: '#/components/schemas/VehicleFields', unevaluatedProperties: false }
    NamedVehicle:
      oneOf:
        - { type: 'null' }
        - $ref: '#/components/schemas/VehicleFields'
          unevaluatedProperties: false
          required: [id, plate, removed]
          properties:
            id: { $ref: '#/components/schemas/Id' }
            plate: { type: [string, 'null'] }
            removed: { type: boolean }
    FleetBar:
      description: A fleet's suspension or removal, which bars the caller from its plates.
      type: [object, 'null']
      additionalProperties: false
      required: [fleetName, status, reason]
      properties:
        fleetName: { type: string }
        status: { enum: [suspended, removed, left] }
        reason: { type: [string, 'null'] }
    PlateHolder:
      description: Who is online or on a ride in it. Only for an admin or the fleet's operator.
      type: [object, 'null']
      additionalProperties: false
      required: [driverId, name, onRide]
      properties:
        driverId: { $ref: '#/components/schemas/Id' }
        name: { type: [string, 'null'] }
        onRide: { type: boolean }
    PastDecision:
      type: object
      additionalProperties: false
      required: [id, entryId, kind, documentType, action, status, reason, owner, createdAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        entryId: { $ref: '#/components/schemas/Id' }
        kind: { enum: [identity, document] }
        documentType:
          oneOf: [{ $ref: '#/components/schemas/DocumentType' }, { type: 'null' }]
        action: { enum: [decision, revoke] }
        status: { type: string }
        reason: { type: string }
        owner:
          type: object
          additionalProperties: false
          required: [id, displayName]
          properties:
            id: { $ref: '#/components/schemas/Id' }
            displayName: { type: [string, 'null'] }
            verifiedName: { $ref: '#/components/schemas/VerifiedName' }
        createdAt: { $ref: '#/components/schemas/Instant' }
    Vehicle: { $ref: '#/components/schemas/VehicleRecord', unevaluatedProperties: false }
    UsableVehicle:
      $ref: '#/components/schemas/VehicleRecord'
      unevaluatedProperties: false
      properties:
        documents:
          description: The owner's unarchived papers that name it.
          type: array
          items: { $ref: '#/components/schemas/DocumentDates', unevaluatedProperties: false }
        barredBy: { $ref: '#/components/schemas/FleetBar' }
        holder: { $ref: '#/components/schemas/PlateHolder' }
    PlateRecord:
      $ref: '#/components/schemas/VehicleRecord'
      unevaluatedProperties: false
      required: [ownerName, holder]
      properties:
        ownerName: { type: [string, 'null'] }
        holder: { $ref: '#/components/schemas/PlateHolder' }
    VehicleRecord:
      $ref: '#/components/schemas/VehicleFields'
      required: [id, ownerId, plate, fleetId, fleetName, removed]
      properties:
        removed: { type: boolean }
        id: { $ref: '#/components/schemas/Id' }
        ownerId: { $ref: '#/components/schemas/Id' }
        plate: { type: [string, 'null'] }
        fleetId: { type: [string, 'null'], format: uuid }
        fleetName: { type: [string, 'null'] }
    OwnOffer:
      type: object
      additionalProperties: false
      required:
        [
          id,
          driverId,
          online,
          vehicleId,
          baseFare,
          farePerKm,
          currency,
          location,
          updatedAt,
          cover,
          eligible,
          silent,
          checklist,
          barredBy,
        ]
      properties:
        id: { type: [string, 'null'], format: uuid }
        driverId: { $ref: '#/components/schemas/Id' }
        online: { type: boolean }
        vehicleId: { type: [string, 'null'], format: uuid }
        baseFare: { oneOf: [{ $ref: '#/components/schemas/Money' }, { type: 'null' }] }
        farePerKm: { type: [string, 'null'] }
        currency: { $ref: '#/components/schemas/Currency' }
        location: { oneOf: [{ $ref: '#/components/schemas/Point' }, { type: 'null' }] }
        updatedAt: { type: [string, 'null'], format: date-time }
        cover: { $ref: '#/components/schemas/Cover' }
        eligible: { type: boolean }
        barredBy: { $ref: '#/components/schemas/FleetBar' }
        silent:
          description: Online, but hidden for want of a recent position.
          type: boolean
        checklist:
          type: array
          items:
            type: object
            additionalProperties: false
            required: [item, met, message]
            properties:
              item: { $ref: '#/components/schemas/ChecklistItem' }
              met: { type: boolean }
              message: { type: string }
    Tracking:
      type: object
      additionalProperties: false
      required: [tracking, onRide]
      properties:
        onRide: { description: 'A passenger is watching, so report every fix.', type: boolean }
        tracking:
          description: 'False when offline with no ride: stop reporting.'
          type: boolean
    DriverFields:
      type: object
      required:
        [id, displayName, verified, covered, trustScore, ratingAverage, ratingCount, ridesCompleted]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        displayName: { type: [string, 'null'] }
        verified: { type: boolean }
        covered: { type: boolean }
        trustScore: { type: integer, minimum: 0, maximum: 100 }
        ridesCompleted: { type: integer }
        gone: { description: On a ride. The profile can no longer be opened., type: boolean }
        ratingAverage: { type: [number, 'null'] }
        ratingCount: { type: integer }
    Driver: { $ref: '#/components/schemas/DriverFields', unevaluatedProperties: false }
    DriverProfile:
      $ref: '#/components/schemas/DriverFields'
      unevaluatedProperties: false
      required: [vehicle, ridesCompleted, ridesTogether, trusted, blocked, memberSince, checks]
      properties:
        vehicle: { oneOf: [{ $ref: '#/components/schemas/VehicleLook' }, { type: 'null' }] }
        ridesCompleted: { type: integer }
        ridesTogether: { type: integer }
        trusted: { type: boolean }
        blocked: { type: boolean }
        memberSince: { $ref: '#/components/schemas/Instant' }
        checks: { $ref: '#/components/schemas/Claim' }
    Claim:
      description: Whether the identity and each required type hold now, for that vehicle.
      type: object
      required: [identity, licence, insurance]
      propertyNames: { $ref: '#/components/schemas/ChecklistItem' }
      additionalProperties: { type: boolean }
    ApproachFields:
      type: object
      required: [id, pickupKm, etaMinutes, location]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        pickupKm: { type: number }
        etaMinutes: { type: integer }
        location: { description: Rounded to about 100 m., $ref: '#/components/schemas/Point' }
    Approach: { $ref: '#/components/schemas/ApproachFields', unevaluatedProperties: false }
    Offer:
      $ref: '#/components/schemas/ApproachFields'
      unevaluatedProperties: false
      required: [driver, trusted, vehicle, fareEstimate, currency, checks]
      properties:
        driver: { $ref: '#/components/schemas/Driver' }
        trusted: { type: boolean }
        vehicle: { $ref: '#/components/schemas/VehicleLook' }
        checks: { $ref: '#/components/schemas/Claim' }
        fareEstimate: { $ref: '#/components/schemas/Money' }
        currency: { $ref: '#/components/schemas/Currency' }
    MarkFields:
      type: object
      required: [driverId, driver, ridesTogether, createdAt]
      properties:
        driverId: { $ref: '#/components/schemas/Id' }
        driver: { $ref: '#/components/schemas/Driver' }
        ridesTogether: { type: integer }
        createdAt: { $ref: '#/components/schemas/Instant' }
    BlockedDriver: { $ref: '#/components/schemas/MarkFields', unevaluatedProperties: false }
    TrustedDriver:
      $ref: '#/components/schemas/MarkFields'
      unevaluatedProperties: false
      required: [offer]
      properties:
        offer: { oneOf: [{ $ref: '#/components/schemas/Approach' }, { type: 'null' }] }
    TrustScore:
      type: object
      additionalProperties: false
      required: [driverId, baseline, score, computedAt, factors, tallies]
      properties:
        tallies:
          description: The counts that the factors are worked out from.
          type: object
          additionalProperties: false
          properties:
            ridesAccepted: { type: integer }
            ridesCompleted: { type: integer }
            cancellations: { type: integer }
            ratingCount: { type: integer }
            ratingSum: { type: integer }
            lapsedTypeCount: { type: integer }
        driverId: { $ref: '#/components/schemas/Id' }
        baseline: { type: integer }
        score: { type: integer, minimum: 0, maximum: 100 }
        computedAt: { $ref: '#/components/schemas/Instant' }
        factors:
          type: array
          items:
            type: object
            additionalProperties: false
            required: [name, value, weight, contribution]
            properties:
              name: { enum: [rides, rating, documents, cancellations] }
              value: { type: number }
              weight: { type: number }
              contribution: { type: number }
    Totals:
      type: object
      additionalProperties: false
      required: [rides, earnings]
      properties:
        rides: { type: integer }
        earnings:
          type: array
          items:
            type: object
            additionalProperties: false
            required: [currency, amount]
            properties:
              currency: { $ref: '#/components/schemas/Currency' }
              amount: { $ref: '#/components/schemas/Money' }
    DriverSummary:
      type: object
      additionalProperties: false
      required:
        [
          today,
          week,
          ridesCompleted,
          ratingCount,
          ratingAverage,
          trustScore,
          trustedByCount,
          tagTotals,
        ]
      properties:
        today: { $ref: '#/components/schemas/Totals' }
        week: { $ref: '#/components/schemas/Totals' }
        ridesCompleted: { type: integer }
        ratingCount: { type: integer }
        ratingAverage: { type: [number, 'null'] }
        trustScore: { type: integer }
        trustedByCount: { type: integer }
        tagTotals:
          type: object
          propertyNames: { $ref: '#/components/schemas/RatingTag' }
          additionalProperties: { type: integer }
    RideFields:
      type: object
      required:
        [
          id,
          status,
          passengerId,
          driverId,
          driver,
          trusted,
          pickup,
          dropoff,
          distanceKm,
          fareEstimate,
          currency,
          note,
          endNote,
          pinRequired,
          arrivedAt,
          createdAt,
          updatedAt,
          passenger,
          vehicle,
          pickupKm,
          deadlineAt,
          driverPosition,
          events,
          checks,
          blocked,
          emergencyNumber,
          messagesOpen,
          messagesReopenedUntil,
        ]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        status: { $ref: '#/components/schemas/RideStatus' }
        passengerId: { $ref: '#/components/schemas/Id' }
        driverId: { $ref: '#/components/schemas/Id' }
        driver: { $ref: '#/components/schemas/Driver' }
        trusted: { type: boolean }
        pickup: { $ref: '#/components/schemas/RidePlace' }
        dropoff: { $ref: '#/components/schemas/RidePlace' }
        distanceKm: { type: number }
        fareEstimate: { $ref: '#/components/schemas/Money' }
        currency: { $ref: '#/components/schemas/Currency' }
        note: { type: [string, 'null'] }
        endNote: { type: [string, 'null'] }
        pinRequired: { type: boolean }
        arrivalDoubted:
          description: The driver has said that they arrived, and no position has shown it.
          type: boolean
        pinAdded:
          description: The PIN came from that doubt, and lapses with it.
          type: boolean
        hasClosingAccount: { description: Either person has asked for deletion., type: boolean }
        checks:
          description: Null once the ride has ended.
          oneOf: [{ $ref: '#/components/schemas/Claim' }, { type: 'null' }]
        blocked: { description: The caller blocks the other person., type: boolean }
        emergencyNumber: { description: Where the pickup is., type: string }
        messagesOpen: { type: boolean }
        messagesReopenedUntil: { type: [string, 'null'], format: date-time }
        arrivedAt: { type: [string, 'null'], format: date-time }
        createdAt: { $ref: '#/components/schemas/Instant' }
        updatedAt: { $ref: '#/components/schemas/Instant' }
        passenger:
          type: object
          additionalProperties: false
          required: [id, displayName]
          properties:
            id: { $ref: '#/components/schemas/Id' }
            displayName: { type: string }
            gone: { type: boolean }
        vehicle:
          $ref: '#/components/schemas/VehicleFields'
          unevaluatedProperties: false
          required: [plate]
          properties:
            plate:
              description: Null to the passenger until acceptance.
              type: [string, 'null']
        pickupKm: { description: Only while requested., type: [number, 'null'] }
        deadlineAt:
          description: When the server ends this status.
          type: [string, 'null']
          format: date-time
        driverPosition:
          description: Only from acceptance to the end.
          type: [object, 'null']
          additionalProperties: false
          required: [lat, lng, at]
          properties:
            lat: { type: number }
            lng: { type: number }
            at: { $ref: '#/components/schemas/Instant' }
        events:
          type: array
          items:
            type: object
            additionalProperties: false
            required: [step, status, actor, reason, createdAt]
            properties:
              step: { enum: [request, accept, decline, arrive, start, complete, cancel] }
              status: { $ref: '#/components/schemas/RideStatus' }
              actor: { enum: [passenger, driver, server] }
              reason: { type: [string, 'null'] }
              createdAt: { $ref: '#/components/schemas/Instant' }
    Ride:
      oneOf:
        - $ref: '#/components/schemas/RideFields'
          unevaluatedProperties: false
          required: [role]
          properties: { role: { enum: [driver] } }
        - $ref: '#/components/schemas/RideFields'
          unevaluatedProperties: false
          required: [role, pin, rating, ratingTags, blocked]
          properties:
            role: { enum: [passenger] }
            pin: { type: [string, 'null'] }
            rating: { type: [integer, 'null'], minimum: 1, maximum: 5 }
            ratingTags: { type: array, items: { $ref: '#/components/schemas/RatingTag' } }
            hasPortrait: { type: boolean }
            hasFollowLink: { type: boolean }
            safetyCheckAt:
              description: When the passenger was asked whether they are all right.
              type: [string, 'null']
              format: date-time
            ratingComment: { type: [string, 'null'] }
    RidePosition:
      type: object
      additionalProperties: false
      required: [rideId, lat, lng, at]
      properties:
        rideId: { $ref: '#/components/schemas/Id' }
        lat: { type: number }
        lng: { type: number }
        at: { $ref: '#/components/schemas/Instant' }
    Message:
      type: object
      additionalProperties: false
      required: [id, rideId, senderId, text, createdAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        rideId: { $ref: '#/components/schemas/Id' }
        senderId: { $ref: '#/components/schemas/Id' }
        text: { type: string }
        createdAt: { $ref: '#/components/schemas/Instant' }
    Comment:
      type: object
      additionalProperties: false
      required: [id, rating, tags, comment, completedAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        rating: { type: integer, minimum: 1, maximum: 5 }
        tags: { type: array, items: { $ref: '#/components/schemas/RatingTag' } }
        comment: { type: string }
        completedAt: { $ref: '#/components/schemas/Instant' }
    Fleet:
      type: object
      additionalProperties: false
      required: [id, operatorId, name, createdAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        operatorId: { $ref: '#/components/schemas/Id' }
        name: { type: string }
        createdAt: { $ref: '#/components/schemas/Instant' }
    OfferChange:
      type: object
      additionalProperties: false
      required: [online]
      properties: { online: { type: boolean } }
    ScoreChange:
      type: object
      additionalProperties: false
      required: [driverId]
      properties: { driverId: { $ref: '#/components/schemas/Id' } }
    IdOrShortId:
      type: string
      description: An id, or its first 8 characters.
      pattern: ^[0-9a-f]{8}[0-9a-f-]*$
    BlockedPassenger:
      type: object
      additionalProperties: false
      required: [passengerId, passenger, createdAt]
      properties:
        passengerId: { $ref: '#/components/schemas/Id' }
        passenger: { $ref: '#/components/schemas/Participant' }
        createdAt: { $ref: '#/components/schemas/Instant' }
    ParticipantFields:
      type: object
      required: [id, displayName]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        displayName: { type: string }
        verifiedName: { $ref: '#/components/schemas/VerifiedName' }
    Participant: { $ref: '#/components/schemas/ParticipantFields', unevaluatedProperties: false }
    ReportKind: { enum: [safety, lost_item, fare, other] }
    Waiting:
      type: object
      additionalProperties: false
      required: [reviews, reports, deletions, safetyReportIds]
      properties:
        reviews: { type: integer }
        reports: { type: integer }
        deletions: { type: integer }
        safetyReportIds:
          description: The open safety reports, oldest first, and at most 100.
          type: array
          items: { $ref: '#/components/schemas/Id' }
    ReportFields:
      type: object
      required: [id, rideId, kind, text, status, reason, createdAt, closedAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        rideId: { $ref: '#/components/schemas/Id' }
        kind: { $ref: '#/components/schemas/ReportKind' }
        text: { description: Null once either participant is erased., type: [string, 'null'] }
        status: { enum: [open, closed] }
        receipt:
          description: For a safety report, what the reporter is told about who has been alerted.
          type: [string, 'null']
        reason: { description: What staff answered., type: [string, 'null'] }
        createdAt: { $ref: '#/components/schemas/Instant' }
        closedAt: { type: [string, 'null'], format: date-time }
    Report: { $ref: '#/components/schemas/ReportFields', unevaluatedProperties: false }
    StaffReportFields:
      $ref: '#/components/schemas/ReportFields'
      required: [reporter]
      properties:
        reporter:
          $ref: '#/components/schemas/ParticipantFields'
          unevaluatedProperties: false
          required: [role]
          properties: { role: { enum: [passenger, driver] } }
    OpenReport: { $ref: '#/components/schemas/StaffReportFields', unevaluatedProperties: false }
    TripFields:
      type: object
      required: [id, status, pickup, dropoff, fareEstimate, currency, createdAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        status: { $ref: '#/components/schemas/RideStatus' }
        pickup: { $ref: '#/components/schemas/RidePlace' }
        dropoff: { $ref: '#/components/schemas/RidePlace' }
        fareEstimate: { $ref: '#/components/schemas/Money' }
        currency: { $ref: '#/components/schemas/Currency' }
        createdAt: { $ref: '#/components/schemas/Instant' }
    UserRide:
      $ref: '#/components/schemas/TripFields'
      unevaluatedProperties: false
      required: [role, plate]
      properties:
        role: { enum: [passenger, driver] }
        plate: { type: [string, 'null'] }
    ReportDetail:
      $ref: '#/components/schemas/StaffReportFields'
      unevaluatedProperties: false
      required: [ride, messages]
      properties:
        ride:
          $ref: '#/components/schemas/TripFields'
          unevaluatedProperties: false
          required: [distanceKm, note, endNote, vehicle, events, passenger, driver]
          properties:
            distanceKm: { type: number }
            note: { type: [string, 'null'] }
            endNote: { type: [string, 'null'] }
            driverPosition: { $ref: '#/components/schemas/RideFields/properties/driverPosition' }
            vehicle: { $ref: '#/components/schemas/RideFields/properties/vehicle' }
            events: { $ref: '#/components/schemas/RideFields/properties/events' }
            passenger: { $ref: '#/components/schemas/Participant' }
            driver: { $ref: '#/components/schemas/Participant' }
        messages:
          type: array
          items:
            type: object
            additionalProperties: false
            required: [id, rideId, senderId, text, createdAt, withheld]
            properties:
              id: { $ref: '#/components/schemas/Id' }
              rideId: { $ref: '#/components/schemas/Id' }
              senderId: { $ref: '#/components/schemas/Id' }
              text: { type: string }
              createdAt: { $ref: '#/components/schemas/Instant' }
              withheld:
                { description: 'The sender is blocked, so it was not delivered.', type: boolean }
    InvitePreview:
      type: object
      additionalProperties: false
      required: [fleetId, fleetName, expiresAt]
      properties:
        fleetId: { $ref: '#/components/schemas/Id' }
        fleetName: { type: string }
        expiresAt: { $ref: '#/components/schemas/Instant' }
    FleetCar:
      type: [object, 'null']
      additionalProperties: false
      required: [id, make, model, plate]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        make: { type: string }
        model: { type: string }
        plate: { type: [string, 'null'] }
    MembershipFields:
      type: object
      required:
        [
          id,
          fleetId,
          driverId,
          status,
          compliance,
          suspensionReason,
          invitedAt,
          joinedAt,
          complianceCause,
        ]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        fleetId: { $ref: '#/components/schemas/Id' }
        driverId: { type: [string, 'null'], format: uuid }
        status: { enum: [invited, revoked, active, suspended, left, removed] }
        compliance: { oneOf: [{ $ref: '#/components/schemas/Compliance' }, { type: 'null' }] }
        suspensionReason: { type: [string, 'null'] }
        invitedAt: { $ref: '#/components/schemas/Instant' }
        joinedAt: { type: [string, 'null'], format: date-time }
        complianceCause:
          type: [object, 'null']
          additionalProperties: false
          required: [problem]
          properties:
            problem:
              enum:
                [
                  missing,
                  pending,
                  needs_photos,
                  not_started,
                  rejected,
                  revoked,
                  expired,
                  expiring,
                  identity_unverified,
                  identity_revoked,
                  suspended_by_fleet,
                  suspended_by_admin,
                ]
            type: { $ref: '#/components/schemas/DocumentType' }
            expiryDate: { type: string, format: date }
            ofFleet: { description: "The paper is the fleet's, not the member's.", const: true }
        nextExpiry:
          type: [object, 'null']
          additionalProperties: false
          required: [type, expiryDate]
          properties:
            type: { $ref: '#/components/schemas/DocumentType' }
            expiryDate: { type: string, format: date }
            ofFleet: { const: true }
    Membership:
      $ref: '#/components/schemas/MembershipFields'
      unevaluatedProperties: false
      required: [fleetName]
      properties: { fleetName: { type: string } }
    MemberFields:
      $ref: '#/components/schemas/MembershipFields'
      required: [contact, displayName, inviteCode, expiresAt]
      properties:
        contact:
          { description: Null once the member has left or been removed., type: [string, 'null'] }
        displayName: { type: [string, 'null'] }
        inviteCode: { type: [string, 'null'] }
        legalName: { description: Null unless the identity is approved., type: [string, 'null'] }
        expiresAt: { type: [string, 'null'], format: date-time }
    Member: { $ref: '#/components/schemas/MemberFields', unevaluatedProperties: false }
    Invite:
      $ref: '#/components/schemas/MemberFields'
      unevaluatedProperties: false
      required: [sent]
      properties:
        sent:
          description: 'False when the code could not be sent: share it another way.'
          type: boolean
        notSentReason: { description: Fit to show., type: [string, 'null'] }
    RosterRow:
      $ref: '#/components/schemas/MemberFields'
      unevaluatedProperties: false
      required: [documents, legalName, onlineIn, rideStatus, nextExpiry]
      properties:
        rideStatus:
          description: Of a ride that they have accepted in one of this fleet's vehicles.
          enum: [accepted, arrived, in_progress, null]
        documents:
          type: array
          items:
            $ref: '#/components/schemas/DocumentDates'
            unevaluatedProperties: false
            properties:
              hasPhotos: { type: boolean }
              plate: { description: Only of this fleet's vehicles., type: [string, 'null'] }
        onlineIn: { $ref: '#/components/schemas/FleetCar' }
    FleetCompliance:
      type: object
      additionalProperties: false
      required: [counts, uncoveredVehicles, expiring]
      properties:
        uncoveredVehicles:
          description: The fleet's vehicles that lack a required paper of the fleet's own.
          type: array
          items:
            type: object
            additionalProperties: false
            required: [id, make, model, plate, causes]
            properties:
              id: { $ref: '#/components/schemas/Id' }
              make: { type: string }
              model: { type: string }
              plate: { type: string }
              causes:
                type: array
                items: { $ref: '#/components/schemas/MembershipFields/properties/complianceCause' }
        counts:
          type: object
          additionalProperties: false
          required: [compliant, expiring, non_compliant, suspended]
          properties:
            compliant: { type: integer }
            expiring: { type: integer }
            non_compliant: { type: integer }
            suspended: { type: integer }
        expiring:
          type: array
          items:
            $ref: '#/components/schemas/DocumentDates'
            unevaluatedProperties: false
            required: [driverId, displayName]
            properties:
              driverId:
                { description: Null for the fleet's own., type: [string, 'null'], format: uuid }
              legalName: { type: [string, 'null'] }
              vehicle: { $ref: '#/components/schemas/FleetCar' }
              displayName: { type: [string, 'null'] }
    AuditState:
      description: States, ids and field names, never personal values.
      type: [object, 'null']
      additionalProperties: false
      properties:
        status: { type: string }
        staffRole: { $ref: '#/components/schemas/StaffRole' }
        changed: { type: array, items: { type: string } }
        fleetId: { $ref: '#/components/schemas/Id' }
        replacedById: { $ref: '#/components/schemas/Id' }
        erased: { type: boolean }
        online: { type: boolean }
        vehicleId: { $ref: '#/components/schemas/Id' }
        from: { type: string, format: date }
        to: { type: string, format: date }
        inviteId: { $ref: '#/components/schemas/Id' }
    AuditFields:
      type: object
      required: [action, targetType, targetId, reason, before, after, createdAt]
      properties:
        action: { $ref: '#/components/schemas/AuditAction' }
        targetType:
          enum: [user, verification, document, file, fleet_invite, fleet_member, report]
        targetId: { $ref: '#/components/schemas/Id' }
        reason: { type: [string, 'null'] }
        before: { $ref: '#/components/schemas/AuditState' }
        after: { $ref: '#/components/schemas/AuditState' }
        createdAt: { $ref: '#/components/schemas/Instant' }
    AuditEntry:
      $ref: '#/components/schemas/AuditFields'
      unevaluatedProperties: false
      required: [id, actorId, actorName, subjectId, subjectName, fleetId, fleetName]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        actorId: { $ref: '#/components/schemas/Id' }
        actorName: { type: [string, 'null'] }
        subjectId: { type: [string, 'null'], format: uuid }
        subjectName: { type: [string, 'null'] }
        fleetId: { type: [string, 'null'], format: uuid }
        fleetName: { type: [string, 'null'] }
    Export:
      type: object
      additionalProperties: false
      required:
        [
          exportedAt,
          user,
          verifications,
          verificationEvents,
          documents,
          documentEvents,
          vehicles,
          offer,
          trustScore,
          rides,
          messages,
          savedPlaces,
          fleets,
          memberships,
          notifications,
          driverMarks,
          devices,
          auditEntries,
          summary,
          portrait,
          reports,
          blockedPassengers,
          invitesSent,
          invitesReceived,
          reminders,
          checks,
          sessions,
        ]
      properties:
        exportedAt: { $ref: '#/components/schemas/Instant' }
        user: { $ref: '#/components/schemas/User' }
        verifications: { type: array, items: { $ref: '#/components/schemas/Submission' } }
        verificationEvents:
          type: array
          items: { $ref: '#/components/schemas/VerificationEvent' }
        documents: { type: array, items: { $ref: '#/components/schemas/StoredDocument' } }
        documentEvents: { type: array, items: { $ref: '#/components/schemas/DocumentEvent' } }
        vehicles: { type: array, items: { $ref: '#/components/schemas/Vehicle' } }
        offer: { $ref: '#/components/schemas/OwnOffer' }
        trustScore: { $ref: '#/components/schemas/TrustScore' }
        rides: { type: array, items: { $ref: '#/components/schemas/Ride' } }
        messages: { type: array, items: { $ref: '#/components/schemas/Message' } }
        savedPlaces: { type: array, items: { $ref: '#/components/schemas/SavedPlace' } }
        fleets: { type: array, items: { $ref: '#/components/schemas/Fleet' } }
        memberships: { type: array, items: { $ref: '#/components/schemas/Membership' } }
        notifications: { type: array, items: { $ref: '#/components/schemas/Notification' } }
        summary: { $ref: '#/components/schemas/DriverSummary' }
        portrait: { description: A JPEG in base64., type: [string, 'null'] }
        reports: { type: array, items: { $ref: '#/components/schemas/Report' } }
        blockedPassengers: { type: array, items: { type: object } }
        invitesSent: { type: array, items: { type: object } }
        invitesReceived: { type: array, items: { $ref: '#/components/schemas/Membership' } }
        reminders: { type: array, items: { type: object } }
        checks: { type: array, items: { type: object } }
        sessions: { type: array, items: { type: object } }
        driverMarks:
          type: array
          items:
            type: object
            additionalProperties: false
            required: [driverId, mark, createdAt]
            properties:
              driverId: { $ref: '#/components/schemas/Id' }
              mark: { enum: [trusted, blocked] }
              createdAt: { $ref: '#/components/schemas/Instant' }
        devices:
          type: array
          items:
            type: object
            additionalProperties: false
            required: [platform, createdAt]
            properties:
              platform: { $ref: '#/components/schemas/Platform' }
              createdAt: { $ref: '#/components/schemas/Instant' }
        auditEntries:
          type: array
          items: { $ref: '#/components/schemas/AuditFields', unevaluatedProperties: false }
    PointText: { type: string, description: 'LAT,LNG', examples: ['51.5074,-0.1278'] }
