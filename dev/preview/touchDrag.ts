const LONG_PRESS_MS = 250;

/** Stops the browser from scrolling after a long press, so that a touch drag acts as on a phone. */
export function installTouchDrag(): void {
  let touchStartTime = 0;
  let isDragging: boolean | null = null;

  document.addEventListener('touchstart', event => {
    touchStartTime = event.timeStamp;
    isDragging = null;
  });
  document.addEventListener(
    'touchmove',
    event => {
      isDragging ??= event.timeStamp - touchStartTime >= LONG_PRESS_MS;
      if (isDragging && event.cancelable) {
        event.preventDefault();
      }
    },
    { passive: false },
  );
}
