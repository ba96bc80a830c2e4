import type { ComponentType } from 'react';
import type { LessonId } from '../../../domain/academy/curriculum';
import { AXE_SCENES } from './scenes/axe';
import { BEVEL_SCENES } from './scenes/bevel';
import { COUPON_TEST_SCENES } from './scenes/coupon-test';
import { DAMASCUS_SCENES } from './scenes/damascus';
import { HANDLE_SCENES } from './scenes/handle';
import { HARDENING_SCENES } from './scenes/hardening';
import { HEAT_READING_SCENES } from './scenes/heat-reading';
import { PRICING_SCENES } from './scenes/pricing';
import { SCROLLWORK_SCENES } from './scenes/scrollwork';
import { STAINLESS_SCENES } from './scenes/stainless';
import { TAPER_SCENES } from './scenes/taper';
import { TEMPERING_SCENES } from './scenes/tempering';

/** One scene for each procedure step, in the order of the lesson's content file. */
export const PROCEDURE_SCENES: Record<LessonId, ComponentType[]> = {
  1: COUPON_TEST_SCENES,
  2: HEAT_READING_SCENES,
  3: TAPER_SCENES,
  4: HARDENING_SCENES,
  5: BEVEL_SCENES,
  6: TEMPERING_SCENES,
  7: HANDLE_SCENES,
  8: SCROLLWORK_SCENES,
  9: STAINLESS_SCENES,
  10: DAMASCUS_SCENES,
  11: AXE_SCENES,
  12: PRICING_SCENES,
};
