import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useVisibleAreas } from '../data/hooks/usePreferences';
import { useIsWideWindow } from '../ui/theme/useTheme';
import { AreaStack } from './AreaStack';
import { DatabaseJobs } from './DatabaseJobs';
import { Sidebar } from './Sidebar';
import { TabBar } from './TabBar';
import { MORE_TAB } from './tabs';

const Tabs = createBottomTabNavigator();

/**
 * One stack per visible area, and one for More. The tab bar and the sidebar drive the same
 * navigator, so that resizing the window keeps every stack.
 */
export function Shell() {
  const visibleAreas = useVisibleAreas();
  const hasSidebar = useIsWideWindow();
  return (
    <>
      <Tabs.Navigator
        backBehavior="none"
        screenOptions={{ headerShown: false, tabBarPosition: hasSidebar ? 'left' : 'bottom' }}
        tabBar={(props) => (hasSidebar ? <Sidebar {...props} /> : <TabBar {...props} />)}
      >
        {[...visibleAreas, MORE_TAB].map((tab) => (
          <Tabs.Screen key={tab} name={tab} component={AreaStack} />
        ))}
      </Tabs.Navigator>
      <DatabaseJobs />
    </>
  );
}
