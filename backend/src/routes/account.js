import {
  contactSchema,
  deviceSchema,
  modeSchema,
  profileChangeSchema,
  signInSchema,
} from '#common/schemas/account.js';
import { pageQuery } from '#common/schemas/fields.js';
import { requestDeletion } from '../services/people/deletion.js';
import { streamMyData } from '../services/people/export.js';
import { addMode, changeProfile, showMe } from '../services/profile/profile.js';
import { signOutOthers } from '../services/accounts/sessions.js';
import { signOut } from '../services/people/signOut.js';
import { SIGN_IN_CODES } from '../services/accounts/allowances.js';
import { sendCode, signIn } from '../services/people/signIn.js';
import { countUnread, listNotifications, markInboxRead } from '../services/notifications.js';
import { registerDevice } from '../services/pushes.js';
import { checkHealth, showConfig } from '../services/status.js';
import { EXPORT, get, patch, post, put, streamAs } from './route.js';

export const accountRoutes = [
  get('/health', { access: 'public' }, checkHealth),
  get('/config', { access: 'public' }, showConfig),
  post(
    '/auth/code',
    { access: 'public', body: contactSchema, limits: [SIGN_IN_CODES], transaction: false },
    sendCode,
  ),
  post('/auth/verify', { access: 'public', body: signInSchema }, signIn),
  post('/auth/sign-out', { access: 'signedIn' }, signOut),
  post('/auth/sign-out-others', { access: 'signedIn' }, signOutOthers),
  get('/me', {}, showMe),
  patch('/me', { body: profileChangeSchema }, changeProfile),
  post('/me/modes', { body: modeSchema }, addMode),
  post('/me/deletion-request', { access: 'signedIn' }, requestDeletion),
  get('/me/export', { ...EXPORT, send: streamAs('json') }, streamMyData),
  post('/devices', { body: deviceSchema }, registerDevice),
  get('/notifications', { query: pageQuery }, listNotifications),
  get('/notifications/unread', {}, countUnread),
  put('/notifications/read', { access: 'signedIn' }, markInboxRead),
];
