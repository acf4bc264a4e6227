import { SECOND_MS, type NewReport, type Report } from '@road-inspect/domain';
import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { localReportFile, type ReportFile } from '@/src/application/reports/report-files';
import { useApi, useSession } from './use-session';

const LIST_KEY = ['reports', 'list'];
const reportKey = (id: string): string[] => ['reports', id];

function pollWhileQueued(reports: readonly (Report | undefined)[] = []): number | false {
  return reports.some((report) => report?.status === 'queued') && SECOND_MS;
}

export function useReports(): UseInfiniteQueryResult<Report[]> {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: LIST_KEY,
    queryFn: ({ pageParam, signal }) =>
      api.listReports({ cursor: pageParam ?? undefined }, { signal }),
    initialPageParam: null as string | null,
    getNextPageParam: ({ nextCursor }) => nextCursor,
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

function useQueueing<Input>(
  queue: (input: Input) => Promise<Report>,
): UseMutationResult<Report, Error, Input> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: queue,
    onSuccess: (report) => void queryClient.setQueryData(reportKey(report.id), report),
  });
}

export function useGenerateReport(): UseMutationResult<Report, Error, NewReport> {
  const api = useApi();
  return useQueueing((request) => api.createReport(request));
}

export function useRetryReport(): UseMutationResult<Report, Error, string> {
  const api = useApi();
  return useQueueing((id) => api.retryReport({ id }));
}

export function useReportFile(report: Report): UseQueryResult<ReportFile> {
  const session = useSession();
  return useQuery({
    // A stored report's URL may have expired; the fresh one then starts the download again.
    queryKey: ['report-file', report.id, report.fileUrl],
    queryFn: () => localReportFile(session, report),
    // The system may purge the file, so each visit looks for it again.
    gcTime: 0,
  });
}
