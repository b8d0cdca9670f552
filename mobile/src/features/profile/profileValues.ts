import type { Merchant } from '@qris/core/api/merchant';

/** What the profile's fields hold. Onboarding's form has them too. */
export type ProfileValues = {
  businessName: string;
  category: string;
  city: string;
  postalCode: string;
  taxId: string;
  removeTaxId: boolean;
};

/** Empty when there is no merchant yet. */
export function profileValuesOf(merchant?: Merchant): ProfileValues {
  return {
    businessName: merchant?.businessName ?? '',
    category: merchant?.category ?? '',
    city: merchant?.city ?? '',
    postalCode: merchant?.postalCode ?? '',
    taxId: '',
    removeTaxId: false,
  };
}

/** The server takes null to remove the stored number, and empty text to keep it. */
export function taxIdToSend({ taxId, removeTaxId }: ProfileValues): string | null {
  return removeTaxId && taxId.trim() === '' ? null : taxId;
}
