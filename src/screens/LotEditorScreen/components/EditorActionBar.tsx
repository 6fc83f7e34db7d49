import {useNavigation} from '@react-navigation/native';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Crosshair from 'lucide-react-native/icons/crosshair';
import Plus from 'lucide-react-native/icons/plus';

import {ActionBar} from '@/components/ActionBar';
import {Button} from '@/components/Button';
import {IconButton} from '@/components/IconButton';

import {useEditorSize} from '../useEditorSize';

interface EditorActionBarProps {
  isCornersTab: boolean;
  onAddCourse: () => void;
}

export function EditorActionBar({
  isCornersTab,
  onAddCourse,
}: EditorActionBarProps) {
  const navigation = useNavigation();
  const {isNarrow} = useEditorSize();
  const pasteProps = {
    label: 'Paste title',
    icon: ClipboardPaste,
    variant: 'tonal',
    onPress: () => navigation.navigate('PasteTitle'),
  } as const;

  return (
    <ActionBar>
      {isCornersTab ? (
        <Button
          label="Stake-out"
          icon={Crosshair}
          onPress={() => navigation.navigate('StakeOut')}
          className="flex-1"
        />
      ) : (
        <>
          {isNarrow ? (
            <IconButton {...pasteProps} />
          ) : (
            <Button {...pasteProps} className="flex-1 px-1" />
          )}
          <Button
            label="Add course"
            icon={Plus}
            onPress={onAddCourse}
            className="flex-1 px-1"
          />
        </>
      )}
    </ActionBar>
  );
}
