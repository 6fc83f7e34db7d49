import {useAtom} from 'jotai';

import {locationAtom} from '@/atoms/locationAtom';
import type {LocationFix} from '@/services/LocationProvider';
import {useServices} from '@/services/ServicesContext';
import {acquireLocationFix} from '@/services/acquireLocationFix';

export function useLocationFix() {
  const {locationProvider} = useServices();
  const [state, setState] = useAtom(locationAtom);

  /** A failed request clears the previous fix, so that no old distance reads as current. */
  async function requestFix(): Promise<LocationFix | null> {
    setState(({fix}) => ({fix, problem: null, isLocating: true}));
    const outcome = await acquireLocationFix(locationProvider);
    setState({...outcome, isLocating: false});
    return outcome.fix;
  }

  function dismissProblem(): void {
    setState(current => ({...current, problem: null}));
  }

  return {...state, requestFix, dismissProblem};
}
