import {useState} from 'react';

import {TextField} from '@/components/TextField';
import {
  describeAreaDifference,
  formatArea,
  parseDeclaredArea,
} from '@/domain/lot/traverse';
import {useOpenLot} from '@/hooks/useOpenLot';

interface TypedArea {
  text: string;
  declaredArea: number | null;
  error?: string;
}

export function DeclaredAreaField() {
  const {lot, computation, editLot} = useOpenLot();
  const [typedArea, setTypedArea] = useState<TypedArea | null>(null);
  const {declaredArea} = lot;
  const {areaComparison} = computation;
  // After an undo or a pasted title, the lot's value replaces the typed text.
  const {text, error}: TypedArea =
    typedArea?.declaredArea === declaredArea
      ? typedArea
      : {text: String(declaredArea ?? ''), declaredArea};

  const handleChangeText = (nextText: string) => {
    const next = {
      text: nextText,
      declaredArea: null,
      ...parseDeclaredArea(nextText),
    };
    setTypedArea(next);
    editLot(
      current => ({...current, declaredArea: next.declaredArea}),
      'declaredArea',
    );
  };

  const differenceText = areaComparison
    ? ` The lot measures ${describeAreaDifference(areaComparison)}.`
    : '';
  return (
    <TextField
      label="Area on the title"
      value={text}
      onChangeText={handleChangeText}
      error={error}
      hint={
        declaredArea === null
          ? 'Optional. It is checked against the courses.'
          : `Read as ${formatArea(declaredArea)}.${differenceText}`
      }
      unit="m²"
      isMonospaced
      inputMode="decimal"
      returnKeyType="done"
      maxLength={20}
    />
  );
}
