import {useQueryClient} from '@tanstack/react-query';

/** Returns a function to call after the stored points change. Lots depend on them for the tie point badge. */
export function useInvalidatePoints() {
  const queryClient = useQueryClient();
  return () =>
    queryClient.invalidateQueries({
      predicate: ({queryKey}) =>
        queryKey[0] === 'points' || queryKey[0] === 'lots',
    });
}
