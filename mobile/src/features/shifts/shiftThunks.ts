import type { ShiftRecord } from '@qris/core/api/shifts';
import { createSelector } from '@reduxjs/toolkit';
import { loadLocalShifts, replaceLocalShift, saveLocalShift, type LocalShift } from '../../offline/localShifts';
import { shiftSaved, shiftsRestored } from '../../store/shiftsSlice';
import type { AppState, AppThunk } from '../../store/store';

/** As with queued sales, another shop's shifts on this phone are never shown or sent. */
export const selectShopShifts = createSelector(
  [(state: AppState) => state.shifts, (state: AppState) => state.session.current?.member?.merchantId],
  (shifts, merchantId) => shifts.filter((shift) => shift.merchantId === merchantId),
);

/** A cashier may read only their own. */
export const selectVisibleShifts = createSelector(
  [selectShopShifts, (state: AppState) => state.session.current],
  (shifts, session) =>
    shifts.filter(({ record }) => session?.member?.role === 'owner' || record.cashierUid === session?.uid),
);

export function restoreShifts(): AppThunk {
  return async (dispatch, _getState, { device }) => {
    dispatch(shiftsRestored(await loadLocalShifts(device.database)));
  };
}

/** The shift is safe in SQLite when this resolves, and is sent by itself. */
export function recordShift({ id, cashierUid, openedAt, openingFloat, movements, closing }: ShiftRecord): AppThunk {
  return async (dispatch, getState, { device }) => {
    const member = getState().session.current?.member;
    if (!member) throw new Error('A shift was recorded outside a shop');

    const record = { id, cashierUid, openedAt, openingFloat, movements, closing };
    const shift: LocalShift = { merchantId: member.merchantId, record, status: 'waiting' };
    await saveLocalShift(device.database, shift);
    dispatch(shiftSaved(shift));
  };
}

/** Notes what the server said of a shift, unless the shift has changed since and must be sent again. */
export function settleShift(shift: LocalShift, answer: Partial<LocalShift>): AppThunk {
  return async (dispatch, getState, { device }) => {
    if (!getState().shifts.includes(shift)) return;
    const settled = { ...shift, ...answer };
    dispatch(shiftSaved(settled));
    await replaceLocalShift(device.database, shift, settled);
  };
}
