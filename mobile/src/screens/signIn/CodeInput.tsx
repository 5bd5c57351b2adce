import type { ReactElement } from 'react';
import { TextInput, View } from 'react-native';

import { AppText } from '@/components/AppText';

import { CODE_LENGTH, extractCode } from './extractCode';

interface CodeInputProps {
  code: string;
  isInvalid: boolean;
  onChange: (code: string) => void;
}

/** Six boxes under one transparent input, so that paste and autofill deliver the whole code. */
export function CodeInput({ code, isInvalid, onChange }: CodeInputProps): ReactElement {
  function getBoxClassName(index: number): string {
    if (isInvalid) {
      return 'border-error bg-error-fill';
    }
    return index === code.length ? 'border-accent bg-tint' : 'border-field-border bg-background';
  }

  return (
    <View>
      <View aria-hidden className="flex-row gap-2">
        {Array.from({ length: CODE_LENGTH }, (_value, index) => (
          <View
            key={index}
            className={`min-h-14 flex-1 items-center justify-center rounded-control border-2 ${getBoxClassName(index)}`}
          >
            <AppText variant="title" weight="semibold">
              {code[index]}
            </AppText>
          </View>
        ))}
      </View>
      <TextInput
        aria-label="Six-digit code"
        autoFocus
        caretHidden
        inputMode="numeric"
        autoComplete="one-time-code"
        value={code}
        onChangeText={(text) => onChange(extractCode(text, code))}
        // iOS delivers no touches to a view with an opacity of 0.01 or less.
        className="absolute inset-0 text-transparent opacity-[0.02]"
      />
    </View>
  );
}
