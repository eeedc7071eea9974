// `npm run dev`: starts the dev API and Expo, prints their addresses, and stops both together.

const { spawn } = require('node:child_process');
const { existsSync } = require('node:fs');
const { networkInterfaces } = require('node:os');
const path = require('node:path');

const QRCode = require('qrcode');

const { probePort, waitForUrl } = require('./ports');

const DEV_DIRECTORY = path.resolve(__dirname, '..');
const SERVER_DIRECTORY = path.resolve(__dirname, '../../server');
const PORTS = { PORT: process.env.PORT ?? '4000', METRO_PORT: process.env.METRO_PORT ?? '8081' };

const childProcesses = [];

function stopChildProcesses() {
  childProcesses.forEach((childProcess) => childProcess.kill());
}

function startNodeProcess(args, { cwd, env, stdin }) {
  const childProcess = spawn(process.execPath, args, {
    cwd,
    env: { ...process.env, ...env },
    stdio: [stdin, 'inherit', 'inherit'],
  });
  childProcesses.push(childProcess);
  childProcess.on('exit', (exitCode) => {
    process.exitCode ??= exitCode ?? 0;
    stopChildProcesses();
  });
  return childProcess;
}

async function assertReadyToStart() {
  if (!existsSync(path.join(SERVER_DIRECTORY, 'node_modules'))) {
    throw new Error("The server's packages are missing. Run: npm ci --prefix server");
  }
  for (const [name, port] of Object.entries(PORTS)) {
    await probePort(Number(port)).catch((error) => {
      const cause = error.code === 'EADDRINUSE' ? 'is in use' : `is not usable (${error.code})`;
      throw new Error(`Port ${port} ${cause}. Free it, or set ${name} to another port.`);
    });
  }
}

function getLanHostname() {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === 'IPv4' && !internal);
  return process.env.REACT_NATIVE_PACKAGER_HOSTNAME ?? lanInterface?.address ?? 'localhost';
}

async function printAddresses() {
  const phoneUrl = `exp://${getLanHostname()}:${PORTS.METRO_PORT}`;
  // In a terminal Expo prints the QR code itself.
  if (!process.stdout.isTTY) {
    console.log(await QRCode.toString(phoneUrl, { type: 'utf8' }));
  }
  console.log(`
  Phone    ${phoneUrl} (scan the QR code; see docs/phone.md)
  Preview  http://localhost:${PORTS.METRO_PORT}
  Site     http://localhost:${PORTS.PORT} (also the API)
  Mailbox  http://localhost:${PORTS.PORT}/dev/mailbox
  Logins   dev/README.md
`);
}

async function startDevelopment() {
  await assertReadyToStart();
  process.on('SIGINT', stopChildProcesses);
  process.on('SIGTERM', stopChildProcesses);

  const server = startNodeProcess(['dev/main.js'], {
    cwd: SERVER_DIRECTORY,
    env: { PORT: PORTS.PORT },
    stdin: 'ignore',
  });
  if (!(await waitForUrl(`http://localhost:${PORTS.PORT}/health`, server))) {
    return;
  }

  const expoArgs = [require.resolve('expo/bin/cli'), 'start', '--port', PORTS.METRO_PORT];
  const expo = startNodeProcess(expoArgs, {
    cwd: DEV_DIRECTORY,
    // Offline mode needs no Expo account and still serves the local network.
    env: { EXPO_OFFLINE: '1', EXPO_PUBLIC_API_PORT: PORTS.PORT },
    stdin: 'inherit',
  });
  if (await waitForUrl(`http://localhost:${PORTS.METRO_PORT}/status`, expo)) {
    await printAddresses();
  }
}

startDevelopment().catch((error) => {
  console.error(error.message);
  process.exitCode = 1;
  stopChildProcesses();
});
