import type { Language } from '@qris/core/rules/language';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device/DeviceContext';
import { useLanguage } from '../../i18n/useLanguage';
import { writeValue } from '../../offline/storedValues';
import { preferencesSaved, storedPreferences, type Preferences } from '../../store/preferencesSlice';
import { useAppDispatch, useAppSelector } from '../../store/store';

type PreferenceControls = {
  paymentSound: boolean;
  setPaymentSound: (isOn: boolean) => Promise<void>;
  speakAmount: boolean;
  setSpeakAmount: (isOn: boolean) => Promise<void>;
  language: Language;
  setLanguage: (language: Language) => Promise<void>;
};

/** Lets the merchant hear whether this phone has a voice. It must not sound like a payment. */
const SAMPLE_WORDS = 'Ini hanya tes suara.';

export function usePreferences(): PreferenceControls {
  const { database, speak } = useDevice();
  const { i18n } = useTranslation();
  const dispatch = useAppDispatch();
  const current = useAppSelector((state) => state.preferences);

  async function save(preferences: Preferences): Promise<void> {
    dispatch(preferencesSaved(preferences));
    await writeValue(database, storedPreferences, preferences);
  }

  return {
    paymentSound: current.paymentSound,
    setPaymentSound: (paymentSound) => save({ ...current, paymentSound }),
    speakAmount: current.speakAmount,
    setSpeakAmount(speakAmount) {
      if (speakAmount) speak(SAMPLE_WORDS);
      return save({ ...current, speakAmount });
    },
    language: useLanguage(),
    async setLanguage(language) {
      await i18n.changeLanguage(language);
      await save({ ...current, language });
    },
  };
}
