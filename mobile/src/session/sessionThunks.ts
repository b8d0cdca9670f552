import type { Account, SignIn } from '@qris/core/api/auth';
import { storedStreamCursor } from '../api/streamCursor';
import type { Device } from '../device/Device';
import { writeValue } from '../offline/storedValues';
import { sessionEnded, sessionSaved, type SessionEnd } from '../store/sessionSlice';
import type { AppThunk } from '../store/store';
import { readEntry, removeEntries, sessionEntry, writeEntry } from './keychainEntries';

export function restoreSession(): AppThunk {
  return async (dispatch, _getState, { device }) => {
    const session = await readEntry(device.keychain, sessionEntry);
    if (session !== null) {
      dispatch(sessionSaved(session));
    }
  };
}

/** Starts from an empty cache and cursor, since the last session may have been another shop's. */
export function startSession(session: SignIn): AppThunk {
  return async (dispatch, _getState, { device, replyCache }) => {
    await Promise.all([replyCache.clear(), removeFiles(device)]);
    await writeValue(device.database, storedStreamCursor, null);
    await writeEntry(device.keychain, sessionEntry, session);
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
    await writeEntry(device.keychain, sessionEntry, updated);
  };
}

export function endSession(end: SessionEnd): AppThunk {
  return async (dispatch, getState, { device, replyCache }) => {
    // The stream and each request under way may all report the same end.
    if (getState().session.current === null) {
      return;
    }
    dispatch(sessionEnded(end));
    await Promise.all([removeEntries(device.keychain), replyCache.clear(), removeFiles(device)]);
  };
}

/** A file that can't be removed must not keep anyone from signing in or out. */
function removeFiles(device: Device): Promise<void> {
  return device.removeFiles().catch((error) => device.monitor.reportCrash(error));
}
