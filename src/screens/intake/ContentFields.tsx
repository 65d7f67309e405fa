import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { DateField } from '../../components/forms/DateField';
import { SegmentedField } from '../../components/forms/SegmentedField';
import { UnitsSwitch, WeightField, WeightPair } from '../../components/forms/WeightField';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { CYLINDER_TYPES } from '../../domain/records';
import { t } from '../../i18n';
import { RefrigerantField } from '../refrigerants/RefrigerantField';
import type { CylinderFieldsProps } from './useCylinderFields';

/** Heads a group of fields. Its children sit at the end of the line. */
export function GroupTitle({ title, children }: { title: string; children?: ReactNode }) {
  return (
    <View style={styles.heading}>
      <Text role="heading" variant="figure" style={styles.title}>
        {title}
      </Text>
      {children}
    </View>
  );
}

export function WeightTitle() {
  return (
    <GroupTitle title={t('intake.groups.weight')}>
      {/* As a direct child of a row, Yoga would stretch the switch over the title. */}
      <View style={styles.unitsSwitch}>
        <UnitsSwitch />
      </View>
    </GroupTitle>
  );
}

export function TypeField({ fields: { bind, follow } }: CylinderFieldsProps) {
  return (
    <SegmentedField
      {...bind('type')}
      label={t('intake.fields.type')}
      options={CYLINDER_TYPES.map(value => ({ value, label: t(`journal.type.${value}`) }))}
      onChosen={follow('type')}
    />
  );
}

/** `keepsCapacity` is for a cylinder with a past, which a lower capacity could upset. */
export function GasField({
  fields,
  keepsCapacity,
}: CylinderFieldsProps & { keepsCapacity?: boolean }) {
  return (
    <RefrigerantField
      {...fields.bind('refrigerantId')}
      withMixed={fields.typed.type === 'recovery'}
      onChosen={keepsCapacity ? undefined : fields.follow('refrigerantId')}
    />
  );
}

export function DotExpiryField({ fields }: CylinderFieldsProps) {
  return (
    <DateField
      optional
      kind="expiry"
      {...fields.bind('dotExpiry')}
      label={t('intake.fields.dotExpiry')}
      placeholder={t('intake.fields.dotExpiryPlaceholder')}
      hint={fields.typed.type === 'disposable' ? t('intake.fields.noDotNeeded') : undefined}
    />
  );
}

export function SizeFields({ fields: { typed, bind, follow } }: CylinderFieldsProps) {
  const weight = (name: 'waterCapacityLb' | 'capacityLb' | 'tareLb') => ({
    ...bind(name),
    label: t(`intake.fields.${name}`),
    onChangeText: follow(name),
  });
  return (
    <>
      {typed.type === 'recovery' && (
        <>
          <Notice tone="warning" text={t('intake.fields.safeFill')} />
          <WeightField optional {...weight('waterCapacityLb')} hint={t('intake.fields.wcHint')} />
        </>
      )}
      <WeightPair>
        <WeightField
          {...weight('capacityLb')}
          hint={t(
            `intake.fields.capacityHint.${typed.type === 'recovery' ? 'recovery' : 'supply'}`,
          )}
        />
        <WeightField {...weight('tareLb')} hint={t('intake.fields.tareHint')} />
      </WeightPair>
    </>
  );
}

export function GrossField({ fields, hint }: CylinderFieldsProps & { hint: string }) {
  return <WeightField {...fields.bind('grossLb')} label={t('intake.fields.grossLb')} hint={hint} />;
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  title: { flex: 1 },
  unitsSwitch: { minWidth: 116 },
});
