import { use } from 'react';
import { type AppRuntime, AppRuntimeContext } from '@/services/appRuntime';

export function useAppRuntime(): AppRuntime {
  const runtime = use(AppRuntimeContext);
  if (!runtime) throw new Error('useAppRuntime requires an AppRuntimeContext provider.');
  return runtime;
}
