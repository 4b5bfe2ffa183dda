openapi: 3.0.3
info:
  title: Snaglens API
  version: 0.1.0
  description: >-
    Every error is an `Error` body; clients branch on its `code`. Timestamps are UTC and end in `Z`.
    String lengths count Unicode code points.
security:
  - bearerAuth: []
paths:
  /healthz:
    get:
      operationId: getHealth
      description: >-
        Reports that the process is alive. Devices use it to distinguish a server fault from no
        connection.
      security: []
      responses:
        '200':
          description: Alive.
          content: { application/json: { schema: { $ref: '#/components/schemas/Health' } } }
        default: { $ref: '#/components/responses/Error' }
  /readyz:
    get:
      operationId: getReadiness
      description: >-
        Reports that PostgreSQL and the media directory are usable; otherwise 503.
      security: []
      responses:
        '200':
          description: Ready.
          content: { application/json: { schema: { $ref: '#/components/schemas/Health' } } }
        default: { $ref: '#/components/responses/Error' }
  /auth/request:
    post:
      operationId: requestSignIn
      description: >-
        Mails a 6-digit code and a link, whether or not the account exists.
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/SignInRequest' } } }
      responses:
        '204': { description: Mail sent. }
        default: { $ref: '#/components/responses/Error' }
  /auth/verify:
    post:
      operationId: verifySignIn
      description: >-
        Exchanges `email` and `code`, or a link `token`, for a session. A wrong or expired
        credential is 400 `codeInvalid` or `codeExpired`.
      security: []
      requestBody:
        required: true
        content:
          { application/json: { schema: { $ref: '#/components/schemas/SignInVerification' } } }
      responses:
        '200':
          description: Signed in.
          content: { application/json: { schema: { $ref: '#/components/schemas/SignInResult' } } }
        default: { $ref: '#/components/responses/Error' }
  /auth/link:
    get:
      operationId: getSignInLinkPage
      description: >-
        The page behind the mailed link. Its button opens `snaglens://sign-in?token=`. It does not
        consume the token.
      security: []
      parameters:
        - { name: token, in: query, required: true, schema: { type: string, maxLength: 128 } }
      responses:
        '200':
          description: The page.
          content: { text/html: { schema: { type: string } } }
        default: { $ref: '#/components/responses/Error' }
  /auth/refresh:
    post:
      operationId: refreshSession
      description: >-
        Extends the session and returns a new JWT.
      responses:
        '200':
          description: The new JWT.
          content: { application/json: { schema: { $ref: '#/components/schemas/SessionToken' } } }
        default: { $ref: '#/components/responses/Error' }
  /auth/sign-out:
    post:
      operationId: signOut
      description: >-
        Ends the session.
      responses:
        '204': { description: Signed out. }
        default: { $ref: '#/components/responses/Error' }
  /me:
    get:
      operationId: getMe
      description: >-
        Returns the user with their active memberships and pending invitations.
      responses:
        '200':
          description: The account.
          content: { application/json: { schema: { $ref: '#/components/schemas/Me' } } }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateMe
      description: >-
        Changes the given fields of the user.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/UserUpdate' } } }
      responses:
        '200':
          description: The user.
          content: { application/json: { schema: { $ref: '#/components/schemas/User' } } }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteMe
      description: >-
        Deletes the account and each organisation in which it is the only member. 409 `lastOwner`
        while it is the last owner of an organisation with other members.
      responses:
        '204': { description: Deleted. }
        default: { $ref: '#/components/responses/Error' }
  /organisations:
    post:
      operationId: createOrganisation
      description: >-
        Creates an organisation that the user owns.
      requestBody:
        required: true
        content:
          { application/json: { schema: { $ref: '#/components/schemas/OrganisationCreate' } } }
      responses:
        '201':
          description: The organisation.
          content: { application/json: { schema: { $ref: '#/components/schemas/Organisation' } } }
        default: { $ref: '#/components/responses/Error' }
  /organisations/{orgId}:
    parameters:
      - $ref: '#/components/parameters/OrgId'
    patch:
      operationId: updateOrganisation
      description: >-
        Changes the name or logo. Owners only.
      requestBody:
        required: true
        content:
          { application/json: { schema: { $ref: '#/components/schemas/OrganisationUpdate' } } }
      responses:
        '200':
          description: The organisation.
          content: { application/json: { schema: { $ref: '#/components/schemas/Organisation' } } }
        default: { $ref: '#/components/responses/Error' }
  /organisations/{orgId}/members:
    parameters:
      - $ref: '#/components/parameters/OrgId'
    get:
      operationId: listMembers
      description: >-
        Lists members and pending invitations.
      responses:
        '200':
          description: The memberships.
          content:
            {
              application/json:
                { schema: { type: array, items: { $ref: '#/components/schemas/Member' } } },
            }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: inviteMember
      description: >-
        Creates an invitation and mails it. Owners only.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/MemberInvitation' } } }
      responses:
        '201':
          description: The invitation.
          content: { application/json: { schema: { $ref: '#/components/schemas/Member' } } }
        default: { $ref: '#/components/responses/Error' }
  /organisations/{orgId}/members/{membershipId}:
    parameters:
      - $ref: '#/components/parameters/OrgId'
      - $ref: '#/components/parameters/MembershipId'
    patch:
      operationId: updateMember
      description: >-
        Changes a role. Owners only. 409 `lastOwner` if no owner would remain.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/MemberUpdate' } } }
      responses:
        '200':
          description: The membership.
          content: { application/json: { schema: { $ref: '#/components/schemas/Member' } } }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: removeMember
      description: >-
        An owner removes a member or cancels an invitation; anyone leaves or declines their own.
        409 `lastOwner` if no owner would remain.
      responses:
        '204': { description: Removed. }
        default: { $ref: '#/components/responses/Error' }
  /organisations/{orgId}/members/{membershipId}/resend:
    parameters:
      - $ref: '#/components/parameters/OrgId'
      - $ref: '#/components/parameters/MembershipId'
    post:
      operationId: resendInvitation
      description: >-
        Mails a pending invitation again. Owners only.
      responses:
        '200':
          description: The invitation.
          content: { application/json: { schema: { $ref: '#/components/schemas/Member' } } }
        default: { $ref: '#/components/responses/Error' }
  /invitations/{membershipId}/accept:
    parameters:
      - $ref: '#/components/parameters/MembershipId'
    post:
      operationId: acceptInvitation
      description: >-
        Accepts an invitation addressed to the user.
      responses:
        '200':
          description: The membership.
          content: { application/json: { schema: { $ref: '#/components/schemas/Membership' } } }
        default: { $ref: '#/components/responses/Error' }
  /sync:
    get:
      operationId: pullChanges
      description: >-
        Returns one page of the records changed after `since`, in `serverChangedAt` order. 403
        `forbidden` for a user who is not an active member.
      parameters:
        - { name: orgId, in: query, required: true, schema: { $ref: '#/components/schemas/Id' } }
        - { name: since, in: query, schema: { $ref: '#/components/schemas/ChangeCursor' } }
        - {
            name: limit,
            in: query,
            schema: { type: integer, minimum: 1, maximum: 10000, default: 2000 },
          }
      responses:
        '200':
          description: The page.
          content: { application/json: { schema: { $ref: '#/components/schemas/SyncPage' } } }
        default: { $ref: '#/components/responses/Error' }
  /sync/ops:
    post:
      operationId: pushOps
      description: >-
        Applies ops in order and returns one result per op.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PushRequest' } } }
      responses:
        '200':
          description: The results.
          content: { application/json: { schema: { $ref: '#/components/schemas/PushResult' } } }
        default: { $ref: '#/components/responses/Error' }
  /sync/changes:
    get:
      operationId: subscribeToChanges
      description: >-
        A WebSocket that sends a `ChangeNotification` when one of the user's organisations
        changes. A browser cannot set a header on a WebSocket, so the client offers the
        subprotocols `snaglens` and its JWT, and the server selects `snaglens`.
      security: []
      responses:
        '101': { description: Upgraded. }
        default: { $ref: '#/components/responses/Error' }
  /media:
    post:
      operationId: uploadMedia
      description: >-
        Stores a file of at most 26,214,400 bytes (413 `tooLarge` above it), whole or in parts.
        The `file` part comes last.
      requestBody:
        required: true
        content: { multipart/form-data: { schema: { $ref: '#/components/schemas/MediaUpload' } } }
      responses:
        '201':
          description: The file is stored. Repeating the last part returns the same key.
          content: { application/json: { schema: { $ref: '#/components/schemas/StoredMedia' } } }
        '202':
          description: The upload is incomplete. Send the next part from `receivedBytes`.
          content: { application/json: { schema: { $ref: '#/components/schemas/UploadProgress' } } }
        default: { $ref: '#/components/responses/Error' }
  /media/{blobKey}:
    get:
      operationId: getMedia
      description: >-
        Serves an upright JPEG rendition, or the stored file when `size` is absent, to members of
        the blob's organisation.
      parameters:
        - {
            name: blobKey,
            in: path,
            required: true,
            schema: { $ref: '#/components/schemas/BlobKey' },
          }
        - { name: size, in: query, schema: { $ref: '#/components/schemas/RenditionSize' } }
      responses:
        '200':
          description: The file.
          content: { '*/*': { schema: { type: string, format: binary } } }
        default: { $ref: '#/components/responses/Error' }
  /organisations/{orgId}/reports:
    parameters:
      - $ref: '#/components/parameters/OrgId'
    post:
      operationId: createReport
      description: >-
        Starts a report job.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ReportRequest' } } }
      responses:
        '202':
          description: The job.
          content: { application/json: { schema: { $ref: '#/components/schemas/Report' } } }
        default: { $ref: '#/components/responses/Error' }
  /organisations/{orgId}/reports/{reportId}:
    parameters:
      - $ref: '#/components/parameters/OrgId'
      - $ref: '#/components/parameters/ReportId'
    get:
      operationId: getReport
      description: >-
        Returns the job's state. When it is `done`, `GET /media/{blobKey}` serves the file.
      responses:
        '200':
          description: The job.
          content: { application/json: { schema: { $ref: '#/components/schemas/Report' } } }
        default: { $ref: '#/components/responses/Error' }
  /organisations/{orgId}/projects/{projectId}/export:
    parameters:
      - $ref: '#/components/parameters/OrgId'
      - $ref: '#/components/parameters/ProjectId'
    get:
      operationId: exportProject
      description: >-
        Streams the project's photos, attachments, spreadsheet and certificates. Owners only.
      responses:
        '200':
          description: The archive.
          content: { application/zip: { schema: { type: string, format: binary } } }
        default: { $ref: '#/components/responses/Error' }
  /s/{token}:
    parameters:
      - $ref: '#/components/parameters/LinkToken'
    get:
      operationId: getLink
      description: >-
        The client page, or its content with `Accept: application/json`. On every `/s/` route a
        revoked, expired, deleted or unknown link is the same 404 `linkUnavailable`, as a page when
        the request prefers HTML.
      security: []
      parameters:
        - $ref: '#/components/parameters/LinkTab'
        - $ref: '#/components/parameters/LinkFilter'
      responses:
        '200':
          description: What the link shows. `view` and `filter` affect only the page.
          content:
            text/html: { schema: { type: string } }
            application/json: { schema: { $ref: '#/components/schemas/LinkView' } }
        default: { $ref: '#/components/responses/Error' }
  /s/{token}/photos/{photoId}:
    parameters:
      - $ref: '#/components/parameters/LinkToken'
      - $ref: '#/components/parameters/PhotoId'
    get:
      operationId: getLinkPhotoPage
      description: >-
        The page of one photo, with `pin` selected. `view` and `filter` name the list to return to.
      security: []
      parameters:
        - { name: pin, in: query, schema: { $ref: '#/components/schemas/Id' } }
        - $ref: '#/components/parameters/LinkTab'
        - $ref: '#/components/parameters/LinkFilter'
      responses:
        '200':
          description: The page.
          content: { text/html: { schema: { type: string } } }
        default: { $ref: '#/components/responses/Error' }
  /s/{token}/images/{imageId}:
    parameters:
      - $ref: '#/components/parameters/LinkToken'
    get:
      operationId: getLinkImage
      description: >-
        A rendition of a photo or a fix photo, at a URL taken from `LinkView`. An altered or
        expired URL is 403 `forbidden`.
      security: []
      parameters:
        - { name: imageId, in: path, required: true, schema: { $ref: '#/components/schemas/Id' } }
        - {
            name: size,
            in: query,
            required: true,
            schema: { $ref: '#/components/schemas/RenditionSize' },
          }
        - { name: expires, in: query, required: true, schema: { type: integer, format: int64 } }
        - { name: signature, in: query, required: true, schema: { type: string, maxLength: 64 } }
      responses:
        '200':
          description: The image.
          content: { image/jpeg: { schema: { type: string, format: binary } } }
        default: { $ref: '#/components/responses/Error' }
  /s/{token}/logo:
    parameters:
      - $ref: '#/components/parameters/LinkToken'
    get:
      operationId: getLinkLogo
      description: >-
        The organisation's logo; 404 if it has none.
      security: []
      responses:
        '200':
          description: The image.
          content: { image/jpeg: { schema: { type: string, format: binary } } }
        default: { $ref: '#/components/responses/Error' }
  /s/{token}/photos/{photoId}/download:
    parameters:
      - $ref: '#/components/parameters/LinkToken'
      - $ref: '#/components/parameters/PhotoId'
    get:
      operationId: downloadLinkPhoto
      description: >-
        The full-size photo without metadata; 404 unless `allowDownload`.
      security: []
      responses:
        '200':
          description: The photo.
          content: { image/jpeg: { schema: { type: string, format: binary } } }
        default: { $ref: '#/components/responses/Error' }
  /s/{token}/photos.zip:
    parameters:
      - $ref: '#/components/parameters/LinkToken'
    get:
      operationId: downloadLinkArchive
      description: >-
        Streams every photo of the link without metadata; 404 unless `allowDownload`.
      security: []
      responses:
        '200':
          description: The archive.
          content: { application/zip: { schema: { type: string, format: binary } } }
        default: { $ref: '#/components/responses/Error' }
  /s/{token}/report.pdf:
    parameters:
      - $ref: '#/components/parameters/LinkToken'
    get:
      operationId: downloadLinkReport
      description: >-
        A PDF of what the link shows; 404 unless `allowDownload`.
      security: []
      responses:
        '200':
          description: The report.
          content: { application/pdf: { schema: { type: string, format: binary } } }
        '202': { description: The report is being built. Repeat the request after `Retry-After`. }
        default: { $ref: '#/components/responses/Error' }
  /s/{token}/comments:
    parameters:
      - $ref: '#/components/parameters/LinkToken'
    post:
      operationId: postLinkComment
      description: >-
        Stores a comment with its HTML tags removed. 404 `notFound` for a pin outside the link, 403
        `commentsClosed` in an archived project, 429 above 10 a minute per link.
      security: []
      requestBody:
        required: true
        content:
          { application/json: { schema: { $ref: '#/components/schemas/LinkCommentCreate' } } }
      responses:
        '201':
          description: The comment.
          content: { application/json: { schema: { $ref: '#/components/schemas/LinkComment' } } }
        default: { $ref: '#/components/responses/Error' }
  /s/{token}/pins/{pinId}/fix-reports:
    parameters:
      - $ref: '#/components/parameters/LinkToken'
    post:
      operationId: postLinkFixReport
      description: >-
        Marks an open snag as ready to check; 404 unless `allowFixReports`, 409 `conflict` if the
        snag is resolved or already awaits a check. It counts towards the comment limit.
      security: []
      parameters:
        - { name: pinId, in: path, required: true, schema: { $ref: '#/components/schemas/Id' } }
      requestBody:
        required: true
        content:
          { multipart/form-data: { schema: { $ref: '#/components/schemas/LinkFixReportCreate' } } }
      responses:
        '201':
          description: The report's entry in the snag's comments.
          content: { application/json: { schema: { $ref: '#/components/schemas/LinkComment' } } }
        default: { $ref: '#/components/responses/Error' }
  /s/{token}/sign-off:
    parameters:
      - $ref: '#/components/parameters/LinkToken'
    get:
      operationId: getLinkSignOffPage
      description: >-
        The sign-off page; 404 unless `allowSignOff`.
      security: []
      responses:
        '200':
          description: The page.
          content: { text/html: { schema: { type: string } } }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: postLinkSignOff
      description: >-
        Records a signature; 404 unless `allowSignOff`, 409 `listChanged` if `listDigest` is no
        longer the link's.
      security: []
      requestBody:
        required: true
        content:
          { application/json: { schema: { $ref: '#/components/schemas/LinkSignOffCreate' } } }
      responses:
        '201':
          description: The sign-off.
          content: { application/json: { schema: { $ref: '#/components/schemas/LinkSignOff' } } }
        default: { $ref: '#/components/responses/Error' }
  /link-assets/{version}/{fileName}:
    get:
      operationId: getLinkAsset
      description: >-
        The client page's stylesheet, scripts, font and icon. `version` is a digest of their content.
      security: []
      parameters:
        - { name: version, in: path, required: true, schema: { type: string } }
        - { name: fileName, in: path, required: true, schema: { type: string } }
      responses:
        '200':
          description: The file.
          content: { '*/*': { schema: { type: string, format: binary } } }
        default: { $ref: '#/components/responses/Error' }
