import { StackActions, useNavigation } from '@react-navigation/native';
import pickBy from 'lodash/pickBy';
import { z } from 'zod';
import { useStoredValue } from '../../data/hooks/useStoredValue';
import { trySetStoredValue, type StoredValue } from '../../data/storedValue';
import type { ListParameters } from '../../routes/recordParameters';
import { useServices } from '../../services/ServicesContext';

type OpportunityView = 'board' | 'list';

const STORED_VIEW: StoredValue<OpportunityView> = {
  key: 'opportunityView',
  schema: z.enum(['board', 'list']),
  defaultValue: 'board',
};

/** A route with a preset, such as one that the Dashboard opens, is a list whatever the user prefers. */
export function useIsBoardShown(parameters: ListParameters): boolean {
  return useStoredValue(STORED_VIEW) === 'board' && parameters?.preset === undefined;
}

/** Returns a function that switches this screen to `view`, and remembers it on this device. */
export function useSelectView(parameters: ListParameters) {
  const navigation = useNavigation();
  const { keyValueStore } = useServices();
  return (view: OpportunityView) => {
    trySetStoredValue(keyValueStore, STORED_VIEW, view);
    // The board shows every stage. Popping closes the detail pane, which would otherwise cover it.
    const filters = pickBy(parameters?.filters, (_value, path) => path !== 'stage');
    navigation.dispatch(StackActions.popTo('OpportunityList', { filters }));
  };
}
