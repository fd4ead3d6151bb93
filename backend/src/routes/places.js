import { PLACE_SEARCHES_AT_ONCE, REQUESTS_AT_ONCE, SECOND_MS } from '#common/limits.js';
import { pageQuery } from '#common/schemas/fields.js';
import {
  coverageQuery,
  placesQuery,
  savedPlaceChangeSchema,
  savedPlaceSchema,
} from '#common/schemas/places.js';
import { showCoverage } from '../services/places/imported.js';
import { listRecentDestinations } from '../services/places/recent.js';
import {
  addSavedPlace,
  changeSavedPlace,
  deleteSavedPlace,
  listSavedPlaces,
  showSavedPlace,
} from '../services/places/saved.js';
import { findPlaces } from '../services/places/search.js';
import { showTile, TILE_LASTS_MS } from '../services/places/tiles.js';
import { get, patch, post, remove } from './route.js';

const tileNumber = (text) => (/^\d+$/.test(text) ? Number(text) : NaN);

const TILE = {
  access: 'public',
  params: ({ z, x, y }) => ({ z: tileNumber(z), x: tileNumber(x), y: tileNumber(y) }),
  lane: { what: 'map tiles', running: 32, waiting: 200 },
  send(res, png) {
    res.setHeader('Content-Type', 'image/png');
    res.setHeader('Cache-Control', `public, max-age=${TILE_LASTS_MS / SECOND_MS}`);
    res.end(png);
  },
};

const SEARCHES = { ...REQUESTS_AT_ONCE, what: 'place searches', running: PLACE_SEARCHES_AT_ONCE };

export const placeRoutes = [
  get('/tiles/:z/:x/:y.png', TILE, showTile),
  get('/places', { query: placesQuery, lane: SEARCHES }, findPlaces),
  get('/places/coverage', { query: coverageQuery }, showCoverage),
  get('/places/recent', {}, listRecentDestinations),
  get('/saved-places', { query: pageQuery }, listSavedPlaces),
  post(
    '/saved-places',
    { body: savedPlaceSchema, creates: true, onRepeat: showSavedPlace },
    addSavedPlace,
  ),
  patch(
    '/saved-places/:id',
    { body: savedPlaceChangeSchema, onRepeat: showSavedPlace },
    changeSavedPlace,
  ),
  remove('/saved-places/:id', {}, deleteSavedPlace),
];
