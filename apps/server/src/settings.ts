import { statSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import * as z from 'zod';
import { DEFAULT_EVENTS_PER_MINUTE } from './collector/rate-limit';

const DEFAULT_WEB_DIRECTORY = fileURLToPath(new URL('../../guide/dist', import.meta.url));
const FINGERPRINT_PATTERN = /^[0-9A-F]{2}(:[0-9A-F]{2}){31}$/;
const NAMED_PROXY_RANGES = ['loopback', 'linklocal', 'uniquelocal'];

/** Lists every invalid environment variable. It quotes no value, because one holds a password. */
export class SettingsError extends Error {}

function isDirectory(directory: string): boolean {
  return statSync(directory, { throwIfNoEntry: false })?.isDirectory() ?? false;
}

function isProxyRange(range: string): boolean {
  const rangeSchema = z.union([z.enum(NAMED_PROXY_RANGES), z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);
  return rangeSchema.safeParse(range).success && !range.endsWith('/0');
}

const splitList = (list: string) => list.split(',').map((item) => item.trim());

const directorySchema = z.string().transform((directory) => path.resolve(directory));

const settingsSchema = z
  .object({
    SITE_DIR: directorySchema
      .refine(
        isDirectory,
        'must be an existing directory; `npm run trails -- publish DIR --to SITE` creates one',
      )
      .prefault('site'),
    WEB_DIR: directorySchema
      .refine(isDirectory, 'must be an existing directory')
      .default(DEFAULT_WEB_DIRECTORY),
    DATABASE_URL: z.url({
      protocol: /^postgres(ql)?$/,
      error: 'must be set to a URL such as postgres://USER:PASSWORD@HOST:5432/DATABASE',
    }),
    PORT: z.coerce.number('must be an integer from 0 to 65535').int().min(0).max(65_535).default(8080),
    HOST: z.string().default('127.0.0.1'),
    EVENTS_PER_MINUTE: z.coerce
      .number('must be a positive integer')
      .int()
      .min(1)
      .default(DEFAULT_EVENTS_PER_MINUTE),
    TRUST_PROXY: z
      .string()
      .transform((list) => (list === 'none' ? [] : splitList(list)))
      .refine(
        (ranges) => ranges.every(isProxyRange),
        `must be none, or a comma-separated list of IP addresses, CIDR ranges or ${NAMED_PROXY_RANGES.join(', ')}`,
      )
      .optional(),
    LOG_LEVEL: z
      .enum(['debug', 'info', 'warn', 'error'], 'must be debug, info, warn or error')
      .default('info'),
    IOS_APP_ID: z
      .string()
      .regex(/^[A-Z0-9]{10}\.[\w.-]+$/, 'must be TEAM_ID.BUNDLE_ID')
      .optional(),
    ANDROID_APP_ID: z
      .string()
      .regex(/^\w+(\.\w+)+$/, 'must be a package name')
      .optional(),
    ANDROID_CERT_FINGERPRINTS: z
      .string()
      .toUpperCase()
      .transform(splitList)
      .refine(
        (fingerprints) => fingerprints.every((fingerprint) => FINGERPRINT_PATTERN.test(fingerprint)),
        'must be a comma-separated list of SHA-256 fingerprints, written as AA:BB:…',
      )
      .optional(),
  })
  .refine((settings) => Boolean(settings.ANDROID_APP_ID) === Boolean(settings.ANDROID_CERT_FINGERPRINTS), {
    path: ['ANDROID_APP_ID'],
    error: 'must be set together with ANDROID_CERT_FINGERPRINTS',
  });

export type Settings = z.output<typeof settingsSchema>;

/** Validates the environment variables. An empty one counts as unset. */
export function parseSettings(environment: NodeJS.ProcessEnv): Settings {
  const variables = Object.entries(environment).filter(([, value]) => value !== '');
  const result = settingsSchema.safeParse(Object.fromEntries(variables));
  if (result.success) return result.data;
  throw new SettingsError(
    result.error.issues.map((issue) => `${issue.path.join()} ${issue.message}`).join('\n'),
  );
}
