import { refusals, type RefusalBody, type RefusalCode } from '@qris/core/api/refusals';

type Details = Partial<Omit<RefusalBody, 'code'>>;

/** An expected "no". Throwing one rolls back the database transaction around it, and answers with a 4xx. */
export class Refusal extends Error {
  readonly code: RefusalCode;
  readonly status: number;
  readonly body: RefusalBody;

  constructor(code: RefusalCode, details: Details = {}) {
    super(details.message ?? refusals[code].message);
    this.code = code;
    this.status = refusals[code].status;
    this.body = { ...details, code, message: this.message };
  }
}
