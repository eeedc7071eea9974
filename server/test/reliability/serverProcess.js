import { fork } from 'node:child_process';
import { once } from 'node:events';
import { onTestFinished } from 'vitest';

/**
 * Runs a server with the fake gateway in a child process until the test ends. `exitSignal` resolves
 * to the signal that ended it.
 * @param {{ killAfter?: { methodName: string, callCount: number } }} options The gateway call after
 *   which the process kills itself.
 */
export async function startServerProcess(server, { killAfter } = {}) {
  const options = JSON.stringify({ clockTime: server.clock.now(), killAfter });
  const child = fork(new URL('serverProcessEntry.js', import.meta.url), [options], {
    execArgv: [],
    env: {
      ...process.env,
      DATABASE_URL: server.context.config.databaseUrl,
      SMTP_URL: server.mailbox.url,
    },
  });
  const exitSignal = once(child, 'exit').then(([, signal]) => signal);
  async function killProcess() {
    child.kill('SIGKILL');
    await exitSignal;
  }
  onTestFinished(killProcess);

  const [{ url }] = await once(child, 'message');
  return { url, exitSignal, killProcess };
}
