import { idSchema } from '@qris/core/api/fields';
import { z } from 'zod';
import type { Api } from '../../http/api';
import type { Services } from '../../services';
import { forOperators } from '../access';
import { paths } from '../paths';
import { sendPage } from '../sendPage';
import { AuditPage } from './AuditPage';
import { listAudit } from './listAudit';

const filterSchema = z.object({ merchantId: idSchema.optional(), cursor: z.coerce.number().int().optional() });

export function addAuditRoutes(office: Api, { db }: Services): void {
  office.get(paths.audit, { config: forOperators, schema: { querystring: filterSchema } }, async ({ query }, reply) =>
    sendPage(reply, <AuditPage lines={await listAudit(db, query)} isFiltered={query.merchantId !== undefined} />),
  );
}
