import { recordShiftRoute, type ShiftRecord } from '@qris/core/api/shifts';
import { useQuery } from '@tanstack/react-query';
import { useEffect, type ReactElement } from 'react';
import { useApi } from '../../api/ApiContext';
import type { Api } from '../../api/createApi';
import { isFinalRefusal } from '../../api/errors';
import type { LocalShift } from '../../offline/localShifts';
import { useAppDispatch, useAppSelector } from '../../store/store';
import { selectShopShifts, selectVisibleShifts, settleShift } from './shiftThunks';
import { useServedShift } from './useShift';

/** Draws nothing. It sends this phone's changes to shifts, oldest first, and keeps its open shifts up to date. */
export function ShiftSync(): ReactElement {
  const shifts = useAppSelector(selectShopShifts);
  const next = shifts.find(({ status }) => status === 'waiting');
  const open = useAppSelector(selectVisibleShifts).filter(
    ({ status, record }) => status !== 'waiting' && record.closing === null,
  );

  return (
    <>
      {next && <Send shift={next} />}
      {open.map((shift) => (
        <Follow key={shift.record.id} shift={shift} />
      ))}
    </>
  );
}

/** Sending a shift twice is harmless, so it is a query: the stream retries those that failed. */
function Send({ shift }: { shift: LocalShift }): null {
  const api = useApi();
  const dispatch = useAppDispatch();

  async function send(): Promise<null> {
    const wasTaken = await offer(api, shift.record);
    // Another phone's count may have come first. The cash moved before it must still be recorded.
    if (!wasTaken && shift.record.closing !== null) await offer(api, { ...shift.record, closing: null });
    await dispatch(settleShift(shift, { status: wasTaken ? 'synced' : 'refused' }));
    return null;
  }

  useQuery({ queryKey: ['send shift', shift.record], queryFn: send, gcTime: 0, meta: { isSaved: false } });
  return null;
}

async function offer(api: Api, record: ShiftRecord): Promise<boolean> {
  try {
    await api.call(recordShiftRoute, { body: record });
    return true;
  } catch (error) {
    if (isFinalRefusal(error)) return false;
    throw error;
  }
}

/** With a recent copy saved, the drawer can still be counted if the signal goes. */
function Follow({ shift }: { shift: LocalShift }): null {
  const dispatch = useAppDispatch();
  const closing = useServedShift(shift.record.id, true).data?.closing;

  useEffect(() => {
    // Another phone has closed it.
    if (closing) void dispatch(settleShift(shift, { record: { ...shift.record, closing } }));
  }, [closing, dispatch, shift]);
  return null;
}
