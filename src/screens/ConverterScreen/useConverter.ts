import {zodResolver} from '@hookform/resolvers/zod';
import {hashKey} from '@tanstack/react-query';
import {useAtomValue} from 'jotai';
import {useEffect, useRef, useState} from 'react';
import {useForm} from 'react-hook-form';
import {Keyboard} from 'react-native';

import {angleFormatAtom} from '@/atoms/settingsAtoms';
import {
  CONVERTER_MODES,
  type Conversion,
  type ConverterEntry,
  type ConverterMode,
  applyPastedCoordinates,
  conversionSchema,
  createConverterEntry,
  createPointEntry,
  createReverseEntry,
} from '@/domain/converter';
import {switchAngleFormat} from '@/domain/coordinateEntry';
import type {ControlPoint} from '@/domain/dataset';
import type {AngleFormat, PastedCoordinates} from '@/domain/geodesy';
import {useCoordinatePaste} from '@/hooks/useCoordinatePaste';
import {useLiveValidation} from '@/hooks/useLiveValidation';

/** What the latest Convert or paste produced. */
interface Outcome {
  conversion?: Conversion;
  pasteError?: string;
  pasted?: PastedCoordinates;
}

export type Converter = ReturnType<typeof useConverter>;

export function useConverter() {
  const defaultAngleFormat = useAtomValue(angleFormatAtom);
  const form = useForm({
    resolver: zodResolver(conversionSchema),
    defaultValues: createConverterEntry('geographicToGrid', defaultAngleFormat),
  });
  const {getValues, handleSubmit} = form;
  const {values: entry, replaceValues} = useLiveValidation(form);

  // Each mode keeps its own entry, so a WGS84 value never appears under a PRS92 heading.
  const storedEntries = useRef(new Map<ConverterMode, ConverterEntry>());

  // An outcome shows only beside the entry that it belongs to.
  const [latest, setLatest] = useState<{entryKey: string; outcome: Outcome}>();
  const outcome = latest?.entryKey === hashKey([entry]) ? latest.outcome : {};

  useEffect(() => {
    replaceValues(switchAngleFormat(getValues(), defaultAngleFormat));
  }, [defaultAngleFormat, getValues, replaceValues]);

  function showOutcome(newOutcome: Outcome) {
    setLatest({entryKey: hashKey([getValues()]), outcome: newOutcome});
  }

  function loadEntry(newEntry: ConverterEntry) {
    storedEntries.current.set(entry.mode, entry);
    replaceValues(switchAngleFormat(newEntry, entry.angleFormat));
    setLatest(undefined);
  }

  function loadPasted(pasted: PastedCoordinates) {
    loadEntry(applyPastedCoordinates(entry, pasted));
    showOutcome({pasted});
  }

  const paste = useCoordinatePaste(result =>
    'error' in result
      ? showOutcome({pasteError: result.error})
      : loadPasted(result.value),
  );

  /** The position must not stay behind as a PRS92 entry of the current mode. */
  function loadAsWgs84(pasted: PastedCoordinates) {
    loadPasted({...pasted, datum: 'WGS84'});
    storedEntries.current.delete(entry.mode);
  }

  function convertEntry() {
    void handleSubmit(conversion => {
      Keyboard.dismiss();
      showOutcome({conversion, pasted: outcome.pasted});
    })();
  }

  function loadPoint(point: ControlPoint) {
    loadEntry(createPointEntry('geographicToGrid', entry.angleFormat, point));
    for (const mode of CONVERTER_MODES) {
      storedEntries.current.set(
        mode,
        createPointEntry(mode, entry.angleFormat, point),
      );
    }
  }

  return {
    ...paste,
    form,
    entry,
    outcome,
    convertEntry,
    loadPoint,
    loadAsWgs84,
    selectMode: (mode: ConverterMode) => {
      if (mode !== entry.mode) {
        loadEntry(
          storedEntries.current.get(mode) ??
            createConverterEntry(mode, entry.angleFormat),
        );
      }
    },
    selectAngleFormat: (format: AngleFormat) =>
      replaceValues(switchAngleFormat(entry, format)),
    resetEntry: () =>
      loadEntry({
        ...createConverterEntry(entry.mode, entry.angleFormat),
        direction: entry.direction,
      }),
    swapResult: (conversion: Conversion) =>
      loadEntry(createReverseEntry(entry, conversion)),
  };
}
