#!/usr/bin/env node
import dotenv from 'dotenv';
import { readSettings } from './env.js';
import { runUntilStopped } from './lifecycle.js';
import { startServer } from './server.js';

function welcome({ url, servesWeb, parts: { settings, codeSender } }) {
  const signIn = codeSender.printsCodes ? 'Sign-in codes are printed here.' : null;
  const unreachable = settings.production && !settings.smtpUrl && !settings.smsUrl;
  return [
    'Driver Verification Ride is running.',
    servesWeb ? `Open ${url}` : `The API is at ${url}/api (npm start adds the web app).`,
    settings.firstAdmin
      ? `To become the first admin, sign in as ${settings.firstAdmin}`
      : 'Set FIRST_ADMIN to the contact who should become the first admin.',
    unreachable ? 'Nobody can sign in until SMTP_URL or SMS_URL is set.' : signIn,
  ];
}

dotenv.config({ quiet: true });
await runUntilStopped(() => startServer(readSettings(process.env)), welcome);
