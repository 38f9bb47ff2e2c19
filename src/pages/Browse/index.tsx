import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { type ReactNode, useCallback, useEffect } from 'react';
import { ActionBar } from '@/components/ActionBar';
import { ActionButton } from '@/components/ActionButton';
import { Page } from '@/components/Page';
import { PageContent } from '@/components/PageContent';
import { StackHeader } from '@/components/StackHeader';
import { describePath } from '@/domain/describeSource';
import type { ScannedFile } from '@/domain/film';
import { hasLibrary } from '@/domain/source';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useOpenTab } from '@/hooks/useOpenTab';
import { useRequest } from '@/hooks/useRequest';
import type { PageProps } from '@/router/routes';
import { type DlnaListing, ROOT_CONTAINER_ID } from '@/services/dlna/types';
import { selectIsOffline } from '@/store/app/slice';
import { browseContainer, openBrowsedFiles } from '@/store/browse/thunks';
import { selectSource } from '@/store/sources/slice';
import { pinContainer } from '@/store/sources/thunks';
import { commonStyles } from '@/theme/commonStyles';
import { Breadcrumb } from './Breadcrumb';
import { BrowseStatus } from './BrowseStatus';
import { ContainerList } from './ContainerList';

/** Shows one container. Each level is its own page in the stack, so Back goes up one level. */
export function BrowsePage({
  route,
  navigation,
}: PageProps<'Browse'>): ReactNode {
  const { sourceId, path = [] } = route.params;
  const containerId = path.at(-1)?.id ?? ROOT_CONTAINER_ID;
  const titles = path.map(container => container.title);
  const dispatch = useAppDispatch();
  const openTab = useOpenTab();
  const source = useAppSelector(state => selectSource(state, sourceId));
  const isOffline = useAppSelector(selectIsOffline);
  const { request, startRequest } = useRequest<DlnaListing>();

  const loadListing = useCallback(() => {
    void startRequest(signal =>
      dispatch(browseContainer(sourceId, containerId, signal)),
    );
  }, [dispatch, startRequest, sourceId, containerId]);

  useEffect(() => {
    if (!isOffline) loadListing();
  }, [isOffline, loadListing]);

  function openFile(files: ScannedFile[], fileIndex: number): void {
    const filmId = dispatch(openBrowsedFiles(sourceId, files))[fileIndex];
    if (filmId)
      navigation.navigate('FilmDetails', { filmId, listName: 'browse' });
  }

  function pinCurrentContainer(): void {
    void impactAsync(ImpactFeedbackStyle.Light);
    dispatch(pinContainer(sourceId, containerId, titles));
    openTab('Library');
  }

  const listing =
    request.status === 'succeeded' && !isOffline ? request.result : undefined;
  const isPinned = source !== undefined && hasLibrary(source);
  const hasRows =
    listing !== undefined &&
    listing.containers.length + listing.files.length > 0;
  return (
    <Page>
      <StackHeader
        title={source?.name ?? ''}
        subtitle={isPinned ? `Pinned: ${describePath(source)}` : undefined}
      />
      <Breadcrumb
        titles={titles}
        onGoUp={levelCount => navigation.pop(levelCount)}
      />
      {hasRows ? (
        <ContainerList
          listing={listing}
          onOpenContainer={container =>
            navigation.push('Browse', { sourceId, path: [...path, container] })
          }
          onOpenFile={fileIndex => openFile(listing.files, fileIndex)}
        />
      ) : (
        <PageContent>
          <BrowseStatus
            request={request}
            isOffline={isOffline}
            isPinned={isPinned}
            onRetry={loadListing}
          />
        </PageContent>
      )}
      <ActionBar>
        <ActionButton
          label="Pin this folder"
          icon="pin"
          isPrimary={hasRows}
          disabled={!listing}
          onPress={pinCurrentContainer}
          style={commonStyles.fill}
        />
      </ActionBar>
    </Page>
  );
}
