import proxyAddress from 'proxy-addr';
import { z } from 'zod';

const MIN_AUTH_SECRET_LENGTH = 32;

const describeIssue = (expectation: string): { error: string } => ({ error: `must be ${expectation}` });

const isProxyList = (addresses: string[]): boolean => {
  try {
    proxyAddress.compile(addresses);
    return true;
  } catch {
    return false;
  }
};

const webUrlSchema = z.url({ protocol: /^https?$/, ...describeIssue('an http or https URL') });
const portSchema = z.coerce.number(describeIssue('a port from 0 to 65535')).int().min(0).max(65_535);

const environmentSchema = z.object({
  DATABASE_URL: z
    .string(describeIssue('a URL such as postgres://user:password@host:5432/sameway'))
    .regex(/^postgres(ql)?:\/\//),
  PORT: portSchema,
  PUBLIC_URL: webUrlSchema.transform((url) => url.replace(/\/+$/, '')),
  AUTH_SECRET: z
    .string(describeIssue(`a random string of at least ${MIN_AUTH_SECRET_LENGTH} characters`))
    .min(MIN_AUTH_SECRET_LENGTH),
  SMTP_URL: z.url({ protocol: /^smtps?$/, ...describeIssue('an smtp or smtps URL') }),
  SMS_GATEWAY_DOMAIN: z.hostname(describeIssue('a domain name')),
  SMS_FROM_ADDRESS: z.email({ pattern: z.regexes.html5Email, ...describeIssue('an email address') }),
  CITY_DATA_DIRECTORY: z.string(describeIssue('a directory path')),
  MAPBOX_PUBLIC_TOKEN: z
    .string(
      describeIssue('a public token, because the share page exposes it; a secret token starts with "sk."'),
    )
    .regex(/^(?!sk\.)/),
  HOST: z.string().optional(),
  TRUST_PROXY: z
    .string()
    .default('loopback')
    .transform((list) => list.split(',').map((address) => address.trim()))
    .refine(
      isProxyList,
      'must be a comma-separated list of IP addresses, subnets, "loopback" or "uniquelocal"',
    ),
  DATABASE_POOL_SIZE: z.coerce.number(describeIssue('an integer of at least 2')).int().min(2).default(16),
  LOG_LEVEL: z
    .enum(['info', 'warn', 'error', 'silent'], describeIssue('info, warn, error or silent'))
    .default('info'),
  METRICS_PORT: portSchema.optional(),
  METRICS_HOST: z.string().default('127.0.0.1'),
  SUPPORT_URL: z
    .url({ protocol: /^(https?|mailto|tel)$/, ...describeIssue('an http, https, mailto or tel URL') })
    .optional(),
  PRIVACY_POLICY_URL: webUrlSchema.optional(),
  TERMS_URL: webUrlSchema.optional(),
});

const configSchema = environmentSchema.transform((variables) => ({
  databaseUrl: variables.DATABASE_URL,
  databasePoolSize: variables.DATABASE_POOL_SIZE,
  host: variables.HOST,
  port: variables.PORT,
  publicUrl: variables.PUBLIC_URL,
  trustedProxies: variables.TRUST_PROXY,
  authSecret: variables.AUTH_SECRET,
  smtpUrl: variables.SMTP_URL,
  smsGatewayDomain: variables.SMS_GATEWAY_DOMAIN,
  smsFromAddress: variables.SMS_FROM_ADDRESS,
  cityDataDirectory: variables.CITY_DATA_DIRECTORY,
  mapboxPublicToken: variables.MAPBOX_PUBLIC_TOKEN,
  logLevel: variables.LOG_LEVEL,
  metricsHost: variables.METRICS_HOST,
  metricsPort: variables.METRICS_PORT,
  operatorLinks: {
    supportUrl: variables.SUPPORT_URL ?? null,
    privacyPolicyUrl: variables.PRIVACY_POLICY_URL ?? null,
    termsUrl: variables.TERMS_URL ?? null,
  },
}));

export type Config = z.output<typeof configSchema>;
type Environment = Record<string, string | undefined>;

/** An empty variable counts as unset. The error names every invalid variable, and no value: some are secrets. */
const parseEnvironment = <Output>(schema: z.ZodType<Output>, environment: Environment): Output => {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value?.trim()));
  const result = schema.safeParse(variables);
  if (result.success) return result.data;
  const problems = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return name in variables ? `  ${name} ${message}` : `  ${name} is not set; it ${message}`;
  });
  throw new Error(['Invalid configuration:', ...problems].join('\n'));
};

export const readConfig = (environment: Environment): Config => parseEnvironment(configSchema, environment);

/** For a command that needs only some of the server's variables. */
export const readVariable = (
  name: 'DATABASE_URL' | 'CITY_DATA_DIRECTORY',
  environment: Environment,
): string =>
  parseEnvironment(z.object({ [name]: environmentSchema.shape[name] }), environment)[name] as string;
