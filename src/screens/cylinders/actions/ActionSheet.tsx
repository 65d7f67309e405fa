import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactNode } from 'react';
import { useWatch, type FieldValues } from 'react-hook-form';
import { z } from 'zod';
import { FormSheet } from '../../../components/forms/FormSheet';
import { useSubmit } from '../../../components/forms/useSubmit';
import { useZodForm, type Form } from '../../../components/forms/useZodForm';
import { getDateTimeSchema, WhenFields, whenText } from '../../../components/forms/WhenFields';
import { Card, Stack } from '../../../components/layout';
import { Row } from '../../../components/lists/Row';
import { Notice } from '../../../components/Notice';
import { Pounds } from '../../../components/Pounds';
import { CylinderPicture } from '../../../components/records/CylinderRow';
import { ACTION_LOOKS } from '../../../components/records/entryWords';
import type { SheetProps } from '../../../components/sheets/SheetHost';
import { Text } from '../../../components/Text';
import { showToast } from '../../../components/toast';
import type { CylinderView } from '../../../database/cylinders';
import { isOnHand } from '../../../domain/fill';
import type { When } from '../../../domain/ledger/timing';
import { t } from '../../../i18n';
import { dotted, locationName, refusalMessage } from '../../../i18n/words';
import type { ActionOutcome } from '../../../services/cylinderActions';
import type { Refusal } from '../../../services/refusal';
import {
  useActionPreviewQuery,
  useSaveActionMutation,
  type ActionFields,
  type CylinderAction,
} from '../../../store/cylinderActions';
import { useToday } from '../../../store/phone';

export type ActionProps = SheetProps<ActionOutcome> & { cylinder: CylinderView };

type TypedWhen = ReturnType<typeof whenText>;

interface ActionSheetProps<
  Action extends CylinderAction,
  Typed extends FieldValues,
> extends ActionProps {
  action: Action;
  /** The action's own fields. The frame adds the date and time. */
  rules: z.ZodType<ActionFields[Action], Typed>;
  start: NoInfer<Typed>;
  /** What saving would do, in words. */
  describe: (outcome: ActionOutcome, values: ActionFields[Action]) => ReactNode;
  /** `refusal` is what saving would meet, for a field that offers the way past it. */
  children?: (
    form: Form<Typed & TypedWhen, ActionFields[Action] & Required<When>>,
    refusal?: Refusal,
  ) => ReactNode;
}

/** The frame of every action on one cylinder: which it is, what would happen, when, and Save. */
export function ActionSheet<Action extends CylinderAction, Typed extends FieldValues>(
  props: ActionSheetProps<Action, Typed>,
) {
  const { cylinder, action, rules, start, describe, children, close } = props;
  const words = wordsFor(action, cylinder);
  const today = useToday();
  const [save] = useSaveActionMutation();
  const schema = z.intersection(rules, getDateTimeSchema(today));
  const form = useZodForm<Typed & TypedWhen, ActionFields[Action] & Required<When>>(schema, {
    ...start,
    ...whenText(today),
  });
  const requestFor = (values: ActionFields[Action]) => ({
    action,
    input: { ...values, cylinderId: cylinder.id },
  });

  const submission = useSubmit(form, async values => {
    const saved = await save(requestFor(values)).unwrap();
    showToast('done', words.done);
    close(saved);
  });

  const values = schema.safeParse(useWatch({ control: form.control })).data;
  const preview = useActionPreviewQuery(values ? requestFor(values) : skipToken);
  const { outcome, refusal } = (values && preview.data) ?? {};

  return (
    <FormSheet
      title={words.title}
      action={{
        title: words.save,
        icon: ACTION_LOOKS[action].icon,
        kind: action === 'retire' ? 'danger' : 'primary',
      }}
      submission={submission}
      onCancel={close}
    >
      <Subject cylinder={cylinder} />
      {children?.(form, refusal)}
      {values && outcome ? (
        <Stack tight>
          {describe(outcome, values)}
          <Consequences {...outcome} isBackDated={values.date < today || values.time !== null} />
        </Stack>
      ) : (
        // After a failed save the refusal is already beside its field.
        !submission.refusal && (
          <Notice
            tone={refusal && refusal.code !== 'belowTare' ? 'warning' : 'neutral'}
            text={refusal ? refusalMessage(refusal) : words.about}
          />
        )
      )}
      <WhenFields />
    </FormSheet>
  );
}

const wordsFor = (action: CylinderAction, { tag }: CylinderView) => ({
  title: t(`cylinders.actions.${action}.title`),
  about: t(`cylinders.actions.${action}.about`),
  save: t(`cylinders.actions.${action}.save`),
  done: t(`cylinders.actions.${action}.done`, { tag }),
});

function Subject({ cylinder }: { cylinder: CylinderView }) {
  return (
    <Card flush>
      <Row
        leading={<CylinderPicture cylinder={cylinder} />}
        title={cylinder.tag}
        detail={dotted(cylinder.refrigerantCode, locationName(cylinder))}
        trailing={<Pounds lb={cylinder.netLb} />}
      />
    </Card>
  );
}

function Consequences({
  unaccountedLb,
  state,
  isBackDated,
}: ActionOutcome & { isBackDated: boolean }) {
  const sentences = [
    unaccountedLb !== 0 && t('cylinders.preview.gap', { gapLb: Math.abs(unaccountedLb) }),
    isBackDated && isOnHand(state.status) && t('cylinders.preview.today', { netLb: state.netLb }),
  ].filter(Boolean);
  return (
    sentences.length > 0 && (
      <Text variant="note" color="muted">
        {sentences.join(' ')}
      </Text>
    )
  );
}
