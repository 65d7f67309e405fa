import { Row, type RowProps } from '../../components/lists/Row';
import { CylinderPicture } from '../../components/records/CylinderRow';
import type { HeldCylinder } from '../../database/reports/heldCylinders';
import { fillLimit } from '../../domain/fill';
import { useAppNavigation } from '../../routes';

interface HeldCylinderRowProps extends Pick<RowProps, 'badges' | 'detail' | 'trailing'> {
  cylinder: HeldCylinder;
}

/** A cylinder drawn as full as it was at the month's end. A press opens it as it is now. */
export function HeldCylinderRow({ cylinder, ...row }: HeldCylinderRowProps) {
  const navigation = useAppNavigation();
  const limitLb = fillLimit(cylinder, cylinder.specificGravity);
  return (
    <Row
      {...row}
      leading={<CylinderPicture cylinder={{ ...cylinder, limitLb }} />}
      title={cylinder.tag}
      onPress={() => navigation.navigate('Cylinder', { cylinderId: cylinder.cylinderId })}
    />
  );
}
