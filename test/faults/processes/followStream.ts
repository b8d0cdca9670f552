import { STREAM_PATH } from '@qris/core/api/stream';
import { WebSocket } from 'ws';
import type { Servers } from './startServers';

const RECONNECT_MS = 50;

/** A phone that hears a shop's events from the first on, and resumes from its cursor on whichever server is up. */
export function followStream(servers: Servers, token: string) {
  const stream = { events: [], cursor: 0, heartbeats: 0, stop };
  let socket: WebSocket;
  let isStopped = false;

  function connect() {
    if (isStopped) return;
    socket = new WebSocket(servers.nextUrl() + STREAM_PATH);
    socket.on('open', () => socket.send(JSON.stringify({ token, cursor: stream.cursor })));
    socket.on('message', (data) => {
      const { events, cursor } = JSON.parse(String(data));
      stream.events.push(...events);
      stream.cursor = cursor;
    });
    socket.on('ping', () => stream.heartbeats++);
    socket.on('error', () => socket.terminate());
    socket.on('close', () => setTimeout(connect, RECONNECT_MS));
  }

  function stop() {
    isStopped = true;
    socket.terminate();
  }

  connect();
  return stream;
}
