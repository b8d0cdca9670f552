import { formatRupiah } from '@qris/core/rules/rupiah';
import { FormikProvider } from 'formik';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isRefusal, Refusal } from '../../api/errors';
import { useDevice } from '../../device/DeviceContext';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { FormField } from '../../ui/FormField';
import { Screen } from '../../ui/Screen';
import { PinPrompt } from '../pin/PinPrompt';
import { usePinText } from '../pin/usePinText';
import { numberText } from './numberText';
import type { Quote } from './quote';
import { Margin, Recipient } from './QuoteFacts';
import { RepeatQuestion } from './RepeatQuestion';
import { useLeaveToHistory } from './useLeaveToHistory';
import { usePurchase } from './usePurchase';
import { useShowWhenBought } from './useShowWhenBought';

export function PurchaseForm({ firstQuote }: { firstQuote: Quote }): ReactElement {
  const { t } = useTranslation();
  const [id] = useState(useDevice().newId);
  const { quote, form, error, mayBeBought, question, ...answers } = usePurchase(id, firstQuote, useShowWhenBought(id));
  useLeaveToHistory(mayBeBought);
  const subject = { product: quote.product.name, number: numberText(quote.product.category, quote.customerNumber) };

  const footer = (
    <>
      {error && <Failure error={error} />}
      <Button
        label={t('buyTopup.buy', { cost: formatRupiah(quote.cost) })}
        onPress={form.submitForm}
        busy={form.isSubmitting}
      />
    </>
  );

  return (
    <FormikProvider value={form}>
      <Screen footer={footer}>
        <Recipient quote={quote} />
        <FormField
          name="sellPrice"
          hasThousandKey
          label={t('buyTopup.sellPrice')}
          inputMode="numeric"
          autoComplete="off"
          selectTextOnFocus
        />
        <Margin cost={quote.cost} typedPrice={form.values.sellPrice} />
      </Screen>
      {question === 'pin' && (
        <PinPrompt
          message={t('buyTopup.pinMessage', subject)}
          onPin={answers.answerPin}
          onClose={answers.dismissQuestion}
        />
      )}
      {question === 'repeat' && (
        <RepeatQuestion choice={quote} onConfirm={answers.agreeToRepeat} onCancel={answers.dismissQuestion} />
      )}
    </FormikProvider>
  );
}

function Failure({ error }: { error: Error }): ReactElement {
  const { t } = useTranslation();
  const reason = usePinText().failureText(error);
  if (isRefusal(error, 'bill_not_looked_up')) return <Banner tone="waiting" message={t('buyTopup.lookedUpAgain')} />;
  if (error instanceof Refusal) return <Banner tone="failed" message={reason} />;
  return <Banner tone="waiting" message={`${reason}\n${t('buyTopup.unanswered')}`} />;
}
