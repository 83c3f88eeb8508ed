import { adsText } from './ads';
import { commonText } from './common';
import { coordinatesText } from './coordinates';
import { importExportText } from './import-export';
import { itemListText } from './item-list';
import { locationText } from './location';
import { mapText } from './map';
import { settingsText } from './settings';
import { storageText } from './storage';
import { subscriptionText } from './subscription';

/** All text that users see. */
export const dictionary = {
  ...adsText,
  ...commonText,
  ...coordinatesText,
  ...importExportText,
  ...itemListText,
  ...locationText,
  ...mapText,
  ...settingsText,
  ...storageText,
  ...subscriptionText,
} as const;
