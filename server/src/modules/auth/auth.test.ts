import { describe, expect, it } from 'vitest';
import { anonymous, createClient, repeatRequest } from '../../../test/client';
import { createAccount, createCustomer } from '../../../test/factories/users';
import { advanceMinutes, context } from '../../../test/testServer';

const EMAIL = 'sam@example.com';

function requestCode(email = EMAIL, clientIp = '192.0.2.1') {
  return anonymous.post('/auth/code', { email }, { headers: { 'x-forwarded-for': clientIp } });
}

async function receiveCode(email = EMAIL) {
  await requestCode(email);
  return context.mailer.findLatestCode(email);
}

function verifyCode(code, email = EMAIL) {
  return anonymous.post('/auth/verify', { email, code });
}

function getWrongCode(code) {
  return String((Number(code) + 1) % 1_000_000).padStart(6, '0');
}

describe('sign-in codes', () => {
  it('gives a new address a session and no user', async () => {
    const response = await verifyCode(await receiveCode());

    expect(response.data).toEqual({ token: expect.any(String), user: null });
  });

  it('ignores letter case and surrounding spaces in the address', async () => {
    const customer = await createCustomer();

    const response = await verifyCode(await receiveCode(customer.email), ` ${customer.email.toUpperCase()} `);

    expect(response.data.user.id).toBe(customer.id);
  });

  it('accepts a code pasted with a space', async () => {
    const code = await receiveCode();

    const response = await verifyCode(`${code.slice(0, 3)} ${code.slice(3)}`);

    expect(response.status).toBe(200);
  });

  it('accepts a code typed in full-width digits', async () => {
    const code = await receiveCode();

    const response = await verifyCode(code.replace(/\d/g, digit => '０１２３４５６７８９'[digit]));

    expect(response.status).toBe(200);
  });

  it('accepts a code once when it is sent twice together', async () => {
    const code = await receiveCode();

    const responses = await repeatRequest(2, () => verifyCode(code));

    expect(responses.map(response => response.status).sort()).toEqual([200, 401]);
  });

  it('refuses a code after 10 minutes', async () => {
    const code = await receiveCode();
    await advanceMinutes(10);

    const response = await verifyCode(code);

    expect(response.data.error.code).toBe('invalid_code');
  });

  it.each([
    { wrongAttemptCount: 4, expectedStatus: 200 },
    { wrongAttemptCount: 5, expectedStatus: 401 },
  ])(
    'answers $expectedStatus to the right code after $wrongAttemptCount wrong attempts',
    async ({ wrongAttemptCount, expectedStatus }) => {
      const code = await receiveCode();
      await repeatRequest(wrongAttemptCount, () => verifyCode(getWrongCode(code)));

      const response = await verifyCode(code);

      expect(response.status).toBe(expectedStatus);
    },
  );

  it('names the field of a malformed address', async () => {
    const response = await requestCode('sam@');

    expect(response.data.error).toMatchObject({ code: 'validation_failed', field: 'email' });
  });
});

describe('sign-in code limits', () => {
  it('refuses the sixth code for an address from one IP for 15 minutes', async () => {
    await repeatRequest(5, () => requestCode());

    const response = await requestCode();

    expect(response).toMatchObject({ status: 429, headers: { 'retry-after': '900' } });
  });

  it('refuses the eleventh code of a day for an address from one IP', async () => {
    await repeatRequest(5, () => requestCode());
    await advanceMinutes(15);
    await repeatRequest(5, () => requestCode());
    await advanceMinutes(15);

    const response = await requestCode();

    expect(response.status).toBe(429);
  });

  it("does not let one IP exhaust an address's codes", async () => {
    await repeatRequest(25, () => requestCode());

    const response = await requestCode(EMAIL, '192.0.2.2');

    expect(response.status).toBe(204);
  });

  it('refuses the twenty-first code of a day for an address', async () => {
    await repeatRequest(20, index => requestCode(EMAIL, `192.0.2.${index}`));

    const response = await requestCode(EMAIL, '192.0.2.99');

    expect(response.status).toBe(429);
  });

  it('refuses the 201st code from one IP', async () => {
    await repeatRequest(200, index => requestCode(`user${index}@example.com`));

    const response = await requestCode();

    expect(response.status).toBe(429);
  });
});

describe('sessions', () => {
  it('refuses an unknown token', async () => {
    const response = await createClient('unknown').get('/me');

    expect(response.status).toBe(401);
  });

  it('requires a profile for other routes', async () => {
    const account = await createAccount();

    const response = await account.get('/me');

    expect(response.data.error.code).toBe('profile_required');
  });

  it('expires a session after 90 days', async () => {
    const customer = await createCustomer();
    context.clock.advance(90 * 24 * 3600);

    const response = await customer.get('/me');

    expect(response.status).toBe(401);
  });

  it('ends the session at sign-out', async () => {
    const customer = await createCustomer();

    await customer.post('/auth/sign-out');

    expect((await customer.get('/me')).status).toBe(401);
  });
});
