import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { type ComponentType, useState } from 'react';
import { AppState, BackHandler, Keyboard, Linking, Modal, PixelRatio, Platform, StyleSheet, Text } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { KeyboardController } from 'react-native-keyboard-controller';
import AnimatedModal from 'react-native-modal';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { CodeInput } from '@/app/auth/CodeInput';
import { incidentsFeature } from '@/app/incidents/manifest';
import { LocationField } from '@/components/form/LocationField';
import { NativeDatePicker } from '@/components/form/NativeDatePicker';
import { ZoomableView } from '@/components/photos/ZoomableView';
import { Screen } from '@/components/screen/Screen';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { Stack } from '@/components/screen/stack';
import { ActionMenu } from '@/components/ui/ActionMenu';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { PickerSheet } from '@/components/ui/PickerSheet';
import { Typography } from '@/components/ui/Typography';
import { SPACING } from '@/constants/layout';
import { useReplicaQuery } from '@/hooks/useReplicaQuery';
import { useTranslate } from '@/hooks/useTranslate';
import { translateKey } from '@/locales/i18n';
import { saveDraft } from '@/services/database/drafts';
import { addToDate, getToday } from '@/utils/dates';
import { formatDate, formatDay } from '@/utils/format';
import { createId } from '@/utils/ids';
import { TEST_PHOTO } from '../support/fakeDevice';
import { FakeServer } from '../support/fakeServer';
import { renderScreen } from '../support/renderScreen';
import { TestPhone } from '../support/testPhone';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

async function renderInSession(Component: ComponentType, phone = new TestPhone()): Promise<void> {
  const feature = { detailScreens: <Stack.Screen name="Sync" component={Component} /> };
  renderScreen(await phone.signIn(), feature, 'Sync');
}

beforeEach(() => jest.clearAllMocks());

it.each([
  ['9 jan 2027', formatDate('2027-01-09')],
  ['u-etds', translateKey('declarations.reference')],
])('finds a picker option with no-break characters by the typed search %s', async (search, label) => {
  const options = [label, ...'ABCDEFGHIJKL'].map((value) => ({ value, label: value }));
  await renderInSession(() => (
    <PickerSheet
      isVisible
      title="picker"
      options={options}
      selectedValues={[]}
      onSelect={() => {}}
      onClose={() => {}}
    />
  ));

  fireEvent.changeText(await screen.findByPlaceholderText('Search'), search);

  expect(screen.queryByText('A')).toBeNull();
  expect(screen.getByText(label)).toBeOnTheScreen();
});

it.each([
  [1.3, '9\u00a0Jan\u00a02027'],
  [2, '9 Jan 2027'],
])('renders a date with no-break spaces only up to font scale 1.3: %s', async (fontScale, expectedText) => {
  const fontScaleStub = jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(fontScale);

  await renderInSession(() => <Typography>{formatDate('2027-01-09')}</Typography>);

  expect((await screen.findByText('9 Jan 2027')).children).toEqual([expectedText]);
  fontScaleStub.mockRestore();
});

describe('safe areas', () => {
  const INSETS = { top: 59, bottom: 34, left: 0, right: 0 };

  function InsetScreen() {
    return (
      <SafeAreaInsetsContext value={INSETS}>
        <Screen title="header" footer={<Text>footer</Text>}>
          <BottomSheet isVisible title="sheet" onClose={() => {}}>
            {null}
          </BottomSheet>
        </Screen>
      </SafeAreaInsetsContext>
    );
  }

  async function listAncestorStyles(text: string): Promise<object[]> {
    const styles: object[] = [];
    const element = await screen.findByText(text, { includeHiddenElements: true });
    for (let ancestor = element.parent; ancestor; ancestor = ancestor.parent) {
      styles.push(StyleSheet.flatten(ancestor.props.style) ?? {});
    }
    return styles;
  }

  it.each([
    ['header', { paddingTop: INSETS.top }],
    ['footer', { paddingBottom: INSETS.bottom + SPACING.md }],
    ['sheet', { paddingBottom: INSETS.bottom + SPACING.lg }],
  ])('pad the %s by its inset', async (text, expectedStyle) => {
    await renderInSession(InsetScreen);

    expect(await listAncestorStyles(text)).toContainEqual(expect.objectContaining(expectedStyle));
  });
});

