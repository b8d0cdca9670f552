import { QueryClientProvider } from '@tanstack/react-query';
import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { I18nextProvider, useTranslation } from 'react-i18next';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { ApiContext } from './api/ApiContext';
import type { Device } from './device/Device';
import { DeviceContext } from './device/DeviceContext';
import { createI18n, languageOf } from './i18n/createI18n';
import { CrashBoundary } from './monitoring/CrashBoundary';
import { RootNavigator } from './navigation/RootNavigator';
import { startApp, type AppServices } from './startApp';
import { ErrorState } from './ui/ErrorState';
import { Screen } from './ui/Screen';

export function App({ device }: { device: Device }): ReactElement {
  const [i18n] = useState(() => createI18n(languageOf(device.locale)));
  const [services, setServices] = useState<AppServices>();
  const [hasFailed, setHasFailed] = useState(false);
  const start = useCallback(async () => {
    try {
      setServices(await startApp(device, i18n));
    } catch (error) {
      device.monitor.reportCrash(error);
      setHasFailed(true);
    }
  }, [device, i18n]);
  useEffect(() => void start(), [start]);

  return (
    <DeviceContext value={device}>
      <I18nextProvider i18n={i18n}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          {services && <StartedApp services={services} />}
          {!services && hasFailed && <StorageFailure onRetry={start} />}
        </SafeAreaProvider>
      </I18nextProvider>
    </DeviceContext>
  );
}

function StartedApp({ services }: { services: AppServices }): ReactElement {
  const { queryClient } = services.replyCache;
  return (
    <StoreProvider store={services.store}>
      <ApiContext value={services}>
        <QueryClientProvider client={queryClient}>
          <CrashBoundary>
            <RootNavigator />
          </CrashBoundary>
        </QueryClientProvider>
      </ApiContext>
    </StoreProvider>
  );
}

function StorageFailure({ onRetry }: { onRetry: () => Promise<void> }): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen edges={['top', 'bottom']}>
      <ErrorState message={t('offline.storageFailed')} onRetry={onRetry} />
    </Screen>
  );
}
