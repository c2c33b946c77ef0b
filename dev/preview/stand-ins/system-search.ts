import type { LinkSource } from '@/services/link-source';
import type { SystemIndex, SystemIndexItem } from '@/services/search';

/** Keeps its items in `window.systemIndexItems`, for the console and the journeys. */
export function createBrowserSystemIndex(): SystemIndex {
  const systemIndexItems = new Map<string, SystemIndexItem>();
  Object.assign(window, { systemIndexItems });
  return {
    isAvailable: () => Promise.resolve(true),
    upsertItems: items => {
      for (const item of items) systemIndexItems.set(item.id, item);
      return Promise.resolve();
    },
    removeItems: ids => {
      for (const id of ids) systemIndexItems.delete(id);
      return Promise.resolve();
    },
    clearIndex: () => {
      systemIndexItems.clear();
      return Promise.resolve();
    },
  };
}

/** Takes a deep link from the page's fragment, as in `#heartwood://moment/<id>`. */
export function createBrowserLinkSource(): LinkSource {
  return {
    subscribe: listener => {
      const consumeFragment = (): void => {
        const url = location.hash.slice(1);
        if (url === '') return;
        history.replaceState(null, '', location.pathname + location.search);
        listener(url);
      };
      consumeFragment();
      addEventListener('hashchange', consumeFragment);
      return () => removeEventListener('hashchange', consumeFragment);
    },
  };
}
