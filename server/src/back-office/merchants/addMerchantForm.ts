import { idParamsSchema } from '@qris/core/api/fields';
import type { z } from 'zod';
import type { Commit } from '../../db/database';
import type { AuditAction } from '../../db/tables/operators';
import type { MerchantRow } from '../../db/tables/people';
import { withMerchantLock } from '../../db/withMerchantLock';
import type { Api } from '../../http/api';
import type { Services } from '../../services';
import { forOperators, operatorOf } from '../access';
import { merchantPath } from '../paths';
import { submitForm } from '../submitForm';
import { writeAudit } from '../writeAudit';
import { getMerchant } from './findMerchants';
import { loadMerchantPage } from './MerchantPage';

type MerchantForm<Values> = {
  /** The last part of the address that the form posts to. */
  name: string;
  schema: z.ZodType<Values>;
  /** Makes the change, and returns its detail for the audit log. */
  change: (commit: Commit, merchant: MerchantRow, values: Values) => Promise<string>;
  action: AuditAction;
  /** Ends the confirmation, which begins with the shop's name. */
  outcome: string;
  /** The merchant's page, unless given. */
  goTo?: string;
};

/** Adds the route for one of the forms on a merchant's page. The change and its audit entry commit together. */
export function addMerchantForm<Values>(office: Api, services: Services, form: MerchantForm<Values>): void {
  const { db, clock } = services;
  const options = { config: forOperators, schema: { params: idParamsSchema } };

  office.post(`${merchantPath(':id')}/${form.name}`, options, async (request, reply) => {
    const { id, businessName } = await getMerchant(db, request.params.id);
    const entry = { operator: operatorOf(request), action: form.action, merchantId: id };
    return submitForm(reply, {
      schema: form.schema,
      page: () => loadMerchantPage(services, id),
      async act(values) {
        await withMerchantLock(db, id, async (commit, merchant) => {
          const detail = await form.change(commit, merchant, values);
          await writeAudit(commit, { ...entry, detail }, clock.now());
        });
        return { goTo: form.goTo ?? merchantPath(id), confirmation: `${businessName} ${form.outcome}.` };
      },
    });
  });
}
