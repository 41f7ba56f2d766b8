import type { EndpointDefinitions } from '@reduxjs/toolkit/query';
import type { Route, RouteInput, RouteReply } from '@telehf/domain/route';
import * as z from 'zod';

import type { Outcome } from '@/lib/api/client';
import type { AppDispatch } from '@/store/core';
import { api, type Tag } from '@/store/core/api';

import { request } from './request';
import { write } from './write';

type Build = Parameters<Parameters<typeof api.injectEndpoints>[0]['endpoints']>[0];

interface Options<Call extends Route> {
  /** A query carries them. A mutation reloads every query that carries one, also after a refusal. */
  tags?: Tag[] | ((input: RouteInput<Call>, reply?: RouteReply<Call>) => Tag[]);
  /** The page size, where the caller names none. */
  limit?: number;
  /** Past so many pages a list lets its first ones go, which bounds what it draws and what a change reloads. */
  maxPages?: number;
  keepUnusedDataFor?: number;
}

const pageEnd = z.object({ next: z.string().nullable() });

function tagsOf<Call extends Route>(
  { tags = [] }: Options<Call>,
  input: RouteInput<Call>,
  reply?: RouteReply<Call>,
): Tag[] {
  return Array.isArray(tags) ? tags : tags(input, reply);
}

function send<Call extends Route>(
  dispatch: AppDispatch,
  route: Call,
  input: RouteInput<Call>,
  paging: object,
): Promise<Outcome<RouteReply<Call>>> {
  return dispatch(request(route, { ...input, query: Object.assign({}, paging, input.query) }));
}

function sendWrite<Call extends Route>(
  dispatch: AppDispatch,
  route: Call,
  input: RouteInput<Call>,
): Promise<Outcome<RouteReply<Call>>> {
  return dispatch(write(route, input));
}

const buildersOn = (build: Build) => ({
  query: <Call extends Route>(route: Call, options: Options<Call> = {}) =>
    build.query<RouteReply<Call>, RouteInput<Call>>({
      queryFn: (input, { dispatch }) => send(dispatch, route, input, { limit: options.limit }),
      providesTags: (reply, _error, input) => tagsOf(options, input, reply),
      keepUnusedDataFor: options.keepUnusedDataFor,
    }),
  /** A list that is loaded a page at a time. A page is named by all the cursors that led to it, to find the way back. */
  pages: <Call extends Route>(route: Call, options: Options<Call> = {}) =>
    build.infiniteQuery<RouteReply<Call>, RouteInput<Call>, string[]>({
      infiniteQueryOptions: {
        initialPageParam: [],
        maxPages: options.maxPages,
        getNextPageParam(page, _pages, cursors) {
          const { next } = pageEnd.parse(page);
          return next === null ? undefined : [...cursors, next];
        },
        getPreviousPageParam: (_page, _pages, cursors) => (cursors.length > 0 ? cursors.slice(0, -1) : undefined),
      },
      queryFn: ({ queryArg: input, pageParam: cursors }, { dispatch }) =>
        send(dispatch, route, input, { limit: options.limit, cursor: cursors.at(-1) }),
      providesTags: (_pages, _error, input) => tagsOf(options, input),
    }),
  mutation: <Call extends Route>(route: Call, options: Options<Call> = {}) =>
    build.mutation<RouteReply<Call>, RouteInput<Call>>({
      queryFn: (input, { dispatch }) => sendWrite(dispatch, route, input),
      invalidatesTags: (reply, _error, input) => tagsOf(options, input, reply),
    }),
});

/** Makes RTK Query's hooks from the domain's routes. Each hook takes the route's `{ id, query, body }`. */
export function defineEndpoints<Definitions extends EndpointDefinitions>(
  define: (builders: ReturnType<typeof buildersOn>) => Definitions,
): ReturnType<typeof api.injectEndpoints<Definitions>> {
  return api.injectEndpoints({ endpoints: (build) => define(buildersOn(build)) });
}
