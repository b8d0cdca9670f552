import { MAX_MOVEMENTS, type CashMovement } from '@qris/core/api/shifts';
import { expectedCash } from '@qris/core/rules/drawer';
import { formatPhone } from '@qris/core/rules/phone';
import { formatRupiah } from '@qris/core/rules/rupiah';
import { useNavigation } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LastUpdated } from '../../api/LastUpdated';
import { UnloadedScreen } from '../../api/UnloadedScreen';
import { useMerchant } from '../../api/useMerchant';
import { useTimeText } from '../../api/useTimeText';
import { useDevice } from '../../device/DeviceContext';
import { useLanguage } from '../../i18n/useLanguage';
import type { StackParams } from '../../navigation/routes';
import { useSession } from '../../session/useSession';
import { Amount } from '../../ui/Amount';
import { Badge } from '../../ui/Badge';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Fact } from '../../ui/Fact';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { Tile, Tiles } from '../../ui/Tiles';
import { SyncBadge } from '../saleQueue/SyncBadge';
import { cashierText, outcomeOf, shiftFacts } from './shiftText';
import type { ShiftView } from './shiftView';
import { useShift } from './useShift';

export function ShiftScreen({ route, navigation }: NativeStackScreenProps<StackParams, 'Shift'>): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { shift, query } = useShift(route.params.id);
  if (shift === undefined) return <UnloadedScreen query={query} />;

  const closeButton = (
    <Button label={t('shifts.close')} onPress={() => navigation.navigate('CloseShift', route.params)} />
  );
  return (
    <Screen footer={shift.closing ? <ShareSummary shift={shift} /> : closeButton}>
      <LastUpdated query={query} />
      {shift.syncStatus === 'refused' && <Banner tone="failed" message={t('shifts.refused')} />}
      <View>
        <View style={styles.whose}>
          <Text color="muted">{cashierText(t, shift)}</Text>
          <Badge {...outcomeOf(t, shift)} />
          <SyncBadge status={shift.syncStatus} />
        </View>
        <Amount size="hero" value={shift.closing?.counted ?? expectedCash(shift)} />
      </View>
      {shift.closing === null && <MoveCash shift={shift} />}
      <View>
        {shiftFacts(t, language, shift).map((fact) => (
          <Fact key={fact.label} {...fact} />
        ))}
        {shift.countedHere !== undefined && shift.countedHere !== shift.closing?.counted && (
          <Fact label={t('shifts.countedHere')} value={formatRupiah(shift.countedHere)} />
        )}
      </View>
      {shift.movements.length > 0 && <Movements movements={shift.movements} />}
    </Screen>
  );
}

function MoveCash({ shift }: { shift: ShiftView }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (shift.movements.length >= MAX_MOVEMENTS)
    return <Banner tone="neutral" message={t('shifts.full', { most: MAX_MOVEMENTS })} />;

  const move = (direction: CashMovement['direction']): void =>
    navigation.navigate('CashMovement', { shift, direction });
  return (
    <Tiles>
      <Tile icon={CirclePlus} label={t('shifts.move.in')} onPress={() => move('in')} />
      <Tile icon={CircleMinus} label={t('shifts.move.out')} onPress={() => move('out')} />
    </Tiles>
  );
}

function Movements({ movements }: { movements: CashMovement[] }): ReactElement {
  const { t } = useTranslation();
  const timeText = useTimeText();
  return (
    <Section title={t('shifts.movements')}>
      {movements.map(({ id, note, direction, amount, createdAt }) => (
        <ListRow
          key={id}
          title={note}
          subtitle={timeText(createdAt)}
          trailing={<Amount size="row" value={direction === 'in' ? amount : -amount} />}
        />
      ))}
    </Section>
  );
}

function ShareSummary({ shift }: { shift: ShiftView }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { shareText } = useDevice();
  const { uid, phone } = useSession();
  const isUnnamed = shift.cashierName === undefined && shift.cashierUid === uid;
  const cashier = isUnnamed ? formatPhone(phone) : cashierText(t, shift);
  const heading = [t('shifts.summary'), useMerchant().data?.businessName, cashier].filter(Boolean).join(' · ');
  const lines = shiftFacts(t, language, shift).map(({ label, value }) => `${label}: ${value}`);
  if (shift.syncStatus === 'waiting') lines.push('', t('shifts.provisional'));
  return (
    <Button icon={Share2} label={t('shifts.share')} onPress={() => shareText([heading, '', ...lines].join('\n'))} />
  );
}

const styles = StyleSheet.create({
  whose: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
});
