import { useIsMutating, useMutation, useQueryClient } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { usePorts } from '../../contexts/PortsContext';
import { MAX_PAGE_SIZE } from '../../shared/contract/common';
import type { Offer, OfferInput } from '../../shared/contract/offers';
import { getChangedFields, hasChangedFields } from '../../utils/changedFields';
import { addCachedOffer, replaceCachedOffer } from './staffOfferCache';

const CREATE_MUTATION_KEY = ['createOffer'];

/** What follows saving the fields. `save` keeps the status. */
export type OfferAction = 'save' | 'publish' | 'pause';

interface OfferSaver {
  /** The offer as the server last returned it. Null until a new offer is created. */
  savedOffer: Offer | null;
  /** Creates a draft on the first call; later calls send only the changed fields. */
  saveFields: (input: OfferInput) => Promise<Offer>;
  applyAction: (offer: Offer, action: OfferAction) => Promise<void>;
}

/** Stays true when the user leaves the editor before the server has responded. */
export function useIsCreatingOffer(): boolean {
  return useIsMutating({ mutationKey: CREATE_MUTATION_KEY }) > 0;
}

export function useOfferSaver(initialOffer: Offer | null): OfferSaver {
  const { apiClient } = usePorts();
  const queryClient = useQueryClient();
  const [savedOffer, setSavedOffer] = useState(initialOffer);
  const lastCreateInputRef = useRef<OfferInput>(null);
  // An update whose response was lost may have been applied, so its fields are sent again.
  const unconfirmedChangesRef = useRef<Partial<OfferInput>>({});

  /** Finds the draft of a create request whose response was lost. */
  async function findUnconfirmedDraft(): Promise<Offer | undefined> {
    const input = lastCreateInputRef.current;
    if (!input) {
      return undefined;
    }
    const { items } = await apiClient.listStaffOffers({ limit: MAX_PAGE_SIZE });
    return items.find(offer => offer.status === 'draft' && !hasChangedFields(offer, input));
  }

  async function createDraft(input: OfferInput): Promise<Offer> {
    let draft = await findUnconfirmedDraft();
    if (!draft) {
      lastCreateInputRef.current = input;
      draft = await apiClient.createStaffOffer(input);
    }
    setSavedOffer(draft);
    await addCachedOffer(queryClient, draft);
    return draft;
  }

  const createMutation = useMutation({ mutationKey: CREATE_MUTATION_KEY, mutationFn: createDraft });

  async function storeOffer(offer: Offer): Promise<Offer> {
    setSavedOffer(offer);
    await replaceCachedOffer(queryClient, offer);
    return offer;
  }

  async function saveFields(input: OfferInput): Promise<Offer> {
    const offer = savedOffer ?? (await createMutation.mutateAsync(input));
    const changedFields = { ...unconfirmedChangesRef.current, ...getChangedFields(offer, input) };
    const changedEntries = Object.entries(input).filter(([name]) => name in changedFields);
    if (changedEntries.length === 0) {
      return offer;
    }
    unconfirmedChangesRef.current = Object.fromEntries(changedEntries);
    const updatedOffer = await apiClient.updateStaffOffer(offer.id, unconfirmedChangesRef.current);
    unconfirmedChangesRef.current = {};
    return storeOffer(updatedOffer);
  }

  async function applyAction(offer: Offer, action: OfferAction): Promise<void> {
    if (action === 'publish') {
      await storeOffer(await apiClient.publishStaffOffer(offer.id));
    } else if (action === 'pause') {
      await storeOffer(await apiClient.pauseStaffOffer(offer.id));
    }
  }

  return { savedOffer, saveFields, applyAction };
}
