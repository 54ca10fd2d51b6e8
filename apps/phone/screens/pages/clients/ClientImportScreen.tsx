import { counted, type ClientImport } from '@fleet/domain';
import { ImportReport } from '@/components/clients/ImportReport';
import { FileSteps } from '@/components/files/FileSteps';
import { useTableFile } from '@/components/files/useTableFile';
import { Button } from '@/components/kit/Button';
import { Notice } from '@/components/kit/Notice';
import { Page } from '@/components/kit/Page';
import type { PageProps } from '@/navigation/routes';

const TITLE = 'Import clients';

export function ClientImportScreen({ navigation }: PageProps<'ClientImport'>) {
  const file = useTableFile<ClientImport>('/clients/import');
  const { step } = file;
  const steps = (
    <FileSteps
      file={file}
      title="Bring your client list"
      message="An Excel or CSV file with a heading above each column. You see what will happen before anything is saved."
    />
  );
  if (!('answer' in step)) return <Page title={TITLE}>{steps}</Page>;

  const { imported, updated, layout } = step.answer;
  const isDone = step.name === 'done';
  const changes = imported + updated;
  const notice = isDone ? (
    <Notice
      kind="success"
      title="Imported"
      message={`${counted(imported, 'client')} added, ${counted(updated, 'record')} filled in.`}
    />
  ) : (
    <Notice
      title={changes > 0 ? 'Nothing is saved yet' : 'Nothing to import'}
      message={
        changes > 0
          ? 'A known client only has their blanks filled in.'
          : 'Every row is already known or cannot be used.'
      }
      action={{ label: 'Change columns', onPress: () => file.changeColumns(layout) }}
    />
  );
  const footer =
    isDone || changes === 0 ? (
      <Button label="Done" onPress={navigation.goBack} />
    ) : (
      <Button
        icon="checkmark"
        label={`Import ${counted(changes, 'client')}`}
        busy={file.busy}
        onPress={file.commit}
      />
    );

  return (
    <Page title={TITLE} scroll={false} footer={footer}>
      <ImportReport
        report={step.answer}
        header={
          <>
            {steps}
            {notice}
          </>
        }
      />
    </Page>
  );
}
