/**
 * If an element is replaced during a touch, as a row is by a long press, the browser clicks the replacement
 * when the finger lifts. A phone sends a touch only to the view on which it began.
 */
export function preventRetargetedClicks(): void {
  document.addEventListener(
    'touchstart',
    ({ target }) => {
      if (!(target instanceof Node)) return;
      // The events of a removed element do not reach the document, so the listener is on the element.
      target.addEventListener(
        'touchend',
        event => {
          if (!target.isConnected) event.preventDefault();
        },
        { once: true },
      );
    },
    { capture: true },
  );
}
