import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { findNone, findOne, OFTEN, topScreen } from './search';

/** Waits for text to be on screen. */
export function see(text: string | RegExp) {
  return findOne(`text "${text}"`, (top) => top.queryAllByText(text));
}

/** Waits for what a screen reader calls by that label: a field, a switch or a figure. */
export function seeLabel(label: string | RegExp) {
  return findOne(`label "${label}"`, (top) => top.queryAllByLabelText(label));
}

/** Waits for text to leave the screen. */
export function untilGone(text: string | RegExp) {
  return findNone(`text "${text}"`, (top) => top.queryAllByText(text));
}

/** Waits for a button to be on screen and enabled, and presses it. */
export async function press(name: string | RegExp, role = 'button') {
  const options = { name, disabled: false };
  fireEvent.press(await findOne(`enabled ${role} "${name}"`, (top) => top.queryAllByRole(role, options)));
}

/** Replaces a field's text. */
export async function type(label: string, text: string) {
  fireEvent.changeText(await seeLabel(label), text);
}

/** Types on the app's own keys, on whichever set lies on top. */
export function pressDigits(digits: string) {
  const keys = topScreen().getAllByLabelText(/^\d$/);
  for (const digit of digits) fireEvent.press(keys.findLast((key) => key.props.accessibilityLabel === digit));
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
