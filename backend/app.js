import cors from 'cors';
import express from 'express';
import { answerError, answerUnknownRoute } from './src/middleware/errors.js';
import { followPage } from './src/middleware/followPage.js';
import { privacyPage } from './src/middleware/privacyPage.js';
import { apiHeaders, requireHttps } from './src/middleware/security.js';
import { webApp } from './src/middleware/webApp.js';
import { apiRoutes } from './src/routes/index.js';
import { mountRoutes } from './src/routes/mount.js';

export function buildApp(parts, { extraRoutes, servesWeb }) {
  const { settings } = parts;
  const app = express();
  app.disable('x-powered-by').disable('etag').set('trust proxy', settings.trustsProxy);

  if (settings.production) app.use(requireHttps(settings));
  if (settings.corsOrigins) app.use(cors({ origin: settings.corsOrigins, exposedHeaders: 'Date' }));
  app.use(apiHeaders(parts));
  mountRoutes(app, [...apiRoutes, ...extraRoutes], parts);
  app.use('/api', answerUnknownRoute);
  app.get('/privacy', privacyPage(settings, { servesWeb }));
  app.use('/follow', followPage(settings));
  if (servesWeb) app.use(webApp(settings));
  app.use(answerUnknownRoute);
  app.use(answerError(parts.logger));
  return app;
}
