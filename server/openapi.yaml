openapi: 3.1.0
info:
  title: Sukat dataset server
  description: Read-only distribution of control point datasets. There is no authentication.
  version: 1.0.0

paths:
  /health:
    get:
      operationId: getHealth
      summary: Reports whether the server can read its database.
      responses: &healthResponses
        '200':
          description: The database is readable.
          content:
            application/json:
              schema:
                type: object
                required: [status]
                additionalProperties: false
                properties:
                  status: {type: string, enum: [ok]}
        '503': {$ref: '#/components/responses/Unavailable'}
        default: {$ref: '#/components/responses/Failure'}
    head:
      responses: *healthResponses

  /dataset/latest:
    get:
      operationId: getLatestManifest
      summary: Describes the dataset with the highest version.
      responses: &manifestResponses
        '200':
          description: The manifest.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/DatasetManifest'}
        '404': {$ref: '#/components/responses/NotFound'}
        '503': {$ref: '#/components/responses/Unavailable'}
        default: {$ref: '#/components/responses/Failure'}
    head:
      responses: *manifestResponses

  /dataset/files/{checksum}:
    parameters:
      - name: checksum
        in: path
        required: true
        schema: {$ref: '#/components/schemas/Checksum'}
    get:
      operationId: getDatasetFile
      summary: Returns a published file. The content at this address never changes.
      responses: &fileResponses
        '200':
          description: The file, gzip-encoded if the client accepts that.
          headers:
            ETag:
              schema: {type: string}
            X-Uncompressed-Length:
              description: Size of the decoded file in bytes, for download progress.
              schema: {type: integer}
          content:
            application/json:
              schema: {$ref: '#/components/schemas/DatasetFile'}
        '304':
          description: If-None-Match has the file's ETag.
        '404': {$ref: '#/components/responses/NotFound'}
        '503': {$ref: '#/components/responses/Unavailable'}
        default: {$ref: '#/components/responses/Failure'}
    head:
      responses: *fileResponses

components:
  responses:
    NotFound:
      description: No such dataset is published.
      content:
        application/json:
          schema: {$ref: '#/components/schemas/Error'}
    Unavailable:
      description: The database is not readable. Retry later.
      content:
        application/json:
          schema: {$ref: '#/components/schemas/Error'}
    Failure:
      description: The request is invalid, or the server failed.
      content:
        application/json:
          schema: {$ref: '#/components/schemas/Error'}

  schemas:
    Error:
      type: object
      required: [code, message]
      additionalProperties: false
      properties:
        code:
          type: string
          enum:
            - dataset_not_found
            - invalid_request
            - database_unavailable
            - internal_error
        message: {type: string}

    Version:
      description: X.Y.Z, compared numerically by component.
      type: string
      pattern: '^(0|[1-9]\d{0,8})(\.(0|[1-9]\d{0,8})){2}$'

    Timestamp:
      description: ISO 8601, with Z or an offset.
      type: string
      format: date-time
      pattern: 'T\d\d:\d\d:[0-5]\d(\.\d+)?(Z|[+-]\d\d:\d\d)$'

    Checksum:
      description: Hexadecimal SHA-256 of the uncompressed file.
      type: string
      pattern: '^[0-9a-f]{64}$'

    DatasetManifest:
      type: object
      required: [version, publishedAt, pointCount, checksum, url]
      additionalProperties: false
      properties:
        version: {$ref: '#/components/schemas/Version'}
        publishedAt: {$ref: '#/components/schemas/Timestamp'}
        pointCount: {type: integer, minimum: 1}
        checksum: {$ref: '#/components/schemas/Checksum'}
        url:
          description: Absolute address of the file, under PUBLIC_URL.
          type: string
          format: uri

    DatasetFile:
      description: UTF-8 without a byte order mark, at most 32 MiB.
      type: object
      required: [formatVersion, version, publishedAt, source, isSample, points]
      additionalProperties: false
      properties:
        formatVersion: {type: integer, const: 1}
        version: {$ref: '#/components/schemas/Version'}
        publishedAt: {$ref: '#/components/schemas/Timestamp'}
        source: {$ref: '#/components/schemas/Text'}
        isSample:
          description: True if the points are generated and mark no monuments.
          type: boolean
        points:
          type: array
          minItems: 1
          items: {$ref: '#/components/schemas/PointRow'}

    PointRow:
      description: >-
        One control point, in metres and degrees. Both coordinate pairs are on
        its datum and agree within 5 mm. No two rows have the same monument ID,
        survey number, province, municipality, datum, zone and grid position,
        ignoring letter case.
      type: array
      minItems: 14
      maxItems: 14
      prefixItems:
        - {title: monumentId, $ref: '#/components/schemas/Text'}
        - {title: surveyNumber, $ref: '#/components/schemas/OptionalText'}
        - {title: province, $ref: '#/components/schemas/Text'}
        - {title: municipality, $ref: '#/components/schemas/Text'}
        - {title: barangay, $ref: '#/components/schemas/OptionalText'}
        - {title: datum, type: string, enum: [PRS92, Luzon 1911]}
        - {title: zone, type: integer, enum: [1, 2, 3, 4, 5]}
        - {title: easting, type: number, minimum: 0, maximum: 1000000}
        - {title: northing, type: number, minimum: 0, maximum: 2500000}
        - {title: latitude, type: number, minimum: 4, maximum: 22}
        - {title: longitude, type: number, minimum: 116, maximum: 127}
        - title: elevation
          type: [number, 'null']
          minimum: -500
          maximum: 9000
        - {title: order, $ref: '#/components/schemas/OptionalText'}
        - {title: remarks, $ref: '#/components/schemas/OptionalText'}

    Text:
      type: string
      pattern: '\S'
      maxLength: 500

    OptionalText:
      type: [string, 'null']
      pattern: '\S'
      maxLength: 500
