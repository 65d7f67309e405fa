import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import {
  CONTROL_HEIGHT,
  INPUT_TYPE,
  MAX_FONT_SCALE,
  RADIUS,
  themedStyles,
  useColors,
} from '../../theme';
import { Text } from '../Text';
import { hideToast } from '../toast';

export interface InputBoxProps extends Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInput>;
  /** Inside the box, on either side of the text: a unit, an icon or a button. */
  before?: ReactNode;
  after?: ReactNode;
  /** Large figures, for weights. */
  figure?: boolean;
  invalid?: boolean;
}

const adornment = (content: ReactNode) =>
  typeof content === 'string' ? (
    <Text aria-hidden color="muted">
      {content}
    </Text>
  ) : (
    content
  );

/** The filled box that text is typed into. */
export function InputBox({
  before,
  after,
  figure,
  invalid,
  onFocus,
  onBlur,
  onChangeText,
  ...input
}: InputBoxProps) {
  const styles = useStyles();
  const box = useBoxStyles();
  const colors = useColors();
  const [focused, setFocused] = useState(false);
  const [isEdited, setEdited] = useState(false);
  // Android defers `selectTextOnFocus` to the next layout, where it would select newly typed text.
  const shouldSelectText = input.selectTextOnFocus && !!input.value && !isEdited;
  // iOS number pads have no return key. React Native adds one when `enterKeyHint` is set.
  const isNumberPad = input.inputMode === 'decimal' || input.inputMode === 'numeric';
  return (
    <View
      style={[box.box, figure && styles.figureBox, focused && box.focused, invalid && box.invalid]}
    >
      {adornment(before)}
      <TextInput
        placeholderTextColor={colors.muted}
        cursorColor={colors.primary}
        autoComplete="off"
        enterKeyHint={isNumberPad ? 'done' : undefined}
        maxFontSizeMultiplier={MAX_FONT_SCALE.default}
        {...input}
        selectTextOnFocus={shouldSelectText}
        onChangeText={text => {
          hideToast();
          setEdited(true);
          onChangeText?.(text);
        }}
        onFocus={event => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setFocused(false);
          setEdited(false);
          onBlur?.(event);
        }}
        style={[styles.input, figure && styles.figure, input.multiline && styles.multiline]}
      />
      {adornment(after)}
    </View>
  );
}

const BORDER = 2;

/** The box's look, for controls that are picked rather than typed. */
export const useBoxStyles = themedStyles(colors => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: 12,
    borderRadius: RADIUS.control,
    borderWidth: BORDER,
    borderColor: colors.field,
    backgroundColor: colors.field,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
}));

const useStyles = themedStyles(colors => ({
  input: {
    ...INPUT_TYPE.text,
    flex: 1,
    minWidth: 0,
    minHeight: CONTROL_HEIGHT - 2 * BORDER,
    padding: 0,
    color: colors.text,
    // The box draws the focus ring.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  figure: INPUT_TYPE.figure,
  // Fits "100.00" in a half-width field on a 320-point screen.
  figureBox: { gap: 4, paddingRight: 8 },
  multiline: { minHeight: 88, paddingVertical: 12, textAlignVertical: 'top' },
}));
