import iconFont from '@react-native-vector-icons/ionicons/fonts/Ionicons.ttf';
import mediumFont from '../../assets/fonts/NotoSansBengali-Medium.ttf';
import regularFont from '../../assets/fonts/NotoSansBengali-Regular.ttf';
import semiBoldFont from '../../assets/fonts/NotoSansBengali-SemiBold.ttf';
import { fontFamilies } from './typography';

export const textFontAssets = {
  [fontFamilies.regular]: regularFont,
  [fontFamilies.medium]: mediumFont,
  [fontFamilies.semiBold]: semiBoldFont,
};

/** Every font that the first screen needs, in the shape that expo-font's `useFonts` takes. */
export const fontAssets = { ...textFontAssets, Ionicons: iconFont };
