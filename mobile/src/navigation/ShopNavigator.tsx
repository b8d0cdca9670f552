import { bankName } from '@qris/core/rules/banks';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useShopStream } from '../features/alerts/useShopStream';
import { AccountNumberScreen } from '../features/bankAccounts/AccountNumberScreen';
import { BankAccountsScreen } from '../features/bankAccounts/BankAccountsScreen';
import { ChooseBankScreen } from '../features/bankAccounts/ChooseBankScreen';
import { ConfirmTopupScreen } from '../features/buyTopup/ConfirmTopupScreen';
import { TopupsScreen } from '../features/buyTopup/TopupsScreen';
import { InvoiceFormScreen } from '../features/invoiceForm/InvoiceFormScreen';
import { ExtendInvoiceScreen } from '../features/invoices/ExtendInvoiceScreen';
import { InvoiceScreen } from '../features/invoices/InvoiceScreen';
import { InvoicesScreen } from '../features/invoices/InvoicesScreen';
import { CorrectionScreen } from '../features/onboarding/CorrectionScreen';
import { PaymentCheckScreen } from '../features/paymentCheck/PaymentCheckScreen';
import { ChangePinScreen } from '../features/pin/ChangePinScreen';
import { ResetPinScreen } from '../features/pin/ResetPinScreen';
import { SetPinScreen } from '../features/pin/SetPinScreen';
import { CashScreen } from '../features/pos/CashScreen';
import { ChargeScreen } from '../features/pos/ChargeScreen';
import { SaleQrScreen } from '../features/pos/SaleQrScreen';
import { StickerPaymentScreen } from '../features/pos/StickerPaymentScreen';
import { ProductScreen } from '../features/products/ProductScreen';
import { ProductsScreen } from '../features/products/ProductsScreen';
import { useProductSync } from '../features/products/useProducts';
import { ProfileScreen } from '../features/profile/ProfileScreen';
import { DynamicQrScreen } from '../features/qr/DynamicQrScreen';
import { QrOrderScreen } from '../features/qr/QrOrderScreen';
import { ReceiptScreen } from '../features/receipt/ReceiptScreen';
import { NewRefundScreen } from '../features/refunds/NewRefundScreen';
import { refundMethodOf } from '../features/refunds/refundMethodOf';
import { RefundScreen } from '../features/refunds/RefundScreen';
import { ReportsScreen } from '../features/reports/ReportsScreen';
import { UnsyncedSalesScreen } from '../features/saleQueue/UnsyncedSalesScreen';
import { useSaleSync } from '../features/saleQueue/useSaleSync';
import { SettingsScreen } from '../features/settings/SettingsScreen';
import { CashMovementScreen } from '../features/shifts/CashMovementScreen';
import { CloseShiftScreen } from '../features/shifts/CloseShiftScreen';
import { OpenShiftScreen } from '../features/shifts/OpenShiftScreen';
import { ShiftScreen } from '../features/shifts/ShiftScreen';
import { ShiftsScreen } from '../features/shifts/ShiftsScreen';
import { LinkSoundboxScreen } from '../features/soundbox/LinkSoundboxScreen';
import { SoundboxScreen } from '../features/soundbox/SoundboxScreen';
import { InviteCashierScreen } from '../features/staff/InviteCashierScreen';
import { StaffScreen } from '../features/staff/StaffScreen';
import { StatementScreen } from '../features/statement/StatementScreen';
import { StickerCheckScreen } from '../features/stickerCheck/StickerCheckScreen';
import { TopupHistoryScreen } from '../features/topupStatus/TopupHistoryScreen';
import { TopupStatusScreen } from '../features/topupStatus/TopupStatusScreen';
import { TransactionScreen } from '../features/transactions/TransactionScreen';
import { WithdrawalScreen } from '../features/withdraw/WithdrawalScreen';
import { WithdrawalsScreen } from '../features/withdraw/WithdrawalsScreen';
import { WithdrawScreen } from '../features/withdraw/WithdrawScreen';
import { guardScreen } from '../monitoring/CrashBoundary';
import { useMember } from '../session/useMember';
import { HistoryButton } from './HistoryButton';
import { stackOptions } from './navigationLook';
import { Stack } from './routes';
import { ShopTabs } from './ShopTabs';

