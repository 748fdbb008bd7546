import { isSimulating, subscribeToSimulation } from './simulations';

/** Fails like a request without signal while airplane mode is on, including when in flight. */
class InterruptibleRequest extends XMLHttpRequest {
  override send(body?: XMLHttpRequestBodyInit | null): void {
    if (isSimulating('airplaneMode')) {
      setTimeout(() => this.fail());
      return;
    }
    const unsubscribe = subscribeToSimulation('airplaneMode', () => {
      if (isSimulating('airplaneMode')) {
        this.fail();
      }
    });
    this.addEventListener('loadend', unsubscribe);
    super.send(body);
  }

  private fail(): void {
    this.dispatchEvent(new ProgressEvent('error'));
    this.abort();
  }
}

/** Cuts the app's requests in airplane mode while the page itself can still be reloaded. */
export function installAirplaneMode(): void {
  window.XMLHttpRequest = InterruptibleRequest;
}
