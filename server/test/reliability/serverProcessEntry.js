// The entry point of startServerProcess: the dev app on the test's database and at the test's time,
// without a job runner. It reports its URL to the parent.

import { createDevApp } from '../../dev/app.js';
import { createFakeClock } from '../../dev/clock.js';
import { createDevContext, readDevConfig } from '../../dev/context.js';

/**
 * Kills the process when a call has taken effect at the gateway and the database has no record of
 * it.
 */
function killAfterGatewayCall(gateway, { methodName, callCount }) {
  const callMethod = gateway[methodName];
  let completedCallCount = 0;
  gateway[methodName] = async (input) => {
    const result = await callMethod(input);
    completedCallCount += 1;
    if (completedCallCount === callCount) process.kill(process.pid, 'SIGKILL');
    return result;
  };
}

const { clockTime, killAfter } = JSON.parse(process.argv[2]);
const clock = createFakeClock();
clock.set(clockTime);
const context = await createDevContext(readDevConfig(process.env), { clock });
if (killAfter) killAfterGatewayCall(context.paymentGateway, killAfter);

const httpServer = createDevApp(context).listen(0, '127.0.0.1', () => {
  process.send({ url: `http://127.0.0.1:${httpServer.address().port}` });
});
