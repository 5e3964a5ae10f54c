import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { createOrderInStatus } from '../../test/factories/orders';
import { context, listNotificationKinds, pool } from '../../test/testServer';
import { runDueJobs } from './runDueJobs';
import { applyRules } from './timedRule';
import { startWorker } from './worker';

async function startTestWorker() {
  const worker = await startWorker(context, pool);
  onTestFinished(worker.stop);
}

function listPushKinds(user) {
  return context.pushSender.listPushes(user.id).map(push => push.kind);
}

describe('the worker', () => {
  it('delivers a notification that is stored while it runs', async () => {
    await startTestWorker();

    const { chef } = await createOrderInStatus('requested');

    await expect.poll(() => listPushKinds(chef)).toEqual(['order_requested']);
  });

  it('applies the rules that became due before it started', async () => {
    const { customer } = await createOrderInStatus('requested');
    context.clock.advance(24 * 3600);

    await startTestWorker();

    await expect.poll(() => listNotificationKinds(customer.id)).toEqual(['order_cancelled']);
  });

  it('delivers a job that a killed process had locked', async () => {
    const { chef } = await createOrderInStatus('requested');
    await pool.query(
      "update graphile_worker._private_jobs set locked_by = 'killed', locked_at = now() - interval '3 minutes'",
    );

    await runDueJobs(context);

    expect(listPushKinds(chef)).toEqual(['order_requested']);
  });

  it('continues after a rule that fails', async () => {
    const laterRule = vi.fn();

    await applyRules(context, [vi.fn().mockRejectedValue(new Error('rule failed')), laterRule]);

    expect(laterRule).toHaveBeenCalledOnce();
  });
});

describe('runDueJobs', () => {
  it('resolves after one delivery, also beside a running worker', async () => {
    await startTestWorker();
    const { chef } = await createOrderInStatus('requested');

    await runDueJobs(context);

    expect(listPushKinds(chef)).toEqual(['order_requested']);
  });
});
