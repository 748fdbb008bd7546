import type { VisitFilter } from '../../services/api/syncApi';
import { loadOlderVisits } from '../../services/sync/visitHistory';
import { defineRequest, serverApi } from '../serverApi';

export const { useLoadOlderVisitsQuery } = serverApi.injectEndpoints({
  endpoints: build => ({
    /** Stores older visits in the database, where the usual queries then find them. */
    loadOlderVisits: build.query<null, VisitFilter>(
      defineRequest(async ({ api, session }, filter) => {
        const workspace = session.getWorkspace();
        const { database } = workspace;
        await loadOlderVisits({ api, database, today: workspace.getToday() }, filter);
        return null;
      }),
    ),
  }),
});
