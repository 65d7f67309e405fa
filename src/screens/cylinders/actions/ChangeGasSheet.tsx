import { z } from 'zod';
import { chosenRule } from '../../../components/forms/fieldRules';
import { LiveResult } from '../../../components/Notice';
import { t } from '../../../i18n';
import { RefrigerantField } from '../../refrigerants/RefrigerantField';
import { ActionSheet, type ActionProps } from './ActionSheet';

const rules = z.object({ refrigerantId: chosenRule });

export function ChangeGasSheet(props: ActionProps) {
  const { type, tareLb } = props.cylinder;
  const isRecovery = type === 'recovery';
  return (
    <ActionSheet
      {...props}
      action="gas"
      rules={rules}
      start={{ refrigerantId: '' }}
      describe={({ state: { limitLb } }) => (
        <LiveResult
          result={t('cylinders.actions.gas.result', { limitLb })}
          detail={
            isRecovery ? t('cylinders.detail.stopAt', { grossLb: tareLb + limitLb }) : undefined
          }
        />
      )}
    >
      {({ control }) => (
        <RefrigerantField
          control={control}
          name="refrigerantId"
          label={t('cylinders.actions.gas.to')}
          withMixed={isRecovery}
        />
      )}
    </ActionSheet>
  );
}
