import type { Invoice } from '@qris/core/api/invoices';
import type { Product } from '@qris/core/api/products';
import type { CashMovement, ShiftRecord } from '@qris/core/api/shifts';
import type { TopupProduct } from '@qris/core/api/topups';
import type { Transaction } from '@qris/core/api/transactions';
import type { NavigatorScreenParams } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { FilterChoice } from '../features/filters/useFilter';
import type { Payee } from '../features/qr/payeeOf';
import type { Cart } from '../store/cartsSlice';

export type TabParams = {
  Home: undefined;
  StaticQr: undefined;
  Pos: undefined;
  Transactions: undefined;
};

export type StackParams = {
  SignIn: undefined;
  SignInCode: { phone: string; resendAt: string };
  Onboarding: undefined;
  Correction: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  DynamicQr: { amount: number; note: string } | undefined;
  StickerCheck: { payload: string; payee: Payee };
  QrOrder: { orderId: string };
  Receipt: { transactionId: string; closesSale?: boolean };
  Charge: { cart: Cart };
  Cash: { cart: Cart };
  StickerPayment: { cart: Cart };
  PaymentCheck: undefined;
  SaleQr: { orderId: string };
  Products: undefined;
  Product: { product: Product } | undefined;
  UnsyncedSales: undefined;
  InvoiceForm: { draft?: Invoice; copyOf?: Invoice } | undefined;
  Invoices: undefined;
  Invoice: { invoiceId: string };
  ExtendInvoice: { invoice: Invoice };
  BankAccounts: undefined;
  AddBankAccount: undefined;
  AccountNumber: { bankCode: string };
  Withdraw: undefined;
  Withdrawals: undefined;
  Withdrawal: { id: string; isRecovered?: boolean };
  TopupStatus: { id: string };
  TopupHistory: undefined;
  Topups: undefined;
  ConfirmTopup: { product: TopupProduct; customerNumber: string };
  Soundbox: undefined;
  LinkSoundbox: undefined;
  Transaction: { transaction: Transaction };
  NewRefund: { transaction: Transaction };
  Refund: { id: string };
  Statement: undefined;
  Reports: FilterChoice | undefined;
  Shifts: undefined;
  OpenShift: undefined;
  Shift: { id: string };
  CloseShift: { id: string };
  CashMovement: { shift: ShiftRecord; direction: CashMovement['direction'] };
  Settings: undefined;
  Profile: undefined;
  Staff: undefined;
  InviteCashier: undefined;
  SetPin: undefined;
  ChangePin: undefined;
  ResetPin: undefined;
};

export const Stack = createNativeStackNavigator<StackParams>();

type StackNavigator = typeof Stack;

declare module '@react-navigation/core' {
  // Gives `useNavigation()` the names and parameters above.
  interface RootNavigator extends StackNavigator {}
}
