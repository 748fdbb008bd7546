import { useEffect, useState } from 'react';
import type { ImageKey } from '../../services/media/mediaFiles';
import { useLoadImageQuery } from '../../store/queries/mediaQueries';

const RETRY_INTERVAL_MS = 4_000;

interface StoredImage {
  uri: string | undefined;
  errorCode: string | undefined;
  retry(): void;
}

/** Loads an image from the device or the server, and keeps trying while it is unavailable. */
export function useStoredImage(key: ImageKey): StoredImage {
  const [pollingInterval, setPollingInterval] = useState(0);
  const { currentData: uri, error, refetch } = useLoadImageQuery(key, { pollingInterval });
  const hasFailed = uri === undefined && error !== undefined;
  useEffect(() => setPollingInterval(hasFailed ? RETRY_INTERVAL_MS : 0), [hasFailed]);
  return { uri, errorCode: hasFailed ? (error.code ?? 'unexpected') : undefined, retry: refetch };
}
