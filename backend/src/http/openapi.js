import { DocumentBuilder, SwaggerModule } from '@nestjs/swagger';
import { defineReply, id, mapOf, namedReplies, Problem, REPLY, text } from './replies';

const Refusal = defineReply(
  'Refusal',
  { code: text, message: text },
  { fields: mapOf(Problem), id },
);

const asJson = (schema) => ({ 'application/json': { schema } });

export function describeApi(app) {
  const outline = new DocumentBuilder()
    .setTitle('Storage marketplace API')
    .setDescription('Money is in minor units, dates are YYYY-MM-DD and instants are ISO 8601.')
    .setVersion('1')
    .addBearerAuth({ type: 'http', description: 'An access token from /auth' }, 'user')
    .addBearerAuth({ type: 'http', description: 'SUPPORT_TOKEN', bearerFormat: 'text' }, 'support')
    .addSecurityRequirements('user')
    .build();
  const document = SwaggerModule.createDocument(app, outline);

  document.components.schemas = namedReplies;
  document.components.responses = {
    Refusal: { description: 'A refusal', content: asJson(Refusal) },
  };
  for (const operation of Object.values(document.paths).flatMap(Object.values)) {
    // Nest has listed the one status that the route succeeds with.
    const [success] = Object.values(operation.responses);
    if (operation[REPLY]) success.content = asJson(operation[REPLY]);
    delete operation[REPLY];
    operation.responses.default = { $ref: '#/components/responses/Refusal' };
  }
  return document;
}

/** The document is built on the first visit, not at start. */
export const serveApiDocs = (app) => SwaggerModule.setup('docs', app, () => describeApi(app));
