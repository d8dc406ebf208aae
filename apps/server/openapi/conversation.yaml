paths:
  /conversations:
    get:
      operationId: listConversations
      summary: List the caller's direct conversations.
      x-access: member
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: Topics in ID order.
          content: { application/json: { schema: { $ref: '#/components/schemas/TopicPage' } } }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: openConversation
      summary: Return the caller's conversation with a member, and create it when there is none.
      description: A conversation is a topic with `participantIds`, and takes the message and read marker routes.
      x-access: member
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ConversationInput' } } }
      responses:
        '200':
          description: The only conversation of the two.
          content: { application/json: { schema: { $ref: '#/components/schemas/Topic' } } }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    ConversationInput:
      type: object
      required: [memberId]
      properties:
        memberId: { type: string, format: uuid }
