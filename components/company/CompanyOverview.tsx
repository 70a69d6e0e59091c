import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import type { CompanyResponse, UserResponse } from '../../services/api/generated';
import { BlanketPermitsSection } from '../permits/BlanketPermitsSection';
import { SectionHeading } from '../ui/SectionHeading';
import { CompanyCodeCard } from './CompanyCodeCard';
import { JoinRequestCard } from './JoinRequestCard';

interface CompanyOverviewProps {
  company: CompanyResponse;
  users: UserResponse[];
}

/** Everything on the Company tab above its list of people. */
export function CompanyOverview({ company, users }: CompanyOverviewProps): ReactElement {
  const applicants = users.filter(({ status }) => status === 'pending');
  const activeCount = users.filter(({ status }) => status === 'active').length;

  return (
    <View style={styles.sections}>
      <CompanyCodeCard company={company} />
      {applicants.length > 0 && <SectionHeading title="Join requests" />}
      {applicants.map((applicant) => (
        <JoinRequestCard key={applicant.id} applicant={applicant} />
      ))}
      <BlanketPermitsSection company={company} />
      <SectionHeading title="People" detail={`${activeCount} active`} />
    </View>
  );
}

const styles = StyleSheet.create({
  sections: { gap: spacing.md },
});
