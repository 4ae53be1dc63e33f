// One shape serves SQLite and PostgreSQL: flags are 0 or 1, times epoch ms, JSON is text.
export type Flag = 0 | 1;
export type Time = number;
export type Json = string;
