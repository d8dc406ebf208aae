paths:
  /push-token:
    put:
      operationId: registerPushToken
      summary: Send the caller's notifications to this device.
      description: The token belongs to this login session and ends with it. It replaces the session's previous token, and any other session loses it.
      x-access: member
      x-allowed-when-expired: true
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PushTokenInput' } } }
      responses:
        '204': { description: The token is registered. }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: unregisterPushToken
      summary: Stop notifications to the device of this login session.
      x-access: user
      x-allowed-when-expired: true
      responses:
        '204': { description: The session has no token. }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    PushPlatform:
      type: string
      enum: [ios, android]
    PushTokenInput:
      type: object
      required: [token, platform]
      properties:
        token: { type: string, description: The APNs or FCM device token., maxLength: 1024, pattern: '^[!-~]+$' }
        platform: { $ref: '#/components/schemas/PushPlatform' }
        channelId:
          {
            type: string,
            description: The Android notification channel. Without it the channel is `default`.,
            maxLength: 100,
            pattern: '^[!-~]+$',
          }
