import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { formatNumber } from '../../lib/format/locale';
import { styles } from '../../styles/components/forms/TextField.styles';
import { colors, fontScaleLimits, sizes } from '../../styles/theme';
import { SheetContext } from '../sheets/SheetContext';
import Text from '../ui/Text';
import IconButton from '../ui/controls/IconButton';
import FieldFrame from './FieldFrame';

/**
 * A labelled text input. Other props, and `ref`, go to TextInput.
 * @param {object} props
 * @param {string} props.label
 * @param {string} props.value
 * @param {(text: string) => void} props.onChange Receives the text.
 * @param {string} [props.hint]
 * @param {string} [props.error] Replaces the hint.
 * @param {import('react').ComponentType} [props.icon]
 * @param {string} [props.prefix] Fixed text before the value.
 * @param {import('react').ReactNode} [props.trailing]
 * @param {boolean} [props.multiline] With `maxLength`, shows a character counter.
 * @param {boolean} [props.isSecure] Masks the text and adds a button that reveals it.
 * @param {boolean} [props.isLabelHidden] Keeps `label` as the accessible name only.
 * @param {boolean} [props.isLarge] Large centered text, for one amount or a code.
 */
export default function TextField({
  label,
  value,
  onChange,
  onBlur,
  hint,
  error,
  icon: Icon,
  prefix,
  trailing,
  multiline = false,
  maxLength,
  isSecure = false,
  isLabelHidden = false,
  isLarge = false,
  disabled = false,
  style,
  inputStyle,
  ...inputProps
}) {
  const { t } = useTranslation();
  const Input = useContext(SheetContext) ? BottomSheetTextInput : TextInput;
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const text = String(value ?? '');
  const counter =
    multiline && maxLength
      ? t('fields.characterCount', {
          length: formatNumber(text.length),
          maxLength: formatNumber(maxLength),
        })
      : undefined;

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <FieldFrame
      label={isLabelHidden ? undefined : label}
      hint={hint}
      error={error}
      counter={counter}
      style={style}
    >
      <View
        style={[
          styles.box,
          (isFocused || isLarge) && styles.focused,
          error && styles.invalid,
          disabled && styles.disabled,
        ]}
      >
        {Icon ? <Icon size={sizes.icon} color={colors.placeholder} /> : null}
        {prefix ? (
          <Text tone="secondary" numberOfLines={1} style={styles.prefix}>
            {prefix}
          </Text>
        ) : null}
        <Input
          aria-label={label}
          aria-invalid={Boolean(error)}
          accessibilityHint={error ?? hint}
          value={text}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          readOnly={disabled}
          multiline={multiline}
          maxLength={maxLength}
          secureTextEntry={isSecure && !isRevealed}
          autoCapitalize={isSecure ? 'none' : undefined}
          autoCorrect={isSecure ? false : undefined}
          placeholderTextColor={colors.placeholder}
          cursorColor={colors.accentText}
          maxFontSizeMultiplier={isLarge ? fontScaleLimits.compact : fontScaleLimits.default}
          style={[styles.input, multiline && styles.multiline, isLarge && styles.large, inputStyle]}
          {...inputProps}
        />
        {isSecure ? (
          <IconButton
            variant="plain"
            icon={isRevealed ? EyeOff : Eye}
            color={colors.placeholder}
            label={t(isRevealed ? 'fields.hidePassword' : 'fields.showPassword')}
            onPress={() => setIsRevealed(!isRevealed)}
            style={styles.revealButton}
          />
        ) : null}
        {trailing}
      </View>
    </FieldFrame>
  );
}
