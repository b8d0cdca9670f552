import type { NameCheck } from '@qris/core/api/bankAccounts';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { StackParams } from '../../navigation/routes';
import { Banner } from '../../ui/Banner';
import { FormField } from '../../ui/FormField';
import { FormScreen } from '../../ui/FormScreen';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { PinPrompt } from '../pin/PinPrompt';
import { useNewBankAccount } from './useNewBankAccount';

export function AccountNumberScreen({ route }: NativeStackScreenProps<StackParams, 'AccountNumber'>): ReactElement {
  const { t } = useTranslation();
  const { form, failure, nameCheck, isAskingPin, closePin, add } = useNewBankAccount(route.params.bankCode);

  return (
    <FormScreen
      form={form}
      submitLabel={t(nameCheck ? 'bankAccounts.confirm' : 'bankAccounts.checkName')}
      failure={failure}
    >
      <FormField
        name="accountNumber"
        label={t('bankAccounts.number')}
        hint={t('bankAccounts.numberHint')}
        inputMode="numeric"
        autoComplete="off"
        autoFocus
      />
      {nameCheck && <Holder {...nameCheck} />}
      {nameCheck && isAskingPin && (
        <PinPrompt
          message={t('bankAccounts.pinToAdd', { name: nameCheck.accountName })}
          onPin={add}
          onClose={closePin}
        />
      )}
    </FormScreen>
  );
}

function Holder({ accountName, matches }: NameCheck): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <View accessible aria-live="polite" style={styles.holder}>
        <Text color="muted" centered>
          {t('bankAccounts.heldBy')}
        </Text>
        <Text variant="title" centered>
          {accountName}
        </Text>
        <Text centered>{t('bankAccounts.isItYours')}</Text>
      </View>
      {!matches && <Banner tone="waiting" message={t('bankAccounts.otherName')} />}
    </>
  );
}

const styles = StyleSheet.create({
  holder: { gap: space.sm, paddingVertical: space.xl },
});
