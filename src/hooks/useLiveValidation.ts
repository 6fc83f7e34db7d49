import {useCallback, useEffect} from 'react';
import {type FieldValues, type UseFormReturn, useWatch} from 'react-hook-form';

/**
 * Validates the whole form after each change. react-hook-form alone updates only
 * the edited field's error, but one coordinate can make another invalid.
 */
export function useLiveValidation<Values extends FieldValues, Output>({
  control,
  reset,
  trigger,
}: UseFormReturn<Values, unknown, Output>) {
  const values = useWatch({control, compute: (current: Values) => current});

  useEffect(() => {
    void trigger();
  }, [trigger, values]);

  const replaceValues = useCallback(
    (newValues: Values) => {
      reset(newValues, {
        keepFieldsRef: true,
        keepErrors: true,
        keepIsValid: true,
      });
    },
    [reset],
  );

  return {values, replaceValues};
}
