import {
  buildWallProfileHistory,
  createWallProfile,
  findMatchingProfile,
  listEarlierSurveys,
  listWallProfileHistories,
  type ProfileLocation,
  type Wall,
} from '@levelmark/core';
import { type ReactElement, useState } from 'react';

import { useWorkspace } from '../workspace/useWorkspace';
import { StationEntryView } from './StationEntryView';
import { WallPickerView } from './WallPickerView';
import { WallProfileView } from './WallProfileView';

export function WallsMode(): ReactElement {
  const { content, projectContent } = useWorkspace();
  const earlierSurveys = listEarlierSurveys(projectContent.surveys, content.survey);
  const [location, setLocation] = useState<ProfileLocation | undefined>(
    () => listWallProfileHistories(content, earlierSurveys)[0]?.profile,
  );
  const [selectedWall, setSelectedWall] = useState<Wall>();
  const [isEntering, setIsEntering] = useState(false);

  const selectLocation = (nextLocation: ProfileLocation): void => {
    setSelectedWall(undefined);
    setLocation(nextLocation);
    setIsEntering(!findMatchingProfile(content, nextLocation));
  };

  const selectWall = (wall: Wall | undefined): void => {
    setSelectedWall(wall);
    setLocation(undefined);
  };

  if (!location)
    return (
      <WallPickerView
        earlierSurveys={earlierSurveys}
        selectedWall={selectedWall}
        onSelectWall={selectWall}
        onSelectLocation={selectLocation}
      />
    );

  // A profile is saved with its first station, so that choosing a wall leaves no empty record.
  const profile =
    findMatchingProfile(content, location) ?? createWallProfile(content.survey, location);
  const history = buildWallProfileHistory(profile, content, earlierSurveys);
  if (isEntering) return <StationEntryView history={history} onDone={() => setIsEntering(false)} />;
  return (
    <WallProfileView
      history={history}
      onChangeWall={selectWall}
      onEnterReadings={() => setIsEntering(true)}
    />
  );
}
