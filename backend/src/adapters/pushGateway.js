import { postJson } from './postJson.js';

const PLATFORMS = { ios: 1, android: 2 };

/** Hands queued pushes to the operator's own Gorush server, or is null when there is none. */
export function createPushGateway({ pushGatewayUrl, iosBundleId }) {
  if (!pushGatewayUrl) return null;

  const toNotification = ({ token, platform, title, body, data }) => ({
    tokens: [token],
    platform: PLATFORMS[platform],
    priority: 'high',
    title,
    message: body,
    data,
    ...(platform === 'ios' && { topic: iosBundleId, sound: 'default' }),
  });

  return {
    async deliver(pushes) {
      const notifications = pushes.filter((push) => PLATFORMS[push.platform]).map(toNotification);
      if (notifications.length) await postJson(pushGatewayUrl, { notifications });
    },
  };
}
