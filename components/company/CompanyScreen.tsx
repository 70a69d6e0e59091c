import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useCompany } from '../../hooks/useCompany';
import { useCurrentUser } from '../../hooks/useSession';
import { useUsers } from '../../hooks/useUsers';
import type { UserResponse } from '../../services/api/generated';
import { joinDetails, matchesSearch } from '../../utils/text';
import { getTimeZoneName } from '../../utils/timeZones';
import { IconButton } from '../ui/IconButton';
import { NoResultsView } from '../ui/NoResultsView';
import { PagedList } from '../ui/PagedList';
import { ScreenContainer } from '../ui/ScreenContainer';
import { TabHeader } from '../ui/TabHeader';
import { useHeaderSearch } from '../ui/useHeaderSearch';
import { CompanyOverview } from './CompanyOverview';
import { MemberRow } from './MemberRow';

/** Lists active people, then deactivated ones. Join requests are left out. */
function searchMembers(users: UserResponse[], searchText: string): UserResponse[] {
  const matches = users.filter(({ name, email }) => matchesSearch(`${name} ${email}`, searchText));
  return [
    ...matches.filter(({ status }) => status === 'active'),
    ...matches.filter(({ status }) => status === 'inactive'),
  ];
}

export function CompanyScreen(): ReactElement {
  const { companyName } = useCurrentUser();
  const companyQuery = useCompany();
  const usersQuery = useUsers();
  const { isSearching, searchText, searchButton, searchInput } = useHeaderSearch({
    button: 'Search people',
    input: 'Name or email',
  });
  const company = companyQuery.data;
  const users = usersQuery.data;
  const screenQuery = {
    data: company && users,
    error: companyQuery.error ?? usersQuery.error,
    fetchStatus: usersQuery.fetchStatus,
    refetch: () => Promise.all([companyQuery.refetch(), usersQuery.refetch()]),
  };

  const actions = (
    <>
      {searchButton}
      {!isSearching && (
        <IconButton
          icon="create-outline"
          label="Edit company"
          onPress={() => router.navigate('/company/edit')}
        />
      )}
    </>
  );

  return (
    <ScreenContainer
      header={
        <TabHeader
          title="Company"
          subtitle={joinDetails(companyName, company && getTimeZoneName(company.timeZone))}
          actions={actions}
        >
          {searchInput}
        </TabHeader>
      }
    >
      <PagedList
        query={screenQuery}
        items={searchMembers(users ?? [], searchText)}
        getItemKey={(member) => member.id}
        renderItem={(member) => <MemberRow member={member} />}
        scrollResetKey={searchText}
        emptyView={<NoResultsView />}
        header={
          !isSearching && company && users && <CompanyOverview company={company} users={users} />
        }
      />
    </ScreenContainer>
  );
}
