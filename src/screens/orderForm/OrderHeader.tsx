import { skipToken } from '@reduxjs/toolkit/query/react';
import { useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Field } from '../../components/forms/Field';
import { TextField } from '../../components/forms/TextField';
import { getDateTimeSchema, WhenFields } from '../../components/forms/WhenFields';
import { Icon, IconDisc } from '../../components/Icon';
import { Card } from '../../components/layout';
import { Row, Rows } from '../../components/lists/Row';
import type { EquipmentView } from '../../database/equipment';
import { formatDayInYear, formatTime, shiftDay, type Day } from '../../domain/calendar';
import { t } from '../../i18n';
import { dayName, dotted } from '../../i18n/words';
import type { OrderText } from '../../services/orderDraft';
import { usePreferences, useToday } from '../../store/phone';
import { useSiteQuery } from '../../store/sites';
import { chargeSummary } from '../sites/EquipmentPicker';
import type { useWorkplace } from './useWorkplace';

/** "Today, Jan 7", or "Jan 5 · 2:30 PM". */
function whenWords(text: OrderText, today: Day): string {
  const when = getDateTimeSchema(today).safeParse(text).data;
  if (!when) return t('orderForm.header.when');
  const day = dayName(when.date, today);
  const isNamed = when.date >= shiftDay(today, -1);
  return dotted(
    isNamed ? t('orderForm.header.dayAndDate', { day, date: formatDayInYear(when.date) }) : day,
    when.time && formatTime(when.time),
  );
}

/** What is usually right as it stands, folded away until it is pressed or is at fault. */
function Details({ text }: { text: OrderText }) {
  const { control, formState } = useFormContext<OrderText>();
  const { date, time, technician, notes } = formState.errors;
  const [isOpen, setOpen] = useState(false);
  if (!isOpen && (date ?? time ?? technician ?? notes)) setOpen(true);
  const ownName = usePreferences().technician;
  const takesNotes = text.orderId === null;

  return (
    <>
      <Row
        leading={<IconDisc name="calendar" />}
        title={whenWords(text, useToday())}
        detail={dotted(
          text.technician.trim() || ownName || t('orderForm.header.technician'),
          takesNotes && (text.notes.trim() || t('orderForm.header.addNotes')),
        )}
        trailing={<Icon name={isOpen ? 'chevron-up' : 'chevron-down'} color="muted" />}
        onPress={() => setOpen(!isOpen)}
      />
      {isOpen && (
        <View style={styles.fields}>
          <WhenFields />
          <TextField
            control={control}
            name="technician"
            label={t('orderForm.header.technician')}
            placeholder={ownName}
            autoCapitalize="words"
          />
          {takesNotes && (
            <TextField
              control={control}
              name="notes"
              label={t('orderForm.header.notes')}
              placeholder={t('orderForm.header.notesPlaceholder')}
              optional
              multiline
            />
          )}
        </View>
      )}
    </>
  );
}

interface OrderHeaderProps {
  text: OrderText;
  equipment: EquipmentView | null | undefined;
  workplace: ReturnType<typeof useWorkplace>;
}

export function OrderHeader({ text, equipment, workplace }: OrderHeaderProps) {
  const error = useFormContext<OrderText>().formState.errors.siteId?.message;
  const site = useSiteQuery(text.siteId || skipToken).data;
  const canMove = text.orderId === null;
  const words =
    text.siteId === ''
      ? { title: t('pickers.site.choose'), detail: t('orderForm.header.siteDetail') }
      : {
          title: site?.name ?? '',
          detail: equipment ? dotted(equipment.name, chargeSummary(equipment)) : site?.address,
        };

  return (
    <Field error={error}>
      <Card flush>
        <Rows>
          <Row
            {...words}
            leading={<IconDisc name="office-building-outline" tone={error ? 'danger' : 'info'} />}
            onPress={canMove ? workplace.pickSite : undefined}
          />
          {canMove && site && text.equipmentId === null && (
            <Row
              leading={<IconDisc name="hvac" />}
              title={t('orderForm.header.chooseEquipment')}
              detail={t('orderForm.header.equipmentDetail')}
              onPress={() => workplace.pickEquipment(site)}
            />
          )}
          <Details text={text} />
        </Rows>
      </Card>
    </Field>
  );
}

const styles = StyleSheet.create({ fields: { gap: 12, paddingBottom: 16 } });
