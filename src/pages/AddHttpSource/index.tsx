import { type ReactNode, useEffect, useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { ActionBar } from '@/components/ActionBar';
import { ActionButton } from '@/components/ActionButton';
import { DiscardGuard } from '@/components/DiscardGuard';
import { Page } from '@/components/Page';
import { PageContent } from '@/components/PageContent';
import { StackHeader } from '@/components/StackHeader';
import type { ScannedFile } from '@/domain/film';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useOpenTab } from '@/hooks/useOpenTab';
import { type RequestState, useRequest } from '@/hooks/useRequest';
import { useServices } from '@/hooks/useServices';
import type { PageProps } from '@/router/routes';
import { selectScanStatus } from '@/store/scan/slice';
import { selectSource } from '@/store/sources/slice';
import { saveHttpSource } from '@/store/sources/thunks';
import { SourceFields } from './SourceFields';
import { FailureNotice } from './FailureNotice';
import { TestNotice } from './TestNotice';
import { type FormValues, useSourceForm } from './useSourceForm';

export function AddHttpSourcePage({
  route,
}: PageProps<'AddHttpSource'>): ReactNode {
  const dispatch = useAppDispatch();
  const openTab = useOpenTab();
  const { httpDirectoryClient } = useServices();
  const source = useAppSelector(state =>
    selectSource(state, route.params?.sourceId),
  );
  const isScanUnauthorized = useAppSelector(
    state =>
      source !== undefined &&
      selectScanStatus(state, source.id).failure?.kind === 'unauthorized',
  );
  const form = useSourceForm(source?.mode === 'http' ? source : undefined);
  const test = useRequest<ScannedFile[]>();
  const save = useRequest<string>();
  const [needsCredentials, setNeedsCredentials] = useState(isScanUnauthorized);
  const hasCredentials = !!(form.values.username || form.values.password);

  const isSaved = save.request.status === 'succeeded';
  useEffect(() => {
    if (isSaved) openTab('Library');
  }, [isSaved, openTab]);

  function resetRequests(): void {
    test.resetRequest();
    save.resetRequest();
  }

  function handleChange(changes: Partial<FormValues>): void {
    form.updateValues(changes);
    // The credential fields stay while the viewer empties them.
    if (hasCredentials) setNeedsCredentials(true);
    // The name has no bearing on a test's result.
    if (changes.name === undefined) resetRequests();
  }

  function handleOutcome(outcome: RequestState<unknown>): void {
    if (
      outcome.status === 'failed' &&
      outcome.failure.kind === 'unauthorized'
    ) {
      setNeedsCredentials(true);
    }
  }

  async function testSource(): Promise<void> {
    const input = form.validateForm();
    if (!input) return;
    Keyboard.dismiss();
    resetRequests();
    handleOutcome(
      await test.startRequest(signal =>
        httpDirectoryClient.scanDirectory({ ...input, signal }),
      ),
    );
  }

  async function saveSource({ skipCheck = false } = {}): Promise<void> {
    const input = form.validateForm();
    if (!input) return;
    Keyboard.dismiss();
    resetRequests();
    const outcome = await save.startRequest(async signal => {
      // A saved source opens with its own credentials.
      const opensSavedSource = form.isDuplicate && !input.credentials;
      if (!skipCheck && !opensSavedSource) {
        await httpDirectoryClient.checkDirectory({ ...input, signal });
      }
      return dispatch(saveHttpSource(input, source?.id));
    });
    handleOutcome(outcome);
  }

  const isIdle =
    test.request.status === 'idle' && save.request.status === 'idle';
  return (
    <Page>
      <StackHeader title={source ? 'Edit HTTP folder' : 'Add HTTP folder'} />
      <PageContent>
        <SourceFields
          values={form.values}
          addressError={form.addressError}
          showsCredentials={needsCredentials || hasCredentials}
          onChange={handleChange}
          onSubmit={() => saveSource()}
        >
          {isScanUnauthorized && !form.isEdited && isIdle && (
            <FailureNotice
              failure={{ kind: 'unauthorized' }}
              hasCredentials={hasCredentials}
            />
          )}
          <TestNotice request={test.request} hasCredentials={hasCredentials} />
          {save.request.status === 'failed' && (
            <FailureNotice
              failure={save.request.failure}
              hasCredentials={hasCredentials}
              onSaveAnyway={() => saveSource({ skipCheck: true })}
            />
          )}
        </SourceFields>
      </PageContent>
      <ActionBar>
        <ActionButton label="Test" onPress={testSource} style={styles.test} />
        <ActionButton
          label="Save"
          isPrimary
          isBusy={save.request.status === 'pending'}
          onPress={saveSource}
          style={styles.save}
        />
      </ActionBar>
      <DiscardGuard hasChanges={form.isEdited && !isSaved} />
    </Page>
  );
}

const styles = StyleSheet.create({
  test: { flex: 2 },
  save: { flex: 3 },
});
