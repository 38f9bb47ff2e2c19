import { useEffect, useState } from 'react';
import { describeFailure } from '@/domain/describeFailure';
import { parseHttpUrl } from '@/domain/httpUrl';
import { parseSourceAddress } from '@/domain/parseSourceAddress';
import type { HttpSource } from '@/domain/source';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { reportError } from '@/store/snackbar/thunks';
import { readCredentials } from '@/store/sources/credentials';
import { selectHttpSourceByUrl } from '@/store/sources/slice';
import type { HttpSourceInput } from '@/store/sources/thunks';

export interface FormValues {
  address: string;
  name: string;
  includeSubdirectories: boolean;
  username: string;
  password: string;
}

export interface SourceForm {
  values: FormValues;
  isEdited: boolean;
  /** Whether a new source would repeat the address of a saved one. */
  isDuplicate: boolean;
  addressError?: string;
  updateValues: (changes: Partial<FormValues>) => void;
  /** Returns the form as a source, or sets `addressError` and returns undefined. */
  validateForm: () => HttpSourceInput | undefined;
}

export function useSourceForm(
  editedSource: HttpSource | undefined,
): SourceForm {
  const dispatch = useAppDispatch();
  const [values, setValues] = useState<FormValues>({
    address: editedSource?.baseUrl ?? '',
    name: editedSource?.name ?? '',
    includeSubdirectories: editedSource?.includeSubdirectories ?? true,
    username: '',
    password: '',
  });
  const [isEdited, setIsEdited] = useState(false);
  const [addressError, setAddressError] = useState<string>();
  const address = parseSourceAddress(values.address);
  const duplicate = useAppSelector(state =>
    selectHttpSourceByUrl(state, address?.baseUrl),
  );

  useEffect(() => {
    if (!editedSource?.hasCredentials) return;
    dispatch(readCredentials(editedSource)).then(
      credentials => setValues(current => ({ ...current, ...credentials })),
      error => dispatch(reportError(error)),
    );
  }, [dispatch, editedSource]);

  function updateValues(changes: Partial<FormValues>): void {
    setValues(current => ({ ...current, ...changes }));
    // Stored credentials belong to their origin, so for another they must be typed again.
    if (
      editedSource &&
      changes.address !== undefined &&
      parseHttpUrl(changes.address)?.origin !==
        new URL(editedSource.baseUrl).origin
    ) {
      setValues(current => ({ ...current, username: '', password: '' }));
    }
    setIsEdited(true);
    setAddressError(undefined);
  }

  function validateForm(): HttpSourceInput | undefined {
    if (!address) {
      setAddressError(describeInvalidAddress(values.address));
      return undefined;
    }
    if (editedSource && duplicate && duplicate.id !== editedSource.id) {
      setAddressError(`${duplicate.name} already has this address.`);
      return undefined;
    }

    // Credentials pasted into the address move to their own fields.
    const { baseUrl } = address;
    const cleanValues = { ...values, ...address.credentials, address: baseUrl };
    setValues(cleanValues);
    const { name, includeSubdirectories, username, password } = cleanValues;
    const credentials =
      username || password
        ? { username: username.trim(), password }
        : undefined;
    return { name, baseUrl, includeSubdirectories, credentials };
  }

  const isDuplicate = !editedSource && duplicate !== undefined;
  return {
    values,
    isEdited,
    isDuplicate,
    addressError,
    updateValues,
    validateForm,
  };
}

function describeInvalidAddress(address: string): string {
  return /^\s*https?:\/\//i.test(address)
    ? 'The server’s name or port in this address isn’t valid.'
    : describeFailure({ kind: 'invalidUrl' });
}
