import compression from 'compression';
import express from 'express';
import helmet from 'helmet';
import { appLinks } from './appLinks.js';
import { packedScripts } from './packedScripts.js';

// Expo puts a content hash in the name of everything under these folders.
const HASHED_FOLDERS = /^\/(_expo|assets)\//;
// A file's name, or anything under /.well-known.
const NOT_A_PAGE = /^\/\.|\.[^/]*$/;

function policyFor({ mapTilesUrl }) {
  const tileOrigins = mapTilesUrl ? [new URL(mapTilesUrl.replace('{s}', '*')).origin] : [];
  return {
    defaultSrc: ["'self'"],
    styleSrc: ["'self'", "'unsafe-inline'"],
    imgSrc: ["'self'", 'blob:', 'data:', ...tileOrigins],
    fontSrc: ["'self'", 'data:'],
    connectSrc: ["'self'", 'blob:', 'data:'],
    baseUri: ["'none'"],
    objectSrc: ["'none'"],
    frameAncestors: ["'none'"],
  };
}

/** For every page with scripts. Among them is `Referrer-Policy: no-referrer`. */
export const pageHeaders = (settings) =>
  helmet({
    contentSecurityPolicy: { useDefaults: false, directives: policyFor(settings) },
    strictTransportSecurity: false,
  });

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
      pageHeaders(settings),
      appLinks(settings),
      packedScripts(settings.webDir, setHeaders),
      compression(),
      express.static(settings.webDir, { setHeaders }),
    )
    .get('/*page', (req, res, next) =>
      NOT_A_PAGE.test(req.path) ? next() : res.sendFile('index.html', { root: settings.webDir }),
    );
}
