import {
  createMailtoUrl,
  formatFilmList,
  MAX_MAILTO_LENGTH,
} from '@/domain/filmListEmail';
import { isUnidentified } from '@/domain/resolveMetadata';
import { selectFilmRecord } from '../catalog/selectors';
import { snackbarShown } from '../snackbar/slice';
import { selectActiveSource } from '../sources/slice';
import type { AsyncAppThunk } from '../types';
import { selectEntriesByTitle } from './selectors';

export function emailFilmList(): AsyncAppThunk {
  return async (dispatch, getState, { sharing }) => {
    const subject = `Films on ${selectActiveSource(getState())?.name}`;
    const body = formatFilmList(
      selectEntriesByTitle(getState()).map(({ filmId, metadata }) => {
        // The Library shows such a film's file name, which would repeat the year.
        const record =
          isUnidentified(metadata) && selectFilmRecord(getState(), filmId);
        return record ? { ...metadata, title: record.parsedTitle } : metadata;
      }),
    );
    // Encoding only lengthens the body, so a long one is not encoded at all.
    const mailtoUrl =
      body.length > MAX_MAILTO_LENGTH
        ? undefined
        : createMailtoUrl(subject, body);

    try {
      if (!mailtoUrl || mailtoUrl.length > MAX_MAILTO_LENGTH) {
        await sharing.shareTextFile('Films.txt', body);
      } else if (!(await sharing.openUrl(mailtoUrl))) {
        await sharing.shareText(subject, body);
      }
    } catch {
      dispatch(snackbarShown('The list couldn’t be shared.'));
    }
  };
}
