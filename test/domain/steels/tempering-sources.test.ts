import { getSteel, STEELS } from '../../../src/domain/steels/steel-library';
import { estimateTemperedHardness } from '../../../src/domain/steels/tempering';

/** Steel id, source id, and the source's `°C:HRC` pairs. A published range is given by its middle. */
const SOURCE_TABLES = [
  ['1045', 'raiipa', '204:56.3 260:53.2 316:50.2 371:45.9 427:40.7 482:35.6 538:30.4 649:20.3'],
  ['1060', 'raiipa', '204:58.3 260:55.9 316:52.4 371:49.5 427:44.8 482:39.7 538:34.5 649:23.4'],
  ['1075', 'raiipa', '150:64.5 200:59.5 250:58 300:53.5 400:47.5 500:38.5 600:28.5'],
  ['1080', 'cashen-1080', '149:65 177:63.5 204:60.5 232:57.5 260:55.5 288:53.5'],
  ['1080', 'raiipa', '204:61.3 260:59.5 316:56.7 371:51 427:47 482:43.2 538:38.8 649:27'],
  ['1084', 'cashen-1080', '149:65 177:63.5 204:60.5 232:57.5 260:55.5 288:53.5'],
  ['1084', 'raiipa', '204:61.3 260:59.5 316:56.7 371:51 427:47 482:43.2 538:38.8 649:27'],
  ['1095', 'cashen-1095', '149:65 177:63.5 204:62.5 232:61.5 260:59.5 288:57.5 316:55.5 343:53.5'],
  ['1095', 'raiipa', '150:64.5 200:62.5 250:57.5 300:55.5 406:45.5'],
  ['1095', 'mead', '204:62 316:55 371:49 427:45'],
  ['26c3', 'forum-26c3', '149:65 177:63 232:61'],
  ['4140', 'raiipa', '204:54.4 260:51.1 316:48.7 371:48 427:45 482:41.1 538:38.2 649:31.2'],
  ['4340', 'raiipa', '204:54.9 260:52 316:49.4 371:48.7 427:45.7 482:42.9 538:39.8 649:32.6'],
  ['8670', 'ksn-points', '204:59.2'],
  ['52100', 'sharpimpex-en31', '150:62.5 200:61.5 250:59.5 300:56.5 350:53.5'],
  ['52100', 'ksn-points', '177:60.5'],
  ['cruforgev', 'ksn-points', '204:61.1'],
  ['w1', 'raiipa', '150:64.5 200:62.5 250:57.5 300:55.5 406:45.5 500:35.5 602:23.5'],
  ['w2', 'ryerson-w2', '149:65 204:62 260:59 316:55'],
  ['l6', 'diamond-l6', '149:62 204:61 260:58 316:56 371:53 427:50 482:48 538:46'],
  ['l6', 'eastern-l6', '149:64 204:61 260:59 316:57 371:54'],
  ['o1', 'eastern-o1', '149:64 177:63 204:62 232:61 260:59 316:56 371:52 427:49'],
  ['o1', 'diamond-o1', '149:63 177:62.5 204:62 260:60 316:57 371:53 427:50'],
  ['o2', 'sheet-o2', '150:62.5 200:61.5 250:59.5 300:57.5 400:50.5'],
  ['a2', 'eastern-a2', '149:62 204:61 260:60 316:59 371:58 427:58 482:58 538:57 593:51'],
  ['d2', 'crucible-d2', '149:62 204:61 260:60 316:59 371:58 427:58 482:58 510:56 538:55'],
  ['d2', 'sharpimpex-d2', '204:61 538:54'],
  ['s7', 'eastern-s7', '149:59 204:57 260:55 316:54 371:53 427:53 482:52 538:51 593:47'],
  ['h13', 'diamond-h13', '204:54 260:53 316:53 371:53 427:53 482:54 538:53 593:46 649:36'],
  ['m2', 'fushun-m2', '482:63 510:64 538:65 552:65 566:64.5 593:62.5 621:59 649:54'],
  ['cpm-3v', 'ksn-points', '149:60.1'],
  ['aeb-l', 'ksn-points', '149:64.6 177:62.7'],
  ['aeb-l', 'wilson-aebl', '204:60'],
  ['12c27', 'nordicedge-12c27', '170:57'],
  ['nitro-v', 'ksn-points', '204:60.4'],
  ['440c', 'htpipe-440c', '149:60 204:59 260:57 316:56 371:56 427:56'],
  ['154cm', 'ksn-points', '204:61'],
  ['s30v', 'ksn-points', '260:59.8'],
  ['s35vn', 'ksn-points', '204:61.2'],
  ['magnacut', 'ksn-magnacut', '149:62.5 177:61.5 204:60 260:58.5 538:59.5'],
];

describe.each(SOURCE_TABLES)('%s against %s', (steelId, sourceId, table) => {
  const steel = getSteel(steelId);

  test('is within 2 HRC at every point', () => {
    const points = table.split(' ').map((pair) => pair.split(':').map(Number));
    const missedPoints = points.filter(([temperatureC, expectedHrc]) => {
      const hardnessHrc = estimateTemperedHardness(steel, temperatureC);
      return hardnessHrc === null || Math.abs(hardnessHrc - expectedHrc) > 2;
    });
    expect(missedPoints).toEqual([]);
  });

  test('cites the source', () => {
    expect(steel.sourceIds).toContain(sourceId);
  });
});

test('marks every curve without a source table as an estimate', () => {
  const sourcedIds = SOURCE_TABLES.map(([steelId]) => steelId);
  const unmarkedSteels = STEELS.filter(
    ({ id, hardening, estimatedFigures }) =>
      hardening && !sourcedIds.includes(id) && !estimatedFigures.includes('temperingCurve'),
  );
  expect(unmarkedSteels).toEqual([]);
});
