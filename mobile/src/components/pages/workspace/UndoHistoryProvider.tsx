import { EMPTY_UNDO_HISTORY, type UndoHistory } from '@levelmark/core';
import {
  createContext,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
  use,
  useState,
} from 'react';

type HistoriesBySurveyId = Partial<Record<string, UndoHistory>>;
type UpdateHistory = (update: (history: UndoHistory) => UndoHistory) => void;

const UndoHistoryContext = createContext<
  [HistoriesBySurveyId, Dispatch<SetStateAction<HistoriesBySurveyId>>] | null
>(null);

/** Holds the histories above the navigator, so that every screen of a survey shares one. */
export function UndoHistoryProvider({ children }: { children: ReactNode }): ReactElement {
  const state = useState<HistoriesBySurveyId>({});
  return <UndoHistoryContext value={state}>{children}</UndoHistoryContext>;
}

export function useUndoHistory(surveyId: string): [UndoHistory, UpdateHistory] {
  const state = use(UndoHistoryContext);
  if (!state) throw new Error('useUndoHistory must be called inside UndoHistoryProvider');
  const [histories, setHistories] = state;
  const updateHistory: UpdateHistory = (update) =>
    setHistories((current) => ({
      ...current,
      [surveyId]: update(current[surveyId] ?? EMPTY_UNDO_HISTORY),
    }));
  return [histories[surveyId] ?? EMPTY_UNDO_HISTORY, updateHistory];
}
