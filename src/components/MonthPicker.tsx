import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { formatMonth, formatMonthName, monthOf, shiftMonth, type Month } from '../domain/calendar';
import { t } from '../i18n';
import { useToday } from '../store/phone';
import { CONTROL_HEIGHT, RADIUS, themedStyles } from '../theme';
import { Button } from './buttons/Button';
import { GlyphButton } from './buttons/GlyphButton';
import { Touchable } from './buttons/Touchable';
import { ScrollBody } from './ScrollBody';
import { Sheet } from './sheets/Sheet';
import { useOpenSheet, type SheetProps } from './sheets/SheetHost';
import { Text } from './Text';

/** Steps a month at a time, or jumps from a press on its name. It stops at the present month. */
export function MonthPicker({
  month,
  onChange,
}: {
  month: Month;
  onChange: (month: Month) => void;
}) {
  const styles = useStyles();
  const openSheet = useOpenSheet();
  const jump = async () => onChange((await openSheet(MonthSheet, { month })) ?? month);
  return (
    <Stepper
      unit="Month"
      atEnd={month >= monthOf(useToday())}
      onStep={step => onChange(shiftMonth(month, step))}
    >
      <Touchable onPress={jump} style={styles.middle}>
        <Text variant="strong">{formatMonth(month)}</Text>
      </Touchable>
    </Stepper>
  );
}

interface StepperProps {
  unit: 'Month' | 'Year';
  atEnd: boolean;
  onStep: (step: number) => void;
  children: ReactNode;
}

function Stepper({ unit, atEnd, onStep, children }: StepperProps) {
  const styles = useStyles();
  return (
    <View style={styles.stepper}>
      <GlyphButton
        icon="chevron-left"
        label={t(`common.month.previous${unit}`)}
        onPress={() => onStep(-1)}
      />
      {children}
      <GlyphButton
        icon="chevron-right"
        label={t(`common.month.next${unit}`)}
        unavailable={atEnd && t('common.month.notYet')}
        onPress={() => onStep(1)}
      />
    </View>
  );
}

function MonthSheet({ month, close }: SheetProps<Month> & { month: Month }) {
  const styles = useStyles();
  const latest = monthOf(useToday());
  const [year, setYear] = useState(Number(month.slice(0, 4)));
  const months = Array.from({ length: 12 }, (_, index) => shiftMonth(`${year}-01`, index));
  return (
    <Sheet title={t('common.month.jump')} onDismiss={close}>
      <ScrollBody>
        <Stepper unit="Year" atEnd={`${year}-12` >= latest} onStep={step => setYear(year + step)}>
          <View style={styles.middle}>
            <Text variant="strong">{year}</Text>
          </View>
        </Stepper>
        <View style={styles.grid}>
          {months.map(option => (
            <View key={option} style={styles.cell}>
              <Button
                kind={option === month ? 'primary' : 'secondary'}
                title={formatMonthName(option)}
                unavailable={option > latest && t('common.month.notYet')}
                onPress={() => close(option)}
              />
            </View>
          ))}
        </View>
      </ScrollBody>
    </Sheet>
  );
}

const useStyles = themedStyles(colors => ({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 4,
    borderRadius: RADIUS.control,
    backgroundColor: colors.field,
  },
  middle: { flex: 1, alignItems: 'center', justifyContent: 'center', minHeight: CONTROL_HEIGHT },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  cell: { flexGrow: 1, flexBasis: '30%' },
}));
