import { StyleSheet, View } from 'react-native';
import { GlyphButton } from '../../components/buttons/GlyphButton';
import { TextButton } from '../../components/buttons/TextButton';
import { TextField } from '../../components/forms/TextField';
import { useAction } from '../../components/gates/useAttempt';
import { useRestore } from '../../components/records/deletion';
import type { CylinderView } from '../../database/cylinders';
import { isGeneratedTag } from '../../domain/tags';
import { tidyLine } from '../../domain/text';
import { t } from '../../i18n';
import { useAppNavigation } from '../../routes';
import type { Refusal } from '../../services/refusal';
import { useCylinderQuery, useGenerateTagsMutation } from '../../store/cylinders';
import { useScanCode } from '../scan/ScanSheet';
import { canComeBack } from './typedDelivery';
import type { CylinderFieldsProps } from './useCylinderFields';

interface TagFieldProps extends CylinderFieldsProps {
  /** The form's last refusal. Where it is about this tag, the ways out are offered. */
  refusal: Refusal | null;
  /** Offered when the tag turns out to be on a cylinder that is away. */
  onReceiveAgain?: (cylinder: CylinderView) => void;
}

export function TagField({ fields, refusal, onReceiveAgain }: TagFieldProps) {
  const { typed, bind, fill } = fields;
  const act = useAction();
  const scanCode = useScanCode();
  const [generateTags] = useGenerateTagsMutation();
  const clash = refusal?.field === bind('tag').name ? refusal : null;
  const holderId = clash?.values.cylinderId;

  async function scan() {
    const code = await scanCode();
    if (code !== undefined) fill('tag', tidyLine(code));
  }

  const generate = () =>
    act(async () => {
      const [tag = ''] = await generateTags(1).unwrap();
      fill('tag', tag);
    });

  return (
    <View>
      <TextField
        {...bind('tag')}
        label={t('intake.tag.label')}
        placeholder={t('intake.tag.placeholder')}
        hint={isGeneratedTag(typed.tag) ? t('intake.tag.writeIt') : undefined}
        autoCapitalize="characters"
        autoCorrect={false}
        after={
          <>
            {typed.tag === '' && <TextButton title={t('intake.tag.generate')} onPress={generate} />}
            <GlyphButton
              icon="barcode-scan"
              edge="end"
              label={t('intake.tag.scan')}
              onPress={scan}
            />
          </>
        }
      />
      {clash && (
        <View style={styles.waysOut}>
          <TextButton
            icon="tag-plus-outline"
            title={t('intake.tag.useGenerated')}
            onPress={generate}
          />
          {typeof holderId === 'string' && (
            <HolderButton
              cylinderId={holderId}
              onReceiveAgain={onReceiveAgain}
              onRestored={() => fill('tag', '')}
            />
          )}
        </View>
      )}
    </View>
  );
}

interface HolderButtonProps extends Pick<TagFieldProps, 'onReceiveAgain'> {
  cylinderId: string;
  onRestored: () => void;
}

/** What can be done with the cylinder that already has the tag. */
function HolderButton({ cylinderId, onReceiveAgain, onRestored }: HolderButtonProps) {
  const navigation = useAppNavigation();
  const restore = useRestore();
  const { currentData: holder, refetch } = useCylinderQuery(cylinderId);
  if (!holder) return null;
  const { tag } = holder;
  const open = () => navigation.navigate('Cylinder', { cylinderId });

  async function restoreAndOpen() {
    await restore({ table: 'cylinders', id: cylinderId, name: tag });
    if ((await refetch()).data?.deleted !== false) return;
    onRestored();
    open();
  }

  if (holder.deleted)
    return <TextButton icon="restore" title={t('common.restore')} onPress={restoreAndOpen} />;
  return onReceiveAgain && canComeBack(holder) ? (
    <TextButton
      icon="package-variant-closed"
      title={t('intake.tag.receiveAgain')}
      onPress={() => onReceiveAgain(holder)}
    />
  ) : (
    <TextButton icon="propane-tank-outline" title={t('intake.tag.open')} onPress={open} />
  );
}

const styles = StyleSheet.create({
  waysOut: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 20, marginBottom: -8 },
});
