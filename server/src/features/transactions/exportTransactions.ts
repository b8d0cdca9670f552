import type { TransactionFilter } from '@qris/core/api/transactions';
import { formatForSpreadsheet } from '@qris/core/rules/jakartaTime';
import type { Language } from '@qris/core/rules/language';
import { referenceOf } from '@qris/core/rules/reference';
import { stringify } from 'csv-stringify/sync';
import type { TransactionRow } from '../../db/tables/ledger';
import { spanOfDays } from '../../db/timeSpan';
import { latestTransactions } from '../../ledger/findTransactions';
import type { Services } from '../../services';
import type { Member } from '../../sessions/sessions';
import { csvWords, type CsvWords } from './csvWords';
import { typesMatching } from './typesMatching';

/** Small enough that a page's rows are gone before they reach the garbage collector's long-lived space. */
const ROWS_A_READ = 250;
/** Excel with Indonesian settings splits on semicolons. */
const DELIMITERS: Record<Language, string> = { id: ';', en: ',' };
/** What Excel would turn into a number or a date, dropping leading zeros and late digits. */
const LOOKS_NUMERIC = /^\d[\d\s.,:/e-]*$/i;

/** Yields the file a piece at a time, so neither memory nor a database connection waits on a slow phone. */
export async function* exportTransactions(
  { db }: Services,
  owner: Member,
  filter: TransactionFilter,
  language: Language,
): AsyncGenerator<string> {
  const words = csvWords[language];
  const format = {
    delimiter: DELIMITERS[language],
    record_delimiter: '\r\n',
    escape_formulas: true,
    quoted_match: /[,;\r\n]/,
  };
  yield stringify([words.headings], { ...format, bom: true });

  const scope = { merchantId: owner.merchantId, types: typesMatching(owner.role, filter), ...spanOfDays(filter) };
  for (;;) {
    const rows = await latestTransactions(db, scope, ROWS_A_READ);
    // A row at a time. If V8 finds a whole page's cells alive, it puts all later ones in its long-lived space.
    yield rows.map((row) => stringify([toCells(row, words)], format)).join('');
    if (rows.length < ROWS_A_READ) return;
    scope.before = rows.at(-1);
  }
}

function toCells(row: TransactionRow, words: CsvWords): (string | number)[] {
  return [
    formatForSpreadsheet(row.createdAt),
    words.types[row.type],
    words.statuses[row.status],
    row.gross,
    row.fee,
    row.net,
    asText(referenceOf(row) ?? ''),
    asText(row.payerIssuer ?? ''),
    asText(row.note ?? ''),
    row.oddities.map((oddity) => words.oddities[oddity]).join(', '),
    row.id,
  ];
}

/** The apostrophe that `escape_formulas` puts before a formula keeps digits as text too. */
function asText(text: string): string {
  return LOOKS_NUMERIC.test(text) ? `'${text}` : text;
}
