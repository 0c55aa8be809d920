import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Chip, ChipGroup, TextField } from '@/components/common';

interface SuggestionFieldProps {
  label: string;
  initialText: string;
  suggestions: readonly string[];
  onChangeText: (text: string) => void;
}

/** A text field with chips that fill it. It holds its own text, as a field in a sheet must. */
export function SuggestionField({
  label,
  initialText,
  suggestions,
  onChangeText,
}: SuggestionFieldProps): ReactElement {
  const [text, setText] = useState(initialText);

  function handleChange(newText: string): void {
    setText(newText);
    onChangeText(newText);
  }

  return (
    <View>
      <TextField
        label={label}
        value={text}
        autoComplete="off"
        autoCorrect={false}
        onChangeText={handleChange}
      />
      <ChipGroup>
        {suggestions.map((suggestion) => (
          <Chip
            key={suggestion}
            label={suggestion}
            isSelected={suggestion === text}
            onPress={() => handleChange(suggestion === text ? '' : suggestion)}
          />
        ))}
      </ChipGroup>
    </View>
  );
}
