import mediumFont from '../../assets/fonts/NotoSansBengali-Medium.ttf';
import regularFont from '../../assets/fonts/NotoSansBengali-Regular.ttf';
import semiBoldFont from '../../assets/fonts/NotoSansBengali-SemiBold.ttf';
import { fontFamilies } from './typography';

export const textFontAssets = {
  [fontFamilies.regular]: regularFont,
  [fontFamilies.medium]: mediumFont,
  [fontFamilies.semiBold]: semiBoldFont,
};
