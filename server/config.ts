import { existsSync } from 'node:fs';
import { z } from 'zod';
import { aiSettingsSchema } from '@/server/ai/openAiCompatible';
import { relaySettingsSchema } from '@/server/calls/relay';

export const databaseSettingsSchema = z.object({
  DATABASE_URL: z
    .string('set it to postgres://USER:PASSWORD@HOST/DATABASE')
    .regex(/^postgres(ql)?:\/\//, 'it must start with postgres://'),
});

const fileSetting = z.string().refine(existsSync, 'there is no such file').optional();

const proxySetting = z
  .string()
  .transform((list) => list.split(',').map((address) => address.trim()))
  .pipe(
    z.array(
      z.union(
        [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
        'list IP addresses or CIDR ranges, with commas',
      ),
    ),
  )
  .optional();

const transportSettingsSchema = z
  .object({
    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce.number('it must be a port number').int().min(0).max(65_535).default(8443),
    TLS_CERT_FILE: fileSetting,
    TLS_KEY_FILE: fileSetting,
    TLS_PROXY: proxySetting,
  })
  .refine(
    ({ TLS_CERT_FILE, TLS_KEY_FILE, TLS_PROXY }) =>
      TLS_CERT_FILE || TLS_KEY_FILE ? TLS_CERT_FILE && TLS_KEY_FILE : TLS_PROXY,
    {
      path: ['TLS'],
      error:
        'set both TLS_CERT_FILE and TLS_KEY_FILE, or TLS_PROXY to the address of the proxy that serves TLS',
    },
  );

/** Keys fetched in the clear could be swapped on the way, unless they never leave this machine. */
const SAFE_ISSUER = /^(https:\/\/|http:\/\/(localhost|127\.0\.0\.1)(:\d+)?(\/|$))/;

const operatorSettingsSchema = z.object({
  OIDC_ISSUER: z
    .string("set it to your OpenID Connect provider's issuer")
    .regex(SAFE_ISSUER, 'it must be an https address'),
  OIDC_CLIENT_ID: z.string("set it to the app's client id at that provider"),
  CONTACT_EMAIL: z.email('set it to an address that members can write to'),
});

export const configSchema = databaseSettingsSchema
  .and(operatorSettingsSchema)
  .and(transportSettingsSchema)
  .and(aiSettingsSchema)
  .and(relaySettingsSchema);
export type Config = z.infer<typeof configSchema>;

/** Throws one message that names every setting that is missing or wrong. A blank one is unset. */
export function readSettings<Settings>(
  schema: z.ZodType<Settings>,
  env: Record<string, string | undefined>,
): Settings {
  const parsed = schema.safeParse(
    Object.fromEntries(Object.entries(env).filter(([, value]) => value?.trim())),
  );
  if (parsed.success) return parsed.data;
  const problems = parsed.error.issues.map(
    ({ path, message }) => `  ${String(path[0])}: ${message}`,
  );
  throw new Error(['Check these settings (.env.example describes them):', ...problems].join('\n'));
}
