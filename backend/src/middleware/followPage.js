import { createRequire } from 'node:module';
import path from 'node:path';
import compression from 'compression';
import express from 'express';
import { pageHeaders } from './webApp.js';

const PAGE = path.join(import.meta.dirname, '../../followPage');
const LEAFLET = path.dirname(createRequire(import.meta.url).resolve('leaflet'));

/** The page behind a passenger's link. It needs no account and no web build. */
export const followPage = (settings) =>
  express
    .Router()
    .use(pageHeaders(settings), compression())
    .get('/', (req, res) =>
      res.set('X-Robots-Tag', 'noindex').sendFile('index.html', { root: PAGE }),
    )
    .use(express.static(PAGE))
    .use('/leaflet', express.static(LEAFLET));
