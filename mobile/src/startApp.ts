import type { i18n as I18n } from 'i18next';
import { restoreConnection } from './api/connection';
import { createApi, type Api } from './api/createApi';
import { openReplyCache, type ReplyCache } from './api/replyCache';
import type { Device, Monitor } from './device/Device';
import { restoreSaleQueue } from './features/saleQueue/saleQueueThunks';
import { restoreShifts } from './features/shifts/shiftThunks';
import { reportCaughtBugs } from './monitoring/reportCaughtBugs';
import { migrate } from './offline/migrate';
import { migrations } from './offline/migrations';
import { readValue } from './offline/storedValues';
import { endSession, restoreSession } from './session/sessionThunks';
import { preferencesSaved, storedPreferences } from './store/preferencesSlice';
import { createStore, type AppStore } from './store/store';

export type AppServices = { api: Api; replyCache: ReplyCache; store: AppStore };

/** Wires the app from what the phone has stored. It makes no request, so the app opens as fast with no signal. */
export async function startApp(device: Device, i18n: I18n): Promise<AppServices> {
  await migrate(device.database, migrations);
  const [replyCache, connection, preferences] = await Promise.all([
    openReplyCache(device.database),
    restoreConnection(device.database, () => device.clock.now()),
    readValue(device.database, storedPreferences),
  ]);

  reportCaughtBugs(replyCache.queryClient, device.monitor);
  const store = createStore({ device, replyCache });
  tagReportsWithMerchant(store, device.monitor);
  store.dispatch(preferencesSaved(preferences));
  await store.dispatch(restoreSaleQueue());
  await store.dispatch(restoreShifts());
  await store.dispatch(restoreSession());
  if (preferences.language !== null) {
    await i18n.changeLanguage(preferences.language);
  }

  const api = createApi(device, connection, {
    token: () => store.getState().session.current?.token,
    onSessionEnded: () => void store.dispatch(endSession('expired')),
  });
  return { api, replyCache, store };
}

function tagReportsWithMerchant(store: AppStore, monitor: Monitor): void {
  let tagged: string | null = null;
  store.subscribe(() => {
    const merchantId = store.getState().session.current?.member?.merchantId ?? null;
    if (merchantId !== tagged) monitor.setMerchant(merchantId);
    tagged = merchantId;
  });
}
