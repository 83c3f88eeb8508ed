export const lightPalette = {
  primary: '#4F46E5',
  onPrimary: '#FFFFFF',
  primaryTint: '#EDECFC',
  text: '#14161C',
  textSecondary: '#5F6673',
  background: '#F4F4F8',
  surface: '#FFFFFF',
  /** The selected segment of a segmented control. */
  raisedSurface: '#FFFFFF',
  /** A field or track; translucent, so that it suits any surface. */
  fill: '#14161C0F',
  separator: '#14161C14',
  outline: '#14161C33',
  overlayBorder: '#00000000',
  inverseSurface: '#14161C',
  onInverseSurface: '#F2F3F7',
  inversePrimary: '#A5A1FF',
  danger: '#C9252F',
  dangerTint: '#FAE9EB',
  success: '#17794F',
  scrim: '#14161C66',
  onSwatch: '#FFFFFF',
  userLocation: '#2F7CF6',
  /** Stands in for the black swatch on a dark background. */
  lightenedBlack: '#B4BAC7',
};

export type Palette = Readonly<typeof lightPalette>;

export type ColorName = keyof Palette;

export const darkPalette: Palette = {
  primary: '#A5A1FF',
  onPrimary: '#14161C',
  primaryTint: '#2C2D47',
  text: '#F2F3F7',
  textSecondary: '#A3AAB8',
  background: '#111318',
  surface: '#1C1F27',
  raisedSurface: '#454A58',
  fill: '#F2F3F714',
  separator: '#F2F3F71A',
  outline: '#F2F3F740',
  overlayBorder: '#F2F3F724',
  inverseSurface: '#F2F3F7',
  onInverseSurface: '#14161C',
  inversePrimary: '#4F46E5',
  danger: '#FF8589',
  dangerTint: '#38242A',
  success: '#5FD3A0',
  scrim: '#00000099',
  onSwatch: '#FFFFFF',
  userLocation: '#2F7CF6',
  lightenedBlack: '#B4BAC7',
};
