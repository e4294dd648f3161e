import type { Page } from '@playwright/test';

import { API_URL } from './addresses';

const START_TIMEOUT_MS = 60_000;

/** The dev entry's URL parameters. */
export interface AppOptions {
  sample?: 'fresh' | 'onboarded' | 'flat21' | 'weeks12' | 'week1' | 'years5' | 'extremes';
  /** A local ISO date and time, from which the clock runs on. */
  now?: string;
  store?: 'free' | 'pro' | 'expired' | 'refuse' | 'cancel' | 'unavailable';
  offline?: boolean;
  camera?: 'granted' | 'denied' | 'no_camera';
  products?: 'ok' | 'slow' | 'unavailable' | 'rate_limited';
  /** A URL, or "none". */
  apiUrl?: string;
  panel?: 'hidden' | 'visible';
  /** Simulates a phone's safe areas. */
  insets?: boolean;
}

const DEFAULT_OPTIONS: AppOptions = {
  now: '2027-01-14T08:30',
  apiUrl: API_URL,
  panel: 'hidden',
  insets: true,
};

/** Waits for the first screen. Without `options.sample`, the device keeps the data that it has. */
export async function openApp(page: Page, options: AppOptions = {}): Promise<void> {
  const parameters = new URLSearchParams();
  for (const [name, value] of Object.entries({ ...DEFAULT_OPTIONS, ...options })) {
    if (value) parameters.set(name, value === true ? '1' : value);
  }
  await page.goto(`/?${parameters.toString()}`, { timeout: START_TIMEOUT_MS });
  await page.getByRole('button').first().waitFor({ timeout: START_TIMEOUT_MS });
}
