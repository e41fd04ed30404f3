import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

/** The setting is read asynchronously: this lets a later mount know it on its first render. */
let lastKnownValue = true;

/** True until the system has answered, so that nothing moves against the user's setting. */
export function useReducedMotion(): boolean {
  const [isReduced, setIsReduced] = useState(lastKnownValue);

  useEffect(() => {
    function handleChange(value: boolean): void {
      lastKnownValue = value;
      if (value !== isReduced) {
        setIsReduced(value);
      }
    }
    void AccessibilityInfo.isReduceMotionEnabled().then(handleChange);
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', handleChange);
    return () => subscription.remove();
  }, [isReduced]);

  return isReduced;
}
