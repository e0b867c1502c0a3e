import type { FeatureGroup } from '../types';

export const homeGroup: FeatureGroup = {};
