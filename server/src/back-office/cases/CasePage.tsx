import { formatDayAndTime } from '@qris/core/rules/jakartaTime';
import type { ReactElement, ReactNode } from 'react';
import type { CaseRow } from '../../db/tables/payments';
import { Chip, Facts, Section } from '../../web/parts';
import { Form } from '../Form';
import { Layout } from '../Layout';
import { ReasonField } from '../ReasonField';
import type { CaseGuide } from './CaseGuide';
import { casePath } from './cases';
import { caseGuides } from './kinds';

type Props = { theCase: CaseRow; evidence: Record<string, ReactNode> };

export function CasePage({ theCase, evidence }: Props): ReactElement {
  const { id, createdAt, closedAt, closedBy, outcome, reason } = theCase;
  const guide = caseGuides[theCase.kind];
  return (
    <Layout
      title={guide.title}
      beside={closedAt ? <Chip tone="neutral">Closed</Chip> : <Chip tone="waiting">Open</Chip>}
    >
      <div className="columns">
        <Section title="What happened" hint={guide.advice}>
          <Facts facts={{ ...evidence, 'Case opened': formatDayAndTime(createdAt, 'en') }} />
        </Section>
        {closedAt ? (
          <Section title="Decision">
            <Facts facts={{ Outcome: outcome, Reason: reason, By: closedBy, When: formatDayAndTime(closedAt, 'en') }} />
          </Section>
        ) : (
          <Decide id={id} guide={guide} />
        )}
      </div>
    </Layout>
  );
}

function Decide({ id, guide: { remedy, holdsMerchantUp } }: { id: string; guide: CaseGuide }): ReactElement {
  return (
    <div className="stack">
      {remedy && (
        <Section title={remedy.title} hint={remedy.hint}>
          <Form action={`${casePath(id)}/remedy`}>
            {remedy.fields}
            <ReasonField />
            <button className="main">{remedy.button}</button>
          </Form>
        </Section>
      )}
      {!holdsMerchantUp && (
        <Section title="Close the case" hint="No money moves, and the case can't be reopened.">
          <Form action={`${casePath(id)}/close`}>
            <ReasonField label="Reason for closing" />
            <button>Close the case</button>
          </Form>
        </Section>
      )}
    </div>
  );
}
