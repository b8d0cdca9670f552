import dayjs from 'dayjs';

type Period = { from: Date; to: Date };

const DAYS_CHECKED = 7;
/** A payment can take a while to show in the acquirer's history. */
const HISTORY_LAG_HOURS = 1;

/** Our payments of this period must all be in the history. */
export function checkedPeriod(startedAt: Date): Period {
  const start = dayjs(startedAt);
  return {
    from: start.subtract(DAYS_CHECKED, 'days').toDate(),
    to: start.subtract(HISTORY_LAG_HOURS, 'hours').toDate(),
  };
}

/** A day longer, since some payments are dated only by their notice, which may have come hours late. */
export function historyPeriod(startedAt: Date): Period {
  return {
    from: dayjs(startedAt)
      .subtract(DAYS_CHECKED + 1, 'days')
      .toDate(),
    to: startedAt,
  };
}
