import { drawBrandMark } from './drawBrandMark';
import { InlineSvg } from './InlineSvg';

type BrandMarkProps = { size: number; color: string };

export function BrandMark({ size, color }: BrandMarkProps) {
  return <InlineSvg markup={drawBrandMark(color)} size={size} />;
}
