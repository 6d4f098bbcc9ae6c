import { addPinTags, LIMITS, type PhotoPin, suggestTags, TAG_LIMIT_MESSAGE } from '@levelmark/core';
import { TagsInput } from '@mantine/core';
import { type ReactElement, useState } from 'react';
import { CommitInput } from '../../../components/common/CommitInput';
import { showErrorToast } from '../../../components/common/toasts';
import { useSurveyContext } from '../projectContext';
import { PinPhotos } from './PinPhotos';

export function PhotoPinFields({ pin }: { pin: PhotoPin }): ReactElement {
  const { projectContent, editor } = useSurveyContext();
  const [tagText, setTagText] = useState('');
  const projectPins = projectContent.surveys.flatMap(({ photoPins }) => photoPins);

  function saveTags(tags: string[]): void {
    const taggedPin = addPinTags({ ...pin, tags: [] }, tags.join(','), projectPins);
    if (taggedPin) editor.saveEdit([taggedPin]);
    else showErrorToast(TAG_LIMIT_MESSAGE);
  }

  return (
    <>
      <CommitInput
        isMultiline
        label="Caption"
        value={pin.caption}
        onCommit={(caption) => void editor.saveEdit([{ ...pin, caption }])}
      />
      <TagsInput
        label="Tags"
        placeholder="Add a tag"
        maxLength={LIMITS.nameLength}
        data={suggestTags(pin, tagText, projectPins)}
        searchValue={tagText}
        onSearchChange={setTagText}
        value={pin.tags}
        onChange={saveTags}
      />
      <PinPhotos pin={pin} />
    </>
  );
}
