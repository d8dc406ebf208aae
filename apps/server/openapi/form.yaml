paths:
  /form-templates:
    get:
      operationId: listFormTemplates
      summary: List the templates that the caller can fill. Admins also receive drafts and retired templates.
      x-access: member
      responses:
        '200':
          description: The built-in templates, then the others by name.
          content: { application/json: { schema: { $ref: '#/components/schemas/FormTemplateList' } } }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createFormTemplate
      summary: Create a template as a draft.
      description: 409 `template_changed` when `id` names a template with another definition.
      x-access: admin
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/FormTemplateInput' } } }
      responses:
        '201':
          description: The template.
          content: { application/json: { schema: { $ref: '#/components/schemas/FormTemplate' } } }
        default: { $ref: '#/components/responses/Error' }
  /form-templates/{id}/draft:
    put:
      operationId: saveFormDraft
      summary: Save the next version of a template without publishing it.
      description: On a built-in template this creates the organization's own copy, which keeps the ID.
      x-access: admin
      parameters:
        - $ref: '#/components/parameters/ID'
        - $ref: '#/components/parameters/TemplateRevision'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/FormDefinition' } } }
      responses:
        '200':
          description: The template.
          content: { application/json: { schema: { $ref: '#/components/schemas/FormTemplate' } } }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: discardFormDraft
      summary: Discard the unpublished version. A template that was never published is deleted.
      x-access: admin
      parameters:
        - $ref: '#/components/parameters/ID'
        - $ref: '#/components/parameters/TemplateRevision'
      responses:
        '204': { description: The draft is gone. }
        default: { $ref: '#/components/responses/Error' }
  /form-templates/{id}/publish:
    post:
      operationId: publishFormTemplate
      summary: Publish the draft, or offer a retired template again.
      description: 400 `invalid_input` names `fields`, `fields.<index>.label` or `fields.<index>.options`.
      x-access: admin
      parameters:
        - $ref: '#/components/parameters/ID'
        - $ref: '#/components/parameters/TemplateRevision'
      responses:
        '200':
          description: The template.
          content: { application/json: { schema: { $ref: '#/components/schemas/FormTemplate' } } }
        default: { $ref: '#/components/responses/Error' }
  /form-templates/{id}/retire:
    post:
      operationId: retireFormTemplate
      summary: Stop accepting submissions of a template.
      description: 409 `template_unpublished` when it was never published.
      x-access: admin
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The template.
          content: { application/json: { schema: { $ref: '#/components/schemas/FormTemplate' } } }
        default: { $ref: '#/components/responses/Error' }
  /form-templates/{id}/export:
    get:
      operationId: exportSubmissions
      summary: Download the submissions of a template that the caller can read, oldest first.
      description: 403 `forbidden` unless the caller holds the approver role of one of its versions.
      x-access: manager
      parameters:
        - $ref: '#/components/parameters/ID'
        - name: decimalComma
          in: query
          description: Write decimal commas and separate cells with semicolons, as spreadsheets in such locales expect.
          schema: { type: boolean }
      responses:
        '200':
          description: UTF-8 CSV with a byte order mark.
          content: { text/csv: { schema: { type: string } } }
        default: { $ref: '#/components/responses/Error' }
  /form-submissions:
    get:
      operationId: listSubmissions
      summary: List submissions, newest first.
      x-access: member
      parameters:
        - { name: scope, in: query, required: true, schema: { $ref: '#/components/schemas/SubmissionScope' } }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page.
          content: { application/json: { schema: { $ref: '#/components/schemas/SubmissionPage' } } }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createSubmission
      summary: Submit a form under any published version of its template.
      description: |
        400 `invalid_input` maps each field key, or `<key>.<index>.description` and `<key>.<index>.amount`, to
        `required`, `invalid`, `negative`, `too_large`, `too_long`, `too_many`, `end_before_start`,
        `unknown_option` or `unknown_field`. 409 `template_retired`, `currency_changed` or `attachment_missing`.
      x-access: member
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/SubmissionInput' } } }
      responses:
        '201':
          description: The submission.
          content: { application/json: { schema: { $ref: '#/components/schemas/Submission' } } }
        '204': { $ref: '#/components/responses/StoredWithoutRecord' }
        default: { $ref: '#/components/responses/Error' }
  /form-submissions/{id}:
    get:
      operationId: getSubmission
      summary: Read a submission, as its submitter or as a holder of its approver role.
      x-access: member
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The submission.
          content: { application/json: { schema: { $ref: '#/components/schemas/Submission' } } }
        default: { $ref: '#/components/responses/Error' }
  /form-submissions/{id}/status:
    post:
      operationId: setSubmissionStatus
      summary: Approve, reject or withdraw a submission.
      description: |
        The first change wins, and its repeat by the same member succeeds. Any other change is 409
        `submission_closed`, whose `fields` hold the current `status` and, after a decision, the `reviewerId`.
      x-access: member
      x-repeatable-when-expired: true
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/SubmissionStatusInput' } } }
      responses:
        '200':
          description: The submission.
          content: { application/json: { schema: { $ref: '#/components/schemas/Submission' } } }
        default: { $ref: '#/components/responses/Error' }
  /form-submissions/{id}/seen-marker:
    put:
      operationId: markSubmissionSeen
      summary: Record that the submitter has seen the decision. It changes nothing for another reader.
      x-access: member
      x-allowed-when-expired: true
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The submission.
          content: { application/json: { schema: { $ref: '#/components/schemas/Submission' } } }
        default: { $ref: '#/components/responses/Error' }
