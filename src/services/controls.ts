import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ComponentType, ReactElement, ReactNode } from 'react';

export interface MenuItem {
  label: string;
  /** Shows a checkmark when true. Leave it undefined for an item that is not a choice. */
  isSelected?: boolean;
  isDestructive?: boolean;
  onSelect(): void;
}

export interface MenuProps {
  /** The accessibility label of the trigger. */
  label: string;
  items: MenuItem[];
  /** The trigger's appearance. It must not handle presses itself. */
  children: ReactNode;
}

export interface DatePickerProps {
  label: string;
  /** `date` is an inline calendar; `time` is a wheel. */
  mode: 'date' | 'time';
  value: Date;
  onChange(value: Date): void;
}

export interface ScreenFrameProps {
  options: NativeStackNavigationOptions;
  children: ReactElement;
}

/** How a navigator presents its screens. */
export interface ScreenPresentation {
  options: NativeStackNavigationOptions;
  /** Wraps each screen. The device needs none, because UIKit draws the header and the sheet. */
  Frame?: ComponentType<ScreenFrameProps>;
}

/** The native controls that a browser cannot render. */
export interface Controls {
  Menu: ComponentType<MenuProps>;
  DatePicker: ComponentType<DatePickerProps>;
  stackPresentation: ScreenPresentation;
  sheetPresentation: ScreenPresentation;
}
