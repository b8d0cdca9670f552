import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useShopStream } from '../features/alerts/useShopStream';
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
      <Stack.Screen name="Settings" component={SettingsScreen} options={{ title: t('settings.title') }} />
    </Stack.Navigator>
  );
}
