paths:
  /:
    get:
      operationId: getHomePage
      tags: [Pages]
      summary: Search the packages as a web page
      security: []
      responses:
        '200':
          description: The page.
          content: { text/html: { schema: { type: string } } }
        default: { $ref: '#/components/responses/Error' }
  /g/{slug}:
    get:
      operationId: getGuidePage
      tags: [Pages]
      summary: Show a guide's custom link as a web page
      security: []
      parameters:
        - $ref: '#/components/parameters/Slug'
      responses:
        '200':
          description: The page.
          content: { text/html: { schema: { type: string } } }
        '301':
          description: The slug is a former one, or has capitals. `Location` has the current one.
        '404':
          description: A page that says that the link leads nowhere.
          content: { text/html: { schema: { type: string } } }
        default: { $ref: '#/components/responses/Error' }
  /p/{id}:
    get:
      operationId: getPackagePage
      tags: [Pages]
      summary: Show a package's photos, price, month picker and reviews
      security: []
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The page.
          content: { text/html: { schema: { type: string } } }
        '404':
          description: A page that says that the link leads nowhere.
          content: { text/html: { schema: { type: string } } }
        default: { $ref: '#/components/responses/Error' }
  /r/{token}:
    get:
      operationId: getReviewInvitePage
      tags: [Pages]
      summary: Show a review invite, or say that it is used, expired or unknown
      security: []
      parameters:
        - $ref: '#/components/parameters/InviteToken'
      responses:
        '200':
          description: The page.
          content: { text/html: { schema: { type: string } } }
        '404':
          description: A page that says that the link leads nowhere.
          content: { text/html: { schema: { type: string } } }
        default: { $ref: '#/components/responses/Error' }
  /b/{id}:
    get:
      operationId: getBookingPage
      tags: [Pages]
      summary: Show a booking to the site's session or to a secret link, and otherwise offer sign-in
      security: []
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The page.
          content: { text/html: { schema: { type: string } } }
        '404':
          description: A page that says that the link leads nowhere.
          content: { text/html: { schema: { type: string } } }
        default: { $ref: '#/components/responses/Error' }
  /payment-return:
    get:
      operationId: getPaymentReturnPage
      tags: [Pages]
      summary: Lead back to the app from the card page
      security: []
      responses:
        '200':
          description: The page.
          content: { text/html: { schema: { type: string } } }
        default: { $ref: '#/components/responses/Error' }
  /payout-return:
    get:
      operationId: getPayoutReturnPage
      tags: [Pages]
      summary: Lead back to the app from payout onboarding
      security: []
      responses:
        '200':
          description: The page.
          content: { text/html: { schema: { type: string } } }
        default: { $ref: '#/components/responses/Error' }
  /privacy:
    get:
      operationId: getPrivacyPage
      tags: [Pages]
      summary: Show the privacy policy
      security: []
      responses:
        '200':
          description: The page.
          content: { text/html: { schema: { type: string } } }
        default: { $ref: '#/components/responses/Error' }
  /terms:
    get:
      operationId: getTermsPage
      tags: [Pages]
      summary: Show the terms of use
      security: []
      responses:
        '200':
          description: The page.
          content: { text/html: { schema: { type: string } } }
        default: { $ref: '#/components/responses/Error' }
  /support:
    get:
      operationId: getSupportPage
      tags: [Pages]
      summary: Show common questions and the operator's email address
      security: []
      responses:
        '200':
          description: The page.
          content: { text/html: { schema: { type: string } } }
        default: { $ref: '#/components/responses/Error' }
  /.well-known/apple-app-site-association:
    get:
      operationId: getAppleAppSiteAssociation
      tags: [Pages]
      summary: Get the paths that iOS opens in the app, from APPLE_APP_ID
      security: []
      responses:
        '200':
          description: The association file. It lists no app while the settings are empty.
          content:
            application/json:
              schema: { type: object }
        default: { $ref: '#/components/responses/Error' }
  /.well-known/assetlinks.json:
    get:
      operationId: getAndroidAssetLinks
      tags: [Pages]
      summary: Get the Android app link statement, from ANDROID_PACKAGE and ANDROID_CERT_FINGERPRINTS
      security: []
      responses:
        '200':
          description: The association file. It lists no app while the settings are empty.
          content:
            application/json:
              schema: { type: array, items: { type: object } }
        default: { $ref: '#/components/responses/Error' }
