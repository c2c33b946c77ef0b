import type { SyncStatus } from './sync-status';

/** What the status means while the device holds no story, in the user's words. */
export interface CloudCheckSummary {
  /** A cloud that could not be read is `unknown`, never `empty`. */
  outcome: 'pending' | 'empty' | 'unknown';
  title: string;
  message: string;
}

export function summarizeCloudCheck(
  status: SyncStatus,
  isICloud: boolean,
): CloudCheckSummary {
  const location = isICloud ? 'in your iCloud' : 'on your server';
  const { state } = status;
  if (state === 'checking' || state === 'syncing') {
    return {
      outcome: 'pending',
      title: 'Looking for\nyour story',
      message: 'If you’ve used Heartwood before, it will open in a moment.',
    };
  }
  if (state === 'off') {
    return describeEmptyCloud('Starting takes a minute.');
  }
  if (state === 'signedOut' && isICloud) {
    return describeEmptyCloud(
      'This phone isn’t signed in to iCloud, so we couldn’t look there.',
    );
  }
  if (state === 'upToDate' && status.unreadableObjectCount === 0) {
    return describeEmptyCloud(`There’s no story ${location} yet.`);
  }
  if (state === 'upToDate') {
    return {
      outcome: 'unknown',
      title: 'We couldn’t\nread your story',
      message: `The copy ${location} is damaged. To mend it, open Settings on a phone with your story. Tap “Your cloud”, then “Check now”.`,
    };
  }
  if (state === 'updateNeeded') {
    return {
      outcome: 'unknown',
      title: 'Update to open\nyour story',
      message: `The story ${location} was saved by a newer Heartwood. Update the app, and it will open.`,
    };
  }
  return {
    outcome: 'unknown',
    title: 'We couldn’t\nfinish looking',
    message: `There may still be a story ${location}. Check your connection, or go on: if it’s there, it will appear later.`,
  };
}

function describeEmptyCloud(cloudSentence: string): CloudCheckSummary {
  return {
    outcome: 'empty',
    title: 'Welcome',
    message: `Heartwood keeps the story of a life in photos, words and voices, to share as a book or a video. ${cloudSentence}`,
  };
}
