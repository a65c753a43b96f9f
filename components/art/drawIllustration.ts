import type { ColorScheme } from '@/constants/palette';
import type { ImageKey, PairingImageKey } from '@/content/types';
import { getStyle } from '@/data/catalog';

import { DISHES } from './pairings/dishes';
import { drawPairingScene } from './pairings/drawPairingScene';
import { drawStyleScene } from './scenes/drawStyleScene';
import { drawDocument } from './svg';

function isPairingImageKey(imageKey: ImageKey): imageKey is PairingImageKey {
  return imageKey in DISHES;
}

/** Draws a 2:1 picture whose subject survives any centered crop from 1:1 to 2.5:1. */
export function drawIllustration(imageKey: ImageKey, scheme: ColorScheme): string {
  const layers = isPairingImageKey(imageKey)
    ? drawPairingScene(imageKey, scheme)
    : drawStyleScene(getStyle(imageKey), scheme);
  return drawDocument(400, 200, ...layers);
}
