import { fireEvent, screen } from '@testing-library/react-native';
import { see } from './user';

/** Waits for the prompt, and types on the keys that are on top. */
export async function enterPin(prompt: string | RegExp, pin: string) {
  await see(prompt);
  for (const digit of pin) {
    fireEvent.press(screen.getAllByLabelText(digit).at(-1));
  }
}

export async function chooseNewPin(pin: string) {
  await enterPin('Choose a new 6-digit PIN', pin);
  await enterPin('Enter the new PIN again', pin);
}
