paths:
  /search:
    get:
      operationId: listSearchResults
      summary: Search the messages, file names, tasks, forms and broadcasts that the caller can read.
      description: A record matches when it contains every word of `q`, in any order, ignoring case and accents.
      x-access: member
      parameters:
        - { name: q, in: query, required: true, schema: { type: string, minLength: 1, maxLength: 200 } }
        - { name: type, in: query, schema: { $ref: '#/components/schemas/SearchType' } }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: Form templates, then the other results with the newest first.
          content: { application/json: { schema: { $ref: '#/components/schemas/SearchPage' } } }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    SearchType: { type: string, enum: [message, file, task, form, broadcast] }
    SearchSource: { type: string, enum: [message, task, formTemplate, formSubmission, broadcast] }
    SearchResult:
      type: object
      required: [id, type, source, sourceId, title, excerpt]
      properties:
        id:
          {
            type: string,
            format: uuid,
            description: 'The ID of the record, or of the attachment of a task or a broadcast.',
          }
        type: { $ref: '#/components/schemas/SearchType' }
        source: { $ref: '#/components/schemas/SearchSource' }
        sourceId: { type: string, format: uuid }
        authorId: { type: string, format: uuid, description: 'Absent for a form template.' }
        createdAt: { type: string, format: date-time, description: 'Absent for a form template.' }
        title:
          description: The title of the record, or the name of the file. Empty for any other message.
          type: array
          items: { $ref: '#/components/schemas/TextSegment' }
        excerpt:
          description: The part of the body around the first match. Empty when the record has no body.
          type: array
          items: { $ref: '#/components/schemas/TextSegment' }
        topicId: { type: string, format: uuid }
        topicTitle: { type: string }
        sequence: { type: integer, format: int64, description: 'The sequence of the message in its topic.' }
        attachment: { $ref: '#/components/schemas/Attachment' }
    TextSegment:
      type: object
      required: [text, isMatch]
      properties:
        text: { type: string }
        isMatch: { type: boolean }
    SearchPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/SearchResult' } }
        nextCursor: { type: string }
