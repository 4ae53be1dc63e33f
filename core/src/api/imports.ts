import { z } from 'zod';

import { sideSchema, sportSchema } from '../match/setup';
import { endpoint, UPLOAD_BYTES, UPLOAD_TOO_LARGE } from './endpoint';
import { clubParams, idSchema, okSchema, personNameSchema, timeSchema } from './fields';

export const IMPORT_LIMITS = {
  rows: 25_000,
  columns: 256,
  cells: 1_500_000,
  cellLength: 500,
  unpackedBytes: 40 * 1024 * 1024,
  resultsPerClub: 200_000,
  /** Of names, and of rows, in one preview. */
  changes: 5000,
} as const;

/** What a column can be taken for. Several columns of one role are partners, or games in order. */
export const COLUMN_ROLES = {
  ignore: 'Not used',
  date: 'Date',
  sideA: 'Side A',
  sideB: 'Side B',
  sides: 'Both sides, as "Ann vs Bo"',
  winner: 'Winner',
  loser: 'Loser',
  games: 'Score, side A first',
  winnerGames: 'Score, winner first',
  scoreA: "Side A's points",
  scoreB: "Side B's points",
  winnerScore: "Winner's points",
  loserScore: "Loser's points",
  ownScore: 'Points of the player in the heading',
  gamesWonA: 'Games won by side A',
  gamesWonB: 'Games won by side B',
  queen: 'Queen',
  sport: 'Sport',
  day: 'Day',
  month: 'Month',
  year: 'Year',
} as const;
export type ColumnRole = keyof typeof COLUMN_ROLES;

const columnRoleSchema = z.enum(Object.keys(COLUMN_ROLES) as ColumnRole[]);
const cellSchema = z.string().max(IMPORT_LIMITS.cellLength);

const YEAR_RANGE = 'Enter a year, such as 2026';
export const importYearSchema = z.int(YEAR_RANGE).min(1900, YEAR_RANGE).max(2099, YEAR_RANGE);

const importAnswersSchema = z.object({
  sport: sportSchema.optional().describe('Needed unless the file says it, as an export does.'),
  dates: z.enum(['dmy', 'mdy']).optional().describe('Day or month first, where either would do.'),
  undated: z
    .union([z.iso.date().max(10), z.literal('above')])
    .optional()
    .describe('The date of rows that have none, or `above` for the last date above each.'),
  year: z.coerce
    .number<number>(YEAR_RANGE)
    .pipe(importYearSchema)
    .optional()
    .describe('Of the earliest date, where dates have no year.'),
});
export type ImportAnswers = z.infer<typeof importAnswersSchema>;

/** What staff changed in the preview. */
const importChangesSchema = z.object({
  sheet: cellSchema
    .optional()
    .describe("A workbook's sheet; by default the one with most results."),
  columns: z.array(columnRoleSchema).max(IMPORT_LIMITS.columns).optional(),
  names: z
    .array(
      z.object({
        key: cellSchema.describe("Of one of the preview's names."),
        playerId: idSchema.optional().describe('The player that this name is.'),
        name: personNameSchema.optional().describe("Or the new regular's name."),
      }),
    )
    .max(IMPORT_LIMITS.changes)
    .optional(),
  rows: z
    .array(
      z.object({
        row: z.int(),
        cells: z
          .array(cellSchema.nullable())
          .max(IMPORT_LIMITS.columns)
          .optional()
          .describe('Null keeps a cell as it is.'),
        include: z.boolean().optional().describe('False leaves it out; true adds a repeat anyway.'),
      }),
    )
    .max(IMPORT_LIMITS.changes)
    .optional(),
});
export type ImportChanges = z.infer<typeof importChangesSchema>;
export type NameChange = NonNullable<ImportChanges['names']>[number];

const importBodySchema = importChangesSchema.extend({
  file: z
    .string()
    .max(4 * Math.ceil(UPLOAD_BYTES / 3), UPLOAD_TOO_LARGE)
    .describe('A CSV file, pasted cells or an .xlsx workbook, in base64.'),
});

const questionSchema = z.object({
  id: z.enum(['dates', 'undated', 'year']).describe('The query parameter that answers it.'),
  text: z.string(),
  hasDatesAbove: z.boolean().optional().describe('Whether `undated=above` would date any row.'),
});
export type ImportQuestion = z.infer<typeof questionSchema>;

const importPreviewSchema = z.object({
  results: z
    .array(
      z.object({
        row: z.int(),
        date: z.iso.date().nullable().describe('Null until its question is answered.'),
        sideA: z.array(z.string()),
        sideB: z.array(z.string()),
        games: z.array(z.tuple([z.int(), z.int()])),
        winner: sideSchema,
      }),
    )
    .describe('What saving would add.'),
  skipped: z.array(z.object({ row: z.int(), reason: z.string() })),
  questions: z.array(questionSchema).describe('Saving is refused while there are any.'),
  answered: z.array(questionSchema),
  notes: z.array(z.string()).describe('What was taken for granted in the whole sheet.'),
  marks: z.array(z.object({ row: z.int(), text: z.string() })).describe('Results worth a look.'),
  names: z.array(
    z.object({
      key: z.string(),
      written: z.string(),
      name: z.string(),
      playerId: idSchema.nullable().describe('Null for someone who will be added.'),
      guest: z.boolean(),
      results: z.int(),
    }),
  ),
  columns: z
    .array(z.object({ heading: z.string(), example: z.string(), role: columnRoleSchema }))
    .describe("Empty for the app's own export, whose columns are known."),
  rows: z
    .array(z.object({ row: z.int(), cells: z.array(z.string()) }))
    .describe('The cells in use, to change and send back.'),
  sheet: z.string(),
  sheets: z.array(z.string()),
});
export type ImportPreview = z.infer<typeof importPreviewSchema>;

export const ALREADY_IMPORTED = 'The club has this result already';
export const LEFT_OUT_BY_HAND = 'You left it out';

const savedImportSchema = z.object({
  id: idSchema,
  added: z.int().describe('How many results.'),
  firstDate: z.iso.date(),
  lastDate: z.iso.date(),
  by: z.string(),
  at: timeSchema,
});
export type SavedImport = z.infer<typeof savedImportSchema>;

const importParams = clubParams.extend({ importId: idSchema });

export const importApi = {
  previewImport: endpoint({
    method: 'POST',
    path: '/api/clubs/:clubId/imports/preview',
    summary: 'Read a sheet of results, and save nothing',
    access: 'staff',
    upload: true,
    params: clubParams,
    query: importAnswersSchema,
    body: importBodySchema,
    response: importPreviewSchema,
  }),
  saveImport: endpoint({
    method: 'PUT',
    path: '/api/clubs/:clubId/imports/:importId',
    summary: 'Save all that the preview shows, or nothing; a repeat adds nothing',
    access: 'staff',
    upload: true,
    params: importParams,
    query: importAnswersSchema,
    body: importBodySchema,
    response: savedImportSchema.pick({ added: true }),
  }),
  listImports: endpoint({
    method: 'GET',
    path: '/api/clubs/:clubId/imports',
    summary: "The club's imports, newest first",
    access: 'staff',
    params: clubParams,
    response: z.array(savedImportSchema),
  }),
  takeBackImport: endpoint({
    method: 'DELETE',
    path: '/api/clubs/:clubId/imports/:importId',
    summary: 'Remove its results, and the nights and players that only they needed',
    access: 'staff',
    slow: true,
    params: importParams,
    response: okSchema,
  }),
};
