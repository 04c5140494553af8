const light = {
  page: '#F0F0F0',
  card: '#FFFFFF',
  divider: '#E7E7F0',
  fieldBorder: '#85859C',
  ink: '#272755',
  muted: '#5C5C78',
  brand: '#0063F8',
  onBrand: '#FFFFFF',
  link: '#004FC6',
  scrim: 'rgba(0, 0, 0, 0.4)',
  info: '#1D4ED8',
  infoTint: '#E1EEFF',
  success: '#047857',
  successTint: '#E1F9EF',
  warning: '#A84D08',
  warningTint: '#FFF1E7',
  danger: '#BE123C',
  dangerTint: '#FFEAF1',
};

export type Palette = typeof light;
export type Colour = keyof Palette;

const dark: Palette = {
  ...light,
  page: '#12121F',
  card: '#1B1B2E',
  divider: '#3A3A57',
  fieldBorder: '#6E6E8F',
  ink: '#F5F5FA',
  muted: '#9393AA',
  link: '#8FB4FF',
  info: '#7EB6FF',
  infoTint: '#1B2A44',
  success: '#6EE7B7',
  successTint: '#123625',
  warning: '#FFB870',
  warningTint: '#3A2A1C',
  danger: '#FF9DC0',
  dangerTint: '#3A1F2A',
};

export const palettes = { light, dark };

/** A text colour that has a tint to stand on. */
export type Tone = 'info' | 'success' | 'warning' | 'danger';
export const tintOf = (tone: Tone): Colour => `${tone}Tint`;
