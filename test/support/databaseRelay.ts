import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';
import pg from 'pg';
import { z } from 'zod';

/** Stands between a server and PostgreSQL, as the network does. Connect to its `url` in place of `databaseUrl`. */
export async function startDatabaseRelay(databaseUrl: string) {
  const { host, port, user, password, database } = new pg.Client(databaseUrl);
  const postgres = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
  const sockets: Socket[] = [];
  let answers = '';
  let answerToLose: string | null = null;

  function forward(from: Socket, to: Socket) {
    sockets.push(from);
    from.on('error', () => to.destroy()).pipe(to);
  }

  const relay = createServer((caller) => {
    const database = connect(postgres).on('data', (bytes) => {
      answers += bytes.toString();
      if (answerToLose === null || !bytes.includes(answerToLose)) return;
      answerToLose = null;
      caller.destroy();
    });
    forward(caller, database);
    forward(database, caller);
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');

  const url = new URL(`postgres://127.0.0.1:${z.object({ port: z.int() }).parse(relay.address()).port}/${database}`);
  url.username = encodeURIComponent(user ?? '');
  url.password = encodeURIComponent(password ?? '');

  return {
    url: url.href,
    /** All that PostgreSQL has sent so far. */
    answers: () => answers,
    /** They stay open and carry nothing. New connections still work. */
    silenceOpenConnections: () => sockets.forEach((socket) => socket.unpipe()),
    /** Cuts the connection in place of passing on the next answer that holds this text. */
    loseAnswer: (text: string) => void (answerToLose = text),
    stop() {
      sockets.forEach((socket) => socket.destroy());
      relay.close();
    },
  };
}
