paths:
  /auth/code:
    post:
      operationId: requestSignInCode
      summary: E-mail a sign-in code.
      description: The answer is the same whether or not the address has an account. Errors are 429 `rate_limited` and 503 `mail_unavailable`.
      x-access: public
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [email]
              properties:
                email: { type: string, maxLength: 254 }
      responses:
        '204': { description: The code was sent. }
        default: { $ref: '#/components/responses/Error' }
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
              required: [email, code]
              properties:
                email: { type: string, maxLength: 254 }
                code: { type: string, maxLength: 20 }
      responses:
        '200':
          description: The caller is signed in.
          content: { application/json: { schema: { $ref: '#/components/schemas/SessionToken' } } }
        default: { $ref: '#/components/responses/Error' }
  /auth/sign-out:
    post:
      operationId: signOut
      summary: Revoke this login session and close its sockets.
      x-access: user
      x-allowed-when-expired: true
      responses:
        '204': { description: The session is revoked. }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    SessionToken:
      type: object
      required: [token]
      properties:
        token: { type: string }
    User:
      type: object
      required: [id, email]
      properties:
        id: { type: string, format: uuid }
        email: { type: string }
