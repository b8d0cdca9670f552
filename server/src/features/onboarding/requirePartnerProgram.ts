import type { Database } from '../../db/database';
import { Refusal } from '../../Refusal';

/** The code to store, which is null if none was typed. An unknown one is refused. */
export async function requirePartnerProgram(db: Database, code: string | undefined): Promise<string | null> {
  if (!code) return null;
  const program = await db.selectFrom('partnerPrograms').select('code').where('code', '=', code).executeTakeFirst();
  if (!program) throw new Refusal('unknown_partner_program');
  return program.code;
}
