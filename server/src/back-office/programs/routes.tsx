import { requiredTextSchema } from '@qris/core/api/fields';
import { partnerCodeSchema } from '@qris/core/api/onboarding';
import { jakartaDay } from '@qris/core/rules/jakartaTime';
import type { ReactElement } from 'react';
import { z } from 'zod';
import type { Api } from '../../http/api';
import type { Services } from '../../services';
import { forOperators, operatorOf } from '../access';
import { paths } from '../paths';
import { sendPage } from '../sendPage';
import { submitForm } from '../submitForm';
import { ProgramPage } from './ProgramPage';
import { programReport } from './programReport';
import { createProgram, listPrograms, programPath, readProgram } from './programs';
import { ProgramsPage } from './ProgramsPage';
import { reportCsv } from './reportCsv';

const MAX_NAME_LENGTH = 100;

const newProgramSchema = z.object({
  name: requiredTextSchema(MAX_NAME_LENGTH),
  code: partnerCodeSchema.regex(/^[A-Z0-9-]+$/, 'Use only letters, digits and dashes'),
});
const listSchema = { querystring: z.object({ cursor: partnerCodeSchema.default('') }) };
const reportSchema = {
  params: z.object({ code: partnerCodeSchema }),
  querystring: z.object({ year: z.coerce.number().int().min(1).max(9999).optional() }),
};

export function addProgramRoutes(office: Api, services: Services): void {
  const { db, clock } = services;

  async function programsPage(cursor = ''): Promise<ReactElement> {
    return <ProgramsPage programs={await listPrograms(db, cursor)} />;
  }

  function thisYear(): number {
    return Number(jakartaDay(clock.now()).slice(0, 4));
  }

  office.get(paths.programs, { config: forOperators, schema: listSchema }, async ({ query }, reply) =>
    sendPage(reply, await programsPage(query.cursor)),
  );

  office.post(paths.programs, { config: forOperators }, (request, reply) =>
    submitForm(reply, {
      schema: newProgramSchema,
      page: programsPage,
      async act(program) {
        await createProgram(services, operatorOf(request), program);
        return { goTo: paths.programs, confirmation: `Merchants can now join with the code ${program.code}` };
      },
    }),
  );

  office.get(programPath(':code'), { config: forOperators, schema: reportSchema }, async ({ params, query }, reply) => {
    const program = await readProgram(db, params.code);
    const { year = thisYear() } = query;
    const lines = await programReport(db, program.code, year);
    return sendPage(reply, <ProgramPage program={program} year={year} hasNextYear={year < thisYear()} lines={lines} />);
  });

  office.get(
    `${programPath(':code')}/report.csv`,
    { config: forOperators, schema: reportSchema },
    async ({ params, query }, reply) => {
      const { code } = await readProgram(db, params.code);
      const { year = thisYear() } = query;
      const csv = reportCsv(await programReport(db, code, year));
      return reply
        .type('text/csv; charset=utf-8')
        .header('content-disposition', `attachment; filename="${code}-${year}.csv"`)
        .send(csv);
    },
  );
}
