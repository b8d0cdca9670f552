import { idSchema, textSchema } from '@qris/core/api/fields';
import { normalizeSerial } from '@qris/core/rules/soundboxSerial';
import { z } from 'zod';
import { registerSoundbox } from '../../features/soundboxes/registerSoundbox';
import type { Api } from '../../http/api';
import type { Services } from '../../services';
import { forOperators, operatorOf } from '../access';
import { paths } from '../paths';
import { sendPage } from '../sendPage';
import { timeCursorSchema } from '../timeCursor';
import { writeAudit } from '../writeAudit';
import { CredentialsPage } from './CredentialsPage';
import { listDevices } from './listDevices';
import { SoundboxesPage } from './SoundboxesPage';

const MAX_SEARCH_LENGTH = 100;

const listSchema = {
  querystring: z.object({
    serial: textSchema(MAX_SEARCH_LENGTH).overwrite(normalizeSerial).default(''),
    cursor: timeCursorSchema(idSchema),
  }),
};

export function addDeviceRoutes(office: Api, services: Services): void {
  office.get(paths.soundboxes, { config: forOperators, schema: listSchema }, async ({ query }, reply) =>
    sendPage(reply, <SoundboxesPage serial={query.serial} devices={await listDevices(services, query)} />),
  );

  // This answers with the page itself. A redirect would have to keep the secret somewhere on the way.
  office.post(paths.soundboxes, { config: forOperators }, async (request, reply) => {
    const now = services.clock.now();
    const credentials = await services.db.transaction().execute(async (commit) => {
      const registered = await registerSoundbox(commit, now);
      const detail = registered.serial;
      await writeAudit(commit, { operator: operatorOf(request), action: 'soundbox_registered', detail }, now);
      return registered;
    });
    return sendPage(reply, <CredentialsPage {...credentials} />);
  });
}
