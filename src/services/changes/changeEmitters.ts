import { createEmitter, type Emitter } from '@/utils/createEmitter';
import type { ChangeTopic } from '@domain/contracts/changes';

export const changeEmitters: Record<ChangeTopic, Emitter> = {
  wallet: createEmitter(),
  ledger: createEmitter(),
  notifications: createEmitter(),
};
