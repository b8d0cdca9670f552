import { formatPhone } from '@qris/core/rules/phone';
import UserRound from 'lucide-react-native/icons/user-round';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Switch, View } from 'react-native';
import { useMember } from '../../session/useMember';
import { useSession } from '../../session/useSession';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { useColors } from '../../ui/theme';
import { LanguageChoice } from './LanguageChoice';
import { SignOutButton } from './SignOutButton';
import { usePreferences } from './usePreferences';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { phone } = useSession();
  const { role } = useMember();
  const preferences = usePreferences();

  return (
    <Screen footer={<SignOutButton />}>
      <View>
        <ListRow icon={UserRound} title={formatPhone(phone)} subtitle={t(`settings.role.${role}`)} />
        <ListRow
          icon={Volume2}
          title={t('settings.paymentSound')}
          subtitle={t('settings.alertsNeedApp')}
          trailing={
            <Switch
              aria-label={t('settings.paymentSound')}
              value={preferences.paymentSound}
              onValueChange={preferences.setPaymentSound}
              trackColor={{ false: colors.outline, true: colors.brand }}
              thumbColor={colors.onNote}
            />
          }
        />
      </View>
      <Section title={t('settings.language')}>
        <LanguageChoice value={preferences.language} onChange={preferences.setLanguage} />
      </Section>
    </Screen>
  );
}
