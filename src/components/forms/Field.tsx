import {
  createContext,
  useContext,
  useEffect,
  useEffectEvent,
  useRef,
  type ReactNode,
} from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import { RevealContext } from '../ScrollBody';
import { Text } from '../Text';

/** Counts a form's failed saves, so that each one brings the first error into view. */
export const FailedSavesContext = createContext(0);

/** Give the ref to a view that shows an error, and it is scrolled to when a save fails. */
export function useRevealOnFailedSave(hasError: boolean) {
  const view = useRef<View>(null);
  const reveal = useContext(RevealContext);
  const failedSaves = useContext(FailedSavesContext);
  const onFailedSave = useEffectEvent(() => hasError && view.current && reveal(view.current));
  useEffect(() => {
    if (failedSaves > 0) onFailedSave();
  }, [failedSaves]);
  return view;
}

interface FieldFrameProps {
  label?: string;
  hint?: string;
  error?: string;
  optional?: boolean;
  children: ReactNode;
}

/** A control with its label above, and its hint or its error below. */
export function Field({ label, hint, error, optional, children }: FieldFrameProps) {
  const view = useRevealOnFailedSave(!!error);
  // A phone's screen reader does not speak an alert that appears.
  useEffect(() => {
    if (error) AccessibilityInfo.announceForAccessibility(label ? `${label}: ${error}` : error);
  }, [label, error]);
  return (
    <View ref={view} collapsable={false} style={styles.field}>
      {!!label && (
        <Text aria-hidden variant="label" color="primary">
          {label}
          {optional && <Text variant="note" color="muted">{`  ${t('common.optional')}`}</Text>}
        </Text>
      )}
      {children}
      {error ? (
        <Text role="alert" variant="note" color="danger">
          {error}
        </Text>
      ) : (
        !!hint && (
          <Text variant="note" color="muted">
            {hint}
          </Text>
        )
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 5 } });
