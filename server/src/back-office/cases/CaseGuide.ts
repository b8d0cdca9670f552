import type { ReactElement, ReactNode } from 'react';
import type { z } from 'zod';
import type { Commit, Database } from '../../db/database';
import type { AuditAction } from '../../db/tables/operators';
import type { CaseRow } from '../../db/tables/payments';

/** What the operator is told about one kind of case, and can do about it. */
export type CaseGuide = {
  title: string;
  advice: string;
  /** Such a case can't simply be closed. It ends by its remedy, or by itself when the matter is settled another way. */
  holdsMerchantUp?: boolean;
  /** One line for the list of cases. */
  summary(theCase: CaseRow): string;
  evidence(db: Database, theCase: CaseRow): Promise<Record<string, ReactNode>>;
  remedy: Remedy | null;
};

/** A form that puts the matter right. `apply` runs in the commit that closes the case, so it runs once at most. */
export type Remedy<Values = unknown> = {
  title: string;
  hint: string;
  fields?: ReactElement;
  button: string;
  schema: z.ZodType<Values>;
  apply(commit: Commit, theCase: CaseRow, values: Values, now: Date): Promise<Resolution>;
};

/** `outcome` says what was done, in words for the next operator. */
export type Resolution = { action: AuditAction; merchantId: string | null; outcome: string };
