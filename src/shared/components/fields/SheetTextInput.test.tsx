import { fireEvent, render, screen } from '@testing-library/react-native';
import SheetTextInput from './SheetTextInput';

function typeAheadOfValue() {
  render(<SheetTextInput value="" />);
  fireEvent.changeText(screen.getByDisplayValue(''), 'a');
  fireEvent.changeText(screen.getByDisplayValue('a'), 'ab');
}

test('a late value does not drop later keystrokes', () => {
  typeAheadOfValue();
  screen.rerender(<SheetTextInput value="a" />);
  expect(screen.getByDisplayValue('ab')).toBeOnTheScreen();
});

test('a value set by the parent replaces the typed text', () => {
  typeAheadOfValue();
  screen.rerender(<SheetTextInput value="AB" />);
  expect(screen.getByDisplayValue('AB')).toBeOnTheScreen();
});
