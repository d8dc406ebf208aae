openapi: 3.0.3
info:
  title: Awning API
  version: 0.1.0
  description: |
    Team messaging, photo reporting, tasks and forms for retail teams.

    Every operation declares `x-access`, the least that its caller needs: `public`, `user` (signed in),
    `member`, `manager` or `admin`. A record outside the caller's access answers 404.

    A write on an organization whose trial has ended answers 403 `trial_expired`, unless the operation
    declares `x-allowed-when-expired`. With `x-repeatable-when-expired`, only a repeat succeeds.

    A write that requires a `clientId` is idempotent: a repeat changes
    nothing and returns the record as it is now, or 204 when the caller can no longer read it. After
    `POST /write-cancellations`, a write that is not stored yet answers 409 `write_cancelled`.

    String lengths count Unicode code points.
security:
  - bearerToken: []
paths:
  /healthz:
    get:
      operationId: getHealth
      summary: Check that the database answers.
      x-access: public
      security: []
      responses:
        '200': { description: The database answers. }
        default: { $ref: '#/components/responses/Error' }
  /events:
    get:
      operationId: listEvents
      summary: Page through the caller's events after a sequence.
      description: 410 `cursor_expired` tells the client to drop its cache and fetch again.
      x-access: member
      parameters:
        - { name: after, in: query, required: true, schema: { type: integer, format: int64, minimum: 0 } }
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: Events in ascending order.
          content: { application/json: { schema: { $ref: '#/components/schemas/EventPage' } } }
        default: { $ref: '#/components/responses/Error' }
  /write-cancellations:
    post:
      operationId: cancelWrite
      summary: Stop one of the caller's writes from taking effect, unless it is already stored.
      description: Send it after giving up on a write that got no answer, whose request may still arrive.
      x-access: member
      x-allowed-when-expired: true
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/WriteCancellationInput' } } }
      responses:
        '200':
          description: The final state of the write. A repeat answers the same.
          content: { application/json: { schema: { $ref: '#/components/schemas/WriteCancellation' } } }
        default: { $ref: '#/components/responses/Error' }
  /ws:
    get:
      operationId: openSocket
      summary: Open the realtime WebSocket.
      x-access: member
      security:
        - queryToken: []
      responses:
        '101':
          description: The frames that the server sends after the upgrade.
          content: { application/json: { schema: { $ref: '#/components/schemas/ServerFrame' } } }
        default: { $ref: '#/components/responses/Error' }
components:
  securitySchemes:
    bearerToken: { type: http, scheme: bearer, bearerFormat: JWT }
    queryToken: { type: apiKey, in: query, name: token }
  parameters:
    ID: { name: id, in: path, required: true, schema: { type: string, format: uuid } }
    Cursor:
      name: cursor
      in: query
      description: The `nextCursor` of the previous page.
      schema: { type: string, maxLength: 1000 }
    Limit:
      name: limit
      in: query
      description: The page size, 50 when absent.
      schema: { type: integer, minimum: 1, maximum: 500 }
  responses:
    Error:
      description: A refusal or a failure.
      content: { application/json: { schema: { $ref: '#/components/schemas/ErrorBody' } } }
    StoredWithoutRecord:
      description: The write is stored, and the caller can no longer read its record.
  schemas:
    ErrorBody:
      type: object
      required: [code, message]
      properties:
        code: { type: string, description: A stable machine code. }
        message: { type: string }
        fields:
          type: object
          description: The reason for each invalid field.
          additionalProperties: { type: string }
    WriteCancellationInput:
      type: object
      required: [writeId]
      properties:
        writeId: { type: string, format: uuid, description: 'The `clientId` of the write.' }
    WriteCancellation:
      type: object
      required: [wasStored]
      properties:
        wasStored: { type: boolean, description: 'True when the write took effect before the cancellation.' }
    EventPage:
      type: object
      required: [items, lastSequence, hasMore]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ServerEvent' } }
        lastSequence: { type: integer, format: int64, description: The next value of `after`. }
        hasMore: { type: boolean }
    ServerEvent:
      description: A change, with the state that its record has at delivery.
      x-go-type: json.RawMessage
      oneOf:
        - type: object
          required: [type, sequence, data]
          properties:
            type: { type: string, enum: [access.changed] }
            sequence: { type: integer, format: int64 }
            data: { $ref: '#/components/schemas/AccessChange' }
    AccessChange:
      type: object
      description: The caller gained or lost access to a record. Drop what is cached under it and fetch again.
      required: [id]
      properties:
        id: { type: string, format: uuid }
    ServerFrame:
      x-go-type: json.RawMessage
      oneOf:
        - $ref: '#/components/schemas/ServerEvent'
        - type: object
          required: [type]
          properties:
            type: { type: string, enum: [ready, pong] }
        - type: object
          required: [type, data]
          properties:
            type: { type: string, enum: [ack] }
            data: { $ref: '#/components/schemas/FrameAck' }
        - type: object
          required: [type, data]
          properties:
            type: { type: string, enum: [error] }
            data: { $ref: '#/components/schemas/FrameError' }
    FrameError:
      type: object
      required: [status, code, message]
      properties:
        clientId: { type: string }
        status: { type: integer }
        code: { type: string }
        message: { type: string }
