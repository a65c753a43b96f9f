import type { ImageProps } from 'expo-image';

import type { ImageKey } from '@/content/types';
import { useTheme } from '@/hooks/useTheme';

import { drawIllustration } from './drawIllustration';
import { SvgImage } from './SvgImage';

type IllustrationProps = {
  imageKey: ImageKey;
  /** Must give the picture a size. The picture fills that box and is cropped around its center. */
  style: ImageProps['style'];
};

export function Illustration({ imageKey, style }: IllustrationProps) {
  const { scheme } = useTheme();
  return (
    <SvgImage
      cacheKey={`illustration/${imageKey}/${scheme}`}
      drawMarkup={() => drawIllustration(imageKey, scheme)}
      contentFit="cover"
      style={style}
    />
  );
}
