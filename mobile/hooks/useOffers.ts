import { offerEndpoints } from '@dwj/core/contract/offers';
import { isSoundOffer } from '@dwj/core/rules/wage-floor';
import { infiniteQueryOptions, useInfiniteQuery, type QueryClient } from '@tanstack/react-query';
import { callEndpoint } from '~/services/backend/client';

export const offersQuery = infiniteQueryOptions({
  queryKey: ['offers', 'list'],
  queryFn: ({ pageParam }) =>
    callEndpoint(offerEndpoints.list, { query: { cursor: pageParam || undefined } }),
  initialPageParam: '',
  getNextPageParam: (page) => page.nextCursor,
});

export function useOffers() {
  return useInfiniteQuery({
    ...offersQuery,
    select: ({ pages }) => pages.flatMap((page) => page.offers).filter(isSoundOffer),
  });
}

export function dropFromOffers(queryClient: QueryClient, offerId: string) {
  queryClient.setQueryData(
    offersQuery.queryKey,
    (list) =>
      list && {
        ...list,
        pages: list.pages.map((page) => ({
          ...page,
          offers: page.offers.filter((offer) => offer.id !== offerId),
        })),
      }
  );
}
