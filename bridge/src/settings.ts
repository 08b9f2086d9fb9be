import { createHmac } from 'node:crypto';
import { join } from 'node:path';
import type { PartnerName } from '@money-transfer/core/partners/common';
import {
  ApiKey,
  list,
  PartnerUrl,
  Port,
  Required,
  secrets,
  type EnvironmentReader,
} from '@money-transfer/core/partners/environment';
import { z } from 'zod';

export interface BridgeSettings {
  /** Where the wallet and the vendor reach the bridge. */
  url: string;
  host: string;
  port: number;
  apiKey: string;
  /** Also accepted, while the nodes change over. */
  oldApiKey?: string;
  /** Without one, the bridge sends no notices. */
  noticeSecret?: string;
  serverUrls: string[];
  directory: string;
  sealingKey: Buffer;
  /** The last part of the address for the vendor's callbacks, which nobody can guess. */
  callbackToken: string;
}

const ServerUrls = Required.transform(list).pipe(z.array(PartnerUrl).min(1, 'is not set'));

export const callbackUrlOf = ({ url, callbackToken }: BridgeSettings): string =>
  `${url}/callbacks/${callbackToken}`;

export function readBridgeSettings(
  partner: PartnerName,
  { read, finish }: EnvironmentReader,
): BridgeSettings {
  const prefix = partner.toUpperCase();
  const url = read(`${prefix}_URL`, PartnerUrl);
  const isBehindProxy = /^https:/i.test(url);
  const port = read(
    `${prefix}_BRIDGE_PORT`,
    isBehindProxy
      ? z
          .string('is not set, and the bridge is behind https')
          .pipe(Port as z.ZodType<number, string>)
      : Port.optional(),
  );
  const host = read('BRIDGE_HOST', z.string().optional());
  const apiKey = read(`${prefix}_API_KEY`, ApiKey);
  const oldApiKey = read(`${prefix}_OLD_API_KEY`, ApiKey.optional());
  const noticeSecrets = read(
    `${prefix}_NOTICE_SECRETS`,
    partner === 'sms' || partner === 'push' ? secrets(24).optional() : secrets(24),
  );
  const serverUrls =
    partner === 'push' || (partner === 'sms' && !noticeSecrets)
      ? []
      : read('SERVER_URL', ServerUrls);
  // No default: a bridge that started in another folder would have forgotten every order.
  const data = read('BRIDGE_DATA', Required);
  const keys = read(
    'BRIDGE_KEY',
    secrets(32).refine(({ length }) => length === 1, 'must be one key'),
  );
  finish();

  const derive = (purpose: string): Buffer =>
    createHmac('sha256', keys.join()).update(`${partner}/${purpose}`).digest();
  const address = new URL(url);
  return {
    url,
    host: host ?? (isBehindProxy ? '127.0.0.1' : address.hostname.replace(/[[\]]/g, '')),
    port: port ?? Number(address.port || 80),
    apiKey,
    oldApiKey,
    noticeSecret: noticeSecrets?.[0],
    serverUrls,
    directory: join(data, partner),
    sealingKey: derive('records'),
    callbackToken: derive('callbacks').toString('hex'),
  };
}
