import {zodResolver} from '@hookform/resolvers/zod';
import {hashKey} from '@tanstack/react-query';
import {useAtom, useAtomValue} from 'jotai';
import {useEffect, useState} from 'react';
import {useForm} from 'react-hook-form';

import {angleFormatAtom} from '@/atoms/settingsAtoms';
import {tiePointDraftAtom} from '@/atoms/tiePointDraftAtom';
import {
  createCoordinateEntry,
  switchAngleFormat,
} from '@/domain/coordinateEntry';
import type {AngleFormat} from '@/domain/geodesy';
import type {Lot} from '@/domain/lot';
import {
  applyPastedTiePoint,
  createTiePointEntry,
  typedTiePointSchema,
} from '@/domain/lot/tiePointEntry';
import {useCoordinatePaste} from '@/hooks/useCoordinatePaste';
import {useLiveValidation} from '@/hooks/useLiveValidation';

export type PositionFormat = 'grid' | AngleFormat;

export function useTiePointForm({id: lotId, tiePoint}: Lot) {
  const defaultAngleFormat = useAtomValue(angleFormatAtom);
  const [draft, setDraft] = useAtom(tiePointDraftAtom);
  const storedEntry = createTiePointEntry(
    tiePoint?.pointId === null ? tiePoint : null,
    defaultAngleFormat,
  );
  const form = useForm({
    resolver: zodResolver(typedTiePointSchema),
    defaultValues: draft?.lotId === lotId ? draft.entry : storedEntry,
  });
  const {values: entry, replaceValues} = useLiveValidation(form);
  const entryKey = hashKey([entry]);
  const isEdited = entryKey !== hashKey([storedEntry]);
  const needsDraft = draft?.lotId === lotId || isEdited;

  useEffect(() => {
    if (needsDraft) {
      setDraft({lotId, entry});
    }
  }, [entry, lotId, needsDraft, setDraft]);

  const [refusal, setRefusal] = useState<{entryKey: string; error: string}>();
  const paste = useCoordinatePaste(pasted => {
    if ('value' in pasted && pasted.value.hasMorePositions) {
      setRefusal({
        entryKey,
        error: 'The text lists several positions. Copy only the tie point',
      });
      return;
    }
    const result =
      'error' in pasted ? pasted : applyPastedTiePoint(entry, pasted.value);
    if ('error' in result) {
      setRefusal({entryKey, error: result.error});
    } else {
      replaceValues(result.value);
    }
  });

  function selectFormat(format: PositionFormat) {
    replaceValues(
      format === 'grid'
        ? {...entry, coordinateKind: 'grid'}
        : {...switchAngleFormat(entry, format), coordinateKind: 'geographic'},
    );
  }

  return {
    ...paste,
    form,
    entry,
    isEdited,
    pasteError: refusal?.entryKey === entryKey ? refusal.error : undefined,
    selectFormat,
    resetPosition: () =>
      replaceValues({
        ...entry,
        ...createCoordinateEntry({}, entry.angleFormat),
      }),
  };
}
