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

/** A long form. Every way back asks before typed work is lost. */
export function FormScreen({ title, onDiscard, children, ...bar }: FormScreenProps) {
  const navigation = useAppNavigation();
  const confirmDiscard = useConfirmDiscard();
  const { isDirty, isLeaving, provide } = bar.submission;

  usePreventRemove(isDirty, ({ data: { action } }) => {
    if (isLeaving()) return navigation.dispatch(action);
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
