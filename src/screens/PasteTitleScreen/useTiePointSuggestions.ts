import {useQuery} from '@tanstack/react-query';

import {findTiePointSuggestions} from '@/database/tiePointSuggestions';
import {createTiePointQuery} from '@/domain/lot/titleReview';
import {useConnection} from '@/hooks/useConnection';

export function useTiePointSuggestions(
  pointText: string,
  locationText: string | null,
) {
  const connection = useConnection();
  return useQuery({
    queryKey: ['points', 'tiePointSuggestions', pointText, locationText],
    queryFn: () =>
      findTiePointSuggestions(
        connection,
        createTiePointQuery(pointText, locationText),
      ),
  });
}
