import { FormScreen } from '../../components/forms/FormScreen';
import { useSubmit } from '../../components/forms/useSubmit';
import { useZodForm } from '../../components/forms/useZodForm';
import { showToast } from '../../components/toast';
import { t } from '../../i18n';
import { useAppNavigation, type ScreenProps } from '../../routes';
import { useTagCylinderMutation } from '../../store/cylinders';
import { useToday } from '../../store/phone';
import { placeText } from '../cylinders/PlaceFields';
import { CylinderForm, cylinderFormRules } from './CylinderForm';
import { cylinderText, whereShown } from './typedCylinder';

export function NewCylinderScreen({ route }: ScreenProps<'NewCylinder'>) {
  const navigation = useAppNavigation();
  const [tagCylinder] = useTagCylinderMutation();
  const form = useZodForm(whereShown(cylinderFormRules(useToday())), {
    ...cylinderText({ tag: route.params?.tag }),
    supplierId: '',
    place: placeText(),
  });
  const submission = useSubmit(
    form,
    values => tagCylinder(values).unwrap(),
    (_values, { id, tag }) => {
      showToast('done', t('common.saved', { name: tag }));
      navigation.replace('Cylinder', { cylinderId: id });
    },
  );
  return (
    <FormScreen
      title={t('intake.new.title')}
      submission={submission}
      action={{ icon: 'check', title: t('intake.new.save') }}
    >
      <CylinderForm refusal={submission.refusal} />
    </FormScreen>
  );
}
