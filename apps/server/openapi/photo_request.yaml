paths:
  /photo-requests:
    get:
      operationId: listPhotoRequests
      summary: List the photo requests that the caller reviews or answers.
      description: A request is created by `sendBroadcast`, and deleted with its photos by `retractBroadcast`.
      x-access: member
      parameters:
        - name: isOpen
          in: query
          description: When true, only the requests that the caller's location still has to answer.
          schema: { type: boolean }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: Requests, newest first.
          content: { application/json: { schema: { $ref: '#/components/schemas/PhotoRequestPage' } } }
        default: { $ref: '#/components/responses/Error' }
  /photo-requests/{id}:
    get:
      operationId: getPhotoRequest
      summary: Read a photo request.
      x-access: member
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The request.
          content: { application/json: { schema: { $ref: '#/components/schemas/PhotoRequest' } } }
        default: { $ref: '#/components/responses/Error' }
  /photo-requests/{id}/board:
    get:
      operationId: getPhotoBoard
      summary: Read the response of every location, as the sender or an admin.
      x-access: member
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: Responses in no order, without those of locations that were deleted before they answered.
          content: { application/json: { schema: { $ref: '#/components/schemas/PhotoBoard' } } }
        default: { $ref: '#/components/responses/Error' }
  /photo-requests/{id}/export:
    get:
      operationId: exportPhotoBoard
      summary: Download the board, as the sender or an admin.
      x-access: member
      parameters:
        - $ref: '#/components/parameters/ID'
        - name: decimalComma
          in: query
          description: Separate cells with semicolons, as spreadsheets in locales with a decimal comma expect.
          schema: { type: boolean }
      responses:
        '200':
          description: UTF-8 CSV with a byte order mark, and one row for each location.
          content: { text/csv: { schema: { type: string } } }
        default: { $ref: '#/components/responses/Error' }
  /photo-requests/{id}/remind:
    post:
      operationId: remindPhotoRequestLocations
      summary: Notify the locations that still have to answer, as the sender or an admin.
      description: Errors include 409 `no_location_missing` and 429 `reminder_too_soon`.
      x-access: member
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The request, with the time from which the next reminder is allowed.
          content: { application/json: { schema: { $ref: '#/components/schemas/PhotoRequest' } } }
        default: { $ref: '#/components/responses/Error' }
  /photo-responses/{id}/answers:
    post:
      operationId: answerPhotoRequest
      summary: Send photos for the caller's location, or decline with a reason.
      description: |
        Every answer is stored. It leaves the status unchanged when it belongs to an earlier attempt, when the
        response is approved, and when it declines after a colleague's photos.
      x-access: member
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PhotoAnswerInput' } } }
      responses:
        '201':
          description: The response.
          content: { application/json: { schema: { $ref: '#/components/schemas/PhotoRequestResponse' } } }
        '204': { $ref: '#/components/responses/StoredWithoutRecord' }
        default: { $ref: '#/components/responses/Error' }
  /photo-responses/{id}/reviews:
    post:
      operationId: reviewPhotoResponse
      summary: Approve a location's photos or request a retake, as the sender or an admin.
      description: Errors include 409 `response_changed`, `response_not_reviewable` and, for a retake, `location_deleted`.
      x-access: member
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PhotoReviewInput' } } }
      responses:
        '201':
          description: The response.
          content: { application/json: { schema: { $ref: '#/components/schemas/PhotoRequestResponse' } } }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    ServerEvent:
      oneOf:
        - type: object
          description: For its reviewers and respondents, after sending and after a reminder.
          required: [type, sequence, data]
          properties:
            type: { type: string, enum: [photo_request.updated] }
            sequence: { type: integer, format: int64 }
            data: { $ref: '#/components/schemas/PhotoRequest' }
        - type: object
          description: For the organization, after the directive was retracted.
          required: [type, sequence, data]
          properties:
            type: { type: string, enum: [photo_request.deleted] }
            sequence: { type: integer, format: int64 }
            data: { $ref: '#/components/schemas/DeletedPhotoRequest' }
        - type: object
          description: For the reviewers, and the respondents at this one location.
          required: [type, sequence, data]
          properties:
            type: { type: string, enum: [photo_response.updated] }
            sequence: { type: integer, format: int64 }
            data: { $ref: '#/components/schemas/PhotoRequestResponse' }
    PhotoRequestScope: { type: string, enum: [all, channels, chosen] }
    PhotoRequestInput:
      type: object
      description: Asks each location in `scope` where a recipient works. Without one it is 400 `no_location_reached`.
      required: [scope, channels, locationIds, dueAt]
      properties:
        scope: { $ref: '#/components/schemas/PhotoRequestScope' }
        channels:
          type: array
          description: Ignored unless `scope` is `channels`.
          maxItems: 5
          items: { $ref: '#/components/schemas/Channel' }
        locationIds:
          type: array
          description: Ignored unless `scope` is `chosen`.
          maxItems: 5000
          items: { type: string, format: uuid }
        dueAt: { type: string, format: date-time }
    PhotoRequest:
      type: object
      description: |
        The content is that of the directive. In an event it is the same for all its readers. A read adds `response`
        for a respondent and `progress` for a reviewer.
      required: [id, broadcastId, senderId, title, body, attachments, dueAt, createdAt, version]
      properties:
        id: { type: string, format: uuid }
        broadcastId: { type: string, format: uuid }
        senderId: { type: string, format: uuid }
        title: { type: string }
        body: { type: string }
        attachments: { type: array, items: { $ref: '#/components/schemas/Attachment' } }
        dueAt: { type: string, format: date-time }
        createdAt: { type: string, format: date-time }
        nextReminderAt: { type: string, format: date-time, description: 'Absent before the first reminder.' }
        version: { type: integer, format: int64 }
        response: { $ref: '#/components/schemas/PhotoRequestResponse' }
        progress: { $ref: '#/components/schemas/PhotoRequestProgress' }
    PhotoRequestProgress:
      type: object
      description: Counts of locations.
      required: [locationCount, submittedCount, approvedCount]
      properties:
        locationCount: { type: integer }
        submittedCount: { type: integer }
        approvedCount: { type: integer }
    PhotoRequestPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/PhotoRequest' } }
        nextCursor: { type: string }
    DeletedPhotoRequest:
      type: object
      required: [id]
      properties:
        id: { type: string, format: uuid }
    PhotoResponseStatus:
      type: string
      description: A response is open while it is `unread`, `read` or `retake_requested`.
      enum: [unread, read, declined, submitted, retake_requested, approved]
    PhotoRequestResponse:
      type: object
      required: [id, photoRequestId, locationId, status, attempt, entries, version]
      properties:
        id: { type: string, format: uuid }
        photoRequestId: { type: string, format: uuid }
        locationId: { type: string, format: uuid }
        status: { $ref: '#/components/schemas/PhotoResponseStatus' }
        attempt: { type: integer, description: 'Starts at 1. Each retake request increments it.' }
        entries:
          type: array
          description: Answers and reviews, oldest first.
          items: { $ref: '#/components/schemas/PhotoResponseEntry' }
        version: { type: integer, format: int64 }
    PhotoEntryKind: { type: string, enum: [photos, decline, retake, approval] }
    PhotoResponseEntry:
      type: object
      required: [id, kind, attempt, memberId, note, attachments, createdAt]
      properties:
        id: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/PhotoEntryKind' }
        attempt: { type: integer, description: 'The attempt that it answers or reviews.' }
        memberId: { type: string, format: uuid }
        note: { type: string }
        attachments: { type: array, items: { $ref: '#/components/schemas/Attachment' } }
        takenAt: { type: string, format: date-time, description: "By the phone's clock, so it is unverified." }
        createdAt: { type: string, format: date-time, description: 'When it arrived.' }
    PhotoBoard:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/PhotoRequestResponse' } }
    PhotoAnswerInput:
      type: object
      description: Without `attachmentIds` it declines, and `note` is the required reason.
      required: [clientId, attempt]
      properties:
        clientId: { type: string, format: uuid, description: 'Becomes the ID of the entry.' }
        attempt: { type: integer, minimum: 1, description: 'The attempt that the phone showed.' }
        note: { type: string, maxLength: 1000, x-go-type-skip-optional-pointer: true }
        takenAt: { type: string, format: date-time }
        attachmentIds:
          type: array
          maxItems: 10
          items: { type: string, format: uuid }
          x-go-type-skip-optional-pointer: true
    PhotoReviewInput:
      type: object
      required: [isApproved, responseVersion]
      properties:
        isApproved: { type: boolean, description: 'False requests a retake, which requires `note`.' }
        note: { type: string, maxLength: 1000, x-go-type-skip-optional-pointer: true }
        responseVersion: { type: integer, format: int64, description: 'The version that the reviewer saw.' }
