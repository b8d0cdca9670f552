import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Switch } from 'react-native';
import { ListRow } from '../../ui/ListRow';
import { useColors } from '../../ui/theme';

export function SoundRow({ value, onChange }: { value: boolean; onChange: (isOn: boolean) => void }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <ListRow
      icon={Volume2}
      title={t('settings.paymentSound')}
      subtitle={t('settings.alertsNeedApp')}
      trailing={
        <Switch
          aria-label={t('settings.paymentSound')}
          value={value}
          onValueChange={onChange}
          trackColor={{ false: colors.outline, true: colors.brand }}
          thumbColor={colors.onNote}
        />
      }
    />
  );
}
