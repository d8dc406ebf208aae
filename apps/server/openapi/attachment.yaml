paths:
  /attachments:
    post:
      operationId: startUpload
      summary: Start an upload, or read the state of the upload with this ID.
      description: 413 `file_too_large` above 100 MiB.
      x-access: member
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/UploadInput' } } }
      responses:
        '201':
          description: The upload.
          content: { application/json: { schema: { $ref: '#/components/schemas/Upload' } } }
        default: { $ref: '#/components/responses/Error' }
  /attachments/{id}/content:
    head:
      operationId: getUploadOffset
      summary: Read how many bytes are stored.
      x-access: member
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The stored offset.
          headers:
            Upload-Offset: { required: true, schema: { type: integer, format: int64 } }
        default: { $ref: '#/components/responses/Error' }
    put:
      operationId: uploadChunk
      summary: Append bytes at the stored offset.
      description: 409 `offset_mismatch` carries the stored offset in `Upload-Offset`. 408 `upload_interrupted` when the body stalls or breaks off.
      x-access: member
      parameters:
        - $ref: '#/components/parameters/ID'
        - {
            name: Content-Range,
            in: header,
            required: true,
            example: bytes 0-1048575/3000000,
            schema: { type: string },
          }
      requestBody:
        required: true
        content: { application/octet-stream: { schema: { type: string, format: binary } } }
      responses:
        '204':
          description: The chunk is stored.
          headers:
            Upload-Offset: { required: true, schema: { type: integer, format: int64 } }
        default: { $ref: '#/components/responses/Error' }
  /attachments/{id}/complete:
    post:
      operationId: completeUpload
      summary: Join and validate the chunks. A repeat returns the same attachment.
      description: The metadata of an MP4 or MOV video, which can hold its location, is erased, also with `asFile`. 409 `upload_incomplete` while bytes are missing. 413 `video_too_long` above 60 s and `voice_too_long` above 300 s.
      x-access: member
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The attachment.
          content: { application/json: { schema: { $ref: '#/components/schemas/Attachment' } } }
        default: { $ref: '#/components/responses/Error' }
  /attachments/{id}:
    get:
      operationId: downloadAttachment
      summary: Download an attachment.
      description: Supports `Range` and `If-None-Match`.
      x-access: member
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The bytes.
          content: { '*/*': { schema: { type: string, format: binary } } }
        '206': { description: The requested range. }
        '304': { description: The ETag matches. }
        '416': { description: The range is outside the file. }
        default: { $ref: '#/components/responses/Error' }
  /attachments/{id}/thumbnail:
    get:
      operationId: downloadThumbnail
      summary: Download the JPEG thumbnail.
      description: Supports `Range` and `If-None-Match`.
      x-access: member
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The bytes.
          content: { '*/*': { schema: { type: string, format: binary } } }
        '206': { description: The requested range. }
        '304': { description: The ETag matches. }
        '416': { description: The range is outside the file. }
        default: { $ref: '#/components/responses/Error' }
    put:
      operationId: uploadPoster
      summary: Set the image that becomes the thumbnail of a video.
      description: Takes up to 2 MiB. It changes nothing once the upload has a poster or is complete.
      x-access: member
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content: { application/octet-stream: { schema: { type: string, format: binary } } }
      responses:
        '204': { description: The poster is stored. }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    Waveform:
      type: array
      description: The loudness of a voice note at equal intervals, in percent.
      maxItems: 64
      items: { type: integer, minimum: 0, maximum: 100 }
    AttachmentKind: { type: string, enum: [image, video, voice, file] }
    Attachment:
      type: object
      required: [id, kind, fileName, mime, bytes, hasThumbnail]
      properties:
        id: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/AttachmentKind' }
        fileName: { type: string }
        mime: { type: string, description: 'Detected from the content.' }
        bytes: { type: integer, format: int64 }
        width: { type: integer }
        height: { type: integer }
        durationSec: { type: integer }
        waveform: { $ref: '#/components/schemas/Waveform' }
        hasThumbnail: { type: boolean }
    UploadInput:
      type: object
      required: [fileName, mime, bytes]
      properties:
        id:
          { type: string, format: uuid, description: 'Chosen by the client so that a repeat resumes the same upload.' }
        fileName: { type: string, minLength: 1, maxLength: 255 }
        mime: { type: string, maxLength: 255 }
        bytes: { type: integer, format: int64, minimum: 1 }
        waveform: { $ref: '#/components/schemas/Waveform' }
        asFile:
          type: boolean
          description: Keep the content as a plain file. It is not played inline, so no duration limit applies.
    Upload:
      type: object
      required: [id, target, offset]
      properties:
        id: { type: string, format: uuid }
        target: { type: string, description: 'The path that takes the bytes.' }
        offset: { type: integer, format: int64 }
