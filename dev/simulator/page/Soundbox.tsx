import type { ReactElement } from 'react';
import type { SimulatedSoundbox } from '../SimulatedSoundbox';
import { Form, LiveList, Row, Section } from './parts';

const MAX_SHOWN = 3;

export function Soundbox({ soundbox }: { soundbox: SimulatedSoundbox }): ReactElement {
  const isOn = soundbox.isOn();
  return (
    <Section title="Soundbox" hint="It speaks once you have clicked on this page, if your browser has a voice.">
      <ul id="soundbox" data-live>
        <Row title={soundbox.credentials.serial} detail={isOn ? 'Switched on' : 'Switched off'}>
          <Form action="/soundbox" fixed={{ on: !isOn }} done={isOn ? 'The soundbox is off' : 'The soundbox is on'}>
            <button>{isOn ? 'Switch off' : 'Switch on'}</button>
          </Form>
        </Row>
      </ul>
      <LiveList id="announcements" whenEmpty="It has said nothing yet.">
        {soundbox.said.slice(0, MAX_SHOWN).map(({ id, words }) => (
          <li key={id} lang="id" data-announcement={id}>
            {words}
          </li>
        ))}
      </LiveList>
    </Section>
  );
}
