import type { Style } from '../types';
import { ABBEY_FARMHOUSE_STYLES } from './abbeyFarmhouse';
import { AMBER_BROWN_STYLES } from './amberBrown';
import { IPA_STYLES } from './ipa';
import { LAGER_STYLES } from './lager';
import { PALE_ALE_STYLES } from './paleAle';
import { PORTER_STOUT_STYLES } from './porterStout';
import { SOUR_WILD_STYLES } from './sourWild';
import { WHEAT_STYLES } from './wheat';

/** In the order of `STYLE_IDS`. */
export const STYLES: readonly Style[] = [
  ...LAGER_STYLES,
  ...WHEAT_STYLES,
  ...PALE_ALE_STYLES,
  ...IPA_STYLES,
  ...AMBER_BROWN_STYLES,
  ...PORTER_STOUT_STYLES,
  ...ABBEY_FARMHOUSE_STYLES,
  ...SOUR_WILD_STYLES,
];
