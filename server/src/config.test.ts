import { describe, expect, it } from 'vitest';
import { readServerEnvironment } from './config';

const ENVIRONMENT = {
  DATABASE_URL: 'postgresql://porchplate@localhost/porchplate',
  PUBLIC_URL: 'https://api.example.com',
  AUTH_SECRET: '0123456789abcdef0123456789abcdef',
  SMTP_URL: 'smtps://user:password@smtp.example.com',
  MAIL_FROM: 'Porchplate <hello@example.com>',
  PHOTO_DIRECTORY: 'photos',
  REGION_DIRECTORY: 'region',
};

describe('readServerEnvironment', () => {
  it.each(Object.keys(ENVIRONMENT))('requires %s', name => {
    expect(() => readServerEnvironment({ ...ENVIRONMENT, [name]: ' ' })).toThrow(new RegExp(`^${name} is required$`));
  });

  it.each([
    ['AUTH_SECRET', '0123456789abcdef'],
    ['AUTH_SECRET', 'a'.repeat(64)],
    ['PUBLIC_URL', 'http://api.example.com'],
    ['PUBLIC_URL', 'api.example.com'],
    ['DATABASE_URL', 'mysql://localhost/porchplate'],
    ['SMTP_URL', 'smtp.example.com:587'],
    ['MAIL_FROM', 'Porchplate'],
    ['PORT', '70000'],
    ['METRICS_PORT', 'on'],
    ['TRUSTED_PROXIES', '10.0.0.1,*'],
  ])('names %s when it is %s', (name, value) => {
    expect(() => readServerEnvironment({ ...ENVIRONMENT, [name]: value })).toThrow(new RegExp(`^${name} must be`));
  });

  it('names every invalid variable at once', () => {
    expect(() => readServerEnvironment({ ...ENVIRONMENT, SMTP_URL: '', MAIL_FROM: '' })).toThrow(
      'SMTP_URL is required\nMAIL_FROM is required',
    );
  });

  it('listens on loopback by default', () => {
    expect(readServerEnvironment(ENVIRONMENT)).toMatchObject({ HOST: '127.0.0.1', METRICS_HOST: '127.0.0.1' });
  });

  it('removes the trailing slash of PUBLIC_URL', () => {
    const { PUBLIC_URL } = readServerEnvironment({ ...ENVIRONMENT, PUBLIC_URL: 'https://api.example.com/' });

    expect(PUBLIC_URL).toBe('https://api.example.com');
  });

  it('reads TRUSTED_PROXIES as a list', () => {
    const { TRUSTED_PROXIES } = readServerEnvironment({ ...ENVIRONMENT, TRUSTED_PROXIES: '10.0.0.0/8, ::1' });

    expect(TRUSTED_PROXIES).toEqual(['10.0.0.0/8', '::1']);
  });
});
