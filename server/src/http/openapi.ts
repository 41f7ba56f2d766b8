import swagger, { type SwaggerTransform } from '@fastify/swagger';
import { errorBody } from '@telehf/domain/wire';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';

import manifest from '../../../package.json' with { type: 'json' };
import type { App } from './app';

/** Adds what every route has: its roles, and the shape of a refusal. */
const describeRoute: SwaggerTransform = (route) => {
  const { schema = {}, url } = route;
  const roles = route.route.config?.roles ?? [];
  const access = roles === 'public' ? 'Needs no sign-in.' : `For: ${roles.join(', ')}.`;
  return jsonSchemaTransform({
    ...route,
    schema: {
      ...schema,
      tags: url.split('/').slice(1, 2),
      description: [schema.description, access].filter(Boolean).join(' '),
      security: roles === 'public' ? [] : [{ session: [] }],
      response: Object.assign({ default: errorBody }, schema.response),
    },
  });
};

/** Describes every later route from its schemas. */
export async function serveOpenApi(app: App): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'TeleHF', version: manifest.version },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    },
    transform: describeRoute,
  });
  app.get('/openapi.json', { config: { roles: 'public' }, schema: { hide: true } }, () => app.swagger());
}
