import type { Claimable } from './claimable';

/** Mail that has yet to go. A row is deleted once it has, so addresses and texts aren't kept. */
export type OutgoingMailTable = Claimable & { recipient: string; subject: string; text: string; createdAt: Date };
