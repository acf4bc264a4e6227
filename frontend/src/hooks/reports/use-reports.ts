import { SECOND_MS, type Page, type Report } from '@road-inspect/domain';
import {
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { BY_CURSOR, defineKey, type Pages } from '@/src/application/cache/query-keys';
import { localReportFile, type ReportFile } from '@/src/application/reports/report-files';
import { useApiMutation, type ApiMutation } from '../use-api-mutation';
import { useApi, useSession } from '../use-session';

const listKey = defineKey<Pages<Page<Report>>>('reports', 'recent');
const reportKey = defineKey<Report, [id: string]>('report', 'recent');
const fileKey = defineKey<ReportFile, [id: string, url: string | null]>('report-file');

function pollWhileQueued(reports: readonly (Report | undefined)[] = []): number | false {
  return reports.some((report) => report?.status === 'queued') && SECOND_MS;
}

export function useReports(): UseInfiniteQueryResult<Report[]> {
  const api = useApi();
  return useInfiniteQuery({
    ...BY_CURSOR,
    queryKey: listKey(),
    queryFn: ({ pageParam: cursor, signal }) => api.listReports({ cursor }, { signal }),
    select: ({ pages }) => pages.flatMap(({ items }) => items),
    subscribed: useIsFocused(),
    staleTime: 0,
    refetchInterval: ({ state }) =>
      pollWhileQueued(state.data?.pages.flatMap(({ items }) => items)),
  });
}

export function useReport(id: string): UseQueryResult<Report> {
  const api = useApi();
  return useQuery({
    queryKey: reportKey(id),
    queryFn: ({ signal }) => api.getReport({ id }, { signal }),
    staleTime: 0,
    refetchInterval: ({ state }) => pollWhileQueued([state.data]),
  });
}

export function useQueueReport<Name extends 'createReport' | 'retryReport'>(
  name: Name,
): ApiMutation<Name> {
  const queryClient = useQueryClient();
  const cache = (report: Report): void =>
    void queryClient.setQueryData(reportKey(report.id), report);
  return useApiMutation(name, { onSuccess: (report) => cache(report as Report) });
}

export function useReportFile(report: Report): UseQueryResult<ReportFile> {
  const session = useSession();
  return useQuery({
    // A stored report's URL may have expired; the fresh one then starts the download again.
    queryKey: fileKey(report.id, report.fileUrl),
    queryFn: () => localReportFile(session, report),
    // The system may purge the file, so each visit looks for it again.
    gcTime: 0,
  });
}
