import { act, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { IsUnderBarContext } from './barInset';
import { RefreshContext, ScrollContent } from './ScrollContent';

function getScrollViews() {
  return screen.container.queryAll((element) => element.type === 'RCTScrollView');
}

function RefreshProvider({ children }) {
  const [isRefreshing, setIsRefreshing] = useState(false);
  return (
    <RefreshContext value={{ isRefreshing, refresh: () => setIsRefreshing(true) }}>
      {children}
    </RefreshContext>
  );
}

test('only the list that was pulled shows a spinner', async () => {
  await render(
    <RefreshProvider>
      <ScrollContent isRefreshable />
      <ScrollContent isRefreshable />
    </RefreshProvider>,
  );

  await act(() => getScrollViews()[0].props.refreshControl.props.onRefresh());

  const refreshStates = getScrollViews().map(({ props }) => props.refreshControl.props.refreshing);
  expect(refreshStates).toEqual([true, false]);
});

test.each([
  { isUnderBar: false, expected: true },
  { isUnderBar: true, expected: false },
])(
  'keyboard insets are $expected when isUnderBar is $isUnderBar',
  async ({ isUnderBar, expected }) => {
    await render(
      <IsUnderBarContext value={isUnderBar}>
        <ScrollContent />
      </IsUnderBarContext>,
    );

    expect(getScrollViews()[0].props.automaticallyAdjustKeyboardInsets).toBe(expected);
  },
);
