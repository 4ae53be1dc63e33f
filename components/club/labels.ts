import { SPORT_LABELS, type Role, type Sport } from '@club-scoreboard/core';

export const ROLE_LABELS: Record<Role, string> = {
  owner: 'Owner',
  staff: 'Staff',
  member: 'Member',
};

export function sportsLabel(sports: readonly Sport[]): string {
  return sports.map((sport) => SPORT_LABELS[sport]).join(' · ');
}
