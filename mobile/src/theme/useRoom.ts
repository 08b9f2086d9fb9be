import { createContext, use } from 'react';

/** Widths are in points of text at its usual size, so larger text makes a screen narrower. */
const ROOMY_WIDTH = 350;
const CRAMPED_WIDTH = 260;

interface Room {
  /** There is room for ornaments, such as a row's badge. */
  roomy: boolean;
  /** What usually lies side by side has to be stacked. */
  cramped: boolean;
}

export const roomFor = (width: number): Room => ({
  roomy: width >= ROOMY_WIDTH,
  cramped: width < CRAMPED_WIDTH,
});

export const RoomContext = createContext(roomFor(ROOMY_WIDTH));

export const useRoom = (): Room => use(RoomContext);
