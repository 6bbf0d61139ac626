import type { Finding } from '@mistmark/domain';

import type { Look } from '@/components/ui';

export const VERDICT_LOOKS: Record<Finding['status'], Look & { word: string; title: string }> = {
  suitable: {
    icon: 'check-circle',
    tone: 'green',
    word: 'Suitable',
    title: 'Conditions suit spraying',
  },
  caution: { icon: 'warning', tone: 'amber', word: 'Caution', title: 'Spray with caution' },
  avoid: { icon: 'dangerous', tone: 'red', word: 'Avoid', title: 'Avoid spraying' },
  unchecked: {
    icon: 'help-outline',
    tone: 'muted',
    word: 'Not checked',
    title: 'Conditions not checked',
  },
};