export function ShopNavigator(): ReactElement {
  const { t } = useTranslation();
  const { role } = useMember();
  useShopStream();
  useProductSync();
  useSaleSync();

  return (
    <Stack.Navigator screenLayout={guardScreen} screenOptions={stackOptions}>
      <Stack.Screen name="Tabs" component={ShopTabs} options={{ title: t('home.tab'), headerShown: false }} />
      <Stack.Screen name="DynamicQr" component={DynamicQrScreen} options={{ title: t('qr.dynamicTitle') }} />
      <Stack.Screen name="QrOrder" component={QrOrderScreen} options={{ title: t('qr.orderTitle') }} />
      <Stack.Screen name="Charge" component={ChargeScreen} options={{ title: t('pos.chargeTitle') }} />
      <Stack.Screen name="Cash" component={CashScreen} options={{ title: t('pos.cash') }} />
      <Stack.Screen name="SaleQr" component={SaleQrScreen} options={{ title: t('pos.qris') }} />
      <Stack.Screen name="Transaction" component={TransactionScreen} options={{ title: t('history.detail') }} />
      <Stack.Screen name="StickerCheck" component={StickerCheckScreen} options={{ title: t('stickerCheck.title') }} />
      <Stack.Screen
        name="StickerPayment"
        component={StickerPaymentScreen}
        options={{ title: t('pos.sticker.title') }}
      />
      <Stack.Screen name="PaymentCheck" component={PaymentCheckScreen} options={{ title: t('paymentCheck.title') }} />
      <Stack.Screen name="Receipt" component={ReceiptScreen} options={{ title: t('receipt.title') }} />
      <Stack.Screen name="UnsyncedSales" component={UnsyncedSalesScreen} options={{ title: t('saleQueue.title') }} />
      <Stack.Screen name="Shifts" component={ShiftsScreen} options={{ title: t('shifts.title') }} />
      <Stack.Screen name="OpenShift" component={OpenShiftScreen} options={{ title: t('shifts.open') }} />
      <Stack.Screen name="Shift" component={ShiftScreen} options={{ title: t('shifts.one') }} />
      <Stack.Screen name="CloseShift" component={CloseShiftScreen} options={{ title: t('shifts.close') }} />
      <Stack.Screen
        name="CashMovement"
        component={CashMovementScreen}
        options={({ route }) => ({ title: t(`shifts.move.${route.params.direction}`) })}
      />
      <Stack.Screen name="Settings" component={SettingsScreen} options={{ title: t('settings.title') }} />
      {role === 'owner' && (
        <Stack.Group>
          <Stack.Screen name="Correction" component={CorrectionScreen} options={{ title: t('onboarding.correct') }} />
          <Stack.Screen name="Profile" component={ProfileScreen} options={{ title: t('profile.title') }} />
          <Stack.Screen name="Products" component={ProductsScreen} options={{ title: t('products.title') }} />
          <Stack.Screen
            name="Product"
            component={ProductScreen}
            options={({ route }) => ({ title: t(route.params ? 'products.edit' : 'products.add') })}
          />
          <Stack.Screen name="Invoices" component={InvoicesScreen} options={{ title: t('invoices.title') }} />
          <Stack.Screen name="Invoice" component={InvoiceScreen} options={{ title: t('invoices.one') }} />
          <Stack.Screen
            name="ExtendInvoice"
            component={ExtendInvoiceScreen}
            options={{ title: t('invoices.extend') }}
          />
          <Stack.Screen
            name="InvoiceForm"
            component={InvoiceFormScreen}
            options={({ route }) => ({
              title: t(route.params?.draft ? 'invoiceForm.editTitle' : 'invoiceForm.newTitle'),
            })}
          />
          <Stack.Screen
            name="BankAccounts"
            component={BankAccountsScreen}
            options={{ title: t('bankAccounts.title') }}
          />
          <Stack.Screen
            name="AddBankAccount"
            component={ChooseBankScreen}
            options={{ title: t('bankAccounts.chooseBank') }}
          />
          <Stack.Screen
            name="AccountNumber"
            component={AccountNumberScreen}
            options={({ route }) => ({ title: bankName(route.params.bankCode) })}
          />
          <Stack.Screen
            name="Topups"
            component={TopupsScreen}
            options={{ title: t('buyTopup.title'), headerRight: () => <HistoryButton screen="TopupHistory" /> }}
          />
          <Stack.Screen
            name="ConfirmTopup"
            component={ConfirmTopupScreen}
            options={{ title: t('buyTopup.confirmTitle') }}
          />
          <Stack.Screen name="Soundbox" component={SoundboxScreen} options={{ title: t('soundbox.title') }} />
          <Stack.Screen name="LinkSoundbox" component={LinkSoundboxScreen} options={{ title: t('soundbox.link') }} />
          <Stack.Screen name="Statement" component={StatementScreen} options={{ title: t('history.statement') }} />
          <Stack.Screen
            name="NewRefund"
            component={NewRefundScreen}
            options={({ route }) => ({ title: t(`refunds.${refundMethodOf(route.params.transaction)}.start`) })}
          />
          <Stack.Screen name="Refund" component={RefundScreen} options={{ title: t('transactions.type.refund') }} />
          <Stack.Screen name="Staff" component={StaffScreen} options={{ title: t('staff.title') }} />
          <Stack.Screen name="InviteCashier" component={InviteCashierScreen} options={{ title: t('staff.invite') }} />
          <Stack.Screen name="SetPin" component={SetPinScreen} options={{ title: t('pin.set') }} />
          <Stack.Screen name="ChangePin" component={ChangePinScreen} options={{ title: t('pin.change') }} />
          <Stack.Screen name="ResetPin" component={ResetPinScreen} options={{ title: t('pin.reset') }} />
          <Stack.Screen
            name="Withdraw"
            component={WithdrawScreen}
            options={{ title: t('withdraw.title'), headerRight: () => <HistoryButton screen="Withdrawals" /> }}
          />
          <Stack.Screen name="Withdrawals" component={WithdrawalsScreen} options={{ title: t('withdraw.history') }} />
          <Stack.Screen name="Withdrawal" component={WithdrawalScreen} options={{ title: t('withdraw.one') }} />
          <Stack.Screen name="TopupStatus" component={TopupStatusScreen} options={{ title: t('topupStatus.title') }} />
          <Stack.Screen
            name="TopupHistory"
            component={TopupHistoryScreen}
            options={{ title: t('topupStatus.history') }}
          />
          <Stack.Screen name="Reports" component={ReportsScreen} options={{ title: t('reports.title') }} />
        </Stack.Group>
      )}
    </Stack.Navigator>
  );
}
