import { StyleSheet, View } from 'react-native';
import { Segmented } from '../../components/buttons/Segmented';
import { Field } from '../../components/forms/Field';
import { UnitsSwitch } from '../../components/forms/WeightField';
import { TechnicianSheet } from '../../components/gates/TechnicianSheet';
import { IconDisc } from '../../components/Icon';
import { Card } from '../../components/layout';
import { Row, Rows } from '../../components/lists/Row';
import { Section } from '../../components/Section';
import { useOpenSheet } from '../../components/sheets/SheetHost';
import { t } from '../../i18n';
import { usePreferences, useSavePreferencesMutation } from '../../store/phone';

const APPEARANCES = ['system', 'light', 'dark'] as const;

export function PhoneSection() {
  const openSheet = useOpenSheet();
  const { technician, appearance } = usePreferences();
  const [savePreferences] = useSavePreferencesMutation();
  return (
    <Section title={t('settings.phone.title')}>
      <Card flush>
        <Rows>
          <Row
            leading={<IconDisc name="account-hard-hat-outline" />}
            title={t('settings.phone.technician')}
            detail={technician || t('settings.notSet')}
            onPress={() => openSheet(TechnicianSheet, { changing: true })}
          />
          <View style={styles.choices}>
            <Field label={t('common.weightUnits')}>
              <UnitsSwitch />
            </Field>
            <Field label={t('settings.phone.appearance')}>
              <Segmented
                label={t('settings.phone.appearance')}
                options={APPEARANCES.map(value => ({
                  value,
                  label: t(`settings.phone.appearances.${value}`),
                }))}
                value={appearance}
                onChange={chosen => savePreferences({ appearance: chosen })}
              />
            </Field>
          </View>
        </Rows>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({ choices: { gap: 12, paddingTop: 12, paddingBottom: 16 } });
