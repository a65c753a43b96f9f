/** Renders the app icons from the brand mark. Run with `npx tsx scripts/art/renderIcons.ts`. */
import path from 'node:path';

import { drawBrandMark } from '@/components/art/drawBrandMark';
import { PALETTES } from '@/constants/palette';

import { launchChromium } from '../support/chromium';

const OUTPUT_DIRECTORY = path.resolve('assets/images');
const { banner, onBanner, inverseAction } = PALETTES.light;
const COLOR_MARK = drawBrandMark(onBanner, inverseAction);

/** Android guarantees only the central 66 dp of a 108 dp adaptive icon (0.61) to be visible. */
const ADAPTIVE_MARK_RATIO = 0.56;

type Icon = {
  name: string;
  size: number;
  markRatio: number;
  markup?: string;
  background?: string;
  cornerRadius?: number;
};

const ICONS: Icon[] = [
  { name: 'icon', size: 1024, markRatio: 0.82, background: banner },
  { name: 'adaptive-icon', size: 1024, markRatio: ADAPTIVE_MARK_RATIO },
  {
    name: 'monochrome-icon',
    size: 1024,
    markRatio: ADAPTIVE_MARK_RATIO,
    markup: drawBrandMark('#FFFFFF'),
  },
  { name: 'splash-icon', size: 1024, markRatio: 0.96 },
  { name: 'favicon', size: 96, markRatio: 0.92, background: banner, cornerRadius: 20 },
];

async function renderIcons(): Promise<void> {
  const browser = await launchChromium();
  try {
    for (const icon of ICONS) {
      const {
        name,
        size,
        markRatio,
        markup = COLOR_MARK,
        background = 'none',
        cornerRadius = 0,
      } = icon;
      const page = await browser.newPage({ viewport: { width: size, height: size } });
      await page.setContent(`<style>
        body { margin: 0 }
        div { display: grid; place-items: center; height: ${size}px; background: ${background}; border-radius: ${cornerRadius}px }
        svg { width: ${size * markRatio}px; height: auto }
      </style><div>${markup}</div>`);
      await page.screenshot({
        path: path.join(OUTPUT_DIRECTORY, `${name}.png`),
        omitBackground: true,
      });
    }
  } finally {
    await browser.close();
  }
}

void renderIcons();
