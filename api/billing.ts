import { useMutation, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';
import { useAccount } from '@/api/account';
import { isFinal } from '@/api/http';
import { useShelf } from '@/api/kept';
import { ME_KEY, useMe } from '@/api/me';
import { PEOPLE_KEY } from '@/api/people';
import { refreshReads } from '@/api/refresh';
import { useRead, useWrite, type Write } from '@/api/requests';
import { keepSending } from '@/api/retryLoop';
import { useNow } from '@/context/clock';
import { useServices } from '@/context/services';
import type { Entitlement } from '@/core/billing/entitlement';
import { MINUTE_MS } from '@/core/time';
import type { Billing, StorePlan } from '@/services/billing';
import { UNREPORTED_PROOFS } from '@/storage/billing';

export function useEntitlement(options?: { enabled: boolean }): UseQueryResult<Entitlement> {
  return useRead(ME_KEY, '/v1/billing', options);
}

export function useStorePlans(billing: Billing): UseQueryResult<StorePlan[]> {
  return useQuery({ queryKey: ['storePlans'], queryFn: () => billing.getPlans() });
}

function useReportProofs(): (proofs: string[]) => Promise<Entitlement> {
  const { http } = useAccount();
  const queryClient = useQueryClient();
  return useCallback(
    async (proofs) => {
      const { data } = await http.post<Entitlement>('/v1/billing/sync', { proofs });
      await refreshReads(queryClient, ME_KEY);
      return data;
    },
    [http, queryClient],
  );
}

/** When Premium's date passes with the app open, finds out whether it was renewed or has ended. */
function useRenewalCheck(): void {
  const { billing } = useServices();
  const queryClient = useQueryClient();
  const report = useReportProofs();
  const now = useNow().toISOString();
  const isPremium = useMe().plan === 'premium';
  const endsAt = useEntitlement({ enabled: isPremium }).data?.date;

  useQuery({
    queryKey: ['renewalCheck'],
    enabled: Boolean(isPremium && endsAt && endsAt <= now),
    // The phone's clock may be ahead of the server's.
    refetchInterval: MINUTE_MS,
    queryFn: async () => {
      await billing
        ?.entitlement()
        .then(report)
        .catch(() => {});
      await refreshReads(queryClient, ME_KEY);
      return null;
    },
  });
}

/** Tells the server what the store says: on each open, at each renewal, and until a new purchase has reached it. */
export function usePurchaseReporter(): void {
  useRenewalCheck();
  const { billing } = useServices();
  const unreported = useShelf(UNREPORTED_PROOFS);
  const report = useReportProofs();

  useEffect(() => {
    if (!billing) return;

    async function reportUnlessRefused(proofs: string[]): Promise<void> {
      try {
        if (proofs.length > 0) await report(proofs);
      } catch (error) {
        if (!isFinal(error)) throw error;
      }
    }

    return keepSending(unreported, async () => {
      for (const kept of unreported.list()) {
        await reportUnlessRefused([kept.proof]);
        await unreported.settle(kept, null);
      }
      await reportUnlessRefused(await billing.entitlement());
    });
  }, [billing, report, unreported]);
}

export type CheckoutResult =
  | 'premium'
  | 'pending'
  | 'cancelled'
  | 'failed'
  | 'paidButUnreported'
  | 'nothingToRestore'
  | 'storeUnreachable';

export type CheckoutRequest =
  { action: 'buy' | 'changePlan'; planId: string } | { action: 'restore' };

function resultOf({ plan, state }: Entitlement): CheckoutResult {
  if (plan === 'premium') return 'premium';
  return state === 'pending' ? 'pending' : 'nothingToRestore';
}

export function useCheckout(billing: Billing): Write<CheckoutRequest, CheckoutResult> {
  const unreported = useShelf(UNREPORTED_PROOFS);
  const report = useReportProofs();

  async function claim(askStore: Promise<string[]>): Promise<CheckoutResult> {
    const proofs = await askStore.catch(() => null);
    return proofs ? resultOf(await report(proofs)) : 'storeUnreachable';
  }

  async function pay(planId: string): Promise<CheckoutResult> {
    const result = await billing.purchase(planId).catch(() => null);
    if (!result) return 'storeUnreachable';
    if (!('proof' in result)) return result.outcome;
    const isPending = result.outcome === 'pending';
    try {
      await report([result.proof]);
      return isPending ? 'pending' : 'premium';
    } catch (error) {
      if (isFinal(error)) throw error;
      await unreported.put({ id: planId, proof: result.proof });
      return isPending ? 'pending' : 'paidButUnreported';
    }
  }

  return useMutation({
    mutationFn: async (request: CheckoutRequest) => {
      if (request.action === 'restore') return claim(billing.restore());
      if (request.action === 'changePlan') return pay(request.planId);
      // Asking first means that nobody pays twice, or pays while the server is down.
      const owned = await claim(billing.entitlement());
      return owned === 'nothingToRestore' ? pay(request.planId) : owned;
    },
  });
}

/** A null `lastDay` ends the grant. */
export function useGrantPremium(personId: string): Write<string | null> {
  const path = `/v1/people/${personId}/grant`;
  return useWrite([PEOPLE_KEY, ME_KEY], (http, lastDay: string | null) =>
    lastDay ? http.put(path, { lastDay }) : http.delete(path),
  );
}
