/** An icon. It is decoration: the control around it carries the label. */
import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps, ReactElement } from 'react';

import { usePalette } from '@/hooks/usePreferences';
import type { Tone } from '@/theme/palette';

export type IconName = ComponentProps<typeof Ionicons>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
}

export function Icon({ name, size = 20, tone = 'second' }: IconProps): ReactElement {
  return <Ionicons name={name} size={size} color={usePalette()[tone]} aria-hidden />;
}
