import { useEffect } from 'react';

let guardCount = 0;

/** While `isActive`, the app opens no screen by itself, as it does when a draft finishes. */
export function useInterruptionGuard(isActive = true): void {
  useEffect(() => {
    if (!isActive) return;
    guardCount += 1;
    return () => {
      guardCount -= 1;
    };
  }, [isActive]);
}

export function isInterruptionGuarded(): boolean {
  return guardCount > 0;
}
