import type { UseQueryResult } from '@tanstack/react-query';
import { useServiceQuery } from '../../context/service-queries';
import type { BackupStatus } from '../../domain/backup/backup-status';
import type { RecordCounts } from '../../domain/backup/record-counts';
import { countStoredRecords } from '../../services/backup/table-rows';
import { findUndoableImport, type UndoableImport } from '../../services/backup/undo-import';
import { getBackupStatus } from '../../services/database/backup-state';

export function useBackupStatus(): UseQueryResult<BackupStatus> {
  return useServiceQuery(['backupStatus'], getBackupStatus);
}

export function useStoredRecordCounts(): UseQueryResult<RecordCounts> {
  return useServiceQuery(['storedRecordCounts'], countStoredRecords);
}

export function useUndoableImport(): UseQueryResult<UndoableImport | null> {
  return useServiceQuery(['undoableImport'], findUndoableImport);
}
