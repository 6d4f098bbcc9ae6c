import {
  addPinTags,
  createTombstone,
  describePinLocation,
  hasEqualContent,
  LIMITS,
  listPinPhotos,
  type PhotoPin,
  type PinPhoto,
  removePinPhoto,
} from '@levelmark/core';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../../constants/theme';
import { useAdapters } from '../../../services/adapters/AdaptersContext';
import { Button } from '../../common/Button';
import { Notice } from '../../common/Notice';
import { Sheet } from '../../common/Sheet';
import { TextField } from '../../common/TextField';
import { showToast } from '../../common/toast';
import { useWorkspace } from '../workspace/useWorkspace';
import { PhotoGrid } from './PhotoGrid';
import { PhotoViewer } from './PhotoViewer';
import { TagEditor } from './TagEditor';
import { usePhotoImport } from './usePhotoImport';

// A save for each key would use up the undo steps.
const CAPTION_SAVE_DELAY_MS = 1500;

interface PhotoPinSheetProps {
  /** The pin as it is currently stored. */
  pin: PhotoPin;
  onClose: () => void;
}

export function PhotoPinSheet({ pin: storedPin, onClose }: PhotoPinSheetProps): ReactElement {
  const { content, projectContent, saveEdit } = useWorkspace();
  const { sharing } = useAdapters();
  const [captionDraft, setCaptionDraft] = useState<string>();
  const [tagText, setTagText] = useState('');
  const [viewedMediaId, setViewedMediaId] = useState<string>();
  const [isClosing, setIsClosing] = useState(false);
  const pin = { ...storedPin, caption: captionDraft ?? storedPin.caption };
  const { activeSource, isCameraDenied, errorMessage, addPhotos } = usePhotoImport(pin);
  const photos = listPinPhotos(content.survey, pin, projectContent.media);
  const projectPins = projectContent.surveys.flatMap(({ photoPins }) => photoPins);

  const savePin = (editedPin: PhotoPin): void => {
    if (hasEqualContent(editedPin, storedPin) || saveEdit([editedPin])) setCaptionDraft(undefined);
  };

  const saveCaption = useEffectEvent(() => savePin(pin));
  useEffect(() => {
    if (captionDraft === undefined) return undefined;
    const timer = setTimeout(() => saveCaption(), CAPTION_SAVE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [captionDraft]);

  // An import saves the whole pin, so the sheet stays until it ends and the pin cannot move meanwhile.
  const finishClosing = useEffectEvent(onClose);
  useEffect(() => {
    if (isClosing && !activeSource) finishClosing();
  }, [isClosing, activeSource]);

  const requestClose = (): void => {
    savePin(addPinTags(pin, tagText, projectPins) ?? pin);
    setIsClosing(true);
  };
  const removePhoto = ({ media }: PinPhoto): void => {
    if (saveEdit([removePinPhoto(pin, media.id)])) showToast('Photo removed. Undo brings it back.');
  };
  const deletePin = (): void => {
    if (!saveEdit([createTombstone(pin)])) return;
    showToast('Pin deleted. Undo brings it back.');
    onClose();
  };

  // The viewer replaces the sheet, since two modal siblings hide each other from screen readers.
  if (viewedMediaId !== undefined) {
    return (
      <PhotoViewer
        photos={photos}
        initialMediaId={viewedMediaId}
        action={{ icon: 'delete-outline', label: 'Remove photo', onPress: removePhoto }}
        onClose={() => setViewedMediaId(undefined)}
      />
    );
  }

  return (
    <Sheet
      title={`Photo pin ${pin.pinNumber}`}
      subtitle={describePinLocation(pin, content)}
      onClose={requestClose}
    >
      {photos.length > 0 && <PhotoGrid photos={photos} onOpenPhoto={setViewedMediaId} />}
      {isCameraDenied && (
        <Notice
          tone="warning"
          icon="camera-off-outline"
          title="Camera access is off"
          message="Allow it in Settings, or choose a photo from your library."
          action={{ label: 'Open Settings', onPress: () => void sharing.openSystemSettings() }}
        />
      )}
      {errorMessage !== undefined && <Notice tone="danger" message={errorMessage} />}
      <View style={styles.buttons}>
        <Button
          icon="camera-outline"
          label="Take photo"
          isLoading={activeSource === 'camera'}
          onPress={() => addPhotos('camera')}
          style={styles.button}
        />
        <Button
          variant="outlined"
          icon="image-multiple-outline"
          label="From library"
          isLoading={activeSource === 'library'}
          onPress={() => addPhotos('library')}
          style={styles.button}
        />
      </View>
      <TextField
        label="Caption"
        placeholder="What the photos show"
        multiline
        maxLength={LIMITS.textLength}
        value={pin.caption}
        onChangeText={setCaptionDraft}
      />
      <TagEditor
        pin={pin}
        projectPins={projectPins}
        text={tagText}
        onTextChange={setTagText}
        onPinChange={savePin}
      />
      <View style={styles.buttons}>
        <Button
          variant="danger"
          icon="delete-outline"
          label="Delete pin"
          isDisabled={activeSource !== undefined}
          onPress={deletePin}
          style={styles.button}
        />
        <Button label="Done" variant="tinted" onPress={requestClose} style={styles.button} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: SPACING.md },
  button: { flex: 1 },
});
