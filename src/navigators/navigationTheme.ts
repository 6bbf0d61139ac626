import { DarkTheme, type DocumentTitleOptions, type Theme } from '@react-navigation/native';

import { colors } from '@/theme';

export const CONTAINER_LOOK: { theme: Theme; documentTitle: DocumentTitleOptions } = {
  theme: { ...DarkTheme, colors: { ...DarkTheme.colors, background: colors.ground } },
  documentTitle: { formatter: (options, route) => `${options?.title ?? route?.name} · Mistmark` },
};
