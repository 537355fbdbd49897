import { useNavigation } from '@react-navigation/native';
import { useDatabaseSelection } from '../../data/hooks/contexts';
import { Screen } from '../../ui/Screen';
import { SheetScreen } from '../../ui/SheetScreen';
import { useIsWideWindow } from '../../ui/theme/useTheme';
import { DatabaseList } from './DatabaseList';
import { Welcome } from './Welcome';

const TITLE = 'Databases';

/** The root screen while no database is open. */
export function StartScreen() {
  const { databases, openDatabase } = useDatabaseSelection();
  const isWideWindow = useIsWideWindow();
  if (databases.length === 0) return <Welcome />;
  return (
    <Screen title={TITLE} titleStyle={isWideWindow ? 'inline' : 'large'}>
      <DatabaseList onSelect={openDatabase} />
    </Screen>
  );
}

/** The sheet over an open database. */
export function DatabasePickerScreen() {
  const navigation = useNavigation();
  const { database, openDatabase } = useDatabaseSelection();
  return (
    <SheetScreen title={TITLE} closeLabel="Close">
      <DatabaseList
        onSelect={(id) => (id === database?.id ? navigation.goBack() : openDatabase(id))}
      />
    </SheetScreen>
  );
}
