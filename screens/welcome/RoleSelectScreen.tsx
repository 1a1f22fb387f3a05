import { clsx } from 'clsx';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Store from 'lucide-react-native/icons/store';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import ActionButton from '../../components/ActionButton';
import Icon from '../../components/Icon';
import ThemedText from '../../components/ThemedText';
import { useSignInFlow } from '../../contexts/SignInFlowContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { type Role, ROLES } from '../../shared/contract/accounts';
import SignInStep from './SignInStep';

const ROLE_ICONS = { buyer: ShoppingBag, staff: Store };

function RoleOption({ role }: { role: Role }): ReactElement {
  const { t } = useTranslation();
  const { role: selectedRole, setRole } = useSignInFlow();
  const isSelected = role === selectedRole;
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      onPress={() => setRole(role)}
      className={clsx(
        'gap-1 rounded-card border-2 p-4 active:opacity-80',
        isSelected ? 'border-accent bg-accent-tint' : 'border-divider bg-surface',
      )}
    >
      <View className="mb-1 flex-row items-center gap-3">
        <View
          className={clsx(
            'h-11 w-11 items-center justify-center rounded-field',
            isSelected ? 'bg-accent' : 'bg-surface-muted',
          )}
        >
          <Icon icon={ROLE_ICONS[role]} size={22} color={isSelected ? 'inverse' : 'body'} />
        </View>
        <ThemedText variant="title" className="flex-1">
          {t(`common.role.${role}`)}
        </ThemedText>
        <Icon
          icon={isSelected ? CircleCheck : Circle}
          size={24}
          color={isSelected ? 'accent' : 'inputBorder'}
        />
      </View>
      <ThemedText color="body">{t(`welcome.role.${role}`)}</ThemedText>
    </Pressable>
  );
}

export default function RoleSelectScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <SignInStep
      step={1}
      title={t('welcome.role.title')}
      description={t('welcome.role.description')}
      footer={
        <ActionButton
          label={t('common.continue')}
          onPress={() => navigation.navigate('PhoneEntry')}
        />
      }
    >
      <View role="radiogroup" aria-label={t('welcome.role.title')} className="gap-3">
        {ROLES.map(role => (
          <RoleOption key={role} role={role} />
        ))}
      </View>
    </SignInStep>
  );
}
