import { addDays, addMonths } from './calendar';

export type Terms = {
  type: 'one_time' | 'reusable';
  recurrence: 'none' | 'weekly' | 'monthly';
  dueDate: string | null;
  maxUses: number | null;
};

export class Invoice {
  uses = 0;
  isDeactivated = false;

  constructor(
    readonly id: string,
    readonly link: string,
    readonly total: number,
    readonly terms: Terms,
  ) {}

  statusOn(day: string) {
    const { type, dueDate, maxUses } = this.terms;
    if (type === 'one_time' && this.uses > 0) return 'paid';
    if (this.isDeactivated || this.uses === maxUses) return 'inactive';
    return type === 'one_time' && dueDate && dueDate < day ? 'expired' : 'open';
  }

  isOwedOn(day: string) {
    return ['open', 'expired'].includes(this.statusOn(day));
  }

  nextDueDate() {
    const { recurrence, dueDate } = this.terms;
    if (recurrence === 'none' || dueDate === null) return dueDate;
    return recurrence === 'weekly' ? addDays(dueDate, 7 * this.uses) : addMonths(dueDate, this.uses);
  }
}
