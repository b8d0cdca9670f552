import { createBottomTabNavigator, type BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import House from 'lucide-react-native/icons/house';
import QrCode from 'lucide-react-native/icons/qr-code';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useMerchant } from '../api/useMerchant';
import { HomeScreen } from '../features/home/HomeScreen';
import { PosScreen } from '../features/pos/PosScreen';
import { StaticQrScreen } from '../features/qr/StaticQrScreen';
import { TransactionsScreen } from '../features/transactions/TransactionsScreen';
import { guardScreen } from '../monitoring/CrashBoundary';
import { Icon } from '../ui/Icon';
import { typeScale, useColors } from '../ui/theme';
import type { TabParams } from './routes';

const TAB_BAR_HEIGHT = 58;

const Tabs = createBottomTabNavigator<TabParams>();

export function ShopTabs(): ReactElement {
  const status = useMerchant().data?.status;
  return <TabNavigator showsQr={status === undefined || status === 'active'} />;
}

// Each payment changes the shop's balance, which is no reason to redraw the tabs.
const TabNavigator = memo(function TabNavigator({ showsQr }: { showsQr: boolean }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();

  return (
    <Tabs.Navigator
      screenLayout={guardScreen}
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.muted,
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: { ...typeScale.caption, fontFamily: 'System', fontSize: 12 },
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, elevation: 0 },
      }}
    >
      <Tabs.Screen name="Home" component={HomeScreen} options={tab(t('home.tab'), House)} />
      {showsQr && <Tabs.Screen name="StaticQr" component={StaticQrScreen} options={tab(t('qr.tab'), QrCode)} />}
      <Tabs.Screen name="Pos" component={PosScreen} options={tab(t('pos.tab'), ShoppingBasket)} />
      <Tabs.Screen name="Transactions" component={TransactionsScreen} options={tab(t('history.title'), ReceiptText)} />
    </Tabs.Navigator>
  );
});

function tab(title: string, icon: LucideIcon): BottomTabNavigationOptions {
  return { title, tabBarIcon: ({ focused }) => <Icon icon={icon} color={focused ? 'brand' : 'muted'} /> };
}
