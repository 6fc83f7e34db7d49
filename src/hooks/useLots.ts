import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';

import type {Connection} from '@/database/connection';
import {deleteLotDraft, listLotDrafts} from '@/database/lotDraftRepository';
import {
  deleteLot,
  duplicateLot,
  listLots,
  saveLot,
} from '@/database/lotRepository';

import {useConnection} from './useConnection';

export const LOT_DRAFTS_QUERY_KEY = ['lots', 'drafts'];

export function useLots() {
  const connection = useConnection();
  return useQuery({
    queryKey: ['lots', 'saved'],
    queryFn: () => listLots(connection),
  });
}

export function useLotDrafts() {
  const connection = useConnection();
  return useQuery({
    queryKey: LOT_DRAFTS_QUERY_KEY,
    queryFn: () => listLotDrafts(connection),
  });
}

function useLotMutation<Input, Result>(
  mutate: (connection: Connection, input: Input) => Promise<Result>,
) {
  const connection = useConnection();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (input: Input) => mutate(connection, input),
    onSuccess: () => queryClient.invalidateQueries({queryKey: ['lots']}),
  });
}

export function useSaveLot() {
  return useLotMutation(saveLot);
}

export function useDuplicateLot() {
  return useLotMutation(duplicateLot);
}

export function useDeleteLot() {
  return useLotMutation(deleteLot);
}

export function useDiscardLotDraft() {
  return useLotMutation(deleteLotDraft);
}
