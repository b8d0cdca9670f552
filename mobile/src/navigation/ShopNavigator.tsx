import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useShopStream } from '../features/alerts/useShopStream';
import { DynamicQrScreen } from '../features/qr/DynamicQrScreen';
import { QrOrderScreen } from '../features/qr/QrOrderScreen';
import { ReceiptScreen } from '../features/receipt/ReceiptScreen';
import { SettingsScreen } from '../features/settings/SettingsScreen';
import { stackOptions } from './navigationLook';
import { Stack } from './routes';
import { ShopTabs } from './ShopTabs';

export function ShopNavigator(): ReactElement {
  const { t } = useTranslation();
  useShopStream();

  return (
    <Stack.Navigator screenOptions={stackOptions}>
      <Stack.Screen name="Tabs" component={ShopTabs} options={{ title: t('home.tab'), headerShown: false }} />
      <Stack.Screen name="DynamicQr" component={DynamicQrScreen} options={{ title: t('qr.dynamicTitle') }} />
      <Stack.Screen name="QrOrder" component={QrOrderScreen} options={{ title: t('qr.orderTitle') }} />
      <Stack.Screen name="Receipt" component={ReceiptScreen} options={{ title: t('receipt.title') }} />
      <Stack.Screen name="Settings" component={SettingsScreen} options={{ title: t('settings.title') }} />
    </Stack.Navigator>
  );
}
