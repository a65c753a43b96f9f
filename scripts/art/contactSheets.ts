import { readFile } from 'node:fs/promises';
import path from 'node:path';

import type { Browser } from '@playwright/test';

import { drawIllustration } from '@/components/art/drawIllustration';
import { DISHES } from '@/components/art/pairings/dishes';
import { drawStamp } from '@/components/art/stamps/drawStamp';
import { encodeDataUri } from '@/components/art/svg';
import { PALETTES, type ColorScheme } from '@/constants/palette';
import { FAMILIES } from '@/content/families';
import { STYLES } from '@/content/styles';
import type { ImageKey, PairingImageKey } from '@/content/types';

const FONT_FAMILY = 'SourceSerif4_600SemiBold';
const FONT_MODULE = `@expo-google-fonts/source-serif-4/600SemiBold/${FONT_FAMILY}.ttf`;

type Sheet = { name: string; columnCount: number; createCells(scheme: ColorScheme): string[] };

function createFigure(imageKey: ImageKey, caption: string, scheme: ColorScheme): string {
  return `<div><img src="${encodeDataUri(drawIllustration(imageKey, scheme))}">${caption}</div>`;
}

function createStampCells(scheme: ColorScheme): string[] {
  return ['12 DEC 2026', null].flatMap((dateLabel) =>
    FAMILIES.map((family) =>
      drawStamp(family.id, {
        dateLabel,
        inkColor: scheme === 'dark' ? family.darkColorHex : family.colorHex,
        palette: PALETTES[scheme],
        fontFamily: FONT_FAMILY,
      }),
    ),
  );
}

const SHEETS: Sheet[] = [
  {
    name: 'headers',
    columnCount: 5,
    createCells: (scheme) =>
      STYLES.map((style) => createFigure(style.imageKey, style.name, scheme)),
  },
  {
    name: 'pairings',
    columnCount: 4,
    createCells: (scheme) =>
      (Object.keys(DISHES) as PairingImageKey[]).map((key) => createFigure(key, key, scheme)),
  },
  { name: 'stamps', columnCount: 8, createCells: createStampCells },
];

/** Writes `sheet-{headers,pairings,stamps}-{light,dark}.png` to `outputDirectory`. */
export async function renderContactSheets(
  browser: Browser,
  outputDirectory: string,
): Promise<void> {
  const fontData = await readFile(require.resolve(FONT_MODULE), 'base64');
  const page = await browser.newPage({ viewport: { width: 2000, height: 400 } });
  try {
    for (const { name, columnCount, createCells } of SHEETS) {
      for (const scheme of ['light', 'dark'] as const) {
        const { field, text } = PALETTES[scheme];
        await page.setContent(`<!doctype html><style>
          @font-face { font-family: ${FONT_FAMILY}; src: url(data:font/ttf;base64,${fontData}) }
          body { display: grid; grid-template-columns: repeat(${columnCount}, 1fr); gap: 16px; margin: 24px }
          body { background: ${field}; color: ${text}; font: 17px/28px ${FONT_FAMILY} }
          img, svg { display: block; width: 100%; height: auto }
        </style>${createCells(scheme).join('')}`);
        await page.screenshot({
          path: path.join(outputDirectory, `sheet-${name}-${scheme}.png`),
          fullPage: true,
        });
      }
    }
  } finally {
    await page.close();
  }
}
