import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { ROUTE_STATE_NAMES } from '../../constants/jobs';
import { useCompanyDate } from '../../hooks/useCompany';
import { useAddPermit } from '../../hooks/usePermits';
import { RouteState, type JobDetail } from '../../services/api/generated';
import { getErrorMessage } from '../../services/api/getErrorMessage';
import { getJobTrip } from '../../utils/jobTrip';
import { isOversize } from '../../utils/oversize';
import { applyBlanketExpiry } from '../../utils/permitCoverage';
import { getPermitAppearance, getPermitFlags } from '../../utils/permitLabels';
import { joinDetails } from '../../utils/text';
import { ActionButton } from '../ui/ActionButton';
import { AppText } from '../ui/AppText';
import { ListRow } from '../ui/ListRow';
import { Panel } from '../ui/Panel';
import { SectionHeading } from '../ui/SectionHeading';
import { SelectSheet } from '../ui/SelectSheet';
import { StatusTag } from '../ui/StatusTag';
import { showErrorToast, showSuccessToast } from '../ui/toast';
import { AwaitedPermitCard } from './AwaitedPermitCard';
import { StateSquare } from './StateSquare';

export function JobPermitsSection({ job }: { job: JobDetail }): ReactElement | null {
  const addition = useAddPermit(job.id);
  const [isAdding, setIsAdding] = useState(false);
  const today = useCompanyDate();
  const permits = job.permits.map((permit) => applyBlanketExpiry(permit, today));
  const statesWithoutPermit = Object.values(RouteState).filter(
    (state) => !job.permits.some((permit) => permit.state === state),
  );
  const needsPermits = isOversize({ ...getJobTrip(job), isFlagged: job.oversize });
  const awaitedStates = statesWithoutPermit.filter(
    (state) => needsPermits && job.routeStates.includes(state),
  );
  const canAdd = job.allowedActions.includes('edit') && statesWithoutPermit.length > 0;
  const isEmpty = job.permits.length === 0 && awaitedStates.length === 0;
  if (isEmpty && !canAdd) {
    return null;
  }

  function addPermit(state: RouteState): void {
    setIsAdding(false);
    addition.mutate(state, {
      onSuccess: () => showSuccessToast('Permit added'),
      onError: (error) => showErrorToast('Permit not added', getErrorMessage(error)),
    });
  }

  return (
    <>
      <SectionHeading
        title="Permits"
        action={
          canAdd && (
            <ActionButton
              variant="text"
              icon="add"
              label="Add permit"
              isBusy={addition.isPending}
              onPress={() => setIsAdding(true)}
            />
          )
        }
      />
      {permits.map((permit) => (
        <Panel
          key={permit.id}
          variant="list"
          flags={getPermitFlags(permit)}
          onPress={() => router.navigate(`/permits/${permit.id}`)}
        >
          <ListRow
            leading={<StateSquare state={permit.state} />}
            title={ROUTE_STATE_NAMES[permit.state]}
            subtitle={joinDetails(
              permit.blanket ? 'Blanket' : 'Single trip',
              permit.pdfKey === null ? 'No PDF' : 'PDF',
            )}
            trailing={<StatusTag {...getPermitAppearance(permit)} />}
          />
        </Panel>
      ))}
      {awaitedStates.map((state) => (
        <AwaitedPermitCard key={state} job={job} state={state} />
      ))}
      {isEmpty && (
        <Panel>
          <AppText variant="secondary" color="muted">
            None needed: within legal limits as {job.acceptedAt ? 'measured' : 'entered'}.
          </AppText>
        </Panel>
      )}
      <SelectSheet
        isVisible={isAdding}
        title="Add a permit for"
        options={statesWithoutPermit.map((state) => ({
          value: state,
          label: ROUTE_STATE_NAMES[state],
          leading: <StateSquare state={state} />,
        }))}
        value={null}
        onSelect={addPermit}
        onClose={() => setIsAdding(false)}
      />
    </>
  );
}
