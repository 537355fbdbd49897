import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ScreenFrameProps, ScreenPresentation } from '../services/controls';

const HEADER_OPTIONS: NativeStackNavigationOptions = {
  headerShadowVisible: false,
  headerLargeTitleShadowVisible: false,
  headerBackButtonDisplayMode: 'minimal',
  // Each screen sets its title once mounted. Until then, the route name must not show.
  title: '',
};

/** Returns the `screenOptions` and `screenLayout` props of a navigator or group. */
export function getPresentationProps({ options, Frame }: ScreenPresentation) {
  return {
    screenOptions: { ...HEADER_OPTIONS, ...options },
    screenLayout:
      Frame &&
      ((props: ScreenFrameProps) => <Frame options={props.options}>{props.children}</Frame>),
  };
}
