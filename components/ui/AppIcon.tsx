import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import type { ColorName, IconName, Tone } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';

interface AppIconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** Takes precedence over `color`. */
  tone?: Tone;
}

/** Hidden from screen readers: the enclosing control or adjacent text carries the label. */
export function AppIcon({ name, size = 20, color = 'text', tone }: AppIconProps): ReactElement {
  const { colors, tones } = useAppTheme();
  return (
    <Ionicons aria-hidden name={name} size={size} color={tone ? tones[tone].text : colors[color]} />
  );
}
