paths:
  /messages/{id}/reactions:
    put:
      operationId: setReaction
      summary: Add or remove one of the caller's reactions.
      description: A deleted message stays without reactions. Errors include 409 `topic_archived` and `conversation_closed`.
      x-access: member
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ReactionInput' } } }
      responses:
        '200':
          description: The message.
          content: { application/json: { schema: { $ref: '#/components/schemas/Message' } } }
        '204': { $ref: '#/components/responses/StoredWithoutRecord' }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    ServerEvent:
      oneOf:
        - type: object
          required: [type, sequence, data]
          properties:
            type: { type: string, enum: [message.updated] }
            sequence: { type: integer, format: int64 }
            data: { $ref: '#/components/schemas/Message' }
    ReactionKind: { type: string, enum: [like, love, laugh, celebrate, thanks, done] }
    Reaction:
      type: object
      required: [kind, memberIds]
      properties:
        kind: { $ref: '#/components/schemas/ReactionKind' }
        memberIds: { type: array, items: { type: string, format: uuid }, description: 'In the order of reacting.' }
    ReactionInput:
      type: object
      required: [clientId, kind, isActive]
      properties:
        clientId: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/ReactionKind' }
        isActive: { type: boolean }
