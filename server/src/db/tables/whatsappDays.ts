/** Messages sent on a Jakarta day, and how many of them went to numbers with no shop. */
export type WhatsappDaysTable = { day: string; sent: number; toStrangers: number };

/** How many codes for numbers with no shop a network address has asked for on a day. */
export type WhatsappCallersTable = { day: string; address: string; asked: number };
