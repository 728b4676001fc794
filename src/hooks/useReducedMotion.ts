import { createContext, useContext, useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

export const ReducedMotionContext = createContext(false);

/** True when the app's setting or the OS asks for reduced motion. */
export function useReducedMotion(): boolean {
  return useContext(ReducedMotionContext);
}

/** Follows the OS setting while the app runs; Reanimated's hook reads it only at launch. */
export function useSystemReducedMotion(): boolean {
  const [isEnabled, setIsEnabled] = useState(false);
  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setIsEnabled);
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setIsEnabled,
    );
    return () => subscription.remove();
  }, []);
  return isEnabled;
}
