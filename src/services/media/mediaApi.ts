import type { AxiosProgressEvent, AxiosRequestConfig, AxiosResponseHeaders } from 'axios';
import { AppError } from '../../domain/errors';
import type { ApiClient } from '../api/apiClient';
import type { Clock } from '../clock';
import type { FormDataFile } from '../platform/fileSystem';
import type { ImageKey } from './mediaFiles';

/** A transfer on a weak signal may take minutes, so only a lack of progress ends it. */
export const STALL_TIMEOUT_MS = 30_000;
/** A body counts as sent once it is in the socket's buffer, which a weak signal drains slowly. */
const ANSWER_TIMEOUT_MS = 120_000;

export interface TransferOptions {
  api: ApiClient;
  clock: Clock;
  signal?: AbortSignal;
  /** Receives the fraction of the request body that was sent. */
  onUploadProgress?(fraction: number): void;
}

export async function uploadPage(
  options: TransferOptions,
  { entityId, pageNumber }: ImageKey,
  file: FormDataFile,
): Promise<void> {
  const data = new FormData();
  data.append('entityId', entityId);
  data.append('pageNumber', String(pageNumber));
  data.append('file', file as Blob);
  const result = await runTransfer<{ id?: string } | null>(options, {
    method: 'POST',
    url: '/media',
    data,
    // axios would otherwise label a React Native form as URL-encoded, which Android refuses.
    headers: { 'Content-Type': 'multipart/form-data' },
  });
  // A captive portal can answer 200 too.
  if (result?.id !== entityId) {
    throw new AppError('server_error', `The upload answer does not confirm entityId ${entityId}.`);
  }
}

export async function downloadImage(
  options: TransferOptions,
  { entityId, pageNumber, variant }: ImageKey,
): Promise<Uint8Array> {
  const pageUrl = `/media/${entityId}/pages/${pageNumber}`;
  const content = await runTransfer<Uint8Array | null>(options, {
    url: variant === 'original' ? pageUrl : `${pageUrl}/${variant}`,
    responseType: 'arraybuffer',
    transformResponse: decodeImageResponse,
  });
  if (!(content instanceof Uint8Array)) {
    throw new AppError('server_error', `The answer for entityId ${entityId} is not an image.`);
  }
  return content;
}

/** Parses an error body too, since its `errorCode` triggers the token refresh. */
function decodeImageResponse(body: ArrayBuffer, headers: AxiosResponseHeaders): unknown {
  const contentType = String(headers['content-type']);
  const bytes = new Uint8Array(body);
  if (contentType.startsWith('application/json')) {
    return JSON.parse(String.fromCharCode(...bytes));
  }
  return contentType.startsWith('image/') ? bytes : null;
}

async function runTransfer<Body>(
  { api, clock, signal, onUploadProgress }: TransferOptions,
  config: AxiosRequestConfig,
): Promise<Body> {
  const controller = new AbortController();
  const abortTransfer = (): void => controller.abort();
  let isSettled = false;
  let cancelStallTimer = clock.startTimer(abortTransfer, STALL_TIMEOUT_MS);

  function restartStallTimer(timeoutMs: number): void {
    cancelStallTimer();
    if (!isSettled) {
      cancelStallTimer = clock.startTimer(abortTransfer, timeoutMs);
    }
  }

  signal?.addEventListener('abort', abortTransfer);
  try {
    return await api.request<Body>({
      ...config,
      signal: signal?.aborted ? signal : controller.signal,
      timeout: 0,
      onDownloadProgress: () => restartStallTimer(STALL_TIMEOUT_MS),
      onUploadProgress({ progress = 0 }: AxiosProgressEvent) {
        restartStallTimer(progress < 1 ? STALL_TIMEOUT_MS : ANSWER_TIMEOUT_MS);
        onUploadProgress?.(progress);
      },
    });
  } catch (error) {
    if (controller.signal.aborted && !signal?.aborted) {
      throw new AppError('timeout', `The transfer of ${config.url} stopped making progress.`);
    }
    throw error;
  } finally {
    isSettled = true;
    cancelStallTimer();
    signal?.removeEventListener('abort', abortTransfer);
  }
}
