import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { BRAND_MARK_SVG } from '@/theme/brandMark';

interface BrandMarkProps {
  size?: number;
}

export function BrandMark({ size = 72 }: BrandMarkProps) {
  return (
    <View aria-hidden>
      <SvgXml xml={BRAND_MARK_SVG} width={size} height={size} />
    </View>
  );
}