describe('sheets', () => {
  it('runs an action only after its sheet is dismissed', async () => {
    const onPress = jest.fn(() => screen.queryByText('Edit'));
    render(<ActionMenu title="Task" actions={[{ label: 'Edit', icon: 'create-outline', onPress }]} />);

    fireEvent.press(screen.getByRole('button'));
    fireEvent.press(screen.getByText('Edit'));

    await waitFor(() => expect(onPress).toHaveReturnedWith(null));
    expect(onPress).toHaveBeenCalledTimes(1);
    expect('onDismiss' in screen.UNSAFE_getByType(Modal).props).toBe(Platform.OS === 'ios');
  });

  it("closes on Android's back button", () => {
    const onClose = jest.fn();
    render(
      <BottomSheet isVisible title="Reason" onClose={onClose}>
        {null}
      </BottomSheet>,
    );

    fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  it('closes only the keyboard on a backdrop press while typing', () => {
    const onClose = jest.fn();
    render(
      <BottomSheet isVisible title="Reason" onClose={onClose}>
        {null}
      </BottomSheet>,
    );
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
    jest.mocked(KeyboardController.isVisible).mockReturnValueOnce(true);

    fireEvent(screen.UNSAFE_getByType(AnimatedModal), 'backdropPress');

    expect(dismissKeyboard).toHaveBeenCalled();
    expect(onClose).not.toHaveBeenCalled();
  });
});

describe('NativeDatePicker', () => {
  const value = new Date(2027, 0, 9, 10, 0);
  const picked = new Date(2027, 0, 5, 8, 30);
  const event = { nativeEvent: { timestamp: picked.getTime(), utcOffset: 0 } };

  it('keeps the selection when its parent re-renders', async () => {
    const openDialog = jest
      .mocked(DateTimePickerAndroid.open)
      .mockImplementation(({ onValueChange }) => onValueChange?.(event, picked));
    const onConfirm = jest.fn();
    const props = { title: 'When', mode: 'datetime', value } as const;
    render(<NativeDatePicker {...props} onConfirm={() => {}} onCancel={() => {}} />);
    if (Platform.OS === 'ios')
      fireEvent(screen.UNSAFE_getByProps({ display: 'spinner' }), 'valueChange', event, picked);

    screen.rerender(<NativeDatePicker {...props} onConfirm={onConfirm} onCancel={() => {}} />);
    if (Platform.OS === 'ios') fireEvent.press(screen.getByText('Done'));

    await waitFor(() => expect(onConfirm).toHaveBeenCalledWith(picked));
    expect(openDialog.mock.calls.map(([{ mode }]) => mode)).toEqual(Platform.OS === 'ios' ? [] : ['date', 'time']);
  });
});

describe('CodeInput', () => {
  const getCell = (index: number) => screen.getByTestId(`otp_input_${index}`);

  function pasteCode(text: string): jest.Mock {
    const onChange = jest.fn();
    render(<CodeInput onChange={onChange} />);
    fireEvent.changeText(getCell(0), text);
    return onChange;
  }

  it('spreads a pasted code over the cells', () => {
    expect(pasteCode('123456')).toHaveBeenLastCalledWith('123456');
    expect(getCell(5)).toHaveDisplayValue('6');
  });

  it('reports the digit that Backspace deletes from the previous cell', () => {
    const onChange = pasteCode('123');

    fireEvent(getCell(3), 'keyPress', { nativeEvent: { key: 'Backspace' } });

    expect(onChange).toHaveBeenLastCalledWith('12');
  });

  it('moves the focus back to the first empty cell', () => {
    pasteCode('12');
    const { inputs } = screen.UNSAFE_getByProps({ inputCount: 6 }).instance;
    inputs[2].focus = jest.fn();
    inputs[4].isFocused = () => true;

    fireEvent(getCell(4), 'focus');

    expect(inputs[2].focus).toHaveBeenCalled();
  });
});

it.each([
  [2, true],
  [0.5, false],
])('reports a pinch to scale %d as isZoomed %s', async (scale, expected) => {
  const onZoomChange = jest.fn();
  render(
    <ZoomableView width={390} height={844} isZoomed={false} onZoomChange={onZoomChange}>
      {null}
    </ZoomableView>,
  );

  fireGestureHandler(getByGestureTestId('pinch'), [{ scale: 1 }, { scale: 1 }, { scale }]);

  await waitFor(() => expect(onZoomChange).toHaveBeenCalledWith(expected));
});

it("sends Android's back button to the header's onBack", async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderInSession(function TwoStepScreen() {
    const [step, setStep] = useState(2);
    return <ScreenHeader title={`Step ${step}`} onBack={() => setStep(1)} />;
  });
  await screen.findByText('Step 2');

  expect(addListener.mock.lastCall![1]({ type: 'hardwareBackPress', timeStamp: 0 })).toBe(true);
  expect(await screen.findByText('Step 1')).toBeOnTheScreen();
});

it('offers the settings when location is denied permanently', async () => {
  const phone = new TestPhone(undefined, { getPosition: async () => 'denied' });
  await renderInSession(
    () => <LocationField hasCoordinates={false} shouldLocateOnOpen={false} onChange={() => {}} />,
    phone,
  );

  fireEvent.press(await screen.findByText('Add'));
  fireEvent.press(await screen.findByText('Open phone settings'));

  await waitFor(() => expect(Linking.openSettings).toHaveBeenCalled());
});

describe('a photo that was taken while Android killed the app', () => {
  /** Opens the camera from a near miss report, and then a restored draft of `type` in a new process. */
  async function reopenDraft(type: 'nearMiss' | 'accident'): Promise<jest.Mock> {
    const takePhoto = jest.fn(async () => []);
    const recoverPhotos = jest.fn(async () => [TEST_PHOTO]);
    const phone = await new TestPhone(new FakeServer({ permissions: ['incident:write'] }), {
      photoPicker: { takePhoto, recoverPhotos, choosePhotos: async () => [] },
    }).signIn();
    const accidentDraft = { key: 'incident:accident', recordId: createId(), values: {}, savedAt: '' };
    await saveDraft(phone.workspace.database, phone.server.orgId, accidentDraft);
    renderScreen(phone, incidentsFeature, 'IncidentForm', { type: 'nearMiss' });
    fireEvent.press(await screen.findByLabelText('Add photo'));
    fireEvent.press(await screen.findByText('Take a photo'));
    await waitFor(() => expect(takePhoto).toHaveBeenCalled());
    screen.unmount();

    renderScreen(phone, incidentsFeature, 'IncidentForm', { type });
    await screen.findByText(translateKey('common.form.draftRestored'));
    await waitFor(() => expect(screen.getByLabelText('Add photo')).toBeEnabled());
    return recoverPhotos;
  }

  it('returns to the draft that opened the camera', async () => {
    await reopenDraft('nearMiss');

    expect(await screen.findByLabelText('Remove photo 1')).toBeOnTheScreen();
  });

  it('is not taken by another draft', async () => {
    expect(await reopenDraft('accident')).not.toHaveBeenCalled();
  });
});

describe('a resume on the next day', () => {
  const today = getToday();
  const tomorrow = addToDate(today, 1, 'day');

  function resumeApp(): void {
    act(() => jest.mocked(AppState.addEventListener).mock.lastCall![1]('active'));
  }

  function resumeTomorrow(): void {
    jest.useFakeTimers({ now: new Date(`${tomorrow}T08:00`) });
    resumeApp();
  }

  afterEach(() => {
    jest.useRealTimers();
    resumeApp();
  });

  it('runs queries again', async () => {
    const readToday = async () => getToday();
    await renderInSession(function QueryScreen() {
      return <Text>{useReplicaQuery(readToday).data}</Text>;
    });
    await screen.findByText(today);

    resumeTomorrow();

    expect(await screen.findByText(tomorrow)).toBeOnTheScreen();
  });

  it('renders relative dates again', async () => {
    await renderInSession(function DayScreen() {
      useTranslate();
      return <Text>{formatDay(today)}</Text>;
    });
    await screen.findByText('Today');

    resumeTomorrow();

    expect(screen.getByText('Yesterday')).toBeOnTheScreen();
  });
});
