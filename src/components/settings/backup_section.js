import FileDown from 'lucide-react-native/icons/file-down';
import FileUp from 'lucide-react-native/icons/file-up';
import {observer} from 'mobx-react';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Cell} from '../cells/cell';
import {CellGroup} from '../cells/cell_group';
import {useStore} from '../hooks/use_store';
import {BackupResult} from './backup_result';

export const BackupSection = observer(function BackupSection() {
  const {backup} = useStore();
  const {t} = useTranslation();
  const [result, setResult] = useState(null);

  async function runOperation(startOperation) {
    setResult(null);
    const nextResult = await startOperation();
    if (nextResult.status !== 'cancelled') {
      setResult(nextResult);
    }
  }

  function getStateProps(operation) {
    if (backup.operation !== operation) {
      return {isDisabled: !backup.isAvailable};
    }
    if (backup.progress === null) {
      return {isBusy: true};
    }
    const percent = Math.round(backup.progress * 100);
    return {isBusy: true, value: t('backup.progress', {percent})};
  }

  return (
    <CellGroup title={t('backup.title')} footer={t('backup.footer')}>
      <Cell
        icon={FileUp}
        label={t('backup.export')}
        onPress={() => runOperation(backup.exportBackup)}
        {...getStateProps('export')}
      />
      <>
        <Cell
          icon={FileDown}
          label={t('backup.import')}
          onPress={() => runOperation(backup.importBackup)}
          {...getStateProps('import')}
        />
        {result && <BackupResult result={result} />}
      </>
    </CellGroup>
  );
});
