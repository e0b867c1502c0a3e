import { Share } from 'react-native';

import type { TextShare } from '../types';

export const textShare: TextShare = {
  async shareText(text) {
    const { action } = await Share.share({ message: text });
    return action === Share.sharedAction;
  },
};
