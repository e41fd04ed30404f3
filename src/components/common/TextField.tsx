import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, type TextInputProps, View } from 'react-native';
import { countCharacters } from '../../services/rules/limits';
import { borderWidth, createStyles, radius, size, spacing, useTheme } from '../../theme';
import { AppText } from './AppText';
import { FieldError, FieldLabel } from './Field';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';

interface TextFieldProps extends Omit<TextInputProps, 'style' | 'secureTextEntry'> {
  ref?: Ref<TextInput>;
  label: string;
  labelSuffix?: string;
  /** Keeps `label` for screen readers only. */
  isLabelHidden?: boolean;
  value: string;
  hint?: string;
  error?: string;
  /** Shows a counter. Longer text is kept, so that a paste loses nothing: the form validates it. */
  characterLimit?: number;
  isPassword?: boolean;
  icon?: IconName;
  trailing?: ReactNode;
}

function CharacterCounter({ length, limit }: { length: number; limit: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <AppText
      variant="caption"
      color={length > limit ? 'danger' : 'textSecondary'}
      aria-label={t('common.characterCount', { length, limit })}
    >
      {length} / {limit}
    </AppText>
  );
}

export function TextField({
  label,
  labelSuffix,
  isLabelHidden = false,
  hint,
  error,
  characterLimit,
  isPassword = false,
  icon,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);

  return (
    <View style={styles.field}>
      {!isLabelHidden && <FieldLabel label={label} suffix={labelSuffix} />}
      <View style={[styles.box, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
        {icon && <Icon name={icon} color="textSecondary" style={styles.icon} />}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          // The theme's typography already includes the system's font scale.
          allowFontScaling={false}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          placeholderTextColor={colors.textPlaceholder}
          // iOS keeps the caret above the keyboard only when a multiline input does not scroll itself.
          scrollEnabled={false}
          secureTextEntry={isPassword && !isRevealed}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline]}
          {...inputProps}
        />
        {isPassword && (
          <IconButton
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={t(isRevealed ? 'common.hidePassword' : 'common.showPassword')}
            color="textSecondary"
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
        {trailing}
      </View>
      {Boolean(error ?? hint ?? characterLimit) && (
        <View style={styles.footer}>
          <View style={styles.message}>
            {error ? <FieldError message={error} /> : null}
            {hint && !error ? <AppText variant="secondary">{hint}</AppText> : null}
          </View>
          {characterLimit !== undefined && (
            <CharacterCounter length={countCharacters(inputProps.value)} limit={characterLimit} />
          )}
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, typography, isLargeText }) => ({
  field: { gap: spacing.sm },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: borderWidth.thick - borderWidth.thin,
    borderWidth: borderWidth.thin,
    borderColor: colors.control,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
  focused: { padding: 0, borderWidth: borderWidth.thick, borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
  icon: { marginLeft: spacing.md },
  // No line height: iOS misaligns a single-line input that has one.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.touchTarget,
    padding: spacing.md,
    fontFamily: typography.bodyLarge.fontFamily,
    fontSize: typography.bodyLarge.fontSize,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: size.multilineInput, textAlignVertical: 'top' },
  footer: { flexDirection: isLargeText ? 'column' : 'row', columnGap: spacing.md },
  message: isLargeText ? {} : { flex: 1 },
}));
