import CameraOff from 'lucide-react-native/icons/camera-off';
import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDevice } from '../../device/DeviceContext';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { radius } from '../../ui/theme';

export function StickerScanner({ onScan }: { onScan: (text: string) => void }): ReactElement {
  const { t } = useTranslation();
  const { camera } = useDevice();
  const [state, setState] = useState<'asking' | 'ready' | 'denied' | 'broken'>('asking');
  const start = useCallback(async () => setState((await camera.requestPermission()) ? 'ready' : 'denied'), [camera]);
  useEffect(() => void start(), [start]);

  if (state === 'denied' || state === 'broken') {
    const openSettings = { label: t('stickerCheck.openSettings'), onPress: camera.openSettings };
    return (
      <Screen footer={<Button label={t('common.tryAgain')} onPress={start} />}>
        <EmptyState
          icon={CameraOff}
          title={t('stickerCheck.noCamera')}
          message={t(`stickerCheck.${state}`)}
          action={state === 'denied' ? openSettings : undefined}
        />
      </Screen>
    );
  }
  return (
    <Screen>
      <View style={styles.viewfinder}>
        {state === 'ready' && <camera.Scanner onScan={onScan} onError={() => setState('broken')} />}
      </View>
      <Text variant="heading" centered>
        {t('stickerCheck.aim')}
      </Text>
      <Text color="muted" centered>
        {t('stickerCheck.why')}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  viewfinder: { aspectRatio: 3 / 4, overflow: 'hidden', borderRadius: radius.box, backgroundColor: 'black' },
});
