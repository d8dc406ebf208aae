paths:
  /workspaces:
    get:
      operationId: listWorkspaces
      summary: List the caller's workspaces.
      x-access: member
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: Workspaces in ID order.
          content: { application/json: { schema: { $ref: '#/components/schemas/WorkspacePage' } } }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createWorkspace
      summary: Create a workspace. The caller becomes a member.
      x-access: manager
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/WorkspaceInput' } } }
      responses:
        '201':
          description: The workspace.
          content: { application/json: { schema: { $ref: '#/components/schemas/Workspace' } } }
        default: { $ref: '#/components/responses/Error' }
  /workspaces/{id}:
    get:
      operationId: getWorkspace
      summary: Read a workspace with its member IDs.
      description: An admin can also read one that they do not belong to, without its `lastMessage`.
      x-access: member
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The workspace.
          content: { application/json: { schema: { $ref: '#/components/schemas/Workspace' } } }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: renameWorkspace
      summary: Rename a workspace.
      description: Allowed to managers who belong to it and to every admin.
      x-access: manager
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/WorkspaceChanges' } } }
      responses:
        '200':
          description: The workspace.
          content: { application/json: { schema: { $ref: '#/components/schemas/Workspace' } } }
        default: { $ref: '#/components/responses/Error' }
  /workspaces/{id}/members:
    post:
      operationId: addWorkspaceMembers
      summary: Add members to a workspace. Its earlier messages are readable to them and count as read.
      description: Allowed to managers who belong to it and to every admin.
      x-access: manager
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/WorkspaceMembersInput' } } }
      responses:
        '200':
          description: The workspace.
          content: { application/json: { schema: { $ref: '#/components/schemas/Workspace' } } }
        default: { $ref: '#/components/responses/Error' }
  /workspaces/{id}/members/{memberId}:
    delete:
      operationId: removeWorkspaceMember
      summary: Remove a member from a workspace.
      description: Allowed to managers who belong to it and to every admin.
      x-access: manager
      parameters:
        - $ref: '#/components/parameters/ID'
        - { name: memberId, in: path, required: true, schema: { type: string, format: uuid } }
      responses:
        '204': { description: The member does not belong to the workspace. }
        default: { $ref: '#/components/responses/Error' }
  /workspaces/{id}/leave:
    post:
      operationId: leaveWorkspace
      summary: Remove the caller from a workspace.
      x-access: member
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '204': { description: The caller has left. }
        default: { $ref: '#/components/responses/Error' }
  /org-workspaces:
    get:
      operationId: listOrgWorkspaces
      summary: List every workspace of the organization, without `lastMessage`.
      x-access: admin
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: Workspaces in ID order.
          content: { application/json: { schema: { $ref: '#/components/schemas/WorkspacePage' } } }
        default: { $ref: '#/components/responses/Error' }
  /workspaces/{id}/topics:
    get:
      operationId: listTopics
      summary: List the open or the archived topics.
      x-access: member
      parameters:
        - $ref: '#/components/parameters/ID'
        - { name: archived, in: query, schema: { type: boolean } }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: Topics with the newest activity first.
          content: { application/json: { schema: { $ref: '#/components/schemas/TopicPage' } } }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createTopic
      summary: Create a topic.
      x-access: member
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/TopicInput' } } }
      responses:
        '201':
          description: The topic.
          content: { application/json: { schema: { $ref: '#/components/schemas/Topic' } } }
        default: { $ref: '#/components/responses/Error' }
  /topics/{id}:
    get:
      operationId: getTopic
      summary: Read a topic.
      x-access: member
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The topic.
          content: { application/json: { schema: { $ref: '#/components/schemas/Topic' } } }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateTopic
      summary: Rename, archive or restore a topic.
      description: Allowed to its creator, managers and admins.
      x-access: member
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/TopicChanges' } } }
      responses:
        '200':
          description: The topic.
          content: { application/json: { schema: { $ref: '#/components/schemas/Topic' } } }
        default: { $ref: '#/components/responses/Error' }
  /topics/{id}/messages:
    get:
      operationId: listMessages
      summary: List the latest messages, or those before, after or around a sequence.
      x-access: member
      parameters:
        - $ref: '#/components/parameters/ID'
        - { name: before, in: query, description: Exclusive., schema: { type: integer, format: int64, minimum: 0 } }
        - { name: after, in: query, description: Exclusive., schema: { type: integer, format: int64, minimum: 0 } }
        - { name: around, in: query, description: Inclusive., schema: { type: integer, format: int64, minimum: 0 } }
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: Messages in ascending sequence.
          content: { application/json: { schema: { $ref: '#/components/schemas/MessagePage' } } }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: sendMessage
      summary: Send a message.
      description: Errors include 409 `topic_archived`, `conversation_closed` and `attachment_missing`, and 429 `rate_limited`.
      x-access: member
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/MessageInput' } } }
      responses:
        '201':
          description: The message.
          content: { application/json: { schema: { $ref: '#/components/schemas/Message' } } }
        '204': { $ref: '#/components/responses/StoredWithoutRecord' }
        default: { $ref: '#/components/responses/Error' }
  /messages/{id}:
    delete:
      operationId: deleteMessage
      summary: Delete one of the caller's messages.
      description: |
        An ID that was never stored answers 404, and a send that arrives later with that `clientId` is refused
        with 409 `write_cancelled`.
      x-access: member
      x-repeatable-when-expired: true
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The message without its content.
          content: { application/json: { schema: { $ref: '#/components/schemas/Message' } } }
        default: { $ref: '#/components/responses/Error' }
  /topics/{id}/read-marker:
    put:
      operationId: markTopicRead
      summary: Move the caller's read marker forward.
      x-access: member
      x-allowed-when-expired: true
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ReadMarkerInput' } } }
      responses:
        '200':
          description: The unread state after the move.
          content: { application/json: { schema: { $ref: '#/components/schemas/TopicUnread' } } }
        default: { $ref: '#/components/responses/Error' }
  /unread:
    get:
      operationId: listUnread
      summary: List the caller's topics that have unread messages.
      x-access: member
      responses:
        '200':
          description: One item for each such topic.
          content: { application/json: { schema: { $ref: '#/components/schemas/TopicUnreadList' } } }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    ServerEvent:
      oneOf:
        - type: object
          required: [type, sequence, data]
          properties:
            type: { type: string, enum: [workspace.updated] }
            sequence: { type: integer, format: int64 }
            data: { $ref: '#/components/schemas/Workspace' }
        - type: object
          required: [type, sequence, data]
          properties:
            type: { type: string, enum: [topic.updated] }
            sequence: { type: integer, format: int64 }
            data: { $ref: '#/components/schemas/Topic' }
        - type: object
          required: [type, sequence, data]
          properties:
            type: { type: string, enum: [message.new] }
            sequence: { type: integer, format: int64 }
            data: { $ref: '#/components/schemas/Message' }
        - type: object
          required: [type, sequence, data]
          properties:
            type: { type: string, enum: [message.deleted] }
            sequence: { type: integer, format: int64 }
            data: { $ref: '#/components/schemas/Message' }
        - type: object
          required: [type, sequence, data]
          properties:
            type: { type: string, enum: [topic.read] }
            sequence: { type: integer, format: int64 }
            data: { $ref: '#/components/schemas/TopicRead' }
    Workspace:
      type: object
      required: [id, name, createdBy, createdAt, memberCount, version]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        createdBy: { type: string, format: uuid }
        createdAt: { type: string, format: date-time }
        memberCount: { type: integer }
        memberIds: { type: array, items: { type: string, format: uuid }, description: 'Absent from lists and events.' }
        lastMessage: { $ref: '#/components/schemas/Message' }
        version: { type: integer, format: int64 }
    WorkspacePage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Workspace' } }
        nextCursor: { type: string }
    WorkspaceInput:
      type: object
      required: [name, memberIds]
      properties:
        name: { type: string, minLength: 1, maxLength: 60 }
        memberIds: { type: array, maxItems: 10000, items: { type: string, format: uuid } }
    WorkspaceChanges:
      type: object
      required: [name]
      properties:
        name: { type: string, minLength: 1, maxLength: 60 }
    WorkspaceMembersInput:
      type: object
      required: [memberIds]
      properties:
        memberIds: { type: array, minItems: 1, maxItems: 10000, items: { type: string, format: uuid } }
    Topic:
      type: object
      required: [id, workspaceId, title, archived, createdBy, lastMessageAt, version]
      properties:
        id: { type: string, format: uuid }
        workspaceId: { type: string, format: uuid }
        title: { type: string }
        archived: { type: boolean }
        createdBy: { type: string, format: uuid }
        participantIds:
          description: |
            The two members of a direct conversation, whose `workspaceId` is its own ID. It is `archived` while one
            of them blocks the other or is not a member.
          type: array
          items: { type: string, format: uuid }
          x-go-type-skip-optional-pointer: true
        lastMessageAt: { type: string, format: date-time, description: 'The creation time until the first message.' }
        lastMessage: { $ref: '#/components/schemas/Message' }
        version: { type: integer, format: int64 }
    TopicPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Topic' } }
        nextCursor: { type: string }
    TopicInput:
      type: object
      required: [title]
      properties:
        title: { type: string, minLength: 1, maxLength: 80 }
    TopicChanges:
      type: object
      properties:
        title: { type: string, minLength: 1, maxLength: 80 }
        archived: { type: boolean }
    MessageKind: { type: string, enum: [text, voice, image, video, file] }
    Message:
      type: object
      required: [id, clientId, workspaceId, topicId, sequence, senderId, kind, createdAt, version]
      properties:
        id: { type: string, format: uuid }
        clientId: { type: string, format: uuid }
        workspaceId: { type: string, format: uuid }
        topicId: { type: string, format: uuid }
        sequence: { type: integer, format: int64, description: 'Counts from 1 in each topic, without gaps.' }
        senderId: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/MessageKind' }
        body: { type: string }
        attachmentId: { type: string, format: uuid }
        attachment: { $ref: '#/components/schemas/Attachment' }
        locationId: { type: string, format: uuid }
        replyTo: { type: string, format: uuid }
        quote: { $ref: '#/components/schemas/MessageQuote' }
        mentions:
          { type: array, items: { $ref: '#/components/schemas/Mention' }, x-go-type-skip-optional-pointer: true }
        reactions:
          { type: array, items: { $ref: '#/components/schemas/Reaction' }, x-go-type-skip-optional-pointer: true }
        deletedAt: { type: string, format: date-time }
        deletedAttachmentId:
          {
            type: string,
            format: uuid,
            description: 'What a deleted message had attached. Erase any cached copy of it.',
          }
        createdAt: { type: string, format: date-time }
        version: { type: integer, format: int64 }
    Mention:
      type: object
      required: [memberId, text]
      properties:
        memberId: { type: string, format: uuid }
        text: { type: string, minLength: 2, maxLength: 100, description: 'The part of the body that names the member.' }
    MessageQuote:
      type: object
      description: The message that a reply answers.
      required: [id, sequence, senderId, kind, deleted]
      properties:
        id: { type: string, format: uuid }
        sequence: { type: integer, format: int64 }
        senderId: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/MessageKind' }
        excerpt: { type: string }
        deleted: { type: boolean }
    MessagePage:
      type: object
      required: [items, lastSequence, lastReadSequence]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Message' } }
        lastSequence: { type: integer, format: int64, description: 'The latest sequence of the topic.' }
        lastReadSequence: { type: integer, format: int64, description: 'The read marker of the caller.' }
        nextCursor:
          { type: string, description: 'The next `after` when paging by `after`, otherwise the next `before`.' }
    MessageInput:
      type: object
      required: [clientId, kind]
      properties:
        clientId: { type: string, format: uuid, description: 'Becomes the ID of the message.' }
        kind: { $ref: '#/components/schemas/MessageKind' }
        body: { type: string, maxLength: 4000 }
        attachmentId: { type: string, format: uuid }
        locationId: { type: string, format: uuid }
        replyTo: { type: string, format: uuid }
        mentions:
          description: A mention whose text is not in the body is dropped.
          type: array
          maxItems: 50
          items: { $ref: '#/components/schemas/Mention' }
          x-go-type-skip-optional-pointer: true
    MessageSendFrame:
      description: The data of a `message.send` frame.
      allOf:
        - $ref: '#/components/schemas/MessageInput'
        - type: object
          required: [topicId]
          properties:
            topicId: { type: string, format: uuid }
    FrameAck:
      type: object
      required: [clientId, id, message]
      properties:
        clientId: { type: string, format: uuid }
        id: { type: string, format: uuid }
        message: { $ref: '#/components/schemas/Message' }
    ReadMarkerInput:
      type: object
      required: [sequence]
      properties:
        sequence: { type: integer, format: int64, minimum: 0 }
    TopicRead:
      type: object
      description: The caller's read marker moved, on any of their devices.
      required: [id]
      properties:
        id: { type: string, format: uuid }
    TopicUnread:
      type: object
      required: [topicId, workspaceId, lastReadSequence, unreadCount, coveredSequence]
      properties:
        topicId: { type: string, format: uuid }
        workspaceId: { type: string, format: uuid }
        lastReadSequence: { type: integer, format: int64 }
        unreadCount: { type: integer, description: 'Stops at 100.' }
        coveredSequence: { type: integer, format: int64, description: 'The topic sequence that `unreadCount` covers.' }
        mentionSequence:
          { type: integer, format: int64, description: 'The latest unread message that mentions the caller.' }
    TopicUnreadList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/TopicUnread' } }
