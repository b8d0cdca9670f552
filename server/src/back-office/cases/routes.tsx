import { idParamsSchema, pageQuerySchema } from '@qris/core/api/fields';
import type { ReactElement } from 'react';
import { z } from 'zod';
import type { Api } from '../../http/api';
import { Refusal } from '../../Refusal';
import type { Services } from '../../services';
import { forOperators, operatorOf } from '../access';
import { reasonFormSchema } from '../ReasonField';
import { paths } from '../paths';
import { sendPage } from '../sendPage';
import { submitForm } from '../submitForm';
import { CasePage } from './CasePage';
import { casePath, listCases, readCase } from './cases';
import { CasesPage } from './CasesPage';
import { closeCase } from './closeCase';
import { caseGuides } from './kinds';

const listSchema = pageQuerySchema.extend({ show: z.enum(['open', 'closed']).default('open') });
const oneCase = { config: forOperators, schema: { params: idParamsSchema } };

export function addCaseRoutes(office: Api, services: Services): void {
  const { db } = services;

  async function casePage(id: string): Promise<ReactElement> {
    const theCase = await readCase(db, id);
    return <CasePage theCase={theCase} evidence={await caseGuides[theCase.kind].evidence(db, theCase)} />;
  }

  office.get(paths.cases, { config: forOperators, schema: { querystring: listSchema } }, async ({ query }, reply) =>
    sendPage(reply, <CasesPage show={query.show} cases={await listCases(db, query)} />),
  );

  office.get(casePath(':id'), oneCase, async ({ params }, reply) => sendPage(reply, await casePage(params.id)));

  office.post(`${casePath(':id')}/remedy`, oneCase, async (request, reply) => {
    const { id, kind } = await readCase(db, request.params.id);
    const { remedy } = caseGuides[kind];
    if (!remedy) throw new Refusal('not_found');

    return submitForm(reply, {
      schema: reasonFormSchema.and(remedy.schema),
      page: () => casePage(id),
      async act(values) {
        const closing = { id, operator: operatorOf(request), reason: values.reason };
        const outcome = await closeCase(services, closing, (commit, theCase, now) =>
          remedy.apply(commit, theCase, values, now),
        );
        return { goTo: paths.cases, confirmation: outcome };
      },
    });
  });

  office.post(`${casePath(':id')}/close`, oneCase, async (request, reply) => {
    const { id, kind } = await readCase(db, request.params.id);
    if (caseGuides[kind].holdsMerchantUp) throw new Refusal('not_found');

    return submitForm(reply, {
      schema: reasonFormSchema,
      page: () => casePage(id),
      async act({ reason }) {
        const outcome = await closeCase(services, { id, operator: operatorOf(request), reason });
        return { goTo: paths.cases, confirmation: outcome };
      },
    });
  });
}
