import type { LucideIcon } from 'lucide-react-native';
import Store from 'lucide-react-native/icons/store';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ELEVATION } from '../../theme/elevation';
import Icon from '../Icon';

/** Points at the center of its parent, where a map that fills the parent has its camera. */
export default function CenterPin({ icon = Store }: { icon?: LucideIcon }): ReactElement {
  return (
    <View pointerEvents="none" className="absolute inset-x-0 top-0 h-1/2 items-center justify-end">
      <View className="absolute -bottom-1 h-2 w-4 rounded-full bg-black/20" />
      <View
        className="h-11 w-11 items-center justify-center rounded-full border-[3px] border-surface bg-accent"
        style={ELEVATION.high}
      >
        <Icon icon={icon} color="inverse" />
      </View>
      <View className="h-3 w-[3px] rounded-b-full bg-accent" />
    </View>
  );
}
