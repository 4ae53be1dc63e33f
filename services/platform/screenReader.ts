import { AccessibilityInfo } from 'react-native';

export function screenReaderIsOn(): Promise<boolean> {
  return AccessibilityInfo.isScreenReaderEnabled();
}
