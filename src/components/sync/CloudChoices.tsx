import { useNavigation } from '@react-navigation/native';
import Cloud from 'lucide-react-native/icons/cloud';
import KeyRound from 'lucide-react-native/icons/key-round';
import Plus from 'lucide-react-native/icons/plus';
import Server from 'lucide-react-native/icons/server';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState, type ReactNode } from 'react';
import { formatServerAddress } from '@/domain/server-address';
import { useServices } from '@/hooks/use-services';
import type { CloudConfig } from '@/lib/cloud/cloud-config';
import { ChoiceRow } from '../ui/ChoiceRow';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';

interface CloudChoicesProps {
  config: CloudConfig;
  onChooseICloud: () => void;
  onSetUpServer: () => void;
  onChooseNone: () => void;
}

export function CloudChoices({
  config,
  onChooseICloud,
  onSetUpServer,
  onChooseNone,
}: CloudChoicesProps): ReactNode {
  const { iCloudDrive } = useServices();
  const [isServerMenuOpen, setIsServerMenuOpen] = useState(false);
  return (
    <>
      <ListGroup
        title="Keep a copy in"
        footer="Every story on this phone goes to the cloud you choose. We run no servers, and can’t see any of it."
      >
        {iCloudDrive && (
          <ChoiceRow
            title="iCloud"
            subtitle="Your own Apple account"
            icon={Cloud}
            isSelected={config.kind === 'icloud'}
            onPress={() => config.kind !== 'icloud' && onChooseICloud()}
          />
        )}
        <ChoiceRow
          title="A family server"
          subtitle={
            config.kind === 'server'
              ? formatServerAddress(config.serverUrl)
              : 'One that your family runs'
          }
          icon={Server}
          isSelected={config.kind === 'server'}
          onPress={() => setIsServerMenuOpen(true)}
        />
        {/* A connected server has its own row for this, "Disconnect this phone". */}
        {config.kind !== 'server' && (
          <ChoiceRow
            title="No cloud"
            subtitle="This phone only"
            icon={Smartphone}
            isSelected={config.kind === 'none'}
            onPress={() => config.kind !== 'none' && onChooseNone()}
          />
        )}
      </ListGroup>
      <ServerMenu
        isOpen={isServerMenuOpen}
        onClose={() => setIsServerMenuOpen(false)}
        onSetUp={onSetUpServer}
      />
    </>
  );
}

function ServerMenu({
  onSetUp,
  ...props
}: {
  isOpen: boolean;
  onClose: () => void;
  onSetUp: () => void;
}): ReactNode {
  const navigation = useNavigation();

  function closeAndRun(action: () => void): void {
    props.onClose();
    action();
  }

  return (
    <Sheet {...props} title="A family server">
      <ListGroup>
        <ListRow
          title="Set it up with a setup code"
          subtitle="If this is your first phone to use it"
          icon={Plus}
          onPress={() => closeAndRun(onSetUp)}
        />
        <ListRow
          title="Join with my 12 words"
          subtitle="If you’ve set it up before"
          icon={KeyRound}
          onPress={() => closeAndRun(() => navigation.navigate('JoinServer'))}
        />
      </ListGroup>
    </Sheet>
  );
}
