import {useQuery} from '@tanstack/react-query';
import {type ReactNode, useEffect} from 'react';

import {openDatabase} from '@/database/openDatabase';
import {ConnectionContext} from '@/hooks/useConnection';
import {useServices} from '@/services/ServicesContext';

import {ErrorState} from './ErrorState';
import {ScreenLayout} from './ScreenLayout';

/** Opens the database behind the splash screen, then provides it to `children`. */
export function DatabaseGate({children}: {children: ReactNode}) {
  const {sqlDatabase, splashScreen} = useServices();
  const {
    data: connection,
    isPending,
    refetch,
  } = useQuery({
    queryKey: ['connection'],
    queryFn: () => openDatabase(sqlDatabase),
    staleTime: 'static',
  });

  useEffect(() => {
    if (!isPending) {
      void splashScreen.hide();
    }
  }, [isPending, splashScreen]);

  if (connection) {
    return <ConnectionContext value={connection}>{children}</ConnectionContext>;
  }
  return (
    <ScreenLayout>
      {!isPending && (
        <ErrorState
          title="Sukat could not open its records"
          message="Nothing was deleted. Check that this device has free storage and that Sukat is up to date, then try again."
          onRetry={() => void refetch()}
        />
      )}
    </ScreenLayout>
  );
}
