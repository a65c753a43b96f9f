import { useId } from 'react';

import type { Style } from '@/content/types';
import { useTheme } from '@/hooks/useTheme';

import { drawGlassDocument } from './glass/drawGlass';
import { InlineSvg } from './InlineSvg';

type GlassIconProps = { beerStyle: Style; size: number };

export function GlassIcon({ beerStyle, size }: GlassIconProps) {
  const { scheme } = useTheme();
  const idPrefix = useId();
  const markup = drawGlassDocument(beerStyle, 110, 110, { scheme, outlineWidth: 2.6, idPrefix });
  return <InlineSvg markup={markup} size={size} />;
}
