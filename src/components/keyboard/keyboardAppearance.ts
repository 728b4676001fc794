import type { Design } from '../../domain/design';

/** The fields of a design that a keyboard draws. */
export type KeyboardAppearance = Pick<
  Design,
  | 'size'
  | 'heightMm'
  | 'material'
  | 'caseType'
  | 'capColors'
  | 'legends'
  | 'led'
  | 'effects'
  | 'burst'
>;
