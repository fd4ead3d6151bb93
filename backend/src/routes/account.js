import {
  contactSchema,
  deviceSchema,
  modeSchema,
  profileChangeSchema,
  signInSchema,
} from '#common/schemas/account.js';
import { pageQuery } from '#common/schemas/fields.js';
import { requestDeletion } from '../services/accounts/deletion.js';
import { streamMyData } from '../services/accounts/export.js';
import { addMode, changeProfile, showMe } from '../services/accounts/profile.js';
import { signOutOthers } from '../services/work/sessions.js';
import { signOut } from '../services/accounts/signOut.js';
import { SIGN_IN_CODES } from '../services/work/allowances.js';
import { sendCode, showSession, signIn } from '../services/accounts/signIn.js';
import { countUnread, listNotifications, markInboxRead } from '../services/notices/inbox.js';
import { registerDevice } from '../services/notices/pushes.js';
import { showWaiting } from '../services/staff/waiting.js';
import { checkHealth, showConfig } from '../services/work/status.js';
import { EXPORT, get, HOT, patch, post, put, streamAs } from './route.js';

const LEAVING = { access: 'signedIn', isChange: false };

export const accountRoutes = [
  get('/health', { access: 'public' }, checkHealth),
  get('/config', { access: 'public' }, showConfig),
  post(
    '/auth/code',
    { access: 'public', body: contactSchema, limits: [SIGN_IN_CODES], transaction: false },
    sendCode,
  ),
  post('/auth/verify', { access: 'public', body: signInSchema, onRepeat: showSession }, signIn),
  post('/auth/sign-out', LEAVING, signOut),
  post('/auth/sign-out-others', LEAVING, signOutOthers),
  get('/me', {}, showMe),
  patch('/me', { body: profileChangeSchema, onRepeat: showMe }, changeProfile),
  post('/me/modes', { body: modeSchema, onRepeat: showMe }, addMode),
  post('/me/deletion-request', { ...LEAVING, onRepeat: showMe }, requestDeletion),
  get('/me/export', { ...EXPORT, send: streamAs('json') }, streamMyData),
  post('/devices', { body: deviceSchema }, registerDevice),
  get('/notifications', { query: pageQuery }, listNotifications),
  get('/waiting', { access: 'staff' }, showWaiting),
  get('/notifications/unread', HOT, countUnread),
  put('/notifications/read', { access: 'signedIn' }, markInboxRead),
];
