import { z } from 'zod';

export const smtpSettings = z.object({
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be like smtps://user:password@host' }),
  MAIL_FROM: z.email('must be an email address'),
});
