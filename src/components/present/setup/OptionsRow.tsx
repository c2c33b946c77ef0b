import Captions from 'lucide-react-native/icons/captions';
import Mic from 'lucide-react-native/icons/mic';
import Quote from 'lucide-react-native/icons/quote';
import Repeat from 'lucide-react-native/icons/repeat';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState, type ReactNode } from 'react';
import type { SlideshowPreferences } from '@/domain/present/slideshow';
import { joinDetails } from '@/domain/text';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { Sheet } from '../../ui/Sheet';
import { SwitchRow } from '../../ui/SwitchRow';

const OPTIONS = [
  {
    key: 'playsVoice',
    icon: Mic,
    label: 'Voice',
    title: 'With their voice',
    subtitle: 'Plays each moment’s recording',
  },
  {
    key: 'showsWords',
    icon: Quote,
    label: 'Words',
    title: 'Opening words',
    subtitle: 'As many as there’s time to read',
  },
  {
    key: 'showsCaptions',
    icon: Captions,
    label: 'Captions',
    title: 'Photo captions',
    subtitle: 'Under each photo that has one',
  },
  {
    key: 'isRepeating',
    icon: Repeat,
    label: 'Repeat',
    title: 'Repeat',
    subtitle: 'Plays on and on, for a party',
  },
] as const;

interface OptionsRowProps {
  preferences: SlideshowPreferences;
  onChange: (preferences: SlideshowPreferences) => void;
}

export function OptionsRow({
  preferences,
  onChange,
}: OptionsRowProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const labels = OPTIONS.filter(({ key }) => preferences[key]).map(
    ({ label }) => label,
  );
  return (
    <>
      <ListRow
        icon={SlidersHorizontal}
        title="Options"
        value={labels.length > 0 ? joinDetails(labels) : 'None'}
        onPress={() => setIsOpen(true)}
      />
      <Sheet title="Options" isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <ListGroup footer="A moment without a photo always shows its opening words.">
          {OPTIONS.map(({ key, icon, title, subtitle }) => (
            <SwitchRow
              key={key}
              icon={icon}
              title={title}
              subtitle={subtitle}
              isOn={preferences[key]}
              onChange={isOn => onChange({ ...preferences, [key]: isOn })}
            />
          ))}
        </ListGroup>
      </Sheet>
    </>
  );
}
