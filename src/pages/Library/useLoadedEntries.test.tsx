import { act, renderHook } from '@testing-library/react-native';
import { useLoadedEntries } from './useLoadedEntries';

test('reaches the end of a long list batch by batch', () => {
  const entries = Array(4500).fill({});
  const { result } = renderHook(() => useLoadedEntries(entries));

  const loadedCounts = [1, 2, 3].map(() => {
    const loadedCount = result.current.loadedEntries.length;
    act(() => result.current.loadMoreEntries());
    return loadedCount;
  });

  expect(loadedCounts).toEqual([2000, 4000, 4500]);
});
