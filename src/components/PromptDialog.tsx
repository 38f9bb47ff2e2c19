import { type ReactNode, useState } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  type TextInputProps,
  View,
} from 'react-native';
import { Modal, Portal, Text } from 'react-native-paper';
import { commonStyles } from '@/theme/commonStyles';
import { colors, radii, spacing } from '@/theme/tokens';
import { ActionButton } from './ActionButton';
import { TextField } from './TextField';

interface PromptDialogProps {
  title: string;
  message?: string;
  label: string;
  initialText?: string;
  inputProps?: TextInputProps;
  error?: string;
  submitLabel: string;
  isBusy?: boolean;
  onSubmit: (text: string) => void;
  onDismiss: () => void;
}

/** A dialog with one text field. It is open for as long as it is mounted. */
export function PromptDialog(props: PromptDialogProps): ReactNode {
  return (
    <Portal>
      <KeyboardAvoidingView behavior="padding" style={commonStyles.fill}>
        <View style={commonStyles.fill}>
          <Modal
            visible
            onDismiss={props.onDismiss}
            // A stray tap outside must not discard the text.
            dismissable={false}
            dismissableBackButton
            contentContainerStyle={styles.dialog}
          >
            <ScrollView keyboardShouldPersistTaps="handled">
              <PromptForm {...props} />
            </ScrollView>
          </Modal>
        </View>
      </KeyboardAvoidingView>
    </Portal>
  );
}

// The text lives inside the portal: a value passed through it arrives a frame late and moves the cursor.
function PromptForm({
  title,
  message,
  label,
  initialText = '',
  inputProps,
  error,
  submitLabel,
  isBusy,
  onSubmit,
  onDismiss,
}: PromptDialogProps): ReactNode {
  const [text, setText] = useState(initialText);
  const isEmpty = text.trim() === '';

  function submitText(): void {
    if (!isEmpty) onSubmit(text.trim());
  }

  return (
    <View style={styles.form}>
      <Text variant="titleLarge" role="heading">
        {title}
      </Text>
      {message !== undefined && (
        <Text variant="bodyMedium" style={commonStyles.secondaryText}>
          {message}
        </Text>
      )}
      <TextField
        label={label}
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitText}
        error={error}
        autoFocus
        enterKeyHint="done"
        {...inputProps}
      />
      <View style={styles.buttons}>
        <ActionButton
          label="Cancel"
          onPress={onDismiss}
          style={commonStyles.fill}
        />
        <ActionButton
          label={submitLabel}
          isPrimary
          isBusy={isBusy}
          disabled={isEmpty}
          onPress={submitText}
          style={commonStyles.fill}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  dialog: {
    width: '90%',
    maxWidth: 420,
    maxHeight: '100%',
    alignSelf: 'center',
    borderRadius: radii.sheet,
    backgroundColor: colors.sheet,
  },
  form: { gap: spacing.lg, padding: spacing.xl },
  buttons: { flexDirection: 'row', gap: spacing.md, paddingTop: spacing.sm },
});
