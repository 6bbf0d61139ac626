export const colors = {
  transparent: 'transparent',
  ground: '#000000',
  ink: '#ffffff',
  muted: '#c3c9d4',
  hint: '#9ca3af',
  chosen: '#e5e7eb',
  panel: '#0a0d14',
  raised: '#171b24',
  glass: 'rgba(10, 13, 20, 0.66)',
  'thin-glass': 'rgba(10, 13, 20, 0.4)',
  scrim: 'rgba(0, 0, 0, 0.66)',
  well: 'rgba(255, 255, 255, 0.07)',
  line: 'rgba(255, 255, 255, 0.15)',
  outline: 'rgba(255, 255, 255, 0.36)',
  blue: '#3b82f6',
  green: '#10b981',
  red: '#ef4444',
  'blue-tint': '#7db7fb',
  'green-tint': '#34d399',
  'amber-tint': '#fbbf24',
  'red-tint': '#fb8f8f',
  'violet-tint': '#c4b5fd',
  'violet-wash': 'rgba(139, 92, 246, 0.18)',
  'violet-line': 'rgba(139, 92, 246, 0.5)',
} as const;

export const tones = {
  plain: colors.ink,
  muted: colors.muted,
  inverse: colors.ground,
  blue: colors['blue-tint'],
  green: colors['green-tint'],
  amber: colors['amber-tint'],
  red: colors['red-tint'],
  violet: colors['violet-tint'],
} as const;
export type Tone = keyof typeof tones;

/** ISO 10625. */
export const nozzleColors = { 2: '#facc15', 3: colors.blue, 4: colors.red } as const;

/** Chosen to stand apart from each other, from yellow paper and from blue stains. */
export const stainColors = { blue: '#22d3ee', dark: '#f0309a' } as const;

/** Each sky runs from overhead to the horizon. */
export const paddockColors = {
  day: { sky: ['#0f2a55', '#2d6089', '#8d9a92'], hills: '#2a4a3c', crop: '#456a29' },
  twilight: { sky: ['#17163f', '#5b3a6b', '#c9773f'], hills: '#2a2c3a', crop: '#3d4a22' },
  night: { sky: ['#02040f', '#081735', '#1a3358'], hills: '#0c1a24', crop: '#14281c' },
  overcast: { sky: ['#1c2531', '#3d4a58', '#6d7780'], hills: '#28383a', crop: '#344c2b' },
  sun: '#ffd98a',
  moon: '#dfe6f3',
  cloud: '#d5dde8',
  rain: '#a9c7ee',
  shadow: '#07130b',
} as const;

export const printColors = { ink: '#111111', muted: '#555555', line: '#cccccc' } as const;

export const radii = { bar: 6, control: 12, toast: 16, panel: 20, full: 999 } as const;

export const fonts = {
  light: 'Poppins_300Light',
  regular: 'Poppins_400Regular',
  medium: 'Poppins_500Medium',
  semibold: 'Poppins_600SemiBold',
  bold: 'Poppins_700Bold',
} as const;

/** For scripts that Poppins lacks, and for the printed page. */
export const fallbackFont = 'sans-serif';
