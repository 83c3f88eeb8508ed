import type { ImageRequireSource } from 'react-native';

import type { SwatchName } from '../../domain/models/swatch';

type PinImages = Readonly<Record<'normal' | 'selected', ImageRequireSource>>;

export const PIN_IMAGES: Readonly<Record<SwatchName, PinImages>> = {
  red: {
    normal: require('@assets/pins/red.png'),
    selected: require('@assets/pins/red-selected.png'),
  },
  orange: {
    normal: require('@assets/pins/orange.png'),
    selected: require('@assets/pins/orange-selected.png'),
  },
  yellow: {
    normal: require('@assets/pins/yellow.png'),
    selected: require('@assets/pins/yellow-selected.png'),
  },
  lime: {
    normal: require('@assets/pins/lime.png'),
    selected: require('@assets/pins/lime-selected.png'),
  },
  green: {
    normal: require('@assets/pins/green.png'),
    selected: require('@assets/pins/green-selected.png'),
  },
  teal: {
    normal: require('@assets/pins/teal.png'),
    selected: require('@assets/pins/teal-selected.png'),
  },
  sky: {
    normal: require('@assets/pins/sky.png'),
    selected: require('@assets/pins/sky-selected.png'),
  },
  blue: {
    normal: require('@assets/pins/blue.png'),
    selected: require('@assets/pins/blue-selected.png'),
  },
  purple: {
    normal: require('@assets/pins/purple.png'),
    selected: require('@assets/pins/purple-selected.png'),
  },
  pink: {
    normal: require('@assets/pins/pink.png'),
    selected: require('@assets/pins/pink-selected.png'),
  },
  brown: {
    normal: require('@assets/pins/brown.png'),
    selected: require('@assets/pins/brown-selected.png'),
  },
  black: {
    normal: require('@assets/pins/black.png'),
    selected: require('@assets/pins/black-selected.png'),
  },
};
