// Settings that a node and a bridge read alike, so that one environment file serves both.
import { z } from 'zod';

const LOOPBACK = /^(localhost|127(\.\d+){3}|\[::1\])$/;

export const list = (text: string): string[] =>
  text
    .split(',')
    .map((item) => item.trim())
    .filter(Boolean);

export const Required = z.string('is not set');

const bytesIn = (base64: string): number => Math.floor((base64.replace(/=+$/, '').length * 3) / 4);

export const secrets = (minBytes: number): z.ZodType<string[], string> =>
  Required.transform(list).refine(
    (keys) =>
      keys.length > 0 &&
      keys.every((key) => z.base64().safeParse(key).success && bytesIn(key) >= minBytes),
    `must be base64 of at least ${minBytes} bytes, or several with commas between (try: openssl rand -base64 32)`,
  );

export const Port = z.coerce
  .number('must be a port number')
  .int('must be a port number')
  .min(0, 'must be a port number')
  .max(65_535, 'must be a port number');

export const PartnerUrl = Required.refine((text) => {
  const url = URL.parse(text);
  return url?.protocol === 'https:' || (url?.protocol === 'http:' && LOOPBACK.test(url.hostname));
}, 'must be an https address, or http on this machine')
  .regex(/^[^?#]*$/, 'must have no ? or #, since paths are added to its end')
  .transform((url) => url.replace(/\/+$/, ''));

export const ApiKey = Required.regex(/^[ -~]+$/, 'must be plain ASCII, on one line');

export type Environment = Record<string, string | undefined>;

export interface EnvironmentReader {
  /** What it gives is of no use until `finish` has passed. */
  read<Value>(name: string, schema: z.ZodType<Value>): Value;
  /** Throws one error that names every fault. */
  finish(): void;
}

export function environmentReader(env: Environment): EnvironmentReader {
  const faults: string[] = [];
  return {
    read<Value>(name: string, schema: z.ZodType<Value>): Value {
      const { data, error } = schema.safeParse(env[name]?.trim() || undefined);
      // The value is never shown, since it may be a secret.
      if (error) faults.push(`  ${name} ${error.issues[0]?.message}`);
      return data as Value;
    },
    finish() {
      if (faults.length > 0) throw new Error(`These settings need fixing:\n${faults.join('\n')}`);
    },
  };
}
