import { useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Button } from '../../components/buttons/Button';
import { Field } from '../../components/forms/Field';
import { requiredTextRule } from '../../components/forms/fieldRules';
import { InputBox } from '../../components/forms/InputBox';
import { Footer } from '../../components/SafeFrame';
import { ScrollBody } from '../../components/ScrollBody';
import { t } from '../../i18n';
import { COLUMN, RADIUS, themedStyles } from '../../theme';

const MAX_WINDOW_HEIGHT_RATIO = 0.45;

const tagRule = requiredTextRule('tag');

interface TagPanelProps {
  onTag: (tag: string) => Promise<void>;
  footer?: ReactNode;
  /** Shown beneath the box, given what has been typed so far. */
  children?: (typed: string) => ReactNode;
}

/** The panel under the camera, where a tag can always be typed. */
export function TagPanel({ onTag, footer, children }: TagPanelProps) {
  const styles = useStyles();
  // Relative to the window: the parent shrinks with the keyboard, which would clip the input.
  const maxHeight = useWindowDimensions().height * MAX_WINDOW_HEIGHT_RATIO;
  const [typed, setTyped] = useState('');
  const [error, setError] = useState<string>();

  function type(text: string) {
    setTyped(text);
    setError(undefined);
  }

  async function find() {
    const tag = tagRule.safeParse(typed);
    if (!tag.success) return setError(tag.error.issues[0]?.message);
    type('');
    await onTag(tag.data);
  }

  return (
    <View style={[styles.panel, { maxHeight }]}>
      <ScrollBody>
        <Field label={t('scan.manual.prompt')} error={error}>
          <View style={styles.line}>
            <View style={styles.box}>
              <InputBox
                aria-label={t('scan.manual.label')}
                placeholder={t('scan.manual.placeholder')}
                value={typed}
                invalid={!!error}
                onChangeText={type}
                onSubmitEditing={() => void find()}
                autoCapitalize="characters"
                autoCorrect={false}
                enterKeyHint="search"
              />
            </View>
            <View style={styles.find}>
              <Button title={t('scan.manual.find')} onPress={find} />
            </View>
          </View>
        </Field>
        {children?.(typed)}
      </ScrollBody>
      <Footer>{footer}</Footer>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  panel: {
    ...COLUMN,
    flexShrink: 1,
    paddingTop: 16,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.background,
  },
  line: { flexDirection: 'row', gap: 10 },
  box: { flex: 1 },
  find: { minWidth: 84 },
}));
