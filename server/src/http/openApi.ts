import {
  DEVICE_ID_HEADER,
  errorBodySchema,
  STAFF_ID_HEADER,
  stampEventSchema,
  submittedEventSchema,
} from '@countermark/contract';
import {
  applyDecorators,
  HttpCode,
  HttpStatus,
  type INestApplication,
} from '@nestjs/common';
import {ApiResponse, DocumentBuilder, SwaggerModule} from '@nestjs/swagger';
import {z, type ZodType} from 'zod';

// The routes take any event with an id, in order to answer it, but the document should show a valid one.
submittedEventSchema.register(z.globalRegistry, {
  oneOf: z.toJSONSchema(stampEventSchema, {io: 'input', target: 'openapi-3.0'})
    .oneOf,
});

/** Sets a route's status and describes its reply in the OpenAPI document. */
export function Replies(
  schema: ZodType,
  description: string,
  status: HttpStatus = HttpStatus.OK,
): MethodDecorator {
  return applyDecorators(
    HttpCode(status),
    ApiResponse({status, description, standardSchema: schema}),
    ApiResponse({
      status: 'default',
      description: 'A refusal',
      standardSchema: errorBodySchema,
    }),
  );
}

export function serveOpenApi(app: INestApplication): void {
  const outline = new DocumentBuilder()
    .setTitle('Countermark')
    .setVersion('1')
    .addSecurity('ownerToken', {type: 'http', scheme: 'bearer'})
    .addSecurity('deviceSecret', {type: 'http', scheme: 'bearer'})
    .addSecurity('deviceId', {
      type: 'apiKey',
      in: 'header',
      name: DEVICE_ID_HEADER,
    })
    .addSecurity('staffId', {
      type: 'apiKey',
      in: 'header',
      name: STAFF_ID_HEADER,
    })
    .build();
  SwaggerModule.setup(
    'openapi',
    app,
    () => SwaggerModule.createDocument(app, outline),
    {ui: false, raw: ['json'], jsonDocumentUrl: 'openapi.json'},
  );
}
