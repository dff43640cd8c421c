import { useEffect } from 'react';
import { BackHandler, ScrollView } from 'react-native';

import { Button } from '../components/Button';
import { BarButton, NavigationBar } from '../components/NavigationBar';
import { ScreenLayout } from '../components/ScreenLayout';
import { useAnnouncement } from '../components/useAnnouncement';
import { useUpdateSettings } from '../hooks/settings';
import { useServices } from '../services/ServicesContext';
import { ONBOARDING_CARDS } from './Onboarding/onboardingCards';
import { OnboardingPage } from './Onboarding/OnboardingPage';
import { PageIndicator } from './Onboarding/PageIndicator';
import { SyncChoice } from './Onboarding/SyncChoice';
import { usePager } from './Onboarding/usePager';

const PAGE_COUNT = ONBOARDING_CARDS.length;

export function OnboardingScreen() {
  const { dialogs } = useServices();
  const updateSettings = useUpdateSettings();
  const { pageIndex, scrollToPage, scrollViewProps } = usePager(PAGE_COUNT);
  const isLastPage = pageIndex === PAGE_COUNT - 1;
  useAnnouncement(ONBOARDING_CARDS[pageIndex]?.title);

  useEffect(() => {
    if (pageIndex === 0) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      scrollToPage(pageIndex - 1);
      return true;
    });
    return () => subscription.remove();
  });

  // The navigator replaces this screen with Home when the setting changes.
  function finishOnboarding(): void {
    updateSettings
      .mutateAsync({ onboardingDone: true })
      .catch(() =>
        dialogs.showMessage(
          'Couldn’t get started',
          'Check that this phone has free space, then try again.',
        ),
      );
  }

  return (
    <ScreenLayout
      isScrollable={false}
      header={
        <NavigationBar
          trailing={!isLastPage && <BarButton label="Skip" onPress={finishOnboarding} />}
        />
      }
      footer={
        <>
          <PageIndicator pageIndex={pageIndex} pageCount={PAGE_COUNT} />
          <Button
            label={isLastPage ? 'Get started' : 'Next'}
            onPress={isLastPage ? finishOnboarding : () => scrollToPage(pageIndex + 1)}
          />
        </>
      }
    >
      <ScrollView testID="onboardingPager" tabIndex={0} {...scrollViewProps}>
        {ONBOARDING_CARDS.map((card, index) => (
          <OnboardingPage key={card.title} card={card} isCurrent={index === pageIndex}>
            {index === PAGE_COUNT - 1 && <SyncChoice isDisabled={!isLastPage} />}
          </OnboardingPage>
        ))}
      </ScrollView>
    </ScreenLayout>
  );
}
