import path from 'node:path';
import compression from 'compression';
import express from 'express';
import helmet from 'helmet';

// Expo puts a content hash in the name of everything under these folders.
const HASHED_FOLDERS = /^\/(_expo|assets)\//;

function policyFor({ mapTilesUrl }) {
  const tileOrigins = mapTilesUrl ? [new URL(mapTilesUrl.replace('{s}', '*')).origin] : [];
  return {
    defaultSrc: ["'self'"],
    styleSrc: ["'self'", "'unsafe-inline'"],
    imgSrc: ["'self'", 'blob:', 'data:', ...tileOrigins],
    connectSrc: ["'self'", 'blob:', 'data:'],
    baseUri: ["'none'"],
    objectSrc: ["'none'"],
    frameAncestors: ["'none'"],
  };
}

/** The web build. Any other page address gets the app, whose navigation reads it. */
export function webApp(settings) {
  const setHeaders = (res) =>
    res.set(
      'Cache-Control',
      HASHED_FOLDERS.test(res.req.path) ? 'public, max-age=31536000, immutable' : 'no-cache',
    );

  return express
    .Router()
    .use(
      helmet({
        contentSecurityPolicy: { useDefaults: false, directives: policyFor(settings) },
        strictTransportSecurity: false,
      }),
      compression(),
      express.static(settings.webDir, { setHeaders }),
    )
    .get('/*page', (req, res, next) =>
      path.extname(req.path) ? next() : res.sendFile('index.html', { root: settings.webDir }),
    );
}
