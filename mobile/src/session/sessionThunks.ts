import { signInSchema, type Account, type SignIn } from '@qris/core/api/auth';
import { storedStreamCursor } from '../api/streamCursor';
import type { Keychain } from '../device/Device';
import { writeValue } from '../offline/storedValues';
import { sessionEnded, sessionSaved, type SessionEnd } from '../store/sessionSlice';
import type { AppThunk } from '../store/store';

const KEYCHAIN_KEY = 'session';

export function restoreSession(): AppThunk {
  return async (dispatch, _getState, { device }) => {
    const session = await readSession(device.keychain);
    if (session !== null) {
      dispatch(sessionSaved(session));
    }
  };
}

/** Starts from an empty cache and cursor, since the last session may have been another shop's. */
export function startSession(session: SignIn): AppThunk {
  return async (dispatch, _getState, { device, replyCache }) => {
    await replyCache.clear();
    await writeValue(device.database, storedStreamCursor, null);
    await device.keychain.write(KEYCHAIN_KEY, JSON.stringify(session));
    dispatch(sessionSaved(session));
  };
}

/** Carries the present session into the shop that its number has just registered or joined. */
export function updateAccount(account: Account): AppThunk {
  return async (dispatch, getState, { device }) => {
    const session = getState().session.current;
    if (session?.uid !== account.uid) {
      return;
    }
    const updated = { ...session, ...account };
    dispatch(sessionSaved(updated));
    await device.keychain.write(KEYCHAIN_KEY, JSON.stringify(updated));
  };
}

export function endSession(end: SessionEnd): AppThunk {
  return async (dispatch, getState, { device, replyCache }) => {
    // The stream and each request under way may all report the same end.
    if (getState().session.current === null) {
      return;
    }
    dispatch(sessionEnded(end));
    await Promise.all([device.keychain.remove(KEYCHAIN_KEY), replyCache.clear()]);
  };
}

async function readSession(keychain: Keychain): Promise<SignIn | null> {
  try {
    const json = await keychain.read(KEYCHAIN_KEY);
    return json === null ? null : signInSchema.parse(JSON.parse(json));
  } catch {
    // Android can lose the key to an entry, as after a restore from backup. Signing in again replaces it.
    return null;
  }
}
