import { cleanEnv, email, host, num, port, str, url } from 'envalid';

const VARIABLES = {
  DATABASE_URL: str({ desc: 'PostgreSQL connection URL' }),
  DATABASE_POOL_SIZE: num({ default: 10 }),
  DATABASE_TIMEOUT_MS: num({ default: 8000 }),
  ADAPTER_TIMEOUT_MS: num({ default: 10_000 }),
  HOST: host({ default: '::' }),
  PORT: port({ default: 4000 }),
  PUBLIC_URL: url({ desc: 'https address at which clients reach this server' }),
  SMTP_URL: url({ desc: 'smtp:// or smtps:// URL of the mail server' }),
  MAIL_FROM: str({ desc: 'From header of outgoing mail' }),
  OPERATOR_EMAIL: email({ desc: 'address that receives reports and support requests' }),
  PHOTO_DIRECTORY: str({ desc: 'directory that stores uploaded photos' }),
  TRUSTED_PROXY_COUNT: num({ default: undefined }),
  SIGN_IN_LIMIT_PER_IP: num({ default: 60 }),
  LOG_LEVEL: str({ default: 'info', choices: ['debug', 'info', 'warn', 'error', 'silent'] }),
  PAYMENT_GATEWAY_MODULE: str({ default: '' }),
  NOTIFIER_MODULE: str({ default: '' }),
  APP_STORE_URL: str({ default: '' }),
  PLAY_STORE_URL: str({ default: '' }),
  APPLE_APP_ID: str({ default: '' }),
  ANDROID_PACKAGE: str({ default: '' }),
  ANDROID_CERT_FINGERPRINTS: str({ default: '' }),
};

// Express's names for the loopback and private address ranges.
const PRIVATE_NETWORKS = ['loopback', 'linklocal', 'uniquelocal'];

function throwConfigError({ errors }) {
  const problems = Object.entries(errors).map(([name, error]) => `${name} (${error.message})`);
  if (problems.length > 0) {
    throw new Error(`Missing or invalid environment variables: ${problems.join('; ')}`);
  }
}

/** Reads DATABASE_URL alone, for the commands that need nothing else. */
export function readDatabaseUrl(environment = process.env) {
  const { DATABASE_URL } = VARIABLES;
  return cleanEnv(environment, { DATABASE_URL }, { reporter: throwConfigError }).DATABASE_URL;
}

/** Validates the environment, and throws an error that names every bad variable. */
export function readConfig(environment = process.env) {
  const values = cleanEnv(environment, VARIABLES, { reporter: throwConfigError });
  return {
    databaseUrl: values.DATABASE_URL,
    databasePoolSize: values.DATABASE_POOL_SIZE,
    databaseTimeoutMs: values.DATABASE_TIMEOUT_MS,
    adapterTimeoutMs: values.ADAPTER_TIMEOUT_MS,
    host: values.HOST,
    port: values.PORT,
    publicUrl: new URL(values.PUBLIC_URL).origin,
    smtpUrl: values.SMTP_URL,
    mailFrom: values.MAIL_FROM,
    operatorEmail: values.OPERATOR_EMAIL,
    photoDirectory: values.PHOTO_DIRECTORY,
    trustedProxies: values.TRUSTED_PROXY_COUNT ?? PRIVATE_NETWORKS,
    signInLimitPerIp: values.SIGN_IN_LIMIT_PER_IP,
    logLevel: values.LOG_LEVEL,
    paymentGatewayModule: values.PAYMENT_GATEWAY_MODULE,
    notifierModule: values.NOTIFIER_MODULE,
    appStoreUrl: values.APP_STORE_URL,
    playStoreUrl: values.PLAY_STORE_URL,
    appleAppId: values.APPLE_APP_ID,
    androidPackage: values.ANDROID_PACKAGE,
    androidCertFingerprints: values.ANDROID_CERT_FINGERPRINTS.split(/[\s,]+/).filter(Boolean),
  };
}
