import { act, fireEvent } from 'expo-router/testing-library';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { Screen } from '../../src/components/screen';
import { THUMB_SIZE } from '../../src/features/tools/slider/slider';
import { flushUpdates, pressButton, renderApp, screen } from '../support/render-app';
import { createTestDevice, US_LOCALE } from '../support/test-device';

const TRAVEL = 900;

async function openSlider(path, label, locale = undefined) {
  await renderApp((await createTestDevice({ locale })).services, `/tools/${path}`);
  fireEvent(getSlider(label), 'layout', {
    nativeEvent: { layout: { width: TRAVEL + THUMB_SIZE } },
  });
  await flushUpdates();
}

/** Each render of a screen hands its frame a new props object. */
function getTopScreenProps() {
  return screen.UNSAFE_getAllByType(Screen).at(-1).props;
}

function getSlider(label) {
  return screen.getByRole('adjustable', { name: label });
}

/** `fireGestureHandler` always ends its gesture, so a finger that stays down needs the callbacks. */
async function sendDragEvent(label, callbackName, fraction) {
  const { handlers } = getByGestureTestId(`${label} drag`);
  act(() => handlers[callbackName]({ x: THUMB_SIZE / 2 + fraction * TRAVEL }));
  await flushUpdates();
}

test('a drag changes the glow and its name before the finger lifts', async () => {
  await openSlider('heat-colours', 'Temperature');

  await sendDragEvent('Temperature', 'onUpdate', 0);

  expect(screen.getByText('Black heat: still burns')).toBeOnTheScreen();
  expect(screen.getByTestId('glowing-bar', { includeHiddenElements: true })).toHaveAnimatedStyle({
    backgroundColor: '#1C1817',
  });
});

test.each([
  ['heat-colours', 'Temperature', '850 °C'],
  ['temper-colours', 'Temperature', '265 °C'],
  ['bevel', 'Adjust spine thickness', '7.7°'],
])(
  'a drag on %s updates the readout without rendering the screen',
  async (path, label, expectedText) => {
    await openSlider(path, label);
    const propsBeforeDrag = getTopScreenProps();

    await sendDragEvent(label, 'onUpdate', 0.5);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(getTopScreenProps() === propsBeforeDrag).toBe(true);
  },
);

test('lifting the finger puts the value in its field', async () => {
  await openSlider('bevel', 'Adjust spine thickness');

  await sendDragEvent('Adjust spine thickness', 'onEnd', 0.5);

  expect(screen.getByLabelText('Spine thickness')).toHaveDisplayValue('5.8');
});

test('a drag stops the bevel at the width of the blade', async () => {
  await openSlider('bevel', 'Adjust bevel width');

  await sendDragEvent('Adjust bevel width', 'onEnd', 1);

  expect(screen.getByLabelText('Bevel width')).toHaveDisplayValue('30');
});

test.each([
  ['increment', '11/64 in'],
  ['decrement', '9/64 in'],
])('a screen reader’s %s moves 5/32 in to %s', async (actionName, text) => {
  await openSlider('bevel', 'Adjust spine thickness', US_LOCALE);

  fireEvent(getSlider('Adjust spine thickness'), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
  await flushUpdates();

  expect(getSlider('Adjust spine thickness')).toHaveAccessibilityValue({ text });
});

test('Hotter adds 5 °F in imperial units', async () => {
  await openSlider('heat-colours', 'Temperature', US_LOCALE);

  await pressButton('Hotter');

  expect(screen.getByText('1505 °F')).toBeOnTheScreen();
});
