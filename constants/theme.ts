/** The design tokens. Tailwind's classes are made from them: `bg-primary`, `text-side-a`. */
export const colors = {
  page: '#F6F6F6',
  surface: '#FFFFFF',
  ink: '#222222',
  muted: '#666666',
  line: '#E6E6E6',
  outline: '#CFCFCF',
  field: '#8A8A8A',
  chip: { DEFAULT: '#E8E8E8', ink: '#4D4D4D' },
  primary: {
    DEFAULT: '#0C856E',
    brand: '#0F9D82',
    dark: '#0F6B5B',
    soft: '#C5F5E8',
    wash: '#E9FBF6',
  },
  side: { a: '#0F6B5B', b: '#A3540F' },
  danger: { DEFAULT: '#B91C1C', dark: '#8F1515', soft: '#FDE8E8' },
  warning: { DEFAULT: '#6B2F0A', soft: '#FFE8D6' },
  queen: '#B91C1C',
  hall: {
    DEFAULT: '#121212',
    panel: '#222222',
    key: '#2E2E2E',
    muted: '#B8B8B8',
    accent: '#96EBD5',
  },
} as const;

/** `digits` is for scores read from the far end of a table: heavy, plain and of equal width. */
export const fonts = { score: 'SpaceMonoBold', digits: 'ArchivoBlack' } as const;

export const shadows = {
  card: '0px 1px 4px rgba(0, 0, 0, 0.08)',
  dialog: '0px 8px 28px rgba(0, 0, 0, 0.22)',
} as const;

/** In dp. A window lower than `short` is a phone on its side. */
export const sizes = { touch: 48, short: 500, tablet: 600, column: 640, wide: 1120 } as const;
