import { idSchema, pageQuerySchema } from '@qris/core/api/fields';
import type { Api } from '../../http/api';
import type { Services } from '../../services';
import { forOperators } from '../access';
import { paths } from '../paths';
import { sendPage } from '../sendPage';
import { AuditPage } from './AuditPage';
import { listAudit } from './listAudit';

const filterSchema = pageQuerySchema.extend({ merchantId: idSchema.optional() });

export function addAuditRoutes(office: Api, { db }: Services): void {
  office.get(paths.audit, { config: forOperators, schema: { querystring: filterSchema } }, async ({ query }, reply) =>
    sendPage(reply, <AuditPage lines={await listAudit(db, query)} isFiltered={query.merchantId !== undefined} />),
  );
}
