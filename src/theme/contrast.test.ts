import { describe, expect, it } from 'vitest';
import { darkTheme, lightTheme } from './theme';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_CONTROL_CONTRAST = 3;
const LUMINANCE_WEIGHTS = [0.2126, 0.7152, 0.0722];

/** Channel 3 is alpha, which is 1 for `#RRGGBB`. */
function readChannel(color: string, index: number) {
  return parseInt(color.slice(1 + index * 2, 3 + index * 2) || 'FF', 16) / 255;
}

/** WCAG relative luminance of `layers` composited from bottom to top. */
function getLuminance(layers: string[]) {
  return LUMINANCE_WEIGHTS.reduce((luminance, weight, index) => {
    const channel = layers.reduce(
      (below, layer) => below + (readChannel(layer, index) - below) * readChannel(layer, 3),
      0
    );
    const linearChannel = channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
    return luminance + weight * linearChannel;
  }, 0);
}

function getContrast(foreground: string, backgroundLayers: string[]) {
  const luminances = [
    getLuminance(backgroundLayers),
    getLuminance([...backgroundLayers, foreground]),
  ];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

it('computes the reference ratio of #767676 on white', () => {
  expect(getContrast('#767676', ['#FFFFFF'])).toBeCloseTo(4.54);
});

describe.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('%s theme', (_name, { colors, tones }) => {
  const toneEntries = Object.entries(tones);
  const surfaces = [
    ['page', colors.page],
    ['card', colors.card],
    ...toneEntries.map(([name, tone]) => [`${name} tint`, tone.tint]),
  ];
  const textColors = [
    colors.text,
    colors.textSecondary,
    colors.accent,
    ...toneEntries.map(([, tone]) => tone.text),
  ];

  it.each(surfaces)('has readable text of every colour on the %s', (_surfaceName, surface) => {
    const unreadableColors = textColors.filter(
      (color) => getContrast(color, [surface]) < MIN_TEXT_CONTRAST
    );

    expect(unreadableColors).toEqual([]);
  });

  it.each(toneEntries)('has readable text on solid %s', (_toneName, tone) => {
    expect(getContrast(tone.onSolid, [tone.solid])).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  it.each([
    ['the main button', colors.onPrimary, [colors.primary]],
    ['the header', colors.onHeaderSecondary, [colors.header]],
    ['a header panel', colors.onHeader, [colors.header, colors.headerPanel]],
    ['a header button', colors.onHeader, [colors.header, colors.headerButton]],
    ['a selected segment', colors.header, [colors.onHeader]],
    ['a toast', colors.onToast, [colors.toast]],
    ["a toast's action", colors.toastAction, [colors.toast]],
  ])('has readable text on %s', (_partName, foreground, backgroundLayers) => {
    expect(getContrast(foreground, backgroundLayers)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  it.each([colors.page, colors.card])('has a visible input outline on %s', (surface) => {
    expect(getContrast(colors.inputOutline, [surface])).toBeGreaterThanOrEqual(
      MIN_CONTROL_CONTRAST
    );
  });
});
