import { z } from 'zod';

import type { SecureStore } from '../device/secureStore';

const CREDENTIALS_KEY = 'credentials';

export const credentialsSchema = z.object({ token: z.string(), userId: z.string() });

export type Credentials = z.infer<typeof credentialsSchema>;

export async function readCredentials(secureStore: SecureStore): Promise<Credentials | null> {
  const json = await secureStore.getItem(CREDENTIALS_KEY);
  return json === null ? null : credentialsSchema.parse(JSON.parse(json));
}

export function writeCredentials(
  secureStore: SecureStore,
  credentials: Credentials,
): Promise<void> {
  return secureStore.setItem(CREDENTIALS_KEY, JSON.stringify(credentials));
}

export function deleteCredentials(secureStore: SecureStore): Promise<void> {
  return secureStore.deleteItem(CREDENTIALS_KEY);
}
