import {
  buildWallProfileHistory,
  createWallProfile,
  isSameProfileLocation,
  listEarlierSurveys,
  listWallProfileHistories,
  type ProfileLocation,
  type WallProfile,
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
  const [isEntering, setIsEntering] = useState(false);

  const findProfile = (target: ProfileLocation): WallProfile | undefined =>
    content.wallProfiles.find((profile) => isSameProfileLocation(profile, target));

  const selectLocation = (nextLocation: ProfileLocation): void => {
    setLocation(nextLocation);
    setIsEntering(!findProfile(nextLocation));
  };

  if (!location)
    return <WallPickerView earlierSurveys={earlierSurveys} onSelect={selectLocation} />;

  // A profile is saved with its first station, so that choosing a wall leaves no empty record.
  const profile = findProfile(location) ?? createWallProfile(content.survey, location);
  const history = buildWallProfileHistory(profile, content, earlierSurveys);
  if (isEntering) return <StationEntryView history={history} onDone={() => setIsEntering(false)} />;
  return (
    <WallProfileView
      history={history}
      onChangeWall={() => setLocation(undefined)}
      onEnterReadings={() => setIsEntering(true)}
    />
  );
}
