import { Button } from '../../../components/buttons/Button';
import { GlyphButton } from '../../../components/buttons/GlyphButton';
import { Tiles } from '../../../components/buttons/Tiles';
import { useAskManager } from '../../../components/gates/useAttempt';
import { Split } from '../../../components/layout';
import { Loaded } from '../../../components/lists/Loaded';
import { LiveResult } from '../../../components/Notice';
import { DeleteButton, DeletedNotice } from '../../../components/records/deletion';
import { Screen } from '../../../components/Screen';
import { ScrollBody } from '../../../components/ScrollBody';
import { StatStrip } from '../../../components/StatStrip';
import type { CylinderView } from '../../../database/cylinders';
import { isOnHand } from '../../../domain/fill';
import { formatWeight } from '../../../domain/weight';
import { t } from '../../../i18n';
import { useAppNavigation, type ScreenProps } from '../../../routes';
import { useCylinderQuery } from '../../../store/cylinders';
import { useCylinderActions } from '../actions/useCylinderActions';
import { CylinderAlerts } from './CylinderAlerts';
import { CylinderFacts } from './CylinderFacts';
import { GoneNotice } from './GoneNotice';
import { IdentityCard } from './IdentityCard';
import { Timeline } from './Timeline';
import { UsageBySite } from './UsageBySite';

const STATS = ['grossLb', 'tareLb', 'capacityLb'] as const;
const TILES = ['weigh', 'transfer', 'return', 'reclaim', 'empty', 'retire'] as const;

type Shown = { cylinder: CylinderView };

export function CylinderScreen({ route }: ScreenProps<'Cylinder'>) {
  const { cylinderId } = route.params;
  const navigation = useAppNavigation();
  const askManager = useAskManager();
  const query = useCylinderQuery(cylinderId);
  const cylinder = query.data;
  const edit = async () =>
    (await askManager()) && navigation.navigate('EditCylinder', { cylinderId });

  return (
    <Screen
      title={cylinder?.tag ?? t('cylinders.detail.title')}
      action={
        cylinder && (
          <GlyphButton
            icon="pencil-outline"
            edge="end"
            label={t('cylinders.detail.edit')}
            unavailable={
              cylinder.deleted && t('cylinders.obstacles.deleted', { tag: cylinder.tag })
            }
            onPress={edit}
          />
        )
      }
      footer={cylinder && <MainActions cylinder={cylinder} />}
    >
      <Loaded query={query}>{loaded => <Body cylinder={loaded} onEdit={edit} />}</Loaded>
    </Screen>
  );
}

function Body({ cylinder, onEdit }: Shown & { onEdit: () => unknown }) {
  const offer = useCylinderActions(cylinder);
  const { id, tag, type, status, deleted } = cylinder;
  const record = { table: 'cylinders', id, name: tag } as const;
  return (
    <ScrollBody>
      <IdentityCard cylinder={cylinder} />
      {deleted ? <DeletedNotice {...record} /> : <GoneNotice cylinder={cylinder} />}
      <CylinderAlerts cylinder={cylinder} onEdit={onEdit} />
      <StatStrip
        stats={STATS.map(name => ({
          value: formatWeight(cylinder[name]),
          label: t(`cylinders.detail.stats.${name}`),
        }))}
      />
      {type === 'recovery' && isOnHand(status) && <RoomLeft cylinder={cylinder} />}
      <Tiles tiles={TILES.map(offer)} />
      {type !== 'disposable' && <Button compact kind="secondary" {...offer('gas')} />}
      <Timeline cylinder={cylinder} />
      <UsageBySite cylinderId={id} />
      <CylinderFacts cylinder={cylinder} />
      {!deleted && <DeleteButton title={t('cylinders.detail.delete')} {...record} />}
    </ScrollBody>
  );
}

function RoomLeft({ cylinder: { netLb, limitLb, tareLb, status } }: Shown) {
  const roomLb = limitLb - netLb;
  return (
    <LiveResult
      tone={status === 'full' ? 'warning' : 'info'}
      result={roomLb > 0 ? t('cylinders.detail.room', { roomLb }) : t('cylinders.detail.noRoom')}
      detail={t('cylinders.detail.stopAt', { grossLb: tareLb + limitLb })}
    />
  );
}

function MainActions({ cylinder }: Shown) {
  const offer = useCylinderActions(cylinder);
  const usual = cylinder.type === 'recovery' ? 'recover' : 'charge';
  return (
    <Split>
      {(['recover', 'charge'] as const).map(kind => (
        <Button
          key={kind}
          {...offer(kind)}
          {...(kind !== usual && { kind: 'secondary', icon: undefined })}
        />
      ))}
    </Split>
  );
}
