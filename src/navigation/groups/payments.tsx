import type { FeatureGroup } from '../types';

export const paymentsGroup: FeatureGroup = {};
