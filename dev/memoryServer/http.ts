import type { Schemas } from '../../src/domain/entities';

export interface MemoryRequest {
  method: string;
  path: string;
  query: Record<string, string | number | null | undefined>;
  body: unknown;
  accessToken: string | undefined;
}

export interface MemoryResponse {
  status: number;
  body?: unknown;
}

export type RouteHandler = (request: MemoryRequest) => MemoryResponse;

/** Thrown by a route to answer with an error body. */
export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly errorCode: Schemas['ErrorCode'],
  ) {
    super(`HTTP ${status}: ${errorCode}`);
  }

  toResponse(): MemoryResponse {
    return { status: this.status, body: { errorCode: this.errorCode, message: this.message } };
  }
}
