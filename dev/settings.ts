import { z } from 'zod';
import { developmentDatabaseUrl } from './postgres';
import { SetupProblem } from './SetupProblem';

export const LOOPBACK = '127.0.0.1';

export type Settings = { databaseUrl: string; host: string; port: number; publicUrl?: string; simulatorPort: number };

const portSchema = z.coerce.number('must be a port number').int().min(0).max(65_535);

const environmentSchema = z.object({
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\/[^/]*\/[^/?]/, 'must be an address such as postgres://user:password@localhost/qris_dev'),
  HOST: z.string().min(1).default(LOOPBACK),
  PORT: portSchema.default(3000),
  PUBLIC_URL: z.url({ protocol: /^https?$/, error: 'must be an address such as http://192.168.1.20:3000' }).optional(),
  SIMULATOR_PORT: portSchema.default(3001),
});

export function readSettings(): Settings {
  const databaseUrl = developmentDatabaseUrl();
  const environment = environmentSchema.safeParse({ ...process.env, DATABASE_URL: databaseUrl });
  if (!environment.success) throw new SetupProblem(z.prettifyError(environment.error));

  const { HOST: host, PORT: port, PUBLIC_URL: publicUrl, SIMULATOR_PORT: simulatorPort } = environment.data;
  return { databaseUrl, host, port, publicUrl, simulatorPort };
}
