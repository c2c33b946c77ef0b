import HandHeart from 'lucide-react-native/icons/hand-heart';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { RelationQualifier } from '@/domain/family/graph';
import type { PlacementKind } from '@/domain/family/placement';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { SwitchRow } from '../../ui/SwitchRow';

const COUPLE_OPTIONS = [
  { value: null, label: 'Partners' },
  { value: 'married', label: 'Married' },
  { value: 'former', label: 'Separated' },
] as const;

interface QualifierFieldProps {
  kind: PlacementKind;
  value: RelationQualifier;
  onChange: (qualifier: RelationQualifier) => void;
}

/** A row of a ListGroup that says what kind of couple two people are, or that a link is by adoption. */
export function QualifierField({
  kind,
  value,
  onChange,
}: QualifierFieldProps): ReactNode {
  return kind === 'partner' ? (
    <View className="border-t border-border p-3">
      <SegmentedControl<RelationQualifier>
        label="What kind of couple?"
        options={COUPLE_OPTIONS}
        value={value}
        onChange={onChange}
      />
    </View>
  ) : (
    <SwitchRow
      icon={HandHeart}
      title="By adoption"
      isOn={value === 'adoptive'}
      onChange={isOn => onChange(isOn ? 'adoptive' : null)}
    />
  );
}
