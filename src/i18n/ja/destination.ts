/** The destination card, in Japanese. */
import type { destinationStrings as english } from '../en/destination';

export const destinationStrings: typeof english = {
  destination: { choose: '目的地を選ぶ', change: '目的地を変更します', none: '目的地なし' },
};
