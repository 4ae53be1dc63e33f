import { SIGN_IN_CODE_MINUTES } from '@club-scoreboard/core';
import { setTimeout as delay } from 'node:timers/promises';
import { createTransport } from 'nodemailer';

import type { Context } from '../context';
import { Refusal } from '../Refusal';
import type { Address } from './users';

/** For each answer of the sender, and for a whole mail. The app waits longer than both. */
const TIMEOUT_MS = 10_000;
const MAIL_TIMEOUT_MS = 25_000;
const APP_SCHEME = 'clubscoreboard';

export type Delivery = 'mail' | 'text' | 'terminal';

interface Secrets {
  code: string;
  linkToken: string;
  /** The invitation that led to this sign-in, since the link may open in another browser. */
  invitation?: string;
}

function linkPath({ linkToken, invitation }: Secrets): string {
  return `sign-in?${new URLSearchParams({ ...(invitation && { invitation }), linkToken })}`;
}

function webLink(context: Context, secrets: Secrets): string {
  return `${context.publicUrl()}/${linkPath(secrets)}`;
}

async function failAfter(ms: number): Promise<never> {
  await delay(ms, undefined, { ref: false });
  throw new Error(`It took over ${ms / 1000} s`);
}

async function sendMail(
  context: Context,
  url: string,
  to: string,
  secrets: Secrets,
): Promise<void> {
  const { hostname } = new URL(context.publicUrl());
  await createTransport({
    url,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  }).sendMail({
    from: { name: 'Club Scoreboard', address: context.settings.mailFrom ?? `no-reply@${hostname}` },
    to: { name: '', address: to },
    subject: 'Sign in to Club Scoreboard',
    text: [
      `Open this link to sign in:\n${webLink(context, secrets)}`,
      `In the phone app, use this one:\n${APP_SCHEME}://${linkPath(secrets)}`,
      `Or enter the code ${secrets.code} where you asked for it.`,
      `It works once, for ${SIGN_IN_CODE_MINUTES} minutes. If you did not ask, ignore this mail.`,
    ].join('\n\n'),
  });
}

async function sendText(context: Context, url: string, to: string, code: string): Promise<void> {
  const token = context.settings.smsWebhookToken;
  const response = await fetch(url, {
    method: 'POST',
    headers: {
      'content-type': 'application/json',
      ...(token && { authorization: `Bearer ${token}` }),
    },
    body: JSON.stringify({ to, text: `${code} is your Club Scoreboard code.` }),
    redirect: 'error',
    signal: AbortSignal.timeout(TIMEOUT_MS),
  });
  await response.body?.cancel();
  if (!response.ok) throw new Error(`It answered ${response.status}`);
}

export async function deliver(context: Context, to: Address, secrets: Secrets): Promise<Delivery> {
  const { smtpUrl, smsWebhookUrl } = context.settings;
  const failed = (setting: string, noun: string) => (error: Error) => {
    // A server that refuses a message may quote it.
    const reason = error.message.replaceAll(secrets.code, '…').replaceAll(secrets.linkToken, '…');
    context.log.error(`Sending through ${setting} failed: ${reason}`);
    throw new Refusal(
      'delivery_failed',
      `The ${noun} could not be sent. Try again, or tell whoever runs the server.`,
    );
  };
  if ('email' in to && smtpUrl) {
    const sending = sendMail(context, smtpUrl, to.email, secrets);
    await Promise.race([sending, failAfter(MAIL_TIMEOUT_MS)]).catch(failed('SMTP_URL', 'mail'));
    return 'mail';
  }
  if ('phone' in to && smsWebhookUrl) {
    await sendText(context, smsWebhookUrl, to.phone, secrets.code).catch(
      failed('SMS_WEBHOOK_URL', 'text'),
    );
    return 'text';
  }
  context.print(
    'email' in to
      ? `Sign-in code for ${to.email}: ${secrets.code}, or open ${webLink(context, secrets)}`
      : `Sign-in code for ${to.phone}: ${secrets.code}`,
  );
  return 'terminal';
}
