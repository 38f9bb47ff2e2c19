import { useEffect } from 'react';
import { selectConnectionType } from '@/store/app/slice';
import { imageRequested } from '@/store/images/actions';
import { selectCachedImage } from '@/store/images/selectors';
import { useAppDispatch, useAppSelector } from './useAppStore';
import { useServices } from './useServices';

/** Returns the local URI of the image at `url` once it is in the cache. */
export function useCachedImage(url: string | undefined): string | undefined {
  const { imageFiles } = useServices();
  const dispatch = useAppDispatch();
  const localPath = useAppSelector(state =>
    url ? selectCachedImage(state, url)?.localPath : undefined,
  );
  // A missing image is requested again when the connection changes.
  const connectionType = useAppSelector(selectConnectionType);

  useEffect(() => {
    if (url) dispatch(imageRequested(url));
  }, [dispatch, url, localPath, connectionType]);

  return localPath && imageFiles.getFileUri(localPath);
}
