import { renderHook, waitFor } from '@testing-library/react-native';
import { useSearchBarRef } from './useSearchBarRef';

async function renderWithSearchBar(initialProps) {
  const hook = await renderHook(({ text }) => useSearchBarRef(text), { initialProps });
  const searchBar = { setText: jest.fn(), clearText: jest.fn() };
  hook.result.current.current = searchBar;
  return { ...hook, searchBar };
}

test('a search bar that appears shows the current text', async () => {
  const { rerender, searchBar } = await renderWithSearchBar({ text: undefined });

  await rerender({ text: 'acme' });

  await waitFor(() => expect(searchBar.setText).toHaveBeenCalledWith('acme'));
});

test('unmounting clears a search bar that holds text', async () => {
  const { rerender, unmount, searchBar } = await renderWithSearchBar({ text: '' });
  await rerender({ text: 'acme' });

  await unmount();

  expect(searchBar.clearText).toHaveBeenCalledTimes(1);
});
