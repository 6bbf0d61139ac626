import type { Ref } from 'react';

import type { FieldProps } from './Field';

export interface DateTimeFieldProps extends FieldProps {
  mode: 'date' | 'time';
  /** 'YYYY-MM-DD' or 'HH:mm', and empty when not set. */
  value: string;
  onChange(value: string): void;
  /** Offers a way to empty the field, under this name. */
  clearLabel?: string;
  ref?: Ref<{ focus(): void }>;
}
