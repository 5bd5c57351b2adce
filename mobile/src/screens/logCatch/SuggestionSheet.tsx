import { type ReactElement, type ReactNode, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { BottomSheet } from '@/components/BottomSheet';
import { Button } from '@/components/Button';
import { OptionRow } from '@/components/OptionRow';
import { TextField } from '@/components/TextField';
import { MAX_LABEL_LENGTH } from '@/constants/limits';

interface SuggestionSheetProps {
  isVisible: boolean;
  title: string;
  suggestions: string[];
  renderLeading?: (suggestion: string) => ReactNode;
  value: string;
  onChange: (value: string) => void;
  onClose: () => void;
}

/** A choice among suggestions, or the angler's own text. */
export function SuggestionSheet({
  isVisible,
  title,
  suggestions,
  renderLeading,
  value,
  onChange,
  onClose,
}: SuggestionSheetProps): ReactElement {
  const [customText, setCustomText] = useState('');
  const noun = title.toLowerCase();
  const choices =
    value === '' || suggestions.includes(value) ? suggestions : [value, ...suggestions];

  function selectValue(selectedValue: string): void {
    setCustomText('');
    onClose();
    onChange(selectedValue);
  }

  // Taking a suggestion's spelling keeps one color or technique from counting as two in Insights.
  function submitCustomText(): void {
    const text = customText.trim();
    if (text !== '') {
      selectValue(choices.find((choice) => choice.toLowerCase() === text.toLowerCase()) ?? text);
    }
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      title={title}
      onClose={onClose}
      footer={
        <View className="flex-row gap-2">
          <TextField
            label={`Your own ${noun}`}
            isLabelHidden
            placeholder={`Your own ${noun}`}
            value={customText}
            onChangeText={setCustomText}
            onSubmitEditing={submitCustomText}
            maxLength={MAX_LABEL_LENGTH}
            returnKeyType="done"
            className="flex-1"
          />
          <Button
            label="Use"
            isDisabled={customText.trim() === ''}
            onPress={submitCustomText}
            className="min-w-16"
          />
        </View>
      }
    >
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="px-2 pb-2">
        <View role="radiogroup" aria-label={title}>
          {choices.map((choice) => (
            <OptionRow
              key={choice}
              label={choice}
              leading={renderLeading?.(choice)}
              isSelected={choice === value}
              onPress={() => selectValue(choice)}
            />
          ))}
        </View>
        {value !== '' && (
          <Button
            label={`No ${noun}`}
            variant="text"
            size="medium"
            onPress={() => selectValue('')}
          />
        )}
      </ScrollView>
    </BottomSheet>
  );
}
