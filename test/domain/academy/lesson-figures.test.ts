import { loadLessonContent } from '../../../src/domain/academy/lesson-content';
import { predictQuench } from '../../../src/domain/heat-treatment/verdict';
import { findSteel } from '../../../src/domain/steels/steel-library';
import { estimateTemperedHardness } from '../../../src/domain/steels/tempering';
import { getHeatColourName } from '../../../src/domain/tools/heat-colours';

function getLessonText(lessonId) {
  return JSON.stringify(loadLessonContent(lessonId));
}

function formatRange({ min, max }) {
  return `{${min}-${max}C}`;
}

const FIGURE_FORMATTERS = {
  forging: (steel) => formatRange(steel.forgingRangeC),
  welding: (steel) => formatRange(steel.weldingRangeC),
  normalizing: (steel) => `{${steel.normalizingTemperatureC}C}`,
  austenitizing: ({ hardening }) => `{${hardening.austenitizingTemperatureC}C}`,
  soak: ({ hardening }) =>
    `${hardening.soakMinutes} minutes at {${hardening.austenitizingTemperatureC}C}`,
  temper: ({ hardening }) => `{${hardening.temperTemperatureC}C}`,
  maxTemper: ({ hardening }) => `{${hardening.temperingRangeC.max}C}`,
  embrittlement: ({ hardening }) => formatRange(hardening.embrittlementRangeC),
  chromium: ({ composition }) => `${composition.Cr} %`,
};

test.each([
  [1, '1084', 'austenitizing', 'evenly hot, at'],
  [2, '1084', 'forging', 'For 1084 it is'],
  [2, '1018', 'forging', 'such as 1018 it is'],
  [2, '1084', 'austenitizing', '1084 hardens from'],
  [4, '1084', 'normalizing', 'Heat it evenly to'],
  [4, '1084', 'austenitizing', 'the whole blade at'],
  [4, '1084', 'temper', 'Temper at'],
  [6, '1084', 'normalizing', 'Heat 1084 evenly to'],
  [6, '1084', 'austenitizing', 'Quench from'],
  [6, '1084', 'embrittlement', 'tempered at about'],
  [9, 'd2', 'forging', 'D2 forges at'],
  [9, 'd2', 'chromium', 'D2 has'],
  [9, 'aeb-l', 'chromium', 'AEB-L has'],
  [9, 'o1', 'soak', 'O1 takes'],
  [9, 'a2', 'soak', 'A2 takes'],
  [9, 'aeb-l', 'soak', 'AEB-L takes'],
  [9, 'aeb-l', 'temper', 'AEB-L takes two tempers of two hours at'],
  [9, 'aeb-l', 'embrittlement', 'stainless blades out of'],
  [9, 'h13', 'temper', 'H13 is tempered at about'],
  [10, '1018', 'welding', 'Mild steel welds at about'],
  [10, '1084', 'welding', '1084 and 15N20 weld at about'],
  [10, '15n20', 'welding', '1084 and 15N20 weld at about'],
  [11, '5160', 'austenitizing', 'Quench 5160 from'],
  [11, '5160', 'maxTemper', 'Temper twice at'],
])('lesson %i quotes the library for %s: %s', (lessonId, steelId, figure, precedingText) => {
  const expectedFigure = FIGURE_FORMATTERS[figure](findSteel(steelId));
  expect(getLessonText(lessonId)).toContain(`${precedingText} ${expectedFigure}`);
});

test.each([
  [4, '1084', /Temper at \{(?<temperatureC>\d+)C\}.*? at about (?<hardnessHrc>\d+)/],
  [6, '1084', /comes out at about (?<hardnessHrc>\d+) \S+ from \{(?<temperatureC>\d+)C\}/],
  [6, '1084', /, (?<hardnessHrc>\d+) from \{(?<temperatureC>\d+)C\}/],
  [6, '1084', /and (?<hardnessHrc>\d+) from \{(?<temperatureC>\d+)C\}/],
  [9, 'aeb-l', /\{(?<temperatureC>\d+)C\}\. Expect about (?<hardnessHrc>\d+)/],
])('lesson %i is within 1 HRC of the tempering curve of %s: %p', (lessonId, steelId, pattern) => {
  const { temperatureC, hardnessHrc } = getLessonText(lessonId).match(pattern).groups;
  const expectedHrc = estimateTemperedHardness(findSteel(steelId), Number(temperatureC));
  expect(Math.abs(Number(hardnessHrc) - expectedHrc)).toBeLessThan(1);
});

test.each([
  ['Dark red', /dark red begins at about \{(\d+)C\}/],
  ['Cherry', /cherry at \{(\d+)C\}/],
  ['Orange', /orange at \{(\d+)C\}/],
  ['Yellow', /yellow at \{(\d+)C\}/],
])('lesson 2 agrees with the heat colour chart on %s', (expectedName, pattern) => {
  const [, temperatureC] = getLessonText(2).match(pattern);
  expect(getHeatColourName(Number(temperatureC))).toBe(expectedName);
});

test('lesson 4 agrees with the quench verdict on thick 1084 in canola', () => {
  const [, thicknessMm] = getLessonText(4).match(/only canola, and your 1084 blade is \{(\d+) mm/);
  const { verdict } = predictQuench({
    steel: findSteel('1084'),
    medium: 'canola',
    thicknessMm: Number(thicknessMm),
    austenitizingTemperatureC: 815,
    quenchStartTemperatureC: 815,
  });
  expect(verdict).toBe('partial');
});
