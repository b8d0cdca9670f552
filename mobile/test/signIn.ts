import { world } from './app';
import { press, see, type } from './user';

export async function askForCode(phoneNumber: string) {
  await type('Phone number', phoneNumber);
  await press('Send code');
  await see('6-digit code');
}

/** Signs in through the screens. */
export async function signIn(phoneNumber: string) {
  await askForCode(phoneNumber);
  await type('6-digit code', String(world.otpSender.lastCode(phoneNumber)));
}

/** Signs out through the screens, from Home. */
export async function signOut() {
  await press('Settings');
  await press('Sign out');
  await press('Yes, sign out');
  await see('Send code');
}
