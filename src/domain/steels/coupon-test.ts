export type CouponTest<Outcome extends string> = {
  title: string;
  /** In the syntax of `formatContentText`. */
  instructions: string;
  question: string;
  outcomeLabels: Record<Outcome, string>;
  meanings: Record<Outcome, string>;
};

export type SparkOutcome = 'bursts' | 'forks' | 'streaks' | 'dull';
export type QuenchOutcome = 'air' | 'oil' | 'water' | 'never';
export type SnapOutcome = 'fine' | 'coarse' | 'bent';

export const COUPON_PREPARATION =
  'Cut or forge two or three strips about {75 mm|3 in} long and as thick as your blade will be at the quench. Saw a shallow notch across each. Do not go by what the scrap used to be: leaf springs and files are made from several steels.';

export const SPARK_TEST: CouponTest<SparkOutcome> = {
  title: 'Read the sparks',
  instructions:
    'In dim light, and with eye protection, touch clean metal to a grinding wheel. Grind a steel that you know straight after it, to compare.',
  question: 'What did you see?',
  outcomeLabels: {
    bursts: 'Bushy stars',
    forks: 'A few forks',
    streaks: 'Plain streaks',
    dull: 'Short and dull',
  },
  meanings: {
    bursts: 'Plenty of carbon: the more stars, the more there is. Go on to the quench.',
    forks: 'Little carbon, like mild steel. The quench will show whether it hardens at all.',
    streaks:
      'Almost no carbon, like wrought iron, or an alloy that hides its carbon. The quench will tell which.',
    dull: 'A high-alloy steel or cast iron. The first needs a kiln and its own schedule; the second crumbles under the hammer.',
  },
};

export const QUENCH_TEST: CouponTest<QuenchOutcome> = {
  title: 'Quench, gentlest first',
  instructions:
    'Heat a coupon a shade past where a magnet lets go, about {830C}, and cool it in air. Grind off the skin and try a sharp file. If it bites, reheat and quench in warm oil, in a metal can with a lid. If the oil catches fire, close the lid: never use water on it. If the file still bites, reheat and quench in water.',
  question: 'After which did the file first skate?',
  outcomeLabels: { air: 'Air', oil: 'Oil', water: 'Water', never: 'Never' },
  meanings: {
    air: 'An air-hardening alloy. Do not normalize it or put it in water. Its best heat cannot be found by eye, so keep it for tooling.',
    oil: 'It hardens in your oil at this thickness. Stay with oil: water may crack it.',
    water:
      'It needs a fast quench: medium carbon, or a plain steel that your oil is too slow for. Water can crack a thin blade, so try fast oil first.',
    never:
      'It will not harden from a forge. If it moves easily under the hammer, use it for tongs, hooks and fittings.',
  },
};

export const SNAP_TEST: CouponTest<SnapOutcome> = {
  title: 'Snap it',
  instructions:
    'Clamp the quenched coupon in a vice at its notch. Put on a face shield, drape a rag over it, and strike it away from you: hard steel throws splinters.',
  question: 'How does the break look?',
  outcomeLabels: { fine: 'Smooth', coarse: 'Gritty', bent: 'It bent' },
  meanings: {
    fine: 'Hard, with fine grain. Use the same heat and quench for the piece.',
    coarse:
      'Hard, but overheated. Normalize a fresh coupon three times, then quench it from a slightly lower heat.',
    bent: 'It did not harden through, whatever the file said. Try the next faster quench, or keep it for work that needs no edge.',
  },
};

export const COUPON_TEMPERING =
  'Harden one more coupon and temper it twice for an hour at {200C}. Grind an edge on it and chop some hardwood. If it chips, temper {15 °C|25 °F} hotter and try again. Record it under a name of your own, such as “Truck spring”, and that steel gets its own page.';
