import { render, screen } from '@testing-library/react-native';
import { GoogleCastButton } from './GoogleCastButton';

test('gives the native button a tint and a size', () => {
  render(<GoogleCastButton tintColor="white" accessibilityLabel="Cast" />);

  const button = screen.getByLabelText('Cast');
  expect(button).toHaveProp('tintColor', 'white');
  expect(button).toHaveStyle({ width: 48, height: 48 });
});
