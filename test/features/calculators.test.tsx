import { useKeyboardState } from 'react-native-keyboard-controller';
import { fillFields, pressButton, pressControl, renderApp, screen } from '../support/render-app';
import { createTestDevice, GERMAN_LOCALE, US_LOCALE } from '../support/test-device';

async function openTool(path, locale = undefined) {
  await renderApp((await createTestDevice({ locale })).services, `/tools/${path}`);
}

async function selectSteel(rowName, grade) {
  await pressButton(rowName);
  await fillFields({ 'Search steels': grade });
  await pressButton(new RegExp(`^${grade}`));
}

test.each([
  ['steel-mass', 'Bar length', '', 'Enter a number.'],
  ['steel-mass', 'Bar width', '0', 'Must be at least 0.01 mm.'],
  ['starting-stock', 'Add for loss', '-5', 'Must be at least 0 %.'],
  ['stock-removal', 'Weight after', '900', 'Cannot be more than the weight before.'],
  ['damascus', 'Starting layers', '7.5', 'Use a whole number.'],
  ['bevel', 'Edge thickness', '5', 'Must be thinner than the spine.'],
  ['bevel', 'Blade width', '', 'Enter a number.'],
  ['fuel', 'Burns', '0', 'Must be more than 0 kg/h.'],
  ['fuel', 'Price', '', 'Enter a number.'],
  ['quench', 'Thickness', 'abc', 'Type one number, in digits.'],
  ['rings-and-scrolls', 'Diameter', '-80', 'Must be at least 0.01 mm.'],
  ['bar-spacing', 'Bar width', '2 m', 'Bars this wide leave no gap.'],
])(
  '%s answers %s typed as "%s" with "%s" and no drawing',
  async (path, label, text, expectedMessage) => {
    await openTool(path);

    await fillFields({ [label]: text });

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
    expect(screen.queryByRole('img')).toBeNull();
  },
);

test('a calculator keeps its input after a visit to the hub', async () => {
  await openTool('');
  await pressButton(/^Steel mass/);
  await fillFields({ 'Bar length': '1200' });

  await pressButton('Back');
  await pressButton(/^Steel mass/);

  expect(screen.getByLabelText('Bar length')).toHaveDisplayValue('1200');
});

test('the answer is repeated above an open keyboard', async () => {
  await useKeyboardState.withImplementation(
    (selector) => selector({ isVisible: true }),
    () => openTool('steel-mass'),
  );

  expect(screen.getAllByText('628 g')).toHaveLength(2);
});

test('steel mass takes the density of a chosen steel', async () => {
  await openTool('steel-mass');

  await selectSteel('Steel: Choose', 'M2');

  expect(screen.getByLabelText('Weight: 651.2 g')).toBeOnTheScreen();
});

test('steel mass gives the weight per foot in imperial units', async () => {
  await openTool('steel-mass', US_LOCALE);

  await fillFields({ 'Bar length': '6', 'Bar width': '2', 'Bar thickness': '1/2' });

  expect(screen.getByText('3.4 lb')).toBeOnTheScreen();
});

test('an imperial cut length also gives the nearest sixteenth', async () => {
  await openTool('starting-stock', US_LOCALE);

  await fillFields({
    'Finished length': '10',
    'Finished width': '3/8',
    'Finished thickness': '3/8',
    'Stock diameter': '1/2',
    'Add for loss': '0',
  });

  expect(screen.getByLabelText('Length to cut, about 7-3/16 in: 7.16 in')).toBeOnTheScreen();
});

test('bar spacing reads metres and shows a decimal comma', async () => {
  await openTool('bar-spacing', GERMAN_LOCALE);

  await fillFields({ Opening: '4,2 m', 'Largest gap': '120' });

  expect(screen.getByText('119,6 mm')).toBeOnTheScreen();
});

test('a scroll reports turns that would overlap', async () => {
  await openTool('rings-and-scrolls');

  await pressControl('radio', 'Scroll');
  await fillFields({ Turns: '6' });

  expect(screen.getByRole('alert')).toHaveTextContent(/The turns would overlap/);
});

test.each([
  ['Add a fold', 'Layers after 4 welds: 270'],
  ['More pieces in step 2', 'Layers after 3 welds: 180'],
  ['Remove step 1', 'Layers after 2 welds: 45'],
])('"%s" on 135 damascus layers gives "%s"', async (buttonName, expectedLabel) => {
  await openTool('damascus');

  await pressButton(buttonName);

  expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
});

test('a stainless steel is refused for an open forge weld, with the reason', async () => {
  await openTool('forge-weld');

  await selectSteel('Second steel: 15N20', 'AEB-L');

  expect(screen.getByText('Not weldable in an open forge')).toBeOnTheScreen();
  expect(screen.getByText(/AEB-L has about 13 % chromium/)).toBeOnTheScreen();
});

test('the quench comparison opens on the linked steel', async () => {
  await openTool('quench?steelId=o1');

  expect(screen.getByText('Very high crack risk: too harsh for O1')).toBeOnTheScreen();
});

test('heat colours warn against hardening a kiln steel by eye', async () => {
  await openTool('heat-colours');

  await selectSteel('Heats for: 1084', 'AEB-L');

  expect(screen.getByText(/AEB-L needs a measured heat/)).toBeOnTheScreen();
});

test('choosing a purpose shows its edge angles', async () => {
  await openTool('edge-angles');

  await pressButton(/^Survival knife/);

  expect(screen.getByLabelText('Per side, 60° included: 30°')).toBeOnTheScreen();
});
