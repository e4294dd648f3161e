/** A serialisable route parameter that stands for a function of the screen that opened the route. */
export interface ScreenCallback<Value> {
  /** Never set. It only carries the type of the callback's argument. */
  readonly valueType?: Value;
}

// Keyed weakly, so a callback is released together with its route.
const callbacks = new WeakMap<ScreenCallback<unknown>, (value: never) => void>();

export function createScreenCallback<Value>(
  callback: (value: Value) => void,
): ScreenCallback<Value> {
  const handle: ScreenCallback<Value> = {};
  callbacks.set(handle, callback);
  return handle;
}

/** Call it after `goBack`, so that the callback can navigate from its own screen. */
export function runScreenCallback<Value>(
  handle: ScreenCallback<Value> | undefined,
  value: Value,
): void {
  if (handle) callbacks.get(handle)?.(value as never);
}
