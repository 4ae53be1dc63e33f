import { type CountryCode, getCountries } from 'libphonenumber-js';
import { isIP } from 'node:net';
import { join, resolve } from 'node:path';
import { z } from 'zod';

import { OperatorError } from './OperatorError';

export type Mode = 'real' | 'demo';

export interface Settings {
  mode: Mode;
  port: number;
  host: string;
  /** The SQLite file, which is not used when there is a `databaseUrl`. */
  databaseFile: string;
  databaseUrl?: string;
  publicUrl?: string;
  smtpUrl?: string;
  mailFrom?: string;
  smsWebhookUrl?: string;
  smsWebhookToken?: string;
  /** Where a phone number without a country code is taken to be. */
  phoneCountry?: CountryCode;
  trustedProxies: string[];
  requestsPerMinute: number;
  logLevel: string;
  webDir?: string;
}

function wholeNumber(min: number, max: number): z.ZodType<number> {
  const error = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number(error).int(error).min(min, error).max(max, error);
}

function address(protocol: RegExp, example: string): z.ZodURL {
  return z.url({ protocol, error: `must be an address such as ${example}` });
}

const databaseUrlSchema = z
  .string()
  .regex(/^postgres(ql)?:\/\//, 'must be an address such as postgres://user:password@host/name');

const proxySchema = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.enum(['loopback', 'uniquelocal'])],
  'must list addresses or ranges, such as loopback or 10.0.0.0/8',
);

const environmentSchema = z.object({
  PORT: wholeNumber(0, 65_535).default(3000),
  HOST: z
    .string()
    .refine(
      (host) => isIP(host) > 0 || z.regexes.hostname.test(host),
      'must be an address of this machine, such as 0.0.0.0',
    )
    .default('127.0.0.1'),
  DATA_DIR: z.string().optional(),
  DATABASE_URL: databaseUrlSchema.optional(),
  PUBLIC_URL: address(/^https?$/, 'https://scores.example.org')
    .regex(/^https?:\/\/[^/?#@]+\/?$/i, 'must have no path, such as https://scores.example.org')
    .transform((url) => new URL(url).origin)
    .optional(),
  SMTP_URL: address(/^smtps?$/, 'smtps://user:password@mail.example.org').optional(),
  MAIL_FROM: z.email('must be an e-mail address').optional(),
  SMS_WEBHOOK_URL: address(/^https?$/, 'https://sms.example.org/send')
    .refine((url) => !/^[^/]*\/\/[^/]*@/.test(url), 'must hold no password: use SMS_WEBHOOK_TOKEN')
    .optional(),
  SMS_WEBHOOK_TOKEN: z
    .string()
    .regex(/^[!-~]+$/, 'must be one word of ASCII')
    .optional(),
  PHONE_COUNTRY: z
    .string()
    .toUpperCase()
    .pipe(z.enum(getCountries(), "must be a country's two letters, such as GB or IN"))
    .optional(),
  TRUST_PROXY: z
    .string()
    .transform((list) => list.split(/[\s,]+/))
    .pipe(z.array(proxySchema))
    .default([]),
  REQUESTS_PER_MINUTE: wholeNumber(1, 1e9).default(6000),
  LOG_LEVEL: z
    .enum(['silent', 'error', 'warn', 'info'], 'must be silent, error, warn or info')
    .default('warn'),
  WEB_DIR: z.string().optional(),
});

/** Stops with the name of each bad setting. Values stay out of it, as some hold passwords. */
export function readSettings(
  environment: Record<string, string | undefined>,
  mode: Mode,
): Settings {
  const given = Object.entries(environment).map(([name, text]) => [
    name,
    text?.trim() || undefined,
  ]);
  const { data, error } = environmentSchema.safeParse(Object.fromEntries(given));
  if (error) {
    const problems = new Map(error.issues.reverse().map((issue) => [issue.path[0], issue.message]));
    throw new OperatorError([...problems].map((problem) => `${problem.join(' ')}.`).join('\n'));
  }
  const dataDir = resolve(data.DATA_DIR ?? (mode === 'demo' ? 'demo-data' : 'data'));
  return {
    mode,
    port: data.PORT,
    host: data.HOST,
    databaseFile: join(dataDir, 'club-scoreboard.sqlite'),
    databaseUrl: data.DATABASE_URL,
    publicUrl: data.PUBLIC_URL,
    smtpUrl: data.SMTP_URL,
    mailFrom: data.MAIL_FROM,
    smsWebhookUrl: data.SMS_WEBHOOK_URL,
    smsWebhookToken: data.SMS_WEBHOOK_TOKEN,
    phoneCountry: data.PHONE_COUNTRY,
    trustedProxies: data.TRUST_PROXY,
    requestsPerMinute: data.REQUESTS_PER_MINUTE,
    logLevel: data.LOG_LEVEL,
    webDir: data.WEB_DIR && resolve(data.WEB_DIR),
  };
}
