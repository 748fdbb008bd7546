import { type BaseQueryApi, createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';
import type { Member } from '../domain/entities';
import type { Reader } from '../services/database/database';
import { ENTITY_TABLES, type TableName } from '../services/database/tables';
import type { Services } from '../services/services';
import { type QueryError, type QueryResult, toQueryResult } from './queryResult';
import { shareStructure } from './structuralSharing';

export const DATABASE_TAGS: TableName[] = [
  ...Object.values(ENTITY_TABLES),
  'changes',
  'mediaFiles',
  'noteReadMarks',
  'roundChanges',
  'keyValues',
];

/**
 * Reads of the local database. Each area injects its endpoints from its own file in `queries/`.
 * Tags are table names, and a commit invalidates the tables that it changed. Invalidation waits for
 * running queries, so a request to the server belongs in `serverApi`, never here.
 */
export const databaseApi = createApi({
  reducerPath: 'database',
  baseQuery: fakeBaseQuery<QueryError>(),
  tagTypes: DATABASE_TAGS,
  endpoints: () => ({}),
});

type DatabaseState = ReturnType<typeof databaseApi.reducer>;

export interface QueryContext {
  reader: Reader;
  member: Member;
}

interface DatabaseQuery<Result, Argument> {
  providesTags: readonly TableName[];
  structuralSharing: false;
  queryFn(argument: Argument, api: BaseQueryApi): Promise<QueryResult<Result>>;
}

/** Defines an endpoint that runs `read` again whenever one of `tables` changes. */
export function defineQuery<Result, Argument = void>(
  tables: readonly TableName[],
  read: (context: QueryContext, argument: Argument) => Promise<Result>,
): DatabaseQuery<Result, NoInfer<Argument>> {
  return {
    providesTags: tables,
    // `shareStructure` replaces it.
    structuralSharing: false,
    queryFn: (argument, { extra, getState, queryCacheKey = '' }) =>
      toQueryResult(async () => {
        const workspace = (extra as Services).session.getWorkspace();
        const member = workspace.getMember();
        const result = await workspace.database.read(reader => read({ reader, member }, argument));
        const { queries } = (getState() as { database: DatabaseState }).database;
        return shareStructure(queries[queryCacheKey]?.data, result);
      }),
  };
}
