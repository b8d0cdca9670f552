import dayjs from 'dayjs';
import type { SoundboxCredentials, SoundboxLine, SoundboxListener } from '../../ports/SoundboxChannel';
import type { Services } from '../../services';
import { readStandings, recordAcknowledgement, type Owed, type Standing } from './announcements';
import { recordConnection, updateConnected, VOUCH_SECONDS, type Connection } from './presence';

const RESEND_SECONDS = 5;
const MAX_DEVICES_A_READ = 200;

type Device = Connection & {
  line: SoundboxLine;
  merchantId: string | null;
  /** The one announcement that is under way. The next is sent when it has been acknowledged, or is too old. */
  sent: (Owed & { at: Date; isAcknowledged: boolean }) | null;
};

/**
 * Sends the devices connected to this process what they are owed. Connecting, a payment, a test, an acknowledgement and
 * a resend all just wake a device. One loop serves the woken, so any number of them take one database connection.
 */
export class Announcer {
  private readonly services: Services;
  private readonly connected = new Set<Device>();
  /** Each device is listed under its own id, and under its shop's. */
  private readonly devicesById = new Map<string, Set<Device>>();
  private readonly woken = new Set<Device>();
  private serving: Promise<void> | null = null;
  private vouchedAt = new Date(0);

  constructor(services: Services) {
    this.services = services;
  }

  async admit(credentials: SoundboxCredentials, line: SoundboxLine): Promise<SoundboxListener | null> {
    const connection = await recordConnection(this.services.db, credentials, this.services.clock.now());
    if (!connection) return null;

    const device: Device = { ...connection, line, merchantId: null, sent: null };
    this.connected.add(device);
    this.relist(device, null, device.soundboxId);
    this.wakeDevice(device);
    return { acknowledged: (id) => this.acknowledge(device, id), closed: () => this.forget(device) };
  }

  /** `id` is a shop's or a soundbox's. */
  wake(id: string): void {
    this.devicesById.get(id)?.forEach((device) => this.wakeDevice(device));
  }

  wakeAll(): void {
    this.connected.forEach((device) => this.wakeDevice(device));
  }

  /** A job for due work. Sends again what hasn't been acknowledged, and keeps connected devices online. */
  async tendSoundboxes(): Promise<boolean> {
    const now = this.services.clock.now();
    for (const device of this.connected) {
      if (device.sent && isResendDue(device.sent.at, now)) this.wakeDevice(device);
    }
    if (dayjs(now).diff(this.vouchedAt, 'seconds') >= VOUCH_SECONDS) {
      await updateConnected(this.services.db, [...this.connected], { lastSeen: now });
      this.vouchedAt = now;
    }
    return false;
  }

  async stop(): Promise<void> {
    this.connected.forEach((device) => this.forget(device));
    await this.serving;
  }

  private acknowledge(device: Device, id: string): void {
    if (device.sent?.announcement.id !== id) return;
    device.sent.isAcknowledged = true;
    this.wakeDevice(device);
  }

  private forget(device: Device): void {
    if (!this.connected.delete(device)) return;
    this.relist(device, device.soundboxId, null);
    this.relist(device, device.merchantId, null);
    this.wakeDevice(device); // To store its last acknowledgement, and that it is offline.
  }

  private wakeDevice(device: Device): void {
    this.woken.add(device);
    this.serving ??= this.serveWoken();
  }

  private async serveWoken(): Promise<void> {
    while (this.woken.size > 0) {
      const batch = [...this.woken].slice(0, MAX_DEVICES_A_READ);
      batch.forEach((device) => this.woken.delete(device));
      try {
        await this.serve(batch);
      } catch (error) {
        this.services.log.warn(error, "Couldn't serve soundboxes");
        batch.forEach(({ line }) => line.close()); // Each catches up when it reconnects.
      }
    }
    this.serving = null;
  }

  private async serve(batch: Device[]): Promise<void> {
    const { db, clock } = this.services;
    for (const { soundboxId, sent } of batch) {
      if (sent?.isAcknowledged) await recordAcknowledgement(db, soundboxId, sent);
    }
    const gone = batch.filter((device) => !this.connected.has(device));
    await updateConnected(db, gone, { connectionId: null });

    const soundboxIds = batch.map(({ soundboxId }) => soundboxId);
    const standings = await readStandings(db, soundboxIds, clock.now());
    for (const device of batch) {
      if (this.connected.has(device)) this.announce(device, standings.get(device.soundboxId));
    }
  }

  private announce(device: Device, standing: Standing | undefined): void {
    if (standing?.connectionId !== device.connectionId) return device.line.close(); // It has connected again.

    const { merchantId, owed } = standing;
    if (merchantId !== device.merchantId) {
      this.relist(device, device.merchantId, merchantId);
      device.merchantId = merchantId;
      this.wakeDevice(device); // A payment may have come before it was listed under its shop.
    }

    const now = this.services.clock.now();
    const { sent } = device;
    const isUnderWay = sent !== null && sent.announcement.id === owed?.announcement.id;
    if (isUnderWay && (sent.isAcknowledged || !isResendDue(sent.at, now))) return;

    device.sent = owed && { ...owed, at: now, isAcknowledged: false };
    if (owed) device.line.send(owed.announcement);
  }

  private relist(device: Device, from: string | null, to: string | null): void {
    if (from !== null) {
      const devices = this.devicesById.get(from);
      devices?.delete(device);
      if (devices?.size === 0) this.devicesById.delete(from);
    }
    if (to !== null) this.devicesById.set(to, (this.devicesById.get(to) ?? new Set<Device>()).add(device));
  }
}

function isResendDue(sentAt: Date, now: Date): boolean {
  return dayjs(now).diff(sentAt, 'seconds') >= RESEND_SECONDS;
}
