import { readFileSync, readdirSync } from 'node:fs';

const FOLDER = new URL('../../frontend/navigation/screens/', import.meta.url);

/** The app's screens as `{name, path}`. Read as text, since Node cannot import React Native. */
export function registeredScreens() {
  const source = readdirSync(FOLDER)
    .map((file) => readFileSync(new URL(file, FOLDER), 'utf8'))
    .join('\n');
  const valuesOf = (key) => [...source.matchAll(new RegExp(`\\b${key}: '(.+?)'`, 'g'))];
  const [names, paths] = ['name', 'path'].map(valuesOf);
  if (names.length !== paths.length) throw new Error('Each screen needs a name and a path.');
  return names.map(([, name], index) => ({ name, path: paths[index][1] }));
}

/** A screen's address. A part such as `:rideId` comes from `params`. */
export const addressOf = ({ path }, params) =>
  `/${path.replace(/:(\w+)\??/g, (_part, name) => params[name])}`;
