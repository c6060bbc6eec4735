export const lightPalette = {
  /** Behind white text. Blue text and icons use `accent`, which has the contrast for it. */
  primary: '#1976d2',
  successFill: '#2e7d32',
  errorFill: '#c62828',
  onFill: '#ffffff',

  background: '#f5f5f5',
  surface: '#ffffff',
  divider: '#dcdfe3',
  outline: '#85898f',
  disabled: '#e4e6e9',

  text: '#212121',
  muted: '#5f6368',
  accent: '#1565c0',
  success: '#256d29',
  warning: '#964700',
  error: '#b92323',

  mutedTint: '#e9ebee',
  accentTint: '#e3f0fc',
  successTint: '#e4f3e5',
  warningTint: '#fff0d9',
  errorTint: '#fdeae8',
};

export type Palette = typeof lightPalette;

export const darkPalette: Palette = {
  ...lightPalette,

  background: '#121212',
  surface: '#1e1e1e',
  divider: '#383a3d',
  disabled: '#303235',

  text: '#ececec',
  muted: '#adb1b7',
  accent: '#7cbcf7',
  success: '#86cf8a',
  warning: '#ffbd66',
  error: '#f79b94',

  mutedTint: '#2a2c2f',
  accentTint: '#172c42',
  successTint: '#1a311c',
  warningTint: '#3a2a12',
  errorTint: '#3e1e1c',
};

/** Over the camera picture and the lock-screen preview, whatever the mode. */
export const overlayColors = {
  ground: '#0d1117',
  scrim: 'rgba(0, 0, 0, 0.72)',
  wallpaper: '#24364d',
};

export type Tone = 'muted' | 'accent' | 'success' | 'warning' | 'error';
export type Ink = Tone | 'text' | 'onFill';
