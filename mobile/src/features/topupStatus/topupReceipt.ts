import type { Merchant } from '@qris/core/api/merchant';
import type { Topup } from '@qris/core/api/topups';
import { formatDayAndTime } from '@qris/core/rules/jakartaTime';
import type { Language } from '@qris/core/rules/language';
import type { TFunction } from 'i18next';
import { numberText } from '../buyTopup/numberText';
import { knownFacts, type Receipt } from '../receipt/receiptOf';
import { readToken } from './readToken';
import { topupTones } from './topupTones';

/** The customer's copy. It carries the selling price, and never the cost. */
export function topupReceipt(t: TFunction, language: Language, merchant: Merchant, topup: Topup): Receipt {
  const { serialOrToken, status } = topup;
  const token = topup.category === 'electricity' && serialOrToken !== null ? readToken(serialOrToken) : null;
  return {
    shopName: merchant.businessName,
    city: merchant.city,
    status: { tone: topupTones[status], label: t(`topupStatus.status.${status}`) },
    amount: topup.sellPrice,
    token: token?.digits,
    basket: undefined,
    facts: knownFacts([
      { label: t('topupStatus.product'), value: topup.productName },
      { label: t('topupStatus.number'), value: numberText(topup.category, topup.customerNumber) },
      { label: t('topupStatus.customer'), value: topup.customerName ?? token?.owner },
      { label: t('topupStatus.period'), value: topup.period },
      { label: t('topupStatus.tariff'), value: token?.tariff },
      { label: 'kWh', value: token?.kilowattHours },
      { label: t('topupStatus.meter'), value: token?.otherDetails },
      { label: t('topupStatus.serial'), value: token ? null : serialOrToken },
      { label: t('receipt.time'), value: formatDayAndTime(topup.createdAt, language) },
      { label: t('receipt.reference'), value: topup.reference },
    ]),
  };
}
