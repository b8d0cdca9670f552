import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/ApiContext';
import { useDevice } from '../../device/DeviceContext';
import { useLanguage } from '../../i18n/useLanguage';
import { useAppSelector } from '../../store/store';
import { alertTitles, alertWords, type PaymentNews } from './alertTitles';

const CHIME_MILLISECONDS = 800;

/** Tells the merchant of payments: by toast and chime while the app is in view, and otherwise by notification. */
export function useAnnouncer(): (news: PaymentNews) => Promise<void> {
  const device = useDevice();
  const api = useApi();
  const { t } = useTranslation();
  const language = useLanguage();
  const { paymentSound: sound, speakAmount } = useAppSelector((state) => state.preferences);
  // Without permission to notify, payments wait here until the app is back in view.
  const unseen = useRef<PaymentNews['payments']>([]);

  function wordsFor(news: PaymentNews): string[] {
    return sound && speakAmount ? alertWords(news, api.now()) : [];
  }

  async function announce(news: PaymentNews): Promise<void> {
    const mayNotify = !device.foreground.get() && (await device.notifications.isPermitted());
    const titles = alertTitles(news, { t, language, now: api.now() });
    if (device.foreground.get()) {
      titles.forEach((title) => device.toast(title));
      if (sound && titles.length > 0) {
        void device.chime();
      }
    } else if (mayNotify) {
      const chimes = sound && wordsFor(news).length === 0;
      titles.forEach(
        (title) => void device.notifications.show({ title, body: t('alerts.openForDetails'), sound: chimes }),
      );
    } else {
      unseen.current = unseen.current.concat(news.payments);
    }
  }

  const announceUnseen = useEffectEvent(() => announce({ payments: unseen.current.splice(0), afterGap: true }));

  useEffect(() => {
    void device.notifications.requestPermission();
    return device.foreground.subscribe(() => void announceUnseen());
  }, [device]);

  return (news) => {
    const say = (): void => wordsFor(news).forEach((words) => device.speak(words));
    if (!device.foreground.get()) say();
    else if (wordsFor(news).length > 0) device.clock.after(CHIME_MILLISECONDS, say);
    return announce(news);
  };
}
