export class Refusal extends Error {}

/** Calls the API as one person's phone would. Each verb gives `data`, or throws a Refusal. */
export function createPhone(url, token) {
  const verb = (method) => async (path, body) => {
    const isForm = body instanceof FormData;
    const response = await fetch(`${url}/api${path}`, {
      method,
      headers: {
        authorization: `Bearer ${token}`,
        ...(!isForm && { 'content-type': 'application/json' }),
      },
      body: isForm ? body : JSON.stringify(body),
    });
    const { data, error } = await response.json();
    if (!error) return data;
    throw Object.assign(new Refusal(`${method} ${path}: ${error.message}`), { code: error.code });
  };
  return { get: verb('GET'), post: verb('POST'), put: verb('PUT'), patch: verb('PATCH') };
}

/** Multipart fields, in which a Buffer becomes a photo. */
export function formOf(fields) {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    form.append(name, Buffer.isBuffer(value) ? new File([value], 'specimen.jpg') : value);
  }
  return form;
}
