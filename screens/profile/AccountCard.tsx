import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Card from '../../components/Card';
import ConfirmDialog from '../../components/ConfirmDialog';
import MenuRow from '../../components/MenuRow';
import { useSignOut } from '../../hooks/account/useSignOut';
import { useAppNavigation } from '../../hooks/useAppNavigation';

export default function AccountCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const signOut = useSignOut();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <Card className="px-4 py-1">
      <MenuRow
        hasDivider
        icon={LogOut}
        title={t('profile.signOut.action')}
        onPress={() => setIsConfirming(true)}
      />
      <MenuRow
        icon={Trash}
        title={t('profile.deletion.title')}
        onPress={() => navigation.navigate('DeleteAccount')}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t('profile.signOut.title')}
          message={t('profile.signOut.message')}
          confirmLabel={t('profile.signOut.action')}
          onConfirm={signOut}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </Card>
  );
}
