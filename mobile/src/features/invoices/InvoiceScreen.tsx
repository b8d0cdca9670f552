import { getInvoiceRoute, listInvoicePaymentsRoute } from '@qris/core/api/invoices';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PagedList } from '../../api/PagedList';
import { UnloadedScreen } from '../../api/UnloadedScreen';
import { useMerchant } from '../../api/useMerchant';
import { usePagedList } from '../../api/usePagedList';
import { useRouteQuery } from '../../api/useRouteQuery';
import type { StackParams } from '../../navigation/routes';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { ShopStatusBanner } from '../onboarding/ShopStatusBanner';
import { useOpenReceipt } from '../receipt/useOpenReceipt';
import { TransactionRow } from '../transactions/TransactionRow';
import { InvoiceActions } from './InvoiceActions';
import { InvoiceDetails } from './InvoiceDetails';
import { InvoiceHead } from './InvoiceHead';
import { MainAction } from './MainAction';

export function InvoiceScreen({ route }: NativeStackScreenProps<StackParams, 'Invoice'>): ReactElement {
  const { t } = useTranslation();
  const openReceipt = useOpenReceipt();
  const merchant = useMerchant().data;
  const isBarred = merchant !== undefined && merchant.status !== 'active';
  const params = { id: route.params.invoiceId };
  const invoice = useRouteQuery(getInvoiceRoute, { params });
  const payments = usePagedList(listInvoicePaymentsRoute, { params });
  if (invoice.data === undefined) return <UnloadedScreen query={invoice} />;

  const head = (
    <>
      <InvoiceHead invoice={invoice.data} />
      {isBarred ? <ShopStatusBanner merchant={merchant} /> : <InvoiceActions invoice={invoice.data} />}
      <InvoiceDetails invoice={invoice.data} lastPaidAt={payments.data?.[0]?.createdAt} />
    </>
  );
  const footer = !isBarred && <MainAction invoice={invoice.data} />;
  if (invoice.data.status === 'draft') return <Screen footer={footer}>{head}</Screen>;

  return (
    <Screen scrolls={false} footer={footer}>
      <PagedList
        list={payments}
        headQuery={invoice}
        head={
          <>
            {head}
            <Text variant="heading" role="heading">
              {t('invoices.payments')}
            </Text>
          </>
        }
        // A payment's note names this invoice, which needs no saying here.
        renderItem={(payment) => (
          <TransactionRow transaction={{ ...payment, note: null }} onPress={() => openReceipt(payment)} />
        )}
        whenEmpty={
          <Text color="muted" style={styles.noPayments}>
            {t('invoices.noPayments')}
          </Text>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  noPayments: { paddingHorizontal: space.margin, paddingTop: space.xs, paddingBottom: space.lg },
});
