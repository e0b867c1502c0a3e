import { lightColors } from './colors';

const GREEN = lightColors.primary;
const PALE_GREEN = '#BFE3A0';
const WHITE = lightColors.card;

/**
 * The doel (oriental magpie-robin) in a white circle. The app, the documents and the launcher
 * icons all render this source. After a change, run `npm run icons`.
 */
export const BRAND_MARK_SVG = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">
<circle cx="50" cy="50" r="50" fill="${WHITE}"/>
<g transform="translate(11 12) scale(0.8)">
<path d="M51 70l-2 13M59 69l1 14M38 83h34" fill="none" stroke="${GREEN}" stroke-width="2.6" stroke-linecap="round"/>
<path d="M89 35.5L77.500 39.500C77 43 77.500 46 77 50C75.500 63 66 72 54 72C45 72 38 67 34 60L13 24Q12 22 14 21L21 17Q23 16 24 18.500L39.500 49C46 47 52 43 55 35C57 29 61 25.500 66.500 25.500C71.500 25.500 75.300 28.500 77 33Z" fill="${GREEN}"/>
<path d="M76.200 55C73.200 65.500 64.500 72.200 54 72.200C47 72.200 41 69.200 36.800 64.200C50 66 62 62 67 54C70 55.500 73 55.600 76.200 55Z" fill="${PALE_GREEN}"/>
<path d="M63 46C58 54 49 57.500 39.500 57.500C47 53.500 54 48 63 46Z" fill="${WHITE}"/>
<circle cx="69.500" cy="34" r="2" fill="${WHITE}"/>
</g>
</svg>`;
