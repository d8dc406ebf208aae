# Merged from openapi/*.yaml by `npm run generate`. Edit those files.
openapi: 3.0.3
info:
  title: Awning API
  version: 0.1.0
  description: >
    Team messaging, photo reporting, tasks and forms for retail teams.


    Every operation declares `x-access`, the least that its caller needs:
    `public`, `user` (signed in),

    `member`, `manager` or `admin`. A record outside the caller's access answers
    404.


    A write on an organization whose trial has ended answers 403
    `trial_expired`, unless the operation

    declares `x-allowed-when-expired`. With `x-repeatable-when-expired`, only a
    repeat succeeds.


    A write that requires a `clientId` is idempotent: a repeat changes

    nothing and returns the record as it is now, or 204 when the caller can no
    longer read it. After

    `POST /write-cancellations`, a write that is not stored yet answers 409
    `write_cancelled`.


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
        "200":
          description: The database answers.
        default:
          $ref: "#/components/responses/Error"
  /events:
    get:
      operationId: listEvents
      summary: Page through the caller's events after a sequence.
      description: 410 `cursor_expired` tells the client to drop its cache and fetch again.
      x-access: member
      parameters:
        - name: after
          in: query
          required: true
          schema:
            type: integer
            format: int64
            minimum: 0
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: Events in ascending order.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/EventPage"
        default:
          $ref: "#/components/responses/Error"
  /write-cancellations:
    post:
      operationId: cancelWrite
      summary: Stop one of the caller's writes from taking effect, unless it is
        already stored.
      description: Send it after giving up on a write that got no answer, whose
        request may still arrive.
      x-access: member
      x-allowed-when-expired: true
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/WriteCancellationInput"
      responses:
        "200":
          description: The final state of the write. A repeat answers the same.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/WriteCancellation"
        default:
          $ref: "#/components/responses/Error"
  /ws:
    get:
      operationId: openSocket
      summary: Open the realtime WebSocket.
      x-access: member
      security:
        - queryToken: []
      responses:
        "101":
          description: The frames that the server sends after the upgrade.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ServerFrame"
        default:
          $ref: "#/components/responses/Error"
  /attachments:
    post:
      operationId: startUpload
      summary: Start an upload, or read the state of the upload with this ID.
      description: 413 `file_too_large` above 100 MiB.
      x-access: member
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/UploadInput"
      responses:
        "201":
          description: The upload.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Upload"
        default:
          $ref: "#/components/responses/Error"
  /attachments/{id}/content:
    head:
      operationId: getUploadOffset
      summary: Read how many bytes are stored.
      x-access: member
      parameters:
        - $ref: "#/components/parameters/ID"
      responses:
        "200":
          description: The stored offset.
          headers:
            Upload-Offset:
              required: true
              schema:
                type: integer
                format: int64
        default:
          $ref: "#/components/responses/Error"
    put:
      operationId: uploadChunk
      summary: Append bytes at the stored offset.
      description: 409 `offset_mismatch` carries the stored offset in `Upload-Offset`.
        408 `upload_interrupted` when the body stalls or breaks off.
      x-access: member
      parameters:
        - $ref: "#/components/parameters/ID"
        - name: Content-Range
          in: header
          required: true
          example: bytes 0-1048575/3000000
          schema:
            type: string
      requestBody:
        required: true
        content:
          application/octet-stream:
            schema:
              type: string
              format: binary
      responses:
        "204":
          description: The chunk is stored.
          headers:
            Upload-Offset:
              required: true
              schema:
                type: integer
                format: int64
        default:
          $ref: "#/components/responses/Error"
  /attachments/{id}/complete:
    post:
      operationId: completeUpload
      summary: Join and validate the chunks. A repeat returns the same attachment.
      description: The metadata of an MP4 or MOV video, which can hold its location,
        is erased, also with `asFile`. 409 `upload_incomplete` while bytes are
        missing. 413 `video_too_long` above 60 s and `voice_too_long` above 300
        s.
      x-access: member
      parameters:
        - $ref: "#/components/parameters/ID"
      responses:
        "200":
          description: The attachment.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Attachment"
        default:
          $ref: "#/components/responses/Error"
  /attachments/{id}:
    get:
      operationId: downloadAttachment
      summary: Download an attachment.
      description: Supports `Range` and `If-None-Match`.
      x-access: member
      parameters:
        - $ref: "#/components/parameters/ID"
      responses:
        "200":
          description: The bytes.
          content:
            "*/*":
              schema:
                type: string
                format: binary
        "206":
          description: The requested range.
        "304":
          description: The ETag matches.
        "416":
          description: The range is outside the file.
        default:
          $ref: "#/components/responses/Error"
  /attachments/{id}/thumbnail:
    get:
      operationId: downloadThumbnail
      summary: Download the JPEG thumbnail.
      description: Supports `Range` and `If-None-Match`.
      x-access: member
      parameters:
        - $ref: "#/components/parameters/ID"
      responses:
        "200":
          description: The bytes.
          content:
            "*/*":
              schema:
                type: string
                format: binary
        "206":
          description: The requested range.
        "304":
          description: The ETag matches.
        "416":
          description: The range is outside the file.
        default:
          $ref: "#/components/responses/Error"
    put:
      operationId: uploadPoster
      summary: Set the image that becomes the thumbnail of a video.
      description: Takes up to 2 MiB. It changes nothing once the upload has a poster
        or is complete.
      x-access: member
      parameters:
        - $ref: "#/components/parameters/ID"
      requestBody:
        required: true
        content:
          application/octet-stream:
            schema:
              type: string
              format: binary
      responses:
        "204":
          description: The poster is stored.
        default:
          $ref: "#/components/responses/Error"
  /auth/code:
    post:
      operationId: requestSignInCode
      summary: E-mail a sign-in code.
      description: The answer is the same whether or not the address has an account.
        Errors are 429 `rate_limited` and 503 `mail_unavailable`.
      x-access: public
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - email
              properties:
                email:
                  type: string
                  maxLength: 254
      responses:
        "204":
          description: The code was sent.
        default:
          $ref: "#/components/responses/Error"
  /auth/verify:
    post:
      operationId: verifySignInCode
      summary: Exchange the latest code for a session token.
      description: Errors are 401 `invalid_code`, `code_expired` and `too_many_attempts`.
      x-access: public
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - email
                - code
              properties:
                email:
                  type: string
                  maxLength: 254
                code:
                  type: string
                  maxLength: 20
      responses:
        "200":
          description: The caller is signed in.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/SessionToken"
        default:
          $ref: "#/components/responses/Error"
  /auth/sign-out:
    post:
      operationId: signOut
      summary: Revoke this login session and close its sockets.
      x-access: user
      x-allowed-when-expired: true
      responses:
        "204":
          description: The session is revoked.
        default:
          $ref: "#/components/responses/Error"
  /broadcasts:
    get:
      operationId: listBroadcasts
      summary: List the broadcasts that the caller received or sent.
      x-access: member
      parameters:
        - name: filter
          in: query
          schema:
            $ref: "#/components/schemas/BroadcastFilter"
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: Broadcasts, newest first.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/BroadcastPage"
        default:
          $ref: "#/components/responses/Error"
    post:
      operationId: sendBroadcast
      summary: Send an announcement or a directive.
      description: >
        The recipients are the active members of the audience at this moment,
        without the sender.

        Errors include 400 `empty_audience` and 409 `attachment_missing`.
      x-access: manager
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/BroadcastInput"
      responses:
        "201":
          description: The broadcast.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Broadcast"
        "204":
          $ref: "#/components/responses/StoredWithoutRecord"
        default:
          $ref: "#/components/responses/Error"
  /broadcasts/{id}:
    get:
      operationId: getBroadcast
      summary: Read a broadcast. This does not record a read.
      x-access: member
      parameters:
        - $ref: "#/components/parameters/ID"
      responses:
        "200":
          description: The broadcast.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Broadcast"
        default:
          $ref: "#/components/responses/Error"
    delete:
      operationId: retractBroadcast
      summary: Erase the content of one of the caller's broadcasts.
      x-access: member
      x-repeatable-when-expired: true
      parameters:
        - $ref: "#/components/parameters/ID"
      responses:
        "200":
          description: The broadcast without its content.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Broadcast"
        default:
          $ref: "#/components/responses/Error"
  /broadcasts/{id}/read:
    put:
      operationId: markBroadcastRead
      summary: Record that the caller opened a broadcast.
      description: The first time is kept. On a retracted broadcast nothing changes.
      x-access: member
      x-allowed-when-expired: true
      parameters:
        - $ref: "#/components/parameters/ID"
      responses:
        "200":
          description: The caller's receipt.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/BroadcastReceipt"
        default:
          $ref: "#/components/responses/Error"
  /broadcasts/{id}/acknowledge:
    post:
      operationId: acknowledgeBroadcast
      summary: Acknowledge a directive, which also records the read.
      description: The first time is kept. On a retracted directive nothing changes.
        An announcement is 409 `not_a_directive`.
      x-access: member
      parameters:
        - $ref: "#/components/parameters/ID"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/AcknowledgementInput"
      responses:
        "200":
          description: The caller's receipt.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/BroadcastReceipt"
        "204":
          $ref: "#/components/responses/StoredWithoutRecord"
        default:
          $ref: "#/components/responses/Error"
  /broadcasts/{id}/receipts:
    get:
      operationId: listBroadcastReceipts
      summary: List the pending or the completed receipts of one of the caller's
        broadcasts.
      x-access: member
      parameters:
        - $ref: "#/components/parameters/ID"
        - name: status
          in: query
          required: true
          schema:
            $ref: "#/components/schemas/ReceiptStatus"
        - name: q
          in: query
          description: Part of the name of a recipient or of their location.
          schema:
            type: string
            maxLength: 100
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: Pending receipts by name, or completed receipts with the latest
            first.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/BroadcastReceiptPage"
        default:
          $ref: "#/components/responses/Error"
  /broadcasts/{id}/remind:
    post:
      operationId: remindBroadcastRecipients
      summary: Notify the pending recipients of one of the caller's broadcasts.
      description: Errors include 409 `broadcast_retracted` and `nobody_pending`, and
        429 `reminder_too_soon`.
      x-access: manager
      parameters:
        - $ref: "#/components/parameters/ID"
      responses:
        "200":
          description: The stats, with the time from which the next reminder is allowed.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/BroadcastStats"
        default:
          $ref: "#/components/responses/Error"
  /workspaces:
    get:
      operationId: listWorkspaces
      summary: List the caller's workspaces.
      x-access: member
      parameters:
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: Workspaces in ID order.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/WorkspacePage"
        default:
          $ref: "#/components/responses/Error"
    post:
      operationId: createWorkspace
      summary: Create a workspace. The caller becomes a member.
      x-access: manager
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/WorkspaceInput"
      responses:
        "201":
          description: The workspace.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Workspace"
        default:
          $ref: "#/components/responses/Error"
  /workspaces/{id}:
    get:
      operationId: getWorkspace
      summary: Read a workspace with its member IDs.
      description: An admin can also read one that they do not belong to, without its
        `lastMessage`.
      x-access: member
      parameters:
        - $ref: "#/components/parameters/ID"
      responses:
        "200":
          description: The workspace.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Workspace"
        default:
          $ref: "#/components/responses/Error"
    patch:
      operationId: renameWorkspace
      summary: Rename a workspace.
      description: Allowed to managers who belong to it and to every admin.
      x-access: manager
      parameters:
        - $ref: "#/components/parameters/ID"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/WorkspaceChanges"
      responses:
        "200":
          description: The workspace.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Workspace"
        default:
          $ref: "#/components/responses/Error"
  /workspaces/{id}/members:
    post:
      operationId: addWorkspaceMembers
      summary: Add members to a workspace. Its earlier messages are readable to them
        and count as read.
      description: Allowed to managers who belong to it and to every admin.
      x-access: manager
      parameters:
        - $ref: "#/components/parameters/ID"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/WorkspaceMembersInput"
      responses:
        "200":
          description: The workspace.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Workspace"
        default:
          $ref: "#/components/responses/Error"
  /workspaces/{id}/members/{memberId}:
    delete:
      operationId: removeWorkspaceMember
      summary: Remove a member from a workspace.
      description: Allowed to managers who belong to it and to every admin.
      x-access: manager
      parameters:
        - $ref: "#/components/parameters/ID"
        - name: memberId
          in: path
          required: true
          schema:
            type: string
            format: uuid
      responses:
        "204":
          description: The member does not belong to the workspace.
        default:
          $ref: "#/components/responses/Error"
  /workspaces/{id}/leave:
    post:
      operationId: leaveWorkspace
      summary: Remove the caller from a workspace.
      x-access: member
      parameters:
        - $ref: "#/components/parameters/ID"
      responses:
        "204":
          description: The caller has left.
        default:
          $ref: "#/components/responses/Error"
  /org-workspaces:
    get:
      operationId: listOrgWorkspaces
      summary: List every workspace of the organization, without `lastMessage`.
      x-access: admin
      parameters:
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: Workspaces in ID order.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/WorkspacePage"
        default:
          $ref: "#/components/responses/Error"
  /workspaces/{id}/topics:
    get:
      operationId: listTopics
      summary: List the open or the archived topics.
      x-access: member
      parameters:
        - $ref: "#/components/parameters/ID"
        - name: archived
          in: query
          schema:
            type: boolean
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: Topics with the newest activity first.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/TopicPage"
        default:
          $ref: "#/components/responses/Error"
    post:
      operationId: createTopic
      summary: Create a topic.
      x-access: member
      parameters:
        - $ref: "#/components/parameters/ID"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/TopicInput"
      responses:
        "201":
          description: The topic.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Topic"
        default:
          $ref: "#/components/responses/Error"
  /topics/{id}:
    get:
      operationId: getTopic
      summary: Read a topic.
      x-access: member
      parameters:
        - $ref: "#/components/parameters/ID"
      responses:
        "200":
          description: The topic.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Topic"
        default:
          $ref: "#/components/responses/Error"
    patch:
      operationId: updateTopic
      summary: Rename, archive or restore a topic.
      description: Allowed to its creator, managers and admins.
      x-access: member
      parameters:
        - $ref: "#/components/parameters/ID"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/TopicChanges"
      responses:
        "200":
          description: The topic.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Topic"
        default:
          $ref: "#/components/responses/Error"
  /topics/{id}/messages:
    get:
      operationId: listMessages
      summary: List the latest messages, or those before, after or around a sequence.
      x-access: member
      parameters:
        - $ref: "#/components/parameters/ID"
        - name: before
          in: query
          description: Exclusive.
          schema:
            type: integer
            format: int64
            minimum: 0
        - name: after
          in: query
          description: Exclusive.
          schema:
            type: integer
            format: int64
            minimum: 0
        - name: around
          in: query
          description: Inclusive.
          schema:
            type: integer
            format: int64
            minimum: 0
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: Messages in ascending sequence.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/MessagePage"
        default:
          $ref: "#/components/responses/Error"
    post:
      operationId: sendMessage
      summary: Send a message.
      description: Errors include 409 `topic_archived`, `conversation_closed` and
        `attachment_missing`, and 429 `rate_limited`.
      x-access: member
      parameters:
        - $ref: "#/components/parameters/ID"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/MessageInput"
      responses:
        "201":
          description: The message.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Message"
        "204":
          $ref: "#/components/responses/StoredWithoutRecord"
        default:
          $ref: "#/components/responses/Error"
  /messages/{id}:
    delete:
      operationId: deleteMessage
      summary: Delete one of the caller's messages.
      description: >
        An ID that was never stored answers 404, and a send that arrives later
        with that `clientId` is refused

        with 409 `write_cancelled`.
      x-access: member
      x-repeatable-when-expired: true
      parameters:
        - $ref: "#/components/parameters/ID"
      responses:
        "200":
          description: The message without its content.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Message"
        default:
          $ref: "#/components/responses/Error"
  /topics/{id}/read-marker:
    put:
      operationId: markTopicRead
      summary: Move the caller's read marker forward.
      x-access: member
      x-allowed-when-expired: true
      parameters:
        - $ref: "#/components/parameters/ID"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ReadMarkerInput"
      responses:
        "200":
          description: The unread state after the move.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/TopicUnread"
        default:
          $ref: "#/components/responses/Error"
  /unread:
    get:
      operationId: listUnread
      summary: List the caller's topics that have unread messages.
      x-access: member
      responses:
        "200":
          description: One item for each such topic.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/TopicUnreadList"
        default:
          $ref: "#/components/responses/Error"
  /conversations:
    get:
      operationId: listConversations
      summary: List the caller's direct conversations.
      x-access: member
      parameters:
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: Topics in ID order.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/TopicPage"
        default:
          $ref: "#/components/responses/Error"
    post:
      operationId: openConversation
      summary: Return the caller's conversation with a member, and create it when
        there is none.
      description: A conversation is a topic with `participantIds`, and takes the
        message and read marker routes.
      x-access: member
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ConversationInput"
      responses:
        "200":
          description: The only conversation of the two.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Topic"
        default:
          $ref: "#/components/responses/Error"
  /form-templates:
    get:
      operationId: listFormTemplates
      summary: List the templates that the caller can fill. Admins also receive drafts
        and retired templates.
      x-access: member
      responses:
        "200":
          description: The built-in templates, then the others by name.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/FormTemplateList"
        default:
          $ref: "#/components/responses/Error"
    post:
      operationId: createFormTemplate
      summary: Create a template as a draft.
      description: 409 `template_changed` when `id` names a template with another
        definition.
      x-access: admin
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/FormTemplateInput"
      responses:
        "201":
          description: The template.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/FormTemplate"
        default:
          $ref: "#/components/responses/Error"
  /form-templates/{id}/draft:
    put:
      operationId: saveFormDraft
      summary: Save the next version of a template without publishing it.
      description: On a built-in template this creates the organization's own copy,
        which keeps the ID.
      x-access: admin
      parameters:
        - $ref: "#/components/parameters/ID"
        - $ref: "#/components/parameters/TemplateRevision"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/FormDefinition"
      responses:
        "200":
          description: The template.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/FormTemplate"
        default:
          $ref: "#/components/responses/Error"
    delete:
      operationId: discardFormDraft
      summary: Discard the unpublished version. A template that was never published is
        deleted.
      x-access: admin
      parameters:
        - $ref: "#/components/parameters/ID"
        - $ref: "#/components/parameters/TemplateRevision"
      responses:
        "204":
          description: The draft is gone.
        default:
          $ref: "#/components/responses/Error"
  /form-templates/{id}/publish:
    post:
      operationId: publishFormTemplate
      summary: Publish the draft, or offer a retired template again.
      description: 400 `invalid_input` names `fields`, `fields.<index>.label` or
        `fields.<index>.options`.
      x-access: admin
      parameters:
        - $ref: "#/components/parameters/ID"
        - $ref: "#/components/parameters/TemplateRevision"
      responses:
        "200":
          description: The template.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/FormTemplate"
        default:
          $ref: "#/components/responses/Error"
  /form-templates/{id}/retire:
    post:
      operationId: retireFormTemplate
      summary: Stop accepting submissions of a template.
      description: 409 `template_unpublished` when it was never published.
      x-access: admin
      parameters:
        - $ref: "#/components/parameters/ID"
      responses:
        "200":
          description: The template.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/FormTemplate"
        default:
          $ref: "#/components/responses/Error"
  /form-templates/{id}/export:
    get:
      operationId: exportSubmissions
      summary: Download the submissions of a template that the caller can read, oldest
        first.
      description: 403 `forbidden` unless the caller holds the approver role of one of
        its versions.
      x-access: manager
      parameters:
        - $ref: "#/components/parameters/ID"
        - name: decimalComma
          in: query
          description: Write decimal commas and separate cells with semicolons, as
            spreadsheets in such locales expect.
          schema:
            type: boolean
      responses:
        "200":
          description: UTF-8 CSV with a byte order mark.
          content:
            text/csv:
              schema:
                type: string
        default:
          $ref: "#/components/responses/Error"
  /form-submissions:
    get:
      operationId: listSubmissions
      summary: List submissions, newest first.
      x-access: member
      parameters:
        - name: scope
          in: query
          required: true
          schema:
            $ref: "#/components/schemas/SubmissionScope"
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: One page.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/SubmissionPage"
        default:
          $ref: "#/components/responses/Error"
    post:
      operationId: createSubmission
      summary: Submit a form under any published version of its template.
      description: >
        400 `invalid_input` maps each field key, or `<key>.<index>.description`
        and `<key>.<index>.amount`, to

        `required`, `invalid`, `negative`, `too_large`, `too_long`, `too_many`,
        `end_before_start`,

        `unknown_option` or `unknown_field`. 409 `template_retired`,
        `currency_changed` or `attachment_missing`.
      x-access: member
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/SubmissionInput"
      responses:
        "201":
          description: The submission.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Submission"
        "204":
          $ref: "#/components/responses/StoredWithoutRecord"
        default:
          $ref: "#/components/responses/Error"
  /form-submissions/{id}:
    get:
      operationId: getSubmission
      summary: Read a submission, as its submitter or as a holder of its approver role.
      x-access: member
      parameters:
        - $ref: "#/components/parameters/ID"
      responses:
        "200":
          description: The submission.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Submission"
        default:
          $ref: "#/components/responses/Error"
  /form-submissions/{id}/status:
    post:
      operationId: setSubmissionStatus
      summary: Approve, reject or withdraw a submission.
      description: >
        The first change wins, and its repeat by the same member succeeds. Any
        other change is 409

        `submission_closed`, whose `fields` hold the current `status` and, after
        a decision, the `reviewerId`.
      x-access: member
      x-repeatable-when-expired: true
      parameters:
        - $ref: "#/components/parameters/ID"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/SubmissionStatusInput"
      responses:
        "200":
          description: The submission.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Submission"
        default:
          $ref: "#/components/responses/Error"
  /form-submissions/{id}/seen-marker:
    put:
      operationId: markSubmissionSeen
      summary: Record that the submitter has seen the decision. It changes nothing for
        another reader.
      x-access: member
      x-allowed-when-expired: true
      parameters:
        - $ref: "#/components/parameters/ID"
      responses:
        "200":
          description: The submission.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Submission"
        default:
          $ref: "#/components/responses/Error"
  /gallery:
    get:
      operationId: listGalleryItems
      summary: List the images and videos of the messages, broadcasts and photo
        requests that the caller can read.
      description: Filters combine. A broadcast has no location, channel or workspace,
        so those filters exclude it.
      x-access: member
      parameters:
        - name: locationId
          in: query
          schema:
            type: string
            format: uuid
        - name: channel
          in: query
          schema:
            $ref: "#/components/schemas/Channel"
        - name: workspaceId
          in: query
          schema:
            type: string
            format: uuid
        - name: from
          in: query
          description: Inclusive.
          schema:
            type: string
            format: date-time
        - name: to
          in: query
          description: Exclusive.
          schema:
            type: string
            format: date-time
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: Items with the newest first.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/GalleryPage"
        default:
          $ref: "#/components/responses/Error"
  /gallery/latest:
    get:
      operationId: listLatestImages
      summary: List the latest image of each location, among those that the caller can
        read.
      x-access: member
      responses:
        "200":
          description: One item for each location that has such an image, with the newest
            first.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/GalleryItemList"
        default:
          $ref: "#/components/responses/Error"
  /gallery/seen-marker:
    put:
      operationId: markGallerySeen
      summary: Move the caller's seen marker forward. The badge counts others' items
        after it.
      x-access: member
      x-allowed-when-expired: true
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/GallerySeenInput"
      responses:
        "204":
          description: The marker is at or past `seenAt`.
        default:
          $ref: "#/components/responses/Error"
  /me:
    get:
      operationId: getMe
      summary: Read the caller, their organization and the event sequence to sync from.
      x-access: user
      responses:
        "200":
          description: The caller.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Me"
        default:
          $ref: "#/components/responses/Error"
    delete:
      operationId: deleteAccount
      summary: Erase the caller's e-mail address and name, and end their membership
        and login sessions.
      description: 409 `last_admin` when no admin would remain.
      x-access: user
      x-allowed-when-expired: true
      responses:
        "204":
          description: The account is deleted.
        default:
          $ref: "#/components/responses/Error"
  /me/membership:
    patch:
      operationId: updateProfile
      summary: Change the caller's display name.
      x-access: member
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ProfileChanges"
      responses:
        "200":
          description: The member.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Member"
        default:
          $ref: "#/components/responses/Error"
    delete:
      operationId: leaveOrg
      summary: End the caller's membership.
      description: 409 `last_admin` when no admin would remain.
      x-access: member
      x-allowed-when-expired: true
      responses:
        "204":
          description: The caller has left.
        default:
          $ref: "#/components/responses/Error"
  /orgs:
    post:
      operationId: createOrg
      summary: Create an organization, start its trial and become its admin.
      description: 409 `already_member` when the caller has an active membership.
      x-access: user
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/OrgInput"
      responses:
        "201":
          description: The organization.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Org"
        default:
          $ref: "#/components/responses/Error"
  /org:
    patch:
      operationId: updateOrg
      summary: Change the name or currency of the caller's organization.
      x-access: admin
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/OrgChanges"
      responses:
        "200":
          description: The organization.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Org"
        default:
          $ref: "#/components/responses/Error"
    delete:
      operationId: closeOrg
      summary: Delete the caller's organization with all its data.
      description: 409 `members_remain` unless the caller is the only active member.
      x-access: admin
      x-allowed-when-expired: true
      responses:
        "204":
          description: The organization is deleted.
        default:
          $ref: "#/components/responses/Error"
  /invites:
    get:
      operationId: listInvites
      summary: List the invites, including those that ended in the last 30 days.
      x-access: admin
      parameters:
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: Invites in descending order of creation.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/InvitePage"
        default:
          $ref: "#/components/responses/Error"
    post:
      operationId: createInvite
      summary: Create an invite code.
      x-access: admin
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/InviteInput"
      responses:
        "201":
          description: The invite.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Invite"
        default:
          $ref: "#/components/responses/Error"
  /invites/{id}:
    delete:
      operationId: revokeInvite
      summary: Delete an invite so that its code is unknown.
      x-access: admin
      x-allowed-when-expired: true
      parameters:
        - $ref: "#/components/parameters/ID"
      responses:
        "204":
          description: The invite is revoked.
        default:
          $ref: "#/components/responses/Error"
  /invites/preview:
    post:
      operationId: previewInvite
      summary: Read what an invite code leads to without using it.
      description: Errors are those of `acceptInvite`.
      x-access: user
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/InviteCode"
      responses:
        "200":
          description: The organization and role.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/InvitePreview"
        default:
          $ref: "#/components/responses/Error"
  /invites/accept:
    post:
      operationId: acceptInvite
      summary: Join an organization with an invite code.
      description: >
        Errors are 404 `invite_unknown`, 429 `rate_limited` after 10 unknown
        codes in an hour, and 409 `invite_expired`,

        `invite_used`, `already_member` and `invite_outdated` (the invite is
        older than the end of the caller's membership).
      x-access: user
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/InviteAcceptance"
      responses:
        "201":
          description: The membership.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Member"
        default:
          $ref: "#/components/responses/Error"
  /members:
    get:
      operationId: listMembers
      summary: List the members.
      x-access: member
      parameters:
        - name: includeInactive
          in: query
          description: Also list former members, whose names history shows.
          schema:
            type: boolean
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: Members in ID order.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/MemberPage"
        default:
          $ref: "#/components/responses/Error"
  /members/{id}:
    patch:
      operationId: updateMember
      summary: Change a member's role, teams or location.
      description: 409 `last_admin` when no admin would remain.
      x-access: admin
      parameters:
        - $ref: "#/components/parameters/ID"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/MemberChanges"
      responses:
        "200":
          description: The member.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Member"
        default:
          $ref: "#/components/responses/Error"
    delete:
      operationId: removeMember
      summary: End a member's access.
      description: 409 `last_admin` when no admin would remain.
      x-access: admin
      x-allowed-when-expired: true
      parameters:
        - $ref: "#/components/parameters/ID"
      responses:
        "204":
          description: The member is removed.
        default:
          $ref: "#/components/responses/Error"
  /teams:
    get:
      operationId: listTeams
      summary: List the teams.
      x-access: member
      parameters:
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: Teams in ID order.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/TeamPage"
        default:
          $ref: "#/components/responses/Error"
    post:
      operationId: createTeam
      summary: Create a team.
      description: 409 `duplicate_name` when a team has that name.
      x-access: admin
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/TeamInput"
      responses:
        "201":
          description: The team.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Team"
        default:
          $ref: "#/components/responses/Error"
  /teams/{id}:
    patch:
      operationId: updateTeam
      summary: Rename a team or change its members.
      description: 409 `duplicate_name` when another team has that name.
      x-access: admin
      parameters:
        - $ref: "#/components/parameters/ID"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/TeamChanges"
      responses:
        "200":
          description: The team.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Team"
        default:
          $ref: "#/components/responses/Error"
    delete:
      operationId: deleteTeam
      summary: Delete a team. It stays listed with `deletedAt` so that history keeps
        its name.
      x-access: admin
      parameters:
        - $ref: "#/components/parameters/ID"
      responses:
        "200":
          description: The deleted team.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Team"
        default:
          $ref: "#/components/responses/Error"
  /locations:
    get:
      operationId: listLocations
      summary: List the locations.
      x-access: member
      parameters:
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: Locations in ID order.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/LocationPage"
        default:
          $ref: "#/components/responses/Error"
    post:
      operationId: createLocation
      summary: Create a location.
      description: 409 `duplicate_name` when a location has that name.
      x-access: admin
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/LocationInput"
      responses:
        "201":
          description: The location.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Location"
        default:
          $ref: "#/components/responses/Error"
  /locations/{id}:
    patch:
      operationId: updateLocation
      summary: Change a location's name or channel.
      description: 409 `duplicate_name` when another location has that name.
      x-access: admin
      parameters:
        - $ref: "#/components/parameters/ID"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/LocationChanges"
      responses:
        "200":
          description: The location.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Location"
        default:
          $ref: "#/components/responses/Error"
    delete:
      operationId: deleteLocation
      summary: Delete a location. It stays listed with `deletedAt` so that history
        keeps its name.
      x-access: admin
      parameters:
        - $ref: "#/components/parameters/ID"
      responses:
        "200":
          description: The deleted location.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Location"
        default:
          $ref: "#/components/responses/Error"
  /photo-requests:
    get:
      operationId: listPhotoRequests
      summary: List the photo requests that the caller reviews or answers.
      description: A request is created by `sendBroadcast`, and deleted with its
        photos by `retractBroadcast`.
      x-access: member
      parameters:
        - name: isOpen
          in: query
          description: When true, only the requests that the caller's location still has
            to answer.
          schema:
            type: boolean
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: Requests, newest first.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PhotoRequestPage"
        default:
          $ref: "#/components/responses/Error"
  /photo-requests/{id}:
    get:
      operationId: getPhotoRequest
      summary: Read a photo request.
      x-access: member
      parameters:
        - $ref: "#/components/parameters/ID"
      responses:
        "200":
          description: The request.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PhotoRequest"
        default:
          $ref: "#/components/responses/Error"
  /photo-requests/{id}/board:
    get:
      operationId: getPhotoBoard
      summary: Read the response of every location, as the sender or an admin.
      x-access: member
      parameters:
        - $ref: "#/components/parameters/ID"
      responses:
        "200":
          description: Responses in no order, without those of locations that were deleted
            before they answered.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PhotoBoard"
        default:
          $ref: "#/components/responses/Error"
  /photo-requests/{id}/export:
    get:
      operationId: exportPhotoBoard
      summary: Download the board, as the sender or an admin.
      x-access: member
      parameters:
        - $ref: "#/components/parameters/ID"
        - name: decimalComma
          in: query
          description: Separate cells with semicolons, as spreadsheets in locales with a
            decimal comma expect.
          schema:
            type: boolean
      responses:
        "200":
          description: UTF-8 CSV with a byte order mark, and one row for each location.
          content:
            text/csv:
              schema:
                type: string
        default:
          $ref: "#/components/responses/Error"
  /photo-requests/{id}/remind:
    post:
      operationId: remindPhotoRequestLocations
      summary: Notify the locations that still have to answer, as the sender or an
        admin.
      description: Errors include 409 `no_location_missing` and 429 `reminder_too_soon`.
      x-access: member
      parameters:
        - $ref: "#/components/parameters/ID"
      responses:
        "200":
          description: The request, with the time from which the next reminder is allowed.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PhotoRequest"
        default:
          $ref: "#/components/responses/Error"
  /photo-responses/{id}/answers:
    post:
      operationId: answerPhotoRequest
      summary: Send photos for the caller's location, or decline with a reason.
      description: >
        Every answer is stored. It leaves the status unchanged when it belongs
        to an earlier attempt, when the

        response is approved, and when it declines after a colleague's photos.
      x-access: member
      parameters:
        - $ref: "#/components/parameters/ID"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/PhotoAnswerInput"
      responses:
        "201":
          description: The response.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PhotoRequestResponse"
        "204":
          $ref: "#/components/responses/StoredWithoutRecord"
        default:
          $ref: "#/components/responses/Error"
  /photo-responses/{id}/reviews:
    post:
      operationId: reviewPhotoResponse
      summary: Approve a location's photos or request a retake, as the sender or an
        admin.
      description: Errors include 409 `response_changed`, `response_not_reviewable`
        and, for a retake, `location_deleted`.
      x-access: member
      parameters:
        - $ref: "#/components/parameters/ID"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/PhotoReviewInput"
      responses:
        "201":
          description: The response.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PhotoRequestResponse"
        default:
          $ref: "#/components/responses/Error"
  /preferences:
    get:
      operationId: getPreferences
      summary: Read the caller's mutes, quiet hours and blocks.
      x-access: member
      responses:
        "200":
          description: The preferences.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Preferences"
        default:
          $ref: "#/components/responses/Error"
  /preferences/mutes/{id}:
    put:
      operationId: setMute
      summary: Mute or unmute a workspace, a topic or a conversation.
      description: A mute stops notifications, except for mentions. Unread counts do
        not change.
      x-access: member
      parameters:
        - $ref: "#/components/parameters/ID"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/MuteInput"
      responses:
        "200":
          description: The preferences.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Preferences"
        "204":
          $ref: "#/components/responses/StoredWithoutRecord"
        default:
          $ref: "#/components/responses/Error"
  /preferences/quiet-hours:
    put:
      operationId: setQuietHours
      summary: Set or clear the daily period without notifications.
      x-access: member
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/QuietHoursInput"
      responses:
        "200":
          description: The preferences.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Preferences"
        "204":
          $ref: "#/components/responses/StoredWithoutRecord"
        default:
          $ref: "#/components/responses/Error"
  /preferences/blocks/{id}:
    put:
      operationId: setBlock
      summary: Block or unblock direct messages from a member.
      description: A block closes the conversation in both directions. It affects
        nothing else.
      x-access: member
      x-allowed-when-expired: true
      parameters:
        - $ref: "#/components/parameters/ID"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/BlockInput"
      responses:
        "200":
          description: The preferences.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Preferences"
        "204":
          $ref: "#/components/responses/StoredWithoutRecord"
        default:
          $ref: "#/components/responses/Error"
  /push-token:
    put:
      operationId: registerPushToken
      summary: Send the caller's notifications to this device.
      description: The token belongs to this login session and ends with it. It
        replaces the session's previous token, and any other session loses it.
      x-access: member
      x-allowed-when-expired: true
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/PushTokenInput"
      responses:
        "204":
          description: The token is registered.
        default:
          $ref: "#/components/responses/Error"
    delete:
      operationId: unregisterPushToken
      summary: Stop notifications to the device of this login session.
      x-access: user
      x-allowed-when-expired: true
      responses:
        "204":
          description: The session has no token.
        default:
          $ref: "#/components/responses/Error"
  /messages/{id}/reactions:
    put:
      operationId: setReaction
      summary: Add or remove one of the caller's reactions.
      description: A deleted message stays without reactions. Errors include 409
        `topic_archived` and `conversation_closed`.
      x-access: member
      parameters:
        - $ref: "#/components/parameters/ID"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ReactionInput"
      responses:
        "200":
          description: The message.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Message"
        "204":
          $ref: "#/components/responses/StoredWithoutRecord"
        default:
          $ref: "#/components/responses/Error"
  /messages/{id}/reports:
    post:
      operationId: reportMessage
      summary: Report another member's message to the admins.
      description: Nothing changes while the caller has an open report of the message,
        or when it is deleted.
      x-access: member
      x-allowed-when-expired: true
      parameters:
        - $ref: "#/components/parameters/ID"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ReportInput"
      responses:
        "200":
          description: The message is reported.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ReportReference"
        "204":
          $ref: "#/components/responses/StoredWithoutRecord"
        default:
          $ref: "#/components/responses/Error"
  /reports:
    get:
      operationId: listReports
      summary: List the open reports.
      description: A report of the caller's own message is left out, and cannot be
        resolved, unless they are the only admin.
      x-access: admin
      parameters:
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: Reports with the newest first.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ReportPage"
        default:
          $ref: "#/components/responses/Error"
  /reports/{id}/resolution:
    put:
      operationId: resolveReport
      summary: Remove the reported message or dismiss the report.
      description: This closes every open report of the message. The opposite of an
        earlier resolution is 409 `report_resolved`.
      x-access: admin
      x-allowed-when-expired: true
      parameters:
        - $ref: "#/components/parameters/ID"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ReportResolutionInput"
      responses:
        "204":
          description: The report is closed.
        default:
          $ref: "#/components/responses/Error"
  /search:
    get:
      operationId: listSearchResults
      summary: Search the messages, file names, tasks, forms and broadcasts that the
        caller can read.
      description: A record matches when it contains every word of `q`, in any order,
        ignoring case and accents.
      x-access: member
      parameters:
        - name: q
          in: query
          required: true
          schema:
            type: string
            minLength: 1
            maxLength: 200
        - name: type
          in: query
          schema:
            $ref: "#/components/schemas/SearchType"
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: Form templates, then the other results with the newest first.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/SearchPage"
        default:
          $ref: "#/components/responses/Error"
  /tasks:
    get:
      operationId: listTasks
      summary: List the tasks that the caller is assigned or has created.
      x-access: member
      parameters:
        - name: role
          in: query
          description: "`assignee` when absent."
          schema:
            $ref: "#/components/schemas/TaskRole"
        - name: filter
          in: query
          description: "`active` when absent."
          schema:
            $ref: "#/components/schemas/TaskFilter"
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: Active tasks by due time, those without one last. Other tasks
            newest first.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/TaskPage"
        default:
          $ref: "#/components/responses/Error"
    post:
      operationId: createTask
      summary: Assign a task to an active member.
      description: Errors include 400 `assignee_inactive` and 409 `attachment_missing`.
      x-access: member
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/TaskInput"
      responses:
        "201":
          description: The task.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Task"
        "204":
          $ref: "#/components/responses/StoredWithoutRecord"
        default:
          $ref: "#/components/responses/Error"
  /tasks/{id}:
    get:
      operationId: getTask
      summary: Read a task.
      description: Here and on the routes below, a former assignee gets 404
        `task_reassigned`.
      x-access: member
      parameters:
        - $ref: "#/components/parameters/ID"
      responses:
        "200":
          description: The task.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Task"
        default:
          $ref: "#/components/responses/Error"
    patch:
      operationId: updateTask
      summary: Edit or reassign a task.
      description: Allowed to its creator. Errors include 400 `assignee_inactive` and
        409 `task_cancelled`.
      x-access: member
      parameters:
        - $ref: "#/components/parameters/ID"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/TaskChanges"
      responses:
        "200":
          description: The task.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Task"
        "204":
          $ref: "#/components/responses/StoredWithoutRecord"
        default:
          $ref: "#/components/responses/Error"
  /tasks/{id}/status:
    post:
      operationId: changeTaskStatus
      summary: Move a task to another status.
      description: >
        The creator and the assignee move a task from `open` to `in_progress`,
        from there to `done`, and from there

        to `open`. Only the creator moves it to `cancelled`, which is final.
        Errors include 403 `forbidden`, and

        409 `status_unchanged`, `invalid_transition` and `task_cancelled`.
      x-access: member
      parameters:
        - $ref: "#/components/parameters/ID"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/TaskStatusInput"
      responses:
        "200":
          description: The task.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Task"
        "204":
          $ref: "#/components/responses/StoredWithoutRecord"
        default:
          $ref: "#/components/responses/Error"
  /tasks/{id}/comments:
    post:
      operationId: addTaskComment
      summary: Comment on a task. A photo becomes the task's proof.
      description: Errors include 409 `task_cancelled` and `attachment_missing`.
      x-access: member
      parameters:
        - $ref: "#/components/parameters/ID"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/TaskCommentInput"
      responses:
        "201":
          description: The comment.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/TaskActivity"
        "204":
          $ref: "#/components/responses/StoredWithoutRecord"
        default:
          $ref: "#/components/responses/Error"
  /tasks/{id}/activity:
    get:
      operationId: listTaskActivity
      summary: List the comments and changes of a task.
      x-access: member
      parameters:
        - $ref: "#/components/parameters/ID"
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: Entries newest first.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/TaskActivityPage"
        default:
          $ref: "#/components/responses/Error"
  /topics/{id}/tasks:
    get:
      operationId: listTopicTasks
      summary: List the caller's tasks that were made from the messages of a topic.
      x-access: member
      parameters:
        - $ref: "#/components/parameters/ID"
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: Tasks newest first.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/TaskPage"
        default:
          $ref: "#/components/responses/Error"
  /task-seen-markers:
    put:
      operationId: markTasksSeen
      summary: Record the versions of tasks that the caller has seen.
      description: A task with a later change stays unseen. A task outside the
        caller's access is ignored.
      x-access: member
      x-allowed-when-expired: true
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/TaskSeenInput"
      responses:
        "200":
          description: The tasks that the request changed.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/TaskPage"
        default:
          $ref: "#/components/responses/Error"
components:
  securitySchemes:
    bearerToken:
      type: http
      scheme: bearer
      bearerFormat: JWT
    queryToken:
      type: apiKey
      in: query
      name: token
  parameters:
    ID:
      name: id
      in: path
      required: true
      schema:
        type: string
        format: uuid
    Cursor:
      name: cursor
      in: query
      description: The `nextCursor` of the previous page.
      schema:
        type: string
        maxLength: 1000
    Limit:
      name: limit
      in: query
      description: The page size, 50 when absent.
      schema:
        type: integer
        minimum: 1
        maximum: 500
    TemplateRevision:
      name: revision
      in: query
      description: >
        The `revision` that the caller started from. When the template has
        another, the answer is 409

        `template_changed`, unless the request changes nothing, as a repeat
        does.
      schema:
        type: integer
        minimum: 0
  responses:
    Error:
      description: A refusal or a failure.
      content:
        application/json:
          schema:
            $ref: "#/components/schemas/ErrorBody"
    StoredWithoutRecord:
      description: The write is stored, and the caller can no longer read its record.
  schemas:
    ErrorBody:
      type: object
      required:
        - code
        - message
      properties:
        code:
          type: string
          description: A stable machine code.
        message:
          type: string
        fields:
          type: object
          description: The reason for each invalid field.
          additionalProperties:
            type: string
    WriteCancellationInput:
      type: object
      required:
        - writeId
      properties:
        writeId:
          type: string
          format: uuid
          description: The `clientId` of the write.
    WriteCancellation:
      type: object
      required:
        - wasStored
      properties:
        wasStored:
          type: boolean
          description: True when the write took effect before the cancellation.
    EventPage:
      type: object
      required:
        - items
        - lastSequence
        - hasMore
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/ServerEvent"
        lastSequence:
          type: integer
          format: int64
          description: The next value of `after`.
        hasMore:
          type: boolean
    ServerEvent:
      description: A change, with the state that its record has at delivery.
      x-go-type: json.RawMessage
      oneOf:
        - type: object
          required:
            - type
            - sequence
            - data
          properties:
            type:
              type: string
              enum:
                - access.changed
            sequence:
              type: integer
              format: int64
            data:
              $ref: "#/components/schemas/AccessChange"
        - type: object
          description: For the recipients and the sender.
          required:
            - type
            - sequence
            - data
          properties:
            type:
              type: string
              enum:
                - broadcast.new
            sequence:
              type: integer
              format: int64
            data:
              $ref: "#/components/schemas/Broadcast"
        - type: object
          description: For the recipients and the sender.
          required:
            - type
            - sequence
            - data
          properties:
            type:
              type: string
              enum:
                - broadcast.retracted
            sequence:
              type: integer
              format: int64
            data:
              $ref: "#/components/schemas/Broadcast"
        - type: object
          description: For one recipient, who read or acknowledged on any of their devices.
          required:
            - type
            - sequence
            - data
          properties:
            type:
              type: string
              enum:
                - broadcast.receipt
            sequence:
              type: integer
              format: int64
            data:
              $ref: "#/components/schemas/BroadcastReceipt"
        - type: object
          description: For the sender, after sending, a reminder, or the removal of a
            recipient.
          required:
            - type
            - sequence
            - data
          properties:
            type:
              type: string
              enum:
                - broadcast.stats
            sequence:
              type: integer
              format: int64
            data:
              $ref: "#/components/schemas/BroadcastStats"
        - type: object
          description: For the sender, after a recipient read or acknowledged.
          required:
            - type
            - sequence
            - data
          properties:
            type:
              type: string
              enum:
                - receipt.updated
            sequence:
              type: integer
              format: int64
            data:
              $ref: "#/components/schemas/ReceiptUpdate"
        - type: object
          required:
            - type
            - sequence
            - data
          properties:
            type:
              type: string
              enum:
                - workspace.updated
            sequence:
              type: integer
              format: int64
            data:
              $ref: "#/components/schemas/Workspace"
        - type: object
          required:
            - type
            - sequence
            - data
          properties:
            type:
              type: string
              enum:
                - topic.updated
            sequence:
              type: integer
              format: int64
            data:
              $ref: "#/components/schemas/Topic"
        - type: object
          required:
            - type
            - sequence
            - data
          properties:
            type:
              type: string
              enum:
                - message.new
            sequence:
              type: integer
              format: int64
            data:
              $ref: "#/components/schemas/Message"
        - type: object
          required:
            - type
            - sequence
            - data
          properties:
            type:
              type: string
              enum:
                - message.deleted
            sequence:
              type: integer
              format: int64
            data:
              $ref: "#/components/schemas/Message"
        - type: object
          required:
            - type
            - sequence
            - data
          properties:
            type:
              type: string
              enum:
                - topic.read
            sequence:
              type: integer
              format: int64
            data:
              $ref: "#/components/schemas/TopicRead"
        - type: object
          required:
            - type
            - sequence
            - data
          properties:
            type:
              type: string
              enum:
                - template.updated
            sequence:
              type: integer
              format: int64
            data:
              $ref: "#/components/schemas/FormTemplateChange"
        - type: object
          required:
            - type
            - sequence
            - data
          properties:
            type:
              type: string
              enum:
                - submission.updated
            sequence:
              type: integer
              format: int64
            data:
              $ref: "#/components/schemas/Submission"
        - type: object
          required:
            - type
            - sequence
            - data
          properties:
            type:
              type: string
              enum:
                - gallery.seen
            sequence:
              type: integer
              format: int64
            data:
              $ref: "#/components/schemas/GallerySeen"
        - type: object
          required:
            - type
            - sequence
            - data
          properties:
            type:
              type: string
              enum:
                - org.updated
            sequence:
              type: integer
              format: int64
            data:
              $ref: "#/components/schemas/Org"
        - type: object
          required:
            - type
            - sequence
            - data
          properties:
            type:
              type: string
              enum:
                - member.updated
            sequence:
              type: integer
              format: int64
            data:
              $ref: "#/components/schemas/Member"
        - type: object
          required:
            - type
            - sequence
            - data
          properties:
            type:
              type: string
              enum:
                - team.updated
            sequence:
              type: integer
              format: int64
            data:
              $ref: "#/components/schemas/Team"
        - type: object
          required:
            - type
            - sequence
            - data
          properties:
            type:
              type: string
              enum:
                - location.updated
            sequence:
              type: integer
              format: int64
            data:
              $ref: "#/components/schemas/Location"
        - type: object
          description: For its reviewers and respondents, after sending and after a
            reminder.
          required:
            - type
            - sequence
            - data
          properties:
            type:
              type: string
              enum:
                - photo_request.updated
            sequence:
              type: integer
              format: int64
            data:
              $ref: "#/components/schemas/PhotoRequest"
        - type: object
          description: For the organization, after the directive was retracted.
          required:
            - type
            - sequence
            - data
          properties:
            type:
              type: string
              enum:
                - photo_request.deleted
            sequence:
              type: integer
              format: int64
            data:
              $ref: "#/components/schemas/DeletedPhotoRequest"
        - type: object
          description: For the reviewers, and the respondents at this one location.
          required:
            - type
            - sequence
            - data
          properties:
            type:
              type: string
              enum:
                - photo_response.updated
            sequence:
              type: integer
              format: int64
            data:
              $ref: "#/components/schemas/PhotoRequestResponse"
        - type: object
          required:
            - type
            - sequence
            - data
          properties:
            type:
              type: string
              enum:
                - preferences.updated
            sequence:
              type: integer
              format: int64
            data:
              $ref: "#/components/schemas/Preferences"
        - type: object
          required:
            - type
            - sequence
            - data
          properties:
            type:
              type: string
              enum:
                - message.updated
            sequence:
              type: integer
              format: int64
            data:
              $ref: "#/components/schemas/Message"
        - type: object
          required:
            - type
            - sequence
            - data
          properties:
            type:
              type: string
              enum:
                - report.created
            sequence:
              type: integer
              format: int64
            data:
              $ref: "#/components/schemas/ReportReference"
        - type: object
          required:
            - type
            - sequence
            - data
          properties:
            type:
              type: string
              enum:
                - report.resolved
            sequence:
              type: integer
              format: int64
            data:
              $ref: "#/components/schemas/ReportReference"
        - type: object
          required:
            - type
            - sequence
            - data
          properties:
            type:
              type: string
              enum:
                - task.updated
            sequence:
              type: integer
              format: int64
            data:
              $ref: "#/components/schemas/Task"
        - type: object
          required:
            - type
            - sequence
            - data
          properties:
            type:
              type: string
              enum:
                - task.activity
            sequence:
              type: integer
              format: int64
            data:
              $ref: "#/components/schemas/TaskActivity"
    AccessChange:
      type: object
      description: The caller gained or lost access to a record. Drop what is cached
        under it and fetch again.
      required:
        - id
      properties:
        id:
          type: string
          format: uuid
    ServerFrame:
      x-go-type: json.RawMessage
      oneOf:
        - $ref: "#/components/schemas/ServerEvent"
        - type: object
          required:
            - type
          properties:
            type:
              type: string
              enum:
                - ready
                - pong
        - type: object
          required:
            - type
            - data
          properties:
            type:
              type: string
              enum:
                - ack
            data:
              $ref: "#/components/schemas/FrameAck"
        - type: object
          required:
            - type
            - data
          properties:
            type:
              type: string
              enum:
                - error
            data:
              $ref: "#/components/schemas/FrameError"
    FrameError:
      type: object
      required:
        - status
        - code
        - message
      properties:
        clientId:
          type: string
        status:
          type: integer
        code:
          type: string
        message:
          type: string
    Waveform:
      type: array
      description: The loudness of a voice note at equal intervals, in percent.
      maxItems: 64
      items:
        type: integer
        minimum: 0
        maximum: 100
    AttachmentKind:
      type: string
      enum:
        - image
        - video
        - voice
        - file
    Attachment:
      type: object
      required:
        - id
        - kind
        - fileName
        - mime
        - bytes
        - hasThumbnail
      properties:
        id:
          type: string
          format: uuid
        kind:
          $ref: "#/components/schemas/AttachmentKind"
        fileName:
          type: string
        mime:
          type: string
          description: Detected from the content.
        bytes:
          type: integer
          format: int64
        width:
          type: integer
        height:
          type: integer
        durationSec:
          type: integer
        waveform:
          $ref: "#/components/schemas/Waveform"
        hasThumbnail:
          type: boolean
    UploadInput:
      type: object
      required:
        - fileName
        - mime
        - bytes
      properties:
        id:
          type: string
          format: uuid
          description: Chosen by the client so that a repeat resumes the same upload.
        fileName:
          type: string
          minLength: 1
          maxLength: 255
        mime:
          type: string
          maxLength: 255
        bytes:
          type: integer
          format: int64
          minimum: 1
        waveform:
          $ref: "#/components/schemas/Waveform"
        asFile:
          type: boolean
          description: Keep the content as a plain file. It is not played inline, so no
            duration limit applies.
    Upload:
      type: object
      required:
        - id
        - target
        - offset
      properties:
        id:
          type: string
          format: uuid
        target:
          type: string
          description: The path that takes the bytes.
        offset:
          type: integer
          format: int64
    SessionToken:
      type: object
      required:
        - token
      properties:
        token:
          type: string
    User:
      type: object
      required:
        - id
        - email
      properties:
        id:
          type: string
          format: uuid
        email:
          type: string
    BroadcastAudience:
      type: string
      enum:
        - all
        - teams
    BroadcastFilter:
      type: string
      enum:
        - all
        - to_acknowledge
        - sent
    Broadcast:
      type: object
      description: >
        In an event it is the same for all its readers. A response adds
        `receipt` for a recipient and `stats` for

        the sender. Those two have their own versions and events.
      required:
        - id
        - senderId
        - title
        - body
        - audience
        - teamIds
        - isDirective
        - attachmentIds
        - attachments
        - createdAt
        - version
      properties:
        id:
          type: string
          format: uuid
        senderId:
          type: string
          format: uuid
        title:
          type: string
          description: Empty once retracted.
        body:
          type: string
        audience:
          $ref: "#/components/schemas/BroadcastAudience"
        teamIds:
          type: array
          items:
            type: string
            format: uuid
        isDirective:
          type: boolean
        attachmentIds:
          type: array
          items:
            type: string
            format: uuid
        attachments:
          type: array
          items:
            $ref: "#/components/schemas/Attachment"
        createdAt:
          type: string
          format: date-time
        retractedAt:
          type: string
          format: date-time
        photoRequestId:
          type: string
          format: uuid
          description: Set while the directive asks for photos.
        version:
          type: integer
          format: int64
        receipt:
          $ref: "#/components/schemas/BroadcastReceipt"
        stats:
          $ref: "#/components/schemas/BroadcastStats"
    BroadcastPage:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/Broadcast"
        nextCursor:
          type: string
    BroadcastInput:
      type: object
      required:
        - clientId
        - title
        - audience
      properties:
        clientId:
          type: string
          format: uuid
          description: Becomes the ID of the broadcast.
        title:
          type: string
          minLength: 1
          maxLength: 120
        body:
          type: string
          maxLength: 4000
          x-go-type-skip-optional-pointer: true
        audience:
          $ref: "#/components/schemas/BroadcastAudience"
        teamIds:
          type: array
          description: Ignored unless `audience` is `teams`.
          maxItems: 1000
          items:
            type: string
            format: uuid
          x-go-type-skip-optional-pointer: true
        isDirective:
          type: boolean
          x-go-type-skip-optional-pointer: true
        attachmentIds:
          type: array
          maxItems: 10
          items:
            type: string
            format: uuid
          x-go-type-skip-optional-pointer: true
        photoRequest:
          $ref: "#/components/schemas/PhotoRequestInput"
    AcknowledgementInput:
      type: object
      required:
        - clientId
      properties:
        clientId:
          type: string
          format: uuid
    ReceiptStatus:
      type: string
      description: A receipt is pending until a directive is acknowledged or an
        announcement is read.
      enum:
        - pending
        - completed
    BroadcastReceipt:
      type: object
      required:
        - id
        - broadcastId
        - memberId
        - version
      properties:
        id:
          type: string
          format: uuid
        broadcastId:
          type: string
          format: uuid
        memberId:
          type: string
          format: uuid
        readAt:
          type: string
          format: date-time
        acknowledgedAt:
          type: string
          format: date-time
        version:
          type: integer
          format: int64
    BroadcastReceiptPage:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/BroadcastReceipt"
        nextCursor:
          type: string
    BroadcastStats:
      type: object
      description: What only the sender sees. Removed members are not counted.
      required:
        - id
        - recipientCount
        - readCount
        - acknowledgedCount
        - pendingCount
        - version
      properties:
        id:
          type: string
          format: uuid
          description: The ID of the broadcast.
        recipientCount:
          type: integer
        readCount:
          type: integer
        acknowledgedCount:
          type: integer
        pendingCount:
          type: integer
        nextReminderAt:
          type: string
          format: date-time
          description: Absent before the first reminder.
        version:
          type: integer
          format: int64
    ReceiptUpdate:
      type: object
      required:
        - receipt
        - status
        - stats
      properties:
        receipt:
          $ref: "#/components/schemas/BroadcastReceipt"
        status:
          $ref: "#/components/schemas/ReceiptStatus"
        stats:
          $ref: "#/components/schemas/BroadcastStats"
    Workspace:
      type: object
      required:
        - id
        - name
        - createdBy
        - createdAt
        - memberCount
        - version
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        createdBy:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
        memberCount:
          type: integer
        memberIds:
          type: array
          items:
            type: string
            format: uuid
          description: Absent from lists and events.
        lastMessage:
          $ref: "#/components/schemas/Message"
        version:
          type: integer
          format: int64
    WorkspacePage:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/Workspace"
        nextCursor:
          type: string
    WorkspaceInput:
      type: object
      required:
        - name
        - memberIds
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 60
        memberIds:
          type: array
          maxItems: 10000
          items:
            type: string
            format: uuid
    WorkspaceChanges:
      type: object
      required:
        - name
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 60
    WorkspaceMembersInput:
      type: object
      required:
        - memberIds
      properties:
        memberIds:
          type: array
          minItems: 1
          maxItems: 10000
          items:
            type: string
            format: uuid
    Topic:
      type: object
      required:
        - id
        - workspaceId
        - title
        - archived
        - createdBy
        - lastMessageAt
        - version
      properties:
        id:
          type: string
          format: uuid
        workspaceId:
          type: string
          format: uuid
        title:
          type: string
        archived:
          type: boolean
        createdBy:
          type: string
          format: uuid
        participantIds:
          description: >
            The two members of a direct conversation, whose `workspaceId` is its
            own ID. It is `archived` while one

            of them blocks the other or is not a member.
          type: array
          items:
            type: string
            format: uuid
          x-go-type-skip-optional-pointer: true
        lastMessageAt:
          type: string
          format: date-time
          description: The creation time until the first message.
        lastMessage:
          $ref: "#/components/schemas/Message"
        version:
          type: integer
          format: int64
    TopicPage:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/Topic"
        nextCursor:
          type: string
    TopicInput:
      type: object
      required:
        - title
      properties:
        title:
          type: string
          minLength: 1
          maxLength: 80
    TopicChanges:
      type: object
      properties:
        title:
          type: string
          minLength: 1
          maxLength: 80
        archived:
          type: boolean
    MessageKind:
      type: string
      enum:
        - text
        - voice
        - image
        - video
        - file
    Message:
      type: object
      required:
        - id
        - clientId
        - workspaceId
        - topicId
        - sequence
        - senderId
        - kind
        - createdAt
        - version
      properties:
        id:
          type: string
          format: uuid
        clientId:
          type: string
          format: uuid
        workspaceId:
          type: string
          format: uuid
        topicId:
          type: string
          format: uuid
        sequence:
          type: integer
          format: int64
          description: Counts from 1 in each topic, without gaps.
        senderId:
          type: string
          format: uuid
        kind:
          $ref: "#/components/schemas/MessageKind"
        body:
          type: string
        attachmentId:
          type: string
          format: uuid
        attachment:
          $ref: "#/components/schemas/Attachment"
        locationId:
          type: string
          format: uuid
        replyTo:
          type: string
          format: uuid
        quote:
          $ref: "#/components/schemas/MessageQuote"
        mentions:
          type: array
          items:
            $ref: "#/components/schemas/Mention"
          x-go-type-skip-optional-pointer: true
        reactions:
          type: array
          items:
            $ref: "#/components/schemas/Reaction"
          x-go-type-skip-optional-pointer: true
        deletedAt:
          type: string
          format: date-time
        deletedAttachmentId:
          type: string
          format: uuid
          description: What a deleted message had attached. Erase any cached copy of it.
        createdAt:
          type: string
          format: date-time
        version:
          type: integer
          format: int64
    Mention:
      type: object
      required:
        - memberId
        - text
      properties:
        memberId:
          type: string
          format: uuid
        text:
          type: string
          minLength: 2
          maxLength: 100
          description: The part of the body that names the member.
    MessageQuote:
      type: object
      description: The message that a reply answers.
      required:
        - id
        - sequence
        - senderId
        - kind
        - deleted
      properties:
        id:
          type: string
          format: uuid
        sequence:
          type: integer
          format: int64
        senderId:
          type: string
          format: uuid
        kind:
          $ref: "#/components/schemas/MessageKind"
        excerpt:
          type: string
        deleted:
          type: boolean
    MessagePage:
      type: object
      required:
        - items
        - lastSequence
        - lastReadSequence
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/Message"
        lastSequence:
          type: integer
          format: int64
          description: The latest sequence of the topic.
        lastReadSequence:
          type: integer
          format: int64
          description: The read marker of the caller.
        nextCursor:
          type: string
          description: The next `after` when paging by `after`, otherwise the next `before`.
    MessageInput:
      type: object
      required:
        - clientId
        - kind
      properties:
        clientId:
          type: string
          format: uuid
          description: Becomes the ID of the message.
        kind:
          $ref: "#/components/schemas/MessageKind"
        body:
          type: string
          maxLength: 4000
        attachmentId:
          type: string
          format: uuid
        locationId:
          type: string
          format: uuid
        replyTo:
          type: string
          format: uuid
        mentions:
          description: A mention whose text is not in the body is dropped.
          type: array
          maxItems: 50
          items:
            $ref: "#/components/schemas/Mention"
          x-go-type-skip-optional-pointer: true
    MessageSendFrame:
      description: The data of a `message.send` frame.
      allOf:
        - $ref: "#/components/schemas/MessageInput"
        - type: object
          required:
            - topicId
          properties:
            topicId:
              type: string
              format: uuid
    FrameAck:
      type: object
      required:
        - clientId
        - id
        - message
      properties:
        clientId:
          type: string
          format: uuid
        id:
          type: string
          format: uuid
        message:
          $ref: "#/components/schemas/Message"
    ReadMarkerInput:
      type: object
      required:
        - sequence
      properties:
        sequence:
          type: integer
          format: int64
          minimum: 0
    TopicRead:
      type: object
      description: The caller's read marker moved, on any of their devices.
      required:
        - id
      properties:
        id:
          type: string
          format: uuid
    TopicUnread:
      type: object
      required:
        - topicId
        - workspaceId
        - lastReadSequence
        - unreadCount
        - coveredSequence
      properties:
        topicId:
          type: string
          format: uuid
        workspaceId:
          type: string
          format: uuid
        lastReadSequence:
          type: integer
          format: int64
        unreadCount:
          type: integer
          description: Stops at 100.
        coveredSequence:
          type: integer
          format: int64
          description: The topic sequence that `unreadCount` covers.
        mentionSequence:
          type: integer
          format: int64
          description: The latest unread message that mentions the caller.
    TopicUnreadList:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/TopicUnread"
    ConversationInput:
      type: object
      required:
        - memberId
      properties:
        memberId:
          type: string
          format: uuid
    FormTemplateChange:
      type: object
      description: A template changed. Its content depends on the reader's role, so
        fetch the list again.
      required:
        - id
      properties:
        id:
          type: string
          format: uuid
    FormFieldType:
      type: string
      enum:
        - text
        - number
        - money
        - date
        - date_range
        - choice
        - photo
        - line_items
    ApproverRole:
      type: string
      enum:
        - manager
        - admin
      description: Admins also hold the manager role.
    FormTemplateStatus:
      type: string
      enum:
        - draft
        - published
        - retired
    BuiltInForm:
      type: string
      enum:
        - leave
        - travel
        - expense
    FormField:
      type: object
      required:
        - key
        - type
        - label
        - required
      properties:
        key:
          type: string
          pattern: ^[A-Za-z0-9_-]{1,64}$
          description: Unique in its template.
        type:
          $ref: "#/components/schemas/FormFieldType"
        label:
          type: string
          maxLength: 120
        required:
          type: boolean
        options:
          type: array
          maxItems: 100
          items:
            type: string
            maxLength: 120
          x-go-type-skip-optional-pointer: true
    FormDefinition:
      type: object
      required:
        - name
        - fields
        - approverRole
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 60
        fields:
          type: array
          maxItems: 50
          items:
            $ref: "#/components/schemas/FormField"
        approverRole:
          $ref: "#/components/schemas/ApproverRole"
    FormTemplateInput:
      allOf:
        - $ref: "#/components/schemas/FormDefinition"
        - type: object
          properties:
            id:
              type: string
              format: uuid
              description: Chosen by the client so that a repeat saves the same draft.
    FormTemplate:
      description: The latest published version, or the draft of a template that was
        never published.
      allOf:
        - $ref: "#/components/schemas/FormDefinition"
        - type: object
          required:
            - id
            - status
            - version
            - revision
          properties:
            id:
              type: string
              format: uuid
            orgId:
              type: string
              format: uuid
              description: Absent from a built-in template that was never changed.
            builtIn:
              $ref: "#/components/schemas/BuiltInForm"
            status:
              $ref: "#/components/schemas/FormTemplateStatus"
            version:
              type: integer
              description: The `templateVersion` of a new submission. Counts from 1.
            revision:
              type: integer
              description: Counts the changes of the definition that admins edit.
            draft:
              $ref: "#/components/schemas/FormDefinition"
    FormTemplateList:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/FormTemplate"
    FormDateRange:
      type: object
      description: Calendar dates as `yyyy-MM-dd`, both inclusive.
      required:
        - start
        - end
      properties:
        start:
          type: string
        end:
          type: string
    FormLineItem:
      type: object
      required:
        - description
        - amount
      properties:
        description:
          type: string
        amount:
          type: integer
          format: int64
          description: In the currency's minor unit.
    FormValue:
      description: >
        A string for `text`, `choice` and `date` (`yyyy-MM-dd`), a number for
        `number`, an integer in the currency's

        minor unit for `money`, and attachment IDs for `photo`.
      x-go-type: json.RawMessage
      anyOf:
        - type: string
        - type: number
        - $ref: "#/components/schemas/FormDateRange"
        - type: array
          items:
            type: string
        - type: array
          items:
            $ref: "#/components/schemas/FormLineItem"
    FormValues:
      type: object
      description: The value of each filled field, by key.
      additionalProperties:
        $ref: "#/components/schemas/FormValue"
    SubmissionStatus:
      type: string
      enum:
        - submitted
        - approved
        - rejected
        - withdrawn
    SubmissionScope:
      type: string
      description: The caller's own; others' that await the caller's decision; others'
        that no longer do.
      enum:
        - mine
        - pending
        - closed
    Submission:
      type: object
      required:
        - id
        - templateId
        - templateVersion
        - templateName
        - fields
        - approverRole
        - submitterId
        - values
        - attachments
        - currency
        - status
        - hasUnseenDecision
        - createdAt
        - version
      properties:
        id:
          type: string
          format: uuid
        templateId:
          type: string
          format: uuid
        templateVersion:
          type: integer
        templateName:
          type: string
        builtIn:
          $ref: "#/components/schemas/BuiltInForm"
        fields:
          type: array
          description: The fields of `templateVersion`, without their options.
          items:
            $ref: "#/components/schemas/FormField"
        approverRole:
          $ref: "#/components/schemas/ApproverRole"
        submitterId:
          type: string
          format: uuid
        values:
          $ref: "#/components/schemas/FormValues"
        attachments:
          type: array
          items:
            $ref: "#/components/schemas/Attachment"
        currency:
          type: string
          description: The organization's currency at submission.
        total:
          type: integer
          format: int64
          description: The sum of all line items. Absent without any.
        status:
          $ref: "#/components/schemas/SubmissionStatus"
        reviewerId:
          type: string
          format: uuid
        reviewNote:
          type: string
        hasUnseenDecision:
          type: boolean
          description: True from a decision until the submitter has seen it.
        createdAt:
          type: string
          format: date-time
        closedAt:
          type: string
          format: date-time
          description: The time of the decision or withdrawal.
        version:
          type: integer
          format: int64
    SubmissionPage:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/Submission"
        nextCursor:
          type: string
    SubmissionInput:
      type: object
      required:
        - clientId
        - templateId
        - templateVersion
        - values
      properties:
        clientId:
          type: string
          format: uuid
          description: Becomes the ID of the submission.
        templateId:
          type: string
          format: uuid
        templateVersion:
          type: integer
          minimum: 1
          maximum: 1000000
        values:
          $ref: "#/components/schemas/FormValues"
        currency:
          type: string
          maxLength: 3
          description: The currency in which the amounts were entered.
    SubmissionStatusInput:
      type: object
      required:
        - status
      properties:
        status:
          type: string
          enum:
            - approved
            - rejected
            - withdrawn
        reviewNote:
          type: string
          maxLength: 4000
          description: Required for a rejection.
    GallerySource:
      type: string
      enum:
        - message
        - broadcast
        - photo_request
    GalleryItem:
      type: object
      description: An image or a video. `sourceId` and the attachment's ID together
        identify it.
      required:
        - source
        - sourceId
        - senderId
        - createdAt
        - attachment
      properties:
        source:
          $ref: "#/components/schemas/GallerySource"
        sourceId:
          type: string
          format: uuid
          description: The ID of the message, the broadcast or the answer.
        senderId:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
        attachment:
          $ref: "#/components/schemas/Attachment"
        caption:
          type: string
          description: A message body, a broadcast title or the note of an answer.
        locationId:
          type: string
          format: uuid
        workspaceId:
          type: string
          format: uuid
        topicId:
          type: string
          format: uuid
        sequence:
          type: integer
          format: int64
          description: The sequence of the message in its topic.
        photoRequestId:
          type: string
          format: uuid
    GalleryPage:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/GalleryItem"
        nextCursor:
          type: string
    GalleryItemList:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/GalleryItem"
    GallerySeenInput:
      type: object
      required:
        - seenAt
      properties:
        seenAt:
          type: string
          format: date-time
          description: The `createdAt` of the newest item shown.
    GallerySeen:
      type: object
      description: The caller's seen marker moved, on any of their devices.
      required:
        - id
      properties:
        id:
          type: string
          format: uuid
          description: The ID of the member.
    Role:
      type: string
      enum:
        - admin
        - manager
        - member
    OrgStatus:
      type: string
      enum:
        - trial
        - active
        - expired
    Channel:
      type: string
      enum:
        - retail
        - wholesale
        - popup
        - event
        - other
    Me:
      type: object
      required:
        - user
        - eventSequence
        - serverTime
        - badges
      properties:
        user:
          $ref: "#/components/schemas/User"
        member:
          $ref: "#/components/schemas/Member"
        org:
          $ref: "#/components/schemas/Org"
        eventSequence:
          type: integer
          format: int64
        serverTime:
          type: string
          format: date-time
        badges:
          type: object
          description: The count on each tab by tab name.
          additionalProperties:
            type: integer
        renewedToken:
          type: string
          description: A later-expiring token that replaces the one in use.
    Org:
      type: object
      required:
        - id
        - name
        - status
        - trialEndsAt
        - currency
        - createdAt
        - version
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        status:
          $ref: "#/components/schemas/OrgStatus"
        trialEndsAt:
          type: string
          format: date-time
        currency:
          type: string
          description: An ISO 4217 code.
        upgradeContact:
          type: string
          description: The e-mail address, URL or phone number that sells upgrades.
        createdAt:
          type: string
          format: date-time
        version:
          type: integer
          format: int64
    OrgInput:
      type: object
      required:
        - name
        - displayName
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 60
        displayName:
          type: string
          minLength: 1
          maxLength: 60
        currency:
          type: string
          pattern: ^[A-Z]{3}$
          description: An ISO 4217 code, USD when absent.
    OrgChanges:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 60
        currency:
          type: string
          pattern: ^[A-Z]{3}$
          description: An ISO 4217 code.
    ProfileChanges:
      type: object
      required:
        - displayName
      properties:
        displayName:
          type: string
          minLength: 1
          maxLength: 60
    Member:
      type: object
      required:
        - id
        - orgId
        - userId
        - displayName
        - role
        - teamIds
        - active
        - version
      properties:
        id:
          type: string
          format: uuid
        orgId:
          type: string
          format: uuid
        userId:
          type: string
          format: uuid
        displayName:
          type: string
        role:
          $ref: "#/components/schemas/Role"
        teamIds:
          type: array
          items:
            type: string
            format: uuid
        locationId:
          type: string
          format: uuid
        active:
          type: boolean
        version:
          type: integer
          format: int64
    MemberPage:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/Member"
        nextCursor:
          type: string
    MemberChanges:
      type: object
      properties:
        role:
          $ref: "#/components/schemas/Role"
        teamIds:
          type: array
          maxItems: 500
          items:
            type: string
            format: uuid
        locationId:
          type: string
          format: uuid
          nullable: true
    Invite:
      type: object
      required:
        - id
        - code
        - role
        - maxUses
        - useCount
        - teamIds
        - workspaceIds
        - createdBy
        - createdAt
        - expiresAt
      properties:
        id:
          type: string
          format: uuid
        code:
          type: string
        role:
          $ref: "#/components/schemas/Role"
        maxUses:
          type: integer
        useCount:
          type: integer
        usedBy:
          type: string
          format: uuid
          description: The member who used it last.
        teamIds:
          type: array
          items:
            type: string
            format: uuid
        locationId:
          type: string
          format: uuid
        workspaceIds:
          type: array
          items:
            type: string
            format: uuid
        createdBy:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
        expiresAt:
          type: string
          format: date-time
    InvitePage:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/Invite"
        nextCursor:
          type: string
    InviteInput:
      type: object
      description: Whoever accepts the invite receives its teams, location and workspaces.
      required:
        - role
      properties:
        role:
          $ref: "#/components/schemas/Role"
        maxUses:
          type: integer
          minimum: 1
          maximum: 2000
          description: 1 when absent. Only the member role allows more.
        teamIds:
          type: array
          maxItems: 500
          items:
            type: string
            format: uuid
        locationId:
          type: string
          format: uuid
        workspaceIds:
          type: array
          maxItems: 500
          items:
            type: string
            format: uuid
    InviteCode:
      type: object
      required:
        - code
      properties:
        code:
          type: string
          minLength: 1
          maxLength: 20
    InvitePreview:
      type: object
      required:
        - orgName
        - role
      properties:
        orgName:
          type: string
        role:
          $ref: "#/components/schemas/Role"
    InviteAcceptance:
      type: object
      required:
        - code
        - displayName
      properties:
        code:
          type: string
          minLength: 1
          maxLength: 20
        displayName:
          type: string
          minLength: 1
          maxLength: 60
    Team:
      type: object
      required:
        - id
        - name
        - version
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        deletedAt:
          type: string
          format: date-time
        version:
          type: integer
          format: int64
    TeamInput:
      type: object
      required:
        - name
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 60
        memberIds:
          type: array
          maxItems: 10000
          items:
            type: string
            format: uuid
    TeamChanges:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 60
        addMemberIds:
          type: array
          maxItems: 10000
          items:
            type: string
            format: uuid
        removeMemberIds:
          type: array
          maxItems: 10000
          items:
            type: string
            format: uuid
    TeamPage:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/Team"
        nextCursor:
          type: string
    Location:
      type: object
      required:
        - id
        - name
        - channel
        - version
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        channel:
          $ref: "#/components/schemas/Channel"
        deletedAt:
          type: string
          format: date-time
        version:
          type: integer
          format: int64
    LocationInput:
      type: object
      required:
        - name
        - channel
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 60
        channel:
          $ref: "#/components/schemas/Channel"
    LocationChanges:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 60
        channel:
          $ref: "#/components/schemas/Channel"
    LocationPage:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/Location"
        nextCursor:
          type: string
    PhotoRequestScope:
      type: string
      enum:
        - all
        - channels
        - chosen
    PhotoRequestInput:
      type: object
      description: Asks each location in `scope` where a recipient works. Without one
        it is 400 `no_location_reached`.
      required:
        - scope
        - channels
        - locationIds
        - dueAt
      properties:
        scope:
          $ref: "#/components/schemas/PhotoRequestScope"
        channels:
          type: array
          description: Ignored unless `scope` is `channels`.
          maxItems: 5
          items:
            $ref: "#/components/schemas/Channel"
        locationIds:
          type: array
          description: Ignored unless `scope` is `chosen`.
          maxItems: 5000
          items:
            type: string
            format: uuid
        dueAt:
          type: string
          format: date-time
    PhotoRequest:
      type: object
      description: >
        The content is that of the directive. In an event it is the same for all
        its readers. A read adds `response`

        for a respondent and `progress` for a reviewer.
      required:
        - id
        - broadcastId
        - senderId
        - title
        - body
        - attachments
        - dueAt
        - createdAt
        - version
      properties:
        id:
          type: string
          format: uuid
        broadcastId:
          type: string
          format: uuid
        senderId:
          type: string
          format: uuid
        title:
          type: string
        body:
          type: string
        attachments:
          type: array
          items:
            $ref: "#/components/schemas/Attachment"
        dueAt:
          type: string
          format: date-time
        createdAt:
          type: string
          format: date-time
        nextReminderAt:
          type: string
          format: date-time
          description: Absent before the first reminder.
        version:
          type: integer
          format: int64
        response:
          $ref: "#/components/schemas/PhotoRequestResponse"
        progress:
          $ref: "#/components/schemas/PhotoRequestProgress"
    PhotoRequestProgress:
      type: object
      description: Counts of locations.
      required:
        - locationCount
        - submittedCount
        - approvedCount
      properties:
        locationCount:
          type: integer
        submittedCount:
          type: integer
        approvedCount:
          type: integer
    PhotoRequestPage:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/PhotoRequest"
        nextCursor:
          type: string
    DeletedPhotoRequest:
      type: object
      required:
        - id
      properties:
        id:
          type: string
          format: uuid
    PhotoResponseStatus:
      type: string
      description: A response is open while it is `unread`, `read` or `retake_requested`.
      enum:
        - unread
        - read
        - declined
        - submitted
        - retake_requested
        - approved
    PhotoRequestResponse:
      type: object
      required:
        - id
        - photoRequestId
        - locationId
        - status
        - attempt
        - entries
        - version
      properties:
        id:
          type: string
          format: uuid
        photoRequestId:
          type: string
          format: uuid
        locationId:
          type: string
          format: uuid
        status:
          $ref: "#/components/schemas/PhotoResponseStatus"
        attempt:
          type: integer
          description: Starts at 1. Each retake request increments it.
        entries:
          type: array
          description: Answers and reviews, oldest first.
          items:
            $ref: "#/components/schemas/PhotoResponseEntry"
        version:
          type: integer
          format: int64
    PhotoEntryKind:
      type: string
      enum:
        - photos
        - decline
        - retake
        - approval
    PhotoResponseEntry:
      type: object
      required:
        - id
        - kind
        - attempt
        - memberId
        - note
        - attachments
        - createdAt
      properties:
        id:
          type: string
          format: uuid
        kind:
          $ref: "#/components/schemas/PhotoEntryKind"
        attempt:
          type: integer
          description: The attempt that it answers or reviews.
        memberId:
          type: string
          format: uuid
        note:
          type: string
        attachments:
          type: array
          items:
            $ref: "#/components/schemas/Attachment"
        takenAt:
          type: string
          format: date-time
          description: By the phone's clock, so it is unverified.
        createdAt:
          type: string
          format: date-time
          description: When it arrived.
    PhotoBoard:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/PhotoRequestResponse"
    PhotoAnswerInput:
      type: object
      description: Without `attachmentIds` it declines, and `note` is the required reason.
      required:
        - clientId
        - attempt
      properties:
        clientId:
          type: string
          format: uuid
          description: Becomes the ID of the entry.
        attempt:
          type: integer
          minimum: 1
          description: The attempt that the phone showed.
        note:
          type: string
          maxLength: 1000
          x-go-type-skip-optional-pointer: true
        takenAt:
          type: string
          format: date-time
        attachmentIds:
          type: array
          maxItems: 10
          items:
            type: string
            format: uuid
          x-go-type-skip-optional-pointer: true
    PhotoReviewInput:
      type: object
      required:
        - isApproved
        - responseVersion
      properties:
        isApproved:
          type: boolean
          description: False requests a retake, which requires `note`.
        note:
          type: string
          maxLength: 1000
          x-go-type-skip-optional-pointer: true
        responseVersion:
          type: integer
          format: int64
          description: The version that the reviewer saw.
    Preferences:
      type: object
      required:
        - id
        - mutedIds
        - blockedMemberIds
        - version
      properties:
        id:
          type: string
          format: uuid
          description: The ID of the member.
        mutedIds:
          type: array
          items:
            type: string
            format: uuid
        blockedMemberIds:
          type: array
          items:
            type: string
            format: uuid
        quietHours:
          $ref: "#/components/schemas/QuietHours"
        version:
          type: integer
          format: int64
    QuietHours:
      type: object
      description: Minutes count from local midnight. The start is inclusive, and an
        earlier end is on the next day.
      required:
        - startMinute
        - endMinute
        - timeZone
      properties:
        startMinute:
          type: integer
          minimum: 0
          maximum: 1439
        endMinute:
          type: integer
          minimum: 0
          maximum: 1439
        timeZone:
          type: string
          minLength: 1
          maxLength: 64
          description: An IANA name.
    QuietHoursInput:
      type: object
      required:
        - clientId
      properties:
        clientId:
          type: string
          format: uuid
        quietHours:
          $ref: "#/components/schemas/QuietHours"
    MuteInput:
      type: object
      required:
        - clientId
        - isMuted
      properties:
        clientId:
          type: string
          format: uuid
        isMuted:
          type: boolean
    BlockInput:
      type: object
      required:
        - clientId
        - isBlocked
      properties:
        clientId:
          type: string
          format: uuid
        isBlocked:
          type: boolean
    PushPlatform:
      type: string
      enum:
        - ios
        - android
    PushTokenInput:
      type: object
      required:
        - token
        - platform
      properties:
        token:
          type: string
          description: The APNs or FCM device token.
          maxLength: 1024
          pattern: ^[!-~]+$
        platform:
          $ref: "#/components/schemas/PushPlatform"
        channelId:
          type: string
          description: The Android notification channel. Without it the channel is
            `default`.
          maxLength: 100
          pattern: ^[!-~]+$
    ReactionKind:
      type: string
      enum:
        - like
        - love
        - laugh
        - celebrate
        - thanks
        - done
    Reaction:
      type: object
      required:
        - kind
        - memberIds
      properties:
        kind:
          $ref: "#/components/schemas/ReactionKind"
        memberIds:
          type: array
          items:
            type: string
            format: uuid
          description: In the order of reacting.
    ReactionInput:
      type: object
      required:
        - clientId
        - kind
        - isActive
      properties:
        clientId:
          type: string
          format: uuid
        kind:
          $ref: "#/components/schemas/ReactionKind"
        isActive:
          type: boolean
    ReportReason:
      type: string
      enum:
        - harassment
        - inappropriate
        - spam
        - other
    ReportResolution:
      type: string
      enum:
        - removed
        - dismissed
    ReportInput:
      type: object
      required:
        - clientId
        - reason
      properties:
        clientId:
          type: string
          format: uuid
          description: Becomes the ID of the report.
        reason:
          $ref: "#/components/schemas/ReportReason"
    ReportResolutionInput:
      type: object
      required:
        - resolution
      properties:
        resolution:
          $ref: "#/components/schemas/ReportResolution"
    ReportReference:
      type: object
      required:
        - id
      properties:
        id:
          type: string
          format: uuid
    Report:
      type: object
      description: Holds one message, and nothing of its topic or of the message that
        it quotes.
      required:
        - id
        - reporterId
        - reason
        - createdAt
        - senderId
        - sentAt
        - isMessageDeleted
      properties:
        id:
          type: string
          format: uuid
        reporterId:
          type: string
          format: uuid
        reason:
          $ref: "#/components/schemas/ReportReason"
        createdAt:
          type: string
          format: date-time
        senderId:
          type: string
          format: uuid
        sentAt:
          type: string
          format: date-time
        isMessageDeleted:
          type: boolean
        body:
          type: string
        attachment:
          $ref: "#/components/schemas/Attachment"
    ReportPage:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/Report"
        nextCursor:
          type: string
    SearchType:
      type: string
      enum:
        - message
        - file
        - task
        - form
        - broadcast
    SearchSource:
      type: string
      enum:
        - message
        - task
        - formTemplate
        - formSubmission
        - broadcast
    SearchResult:
      type: object
      required:
        - id
        - type
        - source
        - sourceId
        - title
        - excerpt
      properties:
        id:
          type: string
          format: uuid
          description: The ID of the record, or of the attachment of a task or a broadcast.
        type:
          $ref: "#/components/schemas/SearchType"
        source:
          $ref: "#/components/schemas/SearchSource"
        sourceId:
          type: string
          format: uuid
        authorId:
          type: string
          format: uuid
          description: Absent for a form template.
        createdAt:
          type: string
          format: date-time
          description: Absent for a form template.
        title:
          description: The title of the record, or the name of the file. Empty for any
            other message.
          type: array
          items:
            $ref: "#/components/schemas/TextSegment"
        excerpt:
          description: The part of the body around the first match. Empty when the record
            has no body.
          type: array
          items:
            $ref: "#/components/schemas/TextSegment"
        topicId:
          type: string
          format: uuid
        topicTitle:
          type: string
        sequence:
          type: integer
          format: int64
          description: The sequence of the message in its topic.
        attachment:
          $ref: "#/components/schemas/Attachment"
    TextSegment:
      type: object
      required:
        - text
        - isMatch
      properties:
        text:
          type: string
        isMatch:
          type: boolean
    SearchPage:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/SearchResult"
        nextCursor:
          type: string
    TaskStatus:
      type: string
      enum:
        - open
        - in_progress
        - done
        - cancelled
    TaskRole:
      type: string
      enum:
        - assignee
        - creator
    TaskFilter:
      type: string
      description: "`active` is open or in progress. `unseen` is any status, with a
        change that the caller has not seen."
      enum:
        - active
        - done
        - cancelled
        - unseen
    Task:
      type: object
      required:
        - id
        - title
        - description
        - creatorId
        - assigneeId
        - status
        - statusChangedAt
        - attachments
        - unseenBy
        - createdAt
        - updatedAt
        - version
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
        description:
          type: string
        creatorId:
          type: string
          format: uuid
        assigneeId:
          type: string
          format: uuid
        dueAt:
          type: string
          format: date-time
        status:
          $ref: "#/components/schemas/TaskStatus"
        statusChangedAt:
          type: string
          format: date-time
        sourceMessageId:
          type: string
          format: uuid
        sourceTopicId:
          type: string
          format: uuid
          description: A reader of the task may lack access to it.
        sourceSequence:
          type: integer
          format: int64
        attachments:
          type: array
          items:
            $ref: "#/components/schemas/Attachment"
        proof:
          $ref: "#/components/schemas/Attachment"
        unseenBy:
          type: array
          description: The participants who have not opened the task since the other one
            changed it.
          items:
            type: string
            format: uuid
        createdAt:
          type: string
          format: date-time
        updatedAt:
          type: string
          format: date-time
        version:
          type: integer
          format: int64
    TaskPage:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/Task"
        nextCursor:
          type: string
    TaskInput:
      type: object
      required:
        - clientId
        - title
        - assigneeId
      properties:
        clientId:
          type: string
          format: uuid
          description: Becomes the ID of the task.
        title:
          type: string
          minLength: 1
          maxLength: 120
        description:
          type: string
          maxLength: 4000
        assigneeId:
          type: string
          format: uuid
        dueAt:
          type: string
          format: date-time
        sourceMessageId:
          type: string
          format: uuid
        attachmentIds:
          type: array
          maxItems: 10
          items:
            type: string
            format: uuid
    TaskChanges:
      type: object
      required:
        - clientId
      properties:
        clientId:
          type: string
          format: uuid
        title:
          type: string
          minLength: 1
          maxLength: 120
        description:
          type: string
          maxLength: 4000
        assigneeId:
          type: string
          format: uuid
        dueAt:
          type: string
          format: date-time
          nullable: true
        attachmentIds:
          type: array
          maxItems: 10
          items:
            type: string
            format: uuid
    TaskStatusInput:
      type: object
      required:
        - clientId
        - status
      properties:
        clientId:
          type: string
          format: uuid
        status:
          $ref: "#/components/schemas/TaskStatus"
    TaskCommentInput:
      type: object
      description: Needs a body, an attachment or both.
      required:
        - clientId
      properties:
        clientId:
          type: string
          format: uuid
        body:
          type: string
          maxLength: 4000
        attachmentId:
          type: string
          format: uuid
    TaskActivityKind:
      type: string
      description: The author of `assignee_removed` is the assignee whose membership ended.
      enum:
        - created
        - edited
        - reassigned
        - assignee_removed
        - status
        - comment
    TaskActivity:
      type: object
      required:
        - id
        - taskId
        - authorId
        - kind
        - createdAt
        - version
      properties:
        id:
          type: string
          format: uuid
          description: The `clientId` of the write.
        taskId:
          type: string
          format: uuid
        authorId:
          type: string
          format: uuid
        kind:
          $ref: "#/components/schemas/TaskActivityKind"
        status:
          $ref: "#/components/schemas/TaskStatus"
        assigneeId:
          type: string
          format: uuid
          description: Present for `created` and `reassigned`.
        body:
          type: string
        attachment:
          $ref: "#/components/schemas/Attachment"
        createdAt:
          type: string
          format: date-time
        version:
          type: integer
          format: int64
          description: The version that the write gave the task.
    TaskActivityPage:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/TaskActivity"
        nextCursor:
          type: string
    TaskSeenInput:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          maxItems: 500
          items:
            $ref: "#/components/schemas/TaskSeenMarker"
    TaskSeenMarker:
      type: object
      required:
        - taskId
        - version
      properties:
        taskId:
          type: string
          format: uuid
        version:
          type: integer
          format: int64
