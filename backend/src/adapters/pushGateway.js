import { later } from '#common/calendar.js';
import { ANSWER_WINDOW_MS, SECOND_MS } from '#common/limits.js';
import { PUSH_CHANNELS } from '#common/notifications.js';
import { postJson, PROXY_TIMEOUT } from './postJson.js';
import { SendFailure } from './sendFailure.js';

const PLATFORMS = { ios: 1, android: 2 };
const TIMEOUT_MS = 20_000;

// Gorush passes on Apple's reason and Google's message. BadDeviceToken, DeviceTokenNotForTopic
// and "SenderId mismatch" are left out: a wrongly set-up relay gets those for every good token.
const DEAD_TOKEN = {
  ios: /^(Unregistered|ExpiredToken)$/,
  android:
    /^(NotRegistered|InvalidRegistration|Requested entity was not found|The registration token is not a valid FCM registration token)\.?$/,
};

/** A network error quotes the address that it called, and Apple's has the token in it. */
const loggable = (error, { token }) =>
  /^[a-z .]{1,80}$/i.test(error) && !error.includes(token) ? error : "See the relay's own log";

/** Gorush hides part of each token in its `logs`, so entries are matched by `notif_id`. */
function readFailures(body, pushes) {
  let logs;
  try {
    logs = [...JSON.parse(body).logs];
  } catch {
    return [];
  }
  return logs.flatMap(({ type, notif_id: id, error }) => {
    const push = type === 'failed-push' && pushes.find(({ seq }) => String(seq) === id);
    if (!push) return [];
    return { push, reason: loggable(error, push), dead: DEAD_TOKEN[push.platform].test(error) };
  });
}

// A request rings, and Apple and Google drop it once it can no longer be answered.
const isRequest = ({ data }) => data.kind === 'ride_request';
const lapsesAt = ({ createdAt }) => later(createdAt, ANSWER_WINDOW_MS);
const wholeSeconds = (ms) => Math.max(0, Math.floor(ms / SECOND_MS));

function appleAlert(push) {
  if (!isRequest(push)) return { sound: 'default' };
  return {
    sound: PUSH_CHANNELS.request.sound,
    interruption_level: 'time-sensitive',
    expiration: wholeSeconds(lapsesAt(push)),
  };
}

function androidAlert(push, now) {
  const { general, request } = PUSH_CHANNELS;
  if (!isRequest(push)) return { notification: { channel_id: general.id } };
  return {
    notification: { channel_id: request.id, sound: request.sound },
    ttl: `${wholeSeconds(lapsesAt(push) - now)}s`,
  };
}

/** Hands queued pushes to the operator's own Gorush server, or is null when there is none. */
export function createPushGateway({ pushGatewayUrl, iosBundleId }, clock) {
  if (!pushGatewayUrl) return null;
  const relay = {
    name: 'The push relay',
    url: pushGatewayUrl,
    timeoutMs: TIMEOUT_MS,
    askFirst: true,
  };

  const toNotification = (push) => ({
    notif_id: String(push.seq),
    tokens: [push.token],
    platform: PLATFORMS[push.platform],
    priority: 'high',
    title: push.title,
    message: push.body,
    data: push.data,
    // To Android, a `topic` would mean a broadcast.
    ...(push.platform === 'ios'
      ? { topic: iosBundleId, push_type: 'alert', ...appleAlert(push) }
      : { android: androidAlert(push, clock.now()) }),
  });

  return {
    /** Gorush's default `max_notification`. */
    batchSize: 100,

    /** Gives `{push, reason, dead}` for each that Apple or Google refused, or throws a SendFailure. */
    async deliver(pushes) {
      const toPhones = pushes.filter((push) => PLATFORMS[push.platform]);
      if (!toPhones.length) return [];
      const { status, body } = await postJson(relay, {
        notifications: toPhones.map(toNotification),
      });
      if (status < 300) return readFailures(body, toPhones);
      throw new SendFailure(`${relay.name} answered ${status}.`, {
        maybeSent: status === PROXY_TIMEOUT,
      });
    },
  };
}
