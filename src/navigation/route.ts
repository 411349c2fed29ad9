import type {
  NativeStackNavigationOptions,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import type { Capability } from '@domain/access/table';
import type { RootParams } from './routes';

export type RouteName = keyof RootParams;
export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<RootParams, Name>;

export interface Route<Name extends RouteName = RouteName> {
  /** A function, so that the screen's code first runs when it is opened. */
  screen(): ComponentType<ScreenProps<Name>>;
  /** Its deep link. Params in a link arrive as strings. */
  path?: string;
  needs?: Capability;
  options?: NativeStackNavigationOptions;
}

export type Routes<Params> = { [Name in keyof Params & RouteName]: Route<Name> };

// Not a native modal: on iOS that would cover the toasts, the sheets and the app lock.
export const RISES: NativeStackNavigationOptions = {
  animation: 'slide_from_bottom',
  fullScreenGestureEnabled: false,
};
