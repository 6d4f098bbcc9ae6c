import {
  addPinTags,
  LIMITS,
  type PhotoPin,
  removePinTag,
  suggestTags,
  TAG_LIMIT_MESSAGE,
} from '@levelmark/core';
import { type ReactElement, useState } from 'react';

import { COLORS } from '../../../constants/theme';
import { ChipRow } from '../../common/ChipRow';
import { ChoiceChip } from '../../common/ChoiceChip';
import { IconButton } from '../../common/IconButton';
import { TextField } from '../../common/TextField';

interface TagEditorProps {
  pin: PhotoPin;
  /** The source of suggestions and spellings. */
  projectPins: readonly PhotoPin[];
  text: string;
  onTextChange: (text: string) => void;
  onPinChange: (pin: PhotoPin) => void;
}

export function TagEditor({
  pin,
  projectPins,
  text,
  onTextChange,
  onPinChange,
}: TagEditorProps): ReactElement {
  const [error, setError] = useState<string>();

  const addTags = (tagsText: string): void => {
    if (tagsText.trim() === '') return;
    const taggedPin = addPinTags(pin, tagsText, projectPins);
    setError(taggedPin ? undefined : TAG_LIMIT_MESSAGE);
    if (!taggedPin) return;
    onPinChange(taggedPin);
    onTextChange('');
  };
  const removeTag = (tag: string): void => {
    setError(undefined);
    onPinChange(removePinTag(pin, tag));
  };

  return (
    <>
      <TextField
        label="Tags"
        placeholder="Type or tap a tag"
        value={text}
        error={error}
        maxLength={LIMITS.nameLength}
        returnKeyType="done"
        onChangeText={onTextChange}
        onSubmitEditing={(event) => addTags(event.nativeEvent.text)}
        trailing={
          text.trim() !== '' && (
            <IconButton
              icon="plus"
              label="Add tag"
              color={COLORS.brand}
              onPress={() => addTags(text)}
            />
          )
        }
      />
      <ChipRow>
        {pin.tags.map((tag) => (
          <ChoiceChip key={tag} label={tag} isSelected onPress={() => removeTag(tag)} />
        ))}
        {suggestTags(pin, text, projectPins).map((tag) => (
          <ChoiceChip
            key={tag}
            label={`+ ${tag}`}
            isSelected={false}
            onPress={() => addTags(tag)}
          />
        ))}
      </ChipRow>
    </>
  );
}
