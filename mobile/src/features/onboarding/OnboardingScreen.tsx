import { applicationSchema } from '@qris/core/api/onboarding';
import { formatPhone } from '@qris/core/rules/phone';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useLayoutEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useForm } from '../../api/useForm';
import type { StackParams } from '../../navigation/routes';
import { useSession } from '../../session/useSession';
import { Banner } from '../../ui/Banner';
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

/** For a number with no shop. An invitation comes first, but never takes the place of a form that is being filled in. */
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
  const [openedOfferId, setOpenedOfferId] = useState<string | null>(null);
  const showsOffer = offer !== undefined && (!form.dirty || offer.id === openedOfferId);
  const title = showsOffer ? t('onboarding.invitation') : t('onboarding.title');

  useLayoutEffect(() => navigation.setOptions({ title }), [navigation, title]);

  if (isLoading) return <LoadingState />;
  if (showsOffer)
    return <JoinShop key={offer.id} offer={offer} onAccept={() => accept(offer)} onDecline={() => decline(offer)} />;

  return (
    <FormScreen form={form} failure={failure} submitLabel={t('onboarding.submit')}>
      {offer ? (
        <Banner
          tone="neutral"
          message={t('onboarding.invitedTo', { shop: offer.businessName })}
          action={{ label: t('onboarding.viewInvitation'), onPress: () => setOpenedOfferId(offer.id) }}
        />
      ) : (
        <Text color="muted">{t('onboarding.cashierHint', { phone: formatPhone(phone) })}</Text>
      )}
      <ApplicationFields />
      <CheckField name="consent" label={t('onboarding.consent')} />
      <SignOutButton />
    </FormScreen>
  );
}
