import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import ConfirmDialog from '../../components/ConfirmDialog';
import IconButton from '../../components/IconButton';
import { useCloseEditor } from '../../hooks/forms/useCloseEditor';
import { useDeleteOfferMutation } from '../../hooks/staff/useOfferMutations';
import { useErrorMessages } from '../../hooks/useErrorMessages';

interface DeleteOfferButtonProps {
  offerId: string;
  onDeleted: () => void;
}

export default function DeleteOfferButton({
  offerId,
  onDeleted,
}: DeleteOfferButtonProps): ReactElement {
  const { t } = useTranslation();
  const { getErrorMessage } = useErrorMessages();
  const closeEditor = useCloseEditor();
  const mutation = useDeleteOfferMutation(offerId);
  const [isConfirming, setIsConfirming] = useState(false);

  function openDialog(): void {
    mutation.reset();
    setIsConfirming(true);
  }

  function deleteOffer(): void {
    mutation.mutate(undefined, {
      onSuccess: () => {
        setIsConfirming(false);
        onDeleted();
        closeEditor(t('offerEditor.done.delete'));
      },
    });
  }

  return (
    <>
      <IconButton
        icon={Trash}
        color="danger"
        label={t('offerEditor.delete.label')}
        onPress={openDialog}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t('offerEditor.delete.title')}
          message={t('offerEditor.delete.message')}
          confirmLabel={t('offerEditor.delete.confirm')}
          isDestructive
          isLoading={mutation.isPending}
          errorMessage={mutation.error ? getErrorMessage(mutation.error) : undefined}
          onConfirm={deleteOffer}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
