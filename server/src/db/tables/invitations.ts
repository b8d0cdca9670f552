export type InvitationRow = {
  id: string;
  merchantId: string;
  name: string;
  phone: string;
  email: string | null;
  /** Stays open past `expiresAt`. */
  status: 'open' | 'accepted' | 'declined' | 'withdrawn';
  expiresAt: Date;
  createdAt: Date;
};
