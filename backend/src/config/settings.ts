import { isIPv4 } from 'node:net';
import { resolve } from 'node:path';

import { z } from 'zod';

export class StartupError extends Error {}

const LOCAL_STAFF = 'staff@example.com';
const PORT_RULE = 'must be a whole number from 0 to 65535';

const onOrOff = z.enum(['on', 'off'], 'must be "on" or "off"').optional();

const variables = z.object({
  NODE_ENV: z.string().optional(),
  PORT: z.coerce.number(PORT_RULE).int(PORT_RULE).min(0, PORT_RULE).max(65535, PORT_RULE).default(4000),
  HOST: z.union([z.ipv6(), z.hostname()], 'must be a host name or an IP address').default('127.0.0.1'),
  DATA_DIR: z.string().default('.data'),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must be a postgres:// address')
    .optional(),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// address' }).optional(),
  MAIL_FROM: z.string().regex(/\S@\S/, 'must hold an e-mail address').default('Local Plans <no-reply@localhost>'),
  STAFF_EMAILS: z
    .string()
    .transform((list) =>
      list
        .toLowerCase()
        .split(/[\s,;]+/)
        .filter(Boolean),
    )
    .pipe(z.array(z.string().regex(/^[^@]+@[^@]+$/, 'must be e-mail addresses with commas between')))
    .default([]),
  TRUST_PROXY: z.string().regex(/^\d$/, 'must be the number of proxies in front of the server').default('0'),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error', 'silent'], 'must be debug, info, warn, error or silent')
    .optional(),
  S3_ENDPOINT: z.url({ protocol: /^https?$/, error: 'must be an http:// or https:// address' }).optional(),
  S3_BUCKET: z.string().optional(),
  S3_ACCESS_KEY_ID: z.string().optional(),
  S3_SECRET_ACCESS_KEY: z.string().optional(),
  S3_REGION: z.string().default('us-east-1'),
  SAMPLE_DATA: onOrOff,
  RATE_LIMITS: onOrOff,
});

export interface BucketSettings {
  endpoint: string;
  region: string;
  bucket: string;
  credentials: { accessKeyId: string; secretAccessKey: string };
}

export interface Settings {
  production: boolean;
  port: number;
  host: string;
  dataDir: string;
  databaseUrl?: string;
  smtpUrl?: string;
  s3?: BucketSettings;
  mailFrom: string;
  staffEmails: string[];
  trustedProxies: number;
  logLevel: string;
  sampleData: boolean;
  rateLimits: boolean;
}

function productionProblems(given: z.output<typeof variables>): string[] {
  return [
    !given.DATABASE_URL && 'DATABASE_URL is required in production',
    !given.SMTP_URL && 'SMTP_URL is required in production',
    given.RATE_LIMITS === 'off' && "RATE_LIMITS can't be off in production",
    given.SAMPLE_DATA === 'on' && "SAMPLE_DATA can't be on in production",
  ].filter((problem) => problem !== false);
}

function bucketSettings(given: z.output<typeof variables>): BucketSettings | undefined {
  const names = ['S3_ENDPOINT', 'S3_BUCKET', 'S3_ACCESS_KEY_ID', 'S3_SECRET_ACCESS_KEY'] as const;
  const absent = names.filter((name) => !given[name]);
  if (absent.length === names.length) return undefined;
  if (absent.length > 0)
    throw new StartupError(absent.map((name) => `${name} is required with the other S3 settings`).join('\n'));
  const [endpoint, bucket, accessKeyId, secretAccessKey] = names.map((name) => given[name]!);
  return { endpoint, region: given.S3_REGION, bucket, credentials: { accessKeyId, secretAccessKey } };
}

export function readSettings(environment: Record<string, string | undefined>): Settings {
  const filledIn = Object.entries(environment).flatMap(([name, value]) =>
    value?.trim() ? [[name, value.trim()]] : [],
  );
  const { data: given, error } = variables.safeParse(Object.fromEntries(filledIn));
  if (error)
    throw new StartupError(error.issues.map(({ path, message }) => `${String(path[0])} ${message}`).join('\n'));

  const production = given.NODE_ENV === 'production';
  const problems = production ? productionProblems(given) : [];
  if (problems.length > 0) throw new StartupError(problems.join('\n'));

  return {
    production,
    port: given.PORT,
    host: given.HOST,
    dataDir: resolve(given.DATA_DIR),
    databaseUrl: given.DATABASE_URL,
    smtpUrl: given.SMTP_URL,
    s3: bucketSettings(given),
    mailFrom: given.MAIL_FROM,
    staffEmails: production ? given.STAFF_EMAILS : [LOCAL_STAFF, ...given.STAFF_EMAILS],
    trustedProxies: Number(given.TRUST_PROXY),
    logLevel: given.LOG_LEVEL ?? (production ? 'info' : 'warn'),
    sampleData: !production && given.SAMPLE_DATA !== 'off',
    rateLimits: given.RATE_LIMITS !== 'off',
  };
}

export function isLoopback(host: string): boolean {
  return ['localhost', '::1', '[::1]'].includes(host.toLowerCase()) || (isIPv4(host) && host.startsWith('127.'));
}
