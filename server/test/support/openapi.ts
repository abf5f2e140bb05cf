import swagger from '@fastify/swagger';
import { changeKinds } from '@point-sale/core/log/kinds';
import { envelope } from '@point-sale/core/log/parse';
import { errorAnswer, PROTOCOL_VERSION } from '@point-sale/core/sync/api';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { kinds } from '@point-sale/core/log/kinds';
import { CHANGE_FORMAT } from '@point-sale/core/log/upgrade';
import { z } from 'zod';
import { openDatabase, withEngine } from '../../src/database/open';
import { addRoutes, createApp } from '../../src/http/app';
import { configOf, newEnvironment } from './storage';

const ref = (name) => ({ $ref: `#/components/schemas/${name}` });
const jsonSchema = (schema) => ({ ...z.toJSONSchema(schema, { io: 'input' }), $schema: undefined });
const changeSchema = (kind) => {
  const { type, schema } = kinds[kind];
  const data = type === 'fact' ? schema : z.object(schema.shape).partial().required({ id: true });
  return jsonSchema(envelope.extend({ v: z.literal(CHANGE_FORMAT), kind: z.literal(kind), data }));
};

async function describeRoutes(engine, config) {
  const app = await createApp(config);
  await app.register(swagger, {
    transform: jsonSchemaTransform,
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Point Sale server', version: String(PROTOCOL_VERSION) },
      security: [{ accessToken: [] }],
      components: { securitySchemes: { accessToken: { type: 'http', scheme: 'bearer' } } },
    },
  });
  await addRoutes(app, engine, config);
  await app.ready();
  const document = app.swagger();
  await app.close();
  return document;
}

/** The routes' own schemas, plus what they leave open: the kinds of change, errors, and bodies that are not JSON. */
export async function describeApi() {
  const config = configOf(await newEnvironment());
  const document = await withEngine(openDatabase(config), (engine) => describeRoutes(engine, config));
  const { paths, components } = document;
  components.schemas = {
    Error: jsonSchema(errorAnswer),
    Change: { oneOf: changeKinds.map(ref), discriminator: { propertyName: 'kind' } },
    ...Object.fromEntries(changeKinds.map((kind) => [kind, changeSchema(kind)])),
  };
  for (const { content } of [paths['/sync/push'].post.requestBody, paths['/sync/pull'].get.responses[200]]) {
    content['application/json'].schema.properties.changes.items = ref('Change');
  }
  const photo = paths['/photos/{sha256}'];
  photo.put.requestBody = { required: true, content: { 'image/jpeg': {} } };
  photo.get.responses[200].content = { 'image/jpeg': {} };
  paths['/sync/events'].get.responses[200].content = { 'text/event-stream': {} };
  for (const { responses } of Object.values(paths).flatMap(Object.values)) {
    responses[200].description = 'Done';
    responses.default = {
      description: 'Refused or failed',
      content: { 'application/json': { schema: ref('Error') } },
    };
  }
  paths['/sync/push'].post.responses[403].description = 'Every change was refused';
  return document;
}
