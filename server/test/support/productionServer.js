import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { onTestFinished } from 'vitest';
import { createApiClient } from './apiClient.js';

const SERVER_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));
const NODE_COMMAND = [process.execPath, 'src/main.js'];

/** The child process inherits only PostgreSQL's own variables, such as PGUSER and PGPASSWORD. */
function createProcessOptions(environment) {
  const postgresVariables = Object.entries(process.env).filter(([name]) => name.startsWith('PG'));
  return {
    cwd: SERVER_DIRECTORY,
    env: { ...Object.fromEntries(postgresVariables), ...environment },
  };
}

async function findFreePort() {
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address();
  await once(listener.close(), 'close');
  return port;
}

/** Runs a script of the server to its end, and returns `{ code, stdout, stderr }`. */
export function runScript(scriptPath, environment) {
  const options = createProcessOptions(environment);
  return promisify(execFile)(process.execPath, [scriptPath], options).then(
    (output) => ({ code: 0, ...output }),
    (error) => error,
  );
}

function waitForListening(child) {
  return new Promise((resolve, reject) => {
    const lines = [];
    createInterface(child.stdout).on('line', (line) => {
      lines.push(line);
      if (line.includes('"listening"')) resolve([...lines]);
    });
    child.once('exit', (code) => reject(new Error(`src/main.js exited with code ${code}`)));
  });
}

/** The variables that run src/main.js on the database and the mailbox of the test server. */
export function createEnvironment({ context: { config } }) {
  return {
    DATABASE_URL: config.databaseUrl,
    HOST: '127.0.0.1',
    PUBLIC_URL: config.publicUrl,
    SMTP_URL: config.smtpUrl,
    MAIL_FROM: config.mailFrom,
    OPERATOR_EMAIL: config.operatorEmail,
    PHOTO_DIRECTORY: config.photoDirectory,
  };
}

/**
 * Runs src/main.js in a child process until the test ends, on the database and the mailbox of the
 * test server. The process has no gateway or notifier, and reads the real clock.
 */
export async function startProductionServer(server, environment = {}, command = NODE_COMMAND) {
  const port = await findFreePort();
  const options = createProcessOptions({
    ...createEnvironment(server),
    PORT: port,
    ...environment,
  });
  const child = spawn(command[0], command.slice(1), {
    ...options,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exitCode = once(child, 'exit').then(([code]) => code);
  onTestFinished(async () => {
    child.kill('SIGKILL');
    await exitCode;
  });
  const startupLogLines = await waitForListening(child);

  const url = `http://127.0.0.1:${port}`;
  return {
    url,
    /** What the process logged until it was listening. */
    startupLogLines,
    /** A signed-out visitor's client. */
    api: createApiClient(url),
    createUserApi: (token) => createApiClient(url, token),
    sendSignal: (signal) => child.kill(signal),
    exitCode,
  };
}
