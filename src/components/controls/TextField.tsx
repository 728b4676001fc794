import { type ReactElement, type ReactNode, useContext } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import {
  ColorSchemeContext,
  createThemedStyles,
  useColors,
} from '../../styles/theme';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../styles/tokens';
import { fontFamilies } from '../../styles/typography';
import { AppText } from './AppText';

/** `maxLength` is excluded: it breaks IME composition and truncates silently. */
interface TextFieldProps extends Omit<TextInputProps, 'maxLength' | 'style'> {
  label: string;
  hint?: string;
  /** Replaces `hint` and marks the field as invalid. */
  error?: string | null;
  /** A button beside the input. */
  accessory?: ReactNode;
}

export function TextField({
  label,
  hint,
  error,
  accessory,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const scheme = useContext(ColorSchemeContext);
  const message = error ?? hint;
  useAnnouncement(error);
  return (
    <View style={styles.field}>
      <AppText variant="smallLabel" color="secondaryText">
        {label}
      </AppText>
      <View style={styles.inputRow}>
        <TextInput
          disableFullscreenUI
          keyboardAppearance={scheme}
          {...inputProps}
          aria-label={label}
          placeholderTextColor={colors.secondaryText}
          style={[styles.input, Boolean(error) && styles.invalid]}
        />
        {accessory}
      </View>
      {message ? (
        <AppText variant="caption" color={error ? 'danger' : 'secondaryText'}>
          {message}
        </AppText>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  field: { gap: spacing.xs },
  inputRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.md,
    borderRadius: radii.md,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.fill,
    color: colors.text,
    fontFamily: fontFamilies.semiBold,
    fontSize: 16,
  },
  invalid: { borderColor: colors.danger },
}));
