import { useNavigation } from '@react-navigation/native';
import type { ComponentProps } from 'react';

import { Banner } from '../../components/Banner';
import { formatCount } from '../../components/labels';
import type { Draft } from '../../domain/types';
import { useIsOnline } from '../../hooks/connectivity';
import { useDrafts } from '../../hooks/drafts';
import { useOpenDraft } from './useOpenDraft';

/** Describes the drafts that most need the user: ready ones, then failed ones, then the rest. */
function describeDrafts(drafts: Draft[], isOnline: boolean): ComponentProps<typeof Banner> {
  const readyCount = drafts.filter(({ status }) => status === 'done').length;
  const failedCount = drafts.filter(({ status }) => status === 'failed').length;
  const formatNotes = (count: number) => formatCount(count, 'voice note');

  if (readyCount > 0) {
    return { tone: 'ai', icon: 'ai', message: `${formatNotes(readyCount)} ready to check` };
  }
  if (failedCount > 0) {
    const message = `${formatNotes(failedCount)} couldn’t be written up`;
    return { tone: 'error', icon: 'warning', message };
  }
  return isOnline
    ? { icon: 'clock', message: `Writing up ${formatNotes(drafts.length)}` }
    : {
        tone: 'neutral',
        icon: 'offline',
        message: `${formatNotes(drafts.length)} waiting for a connection`,
      };
}

/** Opens the only draft, or the list of several. It renders nothing without drafts. */
export function DraftsBanner() {
  const navigation = useNavigation();
  const openDraft = useOpenDraft();
  const isOnline = useIsOnline();
  const drafts = useDrafts().data ?? [];
  const [newestDraft] = drafts;

  if (newestDraft === undefined) {
    return null;
  }
  return (
    <Banner
      {...describeDrafts(drafts, isOnline)}
      onPress={() => (drafts.length === 1 ? openDraft(newestDraft) : navigation.navigate('Drafts'))}
    />
  );
}
