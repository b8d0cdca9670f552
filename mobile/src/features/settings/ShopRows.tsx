import { useNavigation } from '@react-navigation/native';
import Landmark from 'lucide-react-native/icons/landmark';
import Package from 'lucide-react-native/icons/package';
import Speaker from 'lucide-react-native/icons/speaker';
import Store from 'lucide-react-native/icons/store';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkRow } from '../../ui/LinkRow';
import { Section } from '../../ui/Section';

/** For the owner only. */
export function ShopRows(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Section title={t('settings.shop')}>
      <LinkRow
        icon={Store}
        title={t('profile.title')}
        subtitle={t('profile.summary')}
        onPress={() => navigation.navigate('Profile')}
      />
      <LinkRow
        icon={Package}
        title={t('products.title')}
        subtitle={t('products.summary')}
        onPress={() => navigation.navigate('Products')}
      />
      <LinkRow
        icon={UsersRound}
        title={t('staff.title')}
        subtitle={t('staff.summary')}
        onPress={() => navigation.navigate('Staff')}
      />
      <LinkRow
        icon={Landmark}
        title={t('bankAccounts.title')}
        subtitle={t('bankAccounts.summary')}
        onPress={() => navigation.navigate('BankAccounts')}
      />
      <LinkRow
        icon={Speaker}
        title={t('soundbox.title')}
        subtitle={t('soundbox.summary')}
        onPress={() => navigation.navigate('Soundbox')}
      />
    </Section>
  );
}
