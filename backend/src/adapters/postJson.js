const TIMEOUT_MS = 10_000;

/** Posts to one of the operator's own gateways. A user and password in `address` sign the call. */
export async function postJson(address, body) {
  const { origin, pathname, search, username, password } = new URL(address);
  const credentials = Buffer.from(decodeURIComponent(`${username}:${password}`)).toString('base64');
  const response = await fetch(origin + pathname + search, {
    method: 'POST',
    headers: {
      'content-type': 'application/json',
      ...(username && { authorization: `Basic ${credentials}` }),
    },
    body: JSON.stringify(body),
    redirect: 'error',
    signal: AbortSignal.timeout(TIMEOUT_MS),
  });
  await response.body?.cancel();
  if (!response.ok) throw new Error(`The gateway answered ${response.status}`);
}
