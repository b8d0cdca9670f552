import { pageQuerySchema } from '@qris/core/api/fields';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { PAGE_LIMIT, toPage } from '../../db/paging';
import { startReconciliation } from '../../features/reconciliation/startReconciliation';
import type { Api } from '../../http/api';
import type { Services } from '../../services';
import { FormProblem } from '../../web/rejection';
import { forOperators, operatorOf } from '../access';
import { paths } from '../paths';
import { sendPage } from '../sendPage';
import { submitForm } from '../submitForm';
import { writeAudit } from '../writeAudit';
import { ReconciliationPage } from './ReconciliationPage';

export function addReconciliationRoutes(office: Api, { db, clock }: Services): void {
  async function page(cursor?: string): Promise<ReactElement> {
    let query = db.selectFrom('reconciliations').selectAll().orderBy('sequence', 'desc').limit(PAGE_LIMIT);
    if (cursor) query = query.where('sequence', '<', Number(cursor));
    return <ReconciliationPage runs={toPage(await query.execute(), (run) => run.sequence)} />;
  }

  office.get(
    paths.reconciliation,
    { config: forOperators, schema: { querystring: pageQuerySchema } },
    async ({ query }, reply) => sendPage(reply, await page(query.cursor)),
  );

  office.post(paths.reconciliation, { config: forOperators }, (request, reply) =>
    submitForm(reply, {
      schema: z.unknown(),
      page,
      async act() {
        await db.transaction().execute(async (commit) => {
          const started = await startReconciliation(commit, null, clock.now());
          if (!started) throw new FormProblem('A reconciliation is already under way.');
          await writeAudit(commit, { operator: operatorOf(request), action: 'reconciliation_started' }, clock.now());
        });
        return { goTo: paths.reconciliation, confirmation: 'Started. Reload this page to see how far it has got.' };
      },
    }),
  );
}
