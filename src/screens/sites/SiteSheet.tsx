import { z } from 'zod';
import {
  optionalRule,
  parsedRule,
  requiredTextRule,
  textRule,
} from '../../components/forms/fieldRules';
import { RecordSheet, useRecordSubmit } from '../../components/forms/RecordSheet';
import { TextField } from '../../components/forms/TextField';
import { useZodForm } from '../../components/forms/useZodForm';
import { Split } from '../../components/layout';
import type { SheetProps } from '../../components/sheets/SheetHost';
import { parseDegrees } from '../../domain/coordinates';
import type { Site } from '../../domain/records';
import { t } from '../../i18n';
import { useAddSiteMutation, useEditSiteMutation } from '../../store/sites';

const degreesRule = (most: number) =>
  optionalRule(
    parsedRule(parseDegrees).refine(
      degrees => Math.abs(degrees) <= most,
      t('pickers.site.outOfRange', { most }),
    ),
  );

const fields = z
  .object({
    name: requiredTextRule('name'),
    address: textRule('address'),
    lat: degreesRule(90),
    lng: degreesRule(180),
    notes: textRule('notes'),
  })
  .refine(({ lat, lng }) => lat !== null || lng === null, {
    path: ['lat'],
    error: t('pickers.site.bothCoordinates'),
  })
  .refine(({ lat, lng }) => lng !== null || lat === null, {
    path: ['lng'],
    error: t('pickers.site.bothCoordinates'),
  });

// "42.36, -71.06", copied from a map and pasted into the first box.
const COORDINATE_PAIR = /^(.*\.\d+[^\d,]*),\s*(.*\.\d+.*)$/;

const schema = z
  .transform((typed: z.input<typeof fields>) => {
    const [, lat = typed.lat, lng = typed.lng] = COORDINATE_PAIR.exec(typed.lat) ?? [];
    return { ...typed, lat, lng };
  })
  .pipe(fields);

/** Adds a site, or edits the one given. */
export function SiteSheet({
  site,
  name = '',
  close,
}: SheetProps<Site> & { site?: Site; name?: string }) {
  const [add] = useAddSiteMutation();
  const [edit] = useEditSiteMutation();
  const form = useZodForm(schema, {
    name: site?.name ?? name,
    address: site?.address ?? '',
    lat: String(site?.lat ?? ''),
    lng: String(site?.lng ?? ''),
    notes: site?.notes ?? '',
  });
  const { control } = form;
  const submission = useRecordSubmit(form, {
    record: site,
    add,
    edit,
    close,
    nameOf: saved => saved.name,
  });

  return (
    <RecordSheet kind="site" isEdit={!!site} submission={submission} onCancel={close}>
      <TextField
        control={control}
        name="name"
        label={t('pickers.site.name')}
        autoFocus={!site}
        autoCapitalize="words"
      />
      <TextField
        control={control}
        name="address"
        label={t('pickers.site.address')}
        hint={t('pickers.site.addressHint')}
        autoCapitalize="words"
      />
      <Split>
        <TextField
          optional
          control={control}
          name="lat"
          label={t('pickers.site.lat')}
          keyboardType="numbers-and-punctuation"
        />
        <TextField
          optional
          control={control}
          name="lng"
          label={t('pickers.site.lng')}
          keyboardType="numbers-and-punctuation"
        />
      </Split>
      <TextField
        optional
        multiline
        control={control}
        name="notes"
        label={t('pickers.site.notes')}
        placeholder={t('pickers.site.notesPlaceholder')}
      />
    </RecordSheet>
  );
}
