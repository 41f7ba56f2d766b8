import type { Route, Routes } from '@telehf/domain/route';
import { done, idParams } from '@telehf/domain/wire';
import type { FastifyRequest } from 'fastify';
import type * as z from 'zod';

import type { App } from './app';

export type RouteRequest<Call extends Route> = FastifyRequest<{
  Params: Call['path'] extends `${string}/:id${string}` ? { id: string } : unknown;
  Querystring: z.output<Call['query']>;
  Body: z.output<Call['body']>;
}>;

type Answer<Call extends Route> = Call extends { reply: infer Reply } ? z.output<Reply> : unknown;

export type Handler<Call extends Route> = (request: RouteRequest<Call>) => Answer<Call> | Promise<Answer<Call>>;

/** Serves a subject's table of calls. The types demand a handler for each. */
export function implement<Table extends Routes>(
  app: App,
  table: Table,
  handlers: { [Name in keyof Table]: Handler<Table[Name]> },
): void {
  for (const [name, route] of Object.entries(table)) {
    const { method, path, roles, openDuring, scopes, summary, query, body, status = 200, contentType } = route;
    // Fastify checks each request against the very schemas that give the handler its types.
    const handle = handlers[name] as (request: unknown) => unknown;
    app.route({
      method,
      url: path,
      config: { roles, openDuring, scopes },
      schema: {
        summary,
        ...(path.includes(':id') && { params: idParams }),
        ...(query && { querystring: query }),
        ...(body && { body }),
        ...(contentType && { produces: [contentType] }),
        response: { [status]: route.reply ?? done },
      },
      async handler(request, reply) {
        const answer = await handle(request);
        reply.status(status);
        if (contentType) reply.type(contentType);
        return route.reply ? answer : { ok: true };
      },
    });
  }
}
