import type { FeatureGroup } from '../types';

export const ledgerGroup: FeatureGroup = {};
