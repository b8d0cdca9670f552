import type { Merchant } from '@qris/core/api/merchant';
import type { FieldRefusal } from '../../api/useForm';
import { profileValuesOf, type ProfileValues } from '../profile/profileValues';

export type ApplicationValues = ProfileValues & { ownerName: string; idNumber: string; partnerProgram: string };

export const applicationRefusals: FieldRefusal[] = [{ code: 'unknown_partner_program', field: 'partnerProgram' }];

/** Empty for a first application. */
export function applicationValuesOf(merchant?: Merchant): ApplicationValues {
  return {
    ...profileValuesOf(merchant),
    ownerName: merchant?.ownerName ?? '',
    idNumber: '',
    partnerProgram: merchant?.partnerProgram ?? '',
  };
}
