import { useEffect } from 'react';
import { useRuntime } from '../../hooks/useRuntime';
import { useRootNavigation } from '../../navigation/routes';
import { reportDraftChanged } from '../../store/slices/reportsSlice';

/** After this delay the user has moved on, and the app must open on the situation. */
const REOPEN_TIMEOUT_MS = 10 * 60 * 1000;

/** Reopens the report form when the system killed the app while the camera was open. */
export function ReportDraftRestorer(): null {
  const { store } = useRuntime();
  const navigation = useRootNavigation();

  useEffect(() => {
    const { pickerOpenedAt } = store.getState().reports.draft;
    if (pickerOpenedAt === null) {
      return;
    }
    store.dispatch(reportDraftChanged({ pickerOpenedAt: null }));
    if (Date.now() - pickerOpenedAt < REOPEN_TIMEOUT_MS) {
      navigation.navigate('Report');
    }
  }, [navigation, store]);

  return null;
}
