paths:
  /tasks:
    get:
      operationId: listTasks
      summary: List the tasks that the caller is assigned or has created.
      x-access: member
      parameters:
        - {
            name: role,
            in: query,
            description: '`assignee` when absent.',
            schema: { $ref: '#/components/schemas/TaskRole' },
          }
        - {
            name: filter,
            in: query,
            description: '`active` when absent.',
            schema: { $ref: '#/components/schemas/TaskFilter' },
          }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: Active tasks by due time, those without one last. Other tasks newest first.
          content: { application/json: { schema: { $ref: '#/components/schemas/TaskPage' } } }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createTask
      summary: Assign a task to an active member.
      description: Errors include 400 `assignee_inactive` and 409 `attachment_missing`.
      x-access: member
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/TaskInput' } } }
      responses:
        '201':
          description: The task.
          content: { application/json: { schema: { $ref: '#/components/schemas/Task' } } }
        '204': { $ref: '#/components/responses/StoredWithoutRecord' }
        default: { $ref: '#/components/responses/Error' }
  /tasks/{id}:
    get:
      operationId: getTask
      summary: Read a task.
      description: Here and on the routes below, a former assignee gets 404 `task_reassigned`.
      x-access: member
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The task.
          content: { application/json: { schema: { $ref: '#/components/schemas/Task' } } }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateTask
      summary: Edit or reassign a task.
      description: Allowed to its creator. Errors include 400 `assignee_inactive` and 409 `task_cancelled`.
      x-access: member
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/TaskChanges' } } }
      responses:
        '200':
          description: The task.
          content: { application/json: { schema: { $ref: '#/components/schemas/Task' } } }
        '204': { $ref: '#/components/responses/StoredWithoutRecord' }
        default: { $ref: '#/components/responses/Error' }
  /tasks/{id}/status:
    post:
      operationId: changeTaskStatus
      summary: Move a task to another status.
      description: |
        The creator and the assignee move a task from `open` to `in_progress`, from there to `done`, and from there
        to `open`. Only the creator moves it to `cancelled`, which is final. Errors include 403 `forbidden`, and
        409 `status_unchanged`, `invalid_transition` and `task_cancelled`.
      x-access: member
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/TaskStatusInput' } } }
      responses:
        '200':
          description: The task.
          content: { application/json: { schema: { $ref: '#/components/schemas/Task' } } }
        '204': { $ref: '#/components/responses/StoredWithoutRecord' }
        default: { $ref: '#/components/responses/Error' }
  /tasks/{id}/comments:
    post:
      operationId: addTaskComment
      summary: Comment on a task. A photo becomes the task's proof.
      description: Errors include 409 `task_cancelled` and `attachment_missing`.
      x-access: member
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/TaskCommentInput' } } }
      responses:
        '201':
          description: The comment.
          content: { application/json: { schema: { $ref: '#/components/schemas/TaskActivity' } } }
        '204': { $ref: '#/components/responses/StoredWithoutRecord' }
        default: { $ref: '#/components/responses/Error' }
  /tasks/{id}/activity:
    get:
      operationId: listTaskActivity
      summary: List the comments and changes of a task.
      x-access: member
      parameters:
        - $ref: '#/components/parameters/ID'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: Entries newest first.
          content: { application/json: { schema: { $ref: '#/components/schemas/TaskActivityPage' } } }
        default: { $ref: '#/components/responses/Error' }
  /topics/{id}/tasks:
    get:
      operationId: listTopicTasks
      summary: List the caller's tasks that were made from the messages of a topic.
      x-access: member
      parameters:
        - $ref: '#/components/parameters/ID'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: Tasks newest first.
          content: { application/json: { schema: { $ref: '#/components/schemas/TaskPage' } } }
        default: { $ref: '#/components/responses/Error' }
  /task-seen-markers:
    put:
      operationId: markTasksSeen
      summary: Record the versions of tasks that the caller has seen.
      description: A task with a later change stays unseen. A task outside the caller's access is ignored.
      x-access: member
      x-allowed-when-expired: true
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/TaskSeenInput' } } }
      responses:
        '200':
          description: The tasks that the request changed.
          content: { application/json: { schema: { $ref: '#/components/schemas/TaskPage' } } }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    ServerEvent:
      oneOf:
        - type: object
          required: [type, sequence, data]
          properties:
            type: { type: string, enum: [task.updated] }
            sequence: { type: integer, format: int64 }
            data: { $ref: '#/components/schemas/Task' }
        - type: object
          required: [type, sequence, data]
          properties:
            type: { type: string, enum: [task.activity] }
            sequence: { type: integer, format: int64 }
            data: { $ref: '#/components/schemas/TaskActivity' }
    TaskStatus: { type: string, enum: [open, in_progress, done, cancelled] }
    TaskRole: { type: string, enum: [assignee, creator] }
    TaskFilter:
      type: string
      description: '`active` is open or in progress. `unseen` is any status, with a change that the caller has not seen.'
      enum: [active, done, cancelled, unseen]
    Task:
      type: object
      required:
        [
          id,
          title,
          description,
          creatorId,
          assigneeId,
          status,
          statusChangedAt,
          attachments,
          unseenBy,
          createdAt,
          updatedAt,
          version,
        ]
      properties:
        id: { type: string, format: uuid }
        title: { type: string }
        description: { type: string }
        creatorId: { type: string, format: uuid }
        assigneeId: { type: string, format: uuid }
        dueAt: { type: string, format: date-time }
        status: { $ref: '#/components/schemas/TaskStatus' }
        statusChangedAt: { type: string, format: date-time }
        sourceMessageId: { type: string, format: uuid }
        sourceTopicId: { type: string, format: uuid, description: 'A reader of the task may lack access to it.' }
        sourceSequence: { type: integer, format: int64 }
        attachments: { type: array, items: { $ref: '#/components/schemas/Attachment' } }
        proof: { $ref: '#/components/schemas/Attachment' }
        unseenBy:
          type: array
          description: The participants who have not opened the task since the other one changed it.
          items: { type: string, format: uuid }
        createdAt: { type: string, format: date-time }
        updatedAt: { type: string, format: date-time }
        version: { type: integer, format: int64 }
    TaskPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Task' } }
        nextCursor: { type: string }
    TaskInput:
      type: object
      required: [clientId, title, assigneeId]
      properties:
        clientId: { type: string, format: uuid, description: 'Becomes the ID of the task.' }
        title: { type: string, minLength: 1, maxLength: 120 }
        description: { type: string, maxLength: 4000 }
        assigneeId: { type: string, format: uuid }
        dueAt: { type: string, format: date-time }
        sourceMessageId: { type: string, format: uuid }
        attachmentIds: { type: array, maxItems: 10, items: { type: string, format: uuid } }
    TaskChanges:
      type: object
      required: [clientId]
      properties:
        clientId: { type: string, format: uuid }
        title: { type: string, minLength: 1, maxLength: 120 }
        description: { type: string, maxLength: 4000 }
        assigneeId: { type: string, format: uuid }
        dueAt: { type: string, format: date-time, nullable: true }
        attachmentIds: { type: array, maxItems: 10, items: { type: string, format: uuid } }
    TaskStatusInput:
      type: object
      required: [clientId, status]
      properties:
        clientId: { type: string, format: uuid }
        status: { $ref: '#/components/schemas/TaskStatus' }
    TaskCommentInput:
      type: object
      description: Needs a body, an attachment or both.
      required: [clientId]
      properties:
        clientId: { type: string, format: uuid }
        body: { type: string, maxLength: 4000 }
        attachmentId: { type: string, format: uuid }
    TaskActivityKind:
      type: string
      description: The author of `assignee_removed` is the assignee whose membership ended.
      enum: [created, edited, reassigned, assignee_removed, status, comment]
    TaskActivity:
      type: object
      required: [id, taskId, authorId, kind, createdAt, version]
      properties:
        id: { type: string, format: uuid, description: 'The `clientId` of the write.' }
        taskId: { type: string, format: uuid }
        authorId: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/TaskActivityKind' }
        status: { $ref: '#/components/schemas/TaskStatus' }
        assigneeId: { type: string, format: uuid, description: 'Present for `created` and `reassigned`.' }
        body: { type: string }
        attachment: { $ref: '#/components/schemas/Attachment' }
        createdAt: { type: string, format: date-time }
        version: { type: integer, format: int64, description: 'The version that the write gave the task.' }
    TaskActivityPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/TaskActivity' } }
        nextCursor: { type: string }
    TaskSeenInput:
      type: object
      required: [items]
      properties:
        items: { type: array, maxItems: 500, items: { $ref: '#/components/schemas/TaskSeenMarker' } }
    TaskSeenMarker:
      type: object
      required: [taskId, version]
      properties:
        taskId: { type: string, format: uuid }
        version: { type: integer, format: int64 }
