import { cleanup } from '@testing-library/react-native/pure';

// Testing Library's own hook yields to the event loop before it unmounts, so a timer of the app
// could update it outside `act`. This hook is registered first, and so runs first.
afterEach(cleanup);
