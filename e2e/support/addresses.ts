export const PREVIEW_PORT = 8090;
export const API_PORT = 3090;

/** A preview that is already running. When it is set, Playwright starts no server. */
export const EXTERNAL_PREVIEW_URL = process.env.E2E_BASE_URL as string | undefined;

export const PREVIEW_URL = EXTERNAL_PREVIEW_URL ?? `http://localhost:${PREVIEW_PORT}`;

/** "none" runs the app without a server. */
export const API_URL =
  process.env.E2E_API_URL ?? (EXTERNAL_PREVIEW_URL ? 'none' : `http://127.0.0.1:${API_PORT}`);
