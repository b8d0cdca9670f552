import { typedRupiahSchema } from '@qris/core/api/fields';
import { issuePinVerifierRoute } from '@qris/core/api/pin';
import { buyTopupRoute, listTopupProductsRoute, type Topup } from '@qris/core/api/topups';
import { formatRupiah } from '@qris/core/rules/rupiah';
import type { FormikContextType } from 'formik';
import { useRef, useState } from 'react';
import { z } from 'zod';
import { useApi } from '../../api/ApiContext';
import { isRefusal, Refusal } from '../../api/errors';
import { useForm } from '../../api/useForm';
import { useRefetch } from '../../api/useRefetch';
import { useDevice } from '../../device/DeviceContext';
import { pinVerifierEntry, readEntry, writeEntry } from '../../session/keychainEntries';
import { quoteAfresh, type Quote } from './quote';

const formSchema = z.object({ sellPrice: typedRupiahSchema });

type Purchase = {
  quote: Quote;
  form: FormikContextType<{ sellPrice: string }>;
  error: Error | null;
  /** True while a try is under way, and after one that got no answer. */
  mayBeBought: boolean;
  /** What the owner has to answer before the purchase can go on. */
  question: 'pin' | 'repeat' | null;
  answerPin: (pin: string) => Promise<void>;
  agreeToRepeat: () => void;
  dismissQuestion: () => void;
};

/** Every try goes under the one `id`, whatever is edited between them, so at most one top-up comes of them. */
export function usePurchase(id: string, firstQuote: Quote, onBought: (topup?: Topup) => void): Purchase {
  const api = useApi();
  const { keychain } = useDevice();
  const refetchProducts = useRefetch(listTopupProductsRoute);
  const [quote, setQuote] = useState(firstQuote);
  const [question, setQuestion] = useState<Purchase['question']>(null);
  const [wasUnanswered, setWasUnanswered] = useState(false);
  const repeat = useRef(false);
  const { form, error } = useForm(formSchema, { sellPrice: formatRupiah(firstQuote.suggested) }, buy);

  async function buy(values: { sellPrice: string }): Promise<void> {
    const verifier = await readEntry(keychain, pinVerifierEntry);
    if (verifier === null || Date.parse(verifier.expiresAt) <= api.now()) return setQuestion('pin');

    const { product, customerNumber, cost, bill } = quote;
    const order = {
      id,
      productCode: product.code,
      customerNumber,
      cost,
      billId: bill?.id,
      ...formSchema.parse(values),
    };
    const body = { ...order, repeat: repeat.current, pinVerifier: verifier.token };
    return api.call(buyTopupRoute, { body }).then(onBought, followUpFailure);
  }

  async function followUpFailure(failure: unknown): Promise<void> {
    if (!(failure instanceof Refusal)) setWasUnanswered(true);
    if (isRefusal(failure, 'pin_required')) return setQuestion('pin');
    if (isRefusal(failure, 'bought_today')) return setQuestion('repeat');
    // An earlier try went through, at another selling price.
    if (isRefusal(failure, 'id_reused')) return onBought();
    if (isRefusal(failure, 'cost_changed') || isRefusal(failure, 'bill_not_looked_up')) await renewQuote();
    throw failure;
  }

  async function renewQuote(): Promise<void> {
    void refetchProducts();
    const fresh = await quoteAfresh(api, quote);
    setQuote(fresh);
    const isOwnPrice = formSchema.parse(form.values).sellPrice !== quote.suggested;
    if (!isOwnPrice) await form.setFieldValue('sellPrice', formatRupiah(fresh.suggested));
  }

  function goOn(): void {
    setQuestion(null);
    void form.submitForm();
  }

  return {
    quote,
    form,
    error,
    mayBeBought: form.isSubmitting || wasUnanswered,
    question,
    async answerPin(pin) {
      await writeEntry(keychain, pinVerifierEntry, await api.call(issuePinVerifierRoute, { body: { pin } }));
      goOn();
    },
    agreeToRepeat() {
      repeat.current = true;
      goOn();
    },
    dismissQuestion: () => setQuestion(null),
  };
}
