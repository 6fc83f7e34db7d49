import {zodResolver} from '@hookform/resolvers/zod';
import {useAtom} from 'jotai';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import {useForm} from 'react-hook-form';

import {Button} from '@/components/Button';
import {Card} from '@/components/Card';
import {formatArea, parseDeclaredArea} from '@/domain/lot';
import {areaFormSchema} from '@/domain/lot/titleReview';
import {BottomSheet} from '@/modals/BottomSheet';

import {areaDraftAtom} from '../atoms';
import {FormTextField} from '../components/FormTextField';
import {SourceExcerpt} from '../components/SourceExcerpt';
import {StatusLine} from '../components/StatusLine';
import type {TitleReview} from '../useTitleReview';

interface AreaSheetProps {
  review: TitleReview;
  isVisible: boolean;
  onClose: () => void;
}

function getAreaHint(text: string): string {
  const result = parseDeclaredArea(text);
  return 'declaredArea' in result && result.declaredArea
    ? `Read as ${formatArea(result.declaredArea)}`
    : 'Leave it empty if the title states no area.';
}

export function AreaSheet({
  review: {lot, areaWarning, state, setState},
  isVisible,
  onClose,
}: AreaSheetProps) {
  const [draft, setDraft] = useAtom(areaDraftAtom);
  const {control, formState, handleSubmit} = useForm({
    resolver: zodResolver(areaFormSchema),
    mode: 'onChange',
    defaultValues: {area: draft ?? String(lot.declaredArea ?? '')},
  });

  function submitArea() {
    void handleSubmit(({area}) => {
      setState({...state, ...area});
      setDraft(null);
      onClose();
    })();
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      title="Area"
      onClose={onClose}
      footer={
        <Button
          label="Confirm"
          isDisabled={formState.errors.area !== undefined}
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
      <FormTextField
        control={control}
        name="area"
        label="Area on the title"
        unit="m²"
        inputMode="decimal"
        enterKeyHint="done"
        maxLength={30}
        getHint={getAreaHint}
        onChangeText={setDraft}
        onSubmitEditing={submitArea}
      />
    </BottomSheet>
  );
}
