import { DATABASE_TAGS, databaseApi } from './databaseApi';
import { useAppDispatch, useAppSelector } from './hooks';

interface StaleQueries {
  /** Whether a database query still returns its previous result, because its last read failed. */
  hasStaleQuery: boolean;
  refetchQueries(): void;
}

export function useStaleQueries(): StaleQueries {
  const dispatch = useAppDispatch();
  const hasStaleQuery = useAppSelector(state =>
    Object.values(state.database.queries).some(
      query => query?.error !== undefined && query.data !== undefined,
    ),
  );
  return {
    hasStaleQuery,
    refetchQueries: () => dispatch(databaseApi.util.invalidateTags(DATABASE_TAGS)),
  };
}
