import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';
import { BackHandler, Keyboard, Platform, ScrollView, View } from 'react-native';

import { Button, Input, Screen, Sheet, VirtualList } from '../../components';
import { SPACING } from '../../constants/layout';
import { useSnackbar } from '../../hooks/feedback';
import { pressButton } from '../support/actions';
import { renderScreen } from '../support/renderScreen';

afterEach(() => jest.restoreAllMocks());

function SheetScreen() {
  const [isVisible, setIsVisible] = useState(false);
  const [text, setText] = useState('');
  const showSnackbar = useSnackbar();
  return (
    <Screen>
      <Button title="Open" onPress={() => setIsVisible(true)} />
      <Button title="Save" onPress={() => showSnackbar('Saved')} />
      <Sheet isVisible={isVisible} onClose={() => setIsVisible(false)}>
        <Input label="Note" value={text} onChangeText={setText} />
      </Sheet>
    </Screen>
  );
}

test.each([
  ['sheet', 'Open'],
  ['snackbar', 'Save'],
])('a %s closes the keyboard that would cover it', async (_, buttonName) => {
  await renderScreen(SheetScreen);
  const dismiss = jest.spyOn(Keyboard, 'dismiss');

  await pressButton(buttonName);

  await waitFor(() => expect(dismiss).toHaveBeenCalled());
});

test("a render does not move a sheet's back-button listener above a later overlay's", async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  await renderScreen(SheetScreen);
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await pressButton('Open');

  fireEvent.changeText(await screen.findByLabelText('Note'), 'typed');

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('typed');
  expect(addListener).toHaveBeenCalledTimes(1);
});

describe.each([
  [
    'screen',
    () => (
      <Screen>
        <Input label="Note" />
      </Screen>
    ),
  ],
  ['list', () => <VirtualList items={[{ id: 'a' }]} renderItem={() => <Input label="Note" />} />],
  [
    'sheet',
    () => (
      <Sheet isVisible>
        <Input label="Note" />
      </Sheet>
    ),
  ],
])('a focused field in a %s', (_, Component) => {
  const FIELD_BOTTOM = 500;

  async function resizeScrollView(height) {
    const createMeasure = (bottom) => (callback) => callback(0, 0, 320, bottom);
    View.prototype.measureInWindow.mockImplementation(createMeasure(FIELD_BOTTOM));
    ScrollView.prototype.getNativeScrollRef.mockReturnValue({
      measureInWindow: createMeasure(height),
    });
    await act(async () =>
      fireEvent(screen.UNSAFE_getByType(ScrollView), 'layout', {
        nativeEvent: { layout: { width: 320, height } },
      }),
    );
  }

  beforeEach(async () => {
    await renderScreen(Component);
    await screen.findByLabelText('Note');
    await resizeScrollView(700);
    ScrollView.prototype.scrollTo.mockClear();
    await act(async () => fireEvent(screen.getByLabelText('Note'), 'focus'));
  });

  test('is not scrolled while it is visible', () => {
    expect(ScrollView.prototype.scrollTo).not.toHaveBeenCalled();
  });

  test('is scrolled into view when the keyboard shortens the scroll view', async () => {
    await resizeScrollView(400);

    expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 100 + SPACING.md });
  });
});
