import type { CashMovement } from '@qris/core/api/shifts';
import type { ColumnType, Generated, Selectable } from 'kysely';

export type ShiftsTable = {
  id: string;
  sequence: Generated<number>;
  merchantId: string;
  cashierUid: string;
  openingFloat: number;
  movements: ColumnType<CashMovement[], string, string>;
  counted: number | null;
  openedAt: Date;
  closedAt: Date | null;
  /** Who sent the closing. */
  closedBy: string | null;
};
export type ShiftRow = Selectable<ShiftsTable>;
