#!/usr/bin/env node
import dotenv from 'dotenv';
import { readSettings } from './env.js';
import { runUntilStopped } from './lifecycle.js';
import { startServer } from './server.js';

function welcome({ url, servesWeb, parts: { settings, codeSender } }) {
  const { production, firstAdmin, publicUrl } = settings;
  const opening = servesWeb
    ? `Open ${url}`
    : `The API is at ${url}/api (npm start adds the web app).`;
  return [
    'Driver Verification Ride is running.',
    production ? `Listening on ${url} for ${publicUrl}` : opening,
    firstAdmin
      ? `To become the first admin, sign in as ${production ? 'FIRST_ADMIN.' : firstAdmin}`
      : 'Set FIRST_ADMIN to the contact who should become the first admin.',
    codeSender.printsCodes && 'Sign-in codes are printed here.',
  ];
}

dotenv.config({ quiet: true });
await runUntilStopped(() => startServer(readSettings(process.env)), welcome);
