import { screen, within } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { pressDigits, see } from './user';

/** Waits for the prompt, and types on the keys that are on top. */
export async function enterPin(prompt: string | RegExp, pin: string) {
  await see(prompt);
  pressDigits(pin);
}

export async function chooseNewPin(pin: string) {
  await enterPin('Choose a new 6-digit PIN', pin);
  await enterPin('Enter the new PIN again', pin);
}

/** The screen behind may say so first, from its lost stream, while the prompt is still busy and ignores its keys. */
export async function untilPromptIsOffline() {
  const prompt = screen.UNSAFE_getAllByType(Modal).find((sheet) => within(sheet).queryByText('Confirm with your PIN'));
  await within(prompt).findByText(/You're offline/);
}
