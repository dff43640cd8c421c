import { DraftsBanner } from './DraftsBanner';

export function DraftsSection() {
  return <DraftsBanner />;
}
