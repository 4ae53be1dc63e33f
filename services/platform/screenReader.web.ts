/** A browser does not tell. While the page speaks, it keeps its live region silent instead. */
export async function screenReaderIsOn(): Promise<boolean> {
  return false;
}
