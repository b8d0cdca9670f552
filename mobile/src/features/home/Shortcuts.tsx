import { useNavigation } from '@react-navigation/native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Clock from 'lucide-react-native/icons/clock';
import FileText from 'lucide-react-native/icons/file-text';
import Landmark from 'lucide-react-native/icons/landmark';
import QrCode from 'lucide-react-native/icons/qr-code';
import SearchCheck from 'lucide-react-native/icons/search-check';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMember } from '../../session/useMember';
import { Tile, Tiles } from '../../ui/Tiles';

/** Home is drawn again for every payment, and these don't change with it. */
export const Shortcuts = memo(function Shortcuts({ isActive }: { isActive: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role } = useMember();
  return (
    <Tiles>
      {isActive && (
        <Tile
          icon={QrCode}
          label={t('home.showQr')}
          onPress={() => navigation.navigate('Tabs', { screen: 'StaticQr' })}
        />
      )}
      <Tile
        icon={ShoppingBasket}
        label={t('pos.open')}
        onPress={() => navigation.navigate('Tabs', { screen: 'Pos' })}
      />
      {isActive && role === 'owner' && (
        <Tile icon={FileText} label={t('invoices.title')} onPress={() => navigation.navigate('Invoices')} />
      )}
      {isActive && role === 'owner' && (
        <Tile icon={Smartphone} label={t('buyTopup.shortTitle')} onPress={() => navigation.navigate('Topups')} />
      )}
      {isActive && role === 'owner' && (
        <Tile icon={Landmark} label={t('withdraw.title')} onPress={() => navigation.navigate('Withdraw')} />
      )}
      {role === 'owner' && (
        <Tile icon={ChartColumn} label={t('reports.title')} onPress={() => navigation.navigate('Reports')} />
      )}
      <Tile icon={Clock} label={t('shifts.title')} onPress={() => navigation.navigate('Shifts')} />
      <Tile icon={SearchCheck} label={t('paymentCheck.title')} onPress={() => navigation.navigate('PaymentCheck')} />
    </Tiles>
  );
});
