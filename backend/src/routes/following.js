import {
  makeFollowLink,
  showFollowedRide,
  showFollowLink,
  withdrawFollowLink,
} from '../services/rides/following.js';
import { get, post, remove } from './route.js';

/** With no PUBLIC_URL, the link leads to the address by which the passenger reached the server. */
function sendLink(res, { token, publicUrl }) {
  const base = publicUrl ?? `${res.req.protocol}://${res.req.host}`;
  res.status(201).json({ data: { token, url: token && new URL(`/follow#${token}`, base) } });
}

const readToken = (params, req) => ({ token: String(req.get('Follow-Token') ?? req.query.token) });

export const followingRoutes = [
  post('/rides/:id/follow-link', { send: sendLink, onRepeat: showFollowLink }, makeFollowLink),
  remove(
    '/rides/:id/follow-link',
    { access: 'activeOrOnRide', isChange: false },
    withdrawFollowLink,
  ),
  get('/followed-ride', { access: 'public', params: readToken }, showFollowedRide),
];
