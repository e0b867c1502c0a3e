export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
  pageGutter: 16,
  headerGutter: 20,
  sheetGutter: 20,
  tileGap: 10,
  panelVertical: 10,
  panelHorizontal: 14,
} as const;

export const radii = {
  small: 8,
  input: 10,
  button: 12,
  panel: 12,
  card: 16,
  tabBar: 20,
  pill: 999,
} as const;

export const borders = { hairline: 1, emphasis: 1.5 } as const;

export const sizes = {
  touchTarget: 48,
  roundButton: 36,
  chip: 36,
  avatar: 40,
  iconTile: 40,
  timelineMarker: 28,
  tabBar: 64,
} as const;

export const opacities = { pressed: 0.65, disabled: 0.45 } as const;
