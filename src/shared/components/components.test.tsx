import {
  createNavigationContainerRef,
  NavigationContainer,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState, type ComponentType } from 'react';
import { AccessibilityInfo, BackHandler, Platform } from 'react-native';
import {
  Button,
  ErrorBoundary,
  FormLayout,
  SelectField,
  Sheet,
  Text,
  UiProvider,
  useConfirm,
  useToast,
} from '.';
import { createFakeDevice } from '../../../dev/fakes';
import { DeviceContext } from '../device/DeviceContext';
import { DOUBLE_TAP_INTERVAL_MS } from '../hooks/useSinglePress';

type Routes = { Home: undefined; Subject: undefined };

const Stack = createNativeStackNavigator<Routes>();
const navigation = createNavigationContainerRef<Routes>();
const HomeScreen = () => <Text>Home</Text>;

/** Renders `component` as the second screen of a stack. */
function renderScreen(component: ComponentType) {
  const device = createFakeDevice({ WebSocket: jest.fn() });
  render(
    <DeviceContext value={device}>
      <NavigationContainer
        ref={navigation}
        initialState={{ routes: [{ name: 'Home' }, { name: 'Subject' }] }}
      >
        <UiProvider>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Home" component={HomeScreen} />
            <Stack.Screen name="Subject" component={component} />
          </Stack.Navigator>
        </UiProvider>
      </NavigationContainer>
    </DeviceContext>,
  );
  return device;
}

const pressButton = (name: string) =>
  act(async () => void fireEvent.press(screen.getByRole('button', { name })));
const advanceTime = (durationMs: number) =>
  act(() => jest.advanceTimersByTimeAsync(durationMs));

beforeEach(() => jest.useFakeTimers());

describe('Button', () => {
  test('acts once on a double tap and again after the interval', async () => {
    const onPress = jest.fn();
    render(<Button label="Approve" onPress={onPress} />);
    await pressButton('Approve');
    await pressButton('Approve');
    expect(onPress).toHaveBeenCalledTimes(1);

    await advanceTime(DOUBLE_TAP_INTERVAL_MS);
    await pressButton('Approve');
    expect(onPress).toHaveBeenCalledTimes(2);
  });

  test('ignores presses while its action is pending', async () => {
    const onPress = jest.fn(() => new Promise(() => undefined));
    render(<Button label="Save" onPress={onPress} />);
    await pressButton('Save');
    await advanceTime(10 * DOUBLE_TAP_INTERVAL_MS);
    await pressButton('Save');
    expect(onPress).toHaveBeenCalledTimes(1);
  });
});

test.each([
  ['Delete', true],
  ['Cancel', false],
])('pressing %s resolves a confirmation with %s', async (name, expected) => {
  const onResult = jest.fn();
  renderScreen(function Subject() {
    const confirm = useConfirm();
    return (
      <Button
        label="Ask"
        onPress={() =>
          confirm({ title: 'Delete it?', confirmLabel: 'Delete' }).then(
            onResult,
          )
        }
      />
    );
  });
  await pressButton('Ask');
  await pressButton(name);
  expect(onResult.mock.calls).toEqual([[expected]]);
  expect(screen.queryByText('Delete it?')).toBeNull();
});

describe('a toast', () => {
  const onUndo = jest.fn();

  function ToastScreen() {
    const toast = useToast();
    return (
      <>
        <Button
          label="Approve"
          onPress={() =>
            toast.show({
              message: 'Approved',
              durationMs: 5000,
              action: { label: 'Undo', onPress: onUndo },
            })
          }
        />
        <Button
          label="Alert"
          onPress={() => toast.show({ message: 'New form', placement: 'top' })}
        />
      </>
    );
  }

  test('is announced and plays a haptic', async () => {
    const device = renderScreen(ToastScreen);
    await pressButton('Approve');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'Approved',
    );
    expect(device.haptics.playedFeedback).toEqual(['success']);
  });

  test('hides after its duration', async () => {
    renderScreen(ToastScreen);
    await pressButton('Approve');
    await advanceTime(4999);
    expect(screen.getByText('Approved')).toBeOnTheScreen();
    await advanceTime(1);
    expect(screen.queryByText('Approved')).toBeNull();
  });

  test('keeps its action when an alert arrives at the top', async () => {
    renderScreen(ToastScreen);
    await pressButton('Approve');
    await pressButton('Alert');
    await pressButton('Undo');
    expect(onUndo).toHaveBeenCalledTimes(1);
  });
});

