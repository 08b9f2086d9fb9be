import { DEFAULT_BUSINESS, needsPartner } from '@money-transfer/core/business/terms';
import {
  PARTNERS,
  type PartnerAccess,
  type PartnerName,
} from '@money-transfer/core/partners/common';
import {
  ApiKey,
  environmentReader,
  list,
  PartnerUrl,
  Port,
  Required,
  secrets,
} from '@money-transfer/core/partners/environment';
import Fastify from 'fastify';
import { z } from 'zod';
import { readHosts } from '../platform/db/hosts';
import { MIN_CONNECTIONS } from '../platform/db/link';
import { readBusiness } from './business-file';
import { DEFAULT_CONNECTIONS, defaultProcessCount } from './processes/share';
import type { Settings } from './settings';

/** The library that will use a setting has the last word on it. */
const takenBy =
  <Value>(use: (value: Value) => unknown) =>
  (value: Value): boolean => {
    try {
      use(value);
      return true;
    } catch {
      return false;
    }
  };

const DatabaseUrl = Required.superRefine((url, context) => {
  try {
    readHosts(url);
  } catch (error) {
    context.addIssue((error as Error).message.replace('DATABASE_URL ', ''));
  }
});

const Proxies = z
  .string()
  .transform(list)
  .refine(
    takenBy((trustProxy: string[]) => Fastify({ trustProxy })),
    'must be addresses or ranges such as 10.0.0.0/8, with commas between',
  );

const Count = z
  .string()
  .regex(/^\d{1,9}$/, 'must be a whole number')
  .transform(Number);

const CallCount = Count.refine((count) => count > 0, 'must be at least 1');

const LogLevel = z.enum(['debug', 'info', 'warn', 'error'], 'must be debug, info, warn or error');

/** Reads production's settings from the environment, or throws one error that names every fault. */
export function readProductionSettings(env: NodeJS.ProcessEnv): Settings {
  const { read, finish } = environmentReader(env);

  const readPartner = (partner: PartnerName): [PartnerName, PartnerAccess] => {
    const prefix = partner.toUpperCase();
    const sendsNotices = partner !== 'sms' && partner !== 'push';
    return [
      partner,
      {
        url: read(`${prefix}_URL`, PartnerUrl),
        apiKey: read(`${prefix}_API_KEY`, ApiKey),
        noticeSecrets: read(
          `${prefix}_NOTICE_SECRETS`,
          sendsNotices ? secrets(24) : secrets(24).default([]),
        ),
      },
    ];
  };

  const business = readBusiness(env) ?? DEFAULT_BUSINESS;
  // Half of a partner's settings is a mistake, and none of them may be a choice.
  const isGiven = (prefix: string): boolean =>
    !!(env[`${prefix}_URL`]?.trim() || env[`${prefix}_API_KEY`]?.trim());
  const partners = PARTNERS.filter(
    (partner) => needsPartner(business, partner) || isGiven(partner.toUpperCase()),
  );

  const connections =
    read(
      'DATABASE_CONNECTIONS',
      Count.refine(
        (count) => count >= MIN_CONNECTIONS,
        `must be at least ${MIN_CONNECTIONS}`,
      ).default(DEFAULT_CONNECTIONS),
    ) ?? DEFAULT_CONNECTIONS;
  const processCount = read(
    'PROCESSES',
    CallCount.refine(
      (count) => count * MIN_CONNECTIONS <= connections,
      `needs ${MIN_CONNECTIONS} of DATABASE_CONNECTIONS for each`,
    ).default(defaultProcessCount(connections)),
  );
  const metricsPort = read('METRICS_PORT', Port.optional());
  const metricsHost = read('METRICS_HOST', z.string().default('127.0.0.1'));
  const settings: Settings = {
    mode: 'production',
    business,
    host: read('HOST', z.string().default('127.0.0.1')),
    port: read('PORT', Port.default(4000)),
    database: { url: read('DATABASE_URL', DatabaseUrl) },
    connections,
    processCount,
    secretKeys: read('SECRET_KEYS', secrets(32)),
    retiredKeys: read('RETIRED_KEYS', secrets(32).optional()),
    partners: Object.fromEntries(partners.map(readPartner)) as Settings['partners'],
    maxOpenCalls: Object.fromEntries(
      PARTNERS.map((partner) => [
        partner,
        read(`${partner.toUpperCase()}_MAX_OPEN_CALLS`, CallCount.optional()),
      ]),
    ),
    logLevel: read('LOG_LEVEL', LogLevel.default('info')),
    trustedProxies: read('TRUSTED_PROXIES', Proxies.optional()),
    signUpSmsPerHour: read('SIGN_UP_SMS_PER_HOUR', Count.default(5_000)),
    metrics: metricsPort === undefined ? undefined : { host: metricsHost, port: metricsPort },
  };
  finish();
  return settings;
}
