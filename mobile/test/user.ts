import { fireEvent, screen, waitFor } from '@testing-library/react-native';

// Testing Library looks every 50 ms by default, which would be most of a test's time.
const OFTEN = { interval: 10 };

/** Waits for text to be on screen. */
export function see(text: string | RegExp) {
  return screen.findByText(text, {}, OFTEN);
}

/** Waits for text to leave the screen. Polling `toBeNull` would take seconds a try, to print what it found. */
export function untilGone(text: string | RegExp) {
  return eventually(() => expect(screen.queryByText(text)).not.toBeOnTheScreen());
}

/** Waits for a button to be on screen and enabled, and presses it. */
export async function press(name: string | RegExp, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }, OFTEN));
}

/** Replaces a field's text. */
export async function type(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label, {}, OFTEN), text);
}

/** Opens the calendar with a button or a day's field, and picks a day such as `2025-03-20`. */
export async function pickDay(name: string | RegExp, day: string) {
  await press(name);
  await type('Day picker', day);
}

/** Waits for an assertion to hold. */
export function eventually(assertion: () => unknown) {
  return waitFor(assertion, OFTEN);
}

/** Presses the back arrow in the header of the screen on top. */
export function goBack() {
  const screens = screen.UNSAFE_root.findAll((element) => element.type === 'RNSScreen');
  fireEvent(screens.at(-1), 'headerBackButtonClicked');
}
