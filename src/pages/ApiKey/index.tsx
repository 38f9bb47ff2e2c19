import { type ReactNode, useState } from 'react';
import { Keyboard } from 'react-native';
import { Text } from 'react-native-paper';
import { ActionBar } from '@/components/ActionBar';
import { ActionButton } from '@/components/ActionButton';
import { DiscardGuard } from '@/components/DiscardGuard';
import { Notice } from '@/components/Notice';
import { Page } from '@/components/Page';
import { PageContent } from '@/components/PageContent';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { StackHeader } from '@/components/StackHeader';
import { TextField } from '@/components/TextField';
import type { Failure } from '@/domain/failure';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useRequest } from '@/hooks/useRequest';
import { useServices } from '@/hooks/useServices';
import { removeApiKey, saveApiKey } from '@/store/lookup/apiKey';
import {
  selectApiKeyStatus,
  selectHasStoredApiKey,
} from '@/store/lookup/slice';
import { commonStyles } from '@/theme/commonStyles';

const API_KEY_PAGE_URL = 'https://www.themoviedb.org/settings/api';

export function ApiKeyPage(): ReactNode {
  const dispatch = useAppDispatch();
  const { sharing } = useServices();
  const { request, startRequest, resetRequest } = useRequest<void>();
  const [apiKey, setApiKey] = useState('');
  const isConnected = useAppSelector(selectApiKeyStatus) === 'present';
  const hasText = apiKey.trim() !== '';

  async function submitApiKey(): Promise<void> {
    if (!hasText) return;
    Keyboard.dismiss();
    const outcome = await startRequest(signal =>
      dispatch(saveApiKey(apiKey, signal)),
    );
    if (outcome.status === 'succeeded') setApiKey('');
  }

  return (
    <Page>
      <StackHeader title="Movie database key" />
      <PageContent>
        <Text variant="bodyLarge" style={commonStyles.secondaryText}>
          Covers, plots and genres come from TMDB. A key is free for personal
          use, and it stays in this device’s secure storage.
        </Text>
        <ApiKeyStatusNotice />
        <TextField
          label="API key or read access token"
          placeholder={
            isConnected ? 'Paste a new key to replace it' : 'Paste it here'
          }
          secureTextEntry
          autoComplete="off"
          enterKeyHint="done"
          value={apiKey}
          error={
            request.status === 'failed'
              ? describeKeyFailure(request.failure)
              : undefined
          }
          onChangeText={text => {
            setApiKey(text);
            resetRequest();
          }}
          onSubmitEditing={submitApiKey}
        />
        <RowGroup>
          <Row
            icon="web"
            title="Get a key from TMDB"
            description="Sign up, then open Settings › API. It’s easiest on a computer."
            trailingIcon="open-in-new"
            onPress={() => sharing.openUrl(API_KEY_PAGE_URL)}
          />
        </RowGroup>
      </PageContent>
      <ActionBar>
        <ActionButton
          label="Check and save"
          isPrimary
          isBusy={request.status === 'pending'}
          disabled={!hasText}
          onPress={submitApiKey}
          style={commonStyles.fill}
        />
      </ActionBar>
      <DiscardGuard hasChanges={hasText} />
    </Page>
  );
}

function ApiKeyStatusNotice(): ReactNode {
  const dispatch = useAppDispatch();
  const status = useAppSelector(selectApiKeyStatus);
  const hasStoredApiKey = useAppSelector(selectHasStoredApiKey);
  if (status !== 'present' && status !== 'rejected') return null;

  const isRejected = status === 'rejected';
  return (
    <Notice
      icon={isRejected ? 'key-alert' : 'check-circle'}
      tone={isRejected ? 'error' : 'success'}
      title={isRejected ? 'Rejected by TMDB' : 'Connected'}
      message={
        hasStoredApiKey
          ? 'Using your own key'
          : 'Using the key that came with the app'
      }
      action={
        hasStoredApiKey
          ? { label: 'Remove', onPress: () => dispatch(removeApiKey()) }
          : undefined
      }
    />
  );
}

function describeKeyFailure({ kind }: Failure): string {
  return kind === 'unauthorized'
    ? 'TMDB doesn’t accept this key. Check that you copied all of it.'
    : 'The key couldn’t be checked. Check your internet connection and try again.';
}
