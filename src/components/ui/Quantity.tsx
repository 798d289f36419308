/** A value with its digits large and its words small, as in `95.2 km` or `1 h 5 min`. */
import type { ReactElement } from 'react';

import type { TypeSize } from '@/theme/metrics';
import type { Tone } from '@/theme/palette';

import { Label } from './Label';

interface QuantityProps {
  text: string;
  size: TypeSize;
  tone?: Tone;
  testID?: string;
}

export function Quantity({ text, size, tone = 'ink', testID }: QuantityProps): ReactElement {
  return (
    <Label size={size} weight="700" tone={tone} testID={testID}>
      {text.split(/([^\d.:-]+)/).map((part, index) =>
        index % 2 === 0 || /^[≥≈] /.test(part) ? (
          part
        ) : (
          <Label key={index} size="sm" tone={tone === 'ink' ? 'second' : tone}>
            {part}
          </Label>
        ),
      )}
    </Label>
  );
}
