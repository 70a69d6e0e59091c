import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useCompany } from '../../hooks/useCompany';
import { useCurrentUser } from '../../hooks/useSession';
import { useUsers } from '../../hooks/useUsers';
import type { UserResponse } from '../../services/api/generated';
import { joinDetails } from '../../utils/text';
import { getTimeZoneName } from '../../utils/timeZones';
import { BlanketPermitsSection } from '../permits/BlanketPermitsSection';
import { IconButton } from '../ui/IconButton';
import { NoResultsView } from '../ui/NoResultsView';
import { PagedList } from '../ui/PagedList';
import { hasUsableData, QueryView } from '../ui/QueryView';
import { ScreenContainer } from '../ui/ScreenContainer';
import { SearchInput } from '../ui/SearchInput';
import { SectionHeading } from '../ui/SectionHeading';
import { TabHeader } from '../ui/TabHeader';
import { CompanyCodeCard } from './CompanyCodeCard';
import { JoinRequestCard } from './JoinRequestCard';
import { MemberRow } from './MemberRow';

const MIN_MEMBER_COUNT_FOR_SEARCH = 8;

/** Active people come first; each part keeps the server's order. */
function searchMembers(members: UserResponse[], searchText: string): UserResponse[] {
  const term = searchText.trim().toLowerCase();
  const matches = members.filter(({ name, email }) =>
    `${name} ${email}`.toLowerCase().includes(term),
  );
  return [
    ...matches.filter(({ status }) => status === 'active'),
    ...matches.filter(({ status }) => status === 'inactive'),
  ];
}

export function CompanyScreen(): ReactElement {
  const { companyName } = useCurrentUser();
  const companyQuery = useCompany();
  const usersQuery = useUsers();
  const [searchText, setSearchText] = useState('');
  const users = usersQuery.data ?? [];
  const applicants = users.filter(({ status }) => status === 'pending');
  const members = users.filter(({ status }) => status !== 'pending');
  const activeCount = members.filter(({ status }) => status === 'active').length;

  return (
    <ScreenContainer
      header={
        <TabHeader
          title="Company"
          subtitle={joinDetails(
            companyName,
            companyQuery.data && getTimeZoneName(companyQuery.data.timeZone),
          )}
          actions={
            <IconButton
              icon="create-outline"
              label="Edit company"
              onPress={() => router.navigate('/company/edit')}
            />
          }
        />
      }
    >
      {hasUsableData(companyQuery) ? (
        <PagedList
          query={{
            ...usersQuery,
            refetch: () => Promise.all([usersQuery.refetch(), companyQuery.refetch()]),
          }}
          items={searchMembers(members, searchText)}
          getItemKey={(member) => member.id}
          renderItem={(member) => <MemberRow member={member} />}
          emptyView={<NoResultsView />}
          header={
            <View style={styles.header}>
              <CompanyCodeCard company={companyQuery.data} />
              {applicants.length > 0 && <SectionHeading title="Join requests" />}
              {applicants.map((applicant) => (
                <JoinRequestCard key={applicant.id} applicant={applicant} />
              ))}
              <BlanketPermitsSection company={companyQuery.data} />
              <SectionHeading title="People" detail={usersQuery.data && `${activeCount} active`} />
              {members.length >= MIN_MEMBER_COUNT_FOR_SEARCH && (
                <SearchInput
                  label="Search people"
                  value={searchText}
                  onChangeText={setSearchText}
                />
              )}
            </View>
          }
        />
      ) : (
        <QueryView query={companyQuery}>{() => null}</QueryView>
      )}
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
});
