import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/buttons/Button';
import { Touchable } from '../../components/buttons/Touchable';
import { Icon } from '../../components/Icon';
import { ScrollBody } from '../../components/ScrollBody';
import { Section } from '../../components/Section';
import { Sheet } from '../../components/sheets/Sheet';
import type { SheetProps } from '../../components/sheets/SheetHost';
import { Text } from '../../components/Text';
import { t } from '../../i18n';
import { dotted } from '../../i18n/words';
import type { NewCylinderLine } from '../../services/deliveries';
import { useRefrigerantsQuery } from '../../store/refrigerants';
import { CONTROL_HEIGHT, RADIUS, themedStyles } from '../../theme';

/** Generated tags by the kind of cylinder that they go on, to tick off as they are written. */
export function TagsToWriteSheet({
  lines,
  close,
}: SheetProps<never> & { lines: NewCylinderLine[] }) {
  const styles = useStyles();
  const gases = useRefrigerantsQuery().data ?? [];
  const tagged = lines.map(({ tag, type, refrigerantId, capacityLb }) => ({
    tag,
    kind: dotted(
      gases.find(gas => gas.id === refrigerantId)?.code,
      t('intake.write.size', { capacityLb }),
      t(`journal.type.${type}`),
    ),
  }));
  return (
    <Sheet
      title={t('intake.write.title', { count: lines.length })}
      onDismiss={close}
      footer={<Button icon="check" title={t('intake.scan.finish')} onPress={close} />}
    >
      <ScrollBody>
        <Text color="muted">{t('intake.write.body')}</Text>
        {[...new Set(tagged.map(({ kind }) => kind))].map(title => (
          <Section key={title} title={title}>
            <View style={styles.tags}>
              {tagged.map(({ tag, kind }) => kind === title && <TagToWrite key={tag} tag={tag} />)}
            </View>
          </Section>
        ))}
      </ScrollBody>
    </Sheet>
  );
}

function TagToWrite({ tag }: { tag: string }) {
  const styles = useStyles();
  const [isWritten, setWritten] = useState(false);
  return (
    <Touchable
      role="checkbox"
      aria-label={tag}
      aria-checked={isWritten}
      onPress={() => setWritten(!isWritten)}
      style={[styles.tag, isWritten && styles.written]}
    >
      <Icon
        name={isWritten ? 'check-circle' : 'circle-outline'}
        size={20}
        color={isWritten ? 'success' : 'muted'}
      />
      <Text variant="figure" color={isWritten ? 'success' : 'text'}>
        {tag}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles(colors => ({
  tags: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: 8,
    paddingTop: 4,
  },
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    minWidth: '48.8%',
    minHeight: CONTROL_HEIGHT,
    paddingLeft: 8,
    borderRadius: RADIUS.control,
    backgroundColor: colors.field,
  },
  written: { backgroundColor: colors.successTint },
}));