components:
  parameters:
    TemplateRevision:
      name: revision
      in: query
      description: |
        The `revision` that the caller started from. When the template has another, the answer is 409
        `template_changed`, unless the request changes nothing, as a repeat does.
      schema: { type: integer, minimum: 0 }
  schemas:
    ServerEvent:
      oneOf:
        - type: object
          required: [type, sequence, data]
          properties:
            type: { type: string, enum: [template.updated] }
            sequence: { type: integer, format: int64 }
            data: { $ref: '#/components/schemas/FormTemplateChange' }
        - type: object
          required: [type, sequence, data]
          properties:
            type: { type: string, enum: [submission.updated] }
            sequence: { type: integer, format: int64 }
            data: { $ref: '#/components/schemas/Submission' }
    FormTemplateChange:
      type: object
      description: A template changed. Its content depends on the reader's role, so fetch the list again.
      required: [id]
      properties:
        id: { type: string, format: uuid }
    FormFieldType: { type: string, enum: [text, number, money, date, date_range, choice, photo, line_items] }
    ApproverRole: { type: string, enum: [manager, admin], description: 'Admins also hold the manager role.' }
    FormTemplateStatus: { type: string, enum: [draft, published, retired] }
    BuiltInForm: { type: string, enum: [leave, travel, expense] }
    FormField:
      type: object
      required: [key, type, label, required]
      properties:
        key: { type: string, pattern: '^[A-Za-z0-9_-]{1,64}$', description: 'Unique in its template.' }
        type: { $ref: '#/components/schemas/FormFieldType' }
        label: { type: string, maxLength: 120 }
        required: { type: boolean }
        options:
          type: array
          maxItems: 100
          items: { type: string, maxLength: 120 }
          x-go-type-skip-optional-pointer: true
    FormDefinition:
      type: object
      required: [name, fields, approverRole]
      properties:
        name: { type: string, minLength: 1, maxLength: 60 }
        fields: { type: array, maxItems: 50, items: { $ref: '#/components/schemas/FormField' } }
        approverRole: { $ref: '#/components/schemas/ApproverRole' }
    FormTemplateInput:
      allOf:
        - $ref: '#/components/schemas/FormDefinition'
        - type: object
          properties:
            id:
              { type: string, format: uuid, description: 'Chosen by the client so that a repeat saves the same draft.' }
    FormTemplate:
      description: The latest published version, or the draft of a template that was never published.
      allOf:
        - $ref: '#/components/schemas/FormDefinition'
        - type: object
          required: [id, status, version, revision]
          properties:
            id: { type: string, format: uuid }
            orgId:
              { type: string, format: uuid, description: 'Absent from a built-in template that was never changed.' }
            builtIn: { $ref: '#/components/schemas/BuiltInForm' }
            status: { $ref: '#/components/schemas/FormTemplateStatus' }
            version: { type: integer, description: 'The `templateVersion` of a new submission. Counts from 1.' }
            revision: { type: integer, description: 'Counts the changes of the definition that admins edit.' }
            draft: { $ref: '#/components/schemas/FormDefinition' }
    FormTemplateList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/FormTemplate' } }
    FormDateRange:
      type: object
      description: Calendar dates as `yyyy-MM-dd`, both inclusive.
      required: [start, end]
      properties:
        start: { type: string }
        end: { type: string }
    FormLineItem:
      type: object
      required: [description, amount]
      properties:
        description: { type: string }
        amount: { type: integer, format: int64, description: "In the currency's minor unit." }
    FormValue:
      description: |
        A string for `text`, `choice` and `date` (`yyyy-MM-dd`), a number for `number`, an integer in the currency's
        minor unit for `money`, and attachment IDs for `photo`.
      x-go-type: json.RawMessage
      anyOf:
        - type: string
        - type: number
        - $ref: '#/components/schemas/FormDateRange'
        - { type: array, items: { type: string } }
        - { type: array, items: { $ref: '#/components/schemas/FormLineItem' } }
    FormValues:
      type: object
      description: The value of each filled field, by key.
      additionalProperties: { $ref: '#/components/schemas/FormValue' }
    SubmissionStatus: { type: string, enum: [submitted, approved, rejected, withdrawn] }
    SubmissionScope:
      type: string
      description: The caller's own; others' that await the caller's decision; others' that no longer do.
      enum: [mine, pending, closed]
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
        id: { type: string, format: uuid }
        templateId: { type: string, format: uuid }
        templateVersion: { type: integer }
        templateName: { type: string }
        builtIn: { $ref: '#/components/schemas/BuiltInForm' }
        fields:
          type: array
          description: The fields of `templateVersion`, without their options.
          items: { $ref: '#/components/schemas/FormField' }
        approverRole: { $ref: '#/components/schemas/ApproverRole' }
        submitterId: { type: string, format: uuid }
        values: { $ref: '#/components/schemas/FormValues' }
        attachments: { type: array, items: { $ref: '#/components/schemas/Attachment' } }
        currency: { type: string, description: "The organization's currency at submission." }
        total: { type: integer, format: int64, description: 'The sum of all line items. Absent without any.' }
        status: { $ref: '#/components/schemas/SubmissionStatus' }
        reviewerId: { type: string, format: uuid }
        reviewNote: { type: string }
        hasUnseenDecision: { type: boolean, description: 'True from a decision until the submitter has seen it.' }
        createdAt: { type: string, format: date-time }
        closedAt: { type: string, format: date-time, description: 'The time of the decision or withdrawal.' }
        version: { type: integer, format: int64 }
    SubmissionPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Submission' } }
        nextCursor: { type: string }
    SubmissionInput:
      type: object
      required: [clientId, templateId, templateVersion, values]
      properties:
        clientId: { type: string, format: uuid, description: 'Becomes the ID of the submission.' }
        templateId: { type: string, format: uuid }
        templateVersion: { type: integer, minimum: 1, maximum: 1000000 }
        values: { $ref: '#/components/schemas/FormValues' }
        currency: { type: string, maxLength: 3, description: 'The currency in which the amounts were entered.' }
    SubmissionStatusInput:
      type: object
      required: [status]
      properties:
        status: { type: string, enum: [approved, rejected, withdrawn] }
        reviewNote: { type: string, maxLength: 4000, description: 'Required for a rejection.' }
