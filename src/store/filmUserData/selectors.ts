import { shallowEqual } from 'react-redux';
import { createAppSelector } from '../createAppSelector';
import { selectUserDataByFilmId } from './slice';

/** By film id. The result keeps its identity when only other user data changes. */
export const selectManualMatchIds = createAppSelector(
  [selectUserDataByFilmId],
  userDataByFilmId => {
    const manualMatchIds: Record<string, string> = {};
    for (const filmId of Object.keys(userDataByFilmId)) {
      const manualMatchId = userDataByFilmId[filmId]?.manualMatchId;
      if (manualMatchId) manualMatchIds[filmId] = manualMatchId;
    }
    return manualMatchIds;
  },
  { memoizeOptions: { resultEqualityCheck: shallowEqual } },
);
