// Each list runs from the bottom up: a folder may import only from those before it.
const SERVICES = 'work notices places cover rides driving verification fleets staff accounts';
const SERVER = 'database adapters presenters services middleware routes';
const APP = 'theme services utils context hooks components app navigation';
const PROJECT = 'common backend';

const inOrder = (root, list) =>
  list
    .split(/\s+/)
    .map((name) => `${root}/${name}`)
    .map((target, at, folders) => ({ target, from: folders.slice(at + 1) }))
    .slice(0, -1);

export const forbiddenImports = [
  ...inOrder('backend/src/services', SERVICES),
  ...inOrder('backend/src', SERVER),
  ...inOrder('frontend', APP),
  ...inOrder('.', PROJECT),
  { target: 'backend/src/!(jobs|socket)/**', from: 'backend/src/{jobs,socket}/**' },
  { target: 'frontend/components/ui', from: 'frontend/components', except: ['./ui'] },
  { target: ['common', 'backend'], from: 'frontend' },
  { target: 'frontend', from: 'backend' },
].map((zone) => ({ ...zone, message: 'Imports run one way: see eslint.layers.js.' }));
