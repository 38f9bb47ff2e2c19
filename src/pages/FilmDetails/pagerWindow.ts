/**
 * A native pager needs a child for every page, so it gets only a window of the
 * list: `beforeCount` slots, the current film, and `afterCount` slots. The
 * pager is mounted anew, under the next `generation`, when the window changes.
 */
export interface PagerWindow {
  generation: number;
  beforeCount: number;
  afterCount: number;
}

const MAX_SLOTS_PER_SIDE = 20;

/** Returns `window` itself while it suits the film at `filmIndex` of `filmCount`, else a window centred on that film. */
export function fitWindow(
  window: PagerWindow | undefined,
  filmIndex: number,
  filmCount: number,
): PagerWindow {
  const followingCount = filmCount - filmIndex - 1;
  if (
    window &&
    isSideValid(window.beforeCount, filmIndex) &&
    isSideValid(window.afterCount, followingCount)
  ) {
    return window;
  }
  return {
    generation: (window?.generation ?? 0) + 1,
    beforeCount: Math.min(filmIndex, MAX_SLOTS_PER_SIDE),
    afterCount: Math.min(followingCount, MAX_SLOTS_PER_SIDE),
  };
}

/** Every slot needs a film, and a neighbouring film needs a slot. */
function isSideValid(slotCount: number, filmCount: number): boolean {
  return slotCount <= filmCount && (slotCount > 0 || filmCount === 0);
}

export function moveWindow(window: PagerWindow, offset: number): PagerWindow {
  return {
    generation: window.generation,
    beforeCount: window.beforeCount + offset,
    afterCount: window.afterCount - offset,
  };
}
