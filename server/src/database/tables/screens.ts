export interface ScreenTables {}
