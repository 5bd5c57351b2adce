import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { FONT_FAMILIES, MAX_FONT_SCALE } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { FieldError } from './FieldError';
import { Icon, type IconName } from './Icon';

interface TextFieldProps extends TextInputProps {
  label: string;
  /** Leaves `label` to screen readers, for a field that its surroundings already name. */
  isLabelHidden?: boolean;
  icon?: IconName;
  /** Shown after the value, which is then set large. */
  unit?: string;
  trailing?: ReactNode;
  errorMessage?: string;
  /** Marks the field when its error is shown elsewhere, such as under a row of fields. */
  isInvalid?: boolean;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden = false,
  icon,
  unit,
  trailing,
  errorMessage,
  isInvalid = errorMessage !== undefined,
  className = '',
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderClassName = isFocused ? 'border-accent' : 'border-field-border';
  return (
    <View className={`gap-1.5 ${className}`}>
      {!isLabelHidden && (
        <AppText variant="overline" color="muted">
          {label}
        </AppText>
      )}
      <View
        className={`flex-row items-center gap-2 rounded-control border bg-background px-3 ${isInvalid ? 'border-error' : validBorderClassName}`}
      >
        {icon && <Icon name={icon} size={22} color="on-tint" />}
        <TextInput
          aria-label={label}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.icon}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={{ fontFamily: unit ? FONT_FAMILIES.bold : FONT_FAMILIES.regular }}
          className={`min-w-0 flex-1 px-0 text-foreground ${unit ? 'text-[22px]' : 'text-[16px]'} ${inputProps.multiline ? 'min-h-24 py-3' : 'min-h-[54px] py-0'}`}
          {...inputProps}
        />
        {unit !== undefined && (
          <AppText weight="medium" color="muted">
            {unit}
          </AppText>
        )}
        {trailing}
      </View>
      {errorMessage !== undefined && <FieldError message={errorMessage} />}
    </View>
  );
}
