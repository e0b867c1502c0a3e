import { useEffect, useEffectEvent } from 'react';
import { changeEmitters } from '@/services/changes/changeEmitters';
import type { ChangeTopic } from '@domain/contracts/changes';

/** Calls `listener` whenever the long poll reports that `topic` may have changed. */
export function useServerChange(topic: ChangeTopic, listener: () => void): void {
  const handleChange = useEffectEvent(listener);
  useEffect(() => changeEmitters[topic].subscribe(() => handleChange()), [topic]);
}