components:
  securitySchemes:
    bearerAuth: { type: http, scheme: bearer, bearerFormat: JWT }
  parameters:
    OrgId: { name: orgId, in: path, required: true, schema: { $ref: '#/components/schemas/Id' } }
    MembershipId:
      { name: membershipId, in: path, required: true, schema: { $ref: '#/components/schemas/Id' } }
    ReportId:
      { name: reportId, in: path, required: true, schema: { $ref: '#/components/schemas/Id' } }
    ProjectId:
      { name: projectId, in: path, required: true, schema: { $ref: '#/components/schemas/Id' } }
    PhotoId:
      { name: photoId, in: path, required: true, schema: { $ref: '#/components/schemas/Id' } }
    LinkToken: { name: token, in: path, required: true, schema: { type: string } }
    LinkTab: { name: view, in: query, schema: { $ref: '#/components/schemas/LinkPageTab' } }
    LinkFilter: { name: filter, in: query, schema: { $ref: '#/components/schemas/PinStatus' } }
  responses:
    Error:
      description: A 429 also has a `Retry-After` header, in seconds.
      content: { application/json: { schema: { $ref: '#/components/schemas/Error' } } }
  schemas:
    # Values. The app's form limits are generated from these.
    Id: { type: string, format: uuid }
    Timestamp: { type: string, format: date-time }
    CalendarDate:
      description: >-
        A day with no time zone.
      type: string
      format: date
    ChangeCursor:
      description: >-
        A `serverChangedAt` value: an ISO timestamp with exactly six decimal places, so string
        order equals time order. Clients never parse it.
      type: string
      maxLength: 40
    BlobKey: { type: string, pattern: '^[A-Za-z0-9_-]{1,64}$' }
    Fraction: { type: number, format: double, minimum: 0, maximum: 1 }
    Point:
      { type: array, minItems: 2, maxItems: 2, items: { $ref: '#/components/schemas/Fraction' } }
    StrokePoints:
      { type: array, minItems: 1, maxItems: 2000, items: { $ref: '#/components/schemas/Point' } }
    StrokeColour: { type: string, pattern: '^#[0-9A-Fa-f]{6}$' }
    StrokeWidth:
      description: >-
        Thousandths of the image's long edge.
      type: integer
      minimum: 1
      maximum: 50
    Signature:
      description: >-
        Strokes in fractions of a pad that is twice as wide as it is high.
      type: array
      minItems: 1
      maxItems: 100
      items: { $ref: '#/components/schemas/StrokePoints' }
    PixelLength: { type: integer, minimum: 1, maximum: 65535 }
    Latitude: { type: number, format: double, minimum: -90, maximum: 90 }
    Longitude: { type: number, format: double, minimum: -180, maximum: 180 }
    FileSize: { type: integer, format: int64, minimum: 0, maximum: 26214400 }
    Email: { type: string, minLength: 1, maxLength: 254 }
    DisplayName: { type: string, minLength: 1, maxLength: 60 }
    OrganisationName: { type: string, minLength: 1, maxLength: 80 }
    ProjectName: { type: string, minLength: 1, maxLength: 80 }
    SiteReference: { type: string, minLength: 1, maxLength: 40 }
    GalleryName: { type: string, minLength: 1, maxLength: 80 }
    SnagTitle: { type: string, minLength: 1, maxLength: 120 }
    Room: { type: string, minLength: 1, maxLength: 60 }
    Trade: { type: string, minLength: 1, maxLength: 60 }
    NoteText: { type: string, minLength: 1, maxLength: 2000 }
    CommentText: { type: string, minLength: 1, maxLength: 1000 }
    FileName: { type: string, minLength: 1, maxLength: 255 }
    MimeType: { type: string, minLength: 1, maxLength: 255 }
    LinkLabel: { type: string, minLength: 1, maxLength: 80 }
    CompanyName: { type: string, minLength: 1, maxLength: 80 }
    Declaration: { type: string, minLength: 1, maxLength: 1000 }
    Role:
      type: string
      enum: [owner, member, viewer]
    MembershipStatus:
      type: string
      enum: [invited, active]
    PinStatus:
      type: string
      enum: [open, resolved]
    SnagState:
      description: >-
        A pin's status, with open pins split by whether a reported fix awaits a check.
      type: string
      enum: [open, readyToCheck, resolved]
    Priority:
      type: string
      enum: [normal, high]
    NoteSource:
      type: string
      enum: [team, client]
    AttachmentPurpose:
      type: string
      enum: [file, fixPhoto]
    PinEventType:
      type: string
      enum: [created, assigned, commented, fixReported, fixRejected, resolved, reopened]
    SignOffMethod:
      type: string
      enum: [inPerson, link]
    RenditionSize:
      type: string
      enum: [thumbnail, report, display]
    # Errors and health
    ErrorCode:
      type: string
      enum:
        [
          invalidRequest,
          unauthorised,
          forbidden,
          notFound,
          conflict,
          rateLimited,
          tooLarge,
          unsupportedMedia,
          codeInvalid,
          codeExpired,
          lastOwner,
          alreadyMember,
          mailFailed,
          storageFull,
          linkUnavailable,
          commentsClosed,
          listChanged,
          unavailable,
          internal,
        ]
    Error:
      type: object
      required: [code, message]
      properties:
        code: { $ref: '#/components/schemas/ErrorCode' }
        message: { type: string }
    Health:
      type: object
      required: [service, serverTime]
      properties:
        service: { type: string, description: Always `snaglens`. }
        serverTime: { $ref: '#/components/schemas/Timestamp' }
    # Accounts
    SignInRequest:
      type: object
      required: [email]
      properties:
        email: { $ref: '#/components/schemas/Email' }
    SignInVerification:
      type: object
      properties:
        email: { $ref: '#/components/schemas/Email' }
        code: { type: string, maxLength: 32 }
        token: { type: string, maxLength: 128 }
    SignInResult:
      type: object
      required: [token, user, isNewUser]
      properties:
        token: { type: string }
        user: { $ref: '#/components/schemas/User' }
        isNewUser: { type: boolean }
    SessionToken:
      type: object
      required: [token]
      properties:
        token: { type: string }
    User:
      type: object
      required: [id, email, displayName, receivesActivityMail, createdAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        email: { $ref: '#/components/schemas/Email' }
        displayName: { $ref: '#/components/schemas/DisplayName' }
        receivesActivityMail: { type: boolean }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
    UserUpdate:
      type: object
      properties:
        displayName: { $ref: '#/components/schemas/DisplayName' }
        receivesActivityMail: { type: boolean }
    Me:
      type: object
      required: [user, memberships]
      properties:
        user: { $ref: '#/components/schemas/User' }
        memberships: { type: array, items: { $ref: '#/components/schemas/Membership' } }
    Membership:
      description: >-
        One of the signed-in user's own memberships.
      type: object
      required: [id, orgId, orgName, role, status]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        orgId: { $ref: '#/components/schemas/Id' }
        orgName: { $ref: '#/components/schemas/OrganisationName' }
        orgLogoBlobKey: { $ref: '#/components/schemas/BlobKey' }
        role: { $ref: '#/components/schemas/Role' }
        status: { $ref: '#/components/schemas/MembershipStatus' }
    Organisation:
      type: object
      required: [id, name, createdAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        name: { $ref: '#/components/schemas/OrganisationName' }
        logoBlobKey: { $ref: '#/components/schemas/BlobKey' }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
    OrganisationCreate:
      type: object
      required: [name]
      properties:
        name: { $ref: '#/components/schemas/OrganisationName' }
    OrganisationUpdate:
      type: object
      properties:
        name: { $ref: '#/components/schemas/OrganisationName' }
        logoBlobKey: { nullable: true, allOf: [{ $ref: '#/components/schemas/BlobKey' }] }
    MemberInvitation:
      type: object
      required: [email, role]
      properties:
        email: { $ref: '#/components/schemas/Email' }
        role: { $ref: '#/components/schemas/Role' }
    MemberUpdate:
      type: object
      required: [role]
      properties:
        role: { $ref: '#/components/schemas/Role' }
    # Synced records. An optional field with no value is omitted.
    NotDeleted:
      type: boolean
      enum: [false]
      x-go-type: bool
    Deleted:
      type: boolean
      enum: [true]
      x-go-type: bool
    Tombstone:
      description: >-
        A deleted record. Its descendants are deleted too, but keep their `serverChangedAt`, so a
        device past that cursor receives no tombstone for them.
      type: object
      required: [id, deleted, serverChangedAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        deleted: { $ref: '#/components/schemas/Deleted' }
        serverChangedAt: { $ref: '#/components/schemas/ChangeCursor' }
    Member:
      description: >-
        A membership as the team sees it. An invitation has no `userId` or `displayName`.
      type: object
      required: [id, email, role, status, deleted, serverChangedAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        userId: { $ref: '#/components/schemas/Id' }
        displayName: { $ref: '#/components/schemas/DisplayName' }
        email: { $ref: '#/components/schemas/Email' }
        role: { $ref: '#/components/schemas/Role' }
        status: { $ref: '#/components/schemas/MembershipStatus' }
        invitedAt: { $ref: '#/components/schemas/Timestamp' }
        deleted: { $ref: '#/components/schemas/NotDeleted' }
        serverChangedAt: { $ref: '#/components/schemas/ChangeCursor' }
    Project:
      type: object
      required: [id, orgId, name, archived, createdBy, updatedAt, deleted, serverChangedAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        orgId: { $ref: '#/components/schemas/Id' }
        name: { $ref: '#/components/schemas/ProjectName' }
        siteRef: { $ref: '#/components/schemas/SiteReference' }
        archived: { type: boolean }
        archivedAt: { $ref: '#/components/schemas/Timestamp' }
        createdBy: { $ref: '#/components/schemas/Id' }
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
        deleted: { $ref: '#/components/schemas/NotDeleted' }
        serverChangedAt: { $ref: '#/components/schemas/ChangeCursor' }
    Gallery:
      type: object
      required: [id, projectId, name, createdBy, updatedAt, deleted, serverChangedAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        projectId: { $ref: '#/components/schemas/Id' }
        name: { $ref: '#/components/schemas/GalleryName' }
        coverPhotoId: { $ref: '#/components/schemas/Id' }
        createdBy: { $ref: '#/components/schemas/Id' }
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
        deleted: { $ref: '#/components/schemas/NotDeleted' }
        serverChangedAt: { $ref: '#/components/schemas/ChangeCursor' }
    Photo:
      type: object
      required:
        [
          id,
          galleryId,
          blobKey,
          width,
          height,
          takenAt,
          lastPinNumber,
          createdBy,
          updatedAt,
          deleted,
          serverChangedAt,
        ]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        galleryId: { $ref: '#/components/schemas/Id' }
        blobKey: { $ref: '#/components/schemas/BlobKey' }
        width: { $ref: '#/components/schemas/PixelLength' }
        height: { $ref: '#/components/schemas/PixelLength' }
        takenAt: { $ref: '#/components/schemas/Timestamp' }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        lastPinNumber: { type: integer }
        createdBy: { $ref: '#/components/schemas/Id' }
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
        deleted: { $ref: '#/components/schemas/NotDeleted' }
        serverChangedAt: { $ref: '#/components/schemas/ChangeCursor' }
    Pin:
      type: object
      required:
        [
          id,
          photoId,
          number,
          snagReference,
          x,
          y,
          status,
          createdBy,
          createdAt,
          updatedAt,
          deleted,
          serverChangedAt,
        ]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        photoId: { $ref: '#/components/schemas/Id' }
        number: { type: integer }
        snagReference: { type: string, example: S-142 }
        x: { $ref: '#/components/schemas/Fraction' }
        'y': { $ref: '#/components/schemas/Fraction' }
        status: { $ref: '#/components/schemas/PinStatus' }
        resolvedBy: { $ref: '#/components/schemas/Id' }
        resolvedAt: { $ref: '#/components/schemas/Timestamp' }
        createdBy: { $ref: '#/components/schemas/Id' }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
        deleted: { $ref: '#/components/schemas/NotDeleted' }
        serverChangedAt: { $ref: '#/components/schemas/ChangeCursor' }
    PinTask:
      description: >-
        A pin's details. `id` is the pin's id.
      type: object
      required: [id, priority, updatedAt, deleted, serverChangedAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        title: { $ref: '#/components/schemas/SnagTitle' }
        room: { $ref: '#/components/schemas/Room' }
        trade: { $ref: '#/components/schemas/Trade' }
        assigneeUserId: { $ref: '#/components/schemas/Id' }
        dueDate: { $ref: '#/components/schemas/CalendarDate' }
        priority: { $ref: '#/components/schemas/Priority' }
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
        deleted: { $ref: '#/components/schemas/NotDeleted' }
        serverChangedAt: { $ref: '#/components/schemas/ChangeCursor' }
    PinEvent:
      description: >-
        History written by the server, in `serverChangedAt` order. The actor is `actorUserId`, or
        `clientName` with `shareLinkId`. An `assigned` event follows a change of assignee or trade
        and carries the values that changed. `excerpt` is the start of the event's note.
      type: object
      required: [id, pinId, type, createdAt, deleted, serverChangedAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        pinId: { $ref: '#/components/schemas/Id' }
        type: { $ref: '#/components/schemas/PinEventType' }
        actorUserId: { $ref: '#/components/schemas/Id' }
        clientName: { $ref: '#/components/schemas/DisplayName' }
        shareLinkId: { $ref: '#/components/schemas/Id' }
        assigneeUserId: { $ref: '#/components/schemas/Id' }
        trade: { $ref: '#/components/schemas/Trade' }
        excerpt: { type: string }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
        deleted: { $ref: '#/components/schemas/NotDeleted' }
        serverChangedAt: { $ref: '#/components/schemas/ChangeCursor' }
    PinNote:
      description: >-
        `text` is empty only on a fix report that has no comment.
      type: object
      required:
        [
          id,
          pinId,
          text,
          source,
          isShared,
          reportsFix,
          rejectsFix,
          createdAt,
          deleted,
          serverChangedAt,
        ]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        pinId: { $ref: '#/components/schemas/Id' }
        text: { type: string }
        source: { $ref: '#/components/schemas/NoteSource' }
        authorUserId: { $ref: '#/components/schemas/Id' }
        clientName: { $ref: '#/components/schemas/DisplayName' }
        shareLinkId: { $ref: '#/components/schemas/Id' }
        isShared: { type: boolean }
        reportsFix: { type: boolean }
        rejectsFix: { type: boolean }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
        deleted: { $ref: '#/components/schemas/NotDeleted' }
        serverChangedAt: { $ref: '#/components/schemas/ChangeCursor' }
    Attachment:
      type: object
      required:
        [
          id,
          pinId,
          fileName,
          mimeType,
          sizeBytes,
          blobKey,
          purpose,
          createdAt,
          deleted,
          serverChangedAt,
        ]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        pinId: { $ref: '#/components/schemas/Id' }
        fileName: { $ref: '#/components/schemas/FileName' }
        mimeType: { $ref: '#/components/schemas/MimeType' }
        sizeBytes: { $ref: '#/components/schemas/FileSize' }
        blobKey: { $ref: '#/components/schemas/BlobKey' }
        purpose: { $ref: '#/components/schemas/AttachmentPurpose' }
        createdBy: { $ref: '#/components/schemas/Id' }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
        deleted: { $ref: '#/components/schemas/NotDeleted' }
        serverChangedAt: { $ref: '#/components/schemas/ChangeCursor' }
    Stroke:
      type: object
      required:
        [id, photoId, authorUserId, colour, width, points, createdAt, deleted, serverChangedAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        photoId: { $ref: '#/components/schemas/Id' }
        authorUserId: { $ref: '#/components/schemas/Id' }
        colour: { $ref: '#/components/schemas/StrokeColour' }
        width: { $ref: '#/components/schemas/StrokeWidth' }
        points: { $ref: '#/components/schemas/StrokePoints' }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
        deleted: { $ref: '#/components/schemas/NotDeleted' }
        serverChangedAt: { $ref: '#/components/schemas/ChangeCursor' }
    ShareLink:
      description: >-
        Covers one gallery, or the project when `galleryId` is absent. Viewers receive no `token`
        or `url`.
      type: object
      required:
        [
          id,
          projectId,
          label,
          allowDownload,
          allowFixReports,
          allowSignOff,
          revoked,
          commentCount,
          createdBy,
          createdAt,
          updatedAt,
          deleted,
          serverChangedAt,
        ]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        projectId: { $ref: '#/components/schemas/Id' }
        galleryId: { $ref: '#/components/schemas/Id' }
        label: { $ref: '#/components/schemas/LinkLabel' }
        token: { type: string }
        url: { type: string }
        trade: { $ref: '#/components/schemas/Trade' }
        allowDownload: { type: boolean }
        allowFixReports: { type: boolean }
        allowSignOff: { type: boolean }
        revoked: { type: boolean }
        expiresAt: { $ref: '#/components/schemas/Timestamp' }
        lastViewedAt: { $ref: '#/components/schemas/Timestamp' }
        commentCount: { type: integer }
        createdBy: { $ref: '#/components/schemas/Id' }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
        deleted: { $ref: '#/components/schemas/NotDeleted' }
        serverChangedAt: { $ref: '#/components/schemas/ChangeCursor' }
    GalleryComment:
      description: >-
        A comment through a link that is not about one pin.
      type: object
      required: [id, shareLinkId, clientName, text, createdAt, deleted, serverChangedAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        shareLinkId: { $ref: '#/components/schemas/Id' }
        clientName: { $ref: '#/components/schemas/DisplayName' }
        text: { $ref: '#/components/schemas/CommentText' }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
        deleted: { $ref: '#/components/schemas/NotDeleted' }
        serverChangedAt: { $ref: '#/components/schemas/ChangeCursor' }
    SignOff:
      description: >-
        `createdAt` is the time of the signature. `snapshotSha256` and `certificateBlobKey` are
        set once, when the certificate is stored.
      type: object
      required:
        [
          id,
          projectId,
          scopeName,
          signerName,
          declaration,
          resolvedCount,
          outstandingCount,
          method,
          createdAt,
          receivedAt,
          deleted,
          serverChangedAt,
        ]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        projectId: { $ref: '#/components/schemas/Id' }
        galleryId: { $ref: '#/components/schemas/Id' }
        scopeName: { type: string }
        signerName: { $ref: '#/components/schemas/DisplayName' }
        signerCompany: { $ref: '#/components/schemas/CompanyName' }
        declaration: { $ref: '#/components/schemas/Declaration' }
        resolvedCount: { type: integer }
        outstandingCount: { type: integer }
        method: { $ref: '#/components/schemas/SignOffMethod' }
        createdBy: { $ref: '#/components/schemas/Id' }
        shareLinkId: { $ref: '#/components/schemas/Id' }
        snapshotSha256: { type: string }
        certificateBlobKey: { $ref: '#/components/schemas/BlobKey' }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
        receivedAt: { $ref: '#/components/schemas/Timestamp' }
        deleted: { $ref: '#/components/schemas/NotDeleted' }
        serverChangedAt: { $ref: '#/components/schemas/ChangeCursor' }
    SignOffSnapshot:
      description: >-
        The list that the signer saw, keyed by pin id, stored as a JSON blob.
      type: object
      required: [snags]
      properties:
        snags: { type: object, additionalProperties: { $ref: '#/components/schemas/SignOffSnag' } }
    SignOffSnag:
      type: object
      required: [number, galleryName, state]
      properties:
        snagReference: { type: string }
        number: { type: integer }
        galleryName: { $ref: '#/components/schemas/GalleryName' }
        title: { $ref: '#/components/schemas/SnagTitle' }
        room: { $ref: '#/components/schemas/Room' }
        trade: { $ref: '#/components/schemas/Trade' }
        dueDate: { $ref: '#/components/schemas/CalendarDate' }
        state: { $ref: '#/components/schemas/SnagState' }
    # Op payloads. An upsert of an unknown id is a create; of a stored id, an update.
    # In an update, null clears a field. A delete has no payload.
    ProjectCreate:
      type: object
      additionalProperties: false
      required: [name, updatedAt]
      properties:
        name: { $ref: '#/components/schemas/ProjectName' }
        siteRef: { $ref: '#/components/schemas/SiteReference' }
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
    ProjectUpdate:
      type: object
      additionalProperties: false
      required: [updatedAt]
      properties:
        name: { $ref: '#/components/schemas/ProjectName' }
        siteRef: { nullable: true, allOf: [{ $ref: '#/components/schemas/SiteReference' }] }
        archived: { type: boolean }
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
    GalleryCreate:
      type: object
      additionalProperties: false
      required: [projectId, name, updatedAt]
      properties:
        projectId: { $ref: '#/components/schemas/Id' }
        name: { $ref: '#/components/schemas/GalleryName' }
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
    GalleryUpdate:
      type: object
      additionalProperties: false
      required: [updatedAt]
      properties:
        name: { $ref: '#/components/schemas/GalleryName' }
        coverPhotoId: { nullable: true, allOf: [{ $ref: '#/components/schemas/Id' }] }
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
    PhotoCreate:
      type: object
      additionalProperties: false
      required: [galleryId, blobKey, width, height, takenAt, updatedAt]
      properties:
        galleryId: { $ref: '#/components/schemas/Id' }
        blobKey: { $ref: '#/components/schemas/BlobKey' }
        width: { $ref: '#/components/schemas/PixelLength' }
        height: { $ref: '#/components/schemas/PixelLength' }
        takenAt: { $ref: '#/components/schemas/Timestamp' }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
    PhotoUpdate:
      type: object
      additionalProperties: false
      required: [updatedAt]
      properties:
        galleryId: { $ref: '#/components/schemas/Id' }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
    PinCreate:
      type: object
      additionalProperties: false
      required: [photoId, x, y, updatedAt]
      properties:
        photoId: { $ref: '#/components/schemas/Id' }
        x: { $ref: '#/components/schemas/Fraction' }
        'y': { $ref: '#/components/schemas/Fraction' }
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
    PinUpdate:
      type: object
      additionalProperties: false
      required: [updatedAt]
      properties:
        x: { $ref: '#/components/schemas/Fraction' }
        'y': { $ref: '#/components/schemas/Fraction' }
        status: { $ref: '#/components/schemas/PinStatus' }
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
    PinTaskUpdate:
      type: object
      additionalProperties: false
      required: [updatedAt]
      properties:
        title: { nullable: true, allOf: [{ $ref: '#/components/schemas/SnagTitle' }] }
        room: { nullable: true, allOf: [{ $ref: '#/components/schemas/Room' }] }
        trade: { nullable: true, allOf: [{ $ref: '#/components/schemas/Trade' }] }
        assigneeUserId: { nullable: true, allOf: [{ $ref: '#/components/schemas/Id' }] }
        dueDate: { nullable: true, allOf: [{ $ref: '#/components/schemas/CalendarDate' }] }
        priority: { $ref: '#/components/schemas/Priority' }
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
    PinNoteCreate:
      type: object
      additionalProperties: false
      required: [pinId, text, createdAt]
      properties:
        pinId: { $ref: '#/components/schemas/Id' }
        text: { $ref: '#/components/schemas/NoteText' }
        isShared: { type: boolean }
        rejectsFix: { type: boolean }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
    PinNoteUpdate:
      description: >-
        The only edit of a note, by its author or an owner. It applies whatever its time.
      type: object
      additionalProperties: false
      required: [isShared]
      properties:
        isShared: { type: boolean, enum: [false], x-go-type: bool }
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
    AttachmentCreate:
      type: object
      additionalProperties: false
      required: [pinId, fileName, mimeType, sizeBytes, blobKey, createdAt]
      properties:
        pinId: { $ref: '#/components/schemas/Id' }
        fileName: { $ref: '#/components/schemas/FileName' }
        mimeType: { $ref: '#/components/schemas/MimeType' }
        sizeBytes: { $ref: '#/components/schemas/FileSize' }
        blobKey: { $ref: '#/components/schemas/BlobKey' }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
    StrokeCreate:
      type: object
      additionalProperties: false
      required: [photoId, colour, width, points, createdAt]
      properties:
        photoId: { $ref: '#/components/schemas/Id' }
        colour: { $ref: '#/components/schemas/StrokeColour' }
        width: { $ref: '#/components/schemas/StrokeWidth' }
        points: { $ref: '#/components/schemas/StrokePoints' }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
    ShareLinkCreate:
      description: >-
        Needs `galleryId`, or `projectId` alone for the whole project.
      type: object
      additionalProperties: false
      required: [label, updatedAt]
      properties:
        galleryId: { $ref: '#/components/schemas/Id' }
        projectId: { $ref: '#/components/schemas/Id' }
        label: { $ref: '#/components/schemas/LinkLabel' }
        trade: { $ref: '#/components/schemas/Trade' }
        allowDownload: { type: boolean }
        allowFixReports: { type: boolean }
        allowSignOff: { type: boolean }
        expiresAt: { $ref: '#/components/schemas/Timestamp' }
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
    ShareLinkUpdate:
      description: >-
        Revoking is terminal and applies whatever its time.
      type: object
      additionalProperties: false
      required: [updatedAt]
      properties:
        label: { $ref: '#/components/schemas/LinkLabel' }
        allowDownload: { type: boolean }
        allowFixReports: { type: boolean }
        allowSignOff: { type: boolean }
        expiresAt: { nullable: true, allOf: [{ $ref: '#/components/schemas/Timestamp' }] }
        revoked: { type: boolean }
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
    SignOffCreate:
      description: >-
        `blobKey` is the uploaded `SignOffSnapshot`.
      type: object
      additionalProperties: false
      required:
        [
          projectId,
          signerName,
          signature,
          declaration,
          resolvedCount,
          outstandingCount,
          blobKey,
          createdAt,
        ]
      properties:
        projectId: { $ref: '#/components/schemas/Id' }
        galleryId: { $ref: '#/components/schemas/Id' }
        signerName: { $ref: '#/components/schemas/DisplayName' }
        signerCompany: { $ref: '#/components/schemas/CompanyName' }
        signerEmail: { $ref: '#/components/schemas/Email' }
        signature: { $ref: '#/components/schemas/Signature' }
        declaration: { $ref: '#/components/schemas/Declaration' }
        resolvedCount: { type: integer, minimum: 0, maximum: 1000000 }
        outstandingCount: { type: integer, minimum: 0, maximum: 1000000 }
        blobKey: { $ref: '#/components/schemas/BlobKey' }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
    # Sync
    Entity:
      type: string
      enum: [project, gallery, photo, pin, pinTask, pinNote, attachment, stroke, shareLink, signOff]
    OpType:
      type: string
      enum: [upsert, delete]
    OpStatus:
      type: string
      enum: [applied, superseded, gone, forbidden, invalid, blobMissing, error, skipped]
    SyncOp:
      type: object
      required: [id, entity, entityId, op]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        entity: { $ref: '#/components/schemas/Entity' }
        entityId: { $ref: '#/components/schemas/Id' }
        op: { $ref: '#/components/schemas/OpType' }
        payload:
          {
            description: Validated per op against the entity's create or update schema.,
            x-go-type: json.RawMessage,
            x-go-type-skip-optional-pointer: true,
          }
    PushRequest:
      type: object
      required: [orgId, ops]
      properties:
        orgId: { $ref: '#/components/schemas/Id' }
        ops: { type: array, maxItems: 500, items: { $ref: '#/components/schemas/SyncOp' } }
    OpResult:
      type: object
      required: [opId, status]
      properties:
        opId: { $ref: '#/components/schemas/Id' }
        status: { $ref: '#/components/schemas/OpStatus' }
        message: { type: string }
        record:
          {
            x-go-type: any,
            x-go-type-skip-optional-pointer: true,
            anyOf:
              [
                { $ref: '#/components/schemas/Project' },
                { $ref: '#/components/schemas/Gallery' },
                { $ref: '#/components/schemas/Photo' },
                { $ref: '#/components/schemas/Pin' },
                { $ref: '#/components/schemas/PinTask' },
                { $ref: '#/components/schemas/PinNote' },
                { $ref: '#/components/schemas/Attachment' },
                { $ref: '#/components/schemas/Stroke' },
                { $ref: '#/components/schemas/ShareLink' },
                { $ref: '#/components/schemas/SignOff' },
                { $ref: '#/components/schemas/Tombstone' },
              ],
          }
    PushResult:
      type: object
      required: [results]
      properties:
        results: { type: array, items: { $ref: '#/components/schemas/OpResult' } }
    SyncPage:
      description: >-
        `role` is the caller's role at the time of the read; a device resets its cursor when it
        changes.
      type: object
      required:
        [
          projects,
          galleries,
          photos,
          pins,
          pinTasks,
          pinEvents,
          pinNotes,
          attachments,
          strokes,
          shareLinks,
          galleryComments,
          signOffs,
          members,
          hasMore,
          role,
          serverTime,
        ]
      properties:
        projects:
          {
            type: array,
            items:
              {
                x-go-type: any,
                oneOf:
                  [
                    { $ref: '#/components/schemas/Project' },
                    { $ref: '#/components/schemas/Tombstone' },
                  ],
              },
          }
        galleries:
          {
            type: array,
            items:
              {
                x-go-type: any,
                oneOf:
                  [
                    { $ref: '#/components/schemas/Gallery' },
                    { $ref: '#/components/schemas/Tombstone' },
                  ],
              },
          }
        photos:
          {
            type: array,
            items:
              {
                x-go-type: any,
                oneOf:
                  [
                    { $ref: '#/components/schemas/Photo' },
                    { $ref: '#/components/schemas/Tombstone' },
                  ],
              },
          }
        pins:
          {
            type: array,
            items:
              {
                x-go-type: any,
                oneOf:
                  [
                    { $ref: '#/components/schemas/Pin' },
                    { $ref: '#/components/schemas/Tombstone' },
                  ],
              },
          }
        pinTasks:
          {
            type: array,
            items:
              {
                x-go-type: any,
                oneOf:
                  [
                    { $ref: '#/components/schemas/PinTask' },
                    { $ref: '#/components/schemas/Tombstone' },
                  ],
              },
          }
        pinEvents:
          {
            type: array,
            items:
              {
                x-go-type: any,
                oneOf:
                  [
                    { $ref: '#/components/schemas/PinEvent' },
                    { $ref: '#/components/schemas/Tombstone' },
                  ],
              },
          }
        pinNotes:
          {
            type: array,
            items:
              {
                x-go-type: any,
                oneOf:
                  [
                    { $ref: '#/components/schemas/PinNote' },
                    { $ref: '#/components/schemas/Tombstone' },
                  ],
              },
          }
        attachments:
          {
            type: array,
            items:
              {
                x-go-type: any,
                oneOf:
                  [
                    { $ref: '#/components/schemas/Attachment' },
                    { $ref: '#/components/schemas/Tombstone' },
                  ],
              },
          }
        strokes:
          {
            type: array,
            items:
              {
                x-go-type: any,
                oneOf:
                  [
                    { $ref: '#/components/schemas/Stroke' },
                    { $ref: '#/components/schemas/Tombstone' },
                  ],
              },
          }
        shareLinks:
          {
            type: array,
            items:
              {
                x-go-type: any,
                oneOf:
                  [
                    { $ref: '#/components/schemas/ShareLink' },
                    { $ref: '#/components/schemas/Tombstone' },
                  ],
              },
          }
        galleryComments:
          {
            type: array,
            items:
              {
                x-go-type: any,
                oneOf:
                  [
                    { $ref: '#/components/schemas/GalleryComment' },
                    { $ref: '#/components/schemas/Tombstone' },
                  ],
              },
          }
        signOffs:
          {
            type: array,
            items:
              {
                x-go-type: any,
                oneOf:
                  [
                    { $ref: '#/components/schemas/SignOff' },
                    { $ref: '#/components/schemas/Tombstone' },
                  ],
              },
          }
        members:
          {
            type: array,
            items:
              {
                x-go-type: any,
                oneOf:
                  [
                    { $ref: '#/components/schemas/Member' },
                    { $ref: '#/components/schemas/Tombstone' },
                  ],
              },
          }
        nextSince: { $ref: '#/components/schemas/ChangeCursor' }
        hasMore: { type: boolean }
        role: { $ref: '#/components/schemas/Role' }
        serverTime: { $ref: '#/components/schemas/Timestamp' }
    ChangeNotification:
      type: object
      required: [orgId]
      properties:
        orgId: { $ref: '#/components/schemas/Id' }
    # Media
    MediaUpload:
      description: >-
        `uploadId`, `offset` and `totalSize` together mark `file` as one part of a larger file.
      type: object
      required: [orgId, file]
      properties:
        orgId: { $ref: '#/components/schemas/Id' }
        uploadId: { $ref: '#/components/schemas/Id' }
        offset: { $ref: '#/components/schemas/FileSize' }
        totalSize: { $ref: '#/components/schemas/FileSize' }
        file: { type: string, format: binary }
    StoredMedia:
      type: object
      required: [blobKey]
      properties:
        blobKey: { $ref: '#/components/schemas/BlobKey' }
    UploadProgress:
      type: object
      required: [receivedBytes]
      properties:
        receivedBytes: { $ref: '#/components/schemas/FileSize' }
    # Reports
    ReportFormat:
      type: string
      enum: [pdf, xlsx]
    ReportStatus:
      type: string
      enum: [queued, running, done, failed]
    ReportRequest:
      description: >-
        The report covers the snags that match all of `projectId`, `galleryId` and `pinIds`; at
        least one is required. `filterDescription` is printed on the cover.
      type: object
      required: [format]
      properties:
        format: { $ref: '#/components/schemas/ReportFormat' }
        projectId: { $ref: '#/components/schemas/Id' }
        galleryId: { $ref: '#/components/schemas/Id' }
        pinIds: { type: array, maxItems: 20000, items: { $ref: '#/components/schemas/Id' } }
        filterDescription: { type: string, maxLength: 300 }
        includeInternalNotes: { type: boolean }
        timeZone: { type: string, maxLength: 64, description: The IANA zone for printed dates. }
    Report:
      type: object
      required: [id, status, progress, fileName]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        status: { $ref: '#/components/schemas/ReportStatus' }
        progress: { $ref: '#/components/schemas/Fraction' }
        fileName: { $ref: '#/components/schemas/FileName' }
        blobKey: { $ref: '#/components/schemas/BlobKey' }
    # Share links. These types are the allowlist of what a link exposes. URLs are root-relative.
    LinkPageTab:
      type: string
      enum: [photos, list, comments]
    LinkView:
      description: >-
        `galleryName` is absent on a project-wide link. `comments` are those not about one pin.
        `listDigest` identifies the list of snags for a sign-off.
      type: object
      required:
        [
          organisationName,
          projectName,
          allowDownload,
          allowFixReports,
          allowSignOff,
          isArchived,
          photos,
          comments,
          signOffs,
          listDigest,
        ]
      properties:
        organisationName: { $ref: '#/components/schemas/OrganisationName' }
        logoUrl: { type: string, x-go-type-skip-optional-pointer: true }
        projectName: { $ref: '#/components/schemas/ProjectName' }
        galleryName: { type: string, x-go-type-skip-optional-pointer: true }
        trade: { type: string, x-go-type-skip-optional-pointer: true }
        allowDownload: { type: boolean }
        allowFixReports: { type: boolean }
        allowSignOff: { type: boolean }
        isArchived: { type: boolean }
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
        photos: { type: array, items: { $ref: '#/components/schemas/LinkPhoto' } }
        comments: { type: array, items: { $ref: '#/components/schemas/LinkComment' } }
        signOffs: { type: array, items: { $ref: '#/components/schemas/LinkSignOff' } }
        listDigest: { type: string }
    LinkImage:
      description: >-
        Signed URLs that expire within 15 minutes.
      type: object
      required: [id, thumbnailUrl, displayUrl]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        thumbnailUrl: { type: string }
        displayUrl: { type: string }
    LinkPhoto:
      type: object
      required:
        [
          id,
          galleryId,
          galleryName,
          width,
          height,
          takenAt,
          thumbnailUrl,
          displayUrl,
          pins,
          strokes,
        ]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        galleryId: { $ref: '#/components/schemas/Id' }
        galleryName: { $ref: '#/components/schemas/GalleryName' }
        width: { $ref: '#/components/schemas/PixelLength' }
        height: { $ref: '#/components/schemas/PixelLength' }
        takenAt: { $ref: '#/components/schemas/Timestamp' }
        thumbnailUrl: { type: string }
        displayUrl: { type: string }
        downloadUrl: { type: string, x-go-type-skip-optional-pointer: true }
        pins: { type: array, items: { $ref: '#/components/schemas/LinkPin' } }
        strokes: { type: array, items: { $ref: '#/components/schemas/LinkStroke' } }
    LinkPin:
      description: >-
        `dueDate` and `priority` are present only with `allowFixReports`.
      type: object
      required: [id, number, snagReference, x, y, status, state, comments, fixPhotos]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        number: { type: integer }
        snagReference: { type: string }
        x: { $ref: '#/components/schemas/Fraction' }
        'y': { $ref: '#/components/schemas/Fraction' }
        status: { $ref: '#/components/schemas/PinStatus' }
        state: { $ref: '#/components/schemas/SnagState' }
        title: { type: string, x-go-type-skip-optional-pointer: true }
        room: { type: string, x-go-type-skip-optional-pointer: true }
        trade: { type: string, x-go-type-skip-optional-pointer: true }
        dueDate: { $ref: '#/components/schemas/CalendarDate' }
        priority: { $ref: '#/components/schemas/Priority' }
        comments: { type: array, items: { $ref: '#/components/schemas/LinkComment' } }
        fixPhotos: { type: array, items: { $ref: '#/components/schemas/LinkImage' } }
    LinkStroke:
      type: object
      required: [colour, width, points]
      properties:
        colour: { $ref: '#/components/schemas/StrokeColour' }
        width: { $ref: '#/components/schemas/StrokeWidth' }
        points: { $ref: '#/components/schemas/StrokePoints' }
    LinkComment:
      description: >-
        A comment posted through this link, or a team note that the link shows.
      type: object
      required: [id, name, text, source, reportsFix, rejectsFix, createdAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        name: { $ref: '#/components/schemas/DisplayName' }
        text: { type: string }
        source: { $ref: '#/components/schemas/NoteSource' }
        reportsFix: { type: boolean }
        rejectsFix: { type: boolean }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
    LinkSignOff:
      description: >-
        A sign-off made through this link.
      type: object
      required: [signerName, resolvedCount, outstandingCount, createdAt]
      properties:
        signerName: { $ref: '#/components/schemas/DisplayName' }
        resolvedCount: { type: integer }
        outstandingCount: { type: integer }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
    LinkCommentCreate:
      type: object
      required: [name, text]
      properties:
        name: { $ref: '#/components/schemas/DisplayName' }
        text: { $ref: '#/components/schemas/CommentText' }
        pinId: { $ref: '#/components/schemas/Id' }
    LinkFixReportCreate:
      description: >-
        `photo` is a JPEG, PNG or WebP of at most 26,214,400 bytes, and comes last.
      type: object
      required: [name]
      properties:
        name: { $ref: '#/components/schemas/DisplayName' }
        text: { type: string, maxLength: 1000 }
        photo: { type: string, format: binary }
    LinkSignOffCreate:
      type: object
      required: [signerName, signature, listDigest]
      properties:
        signerName: { $ref: '#/components/schemas/DisplayName' }
        signerCompany: { $ref: '#/components/schemas/CompanyName' }
        signerEmail: { $ref: '#/components/schemas/Email' }
        signature: { $ref: '#/components/schemas/Signature' }
        listDigest: { type: string, maxLength: 64 }
