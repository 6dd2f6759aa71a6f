// What the shared components hand to a phone's native side, which the browser tests cannot see.
import { NavigationContainer } from '@react-navigation/native';
import { act, render, screen } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { AccessibilityInfo, Keyboard, KeyboardAvoidingView, Text } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Provider } from 'react-redux';
import { BottomSheet } from '../../src/components/BottomSheet';
import { RowPressable } from '../../src/components/RowPressable';
import { SheetHost } from '../../src/components/SheetHost';
import { Slider } from '../../src/components/Slider';
import { SnackbarHost } from '../../src/components/Snackbar';
import { Typography } from '../../src/components/Typography';
import { ServicesContext } from '../../src/hooks/useServices';
import { typeScale } from '../../src/theme/tokens';
import { setPlatform } from '../native/support/platform';
import { createTestApp, type TestApp } from '../support/createTestApp';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.setTimeout(120_000);

let app: TestApp;

function Providers({ children }: { children: ReactNode }) {
  return (
    <ServicesContext.Provider value={app.services}>
      <Provider store={app.store}>
        <GestureHandlerRootView>
          <NavigationContainer>
            <SheetHost>{children}</SheetHost>
          </NavigationContainer>
        </GestureHandlerRootView>
      </Provider>
    </ServicesContext.Provider>
  );
}

function PageWithSheet({ isOpen }: { isOpen: boolean }) {
  return (
    <>
      <Text>Page</Text>
      <BottomSheet title="Options" isOpen={isOpen} isBackdropClear onClose={jest.fn()} />
    </>
  );
}

function isPageTouchable(): boolean {
  let element = screen.getByText('Page', { includeHiddenElements: true }).parent;
  while (element && element.props.pointerEvents !== 'none') {
    element = element.parent;
  }
  return element === null;
}

const advanceOneSecond = () => act(() => jest.advanceTimersByTimeAsync(1000));

beforeAll(async () => {
  app = await createTestApp();
  jest.useFakeTimers();
});

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValue(true);
});

test('the page under a sheet takes no touch until the sheet starts to close', () => {
  render(<PageWithSheet isOpen />, { wrapper: Providers });
  expect(isPageTouchable()).toBe(false);
  screen.rerender(<PageWithSheet isOpen={false} />);
  expect(isPageTouchable()).toBe(true);
});

test('opening a sheet dismisses the keyboard', () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  render(<PageWithSheet isOpen={false} />, { wrapper: Providers });
  expect(dismissKeyboard).not.toHaveBeenCalled();
  screen.rerender(<PageWithSheet isOpen />);
  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

test("opening a sheet moves the screen reader's focus to its title", async () => {
  render(<PageWithSheet isOpen />, { wrapper: Providers });
  await advanceOneSecond();
  expect(jest.mocked(AccessibilityInfo.sendAccessibilityEvent).mock.calls).toMatchObject([
    [{ props: { role: 'heading' } }, 'focus'],
  ]);
});

test('the snackbar follows the keyboard before it has a notice', () => {
  render(<SnackbarHost />, { wrapper: Providers });
  expect(screen.UNSAFE_queryAllByType(KeyboardAvoidingView)).toHaveLength(1);
});

test('a status is announced once it stops changing', async () => {
  render(<Typography role="status">12 matches</Typography>);
  screen.rerender(<Typography role="status">3 matches</Typography>);
  await advanceOneSecond();
  expect(jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions).mock.calls).toEqual([
    ['3 matches', { queue: true }],
  ]);
});

test('nested text keeps the line height of its paragraph', () => {
  render(
    <Typography variant="heading">
      Meaning <Typography variant="caption">archaic</Typography>
    </Typography>,
  );
  expect(screen.getByText('archaic')).toHaveStyle({ lineHeight: typeScale.heading.lineHeight });
});

test('a slider has the role that VoiceOver can adjust', () => {
  const range = { min: 0, max: 2, step: 1 };
  render(<Slider {...range} label="Size" value={1} valueText="1" onChange={jest.fn()} />, {
    wrapper: Providers,
  });
  const { role, accessibilityRole } = screen.getByLabelText('Size').props;
  expect(role ?? accessibilityRole).toBe('adjustable');
});

test.each([
  ['android', 'tab'],
  ['ios', 'button'],
] as const)('on %s a tab has the role %s', (platform, expectedRole) => {
  setPlatform(platform);
  render(<RowPressable role="tab" aria-label="Words" />);
  expect(screen.getByLabelText('Words').props.role).toBe(expectedRole);
});
