import { useEffect } from 'react';

import { useServices } from '../../hooks/useServices';
import { showErrorToast } from '../ui/toast';

/** Explains why the waiting screen closed when an admin removes the user's join request. */
export function useDeclinedRequestToast(companyName: string, isEnabled: boolean): void {
  const { session } = useServices();
  useEffect(
    () =>
      session.subscribe(({ accessLevel }) => {
        if (isEnabled && accessLevel === 'withoutCompany') {
          showErrorToast('Request declined', `${companyName} didn’t approve it. Check the code.`);
        }
      }),
    [companyName, isEnabled, session],
  );
}
