import { describe, expect, it, onTestFinished } from 'vitest';
import { createOrderInStatus } from '../../../test/factories/orders';
import { startSmtpServer } from '../../../test/smtpServer';
import { context, logLines, pool } from '../../../test/testServer';
import { createSmtpMailer } from '../../infrastructure/mailer';
import { runDueJobs } from '../../jobs/runDueJobs';
import { createEmailPushSender } from './emailPushSender';
import { enqueueNotifications } from './enqueue';

/** Delivers the queued notifications to a new SMTP server, and returns the user's mails. */
async function deliverMails(user, serverOptions = {}) {
  const smtpServer = await startSmtpServer(serverOptions);
  onTestFinished(smtpServer.stop);
  const mailer = createSmtpMailer(smtpServer.url, 'Porchplate <hello@porchplate.example>');
  await runDueJobs({ ...context, pushSender: createEmailPushSender(context.database, mailer) });
  return smtpServer.mails.filter(mail => mail.recipients.includes(user.email));
}

function notifyCustomer({ customer, order }, kind) {
  return enqueueNotifications(
    context.database,
    [{ userId: customer.id, kind, orderId: order.id }],
    context.clock.now(),
  );
}

describe('the e-mail PushSender', () => {
  it("mails a notification in the recipient's language", async () => {
    const { customer } = await createOrderInStatus('accepted');
    await customer.patch('/me/settings', { language: 'es' });

    const mails = await deliverMails(customer);

    expect(mails).toMatchObject([
      { subject: 'Priya aceptó tu pedido', text: expect.stringContaining('Abre Porchplate') },
    ]);
  });

  it("escapes a user's name in the HTML part", async () => {
    const { chef } = await createOrderInStatus('requested', { customerFields: { displayName: '<img src=x>' } });

    const [mail] = await deliverMails(chef);

    expect(mail.html).toContain('New order from &lt;img src=x&gt;</h1>');
  });

  it('does not mail "nearby"', async () => {
    const scenario = await createOrderInStatus('requested');
    await notifyCustomer(scenario, 'nearby');

    expect(await deliverMails(scenario.customer)).toEqual([]);
  });

  it.each([
    { pauseMinutes: 14, expectedMailCount: 1 },
    { pauseMinutes: 15, expectedMailCount: 2 },
  ])('sends $expectedMailCount mails for two messages $pauseMinutes minutes apart', async testCase => {
    const scenario = await createOrderInStatus('requested');
    await notifyCustomer(scenario, 'message');
    context.clock.advance(testCase.pauseMinutes * 60);
    await notifyCustomer(scenario, 'message');

    expect(await deliverMails(scenario.customer)).toHaveLength(testCase.expectedMailCount);
  });

  it('keeps a refused mail queued, with no address in the queue or the log', async () => {
    const { chef } = await createOrderInStatus('requested');

    await deliverMails(chef, { onRcptTo: ({ address }, _session, done) => done(new Error(`${address} is full`)) });

    const { rows } = await pool.query('select last_error from graphile_worker.jobs');
    expect(rows).toEqual([{ last_error: 'SMTP delivery failed with code EENVELOPE and reply 550' }]);
    expect(logLines.join()).not.toContain(chef.email);
  });
});
