import { codeSchema, verifyCodeRoute } from '@qris/core/api/auth';
import { formatPhone } from '@qris/core/rules/phone';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { FormikProvider, useFormik } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { StackParams } from '../../navigation/routes';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { FormField } from '../../ui/FormField';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { maxScales, space, typeScale } from '../../ui/theme';
import { validateWith } from '../../ui/validateWith';
import { ResendCode } from './ResendCode';
import { SignInProblem } from './SignInProblem';
import { useCodeEntry } from './useCodeEntry';

const formSchema = verifyCodeRoute.schema.body.pick({ code: true });

export function CodeScreen({ route, navigation }: NativeStackScreenProps<StackParams, 'SignInCode'>): ReactElement {
  const { t } = useTranslation();
  const { phone, resendAt } = route.params;
  const entry = useCodeEntry(phone, resendAt);
  const form = useFormik({
    initialValues: { code: '' },
    validate: validateWith(formSchema),
    onSubmit: ({ code }) => entry.verify(code),
  });

  function typeCode(code: string): void {
    void form.setFieldValue('code', code);
    if (codeSchema.safeParse(code).success) {
      entry.verify(code);
    }
  }

  function resend(): void {
    form.resetForm();
    entry.resend();
  }

  return (
    <FormikProvider value={form}>
      <Screen
        footer={
          <Button
            label={t('signIn.submit')}
            onPress={form.submitForm}
            busy={entry.isVerifying}
            disabled={entry.isLocked}
          />
        }
      >
        <View>
          <Text color="muted">{t('signIn.sentTo')}</Text>
          <View style={styles.number}>
            <Text variant="title">{formatPhone(phone)}</Text>
            <Button variant="plain" label={t('signIn.changeNumber')} onPress={navigation.goBack} />
          </View>
        </View>
        {entry.error && <SignInProblem error={entry.error} />}
        {entry.wasResent && <Banner tone="neutral" message={t('signIn.resent')} />}
        <FormField
          name="code"
          label={t('signIn.code')}
          hint={t('signIn.codeHint')}
          error={form.values.code === entry.wrongCode ? t('refusals.invalid_code') : undefined}
          onChangeText={typeCode}
          editable={!entry.isLocked}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          maxFontSizeMultiplier={maxScales.amount}
          style={styles.code}
        />
        {!entry.isLocked && <ResendCode resendAt={entry.resendAt} onPress={resend} busy={entry.isResending} />}
      </Screen>
    </FormikProvider>
  );
}

const styles = StyleSheet.create({
  number: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginRight: -space.md,
  },
  code: {
    fontFamily: typeScale.amount.fontFamily,
    fontSize: typeScale.amount.fontSize,
    letterSpacing: space.sm,
    textAlign: 'center',
  },
});
