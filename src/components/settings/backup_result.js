import {MAX_NOTE_COUNT} from '@paperpin/protocol/note_limits';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useTranslation} from 'react-i18next';

import {MAX_BACKUP_MEGABYTES} from '../../utils/backup_format';
import {CellBanner} from '../cells/cell_banner';

const FAILURE_KEYS = {
  nothingToExport: 'backup.nothingToExport',
  exportTooLarge: 'backup.exportTooLarge',
  exportFailed: 'backup.exportFailed',
  unreadable: 'backup.unreadable',
  tooLarge: 'backup.tooLarge',
  foreign: 'backup.foreign',
  corrupt: 'backup.corrupt',
  newerFormat: 'backup.newerFormat',
  invalidNote: 'backup.invalidNote',
};

function formatExportResult({exportedCount, omittedCount}, t) {
  return {
    hasFailure: omittedCount > 0,
    lines: [
      t('backup.exported', {count: exportedCount}),
      omittedCount > 0 && t('backup.omitted', {count: omittedCount}),
    ],
  };
}

function formatImportResult(result, t) {
  const {activeCount, trashedCount, skippedCount, overLimitCount, isSaved} =
    result;
  const hasNewNotes = activeCount + trashedCount + overLimitCount > 0;
  return {
    hasFailure: overLimitCount > 0 || !isSaved,
    lines: [
      !hasNewNotes && t('backup.nothingAdded'),
      activeCount > 0 && t('backup.added', {count: activeCount}),
      trashedCount > 0 && t('backup.addedToTrash', {count: trashedCount}),
      skippedCount > 0 && t('backup.skipped', {count: skippedCount}),
      overLimitCount > 0 &&
        t('backup.overLimit', {count: overLimitCount, limit: MAX_NOTE_COUNT}),
      !isSaved && t('common.writeFailed'),
    ],
  };
}

function formatResult(result, t) {
  if (result.status === 'exported') {
    return formatExportResult(result, t);
  }
  if (result.status === 'imported') {
    return formatImportResult(result, t);
  }
  const message = t(FAILURE_KEYS[result.status], {
    noteNumber: result.noteNumber,
    maxMegabytes: MAX_BACKUP_MEGABYTES,
  });
  return {hasFailure: true, lines: [message]};
}

export function BackupResult({result}) {
  const {t} = useTranslation();
  const {hasFailure, lines} = formatResult(result, t);

  return (
    <CellBanner
      icon={hasFailure ? TriangleAlert : CircleCheck}
      tone={hasFailure ? 'danger' : 'info'}
      message={lines.filter(Boolean).join('\n')}
    />
  );
}
