/** Safari starts to read the file only once its "Download?" question is answered. */
const KEEP_MS = 60_000;

export async function saveCsv(name: string, text: string): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: 'text/csv' }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), KEEP_MS);
}
