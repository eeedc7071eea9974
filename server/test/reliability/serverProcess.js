// A server process for seatRace.test.js: the production app with the fake gateway, on the
// test's database and at the test's time. It reports its port to the parent.

import { createFakeClock } from '../../dev/clock.js';
import { createDevContext, readDevConfig } from '../../dev/context.js';
import { createApp } from '../../src/app.js';

const clock = createFakeClock();
clock.set(process.env.CLOCK_TIME);
const context = await createDevContext(readDevConfig(process.env), { clock });

if (process.env.KILL_AT_CAPTURE) {
  const { capturePayment } = context.paymentGateway;
  // The worst moment to die: the card is charged, and the database does not know yet.
  context.paymentGateway.capturePayment = async (reference) => {
    await capturePayment(reference);
    process.kill(process.pid, 'SIGKILL');
  };
}

const httpServer = createApp(context).listen(0, '127.0.0.1', () => {
  process.send({ url: `http://127.0.0.1:${httpServer.address().port}` });
});
