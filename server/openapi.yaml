openapi: 3.0.3
info:
  title: Laydown API
  version: 1.0.0
  description: >-
    Instants are RFC 3339 with at most millisecond precision. An optional field without a value is
    omitted. Records are keyed by user and ID, so another user's ID is a 404.
security:
  - bearerAuth: []

paths:
  /healthz:
    get:
      operationId: getHealth
      summary: Report that the process is running.
      security: []
      responses:
        '200': { $ref: '#/components/responses/Status' }
  /readyz:
    get:
      operationId: getReadiness
      summary: Report whether the instance can reach its database.
      security: []
      responses:
        '200': { $ref: '#/components/responses/Status' }
        default: { $ref: '#/components/responses/Error' }

  /auth/request:
    post:
      operationId: requestSignInCode
      summary: Email a six-digit sign-in code.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [email]
              properties:
                email: { type: string, maxLength: 254 }
      responses:
        '204': { description: The code was sent. Identical for known and unknown addresses. }
        default: { $ref: '#/components/responses/Error' }
  /auth/verify:
    post:
      operationId: verifySignInCode
      summary: Exchange a sign-in code for a bearer token.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [email, code]
              properties:
                email: { type: string, maxLength: 254 }
                code: { type: string }
      responses:
        '200':
          description: The new session.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Error' }
  /auth/logout:
    post:
      operationId: revokeSession
      summary: Revoke the request's token.
      responses:
        '204': { description: The token is revoked. }
        default: { $ref: '#/components/responses/Error' }

  /me:
    get:
      operationId: getUser
      summary: Return the signed-in user.
      responses:
        '200': { $ref: '#/components/responses/CurrentUser' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteUser
      summary: Erase the account with all its rows, objects and open uploads.
      description: >-
        Each of the account's tokens then gets 401 `account_deleted` until it would have expired,
        also on a repeat of this request.
      responses:
        '204': { description: The account is erased. }
        default: { $ref: '#/components/responses/Error' }

  /sync:
    post:
      operationId: pushChanges
      summary: Apply local changes. Each change is validated on its own.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PushRequest' }
      responses:
        '200':
          description: One result per change, in request order.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PushResponse' }
        default: { $ref: '#/components/responses/Error' }
    get:
      operationId: pullChanges
      summary: Return up to 500 records written after a cursor, tombstones included.
      description: >-
        A cursor from another sync epoch is a 409 with code sync_epoch_changed. The device then
        pushes and pulls everything.
      parameters:
        - { name: since, in: query, schema: { type: string }, description: Omitted at first. }
      responses:
        '200':
          description: One page from one snapshot.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PullPage' }
        default: { $ref: '#/components/responses/Error' }
  /events:
    get:
      operationId: streamEvents
      summary: Open a WebSocket whose messages, {"type":"changed"}, tell the app to pull.
      responses:
        '101': { description: The connection is upgraded. }
        default: { $ref: '#/components/responses/Error' }

  /catalog:
    get:
      operationId: getCatalog
      summary: Return the lures and the season table.
      parameters:
        - { name: If-None-Match, in: header, schema: { type: string } }
      responses:
        '200':
          description: The catalog.
          headers:
            ETag: { required: true, schema: { type: string } }
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Catalog' }
        '304': { description: The stored catalog is current. }
        default: { $ref: '#/components/responses/Error' }
  /plans:
    post:
      operationId: generatePlan
      summary: Generate a plan. A free user without credits gets 402 plan_limit.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PlanRequest' }
      responses:
        '200':
          description: A plan with status ready or failed. A failed plan is neither stored nor counted.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Plan' }
        default: { $ref: '#/components/responses/Error' }

  /weather:
    get:
      operationId: getWeather
      summary: Return the weather of the hour nearest to an instant.
      parameters:
        - $ref: '#/components/parameters/Latitude'
        - $ref: '#/components/parameters/Longitude'
        - name: time
          in: query
          description: Defaults to the current time.
          schema: { type: string, format: date-time }
      responses:
        '200':
          description: The snapshot.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/WeatherSnapshot' }
        default: { $ref: '#/components/responses/Error' }
  /weather/forecast:
    get:
      operationId: getForecast
      summary: Return hourly snapshots from the current hour through 7 days.
      parameters:
        - $ref: '#/components/parameters/Latitude'
        - $ref: '#/components/parameters/Longitude'
      responses:
        '200':
          description: The forecast.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Forecast' }
        default: { $ref: '#/components/responses/Error' }

  /media:
    post:
      operationId: uploadMedia
      summary: Stream one media item. The file part comes last. A repeated id returns its key.
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              allOf:
                - $ref: '#/components/schemas/MediaReservation'
                - type: object
                  required: [file]
                  properties:
                    file: { type: string, format: binary }
      responses:
        '201': { $ref: '#/components/responses/StoredMedia' }
        default: { $ref: '#/components/responses/Error' }
  /media/uploads:
    post:
      operationId: createUpload
      summary: Start a resumable upload. A repeated id returns the existing upload.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/MediaReservation' }
      responses:
        '201': { $ref: '#/components/responses/UploadState' }
        default: { $ref: '#/components/responses/Error' }
  /media/uploads/{id}:
    get:
      operationId: getUpload
      summary: Return the parts that the server holds.
      parameters:
        - $ref: '#/components/parameters/UploadId'
      responses:
        '200': { $ref: '#/components/responses/UploadState' }
        default: { $ref: '#/components/responses/Error' }
  /media/uploads/{id}/parts/{partNumber}:
    put:
      operationId: putUploadPart
      summary: Store one part. Every part but the last has partSizeBytes bytes.
      parameters:
        - $ref: '#/components/parameters/UploadId'
        - { name: partNumber, in: path, required: true, schema: { type: integer, minimum: 1 } }
      requestBody:
        required: true
        content:
          application/octet-stream:
            schema: { type: string, format: binary }
      responses:
        '204': { description: The part is stored. }
        default: { $ref: '#/components/responses/Error' }
  /media/uploads/{id}/complete:
    post:
      operationId: completeUpload
      summary: Assemble the parts and attach the item to its catch. Idempotent.
      parameters:
        - $ref: '#/components/parameters/UploadId'
      responses:
        '201': { $ref: '#/components/responses/StoredMedia' }
        default: { $ref: '#/components/responses/Error' }
  /media/{key}:
    parameters:
      - { name: key, in: path, required: true, schema: { $ref: '#/components/schemas/MediaKey' } }
    get:
      operationId: downloadMedia
      summary: Download a media item. Supports Range.
      responses:
        '200': { $ref: '#/components/responses/MediaContent' }
        '206': { $ref: '#/components/responses/MediaContent' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteMedia
      summary: Remove a media item by key, or an item or unfinished upload by its id.
      responses:
        '204': { description: The item is removed. }
        default: { $ref: '#/components/responses/Error' }

  /billing/receipts:
    post:
      operationId: submitReceipt
      summary: Validate a receipt and extend Pro. Idempotent for the receipt's owner.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [receipt]
              properties:
                receipt: { type: string }
      responses:
        '200': { $ref: '#/components/responses/CurrentUser' }
        default: { $ref: '#/components/responses/Error' }

components:
  securitySchemes:
    bearerAuth: { type: http, scheme: bearer }

  parameters:
    Latitude:
      name: lat
      in: query
      required: true
      schema: { type: number, format: double, minimum: -90, maximum: 90 }
    Longitude:
      name: lng
      in: query
      required: true
      schema: { type: number, format: double, minimum: -180, maximum: 180 }
    UploadId: { name: id, in: path, required: true, schema: { type: string, format: uuid } }

  responses:
    Error:
      description: The request failed.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/ApiError' }
    Status:
      description: The check passed.
      content:
        application/json:
          schema:
            type: object
            required: [status]
            properties:
              status: { type: string }
    CurrentUser:
      description: The signed-in user.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/User' }
    StoredMedia:
      description: The item is stored and attached to its catch.
      content:
        application/json:
          schema:
            type: object
            required: [key]
            properties:
              key: { $ref: '#/components/schemas/MediaKey' }
    UploadState:
      description: The upload's state.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Upload' }
    MediaContent:
      description: The item's bytes, with the content type detected at upload.
      content:
        application/octet-stream:
          schema: { type: string, format: binary }

  schemas:
    ApiError:
      type: object
      required: [code, message]
      properties:
        code: { $ref: '#/components/schemas/ErrorCode' }
        message: { type: string, description: For developers. The app shows its own text. }
        remainingAttemptCount: { type: integer, description: Present with invalid_code. }
    ErrorCode:
      type: string
      description: >-
        Status 401 has two codes. On `account_deleted`, a client erases its copy of the account. On
        `unauthorized`, it keeps that copy, since the token may only have expired.
      enum:
        - invalid_request
        - unauthorized
        - account_deleted
        - not_found
        - rate_limited
        - body_too_large
        - unavailable
        - internal_error
        - invalid_code
        - code_expired
        - too_many_attempts
        - sync_epoch_changed
        - lake_limit
        - plan_limit
        - pro_required
        - weather_unavailable
        - media_limit
        - media_too_large
        - unsupported_media
        - upload_incomplete
        - storage_quota
        - invalid_receipt
        - receipt_expired
        - receipt_in_use

    Region:
      type: string
      enum: [northeast, southeast, midwest, south_central, west, north_intl, south_intl]
    Season: { type: string, enum: [winter, pre_spawn, spawn, post_spawn, summer, fall] }
    SeasonPhase: { type: string, enum: [early, mid, late] }
    Clarity: { type: string, enum: [clear, stained, muddy] }
    DepthType: { type: string, enum: [shallow, mixed, deep] }
    Units: { type: string, enum: [imperial, metric] }
    PressureTrend: { type: string, enum: [rising, steady, falling] }
    LightLevel: { type: string, enum: [bright, low] }
    StructureTag:
      type: string
      enum:
        - grass
        - lily_pads
        - matted_vegetation
        - laydowns
        - standing_timber
        - brush_piles
        - docks
        - rock
        - riprap
        - points
        - ledges
        - humps
        - creek_channels
        - bluffs
        - flats
        - bridges
    PositionSource:
      type: string
      description: stale_last_known is an old last known position that the angler has not confirmed.
      enum: [gps, last_known, stale_last_known, manual, photo, imported, lake_center]

    User:
      type: object
      required: [id, email, createdAt, planCreditsUsed, isPro, units]
      properties:
        id: { type: string, format: uuid }
        email: { type: string }
        createdAt: { type: string, format: date-time }
        planCreditsUsed: { type: integer, minimum: 0, maximum: 5 }
        isPro: { type: boolean }
        proExpiresAt: { type: string, format: date-time }
        units: { $ref: '#/components/schemas/Units' }
        lastLureId: { type: string }
    Session:
      type: object
      required: [token, user]
      properties:
        token: { type: string }
        user: { $ref: '#/components/schemas/User' }

    CustomSpot:
      type: object
      required: [name, lat, lng]
      properties:
        name: { type: string, minLength: 1, maxLength: 60 }
        lat: { type: number, format: double, minimum: -90, maximum: 90 }
        lng: { type: number, format: double, minimum: -180, maximum: 180 }
    Lake:
      type: object
      description: clarity, depthType, structureTags, notes and customSpots change only for Pro users.
      required: [id, name, centerLat, centerLng, region, timeZone, createdAt, updatedAt]
      properties:
        id: { type: string, format: uuid }
        userId: { type: string, format: uuid, description: Server-owned. }
        name: { type: string, minLength: 1, maxLength: 60 }
        centerLat: { type: number, format: double, minimum: -90, maximum: 90 }
        centerLng: { type: number, format: double, minimum: -180, maximum: 180 }
        region: { $ref: '#/components/schemas/Region' }
        timeZone: { type: string, description: IANA name. }
        clarity: { $ref: '#/components/schemas/Clarity' }
        depthType: { $ref: '#/components/schemas/DepthType' }
        structureTags: { type: array, items: { $ref: '#/components/schemas/StructureTag' } }
        notes: { type: string, maxLength: 4000 }
        customSpots:
          { type: array, maxItems: 200, items: { $ref: '#/components/schemas/CustomSpot' } }
        isActive:
          type: boolean
          description: Server-owned. Derived from the activeLakeId preference when the lake is read.
        createdAt: { type: string, format: date-time }
        updatedAt: { type: string, format: date-time }
        deletedAt: { type: string, format: date-time }
    Catch:
      type: object
      required:
        [id, lat, lng, caughtAt, timeZone, species, lureId, color, technique, season, updatedAt]
      properties:
        id: { type: string, format: uuid }
        userId: { type: string, format: uuid, description: Server-owned. }
        lakeId: { type: string, format: uuid }
        lat: { type: number, format: double, minimum: -90, maximum: 90 }
        lng: { type: number, format: double, minimum: -180, maximum: 180 }
        positionSource: { $ref: '#/components/schemas/PositionSource' }
        positionAccuracyM: { type: number, format: double, minimum: 0 }
        caughtAt: { type: string, format: date-time }
        timeZone: { type: string, description: IANA name at the position. }
        species:
          type: string
          minLength: 1
          maxLength: 60
          description: largemouth, smallmouth, spotted, or the angler's own text for another species.
        weightLb: { type: number, format: double, minimum: 0, maximum: 25 }
        lengthIn: { type: number, format: double, minimum: 0, maximum: 35 }
        lureId: { type: string, maxLength: 60, description: May be empty. }
        color: { type: string, maxLength: 100, description: May be empty. }
        technique: { type: string, maxLength: 100, description: May be empty. }
        season: { $ref: '#/components/schemas/Season' }
        waterTempC: { type: number, format: double, minimum: -2, maximum: 45 }
        depthFt: { type: number, format: double, minimum: 0, maximum: 500 }
        structureTag: { $ref: '#/components/schemas/StructureTag' }
        notes: { type: string, maxLength: 4000 }
        weather: { $ref: '#/components/schemas/WeatherSnapshot' }
        photoKey: { $ref: '#/components/schemas/MediaKey' }
        mediaKeys:
          type: array
          description: Action-camera items. Server-owned, like weather and photoKey.
          items: { $ref: '#/components/schemas/MediaKey' }
        updatedAt: { type: string, format: date-time }
        deletedAt: { type: string, format: date-time }
    ConfidenceBait:
      type: object
      required: [lureId, updatedAt]
      properties:
        userId: { type: string, format: uuid, description: Server-owned. }
        lureId: { type: string, minLength: 1, maxLength: 60 }
        color: { type: string, maxLength: 100 }
        updatedAt: { type: string, format: date-time }
        deletedAt: { type: string, format: date-time }
    PreferenceKey: { type: string, enum: [activeLakeId, units, lastLureId] }
    Preference:
      type: object
      required: [key, value, updatedAt]
      properties:
        key: { $ref: '#/components/schemas/PreferenceKey' }
        value: { type: string, maxLength: 60, description: Empty for no lake or no lure. }
        updatedAt: { type: string, format: date-time }

    Change:
      type: object
      description: Holds exactly one of catch, lake, confidenceBait and preference.
      required: [mutationId]
      properties:
        mutationId:
          type: string
          minLength: 1
          maxLength: 64
          description: On equal updatedAt, the bytewise greater mutationId wins.
        catch: { $ref: '#/components/schemas/Catch' }
        lake: { $ref: '#/components/schemas/Lake' }
        confidenceBait: { $ref: '#/components/schemas/ConfidenceBait' }
        preference: { $ref: '#/components/schemas/Preference' }
    PushRequest:
      type: object
      required: [changes]
      properties:
        changes: { type: array, maxItems: 500, items: { $ref: '#/components/schemas/Change' } }
    ChangeStatus: { type: string, enum: [applied, superseded, rejected] }
    ChangeResult:
      type: object
      description: A superseded change carries the winning record, and a rejected one the error.
      required: [mutationId, status]
      properties:
        mutationId: { type: string }
        status: { $ref: '#/components/schemas/ChangeStatus' }
        error: { $ref: '#/components/schemas/ApiError' }
        catch: { $ref: '#/components/schemas/Catch' }
        lake: { $ref: '#/components/schemas/Lake' }
        confidenceBait: { $ref: '#/components/schemas/ConfidenceBait' }
        preference: { $ref: '#/components/schemas/Preference' }
    PushResponse:
      type: object
      required: [results]
      properties:
        results: { type: array, items: { $ref: '#/components/schemas/ChangeResult' } }
    PullPage:
      type: object
      required: [cursor, hasMore, user, lakes, catches, confidenceBaits, preferences, plans]
      properties:
        cursor: { type: string }
        hasMore: { type: boolean }
        user: { $ref: '#/components/schemas/User' }
        lakes: { type: array, items: { $ref: '#/components/schemas/Lake' } }
        catches: { type: array, items: { $ref: '#/components/schemas/Catch' } }
        confidenceBaits: { type: array, items: { $ref: '#/components/schemas/ConfidenceBait' } }
        preferences: { type: array, items: { $ref: '#/components/schemas/Preference' } }
        plans: { type: array, items: { $ref: '#/components/schemas/Plan' } }

    Attribution:
      type: object
      required: [text]
      properties:
        text: { type: string }
        url: { type: string }
    WeatherSnapshot:
      type: object
      required:
        - time
        - airTempC
        - windSpeedMs
        - windDirDeg
        - pressureHpa
        - pressureTrend
        - precipMm
        - cloudCode
        - weatherCode
        - fetchedAt
        - attribution
      properties:
        lakeId: { type: string, format: uuid }
        time: { type: string, format: date-time }
        airTempC: { type: number, format: double }
        windSpeedMs: { type: number, format: double }
        windDirDeg: { type: integer, description: The direction that the wind comes from. }
        pressureHpa: { type: number, format: double }
        pressureTrend: { $ref: '#/components/schemas/PressureTrend' }
        precipMm: { type: number, format: double }
        cloudCode: { type: integer, minimum: 0, maximum: 8, description: Oktas. }
        weatherCode: { type: integer, description: WMO code. }
        estimatedWaterTempC: { type: number, format: double }
        fetchedAt: { type: string, format: date-time }
        attribution: { $ref: '#/components/schemas/Attribution' }
    Forecast:
      type: object
      required: [hours]
      properties:
        hours: { type: array, items: { $ref: '#/components/schemas/WeatherSnapshot' } }

    LureCategory:
      type: string
      enum: [jig, bladed, crankbait, jerkbait, topwater, swimbait, soft_plastic, finesse, metal]
    LurePalette:
      type: object
      description: Hex colors of a lure illustration.
      required: [primary, secondary, accent]
      properties:
        primary: { type: string, description: 'Sides, skirt or plastic.' }
        secondary: { type: string, description: 'Back, markings or trailer.' }
        accent: { type: string, description: 'Belly, accent strands or flake.' }
    LureColor:
      type: object
      required: [name, palette, clarities, lightLevels]
      properties:
        name: { type: string }
        palette: { $ref: '#/components/schemas/LurePalette' }
        clarities: { type: array, items: { $ref: '#/components/schemas/Clarity' } }
        lightLevels: { type: array, items: { $ref: '#/components/schemas/LightLevel' } }
    Gear:
      type: object
      required: [rod, reel, line]
      properties:
        rod: { type: string }
        reel: { type: string }
        line: { type: string }
    RetrieveMotion:
      type: string
      enum:
        - steady
        - burn
        - stop_and_go
        - twitch_and_pause
        - walk
        - glide
        - rip_and_fall
        - lift_and_fall
        - hop
        - drag
        - shake
        - dead_stick
        - deflect
        - pitch
        - skip
        - vertical
        - pendulum
    WaterColumn: { type: string, enum: [surface, shallow, middle, bottom] }
    RetrieveCover: { type: string, enum: [open, grass, mat, wood, rock, dock] }
    RetrieveDiagram:
      type: object
      description: The parameters from which the app draws a retrieve's path.
      required: [motion, waterColumn, cover]
      properties:
        motion: { $ref: '#/components/schemas/RetrieveMotion' }
        waterColumn: { $ref: '#/components/schemas/WaterColumn' }
        cover: { $ref: '#/components/schemas/RetrieveCover' }
    Retrieve:
      type: object
      required: [id, name, description, diagram]
      properties:
        id: { type: string, description: Unique across the catalog. }
        name: { type: string }
        description: { type: string, description: 'Cadence, rod position and when to use it.' }
        diagram: { $ref: '#/components/schemas/RetrieveDiagram' }
    Lure:
      type: object
      required:
        - id
        - name
        - category
        - summary
        - aliases
        - techniques
        - minDepthFt
        - maxDepthFt
        - colors
        - trailers
        - gear
        - retrieves
      properties:
        id: { type: string }
        name: { type: string }
        category: { $ref: '#/components/schemas/LureCategory' }
        summary: { type: string }
        aliases:
          type: array
          description: Names and brand nicknames that anglers use. Each belongs to one lure.
          items: { type: string }
        techniques:
          type: array
          description: Short technique names, shared between lures and offered when logging a catch.
          items: { type: string }
        minDepthFt: { type: number, format: double }
        maxDepthFt: { type: number, format: double, description: Zero for a surface lure. }
        colors: { type: array, items: { $ref: '#/components/schemas/LureColor' } }
        trailers: { type: array, items: { type: string } }
        gear: { $ref: '#/components/schemas/Gear' }
        metricTackle: { $ref: '#/components/schemas/MetricTackle' }
        retrieves: { type: array, items: { $ref: '#/components/schemas/Retrieve' } }
    MetricTackle:
      type: object
      description: >-
        A lure's imperial `trailers` and `gear` in metric units. The server always sends it, but a
        client's stored catalog may predate it.
      required: [trailers, gear]
      properties:
        trailers: { type: array, items: { type: string } }
        gear: { $ref: '#/components/schemas/Gear' }
    SeasonPeriod:
      type: object
      required: [season, phase]
      properties:
        season: { $ref: '#/components/schemas/Season' }
        phase: { $ref: '#/components/schemas/SeasonPhase' }
    Catalog:
      type: object
      required: [lures, seasons]
      properties:
        lures: { type: array, items: { $ref: '#/components/schemas/Lure' } }
        seasons:
          type: object
          description: 24 half-months per Region, from January 1-15 to December 16-31.
          additionalProperties:
            { type: array, items: { $ref: '#/components/schemas/SeasonPeriod' } }

    PolarState: { type: string, enum: [polar_day, polar_night] }
    SunTimes:
      type: object
      description: With polarState, sunrise and sunset bound a fallback window around solar noon.
      required: [sunrise, sunset]
      properties:
        sunrise: { type: string, format: date-time }
        sunset: { type: string, format: date-time }
        polarState: { $ref: '#/components/schemas/PolarState' }
    WaterConditions:
      type: object
      properties:
        waterTempC: { type: number, format: double, minimum: -2, maximum: 45 }
        clarity: { $ref: '#/components/schemas/Clarity' }
    PlanRequest:
      type: object
      required: [lakeId, useConfidence]
      properties:
        id: { type: string, format: uuid, description: A repeated id returns the stored plan. }
        lakeId: { type: string, format: uuid }
        useConfidence: { type: boolean }
        date: { type: string, format: date, description: Local to the lake. Defaults to today. }
        sunTimes: { $ref: '#/components/schemas/SunTimes' }
        waterConditions: { $ref: '#/components/schemas/WaterConditions' }
    CatchEvidence:
      type: object
      description: The angler's bass on the plan's lake in the plan's season.
      required: [lureCatchCount, totalCatchCount]
      properties:
        lureCatchCount: { type: integer }
        totalCatchCount: { type: integer }
    TechniqueCard:
      type: object
      required: [technique, lureId, retrieveId, size, color, gear, why, isConfidenceBait]
      properties:
        technique: { type: string, description: One of the lure's techniques. }
        lureId: { type: string }
        retrieveId: { type: string }
        size: { type: string, example: 1/2 oz }
        depth: { type: string, example: 4–6 ft }
        trailer: { type: string }
        color: { type: string }
        gear: { $ref: '#/components/schemas/Gear' }
        why: { type: string }
        isConfidenceBait: { type: boolean }
        evidence: { $ref: '#/components/schemas/CatchEvidence' }
    Target:
      type: object
      required: [title, depth, detail, structureTag]
      properties:
        title: { type: string, example: Outside grass edges }
        depth: { type: string, example: 4–6 ft }
        detail: { type: string, example: Wind-blown northeast banks }
        structureTag: { $ref: '#/components/schemas/StructureTag' }
    TechniqueRef: { type: string, enum: [primary, pivot] }
    ProgressionBlock:
      type: object
      required: [startTime, endTime, phaseLabel, techniqueRef, target]
      properties:
        startTime: { type: string, format: date-time }
        endTime: { type: string, format: date-time }
        phaseLabel: { type: string, example: Dawn }
        techniqueRef: { $ref: '#/components/schemas/TechniqueRef' }
        target: { type: string }
    AdjustmentTrigger:
      type: string
      enum: [no_bites, muddier, clearer, wind_up, wind_died, sun_out, clouded_over]
    Adjustment:
      type: object
      required: [trigger, card, target]
      properties:
        trigger: { $ref: '#/components/schemas/AdjustmentTrigger' }
        card: { $ref: '#/components/schemas/TechniqueCard' }
        target: { $ref: '#/components/schemas/Target' }
    NoticeKind:
      type: string
      enum: [dangerous_wind, thunder, likely_ice, poor_confidence_fit, polar_fallback, regulation]
    Notice:
      type: object
      required: [kind, text]
      properties:
        kind: { $ref: '#/components/schemas/NoticeKind' }
        text: { type: string }
    PlanConditions:
      type: object
      required: [waterTempC, isWaterTempEstimated, clarity, summary]
      properties:
        waterTempC: { type: number, format: double }
        isWaterTempEstimated: { type: boolean }
        clarity: { $ref: '#/components/schemas/Clarity' }
        summary: { type: string, description: Where the fish are and how active they are. }
    PlanStatus: { type: string, enum: [pending, ready, failed] }
    Plan:
      type: object
      description: >-
        A ready plan has weather, conditions, primary, pivot and switchAdvice. A failed plan has
        failureCode and empty arrays.
      required:
        - id
        - userId
        - lakeId
        - createdAt
        - date
        - season
        - phase
        - useConfidence
        - status
        - targets
        - targetDetails
        - progression
        - adjustments
        - notices
      properties:
        id: { type: string, format: uuid }
        userId: { type: string, format: uuid }
        lakeId: { type: string, format: uuid }
        createdAt: { type: string, format: date-time }
        date: { type: string, format: date, description: Local to the lake. }
        season: { $ref: '#/components/schemas/Season' }
        phase: { $ref: '#/components/schemas/SeasonPhase' }
        useConfidence: { type: boolean }
        status: { $ref: '#/components/schemas/PlanStatus' }
        failureCode: { $ref: '#/components/schemas/ErrorCode' }
        weather: { $ref: '#/components/schemas/WeatherSnapshot' }
        conditions: { $ref: '#/components/schemas/PlanConditions' }
        primary: { $ref: '#/components/schemas/TechniqueCard' }
        pivot: { $ref: '#/components/schemas/TechniqueCard' }
        switchAdvice: { type: string, description: When to change to the pivot. }
        targets: { type: array, items: { type: string }, description: One sentence per target. }
        targetDetails:
          type: array
          description: The same targets, in the same order, as fields.
          items: { $ref: '#/components/schemas/Target' }
        progression: { type: array, items: { $ref: '#/components/schemas/ProgressionBlock' } }
        adjustments: { type: array, items: { $ref: '#/components/schemas/Adjustment' } }
        notices: { type: array, items: { $ref: '#/components/schemas/Notice' } }

    MediaType: { type: string, enum: [photo, action_camera] }
    MediaKey:
      type: string
      description: >-
        The item's id and the extension of its detected type: jpg, png, webp or heic for an image,
        mp4 or mov for a video.
    MediaReservation:
      type: object
      description: A catch has one photo; a new photo replaces the previous one.
      required: [id, catchId, mediaType, sizeBytes]
      properties:
        id: { type: string, format: uuid }
        catchId: { type: string, format: uuid }
        mediaType: { $ref: '#/components/schemas/MediaType' }
        sizeBytes: { type: integer, format: int64, minimum: 1 }
    Upload:
      type: object
      required: [id, partSizeBytes, partCount, receivedPartNumbers]
      properties:
        id: { type: string, format: uuid }
        partSizeBytes: { type: integer, format: int64 }
        partCount: { type: integer }
        receivedPartNumbers: { type: array, items: { type: integer } }
        key: { $ref: '#/components/schemas/MediaKey' }
