import type { StickerCheck } from '@qris/core/rules/checkSticker';
import type { QrisCode } from '@qris/core/rules/qris';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAttempt } from '../../api/useAttempt';
import { usePicture } from '../../device/usePicture';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Fact } from '../../ui/Fact';
import { Outcome } from '../../ui/Outcome';
import { Screen } from '../../ui/Screen';
import type { Payee } from '../qr/payeeOf';
import { Poster } from '../qr/Poster';

const tones = { ours: 'paid', ours_for_one_payment: 'waiting', another: 'failed', unreadable: 'failed' } as const;

type Props = { check: StickerCheck; payload: string; payee: Payee; onScanAgain: () => void };

export function StickerVerdict({ check, payload, payee, onScanAgain }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { subjectRef, sharePicture } = usePicture();
  const { attempt, failure } = useAttempt();
  const { verdict } = check;
  const done = { label: t('common.done'), onPress: navigation.goBack };
  const sharePoster = { label: t('stickerCheck.sharePoster'), onPress: () => attempt(sharePicture) };

  const footer = (
    <>
      {failure !== null && <Banner tone="failed" message={failure} />}
      <Button variant="secondary" label={t('stickerCheck.scanAgain')} onPress={onScanAgain} />
      <Button {...(verdict === 'ours' ? done : sharePoster)} />
    </>
  );
  return (
    <>
      <Screen footer={footer}>
        <Outcome
          tone={tones[verdict]}
          title={t(`stickerCheck.verdict.${verdict}`)}
          message={t(`stickerCheck.advice.${verdict}`)}
        />
        {verdict !== 'unreadable' && <Holder code={check.code} />}
      </Screen>
      {verdict !== 'ours' && <Poster ref={subjectRef} payload={payload} payee={payee} />}
    </>
  );
}

function Holder({ code: { name, city, nmid, accounts } }: { code: QrisCode }): ReactElement {
  const { t } = useTranslation();
  return (
    <View>
      <Fact label={t('stickerCheck.name')} value={name} />
      {city !== null && <Fact label={t('stickerCheck.city')} value={city} />}
      {nmid !== null && <Fact label="NMID" value={nmid} />}
      {accounts
        .flatMap(({ pan, merchantId }) => pan ?? merchantId ?? [])
        .map((account, index) => (
          <Fact key={index} label={t('stickerCheck.account')} value={account} />
        ))}
    </View>
  );
}
