import { useState } from 'react';
import { optionalRule, weightRule } from '../../components/forms/fieldRules';
import { FormScreen } from '../../components/forms/FormScreen';
import { useSubmit } from '../../components/forms/useSubmit';
import { changedValues, useZodForm } from '../../components/forms/useZodForm';
import { Loaded } from '../../components/lists/Loaded';
import { Screen } from '../../components/Screen';
import { showToast } from '../../components/toast';
import type { EditableCylinder } from '../../database/editableCylinder';
import { t } from '../../i18n';
import { useAppNavigation, type ScreenProps } from '../../routes';
import { useEditableCylinderQuery } from '../../store/cylinderEditing';
import { useEditCylinderMutation } from '../../store/cylinders';
import { useToday } from '../../store/phone';
import { placeText } from '../cylinders/PlaceFields';
import { CylinderForm, cylinderFormRules } from './CylinderForm';
import { cylinderText, whereShown } from './typedCylinder';

export function EditCylinderScreen({ route }: ScreenProps<'EditCylinder'>) {
  const query = useEditableCylinderQuery(route.params.cylinderId);
  if (query.data) return <EditForm key={query.data.id} cylinder={query.data} />;
  return (
    <Screen title={t('intake.edit.title')}>
      <Loaded query={query}>{() => null}</Loaded>
    </Screen>
  );
}

function EditForm({ cylinder }: { cylinder: EditableCylinder }) {
  const navigation = useAppNavigation();
  const [editCylinder] = useEditCylinderMutation();
  // What syncs in while the form is open must not look like something changed here.
  const [edited] = useState(cylinder);
  const schema = whereShown(
    cylinderFormRules(useToday()).extend({ grossLb: optionalRule(weightRule) }),
  );
  const start = {
    ...cylinderText(edited),
    // An overdrawn book has a gross that no scale could read.
    ...(edited.netLb < 0 && { grossLb: '' }),
    supplierId: edited.supplierId ?? '',
    place: placeText(edited),
  };
  const form = useZodForm(schema, start);
  const submission = useSubmit(
    form,
    async values => {
      const { grossLb, ...changes } = changedValues(schema.safeParse(start).data ?? edited, values);
      await editCylinder({ ...changes, grossLb: grossLb ?? undefined, id: edited.id }).unwrap();
    },
    ({ tag }) => {
      showToast('done', t('common.saved', { name: tag }));
      navigation.goBack();
    },
  );
  return (
    <FormScreen
      title={t('intake.edit.title')}
      submission={submission}
      action={{ icon: 'check', title: t('common.saveChanges') }}
    >
      <CylinderForm edited={edited} refusal={submission.refusal} />
    </FormScreen>
  );
}
