import { describe, expect, it } from 'vitest';
import { anonymous } from '../../test/client';
import { createCustomer } from '../../test/factories/users';
import { logLines } from '../../test/testServer';

function findLogEntry(response) {
  return logLines.map(line => JSON.parse(line)).find(entry => entry.requestId === response.headers['x-request-id']);
}

describe('the request log', () => {
  it("has the route pattern and status under the response's request id", async () => {
    const response = await anonymous.get('/photos/00000000-0000-4000-8000-000000000000');

    await expect.poll(() => findLogEntry(response)).toMatchObject({ route: '/photos/:id', statusCode: 404 });
  });

  it.each(['/live/private-value', '/geo/resolve?q=private-value', '/private-value'])('omits the URL %s', async url => {
    const response = await anonymous.get(url);
    await expect.poll(() => findLogEntry(response)).toBeDefined();

    expect(logLines.join()).not.toContain('private-value');
  });
});

describe('request bodies', () => {
  it.each(['application/json', 'application/x-www-form-urlencoded', 'multipart/form-data'])(
    'accepts an empty body of type %s on an action',
    async contentType => {
      const customer = await createCustomer();

      const response = await customer.post('/auth/sign-out', Buffer.alloc(0), {
        headers: { 'content-type': contentType },
      });

      expect(response.status).toBe(204);
    },
  );

  it('refuses JSON over 64 KiB', async () => {
    const response = await anonymous.post('/auth/code', { email: 'x'.repeat(64 * 1024) });

    expect(response).toMatchObject({ status: 413, data: { error: { code: 'payload_too_large' } } });
  });
});
