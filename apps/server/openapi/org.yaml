paths:
  /me:
    get:
      operationId: getMe
      summary: Read the caller, their organization and the event sequence to sync from.
      x-access: user
      responses:
        '200':
          description: The caller.
          content: { application/json: { schema: { $ref: '#/components/schemas/Me' } } }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteAccount
      summary: Erase the caller's e-mail address and name, and end their membership and login sessions.
      description: 409 `last_admin` when no admin would remain.
      x-access: user
      x-allowed-when-expired: true
      responses:
        '204': { description: The account is deleted. }
        default: { $ref: '#/components/responses/Error' }
  /me/membership:
    patch:
      operationId: updateProfile
      summary: Change the caller's display name.
      x-access: member
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ProfileChanges' } } }
      responses:
        '200':
          description: The member.
          content: { application/json: { schema: { $ref: '#/components/schemas/Member' } } }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: leaveOrg
      summary: End the caller's membership.
      description: 409 `last_admin` when no admin would remain.
      x-access: member
      x-allowed-when-expired: true
      responses:
        '204': { description: The caller has left. }
        default: { $ref: '#/components/responses/Error' }
  /orgs:
    post:
      operationId: createOrg
      summary: Create an organization, start its trial and become its admin.
      description: 409 `already_member` when the caller has an active membership.
      x-access: user
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/OrgInput' } } }
      responses:
        '201':
          description: The organization.
          content: { application/json: { schema: { $ref: '#/components/schemas/Org' } } }
        default: { $ref: '#/components/responses/Error' }
  /org:
    patch:
      operationId: updateOrg
      summary: Change the name or currency of the caller's organization.
      x-access: admin
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/OrgChanges' } } }
      responses:
        '200':
          description: The organization.
          content: { application/json: { schema: { $ref: '#/components/schemas/Org' } } }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: closeOrg
      summary: Delete the caller's organization with all its data.
      description: 409 `members_remain` unless the caller is the only active member.
      x-access: admin
      x-allowed-when-expired: true
      responses:
        '204': { description: The organization is deleted. }
        default: { $ref: '#/components/responses/Error' }
  /invites:
    get:
      operationId: listInvites
      summary: List the invites, including those that ended in the last 30 days.
      x-access: admin
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: Invites in descending order of creation.
          content: { application/json: { schema: { $ref: '#/components/schemas/InvitePage' } } }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createInvite
      summary: Create an invite code.
      x-access: admin
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/InviteInput' } } }
      responses:
        '201':
          description: The invite.
          content: { application/json: { schema: { $ref: '#/components/schemas/Invite' } } }
        default: { $ref: '#/components/responses/Error' }
  /invites/{id}:
    delete:
      operationId: revokeInvite
      summary: Delete an invite so that its code is unknown.
      x-access: admin
      x-allowed-when-expired: true
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '204': { description: The invite is revoked. }
        default: { $ref: '#/components/responses/Error' }
  /invites/preview:
    post:
      operationId: previewInvite
      summary: Read what an invite code leads to without using it.
      description: Errors are those of `acceptInvite`.
      x-access: user
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/InviteCode' } } }
      responses:
        '200':
          description: The organization and role.
          content: { application/json: { schema: { $ref: '#/components/schemas/InvitePreview' } } }
        default: { $ref: '#/components/responses/Error' }
  /invites/accept:
    post:
      operationId: acceptInvite
      summary: Join an organization with an invite code.
      description: |
        Errors are 404 `invite_unknown`, 429 `rate_limited` after 10 unknown codes in an hour, and 409 `invite_expired`,
        `invite_used`, `already_member` and `invite_outdated` (the invite is older than the end of the caller's membership).
      x-access: user
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/InviteAcceptance' } } }
      responses:
        '201':
          description: The membership.
          content: { application/json: { schema: { $ref: '#/components/schemas/Member' } } }
        default: { $ref: '#/components/responses/Error' }
  /members:
    get:
      operationId: listMembers
      summary: List the members.
      x-access: member
      parameters:
        - {
            name: includeInactive,
            in: query,
            description: 'Also list former members, whose names history shows.',
            schema: { type: boolean },
          }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: Members in ID order.
          content: { application/json: { schema: { $ref: '#/components/schemas/MemberPage' } } }
        default: { $ref: '#/components/responses/Error' }
  /members/{id}:
    patch:
      operationId: updateMember
      summary: Change a member's role, teams or location.
      description: 409 `last_admin` when no admin would remain.
      x-access: admin
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/MemberChanges' } } }
      responses:
        '200':
          description: The member.
          content: { application/json: { schema: { $ref: '#/components/schemas/Member' } } }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: removeMember
      summary: End a member's access.
      description: 409 `last_admin` when no admin would remain.
      x-access: admin
      x-allowed-when-expired: true
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '204': { description: The member is removed. }
        default: { $ref: '#/components/responses/Error' }
  /teams:
    get:
      operationId: listTeams
      summary: List the teams.
      x-access: member
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: Teams in ID order.
          content: { application/json: { schema: { $ref: '#/components/schemas/TeamPage' } } }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createTeam
      summary: Create a team.
      description: 409 `duplicate_name` when a team has that name.
      x-access: admin
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/TeamInput' } } }
      responses:
        '201':
          description: The team.
          content: { application/json: { schema: { $ref: '#/components/schemas/Team' } } }
        default: { $ref: '#/components/responses/Error' }
  /teams/{id}:
    patch:
      operationId: updateTeam
      summary: Rename a team or change its members.
      description: 409 `duplicate_name` when another team has that name.
      x-access: admin
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/TeamChanges' } } }
      responses:
        '200':
          description: The team.
          content: { application/json: { schema: { $ref: '#/components/schemas/Team' } } }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteTeam
      summary: Delete a team. It stays listed with `deletedAt` so that history keeps its name.
      x-access: admin
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The deleted team.
          content: { application/json: { schema: { $ref: '#/components/schemas/Team' } } }
        default: { $ref: '#/components/responses/Error' }
  /locations:
    get:
      operationId: listLocations
      summary: List the locations.
      x-access: member
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: Locations in ID order.
          content: { application/json: { schema: { $ref: '#/components/schemas/LocationPage' } } }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createLocation
      summary: Create a location.
      description: 409 `duplicate_name` when a location has that name.
      x-access: admin
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/LocationInput' } } }
      responses:
        '201':
          description: The location.
          content: { application/json: { schema: { $ref: '#/components/schemas/Location' } } }
        default: { $ref: '#/components/responses/Error' }
  /locations/{id}:
    patch:
      operationId: updateLocation
      summary: Change a location's name or channel.
      description: 409 `duplicate_name` when another location has that name.
      x-access: admin
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/LocationChanges' } } }
      responses:
        '200':
          description: The location.
          content: { application/json: { schema: { $ref: '#/components/schemas/Location' } } }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteLocation
      summary: Delete a location. It stays listed with `deletedAt` so that history keeps its name.
      x-access: admin
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The deleted location.
          content: { application/json: { schema: { $ref: '#/components/schemas/Location' } } }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    ServerEvent:
      oneOf:
        - type: object
          required: [type, sequence, data]
          properties:
            type: { type: string, enum: [org.updated] }
            sequence: { type: integer, format: int64 }
            data: { $ref: '#/components/schemas/Org' }
        - type: object
          required: [type, sequence, data]
          properties:
            type: { type: string, enum: [member.updated] }
            sequence: { type: integer, format: int64 }
            data: { $ref: '#/components/schemas/Member' }
        - type: object
          required: [type, sequence, data]
          properties:
            type: { type: string, enum: [team.updated] }
            sequence: { type: integer, format: int64 }
            data: { $ref: '#/components/schemas/Team' }
        - type: object
          required: [type, sequence, data]
          properties:
            type: { type: string, enum: [location.updated] }
            sequence: { type: integer, format: int64 }
            data: { $ref: '#/components/schemas/Location' }
    Role: { type: string, enum: [admin, manager, member] }
    OrgStatus: { type: string, enum: [trial, active, expired] }
    Channel: { type: string, enum: [retail, wholesale, popup, event, other] }
    Me:
      type: object
      required: [user, eventSequence, serverTime, badges]
      properties:
        user: { $ref: '#/components/schemas/User' }
        member: { $ref: '#/components/schemas/Member' }
        org: { $ref: '#/components/schemas/Org' }
        eventSequence: { type: integer, format: int64 }
        serverTime: { type: string, format: date-time }
        badges:
          { type: object, description: The count on each tab by tab name., additionalProperties: { type: integer } }
        renewedToken: { type: string, description: 'A later-expiring token that replaces the one in use.' }
    Org:
      type: object
      required: [id, name, status, trialEndsAt, currency, createdAt, version]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        status: { $ref: '#/components/schemas/OrgStatus' }
        trialEndsAt: { type: string, format: date-time }
        currency: { type: string, description: 'An ISO 4217 code.' }
        upgradeContact: { type: string, description: 'The e-mail address, URL or phone number that sells upgrades.' }
        createdAt: { type: string, format: date-time }
        version: { type: integer, format: int64 }
    OrgInput:
      type: object
      required: [name, displayName]
      properties:
        name: { type: string, minLength: 1, maxLength: 60 }
        displayName: { type: string, minLength: 1, maxLength: 60 }
        currency: { type: string, pattern: '^[A-Z]{3}$', description: 'An ISO 4217 code, USD when absent.' }
    OrgChanges:
      type: object
      properties:
        name: { type: string, minLength: 1, maxLength: 60 }
        currency: { type: string, pattern: '^[A-Z]{3}$', description: 'An ISO 4217 code.' }
    ProfileChanges:
      type: object
      required: [displayName]
      properties:
        displayName: { type: string, minLength: 1, maxLength: 60 }
    Member:
      type: object
      required: [id, orgId, userId, displayName, role, teamIds, active, version]
      properties:
        id: { type: string, format: uuid }
        orgId: { type: string, format: uuid }
        userId: { type: string, format: uuid }
        displayName: { type: string }
        role: { $ref: '#/components/schemas/Role' }
        teamIds: { type: array, items: { type: string, format: uuid } }
        locationId: { type: string, format: uuid }
        active: { type: boolean }
        version: { type: integer, format: int64 }
    MemberPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Member' } }
        nextCursor: { type: string }
    MemberChanges:
      type: object
      properties:
        role: { $ref: '#/components/schemas/Role' }
        teamIds: { type: array, maxItems: 500, items: { type: string, format: uuid } }
        locationId: { type: string, format: uuid, nullable: true }
    Invite:
      type: object
      required: [id, code, role, maxUses, useCount, teamIds, workspaceIds, createdBy, createdAt, expiresAt]
      properties:
        id: { type: string, format: uuid }
        code: { type: string }
        role: { $ref: '#/components/schemas/Role' }
        maxUses: { type: integer }
        useCount: { type: integer }
        usedBy: { type: string, format: uuid, description: The member who used it last. }
        teamIds: { type: array, items: { type: string, format: uuid } }
        locationId: { type: string, format: uuid }
        workspaceIds: { type: array, items: { type: string, format: uuid } }
        createdBy: { type: string, format: uuid }
        createdAt: { type: string, format: date-time }
        expiresAt: { type: string, format: date-time }
    InvitePage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Invite' } }
        nextCursor: { type: string }
    InviteInput:
      type: object
      description: Whoever accepts the invite receives its teams, location and workspaces.
      required: [role]
      properties:
        role: { $ref: '#/components/schemas/Role' }
        maxUses:
          { type: integer, minimum: 1, maximum: 2000, description: '1 when absent. Only the member role allows more.' }
        teamIds: { type: array, maxItems: 500, items: { type: string, format: uuid } }
        locationId: { type: string, format: uuid }
        workspaceIds: { type: array, maxItems: 500, items: { type: string, format: uuid } }
    InviteCode:
      type: object
      required: [code]
      properties:
        code: { type: string, minLength: 1, maxLength: 20 }
    InvitePreview:
      type: object
      required: [orgName, role]
      properties:
        orgName: { type: string }
        role: { $ref: '#/components/schemas/Role' }
    InviteAcceptance:
      type: object
      required: [code, displayName]
      properties:
        code: { type: string, minLength: 1, maxLength: 20 }
        displayName: { type: string, minLength: 1, maxLength: 60 }
    Team:
      type: object
      required: [id, name, version]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        deletedAt: { type: string, format: date-time }
        version: { type: integer, format: int64 }
    TeamInput:
      type: object
      required: [name]
      properties:
        name: { type: string, minLength: 1, maxLength: 60 }
        memberIds: { type: array, maxItems: 10000, items: { type: string, format: uuid } }
    TeamChanges:
      type: object
      properties:
        name: { type: string, minLength: 1, maxLength: 60 }
        addMemberIds: { type: array, maxItems: 10000, items: { type: string, format: uuid } }
        removeMemberIds: { type: array, maxItems: 10000, items: { type: string, format: uuid } }
    TeamPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Team' } }
        nextCursor: { type: string }
    Location:
      type: object
      required: [id, name, channel, version]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        channel: { $ref: '#/components/schemas/Channel' }
        deletedAt: { type: string, format: date-time }
        version: { type: integer, format: int64 }
    LocationInput:
      type: object
      required: [name, channel]
      properties:
        name: { type: string, minLength: 1, maxLength: 60 }
        channel: { $ref: '#/components/schemas/Channel' }
    LocationChanges:
      type: object
      properties:
        name: { type: string, minLength: 1, maxLength: 60 }
        channel: { $ref: '#/components/schemas/Channel' }
    LocationPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Location' } }
        nextCursor: { type: string }
