import { jakartaDay, startOfJakartaDay } from '@qris/core/rules/jakartaTime';
import dayjs from 'dayjs';
import { z } from 'zod';
import type { Services } from '../../server/src/services';
import type { SavedMemory } from '../SavedMemory';
import { seedCashier } from './cashier';
import type { Demo } from './Demo';
import { seedInvoices } from './invoices';
import { seedOperator } from './operator';
import { seedPayments } from './payments';
import { seedPin } from './pin';
import { seedProducts } from './products';
import { seedSales } from './sales';
import { seedShifts } from './shifts';
import { seedShop } from './shop';
import { seedSoundbox } from './soundbox';
import { seedTopups } from './topups';
import { seedWithdrawals } from './withdrawals';

const HISTORY_DAYS = 35;

/** In order. A part that was interrupted runs again from its start, so it must add nothing twice. */
const parts: Record<string, (demo: Demo) => Promise<void>> = {
  operator: seedOperator,
  shop: seedShop,
  cashier: seedCashier,
  pin: seedPin,
  products: seedProducts,
  sales: seedSales,
  shifts: seedShifts,
  invoices: seedInvoices,
  payments: seedPayments,
  topups: seedTopups,
  withdrawals: seedWithdrawals,
  soundbox: seedSoundbox, // After the payments, or it would announce them all.
};

/** Adds each part of the demo shop that this database doesn't have yet. */
export async function seedDemo(surroundings: Omit<Demo, 'openedAt' | 'seededAt'>, memory: SavedMemory): Promise<void> {
  const seededAt = await firstSeededAt(surroundings.services, memory);
  const openedAt = startOfJakartaDay(jakartaDay(dayjs(seededAt).subtract(HISTORY_DAYS, 'day').toDate()));

  const finished = memory.collection('demo.finishedParts', z.boolean());
  for (const [name, seedPart] of Object.entries(parts)) {
    if (finished.get(name)) continue;
    await seedPart({ ...surroundings, openedAt, seededAt });
    finished.set(name, true);
    await memory.save();
  }
}

/** Saved before anything else, so that every attempt tells the same history. */
async function firstSeededAt({ clock }: Services, memory: SavedMemory): Promise<Date> {
  const times = memory.collection('demo.times', z.iso.datetime());
  const seededAt = times.get('seededAt') ?? clock.now().toISOString();
  times.set('seededAt', seededAt);
  await memory.save();
  return new Date(seededAt);
}
