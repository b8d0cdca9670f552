import { idSchema } from '@qris/core/api/fields';
import qrcode from 'qrcode';
import type { Api } from '../http/api';
import { Refusal } from '../Refusal';
import type { Services } from '../services';
import { forPayers, linkParamsSchema } from './access';
import { AttemptPage } from './AttemptPage';
import { findAttempt, versionOf, type Attempt } from './findAttempt';
import { imagePath, orderPath, statePath } from './paths';
import { sendToPayer } from './reader';
import { readLink, type Link } from './readLink';

/** Pixels for each square of the code, which makes an image of about 500 that banking apps can read from the gallery. */
const IMAGE_SCALE = 8;

const schema = { params: linkParamsSchema.extend({ orderId: idSchema }) };

export function addAttemptRoutes(pages: Api, services: Services): void {
  async function read({
    token,
    orderId,
  }: {
    token: string;
    orderId: string;
  }): Promise<{ link: Link; attempt: Attempt }> {
    const link = await readLink(services, token);
    const attempt = await findAttempt(services, link, orderId);
    if (!attempt) throw new Refusal('not_found');
    return { link, attempt };
  }

  pages.get(orderPath(':token', ':orderId'), { config: forPayers(300), schema }, async ({ params }, reply) =>
    sendToPayer(reply, <AttemptPage {...await read(params)} />),
  );

  pages.get(imagePath(':token', ':orderId'), { config: forPayers(300), schema }, async ({ params }, reply) => {
    const { attempt } = await read(params);
    if (attempt.payload === null) throw new Refusal('not_found');
    return reply.type('image/png').send(await qrcode.toBuffer(attempt.payload, { scale: IMAGE_SCALE }));
  });

  pages.get(statePath(':token', ':orderId'), { config: forPayers(1_800), schema }, async ({ params }) => {
    const { link, attempt } = await read(params);
    return { version: versionOf(link, attempt), secondsLeft: attempt.secondsLeft };
  });
}
