import type { ReactElement } from 'react';

import { useCurrentUser } from '../../hooks/useSession';
import { useEntryFlowStore } from '../../store/entryFlowStore';
import { SectionTabs } from '../ui/SectionTabs';
import { TabHeader } from '../ui/TabHeader';
import { AccountMenu } from './AccountMenu';
import { CreateCompanyForm } from './CreateCompanyForm';
import { JoinCompanyForm } from './JoinCompanyForm';

const CHOICES = [
  { value: 'join', label: 'Join a company' },
  { value: 'create', label: 'Create a company' },
] as const;

export function GetStartedScreen(): ReactElement {
  const user = useCurrentUser();
  const companyChoice = useEntryFlowStore((state) => state.companyChoice);
  const header = (
    <TabHeader
      title="Your company"
      subtitle={`Signed in as ${user.email}`}
      actions={<AccountMenu />}
    >
      <SectionTabs
        options={CHOICES}
        value={companyChoice}
        onChange={(choice) => useEntryFlowStore.setState({ companyChoice: choice })}
      />
    </TabHeader>
  );

  return companyChoice === 'join' ? (
    <JoinCompanyForm header={header} />
  ) : (
    <CreateCompanyForm header={header} />
  );
}
