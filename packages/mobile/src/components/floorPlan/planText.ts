// The type style of the labels that are drawn on a plan.
import { TYPOGRAPHY } from '../../theme/layout';

/** A phone uses its system typeface for a family that it does not know. */
export const PLAN_TEXT_PROPS = {
  ...TYPOGRAPHY.caption,
  fontFamily: 'sans-serif',
};
