import type { ReactElement } from 'react';
import { Form, Section } from './parts';

const STEPS = [
  { label: '+1 min', minutes: 1 },
  { label: '+15 min', minutes: 15 },
  { label: '+1 hour', minutes: 60 },
  { label: '+1 day', minutes: 24 * 60 },
];

export function ClockControls(): ReactElement {
  return (
    <Section title="Move the clock" hint="Forward only. Codes expire, and work that falls due runs at once.">
      <Form action="/clock" done="The clock has moved" className="steps">
        {STEPS.map(({ label, minutes }) => (
          <button key={minutes} name="advanceMinutes" value={minutes}>
            {label}
          </button>
        ))}
      </Form>
    </Section>
  );
}
