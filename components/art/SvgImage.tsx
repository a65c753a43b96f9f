import { Image, type ImageProps, type ImageSource } from 'expo-image';

import { encodeDataUri } from './svg';

type SvgImageProps = Pick<ImageProps, 'contentFit' | 'style'> & {
  /** Identifies the markup: `drawMarkup` runs once per key. Keys must come from a bounded set. */
  cacheKey: string;
  drawMarkup(): string;
};

const sourcesByKey = new Map<string, ImageSource>();

function getSource(cacheKey: string, drawMarkup: () => string): ImageSource {
  let source = sourcesByKey.get(cacheKey);
  if (!source) {
    source = { uri: encodeDataUri(drawMarkup()) };
    sourcesByKey.set(cacheKey, source);
  }
  return source;
}

/** Shows decorative SVG markup in a single native view. */
export function SvgImage({ cacheKey, drawMarkup, contentFit, style }: SvgImageProps) {
  return (
    <Image
      source={getSource(cacheKey, drawMarkup)}
      recyclingKey={cacheKey}
      cachePolicy="memory"
      contentFit={contentFit}
      draggable={false}
      accessible={false}
      accessibilityLabel=""
      aria-hidden
      style={style}
    />
  );
}
