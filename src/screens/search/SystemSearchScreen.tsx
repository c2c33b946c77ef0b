import Lock from 'lucide-react-native/icons/lock';
import Mic from 'lucide-react-native/icons/mic';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { SearchableCategories } from '@/components/search/SearchableCategories';
import { SYSTEM_SEARCH_TITLE } from '@/components/search/SystemSearchRow';
import { Callout } from '@/components/ui/Callout';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListGroup } from '@/components/ui/ListGroup';
import { Screen, ScreenBody } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { StackHeader } from '@/components/ui/StackHeader';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useIsSystemIndexAvailable } from '@/hooks/search/use-system-search';
import { useSetSetting, useSetting } from '@/hooks/use-setting';
import { IS_SYSTEM_INDEX_ENABLED } from '@/lib/search/system-index';

export function SystemSearchScreen(): ReactNode {
  return (
    <Screen>
      <StackHeader title={SYSTEM_SEARCH_TITLE} />
      <ScreenBody>
        <SystemSearchSettings />
      </ScreenBody>
    </Screen>
  );
}

function SystemSearchSettings(): ReactNode {
  const isAvailable = useIsSystemIndexAvailable();
  const isEnabled = useSetting(IS_SYSTEM_INDEX_ENABLED);
  const setIsEnabled = useSetSetting(IS_SYSTEM_INDEX_ENABLED);

  if (isAvailable === undefined || isEnabled === undefined) {
    return <Skeleton className="h-14" />;
  }
  if (!isAvailable) {
    return (
      <EmptyState
        icon={SearchX}
        title="Not on this phone"
        message="This phone’s own search can’t look inside apps. You can still find every moment in Heartwood’s Search tab."
      />
    );
  }
  return (
    <>
      <ListGroup footer="Your phone’s own search and assistant can then find moments in the story that’s open. Anyone who can unlock the phone will see what they find, even with the app lock on.">
        <SwitchRow
          title="Let my phone find moments"
          isOn={isEnabled}
          onChange={setIsEnabled}
        />
      </ListGroup>
      <Callout
        icon={Lock}
        title="Private moments are never included"
        message="The searching happens on this phone. Turn it off, and your phone forgets every moment at once."
      />
      <SearchableCategories />
      {isEnabled && Platform.OS === 'ios' && (
        <Callout
          icon={Mic}
          title="Try asking Siri"
          message="Say “Ask Heartwood about my story”, then “When did we get married?”"
        />
      )}
    </>
  );
}
