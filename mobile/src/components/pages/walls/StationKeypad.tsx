import {
  clearStation,
  convertReadingToEntry,
  findStation,
  formatStationDistance,
  getPlumbInstrument,
  hasForeignReference,
  recordStation,
  type WallProfile,
} from '@levelmark/core';
import { minBy } from 'es-toolkit';
import { type ReactElement, useState } from 'react';

import { useUnits } from '../../../services/hooks';
import { DropdownButton } from '../../common/DropdownButton';
import { showErrorToast } from '../../common/toast';
import { EntryKeypad, SAVE_REFUSED_MESSAGE, type SubmitEntry } from '../entry/EntryKeypad';
import { InstrumentSheet } from '../entry/InstrumentSheet';
import { ReferenceChangedPanel } from '../entry/ReferenceChangedPanel';
import { useEntrySettings } from '../entry/useEntrySettings';
import { useWorkspace } from '../workspace/useWorkspace';

const METHOD_LABELS = { zeroed: 'Zeroed', rod: 'Laser and rod' };

interface StationKeypadProps {
  profile: WallProfile;
  distM: number;
  onAdvance: () => void;
}

export function StationKeypad({ profile, distM, onAdvance }: StationKeypadProps): ReactElement {
  const { content, saveEdit } = useWorkspace();
  const units = useUnits();
  const settings = useEntrySettings(content.survey);
  const [isInstrumentOpen, setIsInstrumentOpen] = useState(false);

  const isPlumb = profile.profileType === 'plumb';
  if (!isPlumb && settings.isReferenceChanged) return <ReferenceChangedPanel settings={settings} />;

  const instrument = isPlumb ? getPlumbInstrument(profile) : settings.instrument;
  const station = findStation(profile, distM);
  const nearestStation = minBy(profile.stations, (other) => Math.abs(other.distM - distM));
  // The first gap of a plumb profile depends only on where the laser stands.
  const expectedEntryMm =
    isPlumb && !nearestStation
      ? undefined
      : convertReadingToEntry(nearestStation?.valueMm ?? 0, instrument);

  const recordEntry: SubmitEntry = (entryMm) => {
    if (hasForeignReference(profile, content.survey))
      return 'This profile used another reference. Delete it to measure again';
    const result = recordStation(profile, { distM, entryMm }, settings.instrument, units);
    if ('error' in result) return result.error;
    if (!saveEdit([result.profile])) return SAVE_REFUSED_MESSAGE;
    if (!isPlumb) settings.bindToReference();
    onAdvance();
    return undefined;
  };

  const clearEntry = (): void => {
    const result = clearStation(profile, distM);
    if ('error' in result) showErrorToast(result.error);
    else saveEdit([result.profile]);
  };

  const position = formatStationDistance(distM, units);
  const plumbCaption = `Gap from wall to laser, ${distM === 0 ? 'at the base' : `${position} up`}`;
  return (
    <>
      <EntryKeypad
        targetId={String(distM)}
        caption={isPlumb ? plumbCaption : `Station ${position}`}
        isSigned={instrument.method !== 'rod'}
        recordedEntryMm={station && convertReadingToEntry(station.valueMm, instrument)}
        expectedEntryMm={expectedEntryMm}
        accessory={
          !isPlumb && (
            <DropdownButton
              label={METHOD_LABELS[instrument.method]}
              onPress={() => setIsInstrumentOpen(true)}
            />
          )
        }
        secondaryKey={
          station
            ? { label: 'Clear', onPress: clearEntry }
            : { label: 'Skip', isDisabled: isPlumb && distM === 0, onPress: onAdvance }
        }
        onSubmit={recordEntry}
        onKeep={onAdvance}
      />
      {isInstrumentOpen && (
        <InstrumentSheet
          instrument={instrument}
          onChange={(nextInstrument) => settings.updateSettings({ instrument: nextInstrument })}
          onClose={() => setIsInstrumentOpen(false)}
        />
      )}
    </>
  );
}
