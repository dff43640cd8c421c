import { ListScreenLayout } from '../components/ListScreenLayout';
import { PageIntroduction } from '../components/PageIntroduction';
import { PrivacySectionView } from './Privacy/PrivacySectionView';
import { PRIVACY_SECTIONS, PRIVACY_SUMMARY } from './Privacy/privacyText';

export function PrivacyScreen() {
  return (
    <ListScreenLayout
      title="Privacy"
      // The page has no control, so a hardware keyboard needs to focus the list to scroll it.
      tabIndex={0}
      data={PRIVACY_SECTIONS}
      keyExtractor={(section) => section.title}
      renderItem={({ item }) => <PrivacySectionView {...item} />}
      ListHeaderComponent={<PageIntroduction title="Privacy" message={PRIVACY_SUMMARY} />}
    />
  );
}
