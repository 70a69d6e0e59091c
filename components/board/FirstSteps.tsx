import { useRouter } from 'expo-router';
import type { ComponentProps, ReactElement } from 'react';

import { useAllAssets } from '../../hooks/useAssets';
import { useFleetDrivers } from '../../hooks/useFleetDrivers';
import { useAccessLevel } from '../../hooks/useSession';
import { ListRow } from '../ui/ListRow';
import { Panel } from '../ui/Panel';
import { SectionHeading } from '../ui/SectionHeading';
import { StatusTag } from '../ui/StatusTag';

function StepRow({
  isDone,
  ...rowProps
}: ComponentProps<typeof ListRow> & { isDone?: boolean }): ReactElement {
  return isDone ? (
    <ListRow
      {...rowProps}
      subtitle={undefined}
      trailing={<StatusTag label="Done" tone="success" icon="checkmark-circle" />}
    />
  ) : (
    <ListRow {...rowProps} />
  );
}

/** What a new company has to do before its first load can roll. */
export function FirstSteps(): ReactElement {
  const router = useRouter();
  const isAdmin = useAccessLevel() === 'admin';
  const hasTruck = useAllAssets().data?.some((asset) => asset.type === 'truck');
  const hasDriver = Boolean(useFleetDrivers().data?.length);

  return (
    <>
      <SectionHeading isFirst title="Next steps" />
      <Panel variant="list">
        <StepRow
          icon="construct-outline"
          title="Add a truck"
          subtitle="Or import your list on the Fleet tab"
          isDone={hasTruck}
          onPress={() => router.navigate('/units/new')}
        />
        <StepRow
          icon="person-add-outline"
          title="Invite a driver"
          subtitle={isAdmin ? 'Share your company code' : 'Your admin has the company code'}
          isDone={hasDriver}
          onPress={isAdmin ? () => router.navigate('/company') : undefined}
        />
        <ListRow
          icon="clipboard-outline"
          title="Create a job"
          subtitle="Enter the load, route and rate"
          onPress={() => router.navigate('/jobs/new')}
        />
      </Panel>
    </>
  );
}
