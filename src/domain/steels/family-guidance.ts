import type { SteelFamily } from './steel';

/** What the schedules of a family have in common. */
export const FAMILY_GUIDANCE: Record<SteelFamily, string> = {
  carbon:
    'Plain carbon steels need only a short soak but a fast quench. Have the tank beside the fire, and temper as soon as the piece is cold.',
  alloy:
    'A little chromium or nickel lets most of these harden in slower oil. Water is likely to crack them.',
  spring:
    'Spring steels harden deeply in oil. These tempers are for blades: a working spring is tempered far hotter.',
  tool: 'Tool steels differ more than any other family: W grades need a fast quench, O and L grades take oil, and the rest harden in air and are never normalized.',
  stainless:
    'Stainless needs a kiln, and foil or a coating against scale. Never normalize it. Each hardness holds only for the heat and cold treatment listed.',
};
