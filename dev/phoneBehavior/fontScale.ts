import { Dimensions } from 'react-native';

import { FONT_SCALE_STORAGE_KEY } from './fontScaleKey';

/** Reports the simulated font size setting as `fontScale`, which react-native-web fixes at 1. */
export function installFontScale(): void {
  const fontScale = Number(sessionStorage.getItem(FONT_SCALE_STORAGE_KEY) ?? 1);
  const getDimensions = Dimensions.get;
  Dimensions.get = (name) => Object.assign(getDimensions(name), { fontScale });
}
