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
<path d="M35 61L10 32Q8.5 30 10.5 28.8L16 25.5Z" fill="${PALE_GREEN}"/>
<path d="M89 35.5L77.5 39.5C77 43 77.5 46 77 50C75.5 63 66 72 54 72C45 72 38 67 34 60L13 24Q12 22 14 21L21 17Q23 16 24 18.5L37 43.5Q39 47.3 43 46C49 44 53 40.5 55 35C57 29 61 25.5 66.5 25.5C71.5 25.5 75.3 28.5 77 33Z" fill="${GREEN}"/>
<path d="M76.2 55C73.2 65.5 64.5 72.2 54 72.2C47 72.2 41 69.2 36.8 64.2C50 66 62 62 67 54C70 55.5 73 55.6 76.2 55Z" fill="${PALE_GREEN}"/>
<path d="M63 46C58 54 49 57.5 39.5 57.5C47 53.5 54 48 63 46Z" fill="${WHITE}"/>
<circle cx="69.5" cy="34" r="2" fill="${WHITE}"/>
</g>
</svg>`;
