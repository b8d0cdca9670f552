import type { NavigatorScreenParams } from '@react-navigation/native';

export type TabParams = {
  Home: undefined;
  StaticQr: undefined;
};

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  DynamicQr: { amount: number; note: string } | undefined;
  QrOrder: { orderId: string };
  Receipt: { transactionId: string };
};
