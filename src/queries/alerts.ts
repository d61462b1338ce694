import {
  useInfiniteQuery,
  useMutation,
  useQueryClient,
} from '@tanstack/react-query';
import type {InfiniteData} from '@tanstack/react-query';
import {useEffect} from 'react';
import {fetchAlertPage, markAlertsRead} from '../api/alerts';
import type {AlertPage} from '../api/alerts';
import {useServices} from '../context/services';
import {
  useApi,
  useProfile,
  useSessionStore,
  useSyncEngine,
} from '../context/session';
import {getAlertPageKey} from '../db/keys';
import {readCachedValue, writeValue} from '../db/values';
import {createCoalescedTask} from '../utils/coalescedTask';

const QUERY_KEY = ['alerts'];

type AlertPages = InfiniteData<AlertPage>;

export function useAlertPages() {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: QUERY_KEY,
    queryFn: ({pageParam}) => fetchAlertPage(api, pageParam),
    initialPageParam: null as number | null,
    getNextPageParam: page => page.next_cursor,
  });
}

export function useMarkAlertsRead() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (newestAlertId: string) => markAlertsRead(api, newestAlertId),
    onSuccess: () => queryClient.invalidateQueries({queryKey: QUERY_KEY}),
  });
}

/** A refetch requests every loaded page, so the older ones are dropped when the caller unmounts. */
export function useDropOlderAlertPages() {
  const queryClient = useQueryClient();
  useEffect(
    () => () => {
      queryClient.setQueryData<AlertPages>(
        QUERY_KEY,
        data => data && buildSinglePageData(data.pages[0]),
      );
    },
    [queryClient],
  );
}

/** Keeps the newest page current and stored for offline use, and returns it. Mount it once. */
export function useNewestAlertPage() {
  const {storage, crashReporter} = useServices();
  const engine = useSyncEngine();
  const sessionStore = useSessionStore();
  const queryClient = useQueryClient();
  const storageKey = getAlertPageKey(useProfile().id);
  const {data, refetch} = useAlertPages();
  const page = data?.pages[0];

  useEffect(() => {
    const requestRefetch = createCoalescedTask(refetch);
    return engine.onServerMessage(message => {
      if (message.type === 'alert') {
        requestRefetch();
      }
    });
  }, [engine, refetch]);

  useEffect(() => {
    readCachedValue<AlertPage>(storage, storageKey).then(storedPage => {
      if (storedPage && !queryClient.getQueryData(QUERY_KEY)) {
        queryClient.setQueryData(QUERY_KEY, buildSinglePageData(storedPage));
      }
    });
    // A reply that arrives during sign-out is stored after the user's data was erased.
    return () => {
      if (!sessionStore.getState().session) {
        storage.removeMany([storageKey]).catch(crashReporter.reportError);
      }
    };
  }, [crashReporter, queryClient, sessionStore, storage, storageKey]);

  useEffect(() => {
    if (page) {
      writeValue(storage, storageKey, page).catch(crashReporter.reportError);
    }
  }, [crashReporter, page, storage, storageKey]);

  return page;
}

function buildSinglePageData(page: AlertPage): AlertPages {
  return {pages: [page], pageParams: [null]};
}
