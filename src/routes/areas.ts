import BookA from 'lucide-react-native/icons/book-a';
import Building from 'lucide-react-native/icons/building-2';
import Calendar from 'lucide-react-native/icons/calendar';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import History from 'lucide-react-native/icons/history';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Mail from 'lucide-react-native/icons/mail';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import Package from 'lucide-react-native/icons/package';
import Settings from 'lucide-react-native/icons/settings';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { Area } from '../domain/preferences';
import type { IconGlyph } from '../ui/Icon';
import type { Hue } from '../ui/theme/theme';
import type { ScreenName } from './screens';

export interface AreaInfo {
  label: string;
  glyph: IconGlyph;
  hue: Hue;
  rootScreen: ScreenName;
  /** The detail pane's text before a selection. An area without it has no split view. */
  selectionPrompt?: string;
}

export const AREA_INFO: Record<Area, AreaInfo> = {
  dashboard: { label: 'Dashboard', glyph: LayoutDashboard, hue: 'indigo', rootScreen: 'Dashboard' },
  contacts: {
    label: 'Contacts',
    glyph: UsersRound,
    hue: 'pink',
    rootScreen: 'ContactList',
    selectionPrompt: 'No contact selected',
  },
  tasks: {
    label: 'Tasks',
    glyph: CircleCheck,
    hue: 'green',
    rootScreen: 'TaskList',
    selectionPrompt: 'No task selected',
  },
  opportunities: {
    label: 'Opportunities',
    glyph: TrendingUp,
    hue: 'violet',
    rootScreen: 'OpportunityList',
    selectionPrompt: 'No opportunity selected',
  },
  organizations: {
    label: 'Organizations',
    glyph: Building,
    hue: 'amber',
    rootScreen: 'OrganizationList',
    selectionPrompt: 'No organization selected',
  },
  history: {
    label: 'History',
    glyph: History,
    hue: 'blue',
    rootScreen: 'HistoryList',
    selectionPrompt: 'No entry selected',
  },
  cases: {
    label: 'Cases',
    glyph: LifeBuoy,
    hue: 'red',
    rootScreen: 'CaseList',
    selectionPrompt: 'No case selected',
  },
  assets: {
    label: 'Assets',
    glyph: Package,
    hue: 'teal',
    rootScreen: 'AssetList',
    selectionPrompt: 'No asset selected',
  },
  mail: {
    label: 'Mail',
    glyph: Mail,
    hue: 'blue',
    rootScreen: 'Mail',
    selectionPrompt: 'No email selected',
  },
  calendar: { label: 'Calendar', glyph: Calendar, hue: 'red', rootScreen: 'Calendar' },
  notes: {
    label: 'Notes',
    glyph: NotebookText,
    hue: 'violet',
    rootScreen: 'Notes',
    selectionPrompt: 'No note selected',
  },
  glossary: {
    label: 'Glossary',
    glyph: BookA,
    hue: 'green',
    rootScreen: 'Glossary',
    selectionPrompt: 'No term selected',
  },
  settings: { label: 'Settings', glyph: Settings, hue: 'gray', rootScreen: 'Settings' },
};

const TAB_COUNT = 4;

/** Returns the areas that have a tab on a phone. The others are under More. */
export function getTabAreas(visibleAreas: Area[]): Area[] {
  return visibleAreas.slice(0, TAB_COUNT);
}
