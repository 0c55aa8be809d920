import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import {
  Button,
  Card,
  DiscardChangesGuard,
  Screen,
  ScreenScroll,
  TextField,
} from '@/components/common';
import { SPACING } from '@/constants/designTokens';
import { IMPORT_FAILURES } from '@/domain/parsing/ImportError';
import { useServices, useStoreActions, useStoreValue } from '@/hooks/useStores';
import { PASTED_TEXT_NAME } from '@/store/importStore';

import { FileCard } from './FileCard';

export interface ImportSourceProps {
  text: string;
  onChangeText: (text: string) => void;
}

/** Offers the file picker and a field for pasted text, with the cause of the last failure. */
export function ImportSource({ text, onChangeText }: ImportSourceProps): ReactElement {
  const { device } = useServices();
  const { importText, cancelImport } = useStoreActions('importStore');
  const failure = useStoreValue('importStore', (state) => state.failure);
  const sourceName = useStoreValue('importStore', (state) => state.sourceName);
  const [isClipboardEmpty, setIsClipboardEmpty] = useState(false);
  const textFailure = sourceName === PASTED_TEXT_NAME ? failure : null;
  const hasText = text.trim() !== '';

  function changeText(value: string): void {
    if (textFailure) cancelImport();
    setIsClipboardEmpty(false);
    onChangeText(value);
  }

  async function pasteText(): Promise<void> {
    const clipboardText = await device.readClipboardText();
    changeText(clipboardText);
    setIsClipboardEmpty(!clipboardText.trim());
  }

  const errorMessage = textFailure
    ? `${IMPORT_FAILURES[textFailure][0].replace(/(?:JSON )?file|document/, 'text')}.`
    : undefined;
  return (
    <Screen
      title="Import resume"
      navigation="close"
      footer={
        hasText && (
          <Button
            label="Import this text"
            style={styles.mainAction}
            onPress={() => importText(text)}
          />
        )
      }
    >
      <DiscardChangesGuard
        hasChanges={hasText}
        title="Discard this text?"
        message="It hasn’t been imported."
      />
      <ScreenScroll>
        <FileCard failure={textFailure ? null : failure} fileName={sourceName} />
        <Card
          title="Or paste the text"
          accessory={
            !hasText && (
              <Button
                label="Paste"
                icon="content-paste"
                variant="text"
                isCompact
                style={styles.pasteButton}
                onPress={pasteText}
              />
            )
          }
        >
          <TextField
            label="Resume text"
            value={text}
            multiline
            autoCorrect={false}
            errorMessage={errorMessage}
            hint={
              isClipboardEmpty
                ? 'Nothing to paste. Copy your resume first, or paste it into the box.'
                : 'Keep each heading on its own line.'
            }
            contentStyle={styles.textArea}
            onChangeText={changeText}
          />
        </Card>
      </ScreenScroll>
    </Screen>
  );
}

const styles = StyleSheet.create({
  mainAction: { flexGrow: 1 },
  pasteButton: { margin: -SPACING.md },
  textArea: { minHeight: 160, maxHeight: 280 },
});
