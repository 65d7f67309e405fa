import { useFormContext, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { Chip } from '../../components/buttons/Chip';
import { chosenRule, requiredTextRule } from '../../components/forms/fieldRules';
import { PickField } from '../../components/forms/PickField';
import { SegmentedField } from '../../components/forms/SegmentedField';
import { TextField } from '../../components/forms/TextField';
import { Wrap } from '../../components/layout';
import { useOpenSheet } from '../../components/sheets/SheetHost';
import { ON_HAND_LOCATIONS, type Entry } from '../../domain/records';
import { nameKey } from '../../domain/text';
import { t } from '../../i18n';
import { useTruckNamesQuery } from '../../store/cylinders';
import { useSiteQuery } from '../../store/sites';
import { SitePicker } from '../sites/SitePicker';

const typedPlace = z.object({
  at: z.enum(ON_HAND_LOCATIONS),
  truck: z.string(),
  siteId: z.string(),
});

export type TypedPlace = z.infer<typeof typedPlace>;

const chosenPlace = z.discriminatedUnion('at', [
  z.object({ at: z.literal('shop') }),
  z.object({ at: z.literal('truck'), truck: requiredTextRule('name') }),
  z.object({ at: z.literal('site'), siteId: chosenRule }),
]);

/** The rule for a form's `place`. */
export const placeRule = typedPlace
  .transform((typed): z.input<typeof chosenPlace> => typed)
  .pipe(chosenPlace);

/** A location as `PlaceFields` first shows it. With none, or one that is away, it is the shop. */
export function placeText(
  location?: Pick<Entry, 'locationType' | 'locationLabel' | 'locationSiteId'>,
): TypedPlace {
  const at = ON_HAND_LOCATIONS.find(type => type === location?.locationType) ?? 'shop';
  return {
    at,
    truck: (at === 'truck' && location?.locationLabel) || '',
    siteId: location?.locationSiteId ?? '',
  };
}

/** The shop, a truck or a site, for any form that has a `place`. */
export function PlaceFields({ label = t('pickers.place.label') }: { label?: string }) {
  const openSheet = useOpenSheet();
  const { control, setValue } = useFormContext<{ place: TypedPlace }>();
  const { at, truck, siteId } = useWatch({ control, name: 'place' });
  const trucks = useTruckNamesQuery().data ?? [];
  const site = useSiteQuery(siteId, { skip: siteId === '' }).data;
  return (
    <>
      <SegmentedField
        control={control}
        name="place.at"
        label={label}
        options={ON_HAND_LOCATIONS.map(value => ({ value, label: t(`journal.location.${value}`) }))}
      />
      {at === 'truck' && trucks.length > 0 && (
        <Wrap>
          {trucks.map(name => (
            <Chip
              key={name}
              title={name}
              selected={nameKey(name) === nameKey(truck)}
              onPress={() =>
                setValue('place.truck', name, { shouldDirty: true, shouldValidate: true })
              }
            />
          ))}
        </Wrap>
      )}
      {at === 'truck' && (
        <TextField
          control={control}
          name="place.truck"
          label={t('pickers.place.truck')}
          placeholder={t('pickers.place.truckPlaceholder')}
          autoCapitalize="words"
        />
      )}
      {at === 'site' && (
        <PickField
          control={control}
          name="place.siteId"
          label={t('pickers.site.label')}
          chosenName={site?.name}
          pick={async () => (await openSheet(SitePicker, {}))?.id}
        />
      )}
    </>
  );
}
