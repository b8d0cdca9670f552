import { formatDayAndTime } from '@qris/core/rules/jakartaTime';
import type { Language } from '@qris/core/rules/language';
import { formatPhone } from '@qris/core/rules/phone';
import type { InvitationRow } from '../../db/tables/invitations';
import type { Mail } from '../../ports/Mailer';

/** It holds no link or secret: only the invited number can accept. */
export function invitationMail(invitation: InvitationRow, shop: string, language: Language): Omit<Mail, 'to'> {
  const phone = formatPhone(invitation.phone);
  const deadline = formatDayAndTime(invitation.expiresAt, language);

  if (language === 'en') {
    return {
      subject: `${shop} invites you to be a cashier`,
      text: [
        `Hello ${invitation.name},`,
        `${shop} invites you to be a cashier. To join, install the QRIS Merchant app and sign in with ${phone}.`,
        `The invitation is open until ${deadline}. If you don't know this shop, ignore this mail.`,
      ].join('\n\n'),
    };
  }
  return {
    subject: `${shop} mengundang Anda menjadi kasir`,
    text: [
      `Halo ${invitation.name},`,
      `${shop} mengundang Anda menjadi kasir. Untuk bergabung, pasang aplikasi QRIS Merchant, lalu masuk dengan nomor ${phone}.`,
      `Undangan ini berlaku sampai ${deadline}. Jika Anda tidak mengenal toko ini, abaikan email ini.`,
    ].join('\n\n'),
  };
}
