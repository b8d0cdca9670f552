import type { FastifyBaseLogger } from 'fastify';
import type { Database } from './db/database';
import type { BillerCatalog } from './ports/BillerCatalog';
import type { Clock } from './ports/Clock';
import type { Mailer } from './ports/Mailer';
import type { OtpSender } from './ports/OtpSender';
import type { PaymentGateway } from './ports/PaymentGateway';
import type { SoundboxChannel } from './ports/SoundboxChannel';

/** All that the server needs from outside. An entry point builds it, and operations take it first. */
export type Services = {
  db: Database;
  clock: Clock;
  log: FastifyBaseLogger;
  gateway: PaymentGateway;
  biller: BillerCatalog;
  otpSender: OtpSender;
  mailer: Mailer;
  soundboxChannel: SoundboxChannel;
  settings: {
    /** The address behind `db`, for the one connection that listens for events. */
    databaseUrl: string;
    /** Where payers reach the server, with no slash at the end. */
    publicUrl: string;
    /** Every key is derived from it. */
    secret: string;
    /** How many proxies stand in front of the server, and so may name the caller's address. */
    proxyCount: number;
    /** What Prometheus must show to read /metrics. Without one, there is no such route. */
    metricsToken?: string;
  };
};
