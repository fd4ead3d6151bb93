import { pageQuery } from '#common/schemas/fields.js';
import { placesQuery, savedPlaceChangeSchema, savedPlaceSchema } from '#common/schemas/places.js';
import { listRecentDestinations } from '../services/places/recent.js';
import {
  addSavedPlace,
  changeSavedPlace,
  deleteSavedPlace,
  listSavedPlaces,
} from '../services/places/saved.js';
import { findPlaces } from '../services/places/search.js';
import { get, patch, post, remove } from './route.js';

export const placeRoutes = [
  get('/places', { query: placesQuery }, findPlaces),
  get('/places/recent', {}, listRecentDestinations),
  get('/saved-places', { query: pageQuery }, listSavedPlaces),
  post('/saved-places', { body: savedPlaceSchema, creates: true }, addSavedPlace),
  patch('/saved-places/:id', { body: savedPlaceChangeSchema }, changeSavedPlace),
  remove('/saved-places/:id', {}, deleteSavedPlace),
];
