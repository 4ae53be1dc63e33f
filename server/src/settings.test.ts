import { expect, test } from 'vitest';

import { readSettings } from './settings';

test('with nothing set it is private, and the demo has its own folder', () => {
  const settings = readSettings({ HOST: ' ', DATABASE_URL: '' }, 'real');
  expect(settings).toMatchObject({ host: '127.0.0.1', port: 3000, trustedProxies: [] });
  expect(settings.databaseUrl).toBeUndefined();
  expect(readSettings({}, 'demo').databaseFile).not.toBe(settings.databaseFile);
});

test.each([
  ['PORT', 'eighty'],
  ['PORT', '70000'],
  ['HOST', 'http://0.0.0.0'],
  ['DATABASE_URL', 'mysql://club:hunter2@db/club'],
  ['PUBLIC_URL', 'scores.example.net'],
  ['PUBLIC_URL', 'https://example.org/scores'],
  ['SMTP_URL', 'mail.example.net:25'],
  ['MAIL_FROM', 'nobody'],
  ['SMS_WEBHOOK_URL', 'https://club:hunter2@sms.example.org'],
  ['TRUST_PROXY', 'true'],
  ['REQUESTS_PER_MINUTE', '-5'],
  ['LOG_LEVEL', 'loud'],
])('%s=%s is refused by name, without its value', (name, value) => {
  const read = () => readSettings({ [name]: value }, 'real');
  expect(read).toThrow(new RegExp(`^${name} must `));
  expect(read).not.toThrow(value);
});
