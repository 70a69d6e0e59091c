import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import { useSafetyCategoryParam } from '../../hooks/useSafetyDraft';
import { DetailHeader } from '../ui/DetailHeader';
import { ScreenContainer } from '../ui/ScreenContainer';
import { ScrollContent } from '../ui/ScrollContent';
import { CategoryList } from './CategoryList';
import { SafetyReportForm } from './SafetyReportForm';

export function NewSafetyReportScreen(): ReactElement {
  const router = useRouter();
  const category = useSafetyCategoryParam();
  if (category) {
    return <SafetyReportForm key={category} category={category} />;
  }
  return (
    <ScreenContainer
      header={<DetailHeader title="Safety report" subtitle="What are you reporting?" />}
    >
      <ScrollContent>
        <CategoryList onSelect={(selection) => router.setParams({ category: selection })} />
      </ScrollContent>
    </ScreenContainer>
  );
}
