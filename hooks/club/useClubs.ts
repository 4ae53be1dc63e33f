import {
  api,
  isStaff,
  type Announcement,
  type Club,
  type ClubNotice,
  type Member,
  type MyClub,
} from '@club-scoreboard/core';
import type { UseQueryResult } from '@tanstack/react-query';

import type { ApiError } from '@/services/client/ApiError';
import { useAccount } from '@/stores/account';
import { useClubScreen } from '@/stores/clubScreen';
import { useSelectedClubId } from '@/stores/selectedClub';

import { useApiQuery } from '../shared/useApiQuery';

type Read<Data> = UseQueryResult<Data, ApiError>;

/** A club screen has no account of its own, and would be refused these reads. */
function useHasAccount(): boolean {
  const isScreen = useClubScreen() !== undefined;
  return useAccount((account) => account.user !== null) && !isScreen;
}

function useClubRequest(clubId: string | null): { params: { clubId: string } } | null {
  return useHasAccount() && clubId ? { params: { clubId } } : null;
}

export function useMyClubs(): Read<MyClub[]> {
  return useApiQuery(api.listMyClubs, useHasAccount() ? {} : null);
}

export function useClubNotices(): Read<ClubNotice[]> {
  return useApiQuery(api.listClubNotices, useHasAccount() ? {} : null);
}

export function useInvitation(code: string): Read<{ clubName: string }> {
  return useApiQuery(api.getInvitation, { query: { code } });
}

/** The club last picked on Home, or else my first. Null when I am in none. */
export function useCurrentClubId(): string | null {
  const picked = useSelectedClubId();
  const clubs = useMyClubs().data?.filter((club) => club.status === 'active');
  if (!clubs) return picked;
  return (clubs.find((club) => club.id === picked) ?? clubs[0])?.id ?? null;
}

export function useClub(clubId: string | null): Read<Club> {
  return useApiQuery(api.getClub, useClubRequest(clubId));
}

export function useIsStaff(clubId: string | null): boolean {
  const role = useClub(clubId).data?.myRole;
  return role !== undefined && isStaff(role);
}

export function useMembers(clubId: string | null): Read<Member[]> {
  return useApiQuery(api.listMembers, useClubRequest(clubId));
}

export function useAnnouncements(clubId: string | null): Read<Announcement[]> {
  return useApiQuery(api.listAnnouncements, useClubRequest(clubId));
}
