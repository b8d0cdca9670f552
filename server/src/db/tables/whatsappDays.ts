/** Messages sent on a Jakarta day, and how many of them went to numbers with no shop. */
export type WhatsappDaysTable = { day: string; sent: number; toStrangers: number };
