import { listSoundboxesRoute } from '@qris/core/api/soundboxes';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Speaker from 'lucide-react-native/icons/speaker';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LastUpdated } from '../../api/LastUpdated';
import { UnloadedScreen } from '../../api/UnloadedScreen';
import { useRouteQuery } from '../../api/useRouteQuery';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { SoundboxRow } from './SoundboxRow';

/** No event tells of a device going on or offline. */
const REREAD_MILLISECONDS = 5_000;

export function SoundboxScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const soundboxes = useRouteQuery(listSoundboxesRoute, {}, { refetchInterval: isFocused && REREAD_MILLISECONDS });
  if (soundboxes.data === undefined) return <UnloadedScreen query={soundboxes} />;

  const { items } = soundboxes.data;
  return (
    <Screen
      footer={<Button icon={Plus} label={t('soundbox.link')} onPress={() => navigation.navigate('LinkSoundbox')} />}
    >
      <LastUpdated query={soundboxes} />
      {items.length === 0 && (
        <EmptyState icon={Speaker} title={t('soundbox.emptyTitle')} message={t('soundbox.emptyMessage')} />
      )}
      {items.map((soundbox) => (
        <SoundboxRow key={soundbox.id} soundbox={soundbox} />
      ))}
    </Screen>
  );
}
