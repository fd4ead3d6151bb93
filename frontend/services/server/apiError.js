const FAILURES = {
  timeout: { cause: 'The server took too long to answer', advice: 'Try again.' },
  unreachable: {
    cause: 'The server could not be reached',
    advice: 'Check your connection and try again.',
  },
  unexpected: { cause: 'Something went wrong on our side', advice: 'Try again.' },
};

/** Every failed call becomes one of these. `status` is undefined when no reply came. */
export class ApiError extends Error {
  constructor({ message, ...details }, status) {
    super(message);
    Object.assign(this, details, { status });
  }
}

/** Our server's own words. They come as bytes when bytes were asked for. */
function statedIn(body) {
  if (body?.byteLength === undefined) return body?.error;
  try {
    return JSON.parse(new TextDecoder().decode(body)).error;
  } catch {
    return undefined;
  }
}

export function toApiError({ response, code }) {
  const stated = statedIn(response?.data);
  if (stated?.message) return new ApiError(stated, response.status);
  const timedOut = code === 'ECONNABORTED';
  const failure = response ? 'unexpected' : timedOut ? 'timeout' : 'unreachable';
  const { cause, advice } = FAILURES[failure];
  return new ApiError({ code: failure, message: `${cause}. ${advice}` }, response?.status);
}

/** Whether our server said nothing. A proxy's error page counts as that. */
export const isUnanswered = (error) => Object.hasOwn(FAILURES, error.code);

/** The failure of an unanswered write, which the server may or may not have made. */
export function asUnconfirmed({ code, status }) {
  const message = `${FAILURES[code].cause}, so this is not confirmed. Try again: it will not be done twice.`;
  return new ApiError({ code, message, unsure: true }, status);
}
