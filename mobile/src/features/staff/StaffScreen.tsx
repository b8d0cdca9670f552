import { getStaffRoute } from '@qris/core/api/staff';
import { useNavigation } from '@react-navigation/native';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LastUpdated } from '../../api/LastUpdated';
import { UnloadedScreen } from '../../api/UnloadedScreen';
import { useRouteQuery } from '../../api/useRouteQuery';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { CashierRow } from './CashierRow';
import { InvitationRow } from './InvitationRow';

export function StaffScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const staff = useRouteQuery(getStaffRoute);
  if (staff.data === undefined) return <UnloadedScreen query={staff} />;

  const { cashiers, invitations } = staff.data;
  return (
    <Screen
      footer={
        <Button icon={UserRoundPlus} label={t('staff.invite')} onPress={() => navigation.navigate('InviteCashier')} />
      }
    >
      <LastUpdated query={staff} />
      {cashiers.length + invitations.length === 0 && (
        <EmptyState icon={UsersRound} title={t('staff.emptyTitle')} message={t('staff.rights')} />
      )}
      {cashiers.length > 0 && (
        <Section title={t('staff.cashiers')}>
          {cashiers.map((cashier) => (
            <CashierRow key={cashier.uid} cashier={cashier} />
          ))}
        </Section>
      )}
      {invitations.length > 0 && (
        <Section title={t('staff.invitations')}>
          {invitations.map((invitation) => (
            <InvitationRow key={invitation.id} invitation={invitation} />
          ))}
        </Section>
      )}
    </Screen>
  );
}
