import {
  type ConnectorState,
  createPracticeKey,
  fetchConnectorState,
  revokePracticeKey,
} from '../../services/api/connectorApi';
import { defineRequest, serverApi } from '../serverApi';

export const connectorQueries = serverApi
  .enhanceEndpoints({ addTagTypes: ['connector'] })
  .injectEndpoints({
    endpoints: build => ({
      getConnectorState: build.query<ConnectorState, void>({
        ...defineRequest(({ api }) => fetchConnectorState(api)),
        providesTags: ['connector'],
        // A state from an earlier visit must not be shown as current.
        keepUnusedDataFor: 0,
      }),
      createPracticeKey: build.mutation<string, void>({
        ...defineRequest(({ api }) => createPracticeKey(api)),
        invalidatesTags: ['connector'],
      }),
      revokePracticeKey: build.mutation<null, void>({
        ...defineRequest<null>(({ api }) => revokePracticeKey(api).then(() => null)),
        invalidatesTags: ['connector'],
      }),
    }),
  });

export const {
  useCreatePracticeKeyMutation,
  useGetConnectorStateQuery,
  useRevokePracticeKeyMutation,
} = connectorQueries;
