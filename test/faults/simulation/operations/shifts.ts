import { randomUUID } from 'node:crypto';
import { shiftRecord } from '../../../support/shifts';
import type { Run } from '../Run';

/** The one before may have been left open. */
export function openShift(run: Run) {
  const shift = { id: randomUUID(), openedAt: run.model.now() };
  run.model.shifts.push(shift);
  return run.post('/shifts', shiftRecord(run.world, run.shop.owner.uid, shift), {});
}

export function closeShift(run: Run) {
  const shift = run.model.shifts.at(-1);
  if (!shift || shift.closedAt) return false;
  shift.closedAt = run.model.now();
  const { id, openedAt, closedAt } = shift;
  const closing = { closedAt, counted: run.between(0, 1_000_000) };
  return run.post('/shifts', shiftRecord(run.world, run.shop.owner.uid, { id, openedAt, closing }), {});
}
