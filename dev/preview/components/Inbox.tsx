import type { AppNotification } from '@aljihu/mobile/src/platform/Platform';
import type { ReactNode } from 'react';
import type { FakePlatform } from '../../fakes/createFakePlatform';
import { useInbox } from './useInbox';

const VISIBLE_ITEM_COUNT = 3;

function listLatestItems<Item>(items: Item[]): Item[] {
  return items.slice(-VISIBLE_ITEM_COUNT).reverse();
}

export function Inbox({ platform }: { platform: FakePlatform }): ReactNode {
  const { smsMessages, pushes } = useInbox(platform);
  const { notifications, liveActivity } = platform;
  const liveStatus = liveActivity.events.at(-1);

  function renderNotification(notification: AppNotification, index: number): ReactNode {
    return (
      <button
        key={index}
        className="list-item"
        onClick={() => notifications.tapNotification(notification)}
      >
        <strong>{notification.title}</strong>
        {notification.body}
      </button>
    );
  }

  return (
    <>
      <h2>Latest SMS</h2>
      {listLatestItems(smsMessages).map((sms, index) => (
        <div key={index} className="list-item">
          <strong>To {sms.phoneNumber}</strong>
          {sms.text}
        </div>
      ))}
      {liveStatus && liveStatus.type !== 'end' && (
        <>
          <h2>Lock Screen</h2>
          <div className="list-item">
            <strong>{liveStatus.title}</strong>
            {liveStatus.subtitle}
            <progress value={liveStatus.progress} />
          </div>
        </>
      )}
      {pushes.length > 0 && <h2>Latest pushes</h2>}
      {listLatestItems(pushes).map(renderNotification)}
      {notifications.schedule.length > 0 && <h2>Scheduled notifications</h2>}
      {listLatestItems(notifications.schedule).map(renderNotification)}
    </>
  );
}
