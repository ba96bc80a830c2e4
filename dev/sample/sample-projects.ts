import type { Dimensions } from '../../src/domain/dimensions';
import type { HardnessReading } from '../../src/domain/heat-treatment/hardness-reading';
import type { HeatTreatmentInput } from '../../src/domain/heat-treatment/heat-treatment';
import { createHoldStep } from '../../src/domain/heat-treatment/step';
import type { ForgingSessionInput } from '../../src/domain/projects/forging-session';
import type { ProjectInput } from '../../src/domain/projects/project';
import { createLibraryChoice } from '../../src/domain/steels/steel-choice';

export type SampleProject = {
  input: Partial<ProjectInput> & { name: string };
  idleDayCount: number;
  completedStageCount: number;
  deadlineDayOffset?: number;
  sessions?: (Partial<ForgingSessionInput> &
    Pick<ForgingSessionInput, 'heatCount' | 'dimensions'>)[];
  /** Without `steps`, a record follows its steel's library schedule. */
  heatTreatments?: Partial<HeatTreatmentInput>[];
  hasPhotos?: boolean;
  isAbandoned?: boolean;
};

export function createSize(lengthMm: number, widthMm: number, thicknessMm: number): Dimensions {
  return { lengthMm, widthMm, thicknessMm };
}

export function createTemperedReading(hardnessHrc: number): HardnessReading {
  return { method: 'rockwell', condition: 'tempered', hardnessHrc };
}

export const SAMPLE_PROJECTS: SampleProject[] = [
  {
    input: {
      name: 'Water-quenched tanto',
      steel: createLibraryChoice('1095'),
      target: createSize(260, 28, 6),
      notes: 'Cracked at the edge four seconds into the water.',
    },
    idleDayCount: 64,
    completedStageCount: 4,
    isAbandoned: true,
    heatTreatments: [
      {
        steps: [
          createHoldStep('austenitize', { temperatureC: 880, holdMinutes: 5 }),
          { type: 'quench', medium: 'water', startTemperatureC: null },
        ],
      },
    ],
  },
  {
    input: {
      name: 'Leaf-spring chopper',
      steel: { id: null, text: 'Leaf spring' },
      target: createSize(330, 48, 6),
    },
    idleDayCount: 41,
    completedStageCount: 9,
    sessions: [{ heatCount: 26, dimensions: createSize(325, 47, 6.5), behaviours: ['decarb'] }],
    heatTreatments: [
      {
        steps: [
          createHoldStep('normalize', { judgedBy: 'colour', cycleCount: 3 }),
          createHoldStep('austenitize', { judgedBy: 'magnet' }),
          { type: 'quench', medium: 'canola', startTemperatureC: null },
          createHoldStep('temper', { temperatureC: 200, holdMinutes: 60, cycleCount: 2 }),
        ],
        readings: [{ method: 'file', condition: 'as_quenched', result: 'skates' }],
        note: 'One shade past non-magnetic. Oil warmed with a hot bar.',
      },
    ],
  },
  {
    input: {
      name: 'Petty 135',
      steel: createLibraryChoice('1084'),
      target: createSize(135, 30, 2.5),
    },
    idleDayCount: 18,
    completedStageCount: 9,
    hasPhotos: true,
    sessions: [{ heatCount: 14, dimensions: createSize(134, 30, 3), behaviours: ['moved_well'] }],
    heatTreatments: [
      {
        steps: [
          createHoldStep('austenitize', { temperatureC: 815, holdMinutes: 10 }),
          { type: 'quench', medium: 'air', startTemperatureC: null },
        ],
        readings: [{ method: 'file', condition: 'as_quenched', result: 'bites' }],
        note: 'Dropped it on the way to the tank.',
      },
      { readings: [createTemperedReading(60)] },
    ],
  },
  {
    input: {
      name: 'Six twisted coat hooks',
      type: 'other',
      steel: createLibraryChoice('1018'),
      stock: createSize(150, 8, 8),
    },
    idleDayCount: 9,
    completedStageCount: 0,
  },
  {
    input: {
      name: 'Gyuto 210',
      steel: createLibraryChoice('aeb-l'),
      technique: 'Stock removal',
      target: createSize(210, 48, 2.5),
    },
    idleDayCount: 5,
    completedStageCount: 6,
    deadlineDayOffset: 40,
    heatTreatments: [
      {
        readings: [
          { method: 'rockwell', condition: 'as_quenched', hardnessHrc: 63.5 },
          createTemperedReading(62),
        ],
      },
    ],
  },
  {
    input: {
      name: 'Cross-peen hammer',
      type: 'tool',
      steel: createLibraryChoice('4140'),
      stock: createSize(95, 40, 40),
      target: createSize(120, 38, 38),
    },
    idleDayCount: 4,
    completedStageCount: 0,
  },
  {
    input: {
      name: 'Bearded camp axe',
      type: 'axe',
      steel: createLibraryChoice('5160'),
      technique: 'Slit and drifted eye',
      stock: createSize(100, 40, 25),
      target: createSize(150, 95, 24),
    },
    idleDayCount: 2,
    completedStageCount: 7,
    deadlineDayOffset: 26,
    sessions: [
      { heatCount: 22, dimensions: createSize(118, 52, 27) },
      { heatCount: 18, dimensions: createSize(148, 93, 24), behaviours: ['moved_well'] },
    ],
    heatTreatments: [{ thicknessMm: 8, readings: [createTemperedReading(58)] }],
  },
  {
    input: {
      name: 'Garden gate scrolls',
      type: 'ornamental',
      steel: createLibraryChoice('s235jr'),
      stock: createSize(620, 20, 6),
      clientName: 'Orchard Lane Nursery',
      clientContact: 'office@example.com',
      clientBrief:
        'Eight matching C-scrolls with fishtail ends for the side gate. Match the old railing, black wax finish.',
      estimateLines: [
        {
          kind: 'material',
          label: 'Flat bar 20 × 6',
          quantity: 5.5,
          unit: 'm',
          unitCostCents: 420,
        },
        {
          kind: 'labour',
          label: 'Forging and fitting',
          quantity: 7.5,
          unit: 'h',
          unitCostCents: 5500,
        },
        { kind: 'material', label: 'Wax and fuel', quantity: 1, unit: '', unitCostCents: 2850 },
      ],
    },
    idleDayCount: 1,
    completedStageCount: 2,
    deadlineDayOffset: -3,
    sessions: [
      { heatCount: 32, dimensions: createSize(660, 20, 6), note: 'Four of eight done on the jig.' },
    ],
  },
  {
    input: {
      name: 'Drop-point hunter',
      steel: createLibraryChoice('1084'),
      technique: 'Forged, full tang',
      stock: createSize(160, 30, 6.5),
      target: createSize(200, 35, 4),
    },
    idleDayCount: 0,
    completedStageCount: 6,
    deadlineDayOffset: 13,
    sessions: [
      {
        heatCount: 12,
        dimensions: createSize(180, 33, 5),
        behaviours: ['moved_well'],
        note: 'Drew the tip first, then set the ricasso.',
      },
      { heatCount: 11, dimensions: createSize(191, 33.5, 4.6), behaviours: ['warped'] },
      { heatCount: 8, dimensions: createSize(196, 34, 4.3), behaviours: ['moved_well'] },
    ],
    heatTreatments: [{ readings: [createTemperedReading(61)] }],
  },
];
