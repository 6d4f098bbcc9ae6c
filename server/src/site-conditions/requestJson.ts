const BODY_EXCERPT_LENGTH = 500;

export interface Endpoint {
  url: string;
  timeoutMs: number;
}

interface JsonRequest extends Pick<RequestInit, 'method' | 'headers' | 'body'> {
  query?: Record<string, string>;
}

/** The timeout covers the body too. Errors omit the query, which holds a client's location. */
export async function requestJson(
  { url, timeoutMs }: Endpoint,
  { query, ...init }: JsonRequest,
): Promise<unknown> {
  const requestUrl = new URL(url);
  requestUrl.search = new URLSearchParams(query).toString();
  const response = await fetch(requestUrl, { ...init, signal: AbortSignal.timeout(timeoutMs) });
  const text = await response.text();
  const excerpt = text.slice(0, BODY_EXCERPT_LENGTH);
  if (!response.ok) throw new Error(`${url} responded ${response.status}: ${excerpt}`);
  try {
    return JSON.parse(text);
  } catch (cause) {
    throw new Error(`${url} responded with a body that is not JSON: ${excerpt}`, { cause });
  }
}
