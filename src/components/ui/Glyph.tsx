/** An icon. It is decoration: the control around it carries the label. */
import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps, ReactElement } from 'react';

import { usePalette } from '@/hooks/usePreferences';
import type { Tone } from '@/theme/palette';

export type GlyphName = ComponentProps<typeof Ionicons>['name'];

interface GlyphProps {
  name: GlyphName;
  size?: number;
  tone?: Tone;
}

export function Glyph({ name, size = 20, tone = 'second' }: GlyphProps): ReactElement {
  return <Ionicons name={name} size={size} color={usePalette()[tone]} aria-hidden />;
}
