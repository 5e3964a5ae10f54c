import { describe, expect, it, vi } from 'vitest';
import { anonymous } from '../../../test/client';
import { context } from '../../../test/testServer';

describe('the sign-in mail', () => {
  it.each([
    { language: undefined, expectedSubject: /^\d{6} is your Porchplate code$/ },
    { language: 'es', expectedSubject: /^\d{6} es tu código de Porchplate$/ },
  ])('is written for language $language', async ({ language, expectedSubject }) => {
    await anonymous.post('/auth/code', { email: 'sam@example.com', language });

    expect(context.mailer.mails[0].subject).toMatch(expectedSubject);
  });

  it('shows the same code in its HTML part', async () => {
    await anonymous.post('/auth/code', { email: 'sam@example.com' });

    expect(context.mailer.mails[0].html).toContain(`>${context.mailer.findLatestCode('sam@example.com')}<`);
  });

  it('answers 503 when it cannot be sent', async () => {
    vi.spyOn(context.mailer, 'send').mockRejectedValue(new Error('SMTP delivery failed'));

    const response = await anonymous.post('/auth/code', { email: 'sam@example.com' });

    expect(response.data.error.code).toBe('service_unavailable');
  });
});
