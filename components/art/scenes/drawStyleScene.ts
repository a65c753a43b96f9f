import type { ColorScheme } from '@/constants/palette';
import { STYLE_IDS } from '@/content/styleIds';
import type { Style } from '@/content/types';

import { drawGlass } from '../glass/drawGlass';
import { drawGroup, fillPath, traceEllipse } from '../svg';
import { drawSky } from './drawSky';
import { GARNISHES } from './garnishes';
import { drawLayers, getSceneColors } from './sceneColors';
import { LANDMARKS, STYLE_SCENES } from './styleScenes';
import { BACKDROPS, GROUNDS, SURFACES } from './terrain';

const SURFACES_BY_GROUND = {
  meadow: SURFACES.planks,
  field: SURFACES.planks,
  cobbles: SURFACES.checkeredCloth,
  openWater: SURFACES.planks,
  river: SURFACES.stone,
};

export function drawStyleScene(style: Style, scheme: ColorScheme): string[] {
  const [timeOfDay, backdrop, ground, leftLandmark, rightLandmark, garnish] =
    STYLE_SCENES[style.id];
  const colors = getSceneColors(style.familyId, timeOfDay, scheme);
  const variant = STYLE_IDS.indexOf(style.id);
  // A mug's handle takes up the right side.
  const isGarnishOnLeft = style.glass === 'mug' || variant % 2 === 0;
  return [
    drawSky(timeOfDay, colors, scheme, variant),
    drawLayers([...BACKDROPS[backdrop](), ...GROUNDS[ground]()], colors),
    drawGroup({ x: 76, y: 151 }, drawLayers(LANDMARKS[leftLandmark](), colors)),
    drawGroup({ x: 324, y: 151, mirrored: true }, drawLayers(LANDMARKS[rightLandmark](), colors)),
    drawLayers(SURFACES_BY_GROUND[ground](), colors),
    drawGroup({ x: 200, y: 177, scale: 1.46 }, drawGlass(style, { scheme, outlineWidth: 0.85 })),
    drawGroup(
      { x: isGarnishOnLeft ? 141 : 259, y: 178 },
      fillPath('#000000', traceEllipse(0, 0, 22, 2.6), 0.2),
      ...GARNISHES[garnish](),
    ),
  ];
}
