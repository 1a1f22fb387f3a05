import PackageX from 'lucide-react-native/icons/package-x';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ActionButton from '../../components/ActionButton';
import StatusMessage from '../../components/StatusMessage';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { CartChange } from '../../utils/cart';
import { describeCartChanges } from './describeCartChanges';

/** `changes` explains a cart that became empty because its boxes went off sale. */
export default function EmptyCart({ changes }: { changes: CartChange[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { title, message } = describeCartChanges(t, changes);
  useAnnouncement(message);
  const browseButton = (
    <ActionButton
      label={t('cart.browse')}
      onPress={() => navigation.navigate('Tabs', { screen: 'Catalog' })}
    />
  );

  if (changes.length === 0) {
    return (
      <StatusMessage
        icon={ShoppingBag}
        title={t('cart.empty.title')}
        description={t('cart.empty.description')}
      >
        {browseButton}
      </StatusMessage>
    );
  }
  return (
    <StatusMessage icon={PackageX} tone="warning" title={title} description={message}>
      {browseButton}
    </StatusMessage>
  );
}
