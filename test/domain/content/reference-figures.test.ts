import { TIPS } from '../../../src/domain/daily-tip/tips';
import { GLOSSARY_TERMS } from '../../../src/domain/glossary/glossary';
import { predictQuench } from '../../../src/domain/heat-treatment/verdict';
import { findSteel } from '../../../src/domain/steels/steel-library';
import { estimateTemperedHardness } from '../../../src/domain/steels/tempering';
import { SYMPTOMS } from '../../../src/domain/troubleshooting/symptoms';
import { listStrings } from '../../support/content-checks';

const CONTENT_TEXT = listStrings([GLOSSARY_TERMS, TIPS, SYMPTOMS]).join('\n');
const STEEL_1084 = findSteel('1084');

/** Returns the `{815C}` or `{800-830C}` figures that follow `phrase`, as numbers or ranges. */
function getQuotedFigures(phrase) {
  const matches = CONTENT_TEXT.matchAll(new RegExp(`${phrase} \\{(\\d+)(?:-(\\d+))?C\\}`, 'g'));
  return [...matches].map(([, min, max]) =>
    max ? { min: Number(min), max: Number(max) } : Number(min),
  );
}

test.each([
  ['For 1084 that is', STEEL_1084.hardening.austenitizingTemperatureC],
  ['1084 hardens from', STEEL_1084.hardening.austenitizingTemperatureC],
  ['1084 needs', STEEL_1084.hardening.austenitizingTemperatureC],
  ['1084 is normalized from', STEEL_1084.normalizingTemperatureC],
  ['Heat 1084 evenly to', STEEL_1084.normalizingTemperatureC],
  ['begins to form in a quench, about', STEEL_1084.hardening.martensiteStartTemperatureC],
  ['only starts to form at about', STEEL_1084.hardening.martensiteStartTemperatureC],
  ['in the wrong range: about', STEEL_1084.hardening.embrittlementRangeC],
  ['low-alloy steels out of', STEEL_1084.hardening.embrittlementRangeC],
  ['can be hammered safely:', STEEL_1084.forgingRangeC],
  ['for 1084 means stopping at', STEEL_1084.forgingRangeC.min],
  ['1084 at up to', STEEL_1084.forgingRangeC.max],
  ['1084 with 15N20 welds at', STEEL_1084.weldingRangeC],
  ['for mild steel and', STEEL_1084.weldingRangeC],
  ['clean steel sticks: about', findSteel('1018').weldingRangeC],
  ['and mild steel at', findSteel('1018').weldingRangeC],
  ['Forge mild steel at up to', findSteel('1018').forgingRangeC.max],
  ['Mild steel can be forged at up to', findSteel('1018').forgingRangeC.max],
  ['5160 wants', findSteel('5160').hardening.austenitizingTemperatureC],
  ['1095 should stay under', findSteel('1095').forgingRangeC.max],
  ['O1 at up to', findSteel('o1').forgingRangeC.max],
  ['Keep it above', findSteel('wrought-iron').forgingRangeC.min],
  ['AEB-L needs a steady', findSteel('aeb-l').hardening.austenitizingTemperatureC],
  ['low-alloy steels, and about', findSteel('aeb-l').hardening.embrittlementRangeC],
  ['It hardens from about', findSteel('m2').hardening.austenitizingTemperatureC],
])('the figure after "%s" is the library value %j', (phrase, expectedFigure) => {
  expect(getQuotedFigures(phrase)).toEqual([expectedFigure]);
});

test.each([
  /two hours at \{(?<temperatureC>\d+)C\} give about (?<hardnessHrc>\d+)/,
  /1084 drops from about (?<hardnessHrc>\d+) HRC at \{(?<temperatureC>\d+)C\}/,
  /to about (?<hardnessHrc>\d+) at \{(?<temperatureC>\d+)C\}/,
])('%p is within 1 HRC of the tempering curve of 1084', (pattern) => {
  const { temperatureC, hardnessHrc } = CONTENT_TEXT.match(pattern).groups;
  const expectedHrc = estimateTemperedHardness(STEEL_1084, Number(temperatureC));
  expect(Math.abs(Number(hardnessHrc) - expectedHrc)).toBeLessThan(1);
});

test.each([
  ['5160', 'hardened'],
  ['8670', 'hardened'],
  ['80crv2', 'hardened'],
  ['1084', 'partial'],
  ['1095', 'partial'],
])('the advice on canola matches the verdict for %s: %s', (steelId, expectedVerdict) => {
  const steel = findSteel(steelId);
  const { verdict } = predictQuench({
    steel,
    medium: 'canola',
    thicknessMm: 4,
    austenitizingTemperatureC: steel.hardening.austenitizingTemperatureC,
    quenchStartTemperatureC: steel.hardening.austenitizingTemperatureC,
  });
  expect(verdict).toBe(expectedVerdict);
});
