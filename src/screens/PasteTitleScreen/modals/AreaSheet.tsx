import {useAtom} from 'jotai';
import CircleAlert from 'lucide-react-native/icons/circle-alert';

import {Button} from '@/components/Button';
import {Card} from '@/components/Card';
import {TextField} from '@/components/TextField';
import {formatArea, parseDeclaredArea} from '@/domain/lot';
import {BottomSheet} from '@/modals/BottomSheet';

import {areaDraftAtom} from '../atoms';
import {SourceExcerpt} from '../components/SourceExcerpt';
import {StatusLine} from '../components/StatusLine';
import type {TitleReview} from '../useTitleReview';

interface AreaSheetProps {
  review: TitleReview;
  isVisible: boolean;
  onClose: () => void;
}

export function AreaSheet({
  review: {lot, areaWarning, state, setState},
  isVisible,
  onClose,
}: AreaSheetProps) {
  const [draft, setDraft] = useAtom(areaDraftAtom);
  const text = draft ?? String(lot.declaredArea ?? '');
  const result = parseDeclaredArea(text);

  function submitArea() {
    if ('declaredArea' in result) {
      setState({...state, ...result});
      setDraft(null);
      onClose();
    }
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      title="Area"
      onClose={onClose}
      footer={
        <Button
          label="Confirm"
          isDisabled={'error' in result}
          onPress={submitArea}
          className="flex-1"
        />
      }>
      {areaWarning && (
        <Card className="gap-2 p-3">
          <SourceExcerpt
            variant="body"
            span={areaWarning.span}
            warnings={[areaWarning]}
          />
          <StatusLine
            icon={CircleAlert}
            tone="warning"
            text={areaWarning.message}
          />
        </Card>
      )}
      <TextField
        label="Area on the title"
        unit="m²"
        isMonospaced
        inputMode="decimal"
        enterKeyHint="done"
        maxLength={30}
        value={text}
        onChangeText={setDraft}
        onSubmitEditing={submitArea}
        error={'error' in result ? result.error : undefined}
        hint={
          'declaredArea' in result && result.declaredArea
            ? `Read as ${formatArea(result.declaredArea)}`
            : 'Leave it empty if the title states no area.'
        }
      />
    </BottomSheet>
  );
}
