import {
  addBankAccountRoute,
  bankDetailsSchema,
  checkAccountNameRoute,
  listBankAccountsRoute,
  type BankDetails,
  type NameCheck,
} from '@qris/core/api/bankAccounts';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/ApiContext';
import { useCreateOnce } from '../../api/useCreateOnce';
import { useForm, type Form } from '../../api/useForm';
import { useRefetch } from '../../api/useRefetch';
import { useDevice } from '../../device/DeviceContext';

type NewBankAccount = Pick<Form<BankDetails>, 'form' | 'failure'> & {
  /** The bank's answer for the number as it is now typed. */
  nameCheck: NameCheck | null;
  isAskingPin: boolean;
  closePin: () => void;
  add: (pin: string) => Promise<void>;
};

/** The bank's list and the number's form. */
const SCREENS_IN_FLOW = 2;

/** The first submission checks the name. The second confirms it, and leads to the PIN. */
export function useNewBankAccount(bankCode: string): NewBankAccount {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const api = useApi();
  const { toast } = useDevice();
  const createOnce = useCreateOnce();
  const refetchAccounts = useRefetch(listBankAccountsRoute);
  const [checked, setChecked] = useState<NameCheck & BankDetails>();
  const [isAskingPin, setIsAskingPin] = useState(false);
  const { form, failure } = useForm(bankDetailsSchema, { bankCode, accountNumber: '' }, submit);
  const nameCheck = checked?.accountNumber === form.values.accountNumber ? checked : null;

  async function submit(details: BankDetails): Promise<void> {
    if (nameCheck) return setIsAskingPin(true);
    setChecked({ ...details, ...(await api.call(checkAccountNameRoute, { body: details })) });
  }

  async function add(pin: string): Promise<void> {
    const details = form.values;
    // Lets the screen close without asking about unsaved changes.
    form.resetForm({ values: details });
    const { verified } = await createOnce(details, (id) =>
      api.call(addBankAccountRoute, { body: { id, pin, ...details } }),
    );
    void refetchAccounts();
    setIsAskingPin(false);
    toast(t(verified ? 'bankAccounts.added' : 'bankAccounts.sentForReview'));
    if (navigation.isFocused()) navigation.dispatch(StackActions.pop(SCREENS_IN_FLOW));
  }

  return { form, failure, nameCheck, isAskingPin, closePin: () => setIsAskingPin(false), add };
}
