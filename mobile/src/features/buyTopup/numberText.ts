import { takesPhoneNumber, type TopupCategory } from '@qris/core/rules/customerNumber';

/** In fours, to be read back to the customer. */
export function numberText(category: TopupCategory, customerNumber: string): string {
  return customerNumber.replace(/\d{4}(?=\d\d)/g, takesPhoneNumber(category) ? '$&-' : '$& ');
}
