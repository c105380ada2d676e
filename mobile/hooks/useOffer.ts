import { offerEndpoints, type Offer } from '@dwj/core/contract/offers';
import { queryOptions, useQuery, useQueryClient, type QueryClient } from '@tanstack/react-query';
import { callEndpoint } from '~/services/backend/client';
import { failedWith } from '~/utils/request-failure';
import { dropFromOffers, offersQuery } from './useOffers';

/** The offer, or null once it is no longer hers to take. */
export const offerQuery = (id: string) =>
  queryOptions({
    queryKey: ['offers', 'one', id],
    queryFn: (): Promise<Offer | null> =>
      callEndpoint(offerEndpoints.read, { params: { id } }).catch((error: unknown) => {
        if (failedWith(error, 'offer_gone', 'offer_yours', 'not_found', 'bad_input')) return null;
        throw error;
      }),
    // The list is what is saved and kept. Each visit starts from it afresh.
    gcTime: 0,
    meta: { saved: false },
  });

/** Takes the offer off her list, and off its own screen if she is looking at it. */
export function markOfferGone(queryClient: QueryClient, id: string) {
  dropFromOffers(queryClient, id);
  queryClient.setQueriesData({ queryKey: offerQuery(id).queryKey }, null);
}

/** Opens at once from the list's copy. */
export function useOffer(id: string) {
  const queryClient = useQueryClient();
  const list = queryClient.getQueryState(offersQuery.queryKey);
  return useQuery({
    ...offerQuery(id),
    initialData: () =>
      list?.data?.pages.flatMap((page) => page.offers).find((offer) => offer.id === id),
    initialDataUpdatedAt: list?.dataUpdatedAt,
  });
}
