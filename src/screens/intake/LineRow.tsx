import { memo } from 'react';
import { Badge } from '../../components/Badge';
import { Row } from '../../components/lists/Row';
import { Pounds } from '../../components/Pounds';
import { CylinderPicture } from '../../components/records/CylinderRow';
import type { Refrigerant } from '../../domain/records';
import { t } from '../../i18n';
import { dotted } from '../../i18n/words';
import { hasOnlyATag, isUntagged, type TypedLine } from './typedDelivery';
import { drawnAs, netOf } from './typedWeights';

interface LineRowProps extends TypedLine {
  index: number;
  gases: Refrigerant[];
  hasError: boolean;
  onOpen: (index: number) => void;
}

/** A finished line. It takes the line's fields one by one, so that typing in another redraws nothing. */
export const LineRow = memo(function LineRow({
  index,
  gases,
  hasError,
  onOpen,
  ...line
}: LineRowProps) {
  const netLb = netOf(line);
  return (
    <Row
      leading={<CylinderPicture cylinder={drawnAs(line, gases)} height={38} />}
      title={isUntagged(line) ? t('intake.line.untagged') : line.tag}
      badges={
        <>
          {line.origin !== 'new' && <Badge label={t('intake.line.returning')} />}
          {hasError && <Badge tone="danger" label={t('intake.line.faulty')} />}
        </>
      }
      detail={dotted(
        t('intake.line.number', { line: index + 1 }),
        hasOnlyATag(line) && t('intake.line.undescribed'),
        gases.find(gas => gas.id === line.refrigerantId)?.code,
        line.ownership === 'rented' && t('journal.ownership.rented'),
      )}
      trailing={netLb !== null && <Pounds lb={netLb} />}
      onPress={() => onOpen(index)}
    />
  );
});
