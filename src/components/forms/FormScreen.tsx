import { usePreventRemove } from '@react-navigation/native';
import { useAppNavigation } from '../../routes';
import { Screen } from '../Screen';
import { ScrollBody } from '../ScrollBody';
import { useConfirmDiscard } from '../sheets/ConfirmSheet';
import { SaveBar, type FormFrameProps } from './SaveBar';

interface FormScreenProps extends FormFrameProps {
  /** Told when the person agrees to lose what they typed. */
  onDiscard?: () => void;
}

/** A full-screen form. Navigating away from unsaved input requires a confirmation. */
export function FormScreen({ title, onDiscard, children, ...bar }: FormScreenProps) {
  const navigation = useAppNavigation();
  const confirmDiscard = useConfirmDiscard();
  const { isDirty, isSaving, hasSaved, provide } = bar.submission;

  usePreventRemove(isDirty || isSaving, ({ data: { action } }) => {
    if (hasSaved()) return navigation.dispatch(action);
    // A pending save needs this screen: to show its error, or to be the route that it replaces.
    if (isSaving) return;
    void confirmDiscard().then(discard => {
      if (!discard) return;
      onDiscard?.();
      navigation.dispatch(action);
    });
  });

  return (
    <Screen title={title} footer={<SaveBar {...bar} />}>
      <ScrollBody>{provide(children)}</ScrollBody>
    </Screen>
  );
}
