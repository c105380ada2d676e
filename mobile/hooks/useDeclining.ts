import { offerEndpoints } from '@dwj/core/contract/offers';
import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { callEndpoint } from '~/services/backend/client';
import { isOfferGone, markOfferGone, offerQuery } from './useOffer';
import { dropFromOffers } from './useOffers';
import { useWrite } from './useWrite';

export function useDeclining(id: string) {
  const queryClient = useQueryClient();
  const [declined, setDeclined] = useState(false);

  function noteIfGone(error: Error) {
    if (!isOfferGone(error)) return;
    markOfferGone(queryClient, id);
    setDeclined(false);
  }

  const decline = useWrite({
    send: (reason: string | null) =>
      callEndpoint(offerEndpoints.decline, { params: { id }, body: { reason } }),
    onSuccess() {
      dropFromOffers(queryClient, id);
      setDeclined(true);
    },
    onError: noteIfGone,
  });

  const undo = useWrite({
    send: () => callEndpoint(offerEndpoints.undoDecline, { params: { id } }),
    onSuccess(offer) {
      queryClient.setQueryData(offerQuery(id).queryKey, offer);
      setDeclined(false);
      void queryClient.invalidateQueries({ queryKey: ['offers'] });
    },
    onError: noteIfGone,
  });

  return { declined, busy: decline.busy || undo.busy, decline: decline.run, undo: undo.run };
}

export type Declining = ReturnType<typeof useDeclining>;
