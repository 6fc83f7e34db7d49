import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import {useState} from 'react';
import {View} from 'react-native';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';

import {ActionBar} from '@/components/ActionBar';
import {Button} from '@/components/Button';
import {FieldError} from '@/components/FieldError';
import {Input} from '@/components/Input';
import {Notice} from '@/components/Notice';
import {ScreenHeader} from '@/components/ScreenHeader';
import {SplitView} from '@/components/SplitView';
import {Text} from '@/components/Text';
import {useIsKeyboardCompact} from '@/hooks/useIsKeyboardCompact';
import {useToast} from '@/hooks/useToast';
import {ConfirmSheet} from '@/modals/ConfirmSheet';
import {useServices} from '@/services/ServicesContext';

import {TextPreview} from './TextPreview';

const PLACEHOLDER = `Beginning at a point marked "1" on plan, being S. 40 deg. 15' W., 850.25 m. from BLLM No. 1; thence …`;

interface TextStepProps {
  text: string;
  error: string | undefined;
  /** The review of `text` has corrections, which any change to it discards. */
  isCorrected: boolean;
  onChangeText: (text: string) => void;
  onSubmit: () => void;
}

export function TextStep({
  text,
  error,
  isCorrected,
  onChangeText,
  onSubmit,
}: TextStepProps) {
  const {clipboard} = useServices();
  const toast = useToast();
  const isKeyboardCompact = useIsKeyboardCompact();
  const [change, setChange] = useState({verb: '', nextText: ''});
  const [isConfirming, setIsConfirming] = useState(false);
  const isEmpty = text.trim() === '';

  function requestChange(verb: string, nextText: string) {
    setChange({verb, nextText});
    setIsConfirming(true);
  }

  async function pasteText() {
    const pastedText = await clipboard.readText().catch(() => '');
    if (pastedText.trim() === '') {
      toast.showError('There is no text to paste. Copy the description first.');
    } else if (isEmpty) {
      onChangeText(pastedText);
    } else {
      requestChange('Replace', pastedText);
    }
  }

  const losses = [
    change.nextText !== text && 'the text here',
    isCorrected && 'your corrections to it',
  ];

  return (
    <KeyboardAvoidingView behavior="padding" style={{flex: 1}}>
      {!isKeyboardCompact && (
        <ScreenHeader title="Paste title">
          {!isEmpty && (
            <Button
              variant="text"
              label="Clear"
              onPress={() => requestChange('Clear', '')}
            />
          )}
        </ScreenHeader>
      )}
      <SplitView
        secondary={<TextPreview text={text} />}
        primary={
          <>
            <View className="flex-1 gap-1.5 px-5 pb-3">
              {isCorrected && (
                <Notice
                  tone="primary"
                  title="Your corrections are kept"
                  message="Tap here to change the text instead."
                  onPress={() => requestChange('Change', text)}
                  className="mb-1.5"
                />
              )}
              {!isKeyboardCompact && (
                <Text variant="caption" aria-hidden>
                  Technical description
                </Text>
              )}
              <Input
                label="Technical description"
                placeholder={PLACEHOLDER}
                multiline
                readOnly={isCorrected}
                value={text}
                onChangeText={onChangeText}
                isInvalid={error !== undefined}
                className="flex-1"
              />
              {error ? <FieldError message={error} /> : null}
              {!error && !isKeyboardCompact && (
                <Text variant="caption">
                  Prose, a table or spreadsheet rows. You check what was read
                  before the lot changes.
                </Text>
              )}
            </View>
            <ActionBar>
              <Button
                variant={isEmpty ? 'filled' : 'tonal'}
                icon={ClipboardPaste}
                label="Paste"
                onPress={() => void pasteText()}
                className="flex-1"
              />
              <Button
                label="Review"
                isDisabled={isEmpty}
                onPress={onSubmit}
                className="flex-1"
              />
            </ActionBar>
          </>
        }
      />
      <ConfirmSheet
        isVisible={isConfirming}
        title={`${change.verb} the text?`}
        message={`This discards ${losses.filter(Boolean).join(' and ')}.`}
        confirmLabel={`${change.verb} text`}
        onConfirm={() => onChangeText(change.nextText)}
        onClose={() => setIsConfirming(false)}
      />
    </KeyboardAvoidingView>
  );
}
