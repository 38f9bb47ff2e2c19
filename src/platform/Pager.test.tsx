import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform, Text } from 'react-native';
import { Pager } from './Pager';

/** A number in `nativeEvents` selects a page, and a string is a scroll state. */
function getReportedPages(nativeEvents) {
  const reportedPages = [];
  render(
    <Pager initialPage={1} onPageSelected={page => reportedPages.push(page)}>
      {['A', 'B', 'C', 'D'].map(title => (
        <Text key={title}>{title}</Text>
      ))}
    </Pager>,
  );
  for (const event of nativeEvents) {
    if (typeof event === 'number') {
      fireEvent(screen.root, 'pageSelected', {
        nativeEvent: { position: event },
      });
    } else {
      fireEvent(screen.root, 'pageScrollStateChanged', {
        nativeEvent: { pageScrollState: event },
      });
    }
  }
  return reportedPages;
}

test.each([
  ['nothing while the swipe settles', ['dragging', 'settling', 2], []],
  ['the page after a swipe', ['dragging', 2, 'idle'], [2]],
  ['a selection that follows the idle state', ['dragging', 'idle', 2], [2]],
  [
    'only the last of two quick swipes',
    ['dragging', 2, 'dragging', 3, 'idle'],
    [3],
  ],
  ['nothing after a swipe that returns', ['dragging', 2, 1, 'idle'], []],
])('reports %s', (_, nativeEvents, expected) => {
  expect(getReportedPages(nativeEvents)).toEqual(expected);
});

test('reports a selection without a scroll on iOS only', () => {
  expect(getReportedPages([0])).toEqual(Platform.OS === 'ios' ? [0] : []);
});
