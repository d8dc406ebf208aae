paths:
  /broadcasts:
    get:
      operationId: listBroadcasts
      summary: List the broadcasts that the caller received or sent.
      x-access: member
      parameters:
        - { name: filter, in: query, schema: { $ref: '#/components/schemas/BroadcastFilter' } }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: Broadcasts, newest first.
          content: { application/json: { schema: { $ref: '#/components/schemas/BroadcastPage' } } }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: sendBroadcast
      summary: Send an announcement or a directive.
      description: |
        The recipients are the active members of the audience at this moment, without the sender.
        Errors include 400 `empty_audience` and 409 `attachment_missing`.
      x-access: manager
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/BroadcastInput' } } }
      responses:
        '201':
          description: The broadcast.
          content: { application/json: { schema: { $ref: '#/components/schemas/Broadcast' } } }
        '204': { $ref: '#/components/responses/StoredWithoutRecord' }
        default: { $ref: '#/components/responses/Error' }
  /broadcasts/{id}:
    get:
      operationId: getBroadcast
      summary: Read a broadcast. This does not record a read.
      x-access: member
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The broadcast.
          content: { application/json: { schema: { $ref: '#/components/schemas/Broadcast' } } }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: retractBroadcast
      summary: Erase the content of one of the caller's broadcasts.
      x-access: member
      x-repeatable-when-expired: true
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The broadcast without its content.
          content: { application/json: { schema: { $ref: '#/components/schemas/Broadcast' } } }
        default: { $ref: '#/components/responses/Error' }
  /broadcasts/{id}/read:
    put:
      operationId: markBroadcastRead
      summary: Record that the caller opened a broadcast.
      description: The first time is kept. On a retracted broadcast nothing changes.
      x-access: member
      x-allowed-when-expired: true
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The caller's receipt.
          content: { application/json: { schema: { $ref: '#/components/schemas/BroadcastReceipt' } } }
        default: { $ref: '#/components/responses/Error' }
  /broadcasts/{id}/acknowledge:
    post:
      operationId: acknowledgeBroadcast
      summary: Acknowledge a directive, which also records the read.
      description: The first time is kept. On a retracted directive nothing changes. An announcement is 409 `not_a_directive`.
      x-access: member
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/AcknowledgementInput' } } }
      responses:
        '200':
          description: The caller's receipt.
          content: { application/json: { schema: { $ref: '#/components/schemas/BroadcastReceipt' } } }
        '204': { $ref: '#/components/responses/StoredWithoutRecord' }
        default: { $ref: '#/components/responses/Error' }
  /broadcasts/{id}/receipts:
    get:
      operationId: listBroadcastReceipts
      summary: List the pending or the completed receipts of one of the caller's broadcasts.
      x-access: member
      parameters:
        - $ref: '#/components/parameters/ID'
        - { name: status, in: query, required: true, schema: { $ref: '#/components/schemas/ReceiptStatus' } }
        - name: q
          in: query
          description: Part of the name of a recipient or of their location.
          schema: { type: string, maxLength: 100 }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: Pending receipts by name, or completed receipts with the latest first.
          content: { application/json: { schema: { $ref: '#/components/schemas/BroadcastReceiptPage' } } }
        default: { $ref: '#/components/responses/Error' }
  /broadcasts/{id}/remind:
    post:
      operationId: remindBroadcastRecipients
      summary: Notify the pending recipients of one of the caller's broadcasts.
      description: Errors include 409 `broadcast_retracted` and `nobody_pending`, and 429 `reminder_too_soon`.
      x-access: manager
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The stats, with the time from which the next reminder is allowed.
          content: { application/json: { schema: { $ref: '#/components/schemas/BroadcastStats' } } }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    ServerEvent:
      oneOf:
        - type: object
          description: For the recipients and the sender.
          required: [type, sequence, data]
          properties:
            type: { type: string, enum: [broadcast.new] }
            sequence: { type: integer, format: int64 }
            data: { $ref: '#/components/schemas/Broadcast' }
        - type: object
          description: For the recipients and the sender.
          required: [type, sequence, data]
          properties:
            type: { type: string, enum: [broadcast.retracted] }
            sequence: { type: integer, format: int64 }
            data: { $ref: '#/components/schemas/Broadcast' }
        - type: object
          description: For one recipient, who read or acknowledged on any of their devices.
          required: [type, sequence, data]
          properties:
            type: { type: string, enum: [broadcast.receipt] }
            sequence: { type: integer, format: int64 }
            data: { $ref: '#/components/schemas/BroadcastReceipt' }
        - type: object
          description: For the sender, after sending, a reminder, or the removal of a recipient.
          required: [type, sequence, data]
          properties:
            type: { type: string, enum: [broadcast.stats] }
            sequence: { type: integer, format: int64 }
            data: { $ref: '#/components/schemas/BroadcastStats' }
        - type: object
          description: For the sender, after a recipient read or acknowledged.
          required: [type, sequence, data]
          properties:
            type: { type: string, enum: [receipt.updated] }
            sequence: { type: integer, format: int64 }
            data: { $ref: '#/components/schemas/ReceiptUpdate' }
    BroadcastAudience: { type: string, enum: [all, teams] }
    BroadcastFilter: { type: string, enum: [all, to_acknowledge, sent] }
    Broadcast:
      type: object
      description: |
        In an event it is the same for all its readers. A response adds `receipt` for a recipient and `stats` for
        the sender. Those two have their own versions and events.
      required:
        [id, senderId, title, body, audience, teamIds, isDirective, attachmentIds, attachments, createdAt, version]
      properties:
        id: { type: string, format: uuid }
        senderId: { type: string, format: uuid }
        title: { type: string, description: 'Empty once retracted.' }
        body: { type: string }
        audience: { $ref: '#/components/schemas/BroadcastAudience' }
        teamIds: { type: array, items: { type: string, format: uuid } }
        isDirective: { type: boolean }
        attachmentIds: { type: array, items: { type: string, format: uuid } }
        attachments: { type: array, items: { $ref: '#/components/schemas/Attachment' } }
        createdAt: { type: string, format: date-time }
        retractedAt: { type: string, format: date-time }
        photoRequestId: { type: string, format: uuid, description: 'Set while the directive asks for photos.' }
        version: { type: integer, format: int64 }
        receipt: { $ref: '#/components/schemas/BroadcastReceipt' }
        stats: { $ref: '#/components/schemas/BroadcastStats' }
    BroadcastPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Broadcast' } }
        nextCursor: { type: string }
    BroadcastInput:
      type: object
      required: [clientId, title, audience]
      properties:
        clientId: { type: string, format: uuid, description: 'Becomes the ID of the broadcast.' }
        title: { type: string, minLength: 1, maxLength: 120 }
        body: { type: string, maxLength: 4000, x-go-type-skip-optional-pointer: true }
        audience: { $ref: '#/components/schemas/BroadcastAudience' }
        teamIds:
          type: array
          description: Ignored unless `audience` is `teams`.
          maxItems: 1000
          items: { type: string, format: uuid }
          x-go-type-skip-optional-pointer: true
        isDirective: { type: boolean, x-go-type-skip-optional-pointer: true }
        attachmentIds:
          type: array
          maxItems: 10
          items: { type: string, format: uuid }
          x-go-type-skip-optional-pointer: true
        photoRequest: { $ref: '#/components/schemas/PhotoRequestInput' }
    AcknowledgementInput:
      type: object
      required: [clientId]
      properties:
        clientId: { type: string, format: uuid }
    ReceiptStatus:
      type: string
      description: A receipt is pending until a directive is acknowledged or an announcement is read.
      enum: [pending, completed]
    BroadcastReceipt:
      type: object
      required: [id, broadcastId, memberId, version]
      properties:
        id: { type: string, format: uuid }
        broadcastId: { type: string, format: uuid }
        memberId: { type: string, format: uuid }
        readAt: { type: string, format: date-time }
        acknowledgedAt: { type: string, format: date-time }
        version: { type: integer, format: int64 }
    BroadcastReceiptPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/BroadcastReceipt' } }
        nextCursor: { type: string }
    BroadcastStats:
      type: object
      description: What only the sender sees. Removed members are not counted.
      required: [id, recipientCount, readCount, acknowledgedCount, pendingCount, version]
      properties:
        id: { type: string, format: uuid, description: 'The ID of the broadcast.' }
        recipientCount: { type: integer }
        readCount: { type: integer }
        acknowledgedCount: { type: integer }
        pendingCount: { type: integer }
        nextReminderAt: { type: string, format: date-time, description: 'Absent before the first reminder.' }
        version: { type: integer, format: int64 }
    ReceiptUpdate:
      type: object
      required: [receipt, status, stats]
      properties:
        receipt: { $ref: '#/components/schemas/BroadcastReceipt' }
        status: { $ref: '#/components/schemas/ReceiptStatus' }
        stats: { $ref: '#/components/schemas/BroadcastStats' }
