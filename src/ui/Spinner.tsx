import { ActivityIndicator } from 'react-native';
import { useTheme } from './theme/useTheme';

/** A decorative spinner. It turns natively, so it shows activity while JavaScript is busy. */
export function Spinner() {
  const { colors } = useTheme();
  return <ActivityIndicator aria-hidden size="large" color={colors.accent} />;
}
