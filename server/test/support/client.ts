/** Calls the API as any client would. `send` returns refusals; the verbs return the body and throw on one. */
export function createClient(
  url: string,
  headers: Record<string, string> = {},
) {
  async function send(method: string, path: string, body?: unknown) {
    const response = await fetch(url + path, {
      method,
      headers:
        body === undefined
          ? headers
          : {'content-type': 'application/json', ...headers},
      body: JSON.stringify(body),
    });
    return {status: response.status, body: await response.json()};
  }

  const verb = (method: string) => async (path: string, body?: unknown) => {
    const reply = await send(method, path, body);
    if (reply.status >= 300) {
      throw new Error(
        `${method} ${path}: ${reply.status} ${JSON.stringify(reply.body)}`,
      );
    }
    return reply.body;
  };

  return {
    headers,
    send,
    get: verb('GET'),
    post: verb('POST'),
    patch: verb('PATCH'),
    delete: verb('DELETE'),
    /** The same credentials with this person signed in. */
    as: (staffId: string) =>
      createClient(url, {...headers, 'x-staff-id': staffId}),
    /** The same credentials against another server process. */
    via: (otherUrl: string) => createClient(otherUrl, headers),
    async everyItem(path: string) {
      const items = [];
      let cursor = '';
      do {
        const page = await verb('GET')(
          `${path}${path.includes('?') ? '&' : '?'}cursor=${cursor}`,
        );
        items.push(...page.items);
        cursor = page.nextCursor;
      } while (cursor);
      return items;
    },
  };
}

/** For `toMatchObject` on what `send` returns. */
export function refusal(status: number, code: string) {
  return {status, body: {code}};
}
