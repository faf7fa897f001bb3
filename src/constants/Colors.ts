const light = {
  header: '#007c8c',
  onHeader: '#ffffff',
  accent: '#00707f',
  onAccent: '#ffffff',
  canvas: '#f0f2f3',
  card: '#ffffff',
  text: '#12191b',
  muted: '#59666b',
  line: '#e1e6e8',
  tint: '#d9eff2',
  /** Solar, battery and load are for icons and charts: as text they are too faint. */
  solar: '#c77700',
  battery: '#1e8a4c',
  load: '#2468d6',
  warning: '#9a5b00',
  warningTint: '#fff1d6',
  fault: '#c62828',
  faultTint: '#fdeceb',
  sun: '#ffc94d',
};

export type Palette = typeof light;
export type Tone = keyof Palette;

const dark: Palette = {
  header: '#0b3a41',
  onHeader: '#ffffff',
  accent: '#55cbdb',
  onAccent: '#06272c',
  canvas: '#0e1416',
  card: '#1a2326',
  text: '#edf2f3',
  muted: '#a0aeb3',
  line: '#2c383c',
  tint: '#123c43',
  solar: '#ffc247',
  battery: '#55d38a',
  load: '#7db1ff',
  warning: '#ffb454',
  warningTint: '#3a2a0e',
  fault: '#ff8a80',
  faultTint: '#3f1a17',
  sun: '#ffc94d',
};

export const Colors = { light, dark };
