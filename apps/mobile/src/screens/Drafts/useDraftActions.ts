import type { Draft } from '../../domain/types';
import { useIsOnline } from '../../hooks/connectivity';
import { useDraftQueue } from '../../hooks/DraftQueueProvider';
import { useDeleteDraft } from '../../hooks/drafts';
import { useServices } from '../../services/ServicesContext';

/** Retry and delete, with their dialogs. */
export function useDraftActions(draft: Draft) {
  const { dialogs } = useServices();
  const queue = useDraftQueue();
  const deleteDraft = useDeleteDraft();
  const isOnline = useIsOnline();

  const showFailure = () =>
    dialogs.showMessage('That didn’t work', 'Your phone may be out of space. Try again.');

  async function retryDraft(): Promise<void> {
    try {
      await queue.retryDraft(draft.id);
    } catch {
      return showFailure();
    }
    if (!isOnline) {
      await dialogs.showMessage(
        'You’re still offline',
        'This voice note will be written up as soon as you’re back online.',
      );
    }
  }

  async function confirmDelete(): Promise<void> {
    const isConfirmed = await dialogs.requestConfirmation({
      title: 'Delete this voice note?',
      message: 'It hasn’t been saved as a review, and the recording will be gone for good.',
      confirmLabel: 'Delete',
      cancelLabel: 'Keep',
      isDestructive: true,
    });
    if (isConfirmed) await deleteDraft.mutateAsync(draft.id).catch(showFailure);
  }

  return {
    canRetry: draft.status === 'pending' || draft.status === 'failed',
    retryDraft,
    confirmDelete,
  };
}
