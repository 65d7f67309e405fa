import { memo } from 'react';
import { Button } from '../../../components/buttons/Button';
import { Tiles } from '../../../components/buttons/Tiles';
import { Split } from '../../../components/layout';
import { Loaded } from '../../../components/lists/Loaded';
import { LiveResult } from '../../../components/Notice';
import { DeleteButton, DeletedNotice } from '../../../components/records/deletion';
import { EditButton } from '../../../components/records/EditButton';
import { ACTION_LOOKS } from '../../../components/records/entryWords';
import { Screen } from '../../../components/Screen';
import { ScrollBody } from '../../../components/ScrollBody';
import { useOpenSheet } from '../../../components/sheets/SheetHost';
import { StatStrip } from '../../../components/StatStrip';
import type { CylinderView } from '../../../database/cylinders';
import { isOnHand } from '../../../domain/fill';
import { formatWeight } from '../../../domain/weight';
import { t } from '../../../i18n';
import { useAppNavigation, type ScreenProps } from '../../../routes';
import { useCylinderQuery } from '../../../store/cylinders';
import { ReceiveAgainSheet } from '../../intake/ReceiveAgainSheet';
import { canComeBack } from '../../intake/typedDelivery';
import { useCylinderActions } from '../actions/useCylinderActions';
import { CylinderAlerts } from './CylinderAlerts';
import { CylinderCard } from './CylinderCard';
import { CylinderFacts } from './CylinderFacts';
import { GoneNotice } from './GoneNotice';
import { Timeline } from './Timeline';
import { UsageBySite } from './UsageBySite';

const STATS = ['grossLb', 'tareLb', 'capacityLb'] as const;
const TILES = ['weigh', 'transfer', 'return', 'reclaim', 'empty', 'retire'] as const;

type CylinderProps = { cylinder: CylinderView };

export function CylinderScreen({ route }: ScreenProps<'Cylinder'>) {
  const { cylinderId } = route.params;
  const navigation = useAppNavigation();
  const query = useCylinderQuery(cylinderId);
  const cylinder = query.data;

  return (
    <Screen
      title={cylinder?.tag ?? t('cylinders.detail.title')}
      action={
        cylinder && (
          <EditButton
            label={t('cylinders.detail.edit')}
            unavailable={
              cylinder.deleted && t('cylinders.obstacles.deleted', { tag: cylinder.tag })
            }
            onEdit={() => navigation.navigate('EditCylinder', { cylinderId })}
          />
        )
      }
      footer={cylinder && <MainActions cylinder={cylinder} />}
    >
      <Loaded query={query}>{loaded => <CylinderBody cylinder={loaded} />}</Loaded>
    </Screen>
  );
}

const CylinderBody = memo(function CylinderBody({ cylinder }: CylinderProps) {
  const offer = useCylinderActions(cylinder);
  const { id, tag, type, status, deleted } = cylinder;
  const record = { table: 'cylinders', id, name: tag } as const;
  const tiles = TILES.map(offer);
  if (type !== 'disposable') tiles.push({ ...offer('gas'), slim: true });
  return (
    // The key goes back to the top after Delete, which is at the foot, to where Restore is.
    <ScrollBody key={String(deleted)}>
      <CylinderCard cylinder={cylinder} />
      {deleted ? <DeletedNotice {...record} /> : <GoneNotice cylinder={cylinder} />}
      <CylinderAlerts cylinder={cylinder} />
      <StatStrip
        stats={STATS.map(name => ({
          value: formatWeight(cylinder[name]),
          label: t(`cylinders.detail.stats.${name}`),
        }))}
      />
      {type === 'recovery' && isOnHand(status) && <RoomLeft cylinder={cylinder} />}
      <Tiles tiles={tiles} />
      <Timeline cylinder={cylinder} />
      <UsageBySite cylinderId={id} />
      <CylinderFacts cylinder={cylinder} />
      {!deleted && <DeleteButton title={t('cylinders.detail.delete')} {...record} />}
    </ScrollBody>
  );
});

function RoomLeft({ cylinder: { netLb, limitLb, tareLb, status } }: CylinderProps) {
  const roomLb = limitLb - netLb;
  return (
    <LiveResult
      tone={status === 'full' ? 'warning' : 'info'}
      result={roomLb > 0 ? t('cylinders.detail.room', { roomLb }) : t('cylinders.detail.noRoom')}
      detail={t('cylinders.detail.stopAt', { grossLb: tareLb + limitLb })}
    />
  );
}

const MainActions = memo(function MainActions({ cylinder }: CylinderProps) {
  const openSheet = useOpenSheet();
  const offer = useCylinderActions(cylinder);
  if (canComeBack(cylinder)) {
    return (
      <Button
        icon={ACTION_LOOKS.acquire.icon}
        title={t('cylinders.detail.receiveAgain')}
        onPress={() => openSheet(ReceiveAgainSheet, { cylinder })}
      />
    );
  }
  const isRecovery = cylinder.type === 'recovery';
  return (
    <Split>
      <Button {...offer('recover')} icon={undefined} kind={isRecovery ? 'primary' : 'secondary'} />
      <Button {...offer('charge')} kind={isRecovery ? 'secondary' : 'primary'} />
    </Split>
  );
});
