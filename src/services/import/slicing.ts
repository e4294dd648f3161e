/** The rows that an import handles between two turns of the event loop. */
export const ROWS_PER_SLICE = 200;

/** A computation that yields after each slice of rows, where its caller may pause it. */
export type Sliced<Result> = Generator<void, Result>;
