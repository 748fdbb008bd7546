import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { deleteMedia } from '../../services/media/mediaCommands';
import { useServices } from '../../store/hooks';
import { ConfirmDialog, useToast } from '../common';

interface Props {
  entityId: string;
  onClose(): void;
  onDeleted?(): void;
}

export function DeleteMediaDialog({ entityId, onClose, onDeleted }: Props): ReactNode {
  const { t } = useTranslation();
  const { session } = useServices();
  const { showError, showToast } = useToast();
  const [isDeleting, setIsDeleting] = useState(false);

  async function confirmDeletion(): Promise<void> {
    setIsDeleting(true);
    try {
      await deleteMedia(session.getWorkspace(), entityId);
      showToast({ message: t('media.viewer.deleted') });
      onDeleted?.();
    } catch (error) {
      showError(error);
    }
    onClose();
  }

  return (
    <ConfirmDialog
      isDestructive
      title={t('media.viewer.deleteTitle')}
      message={t('media.viewer.deleteMessage')}
      confirmLabel={t('media.viewer.confirmDeletion')}
      isLoading={isDeleting}
      onConfirm={confirmDeletion}
      onCancel={onClose}
    />
  );
}
