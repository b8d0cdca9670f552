import { emptySchema, idSchema, textSchema } from '@qris/core/api/fields';
import { soundboxLinkSchema } from '@qris/core/api/soundboxes';
import { normalizeSerial } from '@qris/core/rules/soundboxSerial';
import { z } from 'zod';
import { registerSoundbox } from '../../features/soundboxes/registerSoundbox';
import { resetSoundbox } from '../../features/soundboxes/resetSoundbox';
import type { Api } from '../../http/api';
import type { Services } from '../../services';
import { forOperators, operatorOf } from '../access';
import { reasonFormSchema } from '../ReasonField';
import { paths } from '../paths';
import { sendPage } from '../sendPage';
import { submitForm } from '../submitForm';
import { keyedCursorSchema } from '../../db/timeCursor';
import { writeAudit } from '../writeAudit';
import { listDevices, readDevice, resetPath } from './listDevices';
import { ResetPage } from './ResetPage';
import { SoundboxesPage } from './SoundboxesPage';

const MAX_SEARCH_LENGTH = 100;

const listSchema = {
  querystring: z.object({
    serial: textSchema(MAX_SEARCH_LENGTH).overwrite(normalizeSerial).default(''),
    cursor: keyedCursorSchema(idSchema),
  }),
};
const oneDevice = { config: forOperators, schema: { params: soundboxLinkSchema } };

export function addDeviceRoutes(office: Api, services: Services): void {
  const { db, clock } = services;

  office.get(paths.soundboxes, { config: forOperators, schema: listSchema }, async ({ query }, reply) =>
    sendPage(reply, <SoundboxesPage serial={query.serial} devices={await listDevices(services, query)} />),
  );

  office.post(paths.soundboxes, { config: forOperators }, (request, reply) =>
    submitForm(reply, {
      schema: emptySchema,
      page: async () => <SoundboxesPage serial="" devices={await listDevices(services, { serial: '' })} />,
      act: () =>
        db.transaction().execute(async (commit) => {
          const { serial, secret } = await registerSoundbox(commit, clock.now());
          const operator = operatorOf(request);
          await writeAudit(commit, { operator, action: 'soundbox_registered', detail: serial }, clock.now());
          return showSecretOnce(`${serial} is registered.`, secret);
        }),
    }),
  );

  office.get(resetPath(':serial'), oneDevice, async ({ params }, reply) =>
    sendPage(reply, <ResetPage device={await readDevice(services, params.serial)} />),
  );

  office.post(resetPath(':serial'), oneDevice, async (request, reply) => {
    const device = await readDevice(services, request.params.serial);
    return submitForm(reply, {
      schema: reasonFormSchema,
      page: () => <ResetPage device={device} />,
      act: ({ reason }) =>
        db.transaction().execute(async (commit) => {
          const { serial, secret, formerMerchantId: merchantId } = await resetSoundbox(commit, device.id);
          const entry = { operator: operatorOf(request), merchantId, detail: `${serial}. Reason: ${reason}` };
          await writeAudit(commit, { ...entry, action: 'soundbox_reset' }, clock.now());
          return showSecretOnce(`${serial} is reset.`, secret);
        }),
    });
  });
}

/** A confirmation is shown once, and reloading the page that shows it does nothing again. */
function showSecretOnce(news: string, secret: string): { goTo: string; confirmation: string } {
  return { goTo: paths.soundboxes, confirmation: `${news} Copy its secret now, as it can't be shown again: ${secret}` };
}
