import { formatPhone } from '@qris/core/rules/phone';
import { FormikProvider } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../session/useSession';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { DiscardGuard } from '../../ui/DiscardGuard';
import { FormField } from '../../ui/FormField';
import { Screen } from '../../ui/Screen';
import { ResendCode } from '../signIn/ResendCode';
import { usePinReset } from './usePinReset';
import { usePinText } from './usePinText';

export function ResetPinForm({ pin }: { pin: string }): ReactElement {
  const { t } = useTranslation();
  const { failureText } = usePinText();
  const { phone } = useSession();
  const { form, sendCode, resendAt, error } = usePinReset(phone, pin);
  const hasCode = resendAt !== undefined;

  const footer = (
    <>
      {error && <Banner tone="failed" message={failureText(error)} />}
      {hasCode && <Button label={t('pin.reset')} onPress={form.submitForm} />}
      {!hasCode && <Button label={t('signIn.sendCode')} onPress={sendCode} />}
    </>
  );

  return (
    <FormikProvider value={form}>
      <Screen footer={footer}>
        <Banner tone="neutral" message={t('pin.resetWarning')} />
        <FormField
          name="idNumber"
          label={t('pin.idNumber')}
          hint={t('pin.idNumberHint')}
          inputMode="numeric"
          autoComplete="off"
        />
        {hasCode && (
          <>
            <FormField
              name="code"
              label={t('signIn.code')}
              hint={`${t('signIn.sentTo')}\n${formatPhone(phone)}`}
              inputMode="numeric"
              autoComplete="one-time-code"
            />
            <ResendCode resendAt={resendAt} onPress={sendCode} />
          </>
        )}
      </Screen>
      <DiscardGuard hasChanges={form.dirty && !form.isSubmitting} />
    </FormikProvider>
  );
}
