import { expect, it } from 'vitest';
import { createCustomer } from '../../test/factories/users';
import { pool } from '../../test/testServer';

it('serves a retried request after a migration has added a column', async () => {
  const customer = await createCustomer();
  await pool.query('alter table users add column added_column text');
  await customer.get('/me');

  const response = await customer.get('/me');

  expect(response.status).toBe(200);
});
