import { z } from 'zod';
import { LiveResult } from '../../../components/Notice';
import { t } from '../../../i18n';
import { locationName } from '../../../i18n/words';
import { PlaceFields, placeRule, placeText } from '../PlaceFields';
import { ActionSheet, type ActionProps } from './ActionSheet';

const rules = z.object({ place: placeRule });

export function TransferSheet(props: ActionProps) {
  const likeliest = props.cylinder.locationType === 'shop' ? 'truck' : 'shop';
  return (
    <ActionSheet
      {...props}
      action="transfer"
      rules={rules}
      start={{ place: { ...placeText(), at: likeliest } }}
      describe={({ state }) => (
        <LiveResult
          result={t('cylinders.actions.transfer.result', { place: locationName(state) })}
          detail={t('cylinders.actions.transfer.with', { netLb: state.netLb })}
        />
      )}
    >
      {() => <PlaceFields label={t('cylinders.actions.transfer.to')} />}
    </ActionSheet>
  );
}
