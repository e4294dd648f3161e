export interface Network {
  /** True until the device reports that it has no connection. */
  isOnline(): boolean;
  /** Returns the function that removes `listener`. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}
