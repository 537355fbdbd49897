import {
  StackActions,
  type NavigationContainerRefWithCurrent,
  type ParamListBase,
} from '@react-navigation/native';
import isEqual from 'lodash/isEqual';
import { DETAIL_SCREENS } from '../routes/entityRoutes';
import type { Navigator } from '../routes/NavigatorContext';
import { APP_SHEETS, DATABASE_SHEETS } from './features';

export function isSheet(name: string): boolean {
  return name in APP_SHEETS || name in DATABASE_SHEETS;
}

/** Returns a `Navigator` whose methods call `openRoute`. */
export function buildNavigator(
  openRoute: (name: string, parameters: object | undefined) => void,
): Navigator {
  return {
    openScreen: (name, ...[parameters]) => openRoute(name, parameters),
    openRecord: (entityType, id) => openRoute(DETAIL_SCREENS[entityType], { id }),
  };
}

export function createNavigator(
  containerRef: NavigationContainerRefWithCurrent<ParamListBase>,
): Navigator {
  return buildNavigator((name, parameters) => {
    // A double tap must not open a screen twice.
    const omitRequestId = (values?: object) => ({ ...values, requestId: null });
    const currentRoute = containerRef.getCurrentRoute();
    if (
      currentRoute?.name === name &&
      isEqual(omitRequestId(currentRoute.params), omitRequestId(parameters))
    )
      return;

    const rootState = containerRef.getRootState();
    if (!isSheet(name) && rootState && rootState.index > 0) {
      containerRef.dispatch({ ...StackActions.popToTop(), target: rootState.key });
      // A sheet with unsaved changes stays open and asks first.
      if (containerRef.getRootState()?.index !== 0) return;
    }
    containerRef.dispatch(StackActions.push(name, parameters));
  });
}
