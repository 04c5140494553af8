import * as eva from '@eva-design/eva';
import { useTheme } from '@ui-kitten/components';
import { palettes, type Palette } from './palette';

/** Eva's theme with our colours, which themed styles then name: `color: 'muted'`. */
const themeFrom = (base: Record<string, string>, palette: Palette) => ({
  ...base,
  ...palette,
  'color-primary-500': palette.brand,
  'text-basic-color': palette.ink,
  'text-hint-color': palette.muted,
  'background-basic-color-1': palette.card,
  'background-basic-color-2': palette.card,
});

export const themes = {
  light: themeFrom(eva.light, palettes.light),
  dark: themeFrom(eva.dark, palettes.dark),
};

const { Button } = eva.mapping.components;

/** UI Kitten compiles every component in its mapping at launch, so it gets only ours. */
export const mapping = { ...eva.mapping, components: { Button } };

export const usePalette = () => useTheme() as Palette;
