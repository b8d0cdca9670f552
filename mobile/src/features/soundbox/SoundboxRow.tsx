import { listSoundboxesRoute, testSoundboxRoute, unlinkSoundboxRoute, type Soundbox } from '@qris/core/api/soundboxes';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useApi } from '../../api/ApiContext';
import { ConfirmCall } from '../../api/ConfirmCall';
import { isRefusal } from '../../api/errors';
import { useAttempt } from '../../api/useAttempt';
import { useRefetch } from '../../api/useRefetch';
import { useTimeText } from '../../api/useTimeText';
import { useDevice } from '../../device/DeviceContext';
import { Badge } from '../../ui/Badge';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { Text } from '../../ui/Text';
import { space, useColors } from '../../ui/theme';

export function SoundboxRow({ soundbox }: { soundbox: Soundbox }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const api = useApi();
  const { toast } = useDevice();
  const { attempt, failure } = useAttempt();
  const refetchSoundboxes = useRefetch(listSoundboxesRoute);
  const [isAsking, setIsAsking] = useState(false);
  const params = { id: soundbox.id };

  async function test(): Promise<void> {
    await api.call(testSoundboxRoute, { params });
    toast(t('soundbox.testSent'));
  }

  async function unlink(): Promise<void> {
    try {
      await api.call(unlinkSoundboxRoute, { params });
    } catch (error) {
      // An earlier try, whose reply was lost, has unlinked it already.
      if (!isRefusal(error, 'not_found')) throw error;
    }
    await refetchSoundboxes();
  }

  return (
    <View style={[styles.row, { borderColor: colors.line }]}>
      <Presence soundbox={soundbox} />
      {failure !== null && <Banner tone="failed" message={failure} />}
      <ButtonRow>
        <Button variant="secondary" icon={Volume2} label={t('soundbox.test')} onPress={() => attempt(test)} />
        <Button variant="secondary" label={t('soundbox.unlink')} onPress={() => setIsAsking(true)} />
      </ButtonRow>
      {isAsking && (
        <ConfirmCall
          title={t('soundbox.unlinkTitle')}
          message={t('soundbox.unlinkMessage', { serial: soundbox.serial })}
          confirmLabel={t('soundbox.unlinkConfirm')}
          call={unlink}
          onClose={() => setIsAsking(false)}
        />
      )}
    </View>
  );
}

function Presence({ soundbox: { serial, online, lastSeen } }: { soundbox: Soundbox }): ReactElement {
  const { t } = useTranslation();
  const timeText = useTimeText();
  const absence = lastSeen ? t('soundbox.lastSeen', { time: timeText(lastSeen) }) : t('soundbox.neverSeen');
  return (
    <View accessible>
      <View style={styles.head}>
        <Text variant="heading">{serial}</Text>
        <Badge tone={online ? 'paid' : 'waiting'} label={t(online ? 'soundbox.online' : 'soundbox.offline')} />
      </View>
      <Text variant="caption" color="muted">
        {online ? t('soundbox.ready') : absence}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: space.md, paddingBottom: space.lg, borderBottomWidth: StyleSheet.hairlineWidth },
  head: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
});
