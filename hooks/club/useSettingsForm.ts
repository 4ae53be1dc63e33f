import {
  allUsualGames,
  clubSettingsSchema,
  mergeStations,
  type Club,
  type ClubSettings,
} from '@club-scoreboard/core';
import { useEffect } from 'react';

import { changeClub, fetchClub } from '@/services/clubs';
import { showToast } from '@/stores/toast';

import { useSchemaForm, type SchemaForm } from '../shared/useSchemaForm';
import { explainConflict, isConflict } from './conflicts';

function settingsOf(club: Club): ClubSettings {
  const { name, autoApprove, winnerStays, winnerStaysCap, rejoinQueue, stations } = club;
  const usualGames = allUsualGames(club);
  return { name, autoApprove, winnerStays, winnerStaysCap, rejoinQueue, stations, usualGames };
}

function changedFields<Values extends object>(was: Values, now: Values): Partial<Values> {
  const changed = Object.entries(now).filter(
    ([name, value]) => JSON.stringify(value) !== JSON.stringify(was[name as keyof Values]),
  );
  return Object.fromEntries(changed) as Partial<Values>;
}

function editsOf(was: ClubSettings, now: ClubSettings): Partial<ClubSettings> {
  return { ...changedFields(was, now), usualGames: changedFields(was.usualGames, now.usualGames) };
}

/** The form of Club settings. It sends only what was edited, and never loses what was typed. */
export function useSettingsForm(club: Club): SchemaForm<ClubSettings, ClubSettings> {
  /** Starts the form again from `latest`, keeping the edits made since `since`. */
  function restartFrom(latest: Club, since: ClubSettings): void {
    const saved = settingsOf(latest);
    const typed = form.getValues();
    const edits = editsOf(since, typed);
    const usualGames = { ...saved.usualGames, ...edits.usualGames };
    const { stations } = mergeStations(since.stations, typed.stations, saved.stations);
    form.reset(saved);
    form.reset({ ...saved, ...edits, usualGames, stations }, { keepDefaultValues: true });
  }

  async function save(): Promise<void> {
    const was = form.formState.defaultValues as ClubSettings;
    const sent = JSON.parse(JSON.stringify(form.getValues())) as ClubSettings;
    try {
      restartFrom(await changeClub(club.id, { ...editsOf(was, sent), was }), sent);
    } catch (error) {
      if (!isConflict(error)) throw error;
      restartFrom(await fetchClub(club.id), was);
      throw explainConflict(error);
    }
    showToast('Settings saved');
  }

  const form: SchemaForm<ClubSettings, ClubSettings> = useSchemaForm({
    schema: clubSettingsSchema,
    defaultValues: settingsOf(club),
    onSubmit: save,
  });

  const { reset, formState } = form;
  const untouched = !formState.isDirty && !form.busy;
  useEffect(() => {
    if (untouched) reset(settingsOf(club));
  }, [club, untouched, reset]);

  return form;
}
