import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Icon } from '@/components/Icon';
import type { Offer } from '@/device/billing';

import { getSavingsPercent, PERIOD_LABELS } from './offers';

interface OfferPickerProps {
  offers: Offer[];
  selectedOffer: Offer;
  onSelect: (offerId: string) => void;
}

export function OfferPicker({ offers, selectedOffer, onSelect }: OfferPickerProps): ReactElement {
  return (
    <View role="radiogroup" aria-label="Subscription" className="flex-row gap-2 pt-3">
      {offers.map((offer) => {
        const isSelected = offer === selectedOffer;
        const savingsPercent = getSavingsPercent(offer, offers);
        return (
          <Pressable
            key={offer.id}
            role="radio"
            aria-label={`${PERIOD_LABELS[offer.period]}, ${offer.formattedPrice} per ${offer.period}`}
            aria-checked={isSelected}
            onPress={() => onSelect(offer.id)}
            className={`flex-1 rounded-card border-2 px-3 pb-2 pt-3.5 active:opacity-70 ${isSelected ? 'border-accent bg-tint' : 'border-border bg-surface'}`}
          >
            {savingsPercent > 0 && (
              <Badge
                label={`Save ${savingsPercent}%`}
                tone="navy"
                className="absolute -top-4 left-3"
              />
            )}
            <View className="flex-row items-center justify-between">
              <AppText weight="semibold">{PERIOD_LABELS[offer.period]}</AppText>
              <Icon
                name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
                size={22}
                color={isSelected ? 'accent' : 'icon'}
              />
            </View>
            <View className="flex-row flex-wrap items-baseline gap-x-1">
              <AppText variant="title">{offer.formattedPrice}</AppText>
              <AppText variant="caption" color="muted">
                / {offer.period}
              </AppText>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
