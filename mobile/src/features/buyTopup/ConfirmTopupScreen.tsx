import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useMutation } from '@tanstack/react-query';
import SearchX from 'lucide-react-native/icons/search-x';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/ApiContext';
import { isRefusal } from '../../api/errors';
import { errorText } from '../../api/errorText';
import type { StackParams } from '../../navigation/routes';
import { EmptyState } from '../../ui/EmptyState';
import { ErrorState } from '../../ui/ErrorState';
import { LoadingState } from '../../ui/LoadingState';
import { Screen } from '../../ui/Screen';
import { numberText } from './numberText';
import { PurchaseForm } from './PurchaseForm';
import { quoteFor } from './quote';

export function ConfirmTopupScreen({
  route,
  navigation,
}: NativeStackScreenProps<StackParams, 'ConfirmTopup'>): ReactElement {
  const { t } = useTranslation();
  const api = useApi();
  const { product, customerNumber } = route.params;
  // Not a query, which would ask the biller again at each refresh, and could change the price unannounced.
  const { mutate: lookUp, data: quote, error } = useMutation({ mutationFn: () => quoteFor(api, route.params) });
  useEffect(() => lookUp(), [lookUp]);

  if (quote !== undefined) return <PurchaseForm firstQuote={quote} />;
  if (isRefusal(error, 'provider_refused')) {
    const subject = `${product.name}\n${numberText(product.category, customerNumber)}`;
    const action = { label: t('signIn.changeNumber'), onPress: navigation.goBack };
    return (
      <Screen>
        <EmptyState icon={SearchX} title={error.message} message={subject} action={action} />
      </Screen>
    );
  }
  return <Screen>{error ? <ErrorState message={errorText(t, error)} onRetry={lookUp} /> : <LoadingState />}</Screen>;
}
