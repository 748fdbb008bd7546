export interface EventStreamOptions {
  url: string;
  accessToken: string;
  /** Receives the data of each `change` event. */
  onChange(data: string): void;
  /** Called once when the stream ends or fails, with the HTTP status if the server refused it. */
  onClose(statusCode?: number): void;
}

/** Opens a server-sent event stream that never reconnects by itself, and returns its closer. */
export type OpenEventStream = (options: EventStreamOptions) => () => void;
