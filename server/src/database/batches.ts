/** With up to 60 values a row, a statement stays under both engines' limits on parameters. */
const ROWS_PER_STATEMENT = 500;

/** Splits rows, or ids, into as many as one statement takes. It gives no empty batch. */
export function* batches<Row>(rows: readonly Row[], size = ROWS_PER_STATEMENT): Generator<Row[]> {
  for (let start = 0; start < rows.length; start += size) {
    yield rows.slice(start, start + size);
  }
}
