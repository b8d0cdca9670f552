import type { Language } from '@qris/core/rules/language';
import { formatPhone } from '@qris/core/rules/phone';
import Speech from 'lucide-react-native/icons/speech';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useMember } from '../../session/useMember';
import { useSession } from '../../session/useSession';
import { RadioList, type Choice } from '../../ui/RadioList';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { PinRows } from '../pin/PinRows';
import { OtherPhonesRow } from './OtherPhonesRow';
import { ShopRows } from './ShopRows';
import { SignOutButton } from './SignOutButton';
import { SwitchRow } from './SwitchRow';
import { usePreferences } from './usePreferences';

/** Each is named in its own language, so that it can be found from the other. */
const languages: Choice<Language>[] = [
  { value: 'id', label: 'Bahasa Indonesia' },
  { value: 'en', label: 'English' },
];

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { phone } = useSession();
  const { role } = useMember();
  const preferences = usePreferences();

  return (
    <Screen>
      <View accessible>
        <Text variant="title">{formatPhone(phone)}</Text>
        <Text color="muted">{t(`settings.role.${role}`)}</Text>
      </View>
      {role === 'owner' && <ShopRows />}
      <Section title={t('settings.security')}>
        {role === 'owner' && <PinRows />}
        <OtherPhonesRow />
      </Section>
      <Section title={t('settings.thisPhone')}>
        <SwitchRow
          icon={Volume2}
          title={t('settings.paymentSound')}
          subtitle={t('settings.alertsNeedApp')}
          value={preferences.paymentSound}
          onChange={preferences.setPaymentSound}
        />
        {preferences.paymentSound && (
          <SwitchRow
            icon={Speech}
            title={t('settings.speakAmount')}
            subtitle={t('settings.speakAmountDetail')}
            value={preferences.speakAmount}
            onChange={preferences.setSpeakAmount}
          />
        )}
      </Section>
      <Section title={t('settings.language')}>
        <RadioList choices={languages} value={preferences.language} onChange={preferences.setLanguage} />
      </Section>
      <SignOutButton />
    </Screen>
  );
}
