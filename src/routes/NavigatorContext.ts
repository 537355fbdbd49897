import { createRequiredContext } from '../services/requiredContext';
import type { DetailType } from './entityRoutes';
import type { ScreenName, ScreenParameters } from './screens';

export type ScreenArguments<Name extends ScreenName> = undefined extends ScreenParameters[Name]
  ? [parameters?: ScreenParameters[Name]]
  : [parameters: ScreenParameters[Name]];

export interface Navigator {
  /**
   * Presents a sheet, or pushes a screen onto the current area's stack after closing any sheets.
   * From the list pane of a split view, it replaces the detail pane.
   */
  openScreen<Name extends ScreenName>(name: Name, ...parameters: ScreenArguments<Name>): void;
  /** Opens the detail screen of a record in the open database. */
  openRecord(entityType: DetailType, id: string): void;
}

export const [NavigatorContext, useNavigator] =
  createRequiredContext<Navigator>('NavigatorContext');

/** Opens a `solocrm://` record link, after switching to its database. */
export const [OpenLinkContext, useOpenLink] =
  createRequiredContext<(url: string) => void>('OpenLinkContext');
