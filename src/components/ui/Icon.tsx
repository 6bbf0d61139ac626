import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { memo, type ReactNode } from 'react';

import { tones, type Tone } from '@/theme';

export type IconName = keyof typeof MaterialIcons.glyphMap;

/** How a state is shown: never by its colour alone. */
export interface Look {
  icon: IconName;
  tone: Tone;
}

interface Props {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export const Icon = memo(function Icon({ icon, tone = 'plain', size = 20 }: Props): ReactNode {
  return <MaterialIcons aria-hidden name={icon} size={size} color={tones[tone]} />;
});
