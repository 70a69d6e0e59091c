import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { EditJobForm } from './EditJobForm';
import { SavedJobScreen } from './SavedJobScreen';

export function EditJobScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <SavedJobScreen title="Edit job" jobId={id}>
      {(job, timeZone) => <EditJobForm job={job} timeZone={timeZone} />}
    </SavedJobScreen>
  );
}