describe('a changed form', () => {
  function FormScreen() {
    return (
      <FormLayout
        title="Edit"
        submitLabel="Save"
        isDirty
        onSubmit={async () => navigation.goBack()}
      />
    );
  }

  test.each([
    ['Keep editing', 'Subject'],
    ['Discard', 'Home'],
  ])('asks on Back, and %s ends on %s', async (name, routeName) => {
    renderScreen(FormScreen);
    await pressButton('Back');
    await pressButton(name);
    expect(navigation.getCurrentRoute()?.name).toBe(routeName);
  });

  test('is left without a question when it is submitted', async () => {
    renderScreen(FormScreen);
    await pressButton('Save');
    expect(navigation.getCurrentRoute()?.name).toBe('Home');
  });
});

describe('a sheet', () => {
  test('with unsaved changes closes only after a confirmation', async () => {
    const onClose = jest.fn();
    renderScreen(() => (
      <Sheet isOpen title="Reject" hasUnsavedChanges onClose={onClose}>
        <Text>Comment</Text>
      </Sheet>
    ));
    await pressButton('Close');
    expect(onClose).not.toHaveBeenCalled();
    await pressButton('Discard');
    expect(onClose).toHaveBeenCalledTimes(1);
  });

  test('is hidden while another screen is on top', async () => {
    renderScreen(() => (
      <Sheet isOpen title="Menu" onClose={jest.fn()}>
        <Text>Orders</Text>
      </Sheet>
    ));
    expect(screen.getByText('Orders')).toBeOnTheScreen();
    await act(async () => navigation.navigate('Home'));
    expect(
      screen.queryByText('Orders', { includeHiddenElements: true }),
    ).toBeNull();
  });

  test("consumes Android's back button and closes", async () => {
    const onClose = jest.fn();
    const platform = jest.replaceProperty(Platform, 'OS', 'android');
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    renderScreen(function Subject() {
      const [isOpen, setIsOpen] = useState(false);
      return (
        <>
          <Button label="Open" onPress={() => setIsOpen(true)} />
          <Sheet isOpen={isOpen} title="Menu" onClose={onClose}>
            <Text>Orders</Text>
          </Sheet>
        </>
      );
    });
    await pressButton('Open');
    platform.restore();
    const newestListener = addListener.mock.lastCall?.[1] as () => boolean;
    expect(newestListener()).toBe(true);
    expect(onClose).toHaveBeenCalledTimes(1);
  });
});

test('a long option list is searched without regard to case and accents', async () => {
  const options = ['Tomás Rivera', ...'ABCDEFGH'].map(label => ({
    value: label,
    label,
  }));
  renderScreen(function Subject() {
    const [value, setValue] = useState<string | null>(null);
    return (
      <SelectField
        label="Employee"
        options={options}
        value={value}
        onChange={setValue}
      />
    );
  });
  await pressButton('Employee: Choose');
  fireEvent.changeText(screen.getByRole('searchbox'), ' TOMAS ');
  fireEvent.press(screen.getByRole('radio'));
  expect(
    screen.getByRole('button', { name: 'Employee: Tomás Rivera' }),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('radio')).toBeNull();
});

test('the error boundary restarts its children', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  let shouldThrow = true;
  function Subject() {
    if (shouldThrow) {
      throw new Error('Render failure');
    }
    return <Text>Recovered</Text>;
  }
  render(
    <ErrorBoundary>
      <Subject />
    </ErrorBoundary>,
  );
  shouldThrow = false;
  await pressButton('Start again');
  expect(screen.getByText('Recovered')).toBeOnTheScreen();
  consoleError.mockRestore();
});
