import Navigation from 'lucide-react-native/icons/navigation';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import PositionPrompt from '../../components/catalog/PositionPrompt';
import Icon from '../../components/Icon';
import IconButton from '../../components/IconButton';
import ThemedText from '../../components/ThemedText';
import { usePosition } from '../../contexts/PositionContext';
import { useStoredState } from '../../hooks/useStoredState';

/** Invites the user to share the position until they answer the prompt or hide the hint. */
export default function PositionHint(): ReactElement {
  const { t } = useTranslation();
  const { status } = usePosition();
  const [isHidden, setIsHidden] = useStoredState('isPositionHintHidden', false);
  const [isPromptOpen, setIsPromptOpen] = useState(false);
  return (
    <>
      {status === 'requestable' && !isHidden && (
        <View className="mx-5 mb-3 flex-row items-center rounded-field bg-accent-tint">
          <Pressable
            role="button"
            onPress={() => setIsPromptOpen(true)}
            className="min-h-11 flex-1 flex-row items-center gap-2.5 py-1 pl-3.5 active:opacity-60"
          >
            <Icon icon={Navigation} size={16} color="accent" />
            <ThemedText variant="label" color="accent" className="flex-1">
              {t('catalog.position.hint')}
            </ThemedText>
          </Pressable>
          <IconButton
            icon={X}
            color="muted"
            label={t('catalog.position.hideHint')}
            onPress={() => setIsHidden(true)}
          />
        </View>
      )}
      {isPromptOpen && <PositionPrompt onClose={() => setIsPromptOpen(false)} />}
    </>
  );
}
