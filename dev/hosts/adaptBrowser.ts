import { TextInput } from 'react-native';

const PHONE_LIKE_CSS = `
  input:focus, textarea:focus { outline: none; }
  input { min-width: 0; }
  * { -webkit-tap-highlight-color: transparent; scrollbar-width: none; }
  body { overscroll-behavior: none; }
`;

const MAX_TAP_DISTANCE_PX = 10;

/** A mouse drag ends with a click. On a phone, a swipe never also presses the row. */
function suppressClicksAfterDrag(): void {
  let startPoint = { x: 0, y: 0 };
  const options = { capture: true };
  window.addEventListener('pointerdown', ({ x, y }) => (startPoint = { x, y }), options);
  window.addEventListener(
    'click',
    (event) => {
      const isFromPointer = event.detail > 0;
      const distance = Math.hypot(event.x - startPoint.x, event.y - startPoint.y);
      if (isFromPointer && distance > MAX_TAP_DISTANCE_PX) event.stopPropagation();
    },
    options,
  );
}

/** Removes the browser behaviour that a phone does not have. */
export function adaptBrowser(): void {
  // react-native-web lacks this function, which the bottom sheet's text input calls on blur.
  Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField });
  const style = document.createElement('style');
  style.textContent = PHONE_LIKE_CSS;
  document.head.append(style);
  suppressClicksAfterDrag();
}
