// The patched SQLite native module, with scripted results. Import this file before the adapter.
import { Platform } from 'react-native';

import { registerNativeModule } from './platform';

interface NativeStatement {
  qid: number;
  sql: string;
  params: unknown[];
}

type NativeCallback = (result: unknown) => void;

export const executedStatements: NativeStatement[] = [];
export const rowsBySql = new Map<string, object[]>();
export const errorsBySql = new Map<string, string>();

function buildResult({ qid, sql }: NativeStatement, errorMessage: string | undefined): object {
  const isIos = Platform.OS === 'ios';
  if (errorMessage) {
    return { qid, type: 'error', result: { message: errorMessage, ...(isIos && { code: 0 }) } };
  }
  // Android omits `rows` from an empty result.
  const rows = rowsBySql.get(sql) ?? (isIos ? [] : undefined);
  return { qid, type: 'success', result: { rows } };
}

export const nativeSqlite = registerNativeModule('SQLite', {
  open: jest.fn((_options: object, onSuccess: NativeCallback, _onError: NativeCallback) => {
    setImmediate(onSuccess, 'Database opened');
  }),
  backgroundExecuteSqlBatch(
    { executes }: { executes: NativeStatement[] },
    onSuccess: NativeCallback,
  ) {
    let errorMessage: string | undefined;
    const results = executes.map(statement => {
      if (!errorMessage) {
        executedStatements.push(statement);
        errorMessage = errorsBySql.get(statement.sql);
      }
      return buildResult(statement, errorMessage);
    });
    setImmediate(onSuccess, results);
  },
  delete(_options: object, onSuccess: NativeCallback) {
    onSuccess('DB deleted');
  },
});

beforeEach(() => {
  executedStatements.length = 0;
  rowsBySql.clear();
  errorsBySql.clear();
});
