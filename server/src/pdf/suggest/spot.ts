import type { Suggestion } from '@paraph/domain/schemas/files';

import type { Area } from './area';

/** A suggestion in the making, on one page. */
export interface Spot
  extends
    Area,
    Pick<Suggestion, 'type' | 'source' | 'label' | 'options' | 'required'> {
  /** The words that say whose it is, such as "tenant". Often there are none. */
  owner: string;
  /** Where its label starts, if that is close by. */
  labelLeft?: number;
  /** Only a tag gives a number. */
  party?: number;
}
