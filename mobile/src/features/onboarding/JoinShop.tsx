import type { Offer } from '@qris/core/api/staff';
import { formatPhone } from '@qris/core/rules/phone';
import Store from 'lucide-react-native/icons/store';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAttempt } from '../../api/useAttempt';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { SignOutButton } from '../settings/SignOutButton';

type Props = { offer: Offer; onAccept: () => Promise<void>; onDecline: () => Promise<void> };

export function JoinShop({ offer, onAccept, onDecline }: Props): ReactElement {
  const { t } = useTranslation();
  const { attempt, failure } = useAttempt();

  return (
    <Screen
      footer={
        <>
          {failure !== null && <Banner tone="failed" message={failure} />}
          <Button variant="secondary" label={t('onboarding.decline')} onPress={() => attempt(onDecline)} />
          <Button label={t('onboarding.join')} onPress={() => attempt(onAccept)} />
        </>
      }
    >
      <View style={styles.offer}>
        <Icon icon={Store} color="brand" size={56} />
        <Text variant="heading" role="heading" centered>
          {t('onboarding.joinQuestion')}
        </Text>
        <View>
          <Text variant="title" centered>
            {offer.businessName}
          </Text>
          <Text color="muted" centered>
            {offer.city}
          </Text>
        </View>
        <Text centered>{t('onboarding.invitedBy', { phone: formatPhone(offer.ownerPhone) })}</Text>
      </View>
      <SignOutButton variant="plain" />
    </Screen>
  );
}

const styles = StyleSheet.create({
  offer: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.lg },
});
