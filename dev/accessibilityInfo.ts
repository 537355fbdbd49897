import { AccessibilityInfo } from 'react-native';

// react-native-web lacks this method. A browser announces elements with the `alert` role by itself.
AccessibilityInfo.announceForAccessibilityWithOptions = AccessibilityInfo.announceForAccessibility;
