type JsonResponse = { status: number; body: unknown };

type PostJsonOptions = {
  /** May end in a slash and may have a path prefix. */
  serverUrl: string;
  path: string;
  body: unknown;
  /** The caller owns the timeout: axios reports its own differently on each platform. */
  signal?: AbortSignal;
};

/** Resolves for every HTTP status. Rejects when no response arrives or `signal` is aborted. */
export async function postJson({
  serverUrl,
  path,
  body,
  signal,
}: PostJsonOptions): Promise<JsonResponse> {
  // Imported at the first request to keep axios off the launch path.
  const { default: axios } = await import('axios');
  const response = await axios.post<unknown>(path, body, {
    baseURL: serverUrl,
    signal,
    validateStatus: null,
  });
  return { status: response.status, body: response.data };
}
