import {
  addActivityTokenListener,
  startActivity,
  stopActivity,
  updateActivity,
  type LiveActivityState,
} from 'expo-live-activity';
import { themes } from '../../constants/theme';
import type { KeyValueStorage, LiveActivity, LiveActivityContent } from '../Platform';

const { colors } = themes.dark;
const APPEARANCE = {
  backgroundColor: colors.navy,
  titleColor: colors.onNavy,
  subtitleColor: colors.onNavySecondary,
  progressViewTint: colors.green,
};

function getStorageKey(transactionId: string): string {
  return `liveActivity.${transactionId}`;
}

function createState({ title, subtitle, progress }: LiveActivityContent): LiveActivityState {
  return { title, subtitle, progressBar: { progress } };
}

/** The library throws when Live Activities are turned off or the activity has already ended. */
function callIfAvailable<Result>(callLibrary: () => Result): Result | null {
  try {
    return callLibrary();
  } catch {
    return null;
  }
}

/** An activity outlives the app's process, so storage keeps its id for the next start. */
export function createIosLiveActivity(storage: KeyValueStorage): LiveActivity {
  const activityIds = new Map<string, string>();

  async function restoreActivityId(transactionId: string): Promise<void> {
    const activityId = await storage.getItem(getStorageKey(transactionId));
    if (activityId) {
      activityIds.set(transactionId, activityId);
    }
  }

  async function createActivity(content: LiveActivityContent): Promise<void> {
    const { transactionId } = content;
    // The widget prefixes deepLinkUrl with the app's scheme.
    const options = { ...APPEARANCE, deepLinkUrl: `receipt/${transactionId}` };
    const activityId = callIfAvailable(() => startActivity(createState(content), options));
    if (activityId) {
      activityIds.set(transactionId, activityId);
      await storage.setItem(getStorageKey(transactionId), activityId);
    }
  }

  return {
    async showStatus(content) {
      await restoreActivityId(content.transactionId);
      const activityId = activityIds.get(content.transactionId);
      if (activityId) {
        callIfAvailable(() => void updateActivity(activityId, createState(content)));
      } else {
        await createActivity(content);
      }
    },

    async endStatus(content) {
      await restoreActivityId(content.transactionId);
      const activityId = activityIds.get(content.transactionId);
      if (activityId) {
        callIfAvailable(() => void stopActivity(activityId, createState(content)));
        await storage.removeItem(getStorageKey(content.transactionId));
      }
    },

    subscribeToToken(listener) {
      const subscription = addActivityTokenListener((event) => {
        for (const [transactionId, activityId] of activityIds) {
          if (activityId === event.activityID) {
            listener({ transactionId, token: event.activityPushToken });
          }
        }
      });
      return () => subscription?.remove();
    },
  };
}
