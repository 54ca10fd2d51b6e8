import { counted, type RentalImport } from '@fleet/domain';
import { useEffect } from 'react';
import { FileSteps } from '@/components/files/FileSteps';
import { useTableFile } from '@/components/files/useTableFile';
import { Button } from '@/components/kit/Button';
import { Page } from '@/components/kit/Page';
import { FilePreview } from '@/components/platform/log/FilePreview';
import type { PageProps } from '@/navigation/routes';

export function RentalImportScreen({ navigation }: PageProps<'RentalImport'>) {
  const file = useTableFile<RentalImport>('/platform/import');
  const { step } = file;
  const preview = step.name === 'preview' ? step.answer : null;
  const runId = step.name === 'done' ? step.answer.id : null;
  const changes = preview ? preview.imported + preview.updated : 0;
  const unanswered = preview?.sourceKnown ? null : 'Choose the platform first';
  const obstacle = changes === 0 ? 'Nothing new to import' : unanswered;

  useEffect(() => {
    if (runId) navigation.replace('SyncRun', { id: runId });
  }, [navigation, runId]);

  return (
    <Page
      title="Import from a file"
      footer={
        preview && (
          <Button
            label={obstacle ?? `Import ${counted(changes, 'rental')}`}
            icon="download-outline"
            busy={file.busy}
            disabled={obstacle !== null}
            onPress={file.commit}
          />
        )
      }
    >
      <FileSteps
        file={file}
        title="Rentals from a spreadsheet"
        message="Turo’s trip earnings export works as it comes. Any other CSV or Excel file needs an id, a plate, dates and a price. You see a preview first."
      />
      {preview && <FilePreview preview={preview} file={file} />}
    </Page>
  );
}
