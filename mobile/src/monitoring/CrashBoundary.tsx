import { NavigationContext } from '@react-navigation/native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useContext, type ReactElement, type ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../device/DeviceContext';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';

export function CrashBoundary({ children }: { children: ReactNode }): ReactElement {
  const { monitor } = useDevice();
  return (
    <ErrorBoundary FallbackComponent={Crashed} onError={(error) => monitor.reportCrash(error)}>
      {children}
    </ErrorBoundary>
  );
}

/** A navigator's `screenLayout`. A screen that crashes leaves the others, alerts and the sale queue running. */
export function guardScreen({ children }: { children: ReactNode }): ReactElement {
  return <CrashBoundary>{children}</CrashBoundary>;
}

function Crashed({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useContext(NavigationContext);
  const ways = (
    <>
      {navigation?.canGoBack() && <Button variant="secondary" label={t('crash.goBack')} onPress={navigation.goBack} />}
      <Button label={t('common.tryAgain')} onPress={resetErrorBoundary} />
    </>
  );
  return (
    <Screen footer={ways}>
      <EmptyState icon={TriangleAlert} title={t('crash.title')} message={t('crash.message')} />
    </Screen>
  );
}
