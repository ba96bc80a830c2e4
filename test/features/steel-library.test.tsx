import { seedHeatTreatment, seedProject } from '../support/journal-fixtures';
import { fillFields, pressButton, pressControl, renderApp, screen } from '../support/render-app';
import { createTemperedFields } from '../support/steel-fixtures';
import { createTestDevice, US_LOCALE } from '../support/test-device';

const SEARCH_LABEL = 'Search grades and other names';

async function openRoute(url, deviceOptions = {}) {
  const { services } = await createTestDevice(deviceOptions);
  await renderApp(services, url);
  return services;
}

describe('the steel list', () => {
  beforeEach(() => openRoute('/steels'));

  test('an alias leads to its grade', async () => {
    await fillFields({ [SEARCH_LABEL]: '1.2842' });
    await pressButton(/^O2/);
    expect(screen).toHavePathname('/steels/o2');
  });

  test('offers neighbouring grades only as suggestions', async () => {
    await fillFields({ [SEARCH_LABEL]: '1085' });
    expect(screen.getByText('Not in the library. Did you mean:')).toBeOnTheScreen();
  });

  test('a search for scrap leads to the coupon test', async () => {
    await fillFields({ [SEARCH_LABEL]: 'leaf spring' });
    await pressButton('Test an unknown steel');
    expect(screen).toHavePathname('/steels/unknown');
  });

  test('a family chip keeps only that family', async () => {
    await pressControl('radio', 'Spring');
    expect(screen.getAllByText(/% carbon/)).toHaveLength(3);
  });
});

describe('a steel’s page', () => {
  test.each(['Start a piece', 'Heat treat'])(
    '%s opens a form with the steel chosen',
    async (label) => {
      await openRoute('/steels/o1');
      await pressButton(label);
      expect(screen.getByRole('button', { name: 'Steel: O1' })).toBeOnTheScreen();
    },
  );

  test('lists an equivalent but not a search alias', async () => {
    await openRoute('/steels/o1');
    expect(screen.getByText(/^(01|1\.2510)$/)).toHaveTextContent('1.2510');
  });

  test('marks an estimated tempering curve', async () => {
    await openRoute('/steels/80crv2');
    expect(screen.getByText(/^An estimate: test a coupon/)).toBeOnTheScreen();
  });

  test('states the condition of a stainless figure in the user’s units', async () => {
    await openRoute('/steels/aeb-l', { locale: US_LOCALE });
    expect(
      screen.getByText(/hardened from 1975 °F, with a cold treatment at −320 °F/),
    ).toBeOnTheScreen();
  });

  test('offers no heat treatment for mild steel', async () => {
    await openRoute('/steels/1018');
    expect(screen.getByRole('button', { name: /Heat treat$|Start a piece/ })).toHaveTextContent(
      'Start a piece',
    );
  });

  test('shows a source’s address when no browser takes it', async () => {
    const services = await openRoute('/steels/1095');
    services.openUrl.mockRejectedValue(new Error('No activity found'));
    await pressButton(/Kevin Cashen/);
    expect(screen.getByText(/cashenblades\.com\/steel\/1095/)).toBeOnTheScreen();
  });

  test('an unknown id shows the not-found state', async () => {
    await openRoute('/steels/1085');
    expect(screen.getByText('This steel is not here')).toBeOnTheScreen();
  });
});

