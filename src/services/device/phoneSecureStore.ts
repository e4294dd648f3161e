import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

import type { SecureStore } from './secureStore';

/** A key may contain only letters, digits, ".", "-" and "_". */
export const phoneSecureStore: SecureStore = {
  getItem: getItemAsync,
  setItem: setItemAsync,
  deleteItem: deleteItemAsync,
};
