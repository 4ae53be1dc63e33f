import { api, type Player } from '@club-scoreboard/core';
import type { UseQueryResult } from '@tanstack/react-query';

import { useApiQuery } from '@/hooks/shared/useApiQuery';
import type { ApiError } from '@/services/client/ApiError';

export function usePlayers(clubId: string | null): UseQueryResult<Player[], ApiError> {
  return useApiQuery(api.listPlayers, clubId ? { params: { clubId } } : null);
}
