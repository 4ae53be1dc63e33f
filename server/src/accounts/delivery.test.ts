import { api } from '@club-scoreboard/core';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { createServer as createTcpServer } from 'node:net';
import { json, text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test } from 'vitest';

import { testServer } from '../testing';

const email = 'asha@example.org';
const phone = '+447700900123';

async function listen(server) {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const close = () => new Promise((resolve) => server.close(resolve));
  onTestFinished(close);
  return { port: (server.server ?? server).address().port, close };
}

async function mailServer({ refuse = false } = {}) {
  const mails = [];
  const smtp = new SMTPServer({
    allowInsecureAuth: true,
    disableReverseLookup: true,
    disabledCommands: ['STARTTLS'],
    onAuth: ({ username, password }, _session, done) =>
      password === 'p@ss' ? done(null, { user: username }) : done(new Error('Wrong password')),
    onData: async (stream, { envelope }, done) => {
      const body = (await text(stream)).replaceAll('=\r\n', '').replaceAll('=3D', '=');
      mails.push({
        from: envelope.mailFrom.address,
        to: envelope.rcptTo.map((r) => r.address),
        body,
      });
      done(refuse ? new Error(`Spam: ${/linkToken=\S+/.exec(body)}`) : null);
    },
  });
  const { port, close } = await listen(smtp);
  return { mails, close, url: `smtp://club:p%40ss@127.0.0.1:${port}` };
}

async function textServer(status = 200) {
  const texts = [];
  const { port, close } = await listen(
    createServer(async (request, response) => {
      texts.push({ authorization: request.headers.authorization, ...(await json(request)) });
      response.writeHead(status, { location: '/elsewhere', connection: 'close' }).end();
    }),
  );
  return { texts, close, url: `http://127.0.0.1:${port}/send` };
}

async function expectFailure(env, body) {
  const server = await testServer({ env: { ...env, LOG_LEVEL: 'info' } });
  const asked = server.anonymous.call(api.requestSignIn, { body });
  await expect(asked).rejects.toMatchObject({ status: 502, code: 'delivery_failed' });
  expect(server.printed).toEqual([]);
  expect(server.logged.join('')).toContain(`through ${Object.keys(env)[0]} failed`);
  return server.logged.join('');
}

test('a mail has links for the browser and the app, and a code', async () => {
  const { mails, url } = await mailServer();
  const { anonymous, printed } = await testServer({
    env: { SMTP_URL: url, PUBLIC_URL: 'https://scores.example.org', MAIL_FROM: 'hi@example.org' },
  });
  expect(await anonymous.call(api.requestSignIn, { body: { email } })).toEqual({
    delivery: 'mail',
  });
  expect(mails).toMatchObject([{ from: 'hi@example.org', to: [email] }]);
  const [, linkToken] = /https:\/\/scores.example.org\/sign-in\?linkToken=(\S+)/.exec(
    mails[0].body,
  );
  expect(mails[0].body).toContain(`clubscoreboard://sign-in?linkToken=${linkToken}`);
  expect(mails[0].body).toMatch(/code \d{6}/);
  expect(await anonymous.call(api.verifySignIn, { body: { linkToken } })).toHaveProperty('token');
  expect(printed).toEqual([]);
});

test('a mail goes out with SMTP_URL as the only setting', async () => {
  const { mails, url } = await mailServer();
  const { anonymous } = await testServer({ env: { SMTP_URL: url } });
  await anonymous.call(api.requestSignIn, { body: { email } });
  expect(mails).toHaveLength(1);
});

test('a refused mail is reported, without its link', async () => {
  const { mails, url } = await mailServer({ refuse: true });
  const log = await expectFailure({ SMTP_URL: url }, { email });
  expect(log).not.toContain(/linkToken=(\S+)/.exec(mails[0].body)[1]);
});

test('a wrong mail password, and a mail server that is down, are reported', async () => {
  const { url, close } = await mailServer();
  await expectFailure({ SMTP_URL: url.replace('p%40ss', 'wrong') }, { email });
  await close();
  await expectFailure({ SMTP_URL: url }, { email });
});

test('a text is posted to the webhook, and its code signs in', async () => {
  const { texts, url } = await textServer();
  const { anonymous } = await testServer({
    env: { SMS_WEBHOOK_URL: url, SMS_WEBHOOK_TOKEN: 'key' },
  });
  expect(await anonymous.call(api.requestSignIn, { body: { phone } })).toEqual({
    delivery: 'text',
  });
  expect(texts).toMatchObject([{ to: phone, authorization: 'Bearer key' }]);
  const [code] = /\d{6}/.exec(texts[0].text);
  expect(await anonymous.call(api.verifySignIn, { body: { phone, code } })).toHaveProperty('token');
});

test.each([500, 401, 307])('a webhook that answers %i is a failure', async (status) => {
  const { texts, url } = await textServer(status);
  await expectFailure({ SMS_WEBHOOK_URL: url }, { phone });
  expect(texts).toHaveLength(1);
});

test('a send that failed uses no allowance, and leaves no code to guess at', async () => {
  const { texts, url } = await textServer(500);
  const { anonymous } = await testServer({ env: { SMS_WEBHOOK_URL: url, LOG_LEVEL: 'silent' } });
  for (let tries = 0; tries < 25; tries++) {
    expect((await anonymous.send(api.requestSignIn, { body: { phone } })).status).toBe(502);
  }
  const body = { phone, code: /\d{6}/.exec(texts.at(-1).text)[0] };
  await expect(anonymous.call(api.verifySignIn, { body })).rejects.toThrow('Code not found');
});

test('a webhook that is down is a failure', async () => {
  const { url, close } = await textServer();
  await close();
  await expectFailure({ SMS_WEBHOOK_URL: url }, { phone });
});

test('a mail server and a webhook that never answer are given up on', async () => {
  const { port } = await listen(createTcpServer((socket) => socket.resume().on('error', () => {})));
  await Promise.all([
    expectFailure({ SMTP_URL: `smtp://127.0.0.1:${port}` }, { email }),
    expectFailure({ SMS_WEBHOOK_URL: `http://127.0.0.1:${port}` }, { phone }),
  ]);
});
