import { STREAM_PATH } from '@qris/core/api/stream';
import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';
import { z } from 'zod';
import { createFlag } from '../src/device/createFlag';

type Link = { phoneSide: Socket; serverSide: Socket; isStream: boolean; isDead: boolean };

/** A TCP relay between the phone and the real server, which fails in the ways that a mobile network does. */
export class PhoneNetwork {
  readonly connected = createFlag(true);
  /** How many times the server has answered 500. */
  failuresReceived = 0;
  private state: 'on' | 'off' | 'hanging' | 'losingReplies' = 'on';
  private readonly links = new Set<Link>();
  private tripwire: { text: string; action: () => void } | null = null;
  private readonly relay = createServer({ noDelay: true });

  /** Gives the address at which the phone finds the server. */
  async start(serverUrl: string): Promise<string> {
    const { hostname, port } = new URL(serverUrl);
    this.relay.on('connection', (phoneSide) => {
      const serverSide = connect({ host: hostname, port: Number(port), noDelay: true });
      this.carry({ phoneSide, serverSide, isStream: false, isDead: false });
    });
    await once(this.relay.listen(0, '127.0.0.1'), 'listening');
    return `http://127.0.0.1:${z.object({ port: z.int() }).parse(this.relay.address()).port}`;
  }

  /** Ends any fault. What it had swallowed stays lost. */
  turnOn(): void {
    this.state = 'on';
    this.connected.set(true);
  }

  /** Flight mode: the phone knows, and every request fails at once. */
  turnOff(): void {
    this.state = 'off';
    this.dropConnections();
    this.connected.set(false);
  }

  /** Open connections close, as in a handover between masts. New ones work. */
  dropConnections(): void {
    this.links.forEach((link) => this.cut(link));
  }

  /** The phone shows a signal, but nothing gets through in either direction. */
  hang(): void {
    this.state = 'hanging';
  }

  /** Requests reach the server, and the connection breaks as it answers. */
  loseReplies(): void {
    this.state = 'losingReplies';
  }

  /** The open WebSocket carries nothing more, and neither end is told. Requests and new sockets work. */
  killStreamSilently(): void {
    for (const link of this.links) {
      link.isDead ||= link.isStream;
    }
  }

  /** Acts once, just before the bytes that hold `text` leave the phone. */
  whenPhoneSends(text: string, action: () => void): void {
    this.tripwire = { text, action };
  }

  get hasSwallowedRequest(): boolean {
    return [...this.links].some((link) => link.isDead && !link.isStream);
  }

  stop(): void {
    this.turnOff();
    this.relay.close();
  }

  private carry(link: Link): void {
    this.links.add(link);
    link.phoneSide.once('data', (bytes) => (link.isStream = bytes.includes(`GET ${STREAM_PATH} `)));
    link.phoneSide.on('data', (bytes) => this.pass(link, link.serverSide, bytes));
    link.serverSide.on('data', (bytes) => this.pass(link, link.phoneSide, bytes));
    link.phoneSide.on('error', () => undefined).on('close', () => this.cut(link));
    link.serverSide.on('error', () => undefined).on('close', () => link.isDead || link.phoneSide.end());
  }

  private pass(link: Link, to: Socket, bytes: Buffer): void {
    if (this.tripwire && to === link.serverSide && bytes.includes(this.tripwire.text)) {
      const { action } = this.tripwire;
      this.tripwire = null;
      action();
    }
    // A connection that has dropped bytes never recovers.
    link.isDead ||= this.state === 'hanging';
    const isLostReply = this.state === 'losingReplies' && to === link.phoneSide;
    if (this.state === 'off' || isLostReply) {
      this.cut(link);
    } else if (!link.isDead) {
      if (bytes.includes('HTTP/1.1 500')) this.failuresReceived += 1;
      to.write(bytes);
    }
  }

  private cut(link: Link): void {
    link.phoneSide.destroy();
    link.serverSide.destroy();
    this.links.delete(link);
  }
}
