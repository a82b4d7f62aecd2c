import Download from 'lucide-react-native/icons/download';
import type { ReactElement } from 'react';
import { ListRow } from '../../../components/ListRow';
import { showFailureToast } from '../../../components/showFailureToast';
import { useExportData } from '../api/accountMutations';

export const ExportRow = (): ReactElement => {
  const dataExport = useExportData();
  return (
    <ListRow
      icon={Download}
      title="Export my data"
      subtitle="A file with all that we store about you"
      isLoading={dataExport.isPending}
      onPress={() =>
        dataExport.mutate(undefined, {
          onError: (error) => showFailureToast('Your data wasn’t exported', error),
        })
      }
    />
  );
};
