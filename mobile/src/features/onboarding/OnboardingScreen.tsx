import { applicationSchema } from '@qris/core/api/onboarding';
import { formatPhone } from '@qris/core/rules/phone';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useLayoutEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useForm } from '../../api/useForm';
import type { StackParams } from '../../navigation/routes';
import { useSession } from '../../session/useSession';
import { CheckField } from '../../ui/CheckField';
import { FormScreen } from '../../ui/FormScreen';
import { LoadingState } from '../../ui/LoadingState';
import { Text } from '../../ui/Text';
import { SignOutButton } from '../settings/SignOutButton';
import { ApplicationFields } from './ApplicationFields';
import { applicationRefusals, applicationValuesOf } from './applicationValues';
import { JoinShop } from './JoinShop';
import { useWayIntoShop } from './useWayIntoShop';

const formSchema = applicationSchema.omit({ id: true });

/** For a number with no shop. An invitation comes first, and what was typed is still there if it is declined. */
export function OnboardingScreen({ navigation }: NativeStackScreenProps<StackParams, 'Onboarding'>): ReactElement {
  const { t } = useTranslation();
  const { phone } = useSession();
  const { isLoading, offer, apply, accept, decline } = useWayIntoShop();
  const { form, failure } = useForm(
    formSchema,
    { ...applicationValuesOf(), consent: false },
    apply,
    applicationRefusals,
  );
  const title = offer ? t('onboarding.invitation') : t('onboarding.title');

  useLayoutEffect(() => navigation.setOptions({ title }), [navigation, title]);

  if (isLoading) return <LoadingState />;
  if (offer)
    return <JoinShop key={offer.id} offer={offer} onAccept={() => accept(offer)} onDecline={() => decline(offer)} />;

  return (
    <FormScreen form={form} failure={failure} submitLabel={t('onboarding.submit')}>
      <Text color="muted">{t('onboarding.cashierHint', { phone: formatPhone(phone) })}</Text>
      <ApplicationFields />
      <CheckField name="consent" label={t('onboarding.consent')} />
      <SignOutButton />
    </FormScreen>
  );
}
