import type { ReactElement, ReactNode } from 'react';
import { Button, type Action } from '../../ui/Button';
import { Outcome, type OutcomeTone } from '../../ui/Outcome';
import { Screen } from '../../ui/Screen';
import { toneColors } from '../../ui/theme';

type Props = {
  tone: OutcomeTone;
  title: string;
  amount?: number;
  message: string;
  action: Action;
  children?: ReactNode;
};

export function Answer({ action, children, ...outcome }: Props): ReactElement {
  return (
    <Screen ground={toneColors[outcome.tone].ground} footer={<Button {...action} />}>
      <Outcome {...outcome} />
      {children}
    </Screen>
  );
}
