import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import '../../i18n';
import AndroidDatePicker from './AndroidDatePicker';
import IosDatePicker from './IosDatePicker';

function buildProps(overrides = {}) {
  return {
    label: 'Due date',
    value: '2027-03-14',
    onPick: jest.fn(),
    onCancel: jest.fn(),
    ...overrides,
  };
}

describe('AndroidDatePicker', () => {
  const open = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation();
  const dismiss = jest
    .spyOn(DateTimePickerAndroid, 'dismiss')
    .mockImplementation();
  const getDialog = () => open.mock.lastCall[0];

  beforeEach(() => jest.clearAllMocks());

  it("opens on the same calendar day in the phone's time zone, with inclusive limits", () => {
    const limits = { minimumDate: '2027-03-01', maximumDate: '2027-03-31' };
    render(<AndroidDatePicker {...buildProps(limits)} />);
    expect(getDialog()).toMatchObject({
      value: new Date(2027, 2, 14, 12),
      minimumDate: new Date(2027, 2, 1),
      maximumDate: new Date(2027, 2, 31, 23, 59, 59, 999),
    });
  });

  it('stays open across renders and reports to the latest callback', () => {
    render(<AndroidDatePicker {...buildProps()} />);
    const latestProps = buildProps();
    screen.rerender(<AndroidDatePicker {...latestProps} />);

    getDialog().onValueChange({}, new Date(2027, 2, 20, 23, 30));

    expect(open).toHaveBeenCalledTimes(1);
    expect(latestProps.onPick).toHaveBeenCalledWith('2027-03-20');
  });

  it('cancels when the dialog is dismissed', () => {
    const props = buildProps();
    render(<AndroidDatePicker {...props} />);
    getDialog().onDismiss();
    expect(props.onCancel).toHaveBeenCalledTimes(1);
  });

  it('closes the dialog when it unmounts', () => {
    render(<AndroidDatePicker {...buildProps()} />).unmount();
    expect(dismiss).toHaveBeenCalledWith('date');
  });
});

describe('IosDatePicker', () => {
  const pressButton = name =>
    fireEvent.press(screen.getByRole('button', { name }));

  function selectDate(date) {
    const [nativeView] = screen.UNSAFE_getByType(DateTimePicker).children;
    fireEvent(nativeView, 'change', {
      nativeEvent: { timestamp: date.getTime() },
    });
  }

  it('reports the selected day on Done', () => {
    const props = buildProps();
    render(<IosDatePicker {...props} />);
    selectDate(new Date(2027, 3, 1, 0, 30));
    pressButton('Done');
    expect(props.onPick.mock.calls).toEqual([['2027-04-01']]);
  });

  it('discards the selection on Cancel', () => {
    const props = buildProps();
    render(<IosDatePicker {...props} />);
    selectDate(new Date(2027, 3, 1));
    pressButton('Cancel');
    expect(props.onCancel).toHaveBeenCalledTimes(1);
    expect(props.onPick).not.toHaveBeenCalled();
  });

  it.each([
    [{ minimumDate: '2027-05-01' }, '2027-05-01'],
    [{ maximumDate: '2027-01-31' }, '2027-01-31'],
  ])('moves a value outside %j to %s', (limits, expected) => {
    const props = buildProps(limits);
    render(<IosDatePicker {...props} />);
    pressButton('Done');
    expect(props.onPick).toHaveBeenCalledWith(expected);
  });
});
