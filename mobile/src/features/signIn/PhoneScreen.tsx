import { requestCodeRoute } from '@qris/core/api/auth';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { FormikProvider, useFormik } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useApi } from '../../api/ApiContext';
import { NoteStatusBar } from '../../navigation/NoteStatusBar';
import { useAppSelector } from '../../store/store';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { FormField } from '../../ui/FormField';
import { NoteBand } from '../../ui/NoteBand';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { validateWith } from '../../ui/validateWith';
import { requestCode } from './requestCode';
import { SignInProblem } from './SignInProblem';

const formSchema = requestCodeRoute.schema.body;

export function PhoneScreen(): ReactElement {
  const { t } = useTranslation();
  const api = useApi();
  const navigation = useNavigation();
  const hasExpired = useAppSelector((state) => state.session.lastEnd === 'expired');

  const sendCode = useMutation({
    mutationFn: (phone: string) => requestCode(api, phone),
    onSuccess: ({ resendAt }, phone) => navigation.navigate('SignInCode', { phone, resendAt }),
  });
  const form = useFormik({
    initialValues: { phone: '' },
    validate: validateWith(formSchema),
    onSubmit: (values) => sendCode.mutate(formSchema.parse(values).phone),
  });

  return (
    <FormikProvider value={form}>
      <Screen
        head={<Welcome />}
        footer={<Button label={t('signIn.sendCode')} onPress={form.submitForm} busy={sendCode.isPending} />}
      >
        <Text variant="title" role="heading">
          {t('signIn.title')}
        </Text>
        {hasExpired && sendCode.isIdle && <Banner tone="neutral" message={t('refusals.signed_out')} />}
        {sendCode.error && <SignInProblem error={sendCode.error} />}
        <FormField
          name="phone"
          label={t('signIn.phone')}
          hint={t('signIn.phoneHint')}
          placeholder="08xx xxxx xxxx"
          inputMode="tel"
          autoComplete="tel"
          onSubmitEditing={form.submitForm}
        />
      </Screen>
      <NoteStatusBar />
    </FormikProvider>
  );
}

function Welcome(): ReactElement {
  const { t } = useTranslation();
  return (
    <NoteBand>
      <Text variant="amount" color="onNote" style={styles.appName}>
        {t('common.appName')}
      </Text>
      <Text color="onNote">{t('signIn.tagline')}</Text>
    </NoteBand>
  );
}

const styles = StyleSheet.create({
  appName: { marginTop: space.xl },
});
