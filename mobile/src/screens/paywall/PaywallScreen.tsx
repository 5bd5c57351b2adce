import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { ExpiredSignInNotice } from '@/components/ExpiredSignInNotice';
import { InlineMessage } from '@/components/InlineMessage';
import { RetryMessage } from '@/components/RetryMessage';
import { Skeleton } from '@/components/Skeleton';
import { useDevice } from '@/hooks/useDevice';
import { useNeedsSignIn } from '@/hooks/useNeedsSignIn';
import { useIsPro } from '@/hooks/useUser';
import type { RootScreenProps } from '@/navigation/routes';

import { BENEFITS, DEFAULT_HEADLINE } from './benefits';
import { OfferPicker } from './OfferPicker';
import { PERIOD_LABELS } from './offers';
import { PaywallLayout } from './PaywallLayout';
import { useSubscription } from './useSubscription';

export function PaywallScreen({ route, navigation }: RootScreenProps<'Paywall'>): ReactElement {
  const { billing } = useDevice();
  const isPro = useIsPro();
  const needsSignIn = useNeedsSignIn();
  const subscription = useSubscription();
  const offersQuery = useQuery({ queryKey: ['offers'], queryFn: billing.getOffers, staleTime: 0 });
  const [selectedOfferId, setSelectedOfferId] = useState<string>();
  const leadingBenefit = BENEFITS.find(({ id }) => id === route.params?.benefit);
  const offers = offersQuery.data ?? [];
  const offer = offers.find(({ id }) => id === selectedOfferId) ?? offers[0];

  function leavePaywall(): void {
    if (route.params?.nextRoute) {
      navigation.replace(route.params.nextRoute);
    } else {
      navigation.goBack();
    }
  }

  if (isPro) {
    return (
      <PaywallLayout
        headline={'You’re Pro.\nGo get ’em.'}
        leadingBenefit={leadingBenefit}
        footer={<Button label="Continue" onPress={leavePaywall} />}
      >
        <InlineMessage
          tone="success"
          message="Everything is unlocked, on every phone you sign in to."
        />
      </PaywallLayout>
    );
  }

  const footer = (
    <>
      <ExpiredSignInNotice />
      {subscription.outcome && <InlineMessage {...subscription.outcome} />}
      {offersQuery.isPending && <Skeleton className="h-14" />}
      {offersQuery.isError && (
        <RetryMessage message="Couldn’t load prices." onRetry={offersQuery.refetch} />
      )}
      {offersQuery.isSuccess && !offer && (
        <InlineMessage
          tone="info"
          message="Subscriptions aren’t on sale in this version of Laydown."
        />
      )}
      {offer && (
        <Button
          label={`Subscribe ${PERIOD_LABELS[offer.period].toLowerCase()}, ${offer.formattedPrice}`}
          isLoading={subscription.isPurchasing}
          // The store would charge for a receipt that the server then refuses.
          isDisabled={subscription.isRestoring || needsSignIn}
          onPress={() => subscription.startPurchase(offer.id)}
        />
      )}
      <Button
        label="Restore purchases"
        variant="text"
        size="medium"
        className="-mb-3 -mt-2"
        isLoading={subscription.isRestoring}
        isDisabled={subscription.isPurchasing}
        onPress={subscription.startRestore}
      />
    </>
  );

  return (
    <PaywallLayout
      headline={leadingBenefit?.headline ?? DEFAULT_HEADLINE}
      leadingBenefit={leadingBenefit}
      footer={footer}
    >
      {offersQuery.isPending && <Skeleton className="mt-2 h-28" />}
      {offer && (
        <>
          <OfferPicker offers={offers} selectedOffer={offer} onSelect={setSelectedOfferId} />
          <AppText variant="caption" color="muted" className="text-center">
            Renews at {offer.formattedPrice} a {offer.period} until you cancel.
          </AppText>
        </>
      )}
    </PaywallLayout>
  );
}
