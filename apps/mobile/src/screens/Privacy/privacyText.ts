import type { IconName } from '../../components/icons';
import { MAX_CONTEXT_REVIEW_COUNT, MAX_VOCABULARY_SIZE } from '../../domain/limits';

export interface PrivacySection {
  title: string;
  icon: IconName;
  paragraphs: string[];
  /** What each feature sends to the AI service. */
  requests?: { title: string; content: string }[];
}

// docs/privacy.md publishes the same text, and a test compares the two.
export const PRIVACY_SUMMARY =
  'Aftertaste has no account, no ads and no analytics, and your data is never sold.';

export const PRIVACY_SECTIONS: PrivacySection[] = [
  {
    title: 'What stays on your phone',
    icon: 'lock',
    paragraphs: [
      'Your restaurants, reviews, recordings, drafts and Advisor history are saved on your phone. We hold no copy. Searching sends nothing, and the microphone is on only while you record.',
    ],
  },
  {
    title: 'What goes to the AI service',
    icon: 'ai',
    paragraphs: [
      'Three features send audio or text to our AI service over an encrypted connection. No request carries an account, or an identifier for you or your phone.',
    ],
    requests: [
      {
        title: 'When you record a review',
        content: `The recording, its transcript and its date, with up to ${MAX_VOCABULARY_SIZE} of your restaurant names and ${MAX_VOCABULARY_SIZE} of your dish names, so that they’re spelled your way. A recording made offline is sent when you’re back online.`,
      },
      {
        title: 'When you ask the Advisor',
        content: `Your question, today’s date and up to ${MAX_CONTEXT_REVIEW_COUNT} of your latest reviews. For each review: the restaurant’s name, area and whether it’s closed, the date, dine-in or takeaway, the rating, the dishes and their verdicts, what to skip, and who it was for, including any names you wrote there.`,
      },
      {
        title: 'When a summary is written',
        content: `Up to ${MAX_CONTEXT_REVIEW_COUNT} of that restaurant’s reviews, with the same details plus what worked, your notes and your dish notes. This happens when you tap Refresh, and by itself when you view a restaurant whose reviews have changed, typed ones included.`,
      },
    ],
  },
  {
    title: 'What our server keeps',
    icon: 'clock',
    paragraphs: [
      'No audio and no text: both are gone as soon as it has answered, and neither is used to train AI.',
      'Like any online service, it sees your internet address. To limit abuse it counts requests under a scrambled form of that address, and deletes the count just after the minute ends. It also keeps hourly totals of requests and processing time, which say nothing about who made them.',
    ],
  },
  {
    title: 'Sync',
    icon: 'cloud',
    paragraphs: [
      'Sync is off until you turn it on. It copies your restaurants and reviews, with their transcripts and a random code for each phone, to your own iCloud on iPhone or Google Drive on Android. They don’t pass through our server, and we can’t read them. Apple’s or Google’s terms apply to that copy.',
      'Recordings, drafts, summaries and Advisor history aren’t synced. Turning sync off leaves the cloud copy in place.',
    ],
  },
  {
    title: 'Phone backups',
    icon: 'retry',
    paragraphs: [
      'An iPhone backup includes your notebook, even with sync off. Android leaves it out of cloud backups, and copies it only when you transfer directly to a new phone. Recordings are in neither.',
    ],
  },
  {
    title: 'Export and deletion',
    icon: 'export',
    paragraphs: [
      'Export CSV makes a file of your reviews that goes only where you share it. The latest one stays in the app’s temporary storage until you export again or delete all data.',
      'Deleting a review also deletes its recording. Delete all data empties the app on this phone. With sync on, it also deletes your restaurants and reviews from your cloud copy and your other phones. It can’t reach the drafts and Advisor history on those phones, earlier phone backups or files you’ve shared.',
    ],
  },
];
