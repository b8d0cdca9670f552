import type { Language } from '@qris/core/rules/language';
import { formatPhone } from '@qris/core/rules/phone';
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
import { SoundRow } from './SoundRow';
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
        <SoundRow value={preferences.paymentSound} onChange={preferences.setPaymentSound} />
      </Section>
      <Section title={t('settings.language')}>
        <RadioList choices={languages} value={preferences.language} onChange={preferences.setLanguage} />
      </Section>
      <SignOutButton />
    </Screen>
  );
}
