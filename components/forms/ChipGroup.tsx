import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import FormGroup from '../FormGroup';

interface ChipGroupProps {
  label: string;
  hint?: string;
  role: 'radiogroup' | 'group';
  children: ReactNode;
}

/** A labelled, wrapping row of `ChoiceChip`s. */
export default function ChipGroup({ label, hint, role, children }: ChipGroupProps): ReactElement {
  return (
    <FormGroup label={label} hint={hint}>
      <View role={role} aria-label={label} className="flex-row flex-wrap gap-x-2">
        {children}
      </View>
    </FormGroup>
  );
}
