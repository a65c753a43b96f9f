import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';

type InlineSvgProps = { markup: string; size: number };

/** Shows square, decorative SVG markup with react-native-svg, which can also draw text. */
export function InlineSvg({ markup, size }: InlineSvgProps) {
  const dimensions = { width: size, height: size };
  return (
    <View aria-hidden style={dimensions}>
      {/* Without `override`, SvgXml forwards `xml` to the DOM as an attribute. */}
      <SvgXml xml={markup} override={dimensions} />
    </View>
  );
}
