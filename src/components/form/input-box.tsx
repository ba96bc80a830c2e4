import { type ReactNode, type Ref, useState } from 'react';
import {
  type StyleProp,
  StyleSheet,
  TextInput,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';
import { Row } from '../layout';
import { useControlFill } from '../surface-context';
import { FONT_FAMILIES, MIN_TARGET_SIZE, RADII, SPACING, useColors, useThemeName } from '../theme';

export type InputBoxProps = TextInputProps & {
  ref?: Ref<TextInput>;
  tone?: 'danger' | 'warning';
  leading?: ReactNode;
  trailing?: ReactNode;
  boxStyle?: StyleProp<ViewStyle>;
};

/** The look of every text input. */
export function InputBox({
  tone,
  leading,
  trailing,
  boxStyle,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: InputBoxProps): ReactNode {
  const colors = useColors();
  const backgroundColor = useControlFill();
  const [isFocused, setIsFocused] = useState(false);
  const neutralBorderColor = isFocused ? colors.accent : backgroundColor;

  return (
    <Row
      gap="sm"
      style={[
        styles.box,
        { backgroundColor, borderColor: tone ? colors[tone] : neutralBorderColor },
        boxStyle,
      ]}
    >
      {leading}
      <TextInput
        keyboardAppearance={useThemeName()}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.accent}
        maxFontSizeMultiplier={1.6}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          { color: colors.text },
          style,
        ]}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...inputProps}
      />
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  box: { borderWidth: 2, borderRadius: RADII.field, paddingHorizontal: 10 },
  // The box shows the focus, so the input draws no outline.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TARGET_SIZE,
    padding: 0,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: 17,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 96, paddingVertical: SPACING.md, textAlignVertical: 'top' },
});
