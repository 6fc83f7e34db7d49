import {zodResolver} from '@hookform/resolvers/zod';
import {useAtom} from 'jotai';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import {useController, useForm} from 'react-hook-form';

import {Button} from '@/components/Button';
import {Card} from '@/components/Card';
import {TextField} from '@/components/TextField';
import {formatArea, parseDeclaredArea} from '@/domain/lot';
import {areaFormSchema} from '@/domain/lot/titleReview';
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
  const {control, handleSubmit} = useForm({
    resolver: zodResolver(areaFormSchema),
    mode: 'onChange',
    defaultValues: {area: draft ?? String(lot.declaredArea ?? '')},
  });
  const {field, fieldState} = useController({control, name: 'area'});
  const result = parseDeclaredArea(field.value);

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
          isDisabled={fieldState.invalid}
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
        value={field.value}
        onChangeText={text => {
          field.onChange(text);
          setDraft(text);
        }}
        onSubmitEditing={submitArea}
        error={fieldState.error?.message}
        hint={
          'declaredArea' in result && result.declaredArea
            ? `Read as ${formatArea(result.declaredArea)}`
            : 'Leave it empty if the title states no area.'
        }
      />
    </BottomSheet>
  );
}