describe('my results', () => {
  async function openWithResults(url, steel) {
    const { services } = await createTestDevice();
    const projectId = await seedProject(services);
    for (const [temperatureC, hardnessHrc] of [
      [170, 63],
      [185, 62],
      [215, 60],
      [230, 59],
    ]) {
      await seedHeatTreatment(services, projectId, {
        steel,
        ...createTemperedFields(temperatureC, [hardnessHrc]),
      });
    }
    await renderApp(services, url);
  }

  test('the chart holds the library curve and the user’s readings', async () => {
    await openWithResults('/steels/1084', { id: '1084', text: '' });
    expect(
      screen.getByLabelText(/1084: 65 HRC at 149 °C.*4 readings of your own: 59–63 HRC/),
    ).toBeOnTheScreen();
  });

  test('a hardness chip finds the recipe that gave it', async () => {
    await openWithResults('/steels/1084', { id: '1084', text: '' });
    await pressButton(/All 4 results/);
    await pressControl('radio', '62 HRC');
    expect(screen.getByRole('button', { name: /Hunter/ })).toHaveTextContent(/Temper185 °C/);
  });

  test('a free-text steel without records leads to the form', async () => {
    await openRoute('/steels/own?name=Rebar');
    await pressButton('Record a heat treatment');
    expect(screen).toHavePathname('/heat-treatments/new');
  });

  test('a free-text steel gets its own chart', async () => {
    await openWithResults('/steels', { id: null, text: '1084/15N20 & 5% nickel?' });
    await pressControl('radio', 'My steels');
    await pressButton(/nickel/);
    expect(
      screen.getByLabelText('Hardness after tempering. 4 readings of your own: 59–63 HRC.'),
    ).toBeOnTheScreen();
  });
});

test('the comparison keeps the second steel when the first changes', async () => {
  await openRoute('/steels/compare');
  await pressButton(/^First steel/);
  await fillFields({ 'Search steels': 'o1' });
  await pressButton(/^O1/);
  expect(screen.getByLabelText(/Hardness after tempering\. O1: .* 52100: /)).toBeOnTheScreen();
});

test('the coupon test explains the chosen outcome', async () => {
  await openRoute('/steels/unknown');
  await pressControl('radio', 'Gritty');
  expect(screen.getByText(/^Hard, but overheated/)).toBeOnTheScreen();
});

test('the schedules of a family use round Fahrenheit figures', async () => {
  await openRoute('/tools/schedules', { locale: US_LOCALE });
  await pressControl('radio', 'Spring');
  expect(screen.getByRole('button', { name: /5160/ })).toHaveTextContent(
    /1600 °F.*1525 °F.*Medium oil.*2 × 375 °F/,
  );
});

describe('temper for hardness', () => {
  const getAnswer = () => screen.getByRole('status');

  test('a target gives a temperature and a band', async () => {
    await openRoute('/tools/temper-for-hardness');
    await fillFields({ 'Target hardness': '60 hrc' });
    expect(getAnswer()).toHaveTextContent(/^218 °C.*Expect 58–62 HRC/);
  });

  test('400 °F is inside data that ends at 204 °C', async () => {
    await openRoute('/tools/temper-for-hardness?steelId=aeb-l', { locale: US_LOCALE });
    await pressControl('radio', 'Find hardness');
    await fillFields({ 'Tempering temperature': '400' });
    expect(getAnswer()).toHaveTextContent(/^60 HRC/);
  });

  test('gives no temperature for a target in the embrittlement range', async () => {
    await openRoute('/tools/temper-for-hardness');
    await fillFields({ 'Target hardness': '55' });
    expect(getAnswer()).toHaveTextContent(/^Not advised\D*$/);
  });

  test('the step button adds 10 °F', async () => {
    await openRoute('/tools/temper-for-hardness', { locale: US_LOCALE });
    await pressControl('radio', 'Find hardness');
    await pressButton('Higher');
    expect(screen.getByLabelText('Tempering temperature')).toHaveDisplayValue('410');
  });

  test('another steel starts from its own hardness', async () => {
    await openRoute('/tools/temper-for-hardness');
    await pressButton(/^Steel/);
    await fillFields({ 'Search steels': 'h13' });
    await pressButton(/^H13/);
    expect(screen.getByLabelText('Target hardness')).toHaveDisplayValue('50');
  });

  test.each([
    ['', 'Enter a number.'],
    ['0', 'Must be at least 20 HRC.'],
    ['-5', 'Must be at least 20 HRC.'],
    ['90', 'Must be at most 72 HRC.'],
    ['hard', 'Type one number, in digits.'],
  ])('the target "%s" gets a message at the field', async (text, expectedMessage) => {
    await openRoute('/tools/temper-for-hardness');
    await fillFields({ 'Target hardness': text });
    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });
});
