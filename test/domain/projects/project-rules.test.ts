import { EMPTY_DIMENSIONS } from '../../../src/domain/dimensions';
import { getDeadlineLabel } from '../../../src/domain/projects/deadline';
import { getStoredPhotoSize } from '../../../src/domain/projects/photo';
import { getProjectStatus } from '../../../src/domain/projects/project-status';
import { getShapeSeries } from '../../../src/domain/projects/shape';

const NO_PROGRESS = {
  isAbandoned: false,
  completedPhases: [],
  hasHeatTreatment: false,
  hasForgingSession: false,
};

test.each([
  ['planned', {}],
  ['active', { hasForgingSession: true }],
  ['active', { completedPhases: ['making'] }],
  ['heat_treat', { hasHeatTreatment: true, hasForgingSession: true }],
  ['finishing', { completedPhases: ['finishing'], hasHeatTreatment: true }],
  ['done', { completedPhases: ['finishing', 'final'] }],
  ['abandoned', { isAbandoned: true, completedPhases: ['final'] }],
])('getProjectStatus returns %s for %j', (expectedStatus, progress) => {
  expect(getProjectStatus({ ...NO_PROGRESS, ...progress })).toBe(expectedStatus);
});

test.each([
  ['2027-01-12', 'active', { text: '3 days overdue', isOverdue: true }],
  ['2027-01-15', 'active', { text: 'Due today', isOverdue: false }],
  ['2028-01-22', 'active', { text: 'Due 22 Jan 2028', isOverdue: false }],
  ['2027-01-12', 'done', null],
  ['2027-01-12', 'abandoned', null],
])(
  'on 2027-01-15, deadline %s with status %s is labelled %j',
  (deadline, status, expectedLabel) => {
    expect(getDeadlineLabel({ deadline, status }, '2027-01-15')).toEqual(expectedLabel);
  },
);

test.each([
  [
    { width: 3000, height: 4000 },
    { width: 1200, height: 1600 },
  ],
  [
    { width: 800, height: 600 },
    { width: 800, height: 600 },
  ],
])('stores a photo of %j at %j', (sourceSize, expectedSize) => {
  expect(getStoredPhotoSize(sourceSize)).toEqual(expectedSize);
});

test('a shape series starts at the stock and keeps a gap for a missing measurement', () => {
  const project = { stock: { ...EMPTY_DIMENSIONS, lengthMm: 160 }, target: EMPTY_DIMENSIONS };
  const sessions = [null, 190].map((lengthMm) => ({
    date: '2027-01-14',
    dimensions: { ...EMPTY_DIMENSIONS, lengthMm },
  }));
  const { points } = getShapeSeries(project, sessions, 'lengthMm');
  expect(points.map(({ valueMm }) => valueMm)).toEqual([160, null, 190]);
});

test('the shape series leaves out a bench session with no measurement', () => {
  const project = { stock: EMPTY_DIMENSIONS, target: EMPTY_DIMENSIONS };
  const sessions = [{ kind: 'bench', date: '2027-01-14', dimensions: EMPTY_DIMENSIONS }];
  expect(getShapeSeries(project, sessions, 'lengthMm').points).toEqual([]);
});
