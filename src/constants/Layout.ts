export const Layout = {
  gutter: 16,
  gap: 12,
  cardRadius: 18,
  listRadius: 12,
  fieldRadius: 10,
  touchTarget: 48,
  headerHeight: 56,
  /** From this width a screen can show two columns. */
  wideFrom: 700,
  /** Below this width, counted in units of the system's text size, rows stack. */
  crampedBelow: 350,
  columnWidth: 600,
  widePageWidth: 1100,
  cardShadow: '0 1px 3px rgba(0, 0, 0, 0.12)',
} as const;
