import { api } from '@club-scoreboard/core';
import { useLocales } from 'expo-localization';

import { useApiQuery } from '../shared/useApiQuery';

/** The phone country code of the device's region. The server has the table of them. */
export function useCountryCode(): string | null {
  const region = useLocales()[0]?.regionCode ?? undefined;
  return useApiQuery(api.getCountryCode, { query: { region } }).data?.countryCode ?? null;
}
