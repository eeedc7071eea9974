import { expect, onTestFinished } from 'vitest';
import { startWorkers } from '../../../src/jobs/worker.js';
import { waitUntil } from '../../support/polling.js';

/** `run()` stays pending until `finish()` is called or the test ends. */
export function createHangingCall() {
  let finishCall;
  const completion = new Promise((resolve) => (finishCall = resolve));
  onTestFinished(() => finishCall());
  const call = {
    startCount: 0,
    run() {
      call.startCount += 1;
      return completion;
    },
    finish: () => finishCall(),
    waitForStart: (count = 1) =>
      waitUntil(() => expect(call.startCount).toBeGreaterThanOrEqual(count)),
  };
  return call;
}

/** Runs the production workers on the test server's context until the test ends. */
export async function startTestWorkers(server) {
  onTestFinished(await startWorkers(server.context));
}

export function listJobs(server, taskName) {
  return server.queryRows('SELECT * FROM graphile_worker.jobs WHERE task_identifier = $1', [
    taskName,
  ]);
}
