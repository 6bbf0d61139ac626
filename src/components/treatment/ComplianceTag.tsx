import type { ComplianceBadge } from '@mistmark/domain';
import type { ReactNode } from 'react';

import { Badge, type IconName, type Look } from '@/components/ui';

const ICONS: Record<ComplianceBadge['colour'], IconName> = {
  green: 'check-circle',
  amber: 'pending-actions',
  red: 'error',
};

export function complianceLook({ colour }: ComplianceBadge): Look {
  return { icon: ICONS[colour], tone: colour };
}

export function ComplianceTag(badge: ComplianceBadge): ReactNode {
  return <Badge label={badge.label} {...complianceLook(badge)} />;
}
