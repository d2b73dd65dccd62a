export interface Answer<Body> {
  status: number;
  body: Body;
}

export async function request<Body = unknown>(
  url: string,
  method: string,
  path: string,
  body?: unknown,
  token?: string,
): Promise<Answer<Body>> {
  const isFile = body instanceof Uint8Array;
  const type = isFile ? 'application/octet-stream' : 'application/json';
  const response = await fetch(url + path, {
    method,
    headers: { 'Content-Type': type, ...(token && { Authorization: `Bearer ${token}` }) },
    body: isFile ? new Uint8Array(body) : JSON.stringify(body),
  });
  const text = await response.text();
  return { status: response.status, body: (text ? JSON.parse(text) : undefined) as Body };
}

/** The body of a successful answer. Anything else throws. */
export function bodyOf<Body>({ status, body }: Answer<Body>): Body {
  if (status >= 300) throw new Error(`The backend answered ${status}: ${JSON.stringify(body)}`);
  return body;
}

export const call = async <Body>(...args: Parameters<typeof request>): Promise<Body> =>
  bodyOf(await request<Body>(...args));
