import type { Feature } from '../../routes/screens';
import { SearchResultsScreen } from './SearchResultsScreen';
import { SearchScreen } from './SearchScreen';

export const searchFeature: Feature = {
  screens: { Search: SearchScreen, SearchResults: SearchResultsScreen },
};
