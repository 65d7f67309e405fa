import { Badge } from '../../components/Badge';
import type { Refrigerant, SafetyClass } from '../../domain/records';
import { MIXED_ID } from '../../domain/refrigerants';
import { t } from '../../i18n';

export function SafetyBadge({ safetyClass }: { safetyClass: SafetyClass | null }) {
  if (safetyClass === null) return null;
  if (safetyClass === 'A1') return <Badge tone="neutral" label={safetyClass} />;
  return (
    <Badge
      tone="warning"
      icon={safetyClass === 'B1' ? 'alert-outline' : 'fire'}
      label={safetyClass}
    />
  );
}

export const safetyMeaning = ({ id, safetyClass }: Refrigerant) =>
  t(`refrigerants.safety.${id === MIXED_ID ? 'mixed' : (safetyClass ?? 'unknown')}`);
