import { type BaseQueryApi, createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';
import type { Services } from '../services/services';
import { type QueryError, type QueryResult, toQueryResult } from './queryResult';

/** Requests for what the device does not hold. Each area injects its endpoints and tag types. */
export const serverApi = createApi({
  reducerPath: 'server',
  baseQuery: fakeBaseQuery<QueryError>(),
  endpoints: () => ({}),
});

/** Defines a query or mutation endpoint that runs `request`. */
export function defineRequest<Result, Argument = void>(
  request: (services: Services, argument: Argument) => Promise<Result>,
): { queryFn(argument: Argument, api: BaseQueryApi): Promise<QueryResult<Result>> } {
  return {
    queryFn: (argument, { extra }) => toQueryResult(() => request(extra as Services, argument)),
  };
}
