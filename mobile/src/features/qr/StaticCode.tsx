import { useNavigation } from '@react-navigation/native';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAttempt } from '../../api/useAttempt';
import { useIsOffline } from '../../api/useIsOffline';
import { useDevice } from '../../device/DeviceContext';
import { usePicture } from '../../device/usePicture';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { Screen } from '../../ui/Screen';
import { CodeCard } from './CodeCard';
import { LatestPayments } from './LatestPayments';
import type { Payee } from './payeeOf';
import { Poster } from './Poster';

export function StaticCode({ payload, payee }: { payload: string; payee: Payee }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { gallery, toast } = useDevice();
  const isOffline = useIsOffline();
  const { subjectRef, takePicture, sharePicture } = usePicture();
  const { attempt, failure } = useAttempt();

  async function saveOrShare(): Promise<void> {
    const maySave = await gallery.requestPermission();
    if (!maySave) return sharePicture();
    await gallery.save(await takePicture());
    toast(t('qr.saved'));
  }

  return (
    <>
      <Screen
        edges={['top']}
        footer={<Button label={t('qr.enterAmount')} onPress={() => navigation.navigate('DynamicQr')} />}
      >
        {isOffline && <Banner tone="waiting" message={t('qr.offline')} />}
        {failure !== null && <Banner tone="failed" message={failure} />}
        <CodeCard payload={payload} fillsWidth />
        <ButtonRow>
          <Button variant="secondary" label={t('qr.saveToGallery')} onPress={() => attempt(saveOrShare)} />
          <Button variant="secondary" label={t('common.shareImage')} onPress={() => attempt(sharePicture)} />
        </ButtonRow>
        <LatestPayments />
        <Button
          variant="plain"
          icon={ScanLine}
          label={t('stickerCheck.title')}
          onPress={() => navigation.navigate('StickerCheck', { payload, payee })}
        />
      </Screen>
      <Poster ref={subjectRef} payload={payload} payee={payee} />
    </>
  );
}
