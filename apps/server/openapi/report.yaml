paths:
  /messages/{id}/reports:
    post:
      operationId: reportMessage
      summary: Report another member's message to the admins.
      description: Nothing changes while the caller has an open report of the message, or when it is deleted.
      x-access: member
      x-allowed-when-expired: true
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ReportInput' } } }
      responses:
        '200':
          description: The message is reported.
          content: { application/json: { schema: { $ref: '#/components/schemas/ReportReference' } } }
        '204': { $ref: '#/components/responses/StoredWithoutRecord' }
        default: { $ref: '#/components/responses/Error' }
  /reports:
    get:
      operationId: listReports
      summary: List the open reports.
      description: A report of the caller's own message is left out, and cannot be resolved, unless they are the only admin.
      x-access: admin
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: Reports with the newest first.
          content: { application/json: { schema: { $ref: '#/components/schemas/ReportPage' } } }
        default: { $ref: '#/components/responses/Error' }
  /reports/{id}/resolution:
    put:
      operationId: resolveReport
      summary: Remove the reported message or dismiss the report.
      description: This closes every open report of the message. The opposite of an earlier resolution is 409 `report_resolved`.
      x-access: admin
      x-allowed-when-expired: true
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ReportResolutionInput' } } }
      responses:
        '204': { description: The report is closed. }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    ServerEvent:
      oneOf:
        - type: object
          required: [type, sequence, data]
          properties:
            type: { type: string, enum: [report.created] }
            sequence: { type: integer, format: int64 }
            data: { $ref: '#/components/schemas/ReportReference' }
        - type: object
          required: [type, sequence, data]
          properties:
            type: { type: string, enum: [report.resolved] }
            sequence: { type: integer, format: int64 }
            data: { $ref: '#/components/schemas/ReportReference' }
    ReportReason: { type: string, enum: [harassment, inappropriate, spam, other] }
    ReportResolution: { type: string, enum: [removed, dismissed] }
    ReportInput:
      type: object
      required: [clientId, reason]
      properties:
        clientId: { type: string, format: uuid, description: 'Becomes the ID of the report.' }
        reason: { $ref: '#/components/schemas/ReportReason' }
    ReportResolutionInput:
      type: object
      required: [resolution]
      properties:
        resolution: { $ref: '#/components/schemas/ReportResolution' }
    ReportReference:
      type: object
      required: [id]
      properties:
        id: { type: string, format: uuid }
    Report:
      type: object
      description: Holds one message, and nothing of its topic or of the message that it quotes.
      required: [id, reporterId, reason, createdAt, senderId, sentAt, isMessageDeleted]
      properties:
        id: { type: string, format: uuid }
        reporterId: { type: string, format: uuid }
        reason: { $ref: '#/components/schemas/ReportReason' }
        createdAt: { type: string, format: date-time }
        senderId: { type: string, format: uuid }
        sentAt: { type: string, format: date-time }
        isMessageDeleted: { type: boolean }
        body: { type: string }
        attachment: { $ref: '#/components/schemas/Attachment' }
    ReportPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Report' } }
        nextCursor: { type: string }
