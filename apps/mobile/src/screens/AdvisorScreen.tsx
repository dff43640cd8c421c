import { Button } from '../components/Button';
import { PageHeader } from '../components/PageHeader';
import { ScreenLayout } from '../components/ScreenLayout';
import { StateView } from '../components/StateView';
import { useReviewCount } from '../hooks/reviews';
import type { TabScreenProps } from '../navigation/routes';

export function AdvisorScreen({ navigation }: TabScreenProps<'Advisor'>) {
  const reviewCount = useReviewCount().data;
  return (
    <ScreenLayout header={<PageHeader title="Advisor" />}>
      {reviewCount === 0 && (
        <StateView icon="ai" tone="ai" title="Add a few reviews first.">
          <Button label="Record a meal" onPress={() => navigation.navigate('Record', {})} />
        </StateView>
      )}
    </ScreenLayout>
  );
}
