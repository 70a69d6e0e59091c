import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { useCompany } from '../../hooks/useCompany';
import { DetailHeader } from '../ui/DetailHeader';
import { FormSkeleton } from '../ui/FormSkeleton';
import { QueryView } from '../ui/QueryView';
import { ScreenContainer } from '../ui/ScreenContainer';
import { NewJobForm } from './NewJobForm';
import { SavedJobScreen } from './SavedJobScreen';

/** With a `duplicateOf` job id in the query string, the form starts as a copy of that job. */
export function NewJobScreen(): ReactElement {
  const { duplicateOf } = useLocalSearchParams<{ duplicateOf?: string }>();
  const companyQuery = useCompany();

  if (duplicateOf) {
    return (
      <SavedJobScreen title="Duplicate job" jobId={duplicateOf}>
        {(job, timeZone) => <NewJobForm sourceJob={job} timeZone={timeZone} />}
      </SavedJobScreen>
    );
  }
  return (
    <ScreenContainer header={<DetailHeader title="New job" />}>
      <QueryView query={companyQuery} skeleton={<FormSkeleton />}>
        {({ timeZone }) => <NewJobForm timeZone={timeZone} />}
      </QueryView>
    </ScreenContainer>
  );
}
