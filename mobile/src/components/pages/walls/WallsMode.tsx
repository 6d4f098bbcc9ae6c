import {
  buildWallProfileHistory,
  createWallProfile,
  findMatchingProfile,
  listEarlierSurveys,
  listWallProfileHistories,
  type ProfileLocation,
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

  const selectLocation = (nextLocation: ProfileLocation): void => {
    setLocation(nextLocation);
    setIsEntering(!findMatchingProfile(content, nextLocation));
  };

  if (!location)
    return <WallPickerView earlierSurveys={earlierSurveys} onSelect={selectLocation} />;

  // A profile is saved with its first station, so that choosing a wall leaves no empty record.
  const profile =
    findMatchingProfile(content, location) ?? createWallProfile(content.survey, location);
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
