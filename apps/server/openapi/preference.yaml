paths:
  /preferences:
    get:
      operationId: getPreferences
      summary: Read the caller's mutes, quiet hours and blocks.
      x-access: member
      responses:
        '200':
          description: The preferences.
          content: { application/json: { schema: { $ref: '#/components/schemas/Preferences' } } }
        default: { $ref: '#/components/responses/Error' }
  /preferences/mutes/{id}:
    put:
      operationId: setMute
      summary: Mute or unmute a workspace, a topic or a conversation.
      description: A mute stops notifications, except for mentions. Unread counts do not change.
      x-access: member
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/MuteInput' } } }
      responses:
        '200':
          description: The preferences.
          content: { application/json: { schema: { $ref: '#/components/schemas/Preferences' } } }
        '204': { $ref: '#/components/responses/StoredWithoutRecord' }
        default: { $ref: '#/components/responses/Error' }
  /preferences/quiet-hours:
    put:
      operationId: setQuietHours
      summary: Set or clear the daily period without notifications.
      x-access: member
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/QuietHoursInput' } } }
      responses:
        '200':
          description: The preferences.
          content: { application/json: { schema: { $ref: '#/components/schemas/Preferences' } } }
        '204': { $ref: '#/components/responses/StoredWithoutRecord' }
        default: { $ref: '#/components/responses/Error' }
  /preferences/blocks/{id}:
    put:
      operationId: setBlock
      summary: Block or unblock direct messages from a member.
      description: A block closes the conversation in both directions. It affects nothing else.
      x-access: member
      x-allowed-when-expired: true
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/BlockInput' } } }
      responses:
        '200':
          description: The preferences.
          content: { application/json: { schema: { $ref: '#/components/schemas/Preferences' } } }
        '204': { $ref: '#/components/responses/StoredWithoutRecord' }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    ServerEvent:
      oneOf:
        - type: object
          required: [type, sequence, data]
          properties:
            type: { type: string, enum: [preferences.updated] }
            sequence: { type: integer, format: int64 }
            data: { $ref: '#/components/schemas/Preferences' }
    Preferences:
      type: object
      required: [id, mutedIds, blockedMemberIds, version]
      properties:
        id: { type: string, format: uuid, description: 'The ID of the member.' }
        mutedIds: { type: array, items: { type: string, format: uuid } }
        blockedMemberIds: { type: array, items: { type: string, format: uuid } }
        quietHours: { $ref: '#/components/schemas/QuietHours' }
        version: { type: integer, format: int64 }
    QuietHours:
      type: object
      description: Minutes count from local midnight. The start is inclusive, and an earlier end is on the next day.
      required: [startMinute, endMinute, timeZone]
      properties:
        startMinute: { type: integer, minimum: 0, maximum: 1439 }
        endMinute: { type: integer, minimum: 0, maximum: 1439 }
        timeZone: { type: string, minLength: 1, maxLength: 64, description: 'An IANA name.' }
    QuietHoursInput:
      type: object
      required: [clientId]
      properties:
        clientId: { type: string, format: uuid }
        quietHours: { $ref: '#/components/schemas/QuietHours' }
    MuteInput:
      type: object
      required: [clientId, isMuted]
      properties:
        clientId: { type: string, format: uuid }
        isMuted: { type: boolean }
    BlockInput:
      type: object
      required: [clientId, isBlocked]
      properties:
        clientId: { type: string, format: uuid }
        isBlocked: { type: boolean }
