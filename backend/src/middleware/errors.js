import { isDatabaseOutage } from '../database/outages.js';
import { ApiError, notFound, outage, problem } from '../errors.js';

const BODY_PARSER_CODES = {
  'entity.too.large': 'body_too_large',
  'entity.parse.failed': 'malformed_json',
  'charset.unsupported': 'unsupported_body',
  'encoding.unsupported': 'unsupported_body',
};

function asApiError(error) {
  if (error instanceof ApiError) return error;
  if (error.status >= 400 && error.status < 500) {
    return problem(BODY_PARSER_CODES[error.type] ?? 'malformed_request');
  }
  return outage(isDatabaseOutage(error) ? 'database_unavailable' : 'internal', error);
}

export const answerUnknownRoute = (req, res, next) => next(notFound('route'));

// eslint-disable-next-line no-unused-vars -- Express knows an error handler by its four parameters.
export const answerError = (logger) => (error, req, res, next) => {
  const { status, code, message, details, cause } = asApiError(error);
  // The route's pattern, not its address, which can hold what someone searched for.
  if (cause) logger.error({ err: cause, route: req.route?.path }, 'A request failed');
  // Only a cut connection can tell the caller that a streamed reply is incomplete.
  if (res.headersSent) return res.destroy();
  if (details.retryAfterSeconds) res.set('Retry-After', details.retryAfterSeconds);
  res.status(status).json({ error: { code, message, ...details } });
};
