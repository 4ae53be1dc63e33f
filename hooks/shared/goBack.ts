import { router, type Href } from 'expo-router';

/** Goes back, or to `fallback` when a reload or a link opened this screen first. */
export function goBack(fallback: Href = '/'): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallback);
}
