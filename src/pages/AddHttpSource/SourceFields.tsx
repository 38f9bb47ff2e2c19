import type { ReactNode } from 'react';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { TextField } from '@/components/TextField';
import { Toggle } from '@/components/Toggle';
import { spacing } from '@/theme/tokens';
import type { FormValues } from './useSourceForm';

interface SourceFieldsProps {
  values: FormValues;
  addressError: string | undefined;
  showsCredentials: boolean;
  onChange: (changes: Partial<FormValues>) => void;
  onSubmit: () => void;
  /** The result of a test. It follows the address, where a small phone shows it without scrolling. */
  children: ReactNode;
}

export function SourceFields({
  values,
  addressError,
  showsCredentials,
  onChange,
  onSubmit,
  children,
}: SourceFieldsProps): ReactNode {
  return (
    <>
      <TextField
        label="Folder address"
        placeholder="e.g. http://192.168.1.20/films/"
        inputMode="url"
        value={values.address}
        error={addressError}
        onChangeText={address => onChange({ address })}
      />
      {children}
      {showsCredentials && (
        <>
          <TextField
            label="User name"
            autoComplete="username"
            value={values.username}
            onChangeText={username => onChange({ username })}
          />
          <TextField
            label="Password"
            autoComplete="current-password"
            secureTextEntry
            enterKeyHint="go"
            onSubmitEditing={onSubmit}
            value={values.password}
            onChangeText={password => onChange({ password })}
          />
        </>
      )}
      <TextField
        label="Name"
        placeholder="e.g. Living room NAS"
        autoCapitalize="sentences"
        value={values.name}
        onChangeText={name => onChange({ name })}
      />
      <RowGroup>
        <Row
          title="Include subfolders"
          description="For one folder per film"
          accessory={
            <Toggle
              style={{ marginRight: spacing.sm }}
              label="Include subfolders"
              value={values.includeSubdirectories}
              onValueChange={includeSubdirectories =>
                onChange({ includeSubdirectories })
              }
            />
          }
        />
      </RowGroup>
    </>
  );
}
