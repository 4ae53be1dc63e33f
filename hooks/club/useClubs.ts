import {
  api,
  isStaff,
  type Announcement,
  type Club,
  type Member,
  type MyClub,
} from '@club-scoreboard/core';
import type { UseQueryResult } from '@tanstack/react-query';

import type { ApiError } from '@/services/client/ApiError';
import { useAccount } from '@/stores/account';
import { useSelectedClubId } from '@/stores/selectedClub';

import { useApiQuery } from '../shared/useApiQuery';

type Read<Data> = UseQueryResult<Data, ApiError>;

function inClub(clubId: string | null): { params: { clubId: string } } | null {
  return clubId ? { params: { clubId } } : null;
}

export function useMyClubs(): Read<MyClub[]> {
  const hasAccount = useAccount((account) => account.user !== null);
  return useApiQuery(api.listMyClubs, hasAccount ? {} : null);
}

/** The club last picked on Home, or else my first. Null when I am in none. */
export function useCurrentClubId(): string | null {
  const picked = useSelectedClubId();
  const clubs = useMyClubs().data?.filter((club) => club.status === 'active');
  if (!clubs) return picked;
  return (clubs.find((club) => club.id === picked) ?? clubs[0])?.id ?? null;
}

export function useClub(clubId: string | null): Read<Club> {
  return useApiQuery(api.getClub, inClub(clubId));
}

export function useIsStaff(clubId: string | null): boolean {
  const role = useClub(clubId).data?.myRole;
  return role !== undefined && isStaff(role);
}

export function useMembers(clubId: string | null): Read<Member[]> {
  return useApiQuery(api.listMembers, inClub(clubId));
}

export function useAnnouncements(clubId: string | null): Read<Announcement[]> {
  return useApiQuery(api.listAnnouncements, inClub(clubId));
}
