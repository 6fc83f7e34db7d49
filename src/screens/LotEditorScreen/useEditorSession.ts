import {useFocusEffect} from '@react-navigation/native';
import {useQuery, useQueryClient} from '@tanstack/react-query';
import {useAtomValue, useStore} from 'jotai';
import {useCallback, useEffect} from 'react';

import {editorStateAtom} from '@/atoms/lotEditorAtoms';
import type {Connection} from '@/database/connection';
import {createLotDraftWriter, getLotDraft} from '@/database/lotDraftRepository';
import {getLot} from '@/database/lotRepository';
import {getPointById} from '@/database/pointRepository';
import {type EditorState, createEditorState} from '@/domain/lot/editing';
import {createLot, createTiePoint} from '@/domain/lot/traverse';
import {useConnection} from '@/hooks/useConnection';
import {LOT_DRAFTS_QUERY_KEY} from '@/hooks/useLots';
import {useToast} from '@/hooks/useToast';
import type {StackRoutes} from '@/navigation/routes';

import {openLotIdAtom} from './atoms';
import {describeStorageError} from './describeStorageError';

async function loadEditorState(
  connection: Connection,
  {lotId, tiePointId}: StackRoutes['LotEditor'],
): Promise<EditorState> {
  const savedLot = await getLot(connection, lotId);
  const point = tiePointId ? await getPointById(connection, tiePointId) : null;
  return createEditorState(
    savedLot ?? createLot(lotId, point && createTiePoint(point)),
    await getLotDraft(connection, lotId),
  );
}

/** Loads a lot and its draft, makes it the open lot, and stores every later change as the draft. */
export function useEditorSession(params: StackRoutes['LotEditor']) {
  const connection = useConnection();
  const queryClient = useQueryClient();
  const store = useStore();
  const toast = useToast();

  // The key is outside ['lots'], because a refetch would reset the editor.
  const {
    data: initialState,
    isError,
    refetch,
  } = useQuery({
    queryKey: ['lotEditor', params],
    queryFn: () => loadEditorState(connection, params),
    gcTime: 0,
  });

  useEffect(() => {
    if (!initialState) {
      return;
    }
    const coveredEditorState = store.get(editorStateAtom);
    store.set(editorStateAtom, initialState);

    const writeDraft = createLotDraftWriter(connection, error =>
      toast.showError(
        `Your changes are not being kept. ${describeStorageError(error)}`,
      ),
    );
    const unsubscribe = store.sub(editorStateAtom, () => {
      const state = store.get(editorStateAtom);
      if (state?.lot.id === initialState.lot.id) {
        // The timeout lets the edit be drawn before it is stored.
        setTimeout(() => void writeDraft(state), 0);
      }
    });
    return () => {
      unsubscribe();
      store.set(editorStateAtom, coveredEditorState);
    };
  }, [connection, initialState, store, toast]);

  // The draft list is refreshed on leaving, not at each key press.
  useFocusEffect(
    useCallback(
      () => () =>
        void queryClient.invalidateQueries({queryKey: LOT_DRAFTS_QUERY_KEY}),
      [queryClient],
    ),
  );

  const openLotId = useAtomValue(openLotIdAtom);
  return {
    isOpen: openLotId === params.lotId,
    isError,
    retry: () => void refetch(),
  };
}
