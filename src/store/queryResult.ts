import { getErrorCode } from '../domain/errors';

/** The serialisable form of an AppError, which a query hook returns as `error`. */
export interface QueryError {
  code: string;
  message: string;
}

export type QueryResult<Result> = { data: Result } | { error: QueryError };

export async function toQueryResult<Result>(
  task: () => Promise<Result>,
): Promise<QueryResult<Result>> {
  try {
    return { data: await task() };
  } catch (error) {
    return { error: { code: getErrorCode(error), message: String(error) } };
  }
}
