import { createContext } from 'react';

/** The distance from the top of the screen to its side panel, if it has one. */
export const SidePanelTopContext = createContext<number | undefined>(undefined);

/** The placement of the enclosing `Sheet`, if there is one. */
export const SheetPlacementContext = createContext<'bottom' | 'side' | undefined>(undefined);
