import { useTranslation } from 'react-i18next';
import { useSnackbar } from '@/contexts/SnackbarContext';

/** Returns a function that awaits a write to the phone, shows its failure, and says whether it succeeded. */
export function useDeviceWrite(): (write: Promise<void>) => Promise<boolean> {
  const { t } = useTranslation();
  const { showError } = useSnackbar();
  return (write) =>
    write.then(
      () => true,
      (error) => {
        showError({ title: t('sync.saveError'), error });
        return false;
      },
    );
}
