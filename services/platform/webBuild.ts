import { inTurn } from './inTurn';

/** index.html names each bundle by a hash of its content, so it differs between any two builds. */
let loadedPage: string | undefined;
let replaced = false;

const compare = inTurn(async () => {
  const response = await fetch('/index.html', { cache: 'no-cache' });
  const page = await response.text();
  // A Wi-Fi login page can answer in its place.
  if (!response.ok || !page.includes('/_expo/')) return;
  loadedPage ??= page;
  replaced = page !== loadedPage;
});

/** Browser only: whether a reload would bring another build than the one that is running. */
export async function isBuildReplaced(): Promise<boolean> {
  return compare().then(
    () => replaced,
    () => false,
  );
}

/** Plain HTTP has no service workers, and a private window may refuse one. The app runs without. */
export async function cacheLatestBuild(): Promise<void> {
  try {
    const registration = await navigator.serviceWorker.register('/sw.js');
    await registration.update();
  } catch {}
}
