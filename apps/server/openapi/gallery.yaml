paths:
  /gallery:
    get:
      operationId: listGalleryItems
      summary: List the images and videos of the messages, broadcasts and photo requests that the caller can read.
      description: Filters combine. A broadcast has no location, channel or workspace, so those filters exclude it.
      x-access: member
      parameters:
        - { name: locationId, in: query, schema: { type: string, format: uuid } }
        - { name: channel, in: query, schema: { $ref: '#/components/schemas/Channel' } }
        - { name: workspaceId, in: query, schema: { type: string, format: uuid } }
        - { name: from, in: query, description: Inclusive., schema: { type: string, format: date-time } }
        - { name: to, in: query, description: Exclusive., schema: { type: string, format: date-time } }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: Items with the newest first.
          content: { application/json: { schema: { $ref: '#/components/schemas/GalleryPage' } } }
        default: { $ref: '#/components/responses/Error' }
  /gallery/latest:
    get:
      operationId: listLatestImages
      summary: List the latest image of each location, among those that the caller can read.
      x-access: member
      responses:
        '200':
          description: One item for each location that has such an image, with the newest first.
          content: { application/json: { schema: { $ref: '#/components/schemas/GalleryItemList' } } }
        default: { $ref: '#/components/responses/Error' }
  /gallery/seen-marker:
    put:
      operationId: markGallerySeen
      summary: Move the caller's seen marker forward. The badge counts others' items after it.
      x-access: member
      x-allowed-when-expired: true
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/GallerySeenInput' } } }
      responses:
        '204': { description: The marker is at or past `seenAt`. }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    ServerEvent:
      oneOf:
        - type: object
          required: [type, sequence, data]
          properties:
            type: { type: string, enum: [gallery.seen] }
            sequence: { type: integer, format: int64 }
            data: { $ref: '#/components/schemas/GallerySeen' }
    GallerySource: { type: string, enum: [message, broadcast, photo_request] }
    GalleryItem:
      type: object
      description: An image or a video. `sourceId` and the attachment's ID together identify it.
      required: [source, sourceId, senderId, createdAt, attachment]
      properties:
        source: { $ref: '#/components/schemas/GallerySource' }
        sourceId: { type: string, format: uuid, description: 'The ID of the message, the broadcast or the answer.' }
        senderId: { type: string, format: uuid }
        createdAt: { type: string, format: date-time }
        attachment: { $ref: '#/components/schemas/Attachment' }
        caption: { type: string, description: 'A message body, a broadcast title or the note of an answer.' }
        locationId: { type: string, format: uuid }
        workspaceId: { type: string, format: uuid }
        topicId: { type: string, format: uuid }
        sequence: { type: integer, format: int64, description: 'The sequence of the message in its topic.' }
        photoRequestId: { type: string, format: uuid }
    GalleryPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/GalleryItem' } }
        nextCursor: { type: string }
    GalleryItemList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/GalleryItem' } }
    GallerySeenInput:
      type: object
      required: [seenAt]
      properties:
        seenAt: { type: string, format: date-time, description: 'The `createdAt` of the newest item shown.' }
    GallerySeen:
      type: object
      description: The caller's seen marker moved, on any of their devices.
      required: [id]
      properties:
        id: { type: string, format: uuid, description: 'The ID of the member.' }
