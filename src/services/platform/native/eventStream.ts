import EventSource from 'react-native-sse';

import type { EventStreamOptions } from '../eventStream';

/**
 * react-native-sse has no event for a response that ends normally: it only calls `open` again,
 * with the same token. This subclass reports that second call and does not reconnect.
 */
class SingleUseEventSource extends EventSource<'change'> {
  onEnd?: () => void;
  private hasOpened = false;

  override open(): void {
    if (this.hasOpened) {
      this.onEnd?.();
      return;
    }
    this.hasOpened = true;
    super.open();
  }
}

export function openEventStream(options: EventStreamOptions): () => void {
  const source = new SingleUseEventSource(options.url, {
    headers: { Authorization: `Bearer ${options.accessToken}` },
    // The library otherwise guesses it from the first chunk, which may end inside it.
    lineEndingCharacter: '\r\n',
    pollingInterval: 1,
    timeoutBeforeConnection: 0,
  });

  function closeSource(): void {
    source.onEnd = undefined;
    source.removeAllEventListeners();
    source.close();
  }

  function reportClose(statusCode?: number): void {
    closeSource();
    options.onClose(statusCode);
  }

  source.onEnd = reportClose;
  source.addEventListener('change', event => options.onChange(event.data ?? ''));
  source.addEventListener('error', event =>
    reportClose(event.type === 'error' && event.xhrStatus >= 400 ? event.xhrStatus : undefined),
  );
  return closeSource;
}
