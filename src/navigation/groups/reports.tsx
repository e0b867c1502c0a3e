import type { FeatureGroup } from '../types';

export const reportsGroup: FeatureGroup = {};
